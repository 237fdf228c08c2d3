package shopimport

import (
	"cmp"
	"errors"
	"slices"

	"machipit/server/internal/csvtable"
	"machipit/server/internal/shop"
	"machipit/server/internal/textnorm"
	"machipit/server/internal/worktype"
)

var errNoPurposes = errors.New("give each shop its purposes, or pass a default such as --purposes repair,inspection")

// rowParser converts one row and collects an error for each invalid cell.
type rowParser struct {
	row      csvtable.Row
	failures []error
}

func (p *rowParser) parseEntry(defaultPurposes []worktype.Purpose) Entry {
	externalID := p.parseCell(idColumn, parseExternalID)
	parsed := shop.Shop{
		Name:    p.parseCell(nameColumn, parseName),
		Address: p.parseCell(addressColumn, parseAddress),
		Phone:   p.parseCell(phoneColumn, parsePhone),
		Hours:   p.parseCell(hoursColumn, parseHours),
	}
	parsed.SearchName = textnorm.FoldForSearch(parsed.Name)

	position, err := p.row.ParsePosition(latColumn, lngColumn)
	if err != nil {
		p.failures = append(p.failures, err)
	}
	parsed.Lat, parsed.Lng = position.Lat, position.Lng

	purposes, categories := p.parseWorkTypes(defaultPurposes)
	parsed.Purposes = intersect(worktype.Purposes, purposes)
	parsed.PartCategories = intersect(worktype.PartCategories, categories)
	parsed.RepairTypes = intersect(worktype.RepairTypes, categories)
	return Entry{RowNumber: p.row.RowNumber, ExternalID: externalID, Shop: parsed}
}

// parseWorkTypes returns the row's categories, and its purposes with those that the categories imply.
func (p *rowParser) parseWorkTypes(defaultPurposes []worktype.Purpose) ([]worktype.Purpose, []worktype.Category) {
	purposes, err := ParsePurposes(p.row.Get(purposesColumn))
	if err != nil {
		p.recordError(purposesColumn, err)
		return nil, nil
	}
	if len(purposes) == 0 {
		purposes = slices.Clone(defaultPurposes)
	}

	categories := slices.Concat(
		p.parseCategoriesCell(categoriesColumn, purposes...),
		p.parseCategoriesCell(partCategoriesColumn, worktype.PartsInstall),
		p.parseCategoriesCell(repairTypesColumn, worktype.Repair),
	)
	// A search for "other" matches every shop with the purpose, so it says nothing about this one.
	categories = slices.DeleteFunc(categories, func(category worktype.Category) bool { return category == worktype.CategoryOther })
	for _, purpose := range worktype.Purposes {
		if slices.ContainsFunc(categories, purpose.Includes) {
			purposes = append(purposes, purpose)
		}
	}
	if len(purposes) == 0 {
		p.recordError(purposesColumn, errNoPurposes)
	}
	return purposes, categories
}

func (p *rowParser) parseCategoriesCell(column *csvtable.Column, purposes ...worktype.Purpose) []worktype.Category {
	categories, err := parseCategories(p.row.Get(column), purposes)
	p.recordError(column, err)
	return categories
}

func (p *rowParser) parseCell(column *csvtable.Column, parse func(cell string) (string, error)) string {
	cell := p.row.Get(column)
	value, err := parse(cell)
	p.recordError(column, cmp.Or(checkSpreadsheetDamage(cell), err))
	return value
}

func (p *rowParser) recordError(column *csvtable.Column, err error) {
	if err != nil {
		p.failures = append(p.failures, p.row.WrapError(column, err))
	}
}

// intersect returns the values of ordered that selected contains, each once.
func intersect[Value comparable](ordered, selected []Value) []Value {
	var common []Value
	for _, value := range ordered {
		if slices.Contains(selected, value) {
			common = append(common, value)
		}
	}
	return common
}
