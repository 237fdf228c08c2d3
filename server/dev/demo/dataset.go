package demo

import (
	"bytes"
	"embed"
	"encoding/json"
	"errors"
	"fmt"
)

//go:embed data
var dataFiles embed.FS

// dataset is the content of the JSON files in data/.
type dataset struct {
	tokyoShops      []shopTemplate
	profiles        map[string]shopProfile
	schedules       map[string]schedule
	coupons         couponTemplates
	cars            []car
	jobs            []job
	featuredRecords []featuredRecord
	reviews         reviewTexts
	customers       []customerTemplate
	articles        []articleTemplate
	ads             []adTemplate
}

func loadDataset() (dataset, error) {
	var data dataset
	err := errors.Join(
		decodeDataFile("tokyo_shops.json", &data.tokyoShops),
		decodeDataFile("profiles.json", &data.profiles),
		decodeDataFile("schedules.json", &data.schedules),
		decodeDataFile("coupons.json", &data.coupons),
		decodeDataFile("cars.json", &data.cars),
		decodeDataFile("jobs.json", &data.jobs),
		decodeDataFile("featured_work_records.json", &data.featuredRecords),
		decodeDataFile("reviews.json", &data.reviews),
		decodeDataFile("customers.json", &data.customers),
		decodeDataFile("articles.json", &data.articles),
		decodeDataFile("ads.json", &data.ads),
	)
	return data, err
}

func decodeDataFile(name string, target any) error {
	content, err := dataFiles.ReadFile("data/" + name)
	if err != nil {
		return err
	}
	decoder := json.NewDecoder(bytes.NewReader(content))
	decoder.DisallowUnknownFields()
	if err := decoder.Decode(target); err != nil {
		return fmt.Errorf("parse %s: %w", name, err)
	}
	return nil
}
