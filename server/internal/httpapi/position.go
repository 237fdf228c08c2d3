package httpapi

import (
	"cmp"

	"machipit/server/internal/apperror"
	"machipit/server/internal/entity"
	"machipit/server/internal/geo"
	"machipit/server/internal/shop"
)

const defaultRadiusKm = 10

func toPoint(lat, lng *float64) (geo.Point, error) {
	if lat == nil {
		return geo.Point{}, apperror.NewInvalidField("lat", "required")
	}
	if lng == nil {
		return geo.Point{}, apperror.NewInvalidField("lng", "required")
	}
	return geo.Point{Lat: *lat, Lng: *lng}, nil
}

func toCircle(center geo.Point, radiusKm *float64) geo.Circle {
	return geo.Circle{Center: center, RadiusKm: cmp.Or(valueOrZero(radiusKm), defaultRadiusKm)}
}

// toShopScope reads the parameters of an operation that takes either a position or a shopId.
func toShopScope(lat, lng, radiusKm *float64, shopID *entity.ID) (shop.Scope, error) {
	if shopID == nil {
		center, err := toPoint(lat, lng)
		return shop.Scope{Circle: toCircle(center, radiusKm)}, err
	}
	if lat != nil || lng != nil {
		return shop.Scope{}, apperror.NewInvalidField("shopId", "position_or_shop")
	}
	return shop.Scope{ShopID: shopID}, nil
}
