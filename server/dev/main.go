// Command dev runs the server for development: it creates and seeds its database and hands in stand-ins.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/labstack/echo/v5/middleware"
	"gocloud.dev/blob"
	_ "gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/memblob"

	"machipit/server/dev/demo"
	"machipit/server/dev/fake"
	"machipit/server/internal/application"
)

func main() {
	resetDatabase := flag.Bool("reset", false, "drop the database first")
	seedOnly := flag.Bool("seed-only", false, "exit after seeding")
	flag.Parse()

	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx, *resetDatabase, *seedOnly)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "Error:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, resetDatabase, seedOnly bool) error {
	settings, err := loadSettings()
	if err != nil {
		return err
	}
	database, err := prepareDatabase(ctx, settings.DatabaseURL, resetDatabase)
	if err != nil {
		return err
	}
	defer database.Close()
	bucket, err := blob.OpenBucket(ctx, settings.PhotoBucketURL)
	if err != nil {
		return fmt.Errorf("open PHOTO_BUCKET_URL: %w", err)
	}
	defer bucket.Close()

	slog.SetLogLoggerLevel(settings.LogLevel)
	devClock, mailer, pushes := &fake.Clock{}, &fake.Mailer{Output: os.Stdout}, &fake.PushRecorder{}
	instance, err := application.New(application.Dependencies{
		Config:      settings.Server,
		Database:    database,
		Bucket:      bucket,
		Clock:       devClock,
		Mailer:      mailer,
		PushSenders: pushes.NewSenders(),
		Logger:      slog.Default(),
	})
	if err != nil {
		return err
	}
	if err := demo.Seed(ctx, instance, devClock.Now()); err != nil || seedOnly {
		return err
	}

	routes := devRoutes{clock: devClock, mailer: mailer, pushes: pushes, reminders: instance.Handler.Reminders}
	instance.Router.Pre(middleware.CORS(settings.PreviewOrigins...), routes.newMiddleware())
	listener, err := application.Listen(ctx, settings.HTTPAddr)
	if err != nil {
		return err
	}
	return instance.Serve(ctx, listener)
}
