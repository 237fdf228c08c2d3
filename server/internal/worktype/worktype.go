// Package worktype lists the kinds of work that shops offer.
package worktype

import "slices"

// Purpose is the reason for a visit.
type Purpose string

// The purposes.
const (
	PartsInstall Purpose = "parts_install"
	Repair       Purpose = "repair"
	OilChange    Purpose = "oil_change"
	Inspection   Purpose = "inspection"
)

// Purposes lists every purpose.
var Purposes = []Purpose{PartsInstall, Repair, OilChange, Inspection}

// Category is a part category, a repair type, or one of the constants below.
type Category string

// The categories that are neither a listed part nor a listed repair.
const (
	CategoryInspection Category = "inspection"
	CategoryOilChange  Category = "oil_change"
	CategoryOther      Category = "other"
)

// PartCategories lists the parts that a customer can bring in for fitting.
var PartCategories = []Category{
	"tires_wheels", "suspension", "drive_system", "intake_exhaust",
	"lights_blinkers", "exterior_aero", "navigation_toll_tag",
}

// RepairTypes lists the kinds of repair.
var RepairTypes = []Category{
	"repainting", "scratch_dent", "glass_coating", "undercarriage", "drivetrain",
	"intake_exhaust_repair", "engine", "lights_blinkers_repair", "sheet_metal", "electrical",
}

// Includes reports whether category is work of this purpose. CategoryOther is a part or a repair.
func (p Purpose) Includes(category Category) bool {
	switch p {
	case PartsInstall:
		return category == CategoryOther || slices.Contains(PartCategories, category)
	case Repair:
		return category == CategoryOther || slices.Contains(RepairTypes, category)
	case OilChange:
		return category == CategoryOilChange
	case Inspection:
		return category == CategoryInspection
	}
	return false
}
