package httpapi

import (
	"context"

	"machipit/server/api"
	"machipit/server/internal/shop"
)

func (h *Handler) GetShop(ctx context.Context, request api.GetShopRequestObject) (api.GetShopResponseObject, error) {
	found, err := h.Shops.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetShop200JSONResponse(toShop(found)), nil
}

func toShopSummary(source shop.Shop) api.ShopSummary {
	return api.ShopSummary{
		ID:              source.ID,
		Name:            source.Name,
		Phone:           source.Phone,
		Address:         source.Address,
		Lat:             source.Lat,
		Lng:             source.Lng,
		Purposes:        source.Purposes,
		RatingAvg:       source.RatingAvg,
		ReviewCount:     source.ReviewCount,
		AcceptsBookings: source.HasStaff,
		ThumbnailURL:    toFirstThumbnailURL(source.PhotoIDs),
	}
}

func toShop(source shop.Shop) api.Shop {
	return api.Shop{
		ShopSummary:    toShopSummary(source),
		Hours:          source.Hours,
		WeeklyHours:    mapSlice(source.WeeklyHours, toOpeningHours),
		ClosedDates:    source.ClosedDates,
		PartCategories: source.PartCategories,
		RepairTypes:    source.RepairTypes,
		PhotoUrls:      mapSlice(source.PhotoIDs, toPhotoURL),
	}
}

func toOpeningHours(source shop.OpeningHours) api.OpeningHours {
	return api.OpeningHours{Weekday: int(source.Weekday), Opens: source.Opens, Closes: source.Closes}
}
