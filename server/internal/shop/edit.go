package shop

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"machipit/server/internal/entity"
	"machipit/server/internal/geo"
	"machipit/server/internal/photo"
	"machipit/server/internal/postgres"
)

// UpdateProfile replaces the profile of shopID. Later imports leave the shop as it is.
func (s *Service) UpdateProfile(ctx context.Context, shopID entity.ID, profile Profile) (Shop, error) {
	if err := profile.validate(); err != nil {
		return Shop{}, err
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var current Shop
		if err := tx.Clauses(postgres.ForUpdate).Take(&current, "id = ?", shopID).Error; err != nil {
			return err
		}
		if err := photo.RequireAttachable(tx, shopID, profile.PhotoIDs, current.PhotoIDs); err != nil {
			return err
		}
		columns := profile.toColumns()
		columns["edited_by_staff"] = true
		return tx.Model(&Shop{}).Where("id = ?", shopID).Updates(columns).Error
	})
	if err != nil {
		return Shop{}, fmt.Errorf("update shop %s: %w", shopID, err)
	}
	return s.Get(ctx, shopID)
}

// LockPosition returns the position of shopID, for a row that copies it. The shop cannot move until tx ends.
func LockPosition(tx *gorm.DB, shopID entity.ID) (geo.Point, error) {
	var position geo.Point
	err := tx.Model(&Shop{}).Clauses(postgres.ForKeyShare).Take(&position, "id = ?", shopID).Error
	if err != nil {
		return geo.Point{}, fmt.Errorf("lock position of shop %s: %w", shopID, err)
	}
	return position, nil
}
