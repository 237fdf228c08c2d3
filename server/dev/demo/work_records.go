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
	// Generated records are older than every featured record.
	minRecordAge, maxRecordAge = 4 * day, 365 * day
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
	tokyoShops, regionalShops := s.shops[:len(s.data.tokyoShops)], s.shops[len(s.data.tokyoShops):]
	return insertRows(s.tx, slices.Concat(rows, s.generateWorkRecords(tokyoShops), s.generateWorkRecords(regionalShops)))
}

// generateWorkRecords returns the records of shops newest first, so that adjacent search results get different covers.
func (s *seeder) generateWorkRecords(shops []demoShop) []workrecord.WorkRecord {
	var publishers []demoShop
	for _, publisher := range shops {
		publishers = append(publishers, slices.Repeat([]demoShop{publisher}, publisher.template.RecordCount)...)
	}

	rows := make([]workrecord.WorkRecord, len(publishers))
	interval := (maxRecordAge - minRecordAge) / time.Duration(len(rows)+1)
	for index, publisherIndex := range s.random.Perm(len(publishers)) {
		rows[index] = s.generateWorkRecord(publishers[publisherIndex], s.now.Add(-minRecordAge-time.Duration(index)*interval))
	}
	return rows
}

// generateWorkRecord returns a random job that publisher offers.
func (s *seeder) generateWorkRecord(publisher demoShop, publishedAt time.Time) workrecord.WorkRecord {
	model := pickWeighted(s.random, s.data.cars, func(candidate car) int { return candidate.Weight })
	work := pickWeighted(s.random, s.data.jobs, func(candidate job) int {
		if !publisher.offersCategory(candidate.Category) {
			return 0
		}
		return candidate.Weight
	})
	work.PartsCost, work.LaborCost = s.varyCost(work.PartsCost, model), s.varyCost(work.LaborCost, model)

	row := newWorkRecord(publisher, work, model, publishedAt)
	if publisher.template.HasNoPhotos || s.random.Float64() < simpleLayoutShare {
		row.Layout, row.Description = workrecord.LayoutSimple, ""
	} else {
		row.PhotoIDs = s.takeJobPhotoIDs(work, model)
	}
	return row
}

// varyCost scales baseCost to the model and by a random factor, and rounds it to 100 yen.
func (s *seeder) varyCost(baseCost int, model car) int {
	// The mean of three uniform samples is bell-shaped, as real prices are.
	drawFactor := func() float64 { return pickBetween(s.random, 0.7, 1.3) }
	cost := float64(baseCost) * model.PriceFactor * (drawFactor() + drawFactor() + drawFactor()) / 3
	return int(math.Round(cost/100)) * 100
}

// takeJobPhotoIDs returns the job's least recently used picture as the cover, then one from each of its other sets.
func (s *seeder) takeJobPhotoIDs(work job, model car) []string {
	var prefixes []string
	for _, scene := range work.Scenes {
		prefixes = append(prefixes, scene+"-"+model.Body)
	}
	if work.CloseUp != "" {
		prefixes = append(prefixes, work.CloseUp)
	}

	cover := takeNextMatch(s.pictures, func(candidate picture) bool { return slices.ContainsFunc(prefixes, candidate.hasPrefix) })
	photoIDs := []string{cover.photoID}
	for _, prefix := range slices.DeleteFunc(prefixes, cover.hasPrefix) {
		index := slices.IndexFunc(s.pictures, func(candidate picture) bool { return candidate.hasPrefix(prefix) })
		photoIDs = append(photoIDs, s.pictures[index].photoID)
	}
	return photoIDs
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
