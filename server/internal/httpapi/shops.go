package httpapi

import (
	"context"

	"machipit/server/api"
	"machipit/server/internal/entity"
	"machipit/server/internal/geo"
	"machipit/server/internal/shop"
)

func (h *Handler) SearchShops(ctx context.Context, request api.SearchShopsRequestObject) (api.SearchShopsResponseObject, error) {
	params := request.Params
	filter := shop.Filter{
		Circle:       toCircle(geo.Point{Lat: params.Lat, Lng: params.Lng}, params.RadiusKm),
		Purpose:      valueOrZero(params.Purpose),
		PartCategory: valueOrZero(params.PartCategory),
		RepairType:   valueOrZero(params.RepairType),
		Keyword:      valueOrZero(params.Query),
	}
	page, err := h.Shops.Search(ctx, filter, shop.Sort(valueOrZero(params.Sort)), valueOrZero(params.Cursor))
	if err != nil {
		return nil, err
	}
	shopIDs := mapSlice(page.Items, func(found shop.Shop) entity.ID { return found.ID })
	offerByShopID, err := h.Coupons.FindCurrentOffers(ctx, shopIDs, filter.GetPurposes())
	if err != nil {
		return nil, err
	}

	items := mapSlice(page.Items, func(found shop.Shop) api.Shop {
		item := toShop(found)
		if offer, ok := offerByShopID[found.ID]; ok {
			item.CurrentDiscount = new(toDiscount(offer))
		}
		return item
	})
	return api.SearchShops200JSONResponse{Items: items, NextCursor: page.NextCursor, TotalCount: page.TotalCount}, nil
}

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
