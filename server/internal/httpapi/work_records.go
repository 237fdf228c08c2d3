package httpapi

import (
	"context"

	"machipit/server/api"
	"machipit/server/internal/workrecord"
)

func (h *Handler) SearchWorkRecords(ctx context.Context, request api.SearchWorkRecordsRequestObject) (api.SearchWorkRecordsResponseObject, error) {
	params := request.Params
	scope, err := toShopScope(params.Lat, params.Lng, params.RadiusKm, params.ShopID)
	if err != nil {
		return nil, err
	}
	filter := workrecord.Filter{Make: valueOrZero(params.Make), Model: valueOrZero(params.Model), Category: valueOrZero(params.Category)}
	page, err := h.WorkRecords.Search(ctx, scope, filter, valueOrZero(params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.SearchWorkRecords200JSONResponse{Items: mapSlice(page.Items, toWorkRecord), NextCursor: page.NextCursor, TotalCount: page.TotalCount}, nil
}

func (h *Handler) GetWorkRecord(ctx context.Context, request api.GetWorkRecordRequestObject) (api.GetWorkRecordResponseObject, error) {
	found, err := h.WorkRecords.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetWorkRecord200JSONResponse(toWorkRecord(found)), nil
}

func toWorkRecord(source workrecord.WorkRecord) api.WorkRecord {
	if source.Layout == workrecord.LayoutSimple {
		source.Description, source.PhotoIDs = "", nil
	}
	return api.WorkRecord{
		CarName:      toCarName(source.Make, source.Model),
		ID:           source.ID,
		ShopID:       source.ShopID,
		Shop:         toShopSummary(source.Shop),
		Layout:       api.WorkRecordLayout(source.Layout),
		Title:        source.Title,
		Category:     source.Category,
		Description:  omitZero(source.Description),
		PartsCost:    source.PartsCost,
		LaborCost:    source.LaborCost,
		PhotoUrls:    mapSlice(source.PhotoIDs, toPhotoURL),
		ThumbnailURL: toFirstThumbnailURL(source.PhotoIDs),
		PerformedOn:  source.PerformedOn,
		PublishedAt:  source.PublishedAt,
	}
}
