package workrecord

import (
	"context"
	"fmt"
	"strings"

	"cloud.google.com/go/civil"
	"gorm.io/gorm"

	"machipit/server/internal/apperror"
	"machipit/server/internal/catalog"
	"machipit/server/internal/clock"
	"machipit/server/internal/entity"
	"machipit/server/internal/photo"
	"machipit/server/internal/postgres"
	"machipit/server/internal/shop"
	"machipit/server/internal/textnorm"
)

// Create publishes the editable fields of draft as a record of shopID.
func (s *Service) Create(ctx context.Context, shopID entity.ID, draft WorkRecord) (WorkRecord, error) {
	now := s.Clock.Now()
	record, err := normalizeDraft(draft, clock.DateInJapan(now))
	if err != nil {
		return WorkRecord{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		position, err := shop.LockPosition(tx, shopID)
		if err != nil {
			return err
		}
		if err := photo.RequireAttachable(tx, shopID, record.PhotoIDs, nil); err != nil {
			return err
		}
		record.ShopID, record.Lat, record.Lng, record.PublishedAt = shopID, position.Lat, position.Lng, now
		return tx.Create(&record).Error
	})
	if err != nil {
		return WorkRecord{}, fmt.Errorf("create work record of shop %s: %w", shopID, err)
	}
	return s.Get(ctx, record.ID)
}

// Update replaces the editable fields of shopID's record recordID with those of draft.
func (s *Service) Update(ctx context.Context, shopID, recordID entity.ID, draft WorkRecord) (WorkRecord, error) {
	record, err := normalizeDraft(draft, clock.DateInJapan(s.Clock.Now()))
	if err != nil {
		return WorkRecord{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var current WorkRecord
		err := tx.Clauses(postgres.ForUpdate).
			Take(&current, "id = ? AND shop_id = ?", recordID, shopID).Error
		if err != nil {
			return err
		}
		if err := photo.RequireAttachable(tx, shopID, record.PhotoIDs, current.PhotoIDs); err != nil {
			return err
		}
		return tx.Model(&WorkRecord{}).Where("id = ?", recordID).Updates(toEditableColumns(record)).Error
	})
	if err != nil {
		return WorkRecord{}, fmt.Errorf("update work record %s: %w", recordID, err)
	}
	return s.Get(ctx, recordID)
}

// Delete removes shopID's record recordID.
func (s *Service) Delete(ctx context.Context, shopID, recordID entity.ID) error {
	result := s.DB.WithContext(ctx).Delete(&WorkRecord{}, "id = ? AND shop_id = ?", recordID, shopID)
	if err := postgres.RequireAffectedRows(result); err != nil {
		return fmt.Errorf("delete work record %s: %w", recordID, err)
	}
	return nil
}

// normalizeDraft trims the text, replaces the car's names with the catalogue's, and validates the result.
func normalizeDraft(draft WorkRecord, today civil.Date) (WorkRecord, error) {
	draft.Title = strings.TrimSpace(draft.Title)
	draft.Description = strings.TrimSpace(draft.Description)
	draft.Make = catalog.ResolveMake(draft.Make).English
	draft.Model = catalog.ResolveModel(draft.Model).English
	draft.SearchMake = textnorm.FoldForSearch(draft.Make)
	draft.SearchModel = textnorm.FoldForSearch(draft.Model)

	var failures apperror.FieldErrors
	failures.Check(draft.Title != "", "title", "required")
	failures.Check(draft.Make != "", "make", "required")
	failures.Check(draft.Model != "", "model", "required")
	failures.Check(!draft.PerformedOn.After(today), "performedOn", "performed_in_future")
	return draft, failures.Err()
}

func toEditableColumns(record WorkRecord) map[string]any {
	return map[string]any{
		"layout":       record.Layout,
		"title":        record.Title,
		"make":         record.Make,
		"model":        record.Model,
		"search_make":  record.SearchMake,
		"search_model": record.SearchModel,
		"category":     record.Category,
		"description":  record.Description,
		"parts_cost":   record.PartsCost,
		"labor_cost":   record.LaborCost,
		"photo_ids":    record.PhotoIDs,
		"performed_on": record.PerformedOn,
	}
}
