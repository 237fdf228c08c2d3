package ad

import "gorm.io/gorm"

// Service selects and publishes ads.
type Service struct {
	DB *gorm.DB
}
