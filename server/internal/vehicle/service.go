package vehicle

import (
	"gorm.io/gorm"

	"machipit/server/internal/clock"
)

// Service stores users' vehicles.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}
