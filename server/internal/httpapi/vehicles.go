package httpapi

import (
	"context"

	"machipit/server/api"
	"machipit/server/internal/vehicle"
)

func (h *Handler) ListVehicles(ctx context.Context, _ api.ListVehiclesRequestObject) (api.ListVehiclesResponseObject, error) {
	vehicles, err := h.Vehicles.List(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.ListVehicles200JSONResponse{Items: mapSlice(vehicles, toVehicle)}, nil
}

func (h *Handler) SaveVehicle(ctx context.Context, request api.SaveVehicleRequestObject) (api.SaveVehicleResponseObject, error) {
	body := request.Body
	saved, err := h.Vehicles.Save(ctx, vehicle.Vehicle{
		ID:            request.ID,
		UserID:        getUser(ctx).ID,
		Description:   vehicle.Description{Make: body.Make, Model: body.Model, Year: body.Year, Plate: valueOrZero(body.Plate)},
		InspectionDue: body.InspectionDue,
	})
	if err != nil {
		return nil, err
	}
	return api.SaveVehicle200JSONResponse(toVehicle(saved)), nil
}

func (h *Handler) DeleteVehicle(ctx context.Context, request api.DeleteVehicleRequestObject) (api.DeleteVehicleResponseObject, error) {
	if err := h.Vehicles.Delete(ctx, getUser(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return api.DeleteVehicle204Response{}, nil
}

func toVehicle(source vehicle.Vehicle) api.Vehicle {
	return api.Vehicle{
		VehicleDescription:    toVehicleDescription(source.Description),
		ID:                    source.ID,
		UserID:                source.UserID,
		InspectionDue:         source.InspectionDue,
		InspectionWindowStart: source.InspectionWindowStart(),
	}
}

func toVehicleDescription(source vehicle.Description) api.VehicleDescription {
	return api.VehicleDescription{CarName: toCarName(source.Make, source.Model), Year: source.Year, Plate: omitZero(source.Plate)}
}
