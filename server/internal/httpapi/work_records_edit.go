package httpapi

import (
	"context"

	"machipit/server/api"
	"machipit/server/internal/workrecord"
)

func (h *Handler) CreateWorkRecord(ctx context.Context, request api.CreateWorkRecordRequestObject) (api.CreateWorkRecordResponseObject, error) {
	shopID, err := getStaffShopID(ctx)
	if err != nil {
		return nil, err
	}
	created, err := h.WorkRecords.Create(ctx, shopID, fromWorkRecordInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.CreateWorkRecord201JSONResponse(toWorkRecord(created)), nil
}

func (h *Handler) UpdateWorkRecord(ctx context.Context, request api.UpdateWorkRecordRequestObject) (api.UpdateWorkRecordResponseObject, error) {
	shopID, err := getStaffShopID(ctx)
	if err != nil {
		return nil, err
	}
	updated, err := h.WorkRecords.Update(ctx, shopID, request.ID, fromWorkRecordInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.UpdateWorkRecord200JSONResponse(toWorkRecord(updated)), nil
}

func (h *Handler) DeleteWorkRecord(ctx context.Context, request api.DeleteWorkRecordRequestObject) (api.DeleteWorkRecordResponseObject, error) {
	shopID, err := getStaffShopID(ctx)
	if err != nil {
		return nil, err
	}
	if err := h.WorkRecords.Delete(ctx, shopID, request.ID); err != nil {
		return nil, err
	}
	return api.DeleteWorkRecord204Response{}, nil
}

func fromWorkRecordInput(input api.WorkRecordInput) workrecord.WorkRecord {
	return workrecord.WorkRecord{
		Layout:      workrecord.Layout(input.Layout),
		Title:       input.Title,
		Make:        input.Make,
		Model:       input.Model,
		Category:    input.Category,
		Description: valueOrZero(input.Description),
		PartsCost:   input.PartsCost,
		LaborCost:   input.LaborCost,
		PhotoIDs:    mapSlice(valueOrZero(input.PhotoUrls), toPhotoID),
		PerformedOn: input.PerformedOn,
	}
}
