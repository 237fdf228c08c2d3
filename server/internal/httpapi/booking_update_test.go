package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/booking"
	"machipit/server/test/testserver"
)

func TestOwnerSeesConfirmedSlotAndMessage(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	bookingID, slot := fixture.insertBooking(booking.Requested), testserver.PreferredSlots[1]
	body := testserver.Object{"status": "confirmed", "confirmedSlot": slot.UTC(), "shopMessage": " Bring the key. "}

	fixture.asStaff.Patch(getBookingPath(bookingID), body).RequireStatus(http.StatusOK)

	found := fixture.getBooking(bookingID)
	assert.EqualValues(t, "confirmed", found.Status)
	assert.WithinDuration(t, slot, *found.ConfirmedSlot, 0)
	assert.Equal(t, "Bring the key.", *found.ShopMessage)
}

func TestCancelDeadlineIs24HoursBeforeTheConfirmedSlot(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)

	found := fixture.getBooking(fixture.insertBooking(booking.Confirmed))

	assert.Equal(t, 24*time.Hour, found.ConfirmedSlot.Sub(*found.CancelDeadline))
}

func TestCancellationIsAcceptedExactly24HoursAhead(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	bookingID := fixture.insertBooking(booking.Confirmed, withConfirmedSlot(testserver.StartTime.Add(24*time.Hour)))

	fixture.asOwner.Patch(getBookingPath(bookingID), cancellationBody).RequireStatus(http.StatusOK)
}

func TestLateCancellationIsRefusedWith24HourNotice(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	bookingID := fixture.insertBooking(booking.Confirmed, withConfirmedSlot(testserver.StartTime.Add(24*time.Hour-time.Second)))

	response := fixture.asOwner.Patch(getBookingPath(bookingID), cancellationBody)

	assert.Contains(t, response.RequireProblem(http.StatusUnprocessableEntity, "cancellation_too_late").Detail, "24 hours")
}

func TestOwnerCannotConfirmTheirBooking(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	path := getBookingPath(fixture.insertBooking(booking.Requested))

	fixture.asOwner.Patch(path, confirmationBody).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestBookingIsNotFoundForOtherUsers(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	path := getBookingPath(fixture.insertBooking(booking.Requested))

	for _, client := range []testserver.Client{fixture.AsUser(fixture.CreateOwner()), fixture.AsUser(fixture.CreateStaff(fixture.CreateShop()))} {
		client.Get(path).RequireProblem(http.StatusNotFound, "not_found")
		client.Patch(path, cancellationBody).RequireProblem(http.StatusNotFound, "not_found")
		client.Patch(path, confirmationBody).RequireProblem(http.StatusNotFound, "not_found")
	}
}

func TestConcurrentConfirmAndCancelHaveOneWinner(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	fixture.Clock.Set(testserver.PreferredSlots[1].Add(-time.Hour)) // Too late to cancel once confirmed.
	const raceCount = 20
	confirmedCount := 0
	for range raceCount {
		bookingID := fixture.insertBooking(booking.Requested)

		statuses := raceRequests(
			func() testserver.Response { return fixture.asStaff.Patch(getBookingPath(bookingID), confirmationBody) },
			func() testserver.Response { return fixture.asOwner.Patch(getBookingPath(bookingID), cancellationBody) },
		)

		if found := fixture.getBooking(bookingID); found.Status == "confirmed" {
			confirmedCount++
			require.Equal(t, []int{http.StatusOK, http.StatusUnprocessableEntity}, statuses)
		} else {
			require.Equal(t, []int{http.StatusConflict, http.StatusOK}, statuses)
			require.Nil(t, found.ConfirmedSlot)
		}
	}
	assert.Len(t, fixture.listNotifications(fixture.owner), confirmedCount)
	assert.Len(t, fixture.listNotifications(fixture.staff), raceCount-confirmedCount)
}
