package httpapi

import (
	"machipit/server/api"
	"machipit/server/internal/coupon"
)

func toCoupon(source coupon.Coupon) api.Coupon {
	return api.Coupon{
		CouponOffer: toCouponOffer(source.Offer),
		ID:          source.ID,
		ShopID:      source.ShopID,
		Shop:        toShopSummary(source.Shop),
		Active:      source.Active,
	}
}

func toCouponOffer(source coupon.Offer) api.CouponOffer {
	return api.CouponOffer{
		Discount:  toDiscount(source),
		Title:     source.Title,
		Terms:     source.Terms,
		Code:      source.Code,
		ValidFrom: source.ValidFrom,
		ValidTo:   source.ValidTo,
	}
}

func toDiscount(source coupon.Offer) api.Discount {
	return api.Discount{DiscountType: api.DiscountType(source.DiscountType), Value: source.Value, Purpose: source.Purpose}
}
