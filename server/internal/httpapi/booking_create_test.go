package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/internal/account"
	"machipit/server/internal/coupon"
	"machipit/server/internal/entity"
	"machipit/server/internal/shop"
	"machipit/server/internal/worktype"
	"machipit/server/test/testserver"
)

func withThirdSlot(slot time.Time) testserver.Object {
	return testserver.Object{"preferredSlots": []time.Time{testserver.PreferredSlots[0], testserver.PreferredSlots[1], slot}}
}

func TestSubmittedBookingIsListedAsRequested(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)

	created := testserver.Decode[api.Booking](fixture.requestBooking(nil))

	assert.EqualValues(t, "requested", created.Status)
	assert.Equal(t, []api.Booking{created}, testserver.Decode[api.BookingList](fixture.asOwner.Get("/bookings")).Items)
}

func TestPreferredSlotsKeepTheOrderOfChoice(t *testing.T) {
	t.Parallel()
	earliestSlot := testserver.StartTime.Add(time.Hour)

	created := testserver.Decode[api.Booking](newBookingFixture(t).requestBooking(withThirdSlot(earliestSlot)))

	assert.WithinDuration(t, earliestSlot, created.PreferredSlots[2], 0)
}

func TestBookingNoteIsTrimmed(t *testing.T) {
	t.Parallel()
	created := testserver.Decode[api.Booking](newBookingFixture(t).requestBooking(testserver.Object{"note": " Loan car, please.\n"}))

	assert.Equal(t, "Loan car, please.", created.Note)
}

func TestBookingNoteHasAtMost500CodePoints(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)

	fixture.requestBooking(testserver.Object{"note": strings.Repeat("🚗", 500)}).RequireStatus(http.StatusCreated)
	fixture.requestBooking(testserver.Object{"note": strings.Repeat("a", 501)}).RequireFieldError("note", "too_long")
}

func TestInvalidSlotIsNamedByIndex(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	for slot, code := range map[time.Time]string{
		testserver.StartTime: "slot_in_past",
		testserver.StartTime.AddDate(0, 0, 90).Add(time.Second): "slot_too_far_ahead",
		testserver.PreferredSlots[0].UTC():                      "slot_duplicate",
		testserver.PreferredSlots[1].Add(time.Nanosecond):       "slot_duplicate",
	} {
		fixture.requestBooking(withThirdSlot(slot)).RequireFieldError("preferredSlots.2", code)
	}
}

func TestSlotExactly90DaysAheadIsAccepted(t *testing.T) {
	t.Parallel()
	newBookingFixture(t).requestBooking(withThirdSlot(testserver.StartTime.AddDate(0, 0, 90))).RequireStatus(http.StatusCreated)
}

func TestInvalidBookingFieldIsNamed(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	createCoupon := func(override func(*coupon.Coupon)) entity.ID { return fixture.CreateCoupon(fixture.shop, override).ID }
	for _, testCase := range []struct {
		field string
		value any
		code  string
	}{
		{"category", "suspension", "category_not_in_service"},
		{"contactPhone", "12345", "invalid_phone"},
		{"vehicleId", fixture.CreateVehicle(fixture.CreateOwner()).ID, "vehicle_not_saved"},
		{"couponId", "999", "coupon_unavailable"},
		{"couponId", fixture.CreateCoupon(fixture.CreateShop()).ID, "coupon_of_other_shop"},
		{"couponId", createCoupon(func(row *coupon.Coupon) { row.Active = false }), "coupon_unavailable"},
		{"couponId", createCoupon(func(row *coupon.Coupon) { row.Purpose = worktype.Repair }), "coupon_for_other_service"},
		{"couponId", createCoupon(func(row *coupon.Coupon) { row.ValidFrom = testserver.Today.AddDays(4) }), "coupon_not_valid_on_first_slot"},
	} {
		fixture.requestBooking(testserver.Object{testCase.field: testCase.value}).RequireFieldError(testCase.field, testCase.code)
	}
}

func TestCouponCoversFirstSlotUntilMidnightInJapan(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	attached := fixture.CreateCoupon(fixture.shop, func(row *coupon.Coupon) { row.ValidTo = testserver.Today })
	requestFirstSlot := func(slot string) testserver.Response {
		slots := []any{slot, testserver.PreferredSlots[1], testserver.PreferredSlots[2]}
		return fixture.requestBooking(testserver.Object{"couponId": attached.ID, "preferredSlots": slots})
	}

	requestFirstSlot("2027-01-09T14:59:59Z").RequireStatus(http.StatusCreated)
	requestFirstSlot("2027-01-09T15:00:00Z").RequireFieldError("couponId", "coupon_not_valid_on_first_slot")
}

func TestBookingKeepsItsCouponAfterAnEdit(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	attached := fixture.CreateCoupon(fixture.shop)
	created := testserver.Decode[api.Booking](fixture.requestBooking(testserver.Object{"couponId": attached.ID}))

	require.NoError(t, fixture.DB.Exec("UPDATE coupons SET value = 1, active = false").Error)

	assert.Equal(t, attached.Value, fixture.getBooking(created.ID).Coupon.Value)
}

func TestBookingKeepsItsVehicleAfterDeletion(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	created := testserver.Decode[api.Booking](fixture.requestBooking(nil))

	require.NoError(t, fixture.DB.Delete(&fixture.vehicle).Error)

	found := fixture.getBooking(created.ID)
	assert.Nil(t, found.VehicleID)
	assert.Equal(t, "プリウス", found.Vehicle.ModelJa)
}

func TestShopWithoutStaffRefusesBookings(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	fixture.requestBooking(testserver.Object{"shopId": fixture.CreateShop().ID}).
		RequireProblem(http.StatusUnprocessableEntity, "shop_not_accepting_bookings")
}

func TestShopRefusesServiceThatItDoesNotOffer(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	repairShop := fixture.CreateShop(func(row *shop.Shop) { row.Purposes = []worktype.Purpose{worktype.Repair} })
	fixture.CreateStaff(repairShop)

	fixture.requestBooking(testserver.Object{"shopId": repairShop.ID}).RequireProblem(http.StatusUnprocessableEntity, "service_not_offered")
}

func TestStaffCannotBookTheirOwnShop(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	body := fixture.buildRequestBody(testserver.Object{"vehicleId": fixture.CreateVehicle(fixture.staff).ID})

	fixture.asStaff.Post("/bookings", body).RequireProblem(http.StatusForbidden, "own_shop_booking")
}

func TestAccountRemembersLastSuppliedContact(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)

	fixture.requestBooking(testserver.Object{"contactName": " Customer ", "contactPhone": "０９０ー００００ー０００１"}).RequireStatus(http.StatusCreated)
	fixture.requestBooking(testserver.Object{"contactName": ""}).RequireStatus(http.StatusCreated)

	var saved account.User
	require.NoError(t, fixture.DB.Take(&saved, "id = ?", fixture.owner.ID).Error)
	assert.Equal(t, "Customer", saved.DisplayName)
	assert.Equal(t, "090-0000-0001", saved.Phone)
}
