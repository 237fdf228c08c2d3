package httpapi

import (
	"context"

	"machipit/server/api"
	"machipit/server/internal/ad"
)

func (h *Handler) ListAds(ctx context.Context, request api.ListAdsRequestObject) (api.ListAdsResponseObject, error) {
	ads, err := h.Ads.Select(ctx, ad.Placement(request.Params.Placement))
	if err != nil {
		return nil, err
	}
	return api.ListAds200JSONResponse{Items: mapSlice(ads, toAdSlot)}, nil
}

func toAdSlot(source ad.AdSlot) api.AdSlot {
	return api.AdSlot{
		ID:        source.ID,
		Placement: api.AdPlacement(source.Placement),
		ImageURL:  toPhotoURL(source.PhotoID),
		TargetURL: source.TargetURL,
		AltText:   source.AltText,
	}
}
