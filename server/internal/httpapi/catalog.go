package httpapi

import (
	"context"

	"machipit/server/api"
	"machipit/server/internal/catalog"
)

func (h *Handler) GetCatalog(context.Context, api.GetCatalogRequestObject) (api.GetCatalogResponseObject, error) {
	return api.GetCatalog200JSONResponse{Makes: mapSlice(catalog.Makes, toCatalogMake)}, nil
}

func toCatalogMake(source catalog.Make) api.CatalogMake {
	return api.CatalogMake{Name: source.English, NameJa: source.Japanese, Models: mapSlice(source.Models, toCatalogModel)}
}

func toCatalogModel(source catalog.Name) api.CatalogModel {
	return api.CatalogModel{Name: source.English, NameJa: source.Japanese}
}

func toCarName(makeName, modelName string) api.CarName {
	carMake, model := catalog.ResolveMake(makeName), catalog.ResolveModel(modelName)
	return api.CarName{Make: carMake.English, Model: model.English, MakeJa: carMake.Japanese, ModelJa: model.Japanese}
}
