package photo

import (
	"context"
	"errors"
	"fmt"
	"io"

	"gocloud.dev/blob"
	"gocloud.dev/gcerrors"
	"gorm.io/gorm"

	"machipit/server/internal/apperror"
	"machipit/server/internal/clock"
	"machipit/server/internal/entity"
)

var errBusy = apperror.New(apperror.Unavailable, "photo_processing_busy")

// Service stores and serves photos.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Bucket *blob.Bucket
}

// Store re-encodes the JPEG or PNG in content and saves it. shopID is nil for an operator's image.
func (s *Service) Store(ctx context.Context, shopID *entity.ID, content io.Reader) (Photo, error) {
	files, err := encodeVariants(ctx, content)
	if errors.Is(ctx.Err(), context.DeadlineExceeded) {
		return Photo{}, errBusy
	}
	if err != nil {
		return Photo{}, err
	}

	// The row comes first, so RemoveUnreferenced also finds the files of a store that fails midway.
	stored := Photo{ID: generateID(), ShopID: shopID, CreatedAt: s.Clock.Now()}
	if err := s.DB.WithContext(ctx).Create(&stored).Error; err != nil {
		return Photo{}, fmt.Errorf("insert photo: %w", err)
	}
	for variant, file := range files {
		key := getBucketKey(stored.ID, variant)
		if err := s.Bucket.WriteAll(ctx, key, file, &blob.WriterOptions{ContentType: "image/jpeg"}); err != nil {
			return Photo{}, fmt.Errorf("write %s to the photo bucket: %w", key, err)
		}
	}
	return stored, nil
}

// Open returns a reader of one variant's JPEG file. The caller closes it.
func (s *Service) Open(ctx context.Context, photoID string, variant Variant) (*blob.Reader, error) {
	key := getBucketKey(photoID, variant)
	reader, err := s.Bucket.NewReader(ctx, key, nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil, apperror.ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("read %s from the photo bucket: %w", key, err)
	}
	return reader, nil
}
