package shop

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"machipit/server/internal/entity"
)

// Service searches shops and edits their profiles.
type Service struct {
	DB *gorm.DB
}

// Get returns the shop shopID.
func (s *Service) Get(ctx context.Context, shopID entity.ID) (Shop, error) {
	var found Shop
	if err := s.DB.WithContext(ctx).Take(&found, "id = ?", shopID).Error; err != nil {
		return Shop{}, fmt.Errorf("get shop %s: %w", shopID, err)
	}
	return found, nil
}

// SelectSummary limits a query or a Preload to the columns that are shown beside another resource.
func SelectSummary(query *gorm.DB) *gorm.DB {
	return query.Select("id, name, phone, address, lat, lng, purposes, photo_ids, rating_avg, review_count, has_staff")
}
