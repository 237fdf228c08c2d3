package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"

	"machipit/server/api"
	"machipit/server/internal/shop"
	"machipit/server/test/testserver"
)

func TestGetShopReturnsItsSchedule(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	created := server.CreateShop(func(row *shop.Shop) {
		row.WeeklyHours = []shop.OpeningHours{{Weekday: time.Monday, Opens: "09:00", Closes: "19:00"}}
		row.ClosedDates = []civil.Date{testserver.Today}
	})

	found := testserver.Decode[api.Shop](server.AsGuest().Get("/shops/" + created.ID.String()))

	assert.Equal(t, []api.OpeningHours{{Weekday: 1, Opens: "09:00", Closes: "19:00"}}, found.WeeklyHours)
	assert.Equal(t, []civil.Date{testserver.Today}, found.ClosedDates)
}

func TestShopAcceptsBookingsOnceItHasStaff(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	created := server.CreateShop()
	path := "/shops/" + created.ID.String()
	assert.False(t, testserver.Decode[api.Shop](server.AsGuest().Get(path)).AcceptsBookings)

	server.CreateStaff(created)

	assert.True(t, testserver.Decode[api.Shop](server.AsGuest().Get(path)).AcceptsBookings)
}

func TestShopAcceptsBookingsUntilItsLastStaffAccountIsDeleted(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)

	fixture.AsUser(fixture.CreateStaff(fixture.shop)).Delete("/account").RequireStatus(http.StatusNoContent)
	assert.True(t, fixture.getShop().AcceptsBookings)

	fixture.asStaff.Delete("/account").RequireStatus(http.StatusNoContent)
	assert.False(t, fixture.getShop().AcceptsBookings)
}

func TestGetUnknownShopIsNotFound(t *testing.T) {
	t.Parallel()
	testserver.New(t).AsGuest().Get("/shops/999").RequireProblem(http.StatusNotFound, "not_found")
}
