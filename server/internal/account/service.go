package account

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/apperror"
	"machipit/server/internal/entity"
	"machipit/server/internal/postgres"
)

// Service changes and deletes accounts. Its function fields belong to packages that import this
// one, and run in the transaction that holds the user's row lock.
type Service struct {
	DB                   *gorm.DB
	RegenerateReminders  func(tx *gorm.DB, user User) error
	NotifyShopsOfRemoval func(tx *gorm.DB, userID entity.ID) error
}

// Update applies patch to the user userID and their session sessionID, and returns the user.
func (s *Service) Update(ctx context.Context, userID, sessionID entity.ID, patch Patch) (User, error) {
	if err := patch.validateDevice(); err != nil {
		return User{}, err
	}
	columns, err := patch.toUserColumns()
	if err != nil {
		return User{}, err
	}

	var user User
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if user, err = updateUser(tx, userID, columns); err != nil {
			return err
		}
		if patch.PushToken != nil {
			if err := moveDeviceToken(tx, sessionID, *patch.PushToken, *patch.PushPlatform); err != nil {
				return err
			}
		}
		if patch.RemindersEnabled != nil || patch.ReminderLeadDays != nil {
			return s.RegenerateReminders(tx, user)
		}
		return nil
	})
	return user, err
}

// Delete removes the user userID. Foreign keys remove their sessions, vehicles, reminders, bookings
// and notifications, and anonymise their reviews.
func (s *Service) Delete(ctx context.Context, userID entity.ID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := LockUser(tx, userID)
		if err != nil {
			return err
		}
		if err := s.NotifyShopsOfRemoval(tx, userID); err != nil {
			return err
		}
		if err := tx.Delete(&user).Error; err != nil {
			return fmt.Errorf("delete user %s: %w", userID, err)
		}
		return nil
	})
}

// LockUser reads the signed-in user userID and serialises changes to their data until tx ends.
// Other transactions can still insert rows that reference the user.
func LockUser(tx *gorm.DB, userID entity.ID) (User, error) {
	var user User
	err := tx.Clauses(postgres.ForNoKeyUpdate).Where("id = ?", userID).Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return User{}, apperror.ErrUnauthenticated // The account was deleted during the request.
	}
	if err != nil {
		return User{}, fmt.Errorf("lock user %s: %w", userID, err)
	}
	return user, nil
}

// FindOrCreateUser returns the user with newUser's email, inserting newUser if there is none.
func FindOrCreateUser(tx *gorm.DB, newUser User) (User, error) {
	// The assignment changes nothing, but makes RETURNING yield the existing row.
	keepExisting := clause.OnConflict{Columns: []clause.Column{{Name: "email"}}, DoUpdates: clause.AssignmentColumns([]string{"email"})}
	if err := tx.Clauses(keepExisting, clause.Returning{}).Create(&newUser).Error; err != nil {
		return User{}, fmt.Errorf("find or create user: %w", err)
	}
	return newUser, nil
}

func updateUser(tx *gorm.DB, userID entity.ID, columns map[string]any) (User, error) {
	user, err := LockUser(tx, userID)
	if err != nil || len(columns) == 0 {
		return user, err
	}
	err = tx.Model(&user).Clauses(clause.Returning{}).Updates(columns).Error
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return User{}, apperror.NewInvalidField("defaultAreaId", "invalid_value")
	}
	if err != nil {
		return User{}, fmt.Errorf("update user %s: %w", userID, err)
	}
	return user, nil
}
