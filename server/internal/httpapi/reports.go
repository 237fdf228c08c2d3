package httpapi

import (
	"context"

	"machipit/server/api"
	"machipit/server/internal/report"
)

func (h *Handler) CreateReport(ctx context.Context, request api.CreateReportRequestObject) (api.CreateReportResponseObject, error) {
	target := report.Target{Type: report.TargetType(request.Body.TargetType), ID: request.Body.TargetID}
	if err := h.Reports.Create(ctx, getUser(ctx).ID, target, string(request.Body.Reason)); err != nil {
		return nil, err
	}
	return api.CreateReport204Response{}, nil
}
