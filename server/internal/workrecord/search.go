package workrecord

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"machipit/server/internal/catalog"
	"machipit/server/internal/entity"
	"machipit/server/internal/pagination"
	"machipit/server/internal/shop"
	"machipit/server/internal/textnorm"
	"machipit/server/internal/worktype"
)

// Filter selects records. Make and Model can be in either language. An empty field matches every record.
type Filter struct {
	Make     string
	Model    string
	Category worktype.Category
}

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

	matches := filter.apply(s.DB.Model(&WorkRecord{}).Where(scope.Condition())).WithContext(ctx)
	query := matches.Preload("Shop").Order("published_at DESC, id DESC").Limit(pagination.QueryLimit)
	if after != nil {
		query = query.Where("(published_at, id) < (?, ?)", after.PublishedAt, after.RecordID)
	}
	var records []WorkRecord
	if err := query.Find(&records).Error; err != nil {
		return pagination.Page[WorkRecord]{}, fmt.Errorf("search work records: %w", err)
	}
	page, err := pagination.NewPage(records, func(last WorkRecord) searchKey {
		return searchKey{PublishedAt: last.PublishedAt, RecordID: last.ID}
	})
	if err != nil || after != nil || scope.ShopID == nil {
		return page, err
	}

	var totalCount int64
	if err := matches.Count(&totalCount).Error; err != nil {
		return pagination.Page[WorkRecord]{}, fmt.Errorf("count work records of shop %s: %w", scope.ShopID, err)
	}
	page.TotalCount = new(int(totalCount))
	return page, nil
}

func (f Filter) apply(query *gorm.DB) *gorm.DB {
	if searchMake := textnorm.FoldForSearch(catalog.ResolveMake(f.Make).English); searchMake != "" {
		query = query.Where("search_make = ?", searchMake)
	}
	if searchModel := textnorm.FoldForSearch(catalog.ResolveModel(f.Model).English); searchModel != "" {
		query = query.Where("search_model = ?", searchModel)
	}
	if f.Category != "" {
		query = query.Where("category = ?", f.Category)
	}
	return query
}
