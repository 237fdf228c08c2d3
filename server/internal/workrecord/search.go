package workrecord

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/entity"
	"machipit/server/internal/pagination"
	"machipit/server/internal/shop"
)

// searchStepsDays are the periods in which a city and a rural area typically publish a page of records.
var searchStepsDays = []int{3, 60}

type searchKey struct {
	PublishedAt time.Time
	RecordID    entity.ID
}

// Search returns the page after cursor of the records in scope that match filter, newest first.
// The first page of one shop's records has TotalCount.
func (s *Service) Search(ctx context.Context, scope shop.Scope, filter Filter, cursor string) (pagination.Page[WorkRecord], error) {
	after, err := pagination.DecodeCursor[searchKey](cursor)
	if err != nil {
		return pagination.Page[WorkRecord]{}, err
	}

	filter = filter.normalize()
	records, err := s.findRecords(ctx, scope, filter, after)
	if err != nil {
		return pagination.Page[WorkRecord]{}, fmt.Errorf("search work records: %w", err)
	}
	page, err := pagination.NewPage(records, func(last WorkRecord) searchKey {
		return searchKey{PublishedAt: last.PublishedAt, RecordID: last.ID}
	})
	if err != nil || after != nil || scope.ShopID == nil {
		return page, err
	}

	var totalCount int64
	if err := s.selectMatches(ctx, filter).Where(toScopeCondition(scope)).Count(&totalCount).Error; err != nil {
		return pagination.Page[WorkRecord]{}, fmt.Errorf("count work records of shop %s: %w", scope.ShopID, err)
	}
	page.TotalCount = new(int(totalCount))
	return page, nil
}

func (s *Service) findRecords(ctx context.Context, scope shop.Scope, filter Filter, after *searchKey) (records []WorkRecord, err error) {
	const newestFirst = "published_at DESC, id DESC"
	query := s.selectMatches(ctx, filter).Where(toScopeCondition(scope)).Order(newestFirst)
	pageStart := s.Clock.Now()
	if after != nil {
		query, pageStart = query.Where("(published_at, id) < (?, ?)", after.PublishedAt, after.RecordID), after.PublishedAt
	}
	ids, err := pagination.FindIDs(ctx, query, listSearchRanges(scope, filter, pageStart))
	if err != nil || len(ids) == 0 {
		return nil, err
	}
	err = s.DB.WithContext(ctx).Preload("Shop", shop.SelectSummary).Where("id IN ?", ids).Order(newestFirst).Find(&records).Error
	return records, err
}

// listSearchRanges returns conditions for periods that reach further and further back from pageStart.
func listSearchRanges(scope shop.Scope, filter Filter, pageStart time.Time) (ranges []clause.Expr) {
	if hasFewMatches := scope.ShopID != nil || (filter.Model != "" && filter.Category != ""); !hasFewMatches {
		for _, dayCount := range searchStepsDays {
			ranges = append(ranges, gorm.Expr("published_at >= ?", pageStart.AddDate(0, 0, -dayCount)))
		}
	}
	return append(ranges, gorm.Expr("true"))
}
