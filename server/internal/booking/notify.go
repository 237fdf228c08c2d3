package booking

import (
	"fmt"

	"gorm.io/gorm"

	"machipit/server/internal/account"
	"machipit/server/internal/catalog"
	"machipit/server/internal/entity"
	"machipit/server/internal/locale"
	"machipit/server/internal/notification"
)

var notificationKindByStatus = map[Status]notification.Kind{
	Requested: notification.KindBookingRequested,
	Confirmed: notification.KindBookingConfirmed,
	Declined:  notification.KindBookingDeclined,
	Cancelled: notification.KindBookingCancelled,
	Completed: notification.KindBookingCompleted,
}

// NotifyShopsOfRemoval tells shops about the new and confirmed bookings that deleting the account
// userID removes from their inboxes. Call it in the deletion's transaction tx, after
// account.LockUser and before deleting the user.
func (s *Service) NotifyShopsOfRemoval(tx *gorm.DB, userID entity.ID) error {
	var removed []Booking
	err := tx.Where("user_id = ? AND NOT (?)", userID, ViewClosed.buildCondition(s.Clock.Now())).Order("id").Find(&removed).Error
	if err != nil {
		return fmt.Errorf("find open bookings of user %s: %w", userID, err)
	}
	for _, subject := range removed {
		message := newMessage(notification.KindBookingRemoved, subject)
		if err := s.notifyStaff(tx, subject.ShopID, message); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) notifyStaff(tx *gorm.DB, shopID entity.ID, message notification.Message) error {
	var staffIDs []entity.ID
	if err := tx.Model(&account.User{}).Where("shop_id = ?", shopID).Pluck("id", &staffIDs).Error; err != nil {
		return fmt.Errorf("find staff of shop %s: %w", shopID, err)
	}
	return s.Notifications.Send(tx, message, staffIDs...)
}

// newStatusMessage announces that subject has entered its current status.
func newStatusMessage(subject Booking) notification.Message {
	message := newMessage(notificationKindByStatus[subject.Status], subject)
	message.BookingID = &subject.ID
	return message
}

// newMessage omits the customer's name, phone and plate, since the staff's inbox outlives the customer's account.
func newMessage(kind notification.Kind, subject Booking) notification.Message {
	slot := subject.PreferredSlots[0]
	if subject.ConfirmedSlot != nil {
		slot = *subject.ConfirmedSlot
	}
	return notification.Message{Kind: kind, Render: func(language locale.Language) (title, body string) {
		params := map[string]any{
			"Shop":          subject.Shop.Name,
			"Service":       language.Translate("booking.service."+string(subject.Service), nil),
			"Make":          catalog.ResolveMake(subject.VehicleSnapshot.Make),
			"Model":         catalog.ResolveModel(subject.VehicleSnapshot.Model),
			"Slot":          language.FormatSlot(slot),
			"ShopMessage":   subject.ShopMessage,
			"DeclineReason": subject.DeclineReason,
		}
		return language.Translate(string(kind)+".title", params), language.Translate(string(kind)+".body", params)
	}}
}
