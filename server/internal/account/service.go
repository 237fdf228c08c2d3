package account

import (
	"gorm.io/gorm"

	"machipit/server/internal/clock"
)

// Service reads and changes accounts.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}
