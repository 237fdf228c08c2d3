package area

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/postgres"
)

// areaBatchSize keeps an INSERT under PostgreSQL's limit of 65,535 parameters.
const areaBatchSize = 2000

// Changes counts the rows that ReplaceAll wrote. The zero value means that nothing changed.
type Changes struct {
	SavedAreaCount         int64 // Added or updated.
	RemovedAreaCount       int64
	AddedPostalCodeCount   int64
	RemovedPostalCodeCount int64
}

// ReplaceAll makes the stored areas and postal codes equal to the given ones, in one transaction.
// It writes only the rows that differ. postalCodes may repeat a pair.
func (s *Service) ReplaceAll(ctx context.Context, areas []Area, postalCodes []PostalCode) (Changes, error) {
	var areaIDs, codes, codeAreaIDs postgres.TextArray[string]
	for _, row := range areas {
		areaIDs = append(areaIDs, row.ID)
	}
	for _, row := range postalCodes {
		codes, codeAreaIDs = append(codes, row.Code), append(codeAreaIDs, row.AreaID)
	}
	givenPairs := gorm.Expr("SELECT * FROM unnest(?::text[], ?::text[])", codes, codeAreaIDs)

	var changes Changes
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if changes.SavedAreaCount, err = saveAreas(tx, areas); err != nil {
			return fmt.Errorf("save areas: %w", err)
		}
		changes.RemovedPostalCodeCount, err = countAffectedRows(tx.Exec(
			"DELETE FROM postal_codes WHERE (code, area_id) IN (SELECT code, area_id FROM postal_codes EXCEPT ?)", givenPairs))
		if err != nil {
			return fmt.Errorf("delete postal codes: %w", err)
		}
		changes.AddedPostalCodeCount, err = countAffectedRows(tx.Exec(
			"INSERT INTO postal_codes (code, area_id) ? EXCEPT SELECT code, area_id FROM postal_codes", givenPairs))
		if err != nil {
			return fmt.Errorf("insert postal codes: %w", err)
		}
		changes.RemovedAreaCount, err = countAffectedRows(tx.Exec("DELETE FROM areas WHERE id <> ALL (?::text[])", areaIDs))
		if err != nil {
			return fmt.Errorf("delete areas: %w", err)
		}
		return nil
	})
	return changes, err
}

func saveAreas(tx *gorm.DB, areas []Area) (int64, error) {
	hasChanged := gorm.Expr(`
		(areas.prefecture, areas.prefecture_en, areas.city, areas.city_en, areas.city_kana, areas.lat, areas.lng) <>
		(excluded.prefecture, excluded.prefecture_en, excluded.city, excluded.city_en, excluded.city_kana, excluded.lat, excluded.lng)`)
	upsert := clause.OnConflict{UpdateAll: true, Where: clause.Where{Exprs: []clause.Expression{hasChanged}}}
	return countAffectedRows(tx.Clauses(upsert).CreateInBatches(areas, areaBatchSize))
}

func countAffectedRows(result *gorm.DB) (int64, error) {
	return result.RowsAffected, result.Error
}
