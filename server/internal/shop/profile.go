package shop

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"time"

	"cloud.google.com/go/civil"

	"machipit/server/internal/apperror"
	"machipit/server/internal/geo"
	"machipit/server/internal/postgres"
	"machipit/server/internal/textnorm"
	"machipit/server/internal/worktype"
)

// Profile is the part of a shop that its staff edit.
type Profile struct {
	Name           string
	Phone          string
	Address        string
	Position       geo.Point
	Hours          string
	WeeklyHours    postgres.JSONArray[OpeningHours]
	ClosedDates    postgres.JSONArray[civil.Date]
	Purposes       postgres.TextArray[worktype.Purpose]
	PartCategories postgres.TextArray[worktype.Category]
	RepairTypes    postgres.TextArray[worktype.Category]
	PhotoIDs       postgres.TextArray[string]
}

func (p Profile) validate() error {
	var failures apperror.FieldErrors
	_, isPhoneValid := textnorm.NormalizePhone(p.Phone)
	failures.Check(strings.TrimSpace(p.Name) != "", "name", "required")
	failures.Check(isPhoneValid, "phone", "invalid_phone")
	failures.Check(strings.TrimSpace(p.Address) != "", "address", "required")
	failures.Check(p.Position.IsInJapan(), "lat", "position_outside_japan")
	failures.Check(len(p.PartCategories) == 0 || slices.Contains(p.Purposes, worktype.PartsInstall),
		"partCategories", "part_categories_need_purpose")
	failures.Check(len(p.RepairTypes) == 0 || slices.Contains(p.Purposes, worktype.Repair),
		"repairTypes", "repair_types_need_purpose")

	isListed := map[time.Weekday]bool{}
	for index, day := range p.WeeklyHours {
		failures.Check(!isListed[day.Weekday], fmt.Sprintf("weeklyHours.%d.weekday", index), "weekday_repeated")
		// Zero-padded HH:MM strings compare in time order.
		failures.Check(day.Opens < day.Closes, fmt.Sprintf("weeklyHours.%d.closes", index), "closes_not_after_opens")
		isListed[day.Weekday] = true
	}
	return failures.Err()
}

// toColumns returns the values of a valid profile, normalised for storage.
func (p Profile) toColumns() map[string]any {
	phone, _ := textnorm.NormalizePhone(p.Phone)
	weeklyHours, closedDates := slices.Clone(p.WeeklyHours), slices.Clone(p.ClosedDates)
	slices.SortFunc(weeklyHours, func(a, b OpeningHours) int { return cmp.Compare(a.Weekday, b.Weekday) })
	slices.SortFunc(closedDates, civil.Date.Compare)
	return map[string]any{
		"name":            strings.TrimSpace(p.Name),
		"search_name":     textnorm.FoldForSearch(p.Name),
		"phone":           phone,
		"address":         strings.TrimSpace(p.Address),
		"lat":             p.Position.Lat,
		"lng":             p.Position.Lng,
		"hours":           strings.TrimSpace(p.Hours),
		"weekly_hours":    weeklyHours,
		"closed_dates":    slices.Compact(closedDates),
		"purposes":        p.Purposes,
		"part_categories": p.PartCategories,
		"repair_types":    p.RepairTypes,
		"photo_ids":       p.PhotoIDs,
	}
}
