package shopimport

import (
	"slices"

	"machipit/server/internal/csvtable"
	"machipit/server/internal/shop"
)

// Summary counts a file's shops by what the import does with them.
type Summary struct {
	AddedCount         int
	UpdatedCount       int
	UnchangedCount     int
	EditedByStaffCount int // Their profiles are left as staff saved them.
}

// plan holds the rows that an import writes.
type plan struct {
	Summary
	added    []*storedShop
	updated  []*storedShop
	relinked []*storedShop // Edited by staff; only identityColumns change.
}

var (
	identityColumns = []string{"external_id", "import_key"}
	// profileColumns are the fields that hasSameProfile compares.
	profileColumns = []string{"name", "search_name", "phone", "address", "lat", "lng", "hours", "purposes", "part_categories", "repair_types"}
)

// buildPlan compares entries with shops, and modifies the shops that are to be written.
func buildPlan(shops []*storedShop, entries []Entry) (plan, error) {
	index := newShopIndex(shops, entries)
	var changes plan
	var failures []error
	for _, entry := range entries {
		stored, err := index.findShop(entry)
		if err != nil {
			failures = append(failures, err)
			continue
		}
		changes.addEntry(entry, stored)
	}
	return changes, csvtable.JoinErrors(failures)
}

func (p *plan) addEntry(entry Entry, stored *storedShop) {
	isNew := stored == nil
	if isNew {
		stored = &storedShop{Shop: entry.Shop}
	}
	hasNewIdentity := stored.setIdentity(entry)
	switch {
	case isNew:
		p.AddedCount++
		p.added = append(p.added, stored)
	case stored.EditedByStaff:
		p.EditedByStaffCount++
		if hasNewIdentity {
			p.relinked = append(p.relinked, stored)
		}
	case hasNewIdentity || !hasSameProfile(stored.Shop, entry.Shop):
		p.UpdatedCount++
		entry.Shop.ID = stored.ID
		stored.Shop = entry.Shop
		p.updated = append(p.updated, stored)
	default:
		p.UnchangedCount++
	}
}

// setIdentity records how the next import recognises the shop. An entry without an id keeps the stored one.
func (s *storedShop) setIdentity(entry Entry) (hasChanged bool) {
	if importKey := getImportKey(entry.Shop); importKey != s.ImportKey {
		s.ImportKey, hasChanged = importKey, true
	}
	if entry.ExternalID != "" && s.ExternalID == nil {
		s.ExternalID, hasChanged = new(entry.ExternalID), true
	}
	return hasChanged
}

func hasSameProfile(a, b shop.Shop) bool {
	return a.Name == b.Name && a.Phone == b.Phone && a.Address == b.Address && a.Lat == b.Lat && a.Lng == b.Lng &&
		a.Hours == b.Hours && slices.Equal(a.Purposes, b.Purposes) &&
		slices.Equal(a.PartCategories, b.PartCategories) && slices.Equal(a.RepairTypes, b.RepairTypes)
}
