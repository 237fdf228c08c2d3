// Package shopimport adds and updates shops from an operator's CSV file.
package shopimport

import (
	"fmt"
	"reflect"

	"machipit/server/internal/csvtable"
	"machipit/server/internal/shop"
	"machipit/server/internal/textnorm"
	"machipit/server/internal/worktype"
)

// File is the validated content of an import file.
type File struct {
	Entries        []Entry
	IgnoredHeaders []string
}

// Entry is one shop of the file.
type Entry struct {
	RowNumber  int
	ExternalID string // The id column; "" without one.
	Shop       shop.Shop
}

// Parse validates the CSV in text and reports every invalid cell. A row without purposes gets defaultPurposes.
func Parse(text string, defaultPurposes []worktype.Purpose) (File, error) {
	table, err := csvtable.ParseTable(text, columns...)
	if err != nil {
		return File{}, err
	}
	if len(defaultPurposes) == 0 && !table.HasAnyColumn(purposesColumn, categoriesColumn, partCategoriesColumn, repairTypesColumn) {
		return File{}, fmt.Errorf("the file has no purposes column: %w", errNoPurposes)
	}

	entries := make([]Entry, len(table.Rows))
	var failures []error
	for index, row := range table.Rows {
		parser := rowParser{row: row}
		entries[index] = parser.parseEntry(defaultPurposes)
		failures = append(failures, parser.failures...)
	}
	if len(failures) > 0 {
		return File{}, csvtable.JoinErrors(failures)
	}
	entries, err = removeDuplicates(entries)
	return File{Entries: entries, IgnoredHeaders: table.IgnoredHeaders}, err
}

// removeDuplicates keeps the first of identical entries, and refuses entries that disagree about one shop.
func removeDuplicates(entries []Entry) ([]Entry, error) {
	distinct := make([]Entry, 0, len(entries))
	var failures []error
	byExternalID, byImportKey := map[string]*Entry{}, map[string]*Entry{}
	for index, entry := range entries {
		importKey := getImportKey(entry.Shop)
		earlier := byImportKey[importKey]
		// Branches of a chain can share a name and a phone number, so two ids are always two shops.
		if entry.ExternalID != "" && (earlier == nil || earlier.ExternalID != "") {
			earlier = byExternalID[entry.ExternalID]
		}
		switch {
		case earlier == nil:
			byExternalID[entry.ExternalID], byImportKey[importKey] = &entries[index], &entries[index]
			distinct = append(distinct, entry)
		case earlier.ExternalID != entry.ExternalID || !reflect.DeepEqual(earlier.Shop, entry.Shop):
			failures = append(failures, newConflictError(*earlier, entry))
		}
	}
	return distinct, csvtable.JoinErrors(failures)
}

func newConflictError(earlier, later Entry) error {
	identity := "phone and name"
	if later.ExternalID != "" && later.ExternalID == earlier.ExternalID {
		identity = "id"
	}
	return fmt.Errorf("row %d has the %s of row %d but other values; delete one row or give each its own id",
		later.RowNumber, identity, earlier.RowNumber)
}

// getImportKey identifies a shop by phone number and name, however they are typed.
func getImportKey(source shop.Shop) string {
	return textnorm.NormalizeDigits(source.Phone) + " " + source.SearchName
}
