package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/booking"
	"machipit/server/internal/notification"
	"machipit/server/test/testserver"
)

func TestAccountDeletionRemovesBookingsFromTheInbox(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	fixture.insertBooking(booking.Confirmed)
	fixture.insertBooking(booking.Completed)

	fixture.asOwner.Delete("/account").RequireStatus(http.StatusNoContent)

	assert.Empty(t, listBookingIDs(fixture.asStaff, "shopId="+fixture.shop.ID.String()))
}

func TestAccountDeletionNotifiesShopOfEachOpenBooking(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	for _, status := range []booking.Status{booking.Requested, booking.Confirmed, booking.Cancelled, booking.Completed} {
		fixture.insertBooking(status)
	}

	fixture.asOwner.Delete("/account").RequireStatus(http.StatusNoContent)

	received := fixture.listNotifications(fixture.staff)
	require.Len(t, received, 2)
	assert.Equal(t, notification.KindBookingRemoved, received[0].Kind)
	assert.Contains(t, received[0].Body, "Toyota Prius, on Tue, Jan 12, 10:00 was removed")
}

func (f bookingFixture) reviewAndDeleteAccount(rating int) {
	f.asOwner.Post("/reviews", buildReviewBody(f.insertBooking(booking.Completed), rating)).RequireStatus(http.StatusCreated)
	f.asOwner.Delete("/account").RequireStatus(http.StatusNoContent)
}

func TestAccountDeletionAnonymizesReviews(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)

	fixture.reviewAndDeleteAccount(2)

	anonymous := fixture.listReviews(fixture.AsGuest())[0]
	assert.Nil(t, anonymous.UserID)
	assert.Nil(t, anonymous.BookingID)
	assert.Nil(t, anonymous.AuthorName)
}

func TestAnonymizedReviewStillCountsInTheRating(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	fixture.reviewAndDeleteAccount(2)

	fixture.CreateReview(fixture.CreateOwner(), fixture.shop)

	assert.Equal(t, 3.5, fixture.getShop().RatingAvg)
}

func TestAccountDeletionSucceedsDuringBookingWrites(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	for range 20 {
		owner := fixture.CreateOwner()
		fixture.vehicle, fixture.asOwner = fixture.CreateVehicle(owner), fixture.AsUser(owner)
		requestedID, completedID := fixture.insertBooking(booking.Requested), fixture.insertBooking(booking.Completed)

		statuses := raceRequests(
			func() testserver.Response { return fixture.asOwner.Delete("/account") },
			func() testserver.Response {
				return fixture.asStaff.Patch(getBookingPath(requestedID), confirmationBody)
			},
			func() testserver.Response { return fixture.asOwner.Post("/reviews", buildReviewBody(completedID, 5)) },
			func() testserver.Response { return fixture.requestBooking(nil) },
		)

		require.Equal(t, http.StatusNoContent, statuses[0])
		require.NotContains(t, statuses, http.StatusInternalServerError)
	}
}
