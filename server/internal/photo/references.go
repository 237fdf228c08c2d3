package photo

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gocloud.dev/gcerrors"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/apperror"
	"machipit/server/internal/entity"
	"machipit/server/internal/postgres"
)

const (
	// unreferencedRetention is how long a form can stay open between its upload and its save.
	unreferencedRetention = 24 * time.Hour
	removalBatchSize      = 200
)

// isUnreferenced must name every column that holds photo ids.
const isUnreferenced = `NOT EXISTS (
	SELECT FROM (
		SELECT unnest(photo_ids) FROM shops
		UNION ALL SELECT unnest(photo_ids) FROM work_records
		UNION ALL SELECT cover_photo_id FROM articles
		UNION ALL SELECT photo_id FROM ad_slots
	) AS referenced (id) WHERE referenced.id = photos.id)`

// RequireAttachable refuses photoIDs unless each is an upload of shopID or one of attachedIDs, the
// photos that the edited row already has. Its lock keeps RemoveUnreferenced off them until tx ends.
func RequireAttachable(tx *gorm.DB, shopID entity.ID, photoIDs, attachedIDs []string) error {
	var uploadedIDs []string
	err := tx.Model(&Photo{}).Clauses(postgres.ForKeyShare).
		Where("id IN ? AND shop_id = ?", photoIDs, shopID).Pluck("id", &uploadedIDs).Error
	if err != nil {
		return fmt.Errorf("lock photos of shop %s: %w", shopID, err)
	}
	for _, photoID := range photoIDs {
		if !slices.Contains(uploadedIDs, photoID) && !slices.Contains(attachedIDs, photoID) {
			return apperror.NewInvalidField("photoUrls", "photo_not_attachable")
		}
	}
	return nil
}

// RemoveUnreferenced deletes the photos that are over a day old and shown nowhere.
func (s *Service) RemoveUnreferenced(ctx context.Context) error {
	for {
		var removed []Photo
		err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
			if removed, err = deleteUnreferencedRows(tx, s.Clock.Now()); err != nil {
				return err
			}
			return s.deleteFiles(ctx, removed)
		})
		if err != nil || len(removed) < removalBatchSize {
			return err
		}
	}
}

// deleteUnreferencedRows deletes and returns up to removalBatchSize rows.
func deleteUnreferencedRows(tx *gorm.DB, now time.Time) ([]Photo, error) {
	var candidateIDs []string
	err := tx.Model(&Photo{}).Clauses(postgres.SkipLocked(postgres.ForUpdate)).
		Where("created_at < ?", now.Add(-unreferencedRetention)).Where(isUnreferenced).
		Limit(removalBatchSize).Pluck("id", &candidateIDs).Error
	if err != nil {
		return nil, fmt.Errorf("lock unreferenced photos: %w", err)
	}
	if len(candidateIDs) == 0 {
		return nil, nil
	}

	// This statement's newer snapshot includes a save that committed before the locks were taken.
	var removed []Photo
	if err := tx.Clauses(clause.Returning{}).Where("id IN ?", candidateIDs).Where(isUnreferenced).Delete(&removed).Error; err != nil {
		return nil, fmt.Errorf("delete unreferenced photos: %w", err)
	}
	return removed, nil
}

func (s *Service) deleteFiles(ctx context.Context, photos []Photo) error {
	for _, removed := range photos {
		for _, variant := range variants {
			key := getBucketKey(removed.ID, variant)
			if err := s.Bucket.Delete(ctx, key); err != nil && gcerrors.Code(err) != gcerrors.NotFound {
				return fmt.Errorf("delete %s from the photo bucket: %w", key, err)
			}
		}
	}
	return nil
}
