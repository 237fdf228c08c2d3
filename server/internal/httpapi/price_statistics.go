package httpapi

import (
	"context"

	"machipit/server/api"
	"machipit/server/internal/workrecord"
)

func (h *Handler) GetPriceStatistics(ctx context.Context, request api.GetPriceStatisticsRequestObject) (api.GetPriceStatisticsResponseObject, error) {
	params := request.Params
	scope, err := toShopScope(params.Lat, params.Lng, params.RadiusKm, params.ShopID)
	if err != nil {
		return nil, err
	}
	filter := workrecord.Filter{Make: valueOrZero(params.Make), Model: valueOrZero(params.Model), Category: params.Category}
	statistics, err := h.WorkRecords.GetStatistics(ctx, scope, filter)
	if err != nil {
		return nil, err
	}

	response := api.GetPriceStatistics200JSONResponse{Scope: api.PriceScope(statistics.Scope), RecordCount: statistics.RecordCount}
	if statistics.Distribution != nil {
		response.Distribution = new(toPriceDistribution(*statistics.Distribution))
	}
	return response, nil
}

func toPriceDistribution(source workrecord.Distribution) api.PriceDistribution {
	return api.PriceDistribution{P25: source.P25, Median: source.Median, P75: source.P75, Histogram: mapSlice(source.Histogram, toHistogramBin)}
}

func toHistogramBin(source workrecord.Bin) api.HistogramBin {
	return api.HistogramBin{From: source.From, To: omitZero(source.To), Count: source.Count}
}
