package httpapi

import (
	"context"

	"machipit/server/api"
	"machipit/server/internal/apperror"
	"machipit/server/internal/coupon"
)

func (h *Handler) ListShopCoupons(ctx context.Context, request api.ListShopCouponsRequestObject) (api.ListShopCouponsResponseObject, error) {
	if !getUser(ctx).IsStaffOf(request.ID) {
		return nil, apperror.ErrForbidden
	}
	page, err := h.Coupons.ListByState(ctx, request.ID, coupon.State(request.Params.State), valueOrZero(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListShopCoupons200JSONResponse{Items: mapSlice(page.Items, toCoupon), NextCursor: page.NextCursor}, nil
}

func (h *Handler) CreateCoupon(ctx context.Context, request api.CreateCouponRequestObject) (api.CreateCouponResponseObject, error) {
	shopID, err := getStaffShopID(ctx)
	if err != nil {
		return nil, err
	}
	created, err := h.Coupons.Create(ctx, shopID, fromCouponInput(*request.Body), request.Body.Active)
	if err != nil {
		return nil, err
	}
	return api.CreateCoupon201JSONResponse(toCoupon(created)), nil
}

func (h *Handler) UpdateCoupon(ctx context.Context, request api.UpdateCouponRequestObject) (api.UpdateCouponResponseObject, error) {
	shopID, err := getStaffShopID(ctx)
	if err != nil {
		return nil, err
	}
	updated, err := h.Coupons.Update(ctx, shopID, request.ID, fromCouponInput(*request.Body), request.Body.Active)
	if err != nil {
		return nil, err
	}
	return api.UpdateCoupon200JSONResponse(toCoupon(updated)), nil
}

func fromCouponInput(input api.CouponInput) coupon.Offer {
	return coupon.Offer{
		Purpose:      input.Purpose,
		Title:        input.Title,
		Terms:        input.Terms,
		DiscountType: coupon.DiscountType(input.DiscountType),
		Value:        input.Value,
		Code:         input.Code,
		ValidFrom:    input.ValidFrom,
		ValidTo:      input.ValidTo,
	}
}
