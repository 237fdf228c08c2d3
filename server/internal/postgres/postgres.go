// Package postgres opens the database and holds its column types.
package postgres

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	gormpostgres "gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const connectTimeout = 5 * time.Second

// Database is one connection pool behind the three interfaces that the libraries need.
type Database struct {
	Pool *pgxpool.Pool
	SQL  *sql.DB
	GORM *gorm.DB
}

// Open connects to databaseURL and verifies that the server answers.
func Open(ctx context.Context, databaseURL string) (*Database, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.ConnConfig.ConnectTimeout = connectTimeout
	// JIT compilation takes longer than any query here runs.
	config.ConnConfig.RuntimeParams["jit"] = "off"
	// The default of 4 models a rotating disk, and makes a search scan a whole index range instead of its cells.
	config.ConnConfig.RuntimeParams["random_page_cost"] = "1.1"

	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	database := &Database{Pool: pool, SQL: stdlib.OpenDBFromPool(pool)}
	database.GORM, err = gorm.Open(gormpostgres.New(gormpostgres.Config{Conn: database.SQL}), &gorm.Config{
		// Statement parameters include emails and positions, so SQL is never logged.
		Logger:                 logger.Discard,
		TranslateError:         true,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err), database.Close())
	}
	return database, nil
}

// Close closes every connection.
func (d *Database) Close() error {
	defer d.Pool.Close()
	return d.SQL.Close()
}
