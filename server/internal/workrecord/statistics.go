package workrecord

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"machipit/server/internal/shop"
)

// minRecordCount is the smallest number of records that gives a distribution.
const minRecordCount = 5

// PriceScope says which records Statistics covers.
type PriceScope string

// The price scopes.
const (
	PriceScopeNearby     PriceScope = "nearby"
	PriceScopeShop       PriceScope = "shop"
	PriceScopeNationwide PriceScope = "nationwide"
)

// Statistics describes what a job costs. Distribution is nil under minRecordCount records.
type Statistics struct {
	Scope        PriceScope
	RecordCount  int
	Distribution *Distribution
}

// GetStatistics summarises the totals of the records in scope that match filter.
// With fewer than minRecordCount of them, it covers the whole country instead.
func (s *Service) GetStatistics(ctx context.Context, scope shop.Scope, filter Filter) (Statistics, error) {
	priceScope := PriceScopeNearby
	if scope.ShopID != nil {
		priceScope = PriceScopeShop
	}
	totals, err := findTotals(s.selectMatches(ctx, filter).Where(toScopeCondition(scope)))
	if err == nil && len(totals) < minRecordCount {
		priceScope = PriceScopeNationwide
		totals, err = findTotals(s.selectMatches(ctx, filter))
	}
	if err != nil {
		return Statistics{}, fmt.Errorf("read totals in scope %s: %w", priceScope, err)
	}

	statistics := Statistics{Scope: priceScope, RecordCount: len(totals)}
	if len(totals) >= minRecordCount {
		statistics.Distribution = new(NewDistribution(totals))
	}
	return statistics, nil
}

func findTotals(query *gorm.DB) (totals []int, err error) {
	err = query.Pluck("parts_cost + labor_cost", &totals).Error
	return totals, err
}
