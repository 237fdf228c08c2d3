package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"machipit/server/api"
	"machipit/server/internal/clock"
	"machipit/server/internal/coupon"
	"machipit/server/internal/entity"
	"machipit/server/internal/worktype"
	"machipit/server/test/testserver"
)

var couponSearchPath = "/coupons?" + chiyodaQuery

func TestCouponIsListedThroughEndOfValidToInJapan(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	created := server.CreateCoupon(server.CreateShop())
	expiry := created.ValidTo.AddDays(1).In(clock.Japan).UTC()

	server.Clock.Set(expiry.Add(-time.Second))
	assert.Equal(t, []entity.ID{created.ID}, collectResultIDs(server, couponSearchPath))

	server.Clock.Set(expiry)
	assert.Empty(t, collectResultIDs(server, couponSearchPath))
}

func TestInactiveCouponIsNotListed(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateCoupon(server.CreateShop(), func(row *coupon.Coupon) { row.Active = false })

	assert.Empty(t, collectResultIDs(server, couponSearchPath))
}

func TestCouponThatStartsLaterIsListed(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	created := server.CreateCoupon(server.CreateShop(), func(row *coupon.Coupon) { row.ValidFrom = testserver.Today.AddDays(7) })

	assert.Equal(t, []entity.ID{created.ID}, collectResultIDs(server, couponSearchPath))
}

func TestCouponSearchFiltersByPurpose(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	issuer := server.CreateShop()
	server.CreateCoupon(issuer)
	expected := server.CreateCoupon(issuer, func(row *coupon.Coupon) { row.Purpose = worktype.OilChange })

	assert.Equal(t, []entity.ID{expected.ID}, collectResultIDs(server, couponSearchPath+"&purpose=oil_change"))
}

func TestCouponsOfOneShopAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateCoupon(server.CreateShop())
	issuer := server.CreateShop()
	var expected []entity.ID
	for range 25 {
		expected = append([]entity.ID{server.CreateCoupon(issuer).ID}, expected...)
	}

	assert.Equal(t, expected, collectResultIDs(server, "/coupons?shopId="+issuer.ID.String()))
}

func TestCouponSearchResultEqualsItsDetail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	created := server.CreateCoupon(server.CreateShop())

	list := testserver.Decode[api.CouponList](server.AsGuest().Get(couponSearchPath))
	detail := testserver.Decode[api.Coupon](server.AsGuest().Get("/coupons/" + created.ID.String()))

	assert.Equal(t, []api.Coupon{detail}, list.Items)
}

func TestGetCouponReturnsInactiveCouponWithItsShop(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	created := server.CreateCoupon(server.CreateShop(), func(row *coupon.Coupon) { row.Active = false })

	found := testserver.Decode[api.Coupon](server.AsGuest().Get("/coupons/" + created.ID.String()))

	assert.False(t, found.Active)
	assert.Equal(t, "SHAKEN5000", found.Code)
	assert.Equal(t, testserver.Decode[api.Shop](server.AsGuest().Get("/shops/"+created.ShopID.String())).ShopSummary, found.Shop)
}

func TestGetUnknownCouponIsNotFound(t *testing.T) {
	t.Parallel()
	testserver.New(t).AsGuest().Get("/coupons/999").RequireProblem(http.StatusNotFound, "not_found")
}
