package areaimport

import (
	"fmt"
	"strings"

	"machipit/server/internal/area"
	"machipit/server/internal/csvtable"
	"machipit/server/internal/geo"
)

// The columns of the Address Base Registry's municipality and position files.
var (
	codeColumn         = csvtable.NewRequiredColumn("lg_code")
	prefectureColumn   = csvtable.NewRequiredColumn("pref")
	prefectureEnColumn = csvtable.NewRequiredColumn("pref_roma")
	countyEnColumn     = csvtable.NewRequiredColumn("county_roma")
	cityColumn         = csvtable.NewRequiredColumn("city")
	cityKanaColumn     = csvtable.NewRequiredColumn("city_kana")
	cityEnColumn       = csvtable.NewRequiredColumn("city_roma")
	wardColumn         = csvtable.NewRequiredColumn("ward")
	wardKanaColumn     = csvtable.NewRequiredColumn("ward_kana")
	wardEnColumn       = csvtable.NewRequiredColumn("ward_roma")
	latColumn          = csvtable.NewRequiredColumn("rep_lat")
	lngColumn          = csvtable.NewRequiredColumn("rep_lon")
)

// parseCities returns the areas by id, without their positions.
func parseCities(text string) (map[string]area.Area, error) {
	table, err := csvtable.ParseTable(text, codeColumn, prefectureColumn, prefectureEnColumn, countyEnColumn,
		cityColumn, cityKanaColumn, cityEnColumn, wardColumn, wardKanaColumn, wardEnColumn)
	if err != nil {
		return nil, err
	}
	countByEnglishName := map[string]int{}
	for _, row := range table.Rows {
		countByEnglishName[row.Get(prefectureColumn)+formatEnglishName(row)]++
	}
	return indexByAreaID(table.Rows, func(areaID string, row csvtable.Row) (area.Area, error) {
		for _, column := range []*csvtable.Column{prefectureColumn, prefectureEnColumn, cityColumn, cityEnColumn} {
			if row.Get(column) == "" {
				return area.Area{}, row.WrapError(column, csvtable.ErrEmptyCell)
			}
		}
		city := area.Area{
			ID:           areaID,
			Prefecture:   row.Get(prefectureColumn),
			PrefectureEn: row.Get(prefectureEnColumn),
			City:         row.Get(cityColumn) + row.Get(wardColumn),
			CityKana:     row.Get(cityKanaColumn) + row.Get(wardKanaColumn),
			CityEn:       formatEnglishName(row),
		}
		// 江差町 and 枝幸町, both in Hokkaido, are both Esashi-cho.
		if county := row.Get(countyEnColumn); county != "" && countByEnglishName[city.Prefecture+city.CityEn] > 1 {
			city.CityEn += ", " + county
		}
		return city, nil
	})
}

func formatEnglishName(row csvtable.Row) string {
	// The publisher truncates a long name, as in "Ichikawamisato-".
	city := strings.TrimSuffix(row.Get(cityEnColumn), "-")
	if ward := row.Get(wardEnColumn); ward != "" {
		return ward + ", " + city
	}
	return city
}

// parsePositions returns the municipal offices' positions by area id.
func parsePositions(text string) (map[string]geo.Point, error) {
	table, err := csvtable.ParseTable(text, codeColumn, latColumn, lngColumn)
	if err != nil {
		return nil, err
	}
	return indexByAreaID(table.Rows, func(_ string, row csvtable.Row) (geo.Point, error) {
		return row.ParsePosition(latColumn, lngColumn)
	})
}

func indexByAreaID[Value comparable](rows []csvtable.Row, parse func(areaID string, row csvtable.Row) (Value, error)) (map[string]Value, error) {
	values := map[string]Value{}
	for _, row := range rows {
		// lg_code is the area id followed by a check digit.
		code, err := parseCode(row.Get(codeColumn), areaIDLength+1)
		if err != nil {
			return nil, row.WrapError(codeColumn, err)
		}
		areaID := code[:areaIDLength]
		value, err := parse(areaID, row)
		if err != nil {
			return nil, err
		}
		if earlier, found := values[areaID]; found && earlier != value {
			return nil, row.WrapError(codeColumn, fmt.Errorf("an earlier row gives other values for %s", code))
		}
		values[areaID] = value
	}
	return values, nil
}
