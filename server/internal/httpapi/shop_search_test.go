package httpapi_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"

	"machipit/server/api"
	"machipit/server/internal/coupon"
	"machipit/server/internal/entity"
	"machipit/server/internal/shop"
	"machipit/server/internal/worktype"
	"machipit/server/test/testserver"
)

var shopSearchPath = "/shops?" + chiyodaQuery

func TestShopSearchFiltersByOfferedWork(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	inspectionShop := server.CreateShop(func(row *shop.Shop) { row.Purposes = []worktype.Purpose{worktype.Inspection} })
	tireShop := server.CreateShop(func(row *shop.Shop) {
		row.Purposes, row.PartCategories = []worktype.Purpose{worktype.PartsInstall}, []worktype.Category{"tires_wheels"}
	})
	engineShop := server.CreateShop(func(row *shop.Shop) {
		row.Purposes, row.RepairTypes = []worktype.Purpose{worktype.Repair}, []worktype.Category{"engine"}
	})

	for filter, expected := range map[string][]entity.ID{
		"purpose=inspection":                   {inspectionShop.ID},
		"purpose=oil_change":                   nil,
		"partCategory=tires_wheels":            {tireShop.ID},
		"partCategory=suspension":              nil,
		"partCategory=other":                   {tireShop.ID},
		"purpose=repair&repairType=engine":     {engineShop.ID},
		"purpose=repair&repairType=electrical": nil,
		"repairType=other":                     {engineShop.ID},
	} {
		assert.Equal(t, expected, collectResultIDs(server, shopSearchPath+"&"+filter), filter)
	}
}

func TestEveryCategoryFindsOnlyShopsThatOfferIt(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	shopByFilter := map[string]shop.Shop{}
	for _, category := range worktype.PartCategories {
		shopByFilter["partCategory="+string(category)] = server.CreateShop(func(row *shop.Shop) { row.PartCategories = []worktype.Category{category} })
	}
	for _, category := range worktype.RepairTypes {
		shopByFilter["repairType="+string(category)] = server.CreateShop(func(row *shop.Shop) { row.RepairTypes = []worktype.Category{category} })
	}

	for filter, expected := range shopByFilter {
		assert.Equal(t, []entity.ID{expected.ID}, collectResultIDs(server, shopSearchPath+"&"+filter), filter)
	}
}

func TestShopKeywordIgnoresWidthCaseAndKanaType(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateShop()
	expected := server.CreateShop(func(row *shop.Shop) { row.Name = "サクラ Auto 神田" })

	for _, keyword := range []string{"さくら", "ｻｸﾗ", "ＡＵＴＯ", " auto神田 "} {
		assert.Equal(t, []entity.ID{expected.ID}, collectResultIDs(server, shopSearchPath+"&query="+url.QueryEscape(keyword)), keyword)
	}
}

func TestShopKeywordHasNoWildcards(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateShop()

	for _, keyword := range []string{"%", "_", "?", "' OR ''='"} {
		assert.Empty(t, collectResultIDs(server, shopSearchPath+"&query="+url.QueryEscape(keyword)), keyword)
	}
}

func TestShopSearchDefaultsToNearestFirstWithinTenKm(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	nearest := server.CreateShop(moveShopNorth(1))
	farthest := server.CreateShop(moveShopNorth(9.99))
	server.CreateShop(moveShopNorth(10.01))

	assert.Equal(t, []entity.ID{nearest.ID, farthest.ID}, collectResultIDs(server, shopSearchPath))
}

func TestShopTotalCountIsOnFirstPageOnly(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for range 25 {
		server.CreateShop()
	}

	first := testserver.Decode[api.ShopList](server.AsGuest().Get(shopSearchPath))
	second := testserver.Decode[api.ShopList](server.AsGuest().Get(shopSearchPath + "&cursor=" + *first.NextCursor))

	assert.Len(t, first.Items, 20)
	assert.Equal(t, new(25), first.TotalCount)
	assert.Nil(t, second.TotalCount)
}

func TestShopResultCarriesDiscountForSearchedPurpose(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateCoupon(server.CreateShop())
	discount := &api.Discount{DiscountType: "amount", Value: 5000, Purpose: worktype.Inspection}

	for filter, expected := range map[string]*api.Discount{
		"":                    discount,
		"&purpose=inspection": discount,
		"&purpose=repair":     nil,
		"&repairType=other":   nil,
	} {
		list := testserver.Decode[api.ShopList](server.AsGuest().Get(shopSearchPath + filter))
		assert.Equal(t, expected, list.Items[0].CurrentDiscount, filter)
	}
}

func TestShopResultIgnoresCouponsNotValidToday(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	issuer, yesterday := server.CreateShop(), testserver.Today.AddDays(-1)
	server.CreateCoupon(issuer, func(row *coupon.Coupon) { row.Active = false })
	server.CreateCoupon(issuer, func(row *coupon.Coupon) { row.ValidFrom = testserver.Today.AddDays(1) })
	server.CreateCoupon(issuer, func(row *coupon.Coupon) { row.ValidFrom, row.ValidTo = yesterday, yesterday })

	list := testserver.Decode[api.ShopList](server.AsGuest().Get(shopSearchPath))

	assert.Nil(t, list.Items[0].CurrentDiscount)
}
