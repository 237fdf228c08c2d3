package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"machipit/server/api"
	"machipit/server/internal/booking"
	"machipit/server/test/testserver"
)

const unansweredRequestLimit = 20

func (f bookingFixture) insertBookings(count int, status booking.Status, overrides ...func(*booking.Booking)) {
	for range count {
		f.insertBooking(status, overrides...)
	}
}

func TestRequestOverTheUnansweredLimitIsRefused(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	fixture.insertBookings(unansweredRequestLimit, booking.Requested)

	problem := fixture.requestBooking(nil).RequireProblem(http.StatusUnprocessableEntity, "too_many_booking_requests")

	assert.Contains(t, problem.Detail, "20 requests")
}

func TestUnansweredLimitHoldsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	fixture.insertBookings(unansweredRequestLimit-1, booking.Requested)

	countByStatus := testserver.CountConcurrentStatuses(8, func(int) testserver.Response { return fixture.requestBooking(nil) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusUnprocessableEntity: 7}, countByStatus)
}

func TestUnansweredLimitIgnoresAnsweredAndExpiredRequests(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	fixture.insertBookings(unansweredRequestLimit, booking.Confirmed)
	fixture.insertBookings(unansweredRequestLimit, booking.Requested, withSlotsFrom(testserver.StartTime.AddDate(0, 0, -1)))

	fixture.requestBooking(nil).RequireStatus(http.StatusCreated)
}

func TestUnansweredLimitIgnoresOtherOwnersRequests(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	fixture.insertBookings(unansweredRequestLimit-1, booking.Requested)
	fixture.CreateBooking(fixture.CreateVehicle(fixture.CreateOwner()), fixture.shop, booking.Requested)

	fixture.requestBooking(nil).RequireStatus(http.StatusCreated)
}

func TestRequestThatReachedTheUnansweredLimitCanBeRepeated(t *testing.T) {
	t.Parallel()
	fixture := newIdempotencyFixture(t)
	fixture.insertBookings(unansweredRequestLimit-1, booking.Requested)
	first := testserver.Decode[api.Booking](fixture.requestBooking(nil))

	assert.Equal(t, first.ID, testserver.Decode[api.Booking](fixture.requestBooking(nil)).ID)
}
