package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"machipit/server/api"
	"machipit/server/test/testserver"
)

func newIdempotencyFixture(t *testing.T) bookingFixture {
	fixture := newBookingFixture(t)
	fixture.asOwner = fixture.asOwner.WithHeader("Idempotency-Key", "form-1")
	return fixture
}

func TestRepeatedIdempotencyKeyReturnsFirstBooking(t *testing.T) {
	t.Parallel()
	fixture := newIdempotencyFixture(t)
	overrides := withThirdSlot(testserver.StartTime.Add(time.Minute + 999*time.Nanosecond))
	first := testserver.Decode[api.Booking](fixture.requestBooking(overrides))

	fixture.Clock.Advance(time.Hour) // The third slot would no longer pass validation.
	second := testserver.Decode[api.Booking](fixture.requestBooking(overrides))

	assert.Equal(t, first, second)
	assert.Len(t, fixture.listNotifications(fixture.staff), 1)
}

func TestConcurrentIdempotencyKeyBooksOnce(t *testing.T) {
	t.Parallel()
	fixture := newIdempotencyFixture(t)

	countByStatus := testserver.CountConcurrentStatuses(8, func(int) testserver.Response { return fixture.requestBooking(nil) })

	assert.Equal(t, map[int]int{http.StatusCreated: 8}, countByStatus)
	assert.Len(t, listBookingIDs(fixture.asOwner, ""), 1)
	assert.Len(t, fixture.listNotifications(fixture.staff), 1)
}

func TestIdempotencyKeyWithChangedBodyNamesExistingBooking(t *testing.T) {
	t.Parallel()
	fixture := newIdempotencyFixture(t)
	first := testserver.Decode[api.Booking](fixture.requestBooking(nil))

	for _, overrides := range []testserver.Object{
		{"shopId": "999"}, {"vehicleId": fixture.CreateVehicle(fixture.owner).ID}, {"service": "repair"},
		{"category": "inspection"}, {"couponId": "999"}, withThirdSlot(testserver.StartTime.Add(time.Hour)),
		{"note": "Edited"}, {"contactName": "Edited"}, {"contactPhone": "090-0000-0001"},
	} {
		problem := fixture.requestBooking(overrides).RequireProblem(http.StatusConflict, "idempotency_key_reused")
		assert.Equal(t, &first.ID, problem.BookingID)
	}
}

func TestIdempotencyKeyIsScopedToUser(t *testing.T) {
	t.Parallel()
	fixture := newIdempotencyFixture(t)
	fixture.requestBooking(nil).RequireStatus(http.StatusCreated)
	other := fixture.CreateOwner()
	body := fixture.buildRequestBody(testserver.Object{"vehicleId": fixture.CreateVehicle(other).ID})

	response := fixture.AsUser(other).WithHeader("Idempotency-Key", "form-1").Post("/bookings", body)

	assert.Equal(t, other.ID, testserver.Decode[api.Booking](response).UserID)
}

func TestRefusedRequestLeavesIdempotencyKeyUnused(t *testing.T) {
	t.Parallel()
	fixture := newIdempotencyFixture(t)

	fixture.requestBooking(testserver.Object{"contactPhone": "123"}).RequireStatus(http.StatusBadRequest)

	fixture.requestBooking(nil).RequireStatus(http.StatusCreated)
}
