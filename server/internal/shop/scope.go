package shop

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/entity"
	"machipit/server/internal/geo"
)

// Scope selects whose work records or coupons to read: the shop ShopID or, when that is nil, every shop in Circle.
type Scope struct {
	ShopID *entity.ID
	Circle geo.Circle
}

// Condition returns the SQL that keeps the rows in s.
func (s Scope) Condition() clause.Expr {
	if s.ShopID != nil {
		return gorm.Expr("shop_id = ?", *s.ShopID)
	}
	return s.Circle.Condition()
}
