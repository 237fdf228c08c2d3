package review

import (
	"gorm.io/gorm"

	"machipit/server/internal/clock"
)

// Service stores reviews and keeps each shop's rating.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}
