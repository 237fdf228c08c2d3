package main

import (
	"context"
	"fmt"
	"io"
	"os"

	"gocloud.dev/blob"
	"gorm.io/gorm"

	"machipit/server/internal/clock"
	"machipit/server/internal/photo"
)

// withFile runs action with the content of the file at path, and names path in its error.
func withFile(path string, action func(io.Reader) error) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	if err := action(file); err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}
	return nil
}

// storeImageFile saves the JPEG or PNG at path in the photo bucket and returns its photo id.
func storeImageFile(ctx context.Context, db *gorm.DB, path string) (string, error) {
	var stored photo.Photo
	err := withBucket(ctx, func(bucket *blob.Bucket) error {
		photos := photo.Service{DB: db, Clock: clock.System{}, Bucket: bucket}
		return withFile(path, func(content io.Reader) (err error) {
			stored, err = photos.Store(ctx, nil, content)
			return err
		})
	})
	return stored.ID, err
}
