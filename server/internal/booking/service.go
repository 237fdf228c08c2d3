package booking

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"machipit/server/internal/account"
	"machipit/server/internal/clock"
	"machipit/server/internal/entity"
	"machipit/server/internal/notification"
	"machipit/server/internal/postgres"
)

// Service creates bookings and applies their transitions.
type Service struct {
	DB            *gorm.DB
	Clock         clock.Clock
	Notifications *notification.Service
}

// Update applies user's change to the booking bookingID and notifies the other party.
func (s *Service) Update(ctx context.Context, user account.User, bookingID entity.ID, change Change) (Booking, error) {
	var result Booking
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		current, owner, err := lockBooking(tx, user, bookingID)
		if err != nil {
			return err
		}
		actor := Staff
		if user.ID == owner.ID {
			actor = Owner
		}
		next, err := ApplyChange(current, actor, change, s.Clock.Now())
		if err != nil {
			return err
		}
		if err := saveStatus(tx, next); err != nil {
			return err
		}
		if result, err = s.getBooking(tx, user, bookingID); err != nil {
			return err
		}
		if actor == Owner {
			return s.notifyStaff(tx, result.ShopID, newStatusMessage(result))
		}
		return s.Notifications.Send(tx, newStatusMessage(result), owner.ID)
	})
	return result, err
}

// lockBooking locks the owner and then the booking. Account deletion uses the same order, so the two cannot deadlock.
func lockBooking(tx *gorm.DB, user account.User, bookingID entity.ID) (locked Booking, owner account.User, err error) {
	ownerID := tx.Model(&Booking{}).Select("user_id").Where("id = ?", bookingID).Where(isVisibleTo(user))
	if err := tx.Clauses(postgres.ForKeyShare).Take(&owner, "id = (?)", ownerID).Error; err != nil {
		return Booking{}, account.User{}, fmt.Errorf("lock owner of booking %s: %w", bookingID, err)
	}
	if err := tx.Clauses(postgres.ForNoKeyUpdate).Take(&locked, "id = ?", bookingID).Error; err != nil {
		return Booking{}, account.User{}, fmt.Errorf("lock booking %s: %w", bookingID, err)
	}
	return locked, owner, nil
}

func saveStatus(tx *gorm.DB, next Booking) error {
	err := tx.Model(&Booking{}).Where("id = ?", next.ID).Updates(map[string]any{
		"status":         next.Status,
		"confirmed_slot": next.ConfirmedSlot,
		"confirmed_at":   next.ConfirmedAt,
		"shop_message":   next.ShopMessage,
		"decline_reason": next.DeclineReason,
		"updated_at":     next.UpdatedAt,
	}).Error
	if err != nil {
		return fmt.Errorf("update booking %s: %w", next.ID, err)
	}
	return nil
}
