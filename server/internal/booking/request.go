package booking

import (
	"reflect"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"machipit/server/internal/account"
	"machipit/server/internal/apperror"
	"machipit/server/internal/clock"
	"machipit/server/internal/coupon"
	"machipit/server/internal/entity"
	"machipit/server/internal/shop"
	"machipit/server/internal/textnorm"
	"machipit/server/internal/worktype"
)

// Request is a submitted booking form.
type Request struct {
	IdempotencyKey *string
	ShopID         entity.ID
	VehicleID      uuid.UUID
	Service        worktype.Purpose
	Category       *worktype.Category
	CouponID       *entity.ID
	PreferredSlots Slots
	Note           string
	ContactName    string
	ContactPhone   string
}

var (
	errOwnShop           = apperror.New(apperror.Forbidden, "own_shop_booking")
	errShopWithoutStaff  = apperror.New(apperror.Refused, "shop_not_accepting_bookings")
	errServiceNotOffered = apperror.New(apperror.Refused, "service_not_offered")
	errCouponUnavailable = apperror.NewInvalidField("couponId", "coupon_unavailable")
)

func (r Request) normalize() Request {
	r.Note, r.ContactName = strings.TrimSpace(r.Note), strings.TrimSpace(r.ContactName)
	r.ContactPhone, _ = textnorm.NormalizePhone(r.ContactPhone)
	return r
}

// matchesBooking reports whether existing was created from an equal request.
func (r Request) matchesBooking(existing Booking) bool {
	return r.ShopID == existing.ShopID &&
		reflect.DeepEqual(&r.VehicleID, existing.VehicleID) &&
		r.Service == existing.Service &&
		reflect.DeepEqual(r.Category, existing.Category) &&
		reflect.DeepEqual(r.CouponID, existing.CouponID) &&
		slices.EqualFunc(r.PreferredSlots, existing.PreferredSlots, isSameSlot) &&
		r.Note == existing.Note &&
		r.ContactName == existing.ContactName &&
		r.ContactPhone == existing.ContactPhone
}

func (r Request) validateFields(now time.Time) error {
	_, isPhoneValid := textnorm.NormalizePhone(r.ContactPhone)
	failures := r.PreferredSlots.validate(now)
	failures.Check(r.Category == nil || r.Service.Includes(*r.Category), "category", "category_not_in_service")
	failures.Check(r.ContactPhone == "" || isPhoneValid, "contactPhone", "invalid_phone")
	return failures.Err()
}

func (r Request) validateShop(target shop.Shop, owner account.User) error {
	switch {
	case owner.IsStaffOf(target.ID):
		return errOwnShop
	case !target.HasStaff:
		return errShopWithoutStaff
	case !slices.Contains(target.Purposes, r.Service):
		return errServiceNotOffered
	}
	return nil
}

func (r Request) validateCoupon(attached coupon.Coupon) error {
	switch {
	case attached.ShopID != r.ShopID:
		return apperror.NewInvalidField("couponId", "coupon_of_other_shop")
	case !attached.Active:
		return errCouponUnavailable
	case attached.Purpose != r.Service:
		return apperror.NewInvalidField("couponId", "coupon_for_other_service")
	case !attached.IsValidOn(clock.DateInJapan(r.PreferredSlots[0])):
		return apperror.NewInvalidField("couponId", "coupon_not_valid_on_first_slot")
	}
	return nil
}
