// Package areaimport reads Japan's areas from the files of the Digital Agency and Japan Post.
package areaimport

import (
	"fmt"
	"maps"
	"slices"

	"machipit/server/internal/area"
)

// Paths locates the publishers' files. Each is a CSV file, or a zip archive that holds one.
type Paths struct {
	Cities      string // mt_city_all.csv
	Positions   string // mt_city_pos_all.csv
	PostalCodes string // utf_ken_all.zip
}

// Dataset is the joined content of the files.
type Dataset struct {
	Areas           []area.Area
	PostalCodes     []area.PostalCode // Each pair of a code and an area once.
	PrefectureCount int
}

// Read joins the files. It leaves out municipalities without a postal code, such as the parent rows of wards.
func Read(paths Paths) (Dataset, error) {
	cities, err := parseFile(paths.Cities, parseCities)
	if err != nil {
		return Dataset{}, err
	}
	positions, err := parseFile(paths.Positions, parsePositions)
	if err != nil {
		return Dataset{}, err
	}
	postalCodes, err := parseFile(paths.PostalCodes, parsePostalCodes)
	if err != nil {
		return Dataset{}, err
	}

	var areas []area.Area
	hasPostalCodes := map[string]bool{}
	for _, areaID := range listAreaIDs(postalCodes) {
		city, hasCity := cities[areaID]
		if !hasCity {
			return Dataset{}, newMissingAreaError(areaID, paths.Cities)
		}
		position, hasPosition := positions[areaID]
		if !hasPosition {
			return Dataset{}, newMissingAreaError(areaID, paths.Positions)
		}
		city.Lat, city.Lng = position.Lat, position.Lng
		areas = append(areas, city)
		hasPostalCodes[city.Prefecture] = true
	}

	// Japan Post also publishes one file per prefecture, and importing it would delete all the others.
	for _, areaID := range slices.Sorted(maps.Keys(cities)) {
		if prefecture := cities[areaID].Prefecture; !hasPostalCodes[prefecture] {
			return Dataset{}, fmt.Errorf("%s has no postal code in %s; use the nationwide file", paths.PostalCodes, prefecture)
		}
	}
	return Dataset{Areas: areas, PostalCodes: postalCodes, PrefectureCount: len(hasPostalCodes)}, nil
}

// CountDistinctCodes returns the number of postal codes, counting one that spans several areas once.
func (d Dataset) CountDistinctCodes() int {
	codes := map[string]bool{}
	for _, pair := range d.PostalCodes {
		codes[pair.Code] = true
	}
	return len(codes)
}

func listAreaIDs(postalCodes []area.PostalCode) []string {
	areaIDs := map[string]bool{}
	for _, pair := range postalCodes {
		areaIDs[pair.AreaID] = true
	}
	return slices.Sorted(maps.Keys(areaIDs))
}

func newMissingAreaError(areaID, path string) error {
	return fmt.Errorf("%s has no row for area %s, which has postal codes; download the current nationwide file", path, areaID)
}
