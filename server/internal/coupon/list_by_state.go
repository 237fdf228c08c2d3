package coupon

import (
	"context"

	"cloud.google.com/go/civil"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/clock"
	"machipit/server/internal/entity"
	"machipit/server/internal/pagination"
	"machipit/server/internal/shop"
)

// State groups a shop's coupons for its staff.
type State string

// The states. An expired or inactive coupon is StateEnded.
const (
	StateCurrent   State = "current"
	StateScheduled State = "scheduled"
	StateEnded     State = "ended"
)

// ListByState returns one page of shopID's coupons in state, the most recently created first.
func (s *Service) ListByState(ctx context.Context, shopID entity.ID, state State, cursor string) (pagination.Page[Coupon], error) {
	query := s.DB.WithContext(ctx).Preload("Shop", shop.SelectSummary).
		Where("shop_id = ?", shopID).Where(state.buildCondition(clock.DateInJapan(s.Clock.Now())))
	return pagination.FindPageByDescendingID(query, cursor, func(row Coupon) entity.ID { return row.ID })
}

func (s State) buildCondition(today civil.Date) clause.Expr {
	switch s {
	case StateCurrent:
		return gorm.Expr("active AND valid_from <= ? AND valid_to >= ?", today, today)
	case StateScheduled:
		return gorm.Expr("active AND valid_from > ?", today)
	default:
		return gorm.Expr("(NOT active OR valid_to < ?)", today)
	}
}
