package coupon

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"machipit/server/internal/clock"
	"machipit/server/internal/entity"
	"machipit/server/internal/shop"
)

// Service searches and edits coupons.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// Get returns the coupon couponID with its shop.
func (s *Service) Get(ctx context.Context, couponID entity.ID) (Coupon, error) {
	var found Coupon
	if err := s.DB.WithContext(ctx).Preload("Shop", shop.SelectSummary).Take(&found, "id = ?", couponID).Error; err != nil {
		return Coupon{}, fmt.Errorf("get coupon %s: %w", couponID, err)
	}
	return found, nil
}
