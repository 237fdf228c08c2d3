package httpapi

import (
	"context"
	"time"

	"machipit/server/api"
	"machipit/server/internal/apperror"
	"machipit/server/internal/geo"
	"machipit/server/internal/shop"
)

func (h *Handler) UpdateShop(ctx context.Context, request api.UpdateShopRequestObject) (api.UpdateShopResponseObject, error) {
	if !getUser(ctx).IsStaffOf(request.ID) {
		return nil, apperror.ErrForbidden
	}
	updated, err := h.Shops.UpdateProfile(ctx, request.ID, fromShopInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.UpdateShop200JSONResponse(toShop(updated)), nil
}

func fromShopInput(input api.ShopInput) shop.Profile {
	return shop.Profile{
		Name:           input.Name,
		Phone:          input.Phone,
		Address:        input.Address,
		Position:       geo.Point{Lat: input.Lat, Lng: input.Lng},
		Hours:          input.Hours,
		WeeklyHours:    mapSlice(input.WeeklyHours, fromOpeningHours),
		ClosedDates:    input.ClosedDates,
		Purposes:       input.Purposes,
		PartCategories: input.PartCategories,
		RepairTypes:    input.RepairTypes,
		PhotoIDs:       mapSlice(input.PhotoUrls, toPhotoID),
	}
}

func fromOpeningHours(input api.OpeningHours) shop.OpeningHours {
	return shop.OpeningHours{Weekday: time.Weekday(input.Weekday), Opens: input.Opens, Closes: input.Closes}
}
