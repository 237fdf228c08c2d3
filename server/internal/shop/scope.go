package shop

import (
	"machipit/server/internal/entity"
	"machipit/server/internal/geo"
)

// Scope selects whose work records or coupons to read: the shop ShopID or, when that is nil, every shop in Circle.
type Scope struct {
	ShopID *entity.ID
	Circle geo.Circle
}
