package shop

import (
	"cmp"
	"context"
	"fmt"

	"gorm.io/gorm"

	"machipit/server/internal/entity"
	"machipit/server/internal/geo"
	"machipit/server/internal/pagination"
	"machipit/server/internal/textnorm"
	"machipit/server/internal/worktype"
)

// Sort is the order of search results. The zero value means SortDistance.
type Sort string

// The sort orders.
const (
	SortDistance    Sort = "distance"
	SortRating      Sort = "rating"       // Ties go to more reviews, then to the nearer shop.
	SortReviewCount Sort = "review_count" // Ties go to the higher rating, then to the nearer shop.
)

// Filter selects shops. An empty field other than Circle matches every shop.
type Filter struct {
	Circle       geo.Circle
	Purpose      worktype.Purpose
	PartCategory worktype.Category
	RepairType   worktype.Category
	Keyword      string
}

// scoreBySort packs a sort order's two criteria into one integer. Ratings have one decimal place.
var scoreBySort = map[Sort]string{
	SortDistance:    "0::bigint",
	SortRating:      "((rating_avg * 10)::bigint << 32) + review_count",
	SortReviewCount: "(review_count::bigint << 32) + (rating_avg * 10)::bigint",
}

type searchKey struct {
	Sort      Sort
	Score     int64
	Proximity float64
	ID        entity.ID
}

type searchRow struct {
	Shop
	Score      int64
	Proximity  float64
	TotalCount int
}

// Search returns the page after cursor of the shops that match filter. The first page has TotalCount.
func (s *Service) Search(ctx context.Context, filter Filter, sort Sort, cursor string) (pagination.Page[Shop], error) {
	sort = cmp.Or(sort, SortDistance)
	after, err := pagination.DecodeCursor[searchKey](cursor)
	if err != nil || (after != nil && after.Sort != sort) {
		return pagination.Page[Shop]{}, pagination.ErrInvalidCursor
	}

	score, proximity := gorm.Expr(scoreBySort[sort]), filter.Circle.Center.Proximity()
	keys := filter.apply(s.DB.Table("shops"))
	if after == nil {
		keys = keys.Select("id, ? AS score, ? AS proximity, count(*) OVER () AS total_count", score, proximity)
	} else {
		keys = keys.Select("id, ? AS score, ? AS proximity", score, proximity).
			Where("(?, ?, id) < (?, ?, ?)", score, proximity, after.Score, after.Proximity, after.ID)
	}
	// The keys come from the index alone; only the page's rows are read from the table.
	const order = "score DESC, proximity DESC, id DESC"
	var rows []searchRow
	err = s.DB.WithContext(ctx).Table("(?) AS keys", keys.Order(order).Limit(pagination.QueryLimit)).
		Select("*").Joins("JOIN shops USING (id)").Order(order).Find(&rows).Error
	if err != nil {
		return pagination.Page[Shop]{}, fmt.Errorf("search shops: %w", err)
	}

	rowPage, err := pagination.NewPage(rows, func(row searchRow) searchKey {
		return searchKey{Sort: sort, Score: row.Score, Proximity: row.Proximity, ID: row.ID}
	})
	page := pagination.Page[Shop]{NextCursor: rowPage.NextCursor}
	totalCount := 0
	for _, row := range rowPage.Items {
		page.Items, totalCount = append(page.Items, row.Shop), row.TotalCount
	}
	if after == nil {
		page.TotalCount = &totalCount
	}
	return page, err
}

// GetPurposes returns the purposes that a matching shop offers. A category implies its purpose.
func (f Filter) GetPurposes() []worktype.Purpose {
	var purposes []worktype.Purpose
	if f.Purpose != "" {
		purposes = append(purposes, f.Purpose)
	}
	if f.PartCategory != "" && f.Purpose != worktype.PartsInstall {
		purposes = append(purposes, worktype.PartsInstall)
	}
	if f.RepairType != "" && f.Purpose != worktype.Repair {
		purposes = append(purposes, worktype.Repair)
	}
	return purposes
}

func (f Filter) apply(query *gorm.DB) *gorm.DB {
	query = query.Where(f.Circle.Condition())
	for _, purpose := range f.GetPurposes() {
		query = query.Where("? = ANY(purposes)", purpose)
	}
	if f.PartCategory != "" && f.PartCategory != worktype.CategoryOther {
		query = query.Where("? = ANY(part_categories)", f.PartCategory)
	}
	if f.RepairType != "" && f.RepairType != worktype.CategoryOther {
		query = query.Where("? = ANY(repair_types)", f.RepairType)
	}
	if keyword := textnorm.FoldForSearch(f.Keyword); keyword != "" {
		query = query.Where("strpos(search_name, ?) > 0", keyword)
	}
	return query
}
