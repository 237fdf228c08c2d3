package httpapi

import (
	"context"

	"machipit/server/api"
	"machipit/server/internal/coupon"
)

func (h *Handler) SearchCoupons(ctx context.Context, request api.SearchCouponsRequestObject) (api.SearchCouponsResponseObject, error) {
	params := request.Params
	scope, err := toShopScope(params.Lat, params.Lng, params.RadiusKm, params.ShopID)
	if err != nil {
		return nil, err
	}
	page, err := h.Coupons.Search(ctx, scope, valueOrZero(params.Purpose), valueOrZero(params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.SearchCoupons200JSONResponse{Items: mapSlice(page.Items, toCoupon), NextCursor: page.NextCursor}, nil
}

func (h *Handler) GetCoupon(ctx context.Context, request api.GetCouponRequestObject) (api.GetCouponResponseObject, error) {
	found, err := h.Coupons.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetCoupon200JSONResponse(toCoupon(found)), nil
}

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
