package auth

import (
	"gorm.io/gorm"

	"machipit/server/internal/clock"
)

// Service signs users in and resolves their sessions.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}
