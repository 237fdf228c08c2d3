package article

import (
	"gorm.io/gorm"

	"machipit/server/internal/clock"
)

// Service lists and publishes articles.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}
