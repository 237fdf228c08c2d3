package postgres

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// The row locks, weakest first. Each lasts until its transaction ends.
var (
	// ForKeyShare blocks a deletion or a key change, so the transaction can add a reference to the row.
	ForKeyShare = clause.Locking{Strength: "KEY SHARE"}
	// ForNoKeyUpdate blocks other writers, but not the insertion of a reference to the row.
	ForNoKeyUpdate = clause.Locking{Strength: "NO KEY UPDATE"}
	// ForUpdate blocks every other lock.
	ForUpdate = clause.Locking{Strength: clause.LockingStrengthUpdate}
)

// SkipLocked makes a query with lock leave out the rows that it would wait for.
func SkipLocked(lock clause.Locking) clause.Locking {
	lock.Options = clause.LockingOptionsSkipLocked
	return lock
}

// LockKey holds an advisory lock on key until the transaction tx ends. It serialises work that
// has no row to lock, across every server instance.
func LockKey(tx *gorm.DB, key string) error {
	if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error; err != nil {
		return fmt.Errorf("take advisory lock: %w", err)
	}
	return nil
}
