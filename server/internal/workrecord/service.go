package workrecord

import (
	"gorm.io/gorm"

	"machipit/server/internal/clock"
)

// Service searches, summarises and edits work records.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}
