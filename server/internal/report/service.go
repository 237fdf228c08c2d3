package report

import (
	"gorm.io/gorm"

	"machipit/server/internal/clock"
)

// Service records reports for the operator.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}
