package httpapi

import (
	"context"

	"machipit/server/api"
	"machipit/server/internal/apperror"
	"machipit/server/internal/area"
)

func (h *Handler) ListPrefectures(ctx context.Context, _ api.ListPrefecturesRequestObject) (api.ListPrefecturesResponseObject, error) {
	prefectures, err := h.Areas.ListPrefectures(ctx)
	if err != nil {
		return nil, err
	}
	return api.ListPrefectures200JSONResponse{Items: mapSlice(prefectures, toPrefecture)}, nil
}

func (h *Handler) ListAreas(ctx context.Context, request api.ListAreasRequestObject) (api.ListAreasResponseObject, error) {
	areas, err := h.findAreas(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListAreas200JSONResponse{Items: mapSlice(areas, toArea)}, nil
}

func (h *Handler) findAreas(ctx context.Context, params api.ListAreasParams) ([]area.Area, error) {
	hasPostalCode := params.PostalCode != nil
	hasPrefecture := params.PrefectureCode != nil
	hasPosition := params.Lat != nil || params.Lng != nil
	switch {
	case hasPostalCode && !hasPrefecture && !hasPosition:
		return h.Areas.ListByPostalCode(ctx, *params.PostalCode)
	case hasPrefecture && !hasPostalCode && !hasPosition:
		return h.Areas.ListByPrefecture(ctx, *params.PrefectureCode)
	case hasPosition && !hasPostalCode && !hasPrefecture:
		position, err := toPoint(params.Lat, params.Lng)
		if err != nil {
			return nil, err
		}
		return h.Areas.ListNearest(ctx, position)
	default:
		return nil, apperror.NewInvalidField("postalCode", "one_area_filter")
	}
}

func (h *Handler) GetArea(ctx context.Context, request api.GetAreaRequestObject) (api.GetAreaResponseObject, error) {
	found, err := h.Areas.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetArea200JSONResponse(toArea(found)), nil
}

func toPrefecture(source area.Prefecture) api.Prefecture {
	return api.Prefecture{Code: source.Code, Name: source.Name, NameEn: source.NameEn}
}

func toArea(source area.Area) api.Area {
	return api.Area{
		ID:           source.ID,
		Prefecture:   source.Prefecture,
		PrefectureEn: source.PrefectureEn,
		City:         source.City,
		CityEn:       source.CityEn,
		CityKana:     source.CityKana,
		PostalCode:   omitZero(source.PostalCode),
		Lat:          source.Lat,
		Lng:          source.Lng,
	}
}
