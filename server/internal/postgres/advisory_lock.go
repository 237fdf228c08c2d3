package postgres

import (
	"fmt"

	"gorm.io/gorm"
)

// LockKey holds an advisory lock on key until the transaction tx ends. It serialises work that
// has no row to lock, across every server instance.
func LockKey(tx *gorm.DB, key string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error; err != nil {
		return fmt.Errorf("take advisory lock: %w", err)
	}
	return nil
}
