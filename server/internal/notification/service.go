package notification

import (
	"gorm.io/gorm"

	"machipit/server/internal/clock"
)

// Service writes the inbox and queues its pushes.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}
