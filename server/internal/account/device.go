package account

import (
	"fmt"

	"gorm.io/gorm"

	"machipit/server/internal/entity"
	"machipit/server/internal/postgres"
	"machipit/server/internal/push"
)

// RemoveDeviceToken stops pushes to token, whichever session holds it.
func RemoveDeviceToken(db *gorm.DB, token string) error {
	err := db.Table("sessions").Where("push_token = ?", token).
		Updates(map[string]any{"push_token": nil, "push_platform": nil}).Error
	if err != nil {
		return fmt.Errorf("remove device token: %w", err)
	}
	return nil
}

// moveDeviceToken gives token to sessionID alone, so a phone never receives its previous user's pushes.
func moveDeviceToken(tx *gorm.DB, sessionID entity.ID, token string, platform push.Platform) error {
	if err := postgres.LockKey(tx, "device token "+token); err != nil {
		return err
	}
	if err := RemoveDeviceToken(tx, token); err != nil {
		return err
	}
	err := tx.Table("sessions").Where("id = ?", sessionID).
		Updates(map[string]any{"push_token": token, "push_platform": platform}).Error
	if err != nil {
		return fmt.Errorf("store device token of session %s: %w", sessionID, err)
	}
	return nil
}
