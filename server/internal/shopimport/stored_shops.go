package shopimport

import (
	"fmt"
	"slices"

	"machipit/server/internal/shop"
)

// storedShop is a row of shops with the columns that only the import uses.
type storedShop struct {
	shop.Shop
	ExternalID    *string
	ImportKey     string
	EditedByStaff bool
}

// TableName implements GORM's schema.Tabler.
func (storedShop) TableName() string {
	return "shops"
}

// shopIndex finds the stored shop that an entry describes.
type shopIndex struct {
	byExternalID map[string]*storedShop
	byImportKey  map[string][]*storedShop // The phone number and name as last imported.
	byCurrentKey map[string][]*storedShop // The same as staff last saved them.
}

func newShopIndex(shops []*storedShop, entries []Entry) shopIndex {
	isIDInFile := map[string]bool{}
	for _, entry := range entries {
		isIDInFile[entry.ExternalID] = true
	}
	index := shopIndex{map[string]*storedShop{}, map[string][]*storedShop{}, map[string][]*storedShop{}}
	for _, stored := range shops {
		if stored.ExternalID != nil && isIDInFile[*stored.ExternalID] {
			index.byExternalID[*stored.ExternalID] = stored
			continue
		}
		currentKey := getImportKey(stored.Shop)
		index.byImportKey[stored.ImportKey] = append(index.byImportKey[stored.ImportKey], stored)
		index.byCurrentKey[currentKey] = append(index.byCurrentKey[currentKey], stored)
	}
	return index
}

// findShop matches entry by id, else by phone number and name. It returns nil for a new shop.
func (i shopIndex) findShop(entry Entry) (*storedShop, error) {
	if stored, found := i.byExternalID[entry.ExternalID]; found {
		return stored, nil
	}
	importKey := getImportKey(entry.Shop)
	candidates, found := i.byImportKey[importKey]
	if !found {
		candidates = i.byCurrentKey[importKey]
	}
	if entry.ExternalID != "" {
		candidates = slices.DeleteFunc(slices.Clone(candidates), func(stored *storedShop) bool { return stored.ExternalID != nil })
	}
	switch len(candidates) {
	case 0:
		return nil, nil
	case 1:
		return candidates[0], nil
	default:
		return nil, fmt.Errorf("row %d: %d stored shops have this phone and name; give the row its id", entry.RowNumber, len(candidates))
	}
}
