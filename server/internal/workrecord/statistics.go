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
	filter = filter.normalize()
	priceScope := PriceScopeNearby
	if scope.ShopID != nil {
		priceScope = PriceScopeShop
	}
	statistics, err := computeStatistics(s.selectMatches(ctx, filter).Where(toScopeCondition(scope)), priceScope)
	if err != nil || statistics.RecordCount >= minRecordCount {
		return statistics, err
	}

	now := s.Clock.Now()
	if cached, found := s.nationwideCache.get(filter, now); found {
		return cached, nil
	}
	statistics, err = computeStatistics(s.selectMatches(ctx, filter), PriceScopeNationwide)
	if statistics.RecordCount >= minCachedRecordCount {
		s.nationwideCache.set(filter, statistics, now)
	}
	return statistics, err
}

func computeStatistics(matches *gorm.DB, priceScope PriceScope) (Statistics, error) {
	var frequencies Frequencies
	err := matches.Select("parts_cost + labor_cost AS total, count(*) AS record_count").Group("total").Find(&frequencies).Error
	if err != nil {
		return Statistics{}, fmt.Errorf("count totals in scope %s: %w", priceScope, err)
	}
	statistics := Statistics{Scope: priceScope, RecordCount: frequencies.countRecords()}
	if statistics.RecordCount >= minRecordCount {
		statistics.Distribution = new(NewDistribution(frequencies))
	}
	return statistics, nil
}
