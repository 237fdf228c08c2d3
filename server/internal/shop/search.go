package shop

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"machipit/server/internal/entity"
	"machipit/server/internal/geo"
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
	Score     int64
	Proximity float64
}

// Search returns the page after cursor of the shops that match filter. The first page has TotalCount.
func (s *Service) Search(ctx context.Context, filter Filter, sort Sort, cursor string) (pagination.Page[Shop], error) {
	sort = cmp.Or(sort, SortDistance)
	after, err := pagination.DecodeCursor[searchKey](cursor)
	if err != nil || (after != nil && after.Sort != sort) {
		return pagination.Page[Shop]{}, pagination.ErrInvalidCursor
	}

	// Both queries scan every shop in the circle, so they run concurrently.
	matches := filter.apply(s.DB.Table("shops")).WithContext(ctx)
	var counting errgroup.Group
	var totalCount int64
	if after == nil {
		counting.Go(func() error { return matches.Count(&totalCount).Error })
	}
	page, err := findPage(matches, filter.Circle.Center, sort, after)
	if err := errors.Join(err, counting.Wait()); err != nil {
		return pagination.Page[Shop]{}, fmt.Errorf("search shops: %w", err)
	}
	if after == nil {
		page.TotalCount = new(int(totalCount))
	}
	return page, nil
}

func findPage(matches *gorm.DB, center geo.Point, sort Sort, after *searchKey) (pagination.Page[Shop], error) {
	score, proximity := gorm.Expr(scoreBySort[sort]), center.Proximity()
	keys := matches.Select("id, ? AS score, ? AS proximity", score, proximity)
	if after != nil {
		keys = keys.Where("(?, ?, id) < (?, ?, ?)", score, proximity, after.Score, after.Proximity, after.ID)
	}
	// The keys come from the index alone; only the page's rows are read from the table.
	const order = "score DESC, proximity DESC, id DESC"
	var rows []searchRow
	err := matches.Session(&gorm.Session{NewDB: true}).Table("(?) AS keys", keys.Order(order).Limit(pagination.QueryLimit)).
		Select("*").Joins("JOIN shops USING (id)").Order(order).Find(&rows).Error
	if err != nil {
		return pagination.Page[Shop]{}, err
	}

	rowPage, err := pagination.NewPage(rows, func(row searchRow) searchKey {
		return searchKey{Sort: sort, Score: row.Score, Proximity: row.Proximity, ID: row.ID}
	})
	page := pagination.Page[Shop]{NextCursor: rowPage.NextCursor}
	for _, row := range rowPage.Items {
		page.Items = append(page.Items, row.Shop)
	}
	return page, err
}
