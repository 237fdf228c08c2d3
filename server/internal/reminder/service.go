package reminder

import (
	"gorm.io/gorm"

	"machipit/server/internal/clock"
	"machipit/server/internal/notification"
)

// Service schedules and sends inspection reminders.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Notifications *notification.Service
}
