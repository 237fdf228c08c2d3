package shop

import (
	"gorm.io/gorm"

	"machipit/server/internal/geo"
	"machipit/server/internal/postgres"
	"machipit/server/internal/textnorm"
	"machipit/server/internal/worktype"
)

// Filter selects shops. An empty field other than Circle matches every shop.
type Filter struct {
	Circle       geo.Circle
	Purpose      worktype.Purpose
	PartCategory worktype.Category
	RepairType   worktype.Category
	Keyword      string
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
	if purposes := f.GetPurposes(); len(purposes) > 0 {
		query = query.Where("(SELECT to_work_mask(?::text[] || ?::text[])) & ~work_mask = 0",
			postgres.TextArray[worktype.Purpose](purposes), postgres.TextArray[worktype.Category]{f.PartCategory, f.RepairType})
	}
	if keyword := textnorm.FoldForSearch(f.Keyword); keyword != "" {
		query = query.Where("strpos(search_name, ?) > 0", keyword)
	}
	return query
}
