package shop

import (
	"slices"

	"gorm.io/gorm"

	"machipit/server/internal/geo"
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
	if mask := f.getWorkMask(); mask != 0 {
		query = query.Where("work_mask & ? = ?", mask, mask)
	}
	if keyword := textnorm.FoldForSearch(f.Keyword); keyword != "" {
		query = query.Where("strpos(search_name, ?) > 0", keyword)
	}
	return query
}

// getWorkMask numbers its bits as the SQL function to_work_mask does. CategoryOther has no bit.
func (f Filter) getWorkMask() (mask int) {
	for _, purpose := range f.GetPurposes() {
		mask |= 1 << slices.Index(worktype.Purposes, purpose)
	}
	for index, category := range slices.Concat(worktype.PartCategories, worktype.RepairTypes) {
		if category == f.PartCategory || category == f.RepairType {
			mask |= 1 << (len(worktype.Purposes) + index)
		}
	}
	return mask
}
