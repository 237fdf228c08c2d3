package booking

import (
	"gorm.io/gorm"

	"machipit/server/internal/clock"
	"machipit/server/internal/notification"
)

// Service creates bookings and applies their transitions.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Notifications *notification.Service
}
