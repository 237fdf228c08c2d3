package demo

import (
	"fmt"
	"maps"
	"math"
	"slices"
	"strings"

	"machipit/server/internal/area"
	"machipit/server/internal/geo"
)

const (
	tokyoWardIDPrefix = "131"
	kmPerDegree       = geo.EarthRadiusKm * math.Pi / 180
)

// buildRegionalTemplates describes three shops for each area that tokyo_shops.json does not cover.
// The first of the three offers every purpose.
func (s *seeder) buildRegionalTemplates() []shopTemplate {
	profileGroups := [][]string{{"general"}, {"service", "inspection"}, {"body", "tires", "custom", "body", "electrical"}}
	scheduleNames := slices.Sorted(maps.Keys(s.data.schedules))
	var templates []shopTemplate
	for _, location := range s.areas {
		if strings.HasPrefix(location.ID, tokyoWardIDPrefix) {
			continue
		}
		for _, profileNames := range profileGroups {
			templates = append(templates, s.buildRegionalTemplate(location, takeNext(profileNames), takeNext(scheduleNames)))
		}
	}
	return templates
}

func (s *seeder) buildRegionalTemplate(location area.Area, profileName, scheduleName string) shopTemplate {
	offsetDegrees := pickBetween(s.random, 0.3, 2) / kmPerDegree
	east, north := math.Sincos(pickBetween(s.random, 0, 2*math.Pi))
	blockNumber := fmt.Sprintf("%d-%d", 1+s.random.IntN(30), 1+s.random.IntN(15))
	return shopTemplate{
		Name:         formatShopName(takeNext(s.data.profiles[profileName].NamePatterns), location),
		Address:      fmt.Sprintf("%s %s, %s", blockNumber, location.CityEn, location.PrefectureEn),
		Lat:          location.Lat + offsetDegrees*north,
		Lng:          location.Lng + offsetDegrees*east,
		Profile:      profileName,
		Schedule:     scheduleName,
		TargetRating: pickBetween(s.random, 3.7, 4.8),
		ReviewCount:  2 + s.random.IntN(5),
		RecordCount:  3 + s.random.IntN(2),
	}
}

// formatShopName fills pattern with the area's name, without its suffix such as -shi or 市.
func formatShopName(pattern string, location area.Area) string {
	english, _, _ := strings.Cut(location.CityEn, "-")
	japanese := []rune(location.City)
	return strings.NewReplacer("{en}", english, "{ja}", string(japanese[:len(japanese)-1])).Replace(pattern)
}
