package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/internal/booking"
	"machipit/server/internal/entity"
	"machipit/server/test/testserver"
)

func buildReviewBody(bookingID entity.ID, rating int) testserver.Object {
	return testserver.Object{"bookingId": bookingID, "rating": rating, "text": "Clear estimate, finished on time."}
}

func (f bookingFixture) getShop() api.Shop {
	return testserver.Decode[api.Shop](f.AsGuest().Get("/shops/" + f.shop.ID.String()))
}

func (f bookingFixture) getReviewsPath() string {
	return "/shops/" + f.shop.ID.String() + "/reviews"
}

func (f bookingFixture) listReviews(client testserver.Client) []api.Review {
	return testserver.Decode[api.ReviewList](client.Get(f.getReviewsPath())).Items
}

func TestReviewIsListedWithItsAuthorsDisplayName(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)

	created := testserver.Decode[api.Review](fixture.asOwner.Post("/reviews", buildReviewBody(fixture.insertBooking(booking.Completed), 4)))

	assert.Equal(t, "Prius driver", *created.AuthorName)
	assert.Equal(t, created.AuthorName, fixture.listReviews(fixture.AsGuest())[0].AuthorName)
}

func TestReviewedBookingShowsItsRating(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	bookingID := fixture.insertBooking(booking.Completed)
	assert.Nil(t, fixture.getBooking(bookingID).ReviewRating)

	fixture.asOwner.Post("/reviews", buildReviewBody(bookingID, 4)).RequireStatus(http.StatusCreated)

	assert.Equal(t, new(4), fixture.getBooking(bookingID).ReviewRating)
}

func TestOnlyCompletedBookingCanBeReviewed(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	for _, status := range []booking.Status{booking.Requested, booking.Confirmed, booking.Declined, booking.Cancelled} {
		fixture.asOwner.Post("/reviews", buildReviewBody(fixture.insertBooking(status), 4)).
			RequireProblem(http.StatusUnprocessableEntity, "booking_not_completed")
	}
}

func TestStaffCannotReviewTheirOwnShop(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	bookedBeforeJoining := fixture.CreateBooking(fixture.CreateVehicle(fixture.staff), fixture.shop, booking.Completed)

	fixture.asStaff.Post("/reviews", buildReviewBody(bookedBeforeJoining.ID, 5)).RequireProblem(http.StatusForbidden, "own_shop_review")
}

func TestOnlyTheBookingsOwnerCanReviewIt(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	body := buildReviewBody(fixture.insertBooking(booking.Completed), 5)

	for _, client := range []testserver.Client{fixture.asStaff, fixture.AsUser(fixture.CreateOwner())} {
		client.Post("/reviews", body).RequireProblem(http.StatusNotFound, "not_found")
	}
}

func TestReviewTextHas10To1000CodePoints(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)

	for length, expected := range map[int]int{9: http.StatusBadRequest, 10: http.StatusCreated, 1000: http.StatusCreated, 1001: http.StatusBadRequest} {
		body := buildReviewBody(fixture.insertBooking(booking.Completed), 4)
		body["text"] = strings.Repeat("🚗", length)
		assert.Equal(t, expected, fixture.asOwner.Post("/reviews", body).Status, "length %d", length)
	}
}

func TestReviewLengthExcludesSurroundingWhitespace(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	body := buildReviewBody(fixture.insertBooking(booking.Completed), 4)
	for text, code := range map[string]string{"　とても丁寧でした。　": "too_short", "            ": "required"} {
		body["text"] = text
		fixture.asOwner.Post("/reviews", body).RequireFieldError("text", code)
	}
}

func TestConcurrentReviewsOfOneBookingCountOnce(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	body := buildReviewBody(fixture.insertBooking(booking.Completed), 4)
	send := func() testserver.Response { return fixture.asOwner.Post("/reviews", body) }

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, raceRequests(send, send))
	assert.Equal(t, 1, fixture.getShop().ReviewCount)
}

func TestShopRatingIncludesEveryConcurrentReview(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	ratings := []int{5, 5, 4, 3} // The mean, 4.25, rounds half up.
	for round := 1; round <= 10; round++ {
		var requests []func() testserver.Response
		for _, rating := range ratings {
			author := fixture.CreateOwner()
			completed, client := fixture.CreateBooking(fixture.CreateVehicle(author), fixture.shop, booking.Completed), fixture.AsUser(author)
			requests = append(requests, func() testserver.Response { return client.Post("/reviews", buildReviewBody(completed.ID, rating)) })
		}

		require.Equal(t, slices.Repeat([]int{http.StatusCreated}, len(ratings)), raceRequests(requests...))

		rated := fixture.getShop()
		require.Equal(t, round*len(ratings), rated.ReviewCount)
		require.Equal(t, 4.3, rated.RatingAvg)
	}
}

func TestReviewPagesRunNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	var ids []entity.ID
	for range 21 {
		fixture.Clock.Advance(-time.Minute)
		ids = append(ids, fixture.CreateReview(fixture.owner, fixture.shop).ID)
	}

	first := testserver.Decode[api.ReviewList](fixture.AsGuest().Get(fixture.getReviewsPath()))
	second := testserver.Decode[api.ReviewList](fixture.AsGuest().Get(fixture.getReviewsPath() + "?cursor=" + *first.NextCursor))

	assert.Equal(t, ids[0], first.Items[0].ID)
	require.Len(t, second.Items, 1)
	assert.Equal(t, ids[20], second.Items[0].ID)
}
