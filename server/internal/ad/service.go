package ad

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"machipit/server/internal/entity"
)

// Service selects and publishes ads.
type Service struct {
	DB *gorm.DB
}

// Select returns at most one ad of placement, chosen at random so that its ads share the impressions.
func (s *Service) Select(ctx context.Context, placement Placement) ([]AdSlot, error) {
	var ads []AdSlot
	if err := s.DB.WithContext(ctx).Order("random()").Limit(1).Find(&ads, "placement = ?", placement).Error; err != nil {
		return nil, fmt.Errorf("select ad for placement %s: %w", placement, err)
	}
	return ads, nil
}

// ListAll returns every ad, grouped by placement.
func (s *Service) ListAll(ctx context.Context) ([]AdSlot, error) {
	var ads []AdSlot
	if err := s.DB.WithContext(ctx).Order("placement, id").Find(&ads).Error; err != nil {
		return nil, fmt.Errorf("list ads: %w", err)
	}
	return ads, nil
}

// Publish stores draft and returns its id.
func (s *Service) Publish(ctx context.Context, draft AdSlot) (entity.ID, error) {
	published, err := draft.normalize()
	if err != nil {
		return 0, err
	}
	if err := s.DB.WithContext(ctx).Create(&published).Error; err != nil {
		return 0, fmt.Errorf("insert ad: %w", err)
	}
	return published.ID, nil
}

// Remove deletes the ad adID and the reports on it.
func (s *Service) Remove(ctx context.Context, adID entity.ID) error {
	result := s.DB.WithContext(ctx).Delete(&AdSlot{}, "id = ?", adID)
	if result.Error != nil {
		return fmt.Errorf("delete ad %s: %w", adID, result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("ad %s does not exist", adID)
	}
	return nil
}
