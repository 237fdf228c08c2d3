// Package migrations holds the database schema. A released file never changes; add a new one.
package migrations

import (
	"context"
	"database/sql"
	"embed"
	"fmt"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"github.com/riverqueue/river/rivermigrate"
)

// Files holds the SQL migrations. Version 1, River's schema, is defined in Go below.
//
//go:embed *.sql
var Files embed.FS

// riverSchemaVersion is pinned, so upgrading River needs a new migration.
const riverSchemaVersion = 8

// Apply runs the pending migrations. An advisory lock lets several instances call it at once.
func Apply(ctx context.Context, db *sql.DB) error {
	const retryPeriodSeconds, retryCount = 1, 300
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(retryPeriodSeconds, retryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, db, Files,
		goose.WithSessionLocker(locker),
		goose.WithGoMigrations(goose.NewGoMigration(1, &goose.GoFunc{RunDB: createRiverSchema}, nil)))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

func createRiverSchema(ctx context.Context, db *sql.DB) error {
	migrator, err := rivermigrate.New(riverdatabasesql.New(db), nil)
	if err != nil {
		return err
	}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, &rivermigrate.MigrateOpts{TargetVersion: riverSchemaVersion})
	return err
}
