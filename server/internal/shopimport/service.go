package shopimport

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/postgres"
)

// batchSize keeps an INSERT under PostgreSQL's limit of 65,535 parameters.
const batchSize = 2500

// Service writes imported shops.
type Service struct {
	DB *gorm.DB
}

// ProgressFunc is called after each batch of an import.
type ProgressFunc func(writtenCount, totalCount int)

// Preview returns what Import would do, and writes nothing.
func (s *Service) Preview(ctx context.Context, entries []Entry) (Summary, error) {
	changes, err := loadPlan(s.DB.WithContext(ctx), entries)
	return changes.Summary, err
}

// Import adds the new entries and updates the changed ones, in one transaction. It deletes no shop.
func (s *Service) Import(ctx context.Context, entries []Entry, reportProgress ProgressFunc) (Summary, error) {
	var changes plan
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		// Two concurrent imports would each add the same new shop.
		if err := postgres.LockKey(tx, "import-shops"); err != nil {
			return err
		}
		if changes, err = loadPlan(tx, entries); err != nil {
			return err
		}
		return writePlan(tx, changes, reportProgress)
	})
	return changes.Summary, err
}

func loadPlan(db *gorm.DB, entries []Entry) (plan, error) {
	var shops []*storedShop
	if err := db.Select(slices.Concat([]string{"id", "edited_by_staff"}, identityColumns, profileColumns)).Find(&shops).Error; err != nil {
		return plan{}, fmt.Errorf("load stored shops: %w", err)
	}
	return buildPlan(shops, entries)
}

// writePlan updates rows with an upsert on id, which takes one statement per batch.
func writePlan(tx *gorm.DB, changes plan, reportProgress ProgressFunc) error {
	// Staff can save a profile after the plan was built.
	isUnedited := gorm.Expr("NOT shops.edited_by_staff")
	steps := []struct {
		rows    []*storedShop
		clauses []clause.Expression
	}{
		{changes.added, nil},
		{changes.relinked, []clause.Expression{newUpsert(identityColumns)}},
		{changes.updated, []clause.Expression{newUpsert(slices.Concat(identityColumns, profileColumns), isUnedited)}},
	}

	writtenCount, totalCount := 0, len(changes.added)+len(changes.relinked)+len(changes.updated)
	for _, step := range steps {
		for batch := range slices.Chunk(step.rows, batchSize) {
			if err := tx.Clauses(step.clauses...).Create(batch).Error; err != nil {
				return fmt.Errorf("write shops: %w", err)
			}
			writtenCount += len(batch)
			reportProgress(writtenCount, totalCount)
		}
	}
	return nil
}

func newUpsert(columnNames []string, conditions ...clause.Expression) clause.OnConflict {
	return clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns(columnNames),
		Where:     clause.Where{Exprs: conditions},
	}
}
