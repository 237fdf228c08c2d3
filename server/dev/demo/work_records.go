package demo

import (
	"math"
	"slices"
	"time"

	"machipit/server/internal/clock"
	"machipit/server/internal/textnorm"
	"machipit/server/internal/workrecord"
	"machipit/server/internal/worktype"
)

const (
	simpleLayoutShare = 0.15
	closeUpFirstShare = 0.35
)

// car is a model in the catalogue. Body selects its pictures.
type car struct {
	Make        string
	Model       string
	Body        string
	PriceFactor float64
	Weight      int
}

// job is a piece of work, with its costs for a car whose PriceFactor is 1.
type job struct {
	Category    worktype.Category
	Title       string
	Description string
	PartsCost   int
	LaborCost   int
	Weight      int
	Scenes      []string // Pictures of a whole car. Each exists for every body.
	CloseUp     string
}

// featuredRecord is one of the newest records around central Tokyo, which Home shows.
type featuredRecord struct {
	job
	ShopName  string
	Make      string
	Model     string
	Pictures  []string
	AgeInDays int
}

func (s *seeder) insertWorkRecords() error {
	var rows []workrecord.WorkRecord
	for index, featured := range s.data.featuredRecords {
		// The minutes keep records of one day in the order of the file.
		age := time.Duration(featured.AgeInDays)*day + time.Duration(index)*time.Minute
		row := newWorkRecord(s.getShop(featured.ShopName), featured.job, car{Make: featured.Make, Model: featured.Model}, s.now.Add(-age))
		row.PhotoIDs = s.takePhotoIDs(featured.Pictures)
		rows = append(rows, row)
	}
	for _, publisher := range s.shops {
		for range publisher.template.RecordCount {
			rows = append(rows, s.generateWorkRecord(publisher))
		}
	}
	return insertRows(s.tx, rows)
}

// generateWorkRecord returns a random job that publisher offers, older than every featured record.
func (s *seeder) generateWorkRecord(publisher demoShop) workrecord.WorkRecord {
	model := pickWeighted(s.random, s.data.cars, func(candidate car) int { return candidate.Weight })
	work := pickWeighted(s.random, s.data.jobs, func(candidate job) int {
		if !publisher.offersCategory(candidate.Category) {
			return 0
		}
		return candidate.Weight
	})
	work.PartsCost, work.LaborCost = s.varyCost(work.PartsCost, model), s.varyCost(work.LaborCost, model)
	age := time.Duration(pickBetween(s.random, 4, 365) * float64(day))

	row := newWorkRecord(publisher, work, model, s.now.Add(-age))
	if publisher.template.HasNoPhotos || s.random.Float64() < simpleLayoutShare {
		row.Layout, row.Description = workrecord.LayoutSimple, ""
	} else {
		row.PhotoIDs = s.takeJobPhotoIDs(work, model)
	}
	return row
}

// varyCost scales baseCost to the model and by a random factor, and rounds it to 100 yen.
func (s *seeder) varyCost(baseCost int, model car) int {
	cost := float64(baseCost) * model.PriceFactor * pickBetween(s.random, 0.82, 1.18)
	return int(math.Round(cost/100)) * 100
}

func (s *seeder) takeJobPhotoIDs(work job, model car) []string {
	var prefixes []string
	if len(work.Scenes) > 0 {
		prefixes = append(prefixes, takeNext(work.Scenes)+"-"+model.Body)
	}
	if work.CloseUp != "" {
		prefixes = append(prefixes, work.CloseUp)
	}
	if s.random.Float64() < closeUpFirstShare {
		slices.Reverse(prefixes)
	}
	return s.takePhotoIDs(prefixes)
}

func newWorkRecord(publisher demoShop, work job, model car, publishedAt time.Time) workrecord.WorkRecord {
	return workrecord.WorkRecord{
		ShopID:      publisher.ID,
		Lat:         publisher.Lat,
		Lng:         publisher.Lng,
		Layout:      workrecord.LayoutFull,
		Title:       work.Title,
		Make:        model.Make,
		Model:       model.Model,
		SearchMake:  textnorm.FoldForSearch(model.Make),
		SearchModel: textnorm.FoldForSearch(model.Model),
		Category:    work.Category,
		Description: work.Description,
		PartsCost:   work.PartsCost,
		LaborCost:   work.LaborCost,
		PerformedOn: clock.DateInJapan(publishedAt),
		PublishedAt: publishedAt,
	}
}
