package reminder

import (
	"context"
	"fmt"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/account"
	"machipit/server/internal/clock"
	"machipit/server/internal/entity"
	"machipit/server/internal/notification"
	"machipit/server/internal/vehicle"
)

// Service schedules and sends inspection reminders.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Notifications *notification.Service
}

// List returns the reminders of all of userID's vehicles, earliest first.
func (s *Service) List(ctx context.Context, userID entity.ID) ([]Reminder, error) {
	return listReminders(s.DB.WithContext(ctx), userID)
}

// Regenerate makes user's reminders match their vehicles and settings. tx must hold the user's row
// lock. A row whose FireAt is unchanged is kept, so it is neither sent twice nor lost while overdue.
func (s *Service) Regenerate(tx *gorm.DB, user account.User) error {
	existing, err := listReminders(tx, user.ID)
	if err != nil {
		return err
	}
	var vehicles []vehicle.Vehicle
	if user.RemindersEnabled {
		if err := tx.Where("user_id = ?", user.ID).Find(&vehicles).Error; err != nil {
			return fmt.Errorf("list vehicles of user %s: %w", user.ID, err)
		}
	}

	now := s.Clock.Now()
	expected := slices.DeleteFunc(buildSchedule(vehicles, user.ReminderLeadDays), func(row Reminder) bool {
		return !row.FireAt.After(now) && !slices.ContainsFunc(existing, row.hasSameKey)
	})
	obsolete := slices.DeleteFunc(existing, func(row Reminder) bool { return slices.ContainsFunc(expected, row.hasSameKey) })

	if len(obsolete) > 0 {
		if err := tx.Delete(&obsolete).Error; err != nil {
			return fmt.Errorf("delete reminders of user %s: %w", user.ID, err)
		}
	}
	if len(expected) > 0 {
		keepExisting := clause.OnConflict{
			Columns:   []clause.Column{{Name: "vehicle_id"}, {Name: "fire_at"}},
			DoUpdates: clause.AssignmentColumns([]string{"lead_days"}),
		}
		if err := tx.Clauses(keepExisting).Create(&expected).Error; err != nil {
			return fmt.Errorf("store reminders of user %s: %w", user.ID, err)
		}
	}
	return nil
}

func listReminders(db *gorm.DB, userID entity.ID) ([]Reminder, error) {
	var reminders []Reminder
	err := db.Where("vehicle_id IN (SELECT id FROM vehicles WHERE user_id = ?)", userID).Order("fire_at, id").Find(&reminders).Error
	if err != nil {
		return nil, fmt.Errorf("list reminders of user %s: %w", userID, err)
	}
	return reminders, nil
}
