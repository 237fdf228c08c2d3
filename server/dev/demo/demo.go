// Package demo fills a development database with fictional data and the test logins.
package demo

import (
	"context"
	"time"

	"gorm.io/gorm/clause"

	"machipit/server/internal/account"
	"machipit/server/internal/application"
	"machipit/server/internal/locale"
)

// Seed inserts the demo data, with dates relative to now. It leaves a seeded database unchanged.
func Seed(ctx context.Context, instance *application.Application, now time.Time) error {
	owner := account.NewUser("owner@example.com", locale.English, now)
	return instance.Handler.Database.GORM.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&owner).Error
}
