package httpapi_test

import (
	"maps"
	"testing"

	"machipit/server/internal/shop"
	"machipit/server/test/testserver"
)

// shopConsole is a server with one shop and a signed-in member of its staff.
type shopConsole struct {
	*testserver.Server
	shop  shop.Shop
	staff testserver.Client
}

func newShopConsole(t *testing.T) shopConsole {
	server := testserver.New(t)
	staffShop := server.CreateShop()
	return shopConsole{Server: server, shop: staffShop, staff: server.AsUser(server.CreateStaff(staffShop))}
}

func (c shopConsole) saveProfile(overrides testserver.Object) testserver.Response {
	return c.staff.Put("/shops/"+c.shop.ID.String(), newShopInput(overrides))
}

func (c shopConsole) publishRecord(overrides testserver.Object) testserver.Response {
	return c.staff.Post("/workrecords", newWorkRecordInput(overrides))
}

func (c shopConsole) publishCoupon(overrides testserver.Object) testserver.Response {
	return c.staff.Post("/coupons", newCouponInput(overrides))
}

func newShopInput(overrides testserver.Object) testserver.Object {
	input := testserver.Object{
		"name": "Kanda Motors", "phone": "03-0000-0001", "address": "Uchikanda, Chiyoda-ku, Tokyo",
		"lat": testserver.Chiyoda.Lat, "lng": testserver.Chiyoda.Lng, "hours": "", "weeklyHours": []any{}, "closedDates": []any{},
		"purposes": []string{"inspection"}, "partCategories": []any{}, "repairTypes": []any{}, "photoUrls": []any{},
	}
	maps.Copy(input, overrides)
	return input
}

func newWorkRecordInput(overrides testserver.Object) testserver.Object {
	input := testserver.Object{
		"layout": "full", "title": "Door dent repaired", "make": "Toyota", "model": "Prius", "category": "scratch_dent",
		"partsCost": 12000, "laborCost": 8000, "performedOn": testserver.Today,
	}
	maps.Copy(input, overrides)
	return input
}

func newCouponInput(overrides testserver.Object) testserver.Object {
	input := testserver.Object{
		"purpose": "inspection", "title": "Winter deal", "terms": "", "discountType": "amount", "value": 3000,
		"code": "WINTER", "validFrom": testserver.Today, "validTo": testserver.Today, "active": true,
	}
	maps.Copy(input, overrides)
	return input
}
