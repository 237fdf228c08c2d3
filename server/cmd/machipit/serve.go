package main

import (
	"context"
	"log/slog"
	"os"

	"github.com/spf13/cobra"
	"gocloud.dev/blob"

	"machipit/server/internal/application"
	"machipit/server/internal/clock"
	"machipit/server/internal/config"
	"machipit/server/internal/postgres"
	"machipit/server/migrations"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Migrate the database, then run the API and its background workers",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.Load[config.Server]()
			if err != nil {
				return err
			}
			ctx := command.Context()
			return withDatabase(ctx, func(database *postgres.Database) error {
				return withBucket(ctx, func(bucket *blob.Bucket) error {
					return runServer(ctx, settings, database, bucket)
				})
			})
		},
	}
}

func runServer(ctx context.Context, settings config.Server, database *postgres.Database, bucket *blob.Bucket) error {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	if err := migrations.Apply(ctx, database.SQL); err != nil {
		return err
	}
	instance, err := application.New(application.Dependencies{
		Config:   settings,
		Database: database,
		Bucket:   bucket,
		Clock:    clock.System{},
		Logger:   slog.Default(),
	})
	if err != nil {
		return err
	}
	listener, err := application.Listen(ctx, settings.HTTPAddr)
	if err != nil {
		return err
	}
	return instance.Serve(ctx, listener)
}
