package photo

import (
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"machipit/server/internal/clock"
)

// Service stores and serves photos.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Bucket *blob.Bucket
}
