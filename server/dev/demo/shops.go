package demo

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"cloud.google.com/go/civil"

	"machipit/server/internal/account"
	"machipit/server/internal/locale"
	"machipit/server/internal/shop"
	"machipit/server/internal/textnorm"
	"machipit/server/internal/worktype"
)

// The staff test login and the shop that employs it.
const (
	staffEmail    = "staff@example.com"
	staffShopName = "Kanda Motors"
)

// shopTemplate describes one shop. Profile and Schedule are keys of profiles.json and schedules.json.
type shopTemplate struct {
	Name         string
	Address      string
	Lat          float64
	Lng          float64
	Profile      string
	Schedule     string
	TargetRating float64
	ReviewCount  int
	RecordCount  int
	Front        string // A picture of its own. Other shops share their profile's pictures.
	HasNoPhotos  bool
	HasNoStaff   bool
}

// shopProfile is a kind of business, such as a body shop.
type shopProfile struct {
	Purposes       []worktype.Purpose
	PartCategories []worktype.Category
	RepairTypes    []worktype.Category
	Interiors      []string
	NamePatterns   []string // {en} and {ja} stand for the name of an area.
}

type schedule struct {
	Opens          string
	Closes         string
	ClosedWeekdays []time.Weekday
	ClosedInDays   []int
	Note           string
}

// demoShop is a shop row with what later steps need to know about it.
type demoShop struct {
	*shop.Shop
	template shopTemplate
	staff    *account.User
}

func (d demoShop) offersCategory(category worktype.Category) bool {
	// Inspection and oil change are both a purpose and a category.
	return slices.Contains(d.Purposes, worktype.Purpose(category)) ||
		slices.Contains(d.PartCategories, category) || slices.Contains(d.RepairTypes, category)
}

func (d demoShop) isOpenOn(date civil.Date) bool {
	hasHours := slices.ContainsFunc(d.WeeklyHours, func(hours shop.OpeningHours) bool { return hours.Weekday == date.Weekday() })
	return hasHours && !slices.Contains(d.ClosedDates, date)
}

// getShop returns the first shop called name, which must exist.
func (s *seeder) getShop(name string) demoShop {
	return s.shops[slices.IndexFunc(s.shops, func(candidate demoShop) bool { return candidate.Name == name })]
}

func (s *seeder) insertShops() error {
	templates := slices.Concat(s.data.tokyoShops, s.buildRegionalTemplates())
	rows := make([]shop.Shop, len(templates))
	for index, template := range templates {
		rows[index] = s.buildShop(template, index+1)
		s.shops = append(s.shops, demoShop{Shop: &rows[index], template: template})
	}
	return insertRows(s.tx, rows)
}

func (s *seeder) buildShop(template shopTemplate, serialNumber int) shop.Shop {
	profile, hours := s.data.profiles[template.Profile], s.data.schedules[template.Schedule]
	row := shop.Shop{
		Name:       template.Name,
		SearchName: textnorm.FoldForSearch(template.Name),
		// No local exchange starts with 0, so the number cannot be dialled.
		Phone:          fmt.Sprintf("03-0000-%04d", serialNumber),
		Address:        template.Address,
		Lat:            template.Lat,
		Lng:            template.Lng,
		Hours:          hours.Note,
		Purposes:       profile.Purposes,
		PartCategories: profile.PartCategories,
		RepairTypes:    profile.RepairTypes,
	}
	for weekday := time.Sunday; weekday <= time.Saturday; weekday++ {
		if !slices.Contains(hours.ClosedWeekdays, weekday) {
			row.WeeklyHours = append(row.WeeklyHours, shop.OpeningHours{Weekday: weekday, Opens: hours.Opens, Closes: hours.Closes})
		}
	}
	for _, dayCount := range hours.ClosedInDays {
		row.ClosedDates = append(row.ClosedDates, s.today.AddDays(dayCount))
	}
	if !template.HasNoPhotos {
		front := cmp.Or(template.Front, "front-"+template.Profile)
		row.PhotoIDs = s.takePhotoIDs(append([]string{front}, profile.Interiors...))
	}
	return row
}

// insertStaff gives shops a staff account, without which they accept no bookings.
func (s *seeder) insertStaff() error {
	var rows []*account.User
	for index, staffShop := range s.shops {
		if staffShop.template.HasNoStaff {
			continue
		}
		staff := account.NewUser(fmt.Sprintf("staff%d@example.com", index+1), locale.English, s.now)
		staff.ShopID = &staffShop.ID
		if staffShop.Name == staffShopName {
			staff.Email = staffEmail
		}
		s.shops[index].staff = &staff
		rows = append(rows, &staff)
	}
	return insertRows(s.tx, rows)
}
