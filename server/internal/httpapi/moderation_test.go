package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/internal/review"
	"machipit/server/test/testserver"
)

func TestHiddenAuthorIsHiddenOnlyFromTheCaller(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	fixture.CreateReview(fixture.owner, fixture.shop)
	anonymous := fixture.CreateReview(fixture.owner, fixture.shop, func(row *review.Review) { row.UserID = nil })
	viewer := fixture.AsUser(fixture.CreateOwner())

	viewer.Put("/hidden-authors/"+fixture.owner.ID.String(), nil).RequireStatus(http.StatusNoContent)

	require.Len(t, fixture.listReviews(viewer), 1)
	assert.Equal(t, anonymous.ID, fixture.listReviews(viewer)[0].ID)
	assert.Len(t, fixture.listReviews(fixture.asStaff), 2)
}

func TestAuthorHiddenTwiceIsListedOnce(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	fixture.CreateReview(fixture.owner, fixture.shop)

	for range 2 {
		fixture.asStaff.Put("/hidden-authors/"+fixture.owner.ID.String(), nil).RequireStatus(http.StatusNoContent)
	}

	authors := testserver.Decode[api.HiddenAuthorList](fixture.asStaff.Get("/hidden-authors")).Items
	assert.Equal(t, []api.HiddenAuthor{{ID: fixture.owner.ID, DisplayName: "Prius driver"}}, authors)
}

func TestUnhiddenAuthorIsShownAgain(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	fixture.CreateReview(fixture.owner, fixture.shop)
	path := "/hidden-authors/" + fixture.owner.ID.String()
	fixture.asStaff.Put(path, nil).RequireStatus(http.StatusNoContent)

	fixture.asStaff.Delete(path).RequireStatus(http.StatusNoContent)

	assert.Len(t, fixture.listReviews(fixture.asStaff), 1)
}

func TestUserWithoutReviewCannotBeHidden(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	fixture.asStaff.Put("/hidden-authors/"+fixture.owner.ID.String(), nil).RequireProblem(http.StatusNotFound, "not_found")
}

func TestUserWhoseOnlyReviewWasModeratedCannotBeHidden(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	fixture.CreateReview(fixture.owner, fixture.shop, func(row *review.Review) { row.Hidden = true })

	fixture.asStaff.Put("/hidden-authors/"+fixture.owner.ID.String(), nil).RequireProblem(http.StatusNotFound, "not_found")
}

func TestAuthorCannotHideThemselves(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	fixture.asOwner.Put("/hidden-authors/"+fixture.owner.ID.String(), nil).RequireProblem(http.StatusUnprocessableEntity, "cannot_hide_self")
}

func TestReviewHiddenByOperatorIsNeitherListedNorCounted(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	target := fixture.CreateReview(fixture.owner, fixture.shop)

	require.NoError(t, fixture.Handler.Reviews.SetHidden(t.Context(), target.ID, true))

	assert.Empty(t, fixture.listReviews(fixture.AsGuest()))
	assert.Zero(t, fixture.getShop().ReviewCount)
	assert.Zero(t, fixture.getShop().RatingAvg)
}

func TestEachReporterCountsOncePerTarget(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	reviewReport := testserver.Object{"targetType": "review", "targetId": fixture.CreateReview(fixture.owner, fixture.shop).ID, "reason": "spam"}
	adReport := testserver.Object{"targetType": "ad", "targetId": fixture.CreateAd("home").ID, "reason": "misleading"}

	for range 2 {
		fixture.asStaff.Post("/reports", reviewReport).RequireStatus(http.StatusNoContent)
		fixture.asStaff.Post("/reports", adReport).RequireStatus(http.StatusNoContent)
		fixture.asOwner.Post("/reports", adReport).RequireStatus(http.StatusNoContent)
	}

	summaries, err := fixture.Handler.Reports.ListOpen(t.Context())
	require.NoError(t, err)
	countByText := map[string]int{}
	for _, summary := range summaries {
		countByText[summary.Text] = summary.ReportCount
	}
	assert.Equal(t, map[string]int{"Winter tires": 2, "Quick, careful work.": 1}, countByText)
}
