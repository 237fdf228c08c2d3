package main

import (
	"context"
	"errors"
	"fmt"

	"gocloud.dev/blob"
	_ "gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/s3blob"

	"machipit/server/internal/config"
	"machipit/server/internal/postgres"
	"machipit/server/migrations"
)

// withDatabase migrates the database at DATABASE_URL and runs action with it.
func withDatabase(ctx context.Context, action func(*postgres.Database) error) error {
	settings, err := config.Load[config.Storage]()
	if err != nil {
		return err
	}
	database, err := postgres.Open(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	if err := migrations.Apply(ctx, database.SQL); err != nil {
		return errors.Join(err, database.Close())
	}
	return errors.Join(action(database), database.Close())
}

// withBucket runs action with the bucket at PHOTO_BUCKET_URL.
func withBucket(ctx context.Context, action func(*blob.Bucket) error) error {
	settings, err := config.Load[config.Storage]()
	if err != nil {
		return err
	}
	bucket, err := blob.OpenBucket(ctx, settings.PhotoBucketURL)
	if err != nil {
		return fmt.Errorf("open PHOTO_BUCKET_URL: %w", err)
	}
	return errors.Join(action(bucket), bucket.Close())
}
