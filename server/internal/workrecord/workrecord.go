// Package workrecord holds the jobs that shops publish, and the price statistics over them.
package workrecord

import (
	"time"

	"cloud.google.com/go/civil"

	"machipit/server/internal/entity"
	"machipit/server/internal/postgres"
	"machipit/server/internal/shop"
	"machipit/server/internal/worktype"
)

// Layout selects how much of a record is shown.
type Layout string

// The layouts. LayoutSimple hides the description and the photos.
const (
	LayoutFull   Layout = "full"
	LayoutSimple Layout = "simple"
)

// WorkRecord is a finished job with its costs in yen, tax included.
type WorkRecord struct {
	ID          entity.ID
	ShopID      entity.ID
	Shop        shop.Shop `gorm:"->"`
	Lat         float64   // The shop's position; a foreign key keeps it current.
	Lng         float64
	Layout      Layout
	Title       string
	Make        string
	Model       string
	SearchMake  string // textnorm.FoldForSearch of Make.
	SearchModel string // textnorm.FoldForSearch of Model.
	Category    worktype.Category
	Description string
	PartsCost   int
	LaborCost   int
	PhotoIDs    postgres.TextArray[string]
	PerformedOn civil.Date
	PublishedAt time.Time
}
