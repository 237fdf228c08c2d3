// Package demo fills a development database with fictional data and the test logins.
package demo

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"cloud.google.com/go/civil"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/application"
	"machipit/server/internal/area"
	"machipit/server/internal/clock"
	"machipit/server/internal/httpapi"
)

// insertBatchSize keeps an INSERT under PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 500

const day = 24 * time.Hour

// seeder holds what the steps of one Seed call share.
type seeder struct {
	tx       *gorm.DB
	services *httpapi.Handler
	now      time.Time
	today    civil.Date
	random   *rand.Rand
	data     dataset
	areas    []area.Area
	pictures []picture
	shops    []demoShop
}

// Seed inserts the demo data, with dates relative to now. It leaves a database that has shops
// unchanged. An interrupted call can be repeated: areas are replaced, unused photos are removed
// by the server's own job, and everything else is written in one transaction.
func Seed(ctx context.Context, instance *application.Application, now time.Time) error {
	services := instance.Handler
	db := services.Database.GORM.WithContext(ctx)
	var isSeeded bool
	if err := db.Raw("SELECT EXISTS (SELECT FROM shops)").Scan(&isSeeded).Error; err != nil || isSeeded {
		return err
	}
	areas, postalCodes, err := readAreaFile()
	if err != nil {
		return err
	}
	data, err := loadDataset()
	if err != nil {
		return err
	}

	s := &seeder{
		services: services,
		now:      now,
		today:    clock.DateInJapan(now),
		random:   rand.New(rand.NewPCG(1, 2)),
		data:     data,
		areas:    areas,
	}
	var group errgroup.Group
	group.Go(func() error {
		_, err := services.Areas.ReplaceAll(ctx, areas, postalCodes)
		return err
	})
	group.Go(func() error { return s.storePictures(ctx) })
	if err := group.Wait(); err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error { return s.insertAll(ctx, tx) })
}

func (s *seeder) insertAll(ctx context.Context, tx *gorm.DB) error {
	s.tx = tx
	steps := []func() error{
		s.insertShops, s.insertStaff, s.insertCoupons, s.insertWorkRecords, s.insertReviews, s.insertArticles, s.insertAds,
		func() error { return s.insertCustomers(ctx) },
	}
	for _, step := range steps {
		if err := step(); err != nil {
			return fmt.Errorf("seed demo data: %w", err)
		}
	}
	// Without statistics, searches get poor query plans until autovacuum has run.
	return tx.Exec("ANALYZE shops, work_records, coupons, reviews, users").Error
}

// insertRows inserts rows and sets their IDs.
func insertRows[Row any](tx *gorm.DB, rows []Row) error {
	if err := tx.Omit(clause.Associations).CreateInBatches(rows, insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert %T: %w", rows, err)
	}
	return nil
}
