package httpapi

import (
	"context"

	"machipit/server/api"
	"machipit/server/internal/booking"
)

func (h *Handler) ListBookings(ctx context.Context, request api.ListBookingsRequestObject) (api.ListBookingsResponseObject, error) {
	params := request.Params
	page, err := h.Bookings.List(ctx, getUser(ctx), params.ShopID, booking.View(valueOrZero(params.View)), valueOrZero(params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListBookings200JSONResponse{Items: mapSlice(page.Items, toBooking), NextCursor: page.NextCursor}, nil
}

func (h *Handler) GetBookingCounts(ctx context.Context, request api.GetBookingCountsRequestObject) (api.GetBookingCountsResponseObject, error) {
	counts, err := h.Bookings.CountInbox(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetBookingCounts200JSONResponse{New: counts.New, Confirmed: counts.Confirmed}, nil
}

func (h *Handler) CreateBooking(ctx context.Context, request api.CreateBookingRequestObject) (api.CreateBookingResponseObject, error) {
	body := request.Body
	created, err := h.Bookings.Create(ctx, getUser(ctx).ID, booking.Request{
		IdempotencyKey: request.Params.IdempotencyKey,
		ShopID:         body.ShopID,
		VehicleID:      body.VehicleID,
		Service:        body.Service,
		Category:       body.Category,
		CouponID:       body.CouponID,
		PreferredSlots: body.PreferredSlots,
		Note:           valueOrZero(body.Note),
		ContactName:    valueOrZero(body.ContactName),
		ContactPhone:   valueOrZero(body.ContactPhone),
	})
	if err != nil {
		return nil, err
	}
	return api.CreateBooking201JSONResponse(toBooking(created)), nil
}

func (h *Handler) GetBooking(ctx context.Context, request api.GetBookingRequestObject) (api.GetBookingResponseObject, error) {
	found, err := h.Bookings.Get(ctx, getUser(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetBooking200JSONResponse(toBooking(found)), nil
}

func (h *Handler) UpdateBooking(ctx context.Context, request api.UpdateBookingRequestObject) (api.UpdateBookingResponseObject, error) {
	updated, err := h.Bookings.Update(ctx, getUser(ctx), request.ID, booking.Change{
		Status:        booking.Status(request.Body.Status),
		ConfirmedSlot: request.Body.ConfirmedSlot,
		ShopMessage:   valueOrZero(request.Body.ShopMessage),
		DeclineReason: valueOrZero(request.Body.DeclineReason),
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateBooking200JSONResponse(toBooking(updated)), nil
}

func toBooking(source booking.Booking) api.Booking {
	converted := api.Booking{
		ID:             source.ID,
		UserID:         source.UserID,
		ShopID:         source.ShopID,
		Shop:           toShopSummary(source.Shop),
		VehicleID:      source.VehicleID,
		Vehicle:        toVehicleDescription(source.VehicleSnapshot),
		Service:        source.Service,
		Category:       source.Category,
		CouponID:       source.CouponID,
		PreferredSlots: source.PreferredSlots,
		ConfirmedSlot:  source.ConfirmedSlot,
		Note:           source.Note,
		ContactName:    source.ContactName,
		ContactPhone:   source.ContactPhone,
		Status:         api.BookingStatus(source.Status),
		IsPast:         source.IsPast,
		DeclineReason:  omitZero(source.DeclineReason),
		ShopMessage:    omitZero(source.ShopMessage),
		CancelDeadline: source.CancelDeadline(),
		ReviewRating:   source.ReviewRating,
		CreatedAt:      source.CreatedAt,
		ConfirmedAt:    source.ConfirmedAt,
		UpdatedAt:      source.UpdatedAt,
	}
	if source.CouponSnapshot != nil {
		converted.Coupon = new(toCouponOffer(*source.CouponSnapshot))
	}
	if len(source.SlotBookingCounts) > 0 {
		converted.SlotBookingCounts = new([]int(source.SlotBookingCounts))
	}
	return converted
}
