package postgres

import "gorm.io/gorm"

// RequireAffectedRows returns the error of a write, or gorm.ErrRecordNotFound if it matched no row.
func RequireAffectedRows(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return gorm.ErrRecordNotFound
	}
	return result.Error
}
