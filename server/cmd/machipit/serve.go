package main

import (
	"context"
	"log/slog"
	"os"
	"runtime/debug"

	"github.com/spf13/cobra"
	"gocloud.dev/blob"

	"machipit/server/internal/application"
	"machipit/server/internal/clock"
	"machipit/server/internal/config"
	"machipit/server/internal/mail"
	"machipit/server/internal/postgres"
	"machipit/server/internal/push"
)

// defaultMemoryLimit makes the runtime collect a decoded photo before the heap has doubled. GOMEMLIMIT overrides it.
const defaultMemoryLimit = 100 << 20

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Migrate the database, then run the API and its background workers",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.LoadProduction()
			if err != nil {
				return err
			}
			if os.Getenv("GOMEMLIMIT") == "" {
				debug.SetMemoryLimit(defaultMemoryLimit)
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

func runServer(ctx context.Context, settings config.Production, database *postgres.Database, bucket *blob.Bucket) error {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))
	mailer, err := mail.NewSMTP(settings.SMTP)
	if err != nil {
		return err
	}
	pushSenders, err := push.NewSenders(settings.APNs, settings.FCM, clock.System{})
	if err != nil {
		return err
	}
	instance, err := application.New(application.Dependencies{
		Config:      settings.Server,
		Database:    database,
		Bucket:      bucket,
		Clock:       clock.System{},
		Mailer:      mailer,
		PushSenders: pushSenders,
		Logger:      slog.Default(),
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
