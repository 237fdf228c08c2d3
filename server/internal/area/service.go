package area

import "gorm.io/gorm"

// Service finds and imports areas.
type Service struct {
	DB *gorm.DB
}
