package coupon

import (
	"gorm.io/gorm"

	"machipit/server/internal/clock"
)

// Service searches and edits coupons.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}
