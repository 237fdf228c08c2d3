package pagination

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/entity"
)

// FindIDs returns the first QueryLimit ids of orderedQuery, whose order no index provides.
// Each of ranges is a condition that keeps a longer prefix of that order, and the last keeps
// the whole list. The first range that fills a page ends the search, so few rows are sorted.
func FindIDs(ctx context.Context, orderedQuery *gorm.DB, ranges []clause.Expr) (ids []entity.ID, err error) {
	for _, keyRange := range ranges {
		err = orderedQuery.WithContext(ctx).Where(keyRange).Limit(QueryLimit).Pluck("id", &ids).Error
		if err != nil || len(ids) == QueryLimit {
			break
		}
	}
	return ids, err
}
