package report

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/apperror"
	"machipit/server/internal/clock"
	"machipit/server/internal/entity"
)

// Service records reports for the operator.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// Create records that reporterID reported target. Each user counts once per target.
func (s *Service) Create(ctx context.Context, reporterID entity.ID, target Target, reason string) error {
	err := s.DB.WithContext(ctx).Table("reports").Clauses(clause.OnConflict{DoNothing: true}).Create(map[string]any{
		"user_id": reporterID, target.getColumn(): target.ID, "reason": reason, "created_at": s.Clock.Now(),
	}).Error
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return apperror.ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("report %s %s: %w", target.Type, target.ID, err)
	}
	return nil
}

// ListOpen summarises the reports on content that users still see, most reported first.
func (s *Service) ListOpen(ctx context.Context) ([]Summary, error) {
	var summaries []Summary
	err := s.DB.WithContext(ctx).Raw(`
		SELECT CASE WHEN reviews.id IS NULL THEN 'ad' ELSE 'review' END AS target_type,
			coalesce(reviews.id, ad_slots.id) AS target_id,
			coalesce(reviews.text, ad_slots.alt_text) AS text,
			count(*) AS report_count,
			string_agg(DISTINCT reason, ', ' ORDER BY reason) AS reasons,
			max(reports.created_at) AS last_reported_at
		FROM reports
		LEFT JOIN reviews ON reviews.id = reports.review_id
		LEFT JOIN ad_slots ON ad_slots.id = reports.ad_slot_id
		WHERE reviews.hidden IS NOT TRUE
		GROUP BY reviews.id, ad_slots.id
		ORDER BY report_count DESC, last_reported_at DESC`).Find(&summaries).Error
	if err != nil {
		return nil, fmt.Errorf("list reports: %w", err)
	}
	return summaries, nil
}

// Dismiss deletes the reports on target and leaves the content published.
func (s *Service) Dismiss(ctx context.Context, target Target) error {
	result := s.DB.WithContext(ctx).Exec("DELETE FROM reports WHERE ? = ?", clause.Column{Name: target.getColumn()}, target.ID)
	if result.Error != nil {
		return fmt.Errorf("dismiss reports on %s %s: %w", target.Type, target.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("%s %s has no reports", target.Type, target.ID)
	}
	return nil
}
