package shop

import (
	"cmp"
	"context"
	"fmt"

	"gorm.io/gorm"

	"machipit/server/internal/entity"
	"machipit/server/internal/pagination"
)

// Sort is the order of search results. The zero value means SortDistance.
type Sort string

// The sort orders.
const (
	SortDistance    Sort = "distance"
	SortRating      Sort = "rating"       // Ties go to more reviews, then to the nearer shop.
	SortReviewCount Sort = "review_count" // Ties go to the higher rating, then to the nearer shop.
)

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
	matches := filter.apply(s.DB.Table("shops")).Session(&gorm.Session{})
	keys := matches.Select("id, ? AS score, ? AS proximity", score, proximity)
	query := s.DB.WithContext(ctx).Select("*")
	if after == nil {
		query = query.Select("*, (?) AS total_count", matches.Select("count(*)"))
	} else {
		keys = keys.Where("(?, ?, id) < (?, ?, ?)", score, proximity, after.Score, after.Proximity, after.ID)
	}
	// The keys come from the index alone; only the page's rows are read from the table.
	const order = "score DESC, proximity DESC, id DESC"
	var rows []searchRow
	err = query.Table("(?) AS keys", keys.Order(order).Limit(pagination.QueryLimit)).
		Joins("JOIN shops USING (id)").Order(order).Find(&rows).Error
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
