package workrecord

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"machipit/server/internal/clock"
	"machipit/server/internal/entity"
	"machipit/server/internal/shop"
)

// Service searches, summarises and edits work records.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock

	nationwideCache statisticsCache
}

// Get returns the work record recordID with its shop.
func (s *Service) Get(ctx context.Context, recordID entity.ID) (WorkRecord, error) {
	var found WorkRecord
	if err := s.DB.WithContext(ctx).Preload("Shop", shop.SelectSummary).Take(&found, "id = ?", recordID).Error; err != nil {
		return WorkRecord{}, fmt.Errorf("get work record %s: %w", recordID, err)
	}
	return found, nil
}
