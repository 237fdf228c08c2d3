package httpapi_test

import (
	"net/http"
	"testing"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"

	"machipit/server/api"
	"machipit/server/test/testserver"
)

func TestRenamedShopIsFoundByItsNewName(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)

	console.saveProfile(testserver.Object{"name": "　Ｓａｋｕｒａ Garage "}).RequireStatus(http.StatusOK)

	found := testserver.Decode[api.ShopList](console.AsGuest().Get("/shops?lat=35.69&lng=139.75&query=sakura"))
	if assert.Len(t, found.Items, 1) {
		assert.Equal(t, "Ｓａｋｕｒａ Garage", found.Items[0].Name)
	}
}

func TestShopPhoneAcceptsFullWidthDigits(t *testing.T) {
	t.Parallel()
	saved := testserver.Decode[api.Shop](newShopConsole(t).saveProfile(testserver.Object{"phone": "０３（００００）ー０００２"}))

	assert.Equal(t, "03-0000-0002", saved.Phone)
}

func TestShopWeeklyHoursAreStoredInWeekdayOrder(t *testing.T) {
	t.Parallel()
	monday := api.OpeningHours{Weekday: 1, Opens: "09:00", Closes: "19:00"}
	saturday := api.OpeningHours{Weekday: 6, Opens: "00:00", Closes: "24:00"}

	saved := testserver.Decode[api.Shop](newShopConsole(t).saveProfile(testserver.Object{"weeklyHours": []any{saturday, monday}}))

	assert.Equal(t, []api.OpeningHours{monday, saturday}, saved.WeeklyHours)
}

func TestShopClosedDatesAreStoredAsASortedSet(t *testing.T) {
	t.Parallel()
	today, tomorrow := testserver.Today, testserver.Today.AddDays(1)

	saved := testserver.Decode[api.Shop](newShopConsole(t).saveProfile(testserver.Object{"closedDates": []any{tomorrow, today, tomorrow}}))

	assert.Equal(t, []civil.Date{today, tomorrow}, saved.ClosedDates)
}

func TestMovedShopKeepsItsRecordsAndCouponsInRange(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)
	console.CreateWorkRecord(console.shop)
	console.CreateCoupon(console.shop)

	console.saveProfile(testserver.Object{"lat": 34.69, "lng": 135.5}).RequireStatus(http.StatusOK)

	assert.Len(t, testserver.Decode[api.WorkRecordList](console.AsGuest().Get("/workrecords?lat=34.69&lng=135.5")).Items, 1)
	assert.Len(t, testserver.Decode[api.CouponList](console.AsGuest().Get("/coupons?lat=34.69&lng=135.5")).Items, 1)
}

func TestInvalidShopProfileFieldIsNamed(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)
	monday := api.OpeningHours{Weekday: 1, Opens: "09:00", Closes: "19:00"}
	reversed := api.OpeningHours{Weekday: 2, Opens: "19:00", Closes: "09:00"}
	for _, testCase := range []struct {
		overrides   testserver.Object
		field, code string
	}{
		{testserver.Object{"name": "　 "}, "name", "required"},
		{testserver.Object{"address": " "}, "address", "required"},
		{testserver.Object{"phone": "03-0000"}, "phone", "invalid_phone"},
		{testserver.Object{"lat": 34.05, "lng": -118.24}, "lat", "position_outside_japan"},
		{testserver.Object{"weeklyHours": []any{monday, monday}}, "weeklyHours.1.weekday", "weekday_repeated"},
		{testserver.Object{"weeklyHours": []any{monday, reversed}}, "weeklyHours.1.closes", "closes_not_after_opens"},
		{testserver.Object{"partCategories": []any{"suspension"}}, "partCategories", "part_categories_need_purpose"},
		{testserver.Object{"repairTypes": []any{"engine"}}, "repairTypes", "repair_types_need_purpose"},
	} {
		console.saveProfile(testCase.overrides).RequireFieldError(testCase.field, testCase.code)
	}
}

func TestStaffCannotEditAnotherShopsProfile(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)

	console.staff.Put("/shops/"+console.CreateShop().ID.String(), newShopInput(nil)).RequireProblem(http.StatusForbidden, "forbidden")
}
