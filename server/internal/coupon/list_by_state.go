package coupon

import (
	"context"
	"fmt"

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
	lastID, err := pagination.DecodeCursor[entity.ID](cursor)
	if err != nil {
		return pagination.Page[Coupon]{}, err
	}
	query := s.DB.WithContext(ctx).Preload("Shop", shop.SelectSummary).
		Where("shop_id = ?", shopID).Where(state.toCondition(clock.DateInJapan(s.Clock.Now())))
	if lastID != nil {
		query = query.Where("id < ?", *lastID)
	}

	var rows []Coupon
	if err := query.Order("id DESC").Limit(pagination.QueryLimit).Find(&rows).Error; err != nil {
		return pagination.Page[Coupon]{}, fmt.Errorf("list %s coupons of shop %s: %w", state, shopID, err)
	}
	return pagination.NewPage(rows, func(row Coupon) entity.ID { return row.ID })
}

func (s State) toCondition(today civil.Date) clause.Expr {
	switch s {
	case StateCurrent:
		return gorm.Expr("active AND valid_from <= ? AND valid_to >= ?", today, today)
	case StateScheduled:
		return gorm.Expr("active AND valid_from > ?", today)
	default:
		return gorm.Expr("(NOT active OR valid_to < ?)", today)
	}
}
