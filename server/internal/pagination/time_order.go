package pagination

import (
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/entity"
)

// TimeKey is the sort key of a row in a TimeOrder.
type TimeKey struct {
	Time time.Time `json:"time"`
	ID   entity.ID `json:"id"`
}

// TimeOrder sorts rows by a timestamp column and then by id.
type TimeOrder[Item any] struct {
	Column     string
	Descending bool
	GetKey     func(Item) TimeKey
}

// FindPage returns the page of query's rows that follows cursor.
func (o TimeOrder[Item]) FindPage(query *gorm.DB, cursor string) (Page[Item], error) {
	after, err := DecodeCursor[TimeKey](cursor)
	if err != nil {
		return Page[Item]{}, err
	}
	timeColumn := clause.Column{Table: clause.CurrentTable, Name: o.Column}
	if after != nil {
		condition := "(?, ?) > (?, ?)"
		if o.Descending {
			condition = "(?, ?) < (?, ?)"
		}
		query = query.Where(condition, timeColumn, clause.PrimaryColumn, after.Time, after.ID)
	}

	var rows []Item
	err = query.
		Order(clause.OrderByColumn{Column: timeColumn, Desc: o.Descending}).
		Order(clause.OrderByColumn{Column: clause.PrimaryColumn, Desc: o.Descending}).
		Limit(QueryLimit).
		Find(&rows).Error
	if err != nil {
		return Page[Item]{}, fmt.Errorf("find %T ordered by %s: %w", rows, o.Column, err)
	}
	return NewPage(rows, o.GetKey)
}
