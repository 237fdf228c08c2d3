package pagination

import (
	"fmt"

	"gorm.io/gorm"

	"machipit/server/internal/entity"
)

// FindPageByDescendingID returns the page of query's rows that follows cursor, the last inserted first.
func FindPageByDescendingID[Item any](query *gorm.DB, cursor string, getID func(Item) entity.ID) (Page[Item], error) {
	lastID, err := DecodeCursor[entity.ID](cursor)
	if err != nil {
		return Page[Item]{}, err
	}
	if lastID != nil {
		query = query.Where("id < ?", *lastID)
	}

	var rows []Item
	if err := query.Order("id DESC").Limit(QueryLimit).Find(&rows).Error; err != nil {
		return Page[Item]{}, fmt.Errorf("find %T ordered by id: %w", rows, err)
	}
	return NewPage(rows, getID)
}
