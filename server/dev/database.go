package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"machipit/server/internal/postgres"
	"machipit/server/migrations"
)

// prepareDatabase creates the database if it is missing, opens it and migrates it.
func prepareDatabase(ctx context.Context, databaseURL string, dropFirst bool) (*postgres.Database, error) {
	if err := createDatabase(ctx, databaseURL, dropFirst); err != nil {
		return nil, fmt.Errorf("%w\nStart PostgreSQL and give your user a role (see README.md), or set DATABASE_URL", err)
	}
	database, err := postgres.Open(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	if err := migrations.Apply(ctx, database.SQL); err != nil {
		return nil, errors.Join(err, database.Close())
	}
	return database, nil
}

func createDatabase(ctx context.Context, databaseURL string, dropFirst bool) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	name := config.Database
	quotedName := pgx.Identifier{name}.Sanitize()
	config.Database = "postgres"
	config.ConnectTimeout = 5 * time.Second
	config.RuntimeParams = nil // Pool settings such as pool_max_conns are not server parameters.
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)

	if dropFirst {
		if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+quotedName+" WITH (FORCE)"); err != nil {
			return fmt.Errorf("drop database %s: %w", name, err)
		}
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return err
	}
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+quotedName+" ENCODING 'UTF8' TEMPLATE template0"); err != nil {
		return fmt.Errorf("create database %s: %w", name, err)
	}
	return nil
}
