package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/test/testserver"
)

func (c shopConsole) listCoupons(query string) api.CouponList {
	return testserver.Decode[api.CouponList](c.staff.Get("/shops/" + c.shop.ID.String() + "/coupons?" + query))
}

func TestPublishedCouponIsFoundNearItsShop(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)

	created := testserver.Decode[api.Coupon](console.publishCoupon(nil))

	found := testserver.Decode[api.CouponList](console.AsGuest().Get("/coupons?lat=35.69&lng=139.75"))
	assert.Equal(t, []api.Coupon{created}, found.Items)
}

func TestDeactivatedCouponIsHiddenFromSearch(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)
	path := "/coupons/" + console.CreateCoupon(console.shop).ID.String()

	console.staff.Put(path, newCouponInput(testserver.Object{"active": false})).RequireStatus(http.StatusOK)

	assert.Empty(t, testserver.Decode[api.CouponList](console.AsGuest().Get("/coupons?lat=35.69&lng=139.75")).Items)
}

func TestFreeCouponHasNoValue(t *testing.T) {
	t.Parallel()
	created := testserver.Decode[api.Coupon](newShopConsole(t).publishCoupon(testserver.Object{"discountType": "free", "value": 3000}))

	assert.Zero(t, created.Value)
}

func TestFullWidthCouponCodeIsStoredAsASCII(t *testing.T) {
	t.Parallel()
	created := testserver.Decode[api.Coupon](newShopConsole(t).publishCoupon(testserver.Object{"code": "ＯＩＬ５００　"}))

	assert.Equal(t, "OIL500", created.Code)
}

func TestInvalidCouponFieldIsNamed(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)
	for _, testCase := range []struct {
		overrides   testserver.Object
		field, code string
	}{
		{testserver.Object{"title": " "}, "title", "required"},
		{testserver.Object{"code": "　"}, "code", "required"},
		{testserver.Object{"discountType": "amount", "value": 0}, "value", "amount_not_positive"},
		{testserver.Object{"discountType": "percent", "value": 0}, "value", "percent_out_of_range"},
		{testserver.Object{"discountType": "percent", "value": 101}, "value", "percent_out_of_range"},
		{testserver.Object{"validTo": testserver.Today.AddDays(-1)}, "validTo", "valid_to_before_valid_from"},
	} {
		console.publishCoupon(testCase.overrides).RequireFieldError(testCase.field, testCase.code)
	}
}

func TestShopCouponsAreListedByState(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)
	yesterday, tomorrow := testserver.Today.AddDays(-1), testserver.Today.AddDays(1)
	console.CreateCoupon(console.CreateShop())
	console.publishCoupon(testserver.Object{"title": "Today"})
	console.publishCoupon(testserver.Object{"title": "Tomorrow", "validFrom": tomorrow, "validTo": tomorrow})
	console.publishCoupon(testserver.Object{"title": "Yesterday", "validFrom": yesterday, "validTo": yesterday})
	console.publishCoupon(testserver.Object{"title": "Inactive", "active": false})

	for state, expected := range map[string][]string{"current": {"Today"}, "scheduled": {"Tomorrow"}, "ended": {"Inactive", "Yesterday"}} {
		titles := pluckField(console.listCoupons("state="+state).Items, func(item api.Coupon) string { return item.Title })
		assert.Equal(t, expected, titles, state)
	}
}

func TestShopCouponsContinueOnTheNextPage(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)
	oldest := console.CreateCoupon(console.shop)
	for range 20 {
		console.CreateCoupon(console.shop)
	}

	secondPage := console.listCoupons("state=current&cursor=" + *console.listCoupons("state=current").NextCursor)

	require.Len(t, secondPage.Items, 1)
	assert.Equal(t, oldest.ID, secondPage.Items[0].ID)
}

func TestStaffCannotChangeAnotherShopsCoupon(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)
	path := "/coupons/" + console.CreateCoupon(console.CreateShop()).ID.String()

	console.staff.Put(path, newCouponInput(nil)).RequireStatus(http.StatusNotFound)
}
