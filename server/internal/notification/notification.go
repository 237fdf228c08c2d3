// Package notification keeps each user's inbox and pushes its rows to their phones.
package notification

import (
	"time"

	"github.com/google/uuid"

	"machipit/server/internal/account"
	"machipit/server/internal/entity"
	"machipit/server/internal/locale"
)

// Kind is the event that a notification reports.
type Kind string

// The kinds of notification.
const (
	KindInspectionReminder Kind = "inspection_reminder"
	KindBookingRequested   Kind = "booking_requested"
	KindBookingConfirmed   Kind = "booking_confirmed"
	KindBookingDeclined    Kind = "booking_declined"
	KindBookingCancelled   Kind = "booking_cancelled"
	KindBookingCompleted   Kind = "booking_completed"
	KindBookingRemoved     Kind = "booking_removed"
)

// Notification is one inbox row, in its recipient's language.
type Notification struct {
	ID        entity.ID
	UserID    entity.ID
	Kind      Kind
	BookingID *entity.ID
	VehicleID *uuid.UUID
	Title     string
	Body      string
	Read      bool
	CreatedAt time.Time
}

// Message is a notification that has no recipient yet.
type Message struct {
	Kind      Kind
	BookingID *entity.ID
	VehicleID *uuid.UUID
	Render    func(locale.Language) (title, body string)
}

// New returns the unsaved inbox row of message for recipient.
func New(recipient account.User, message Message, now time.Time) Notification {
	title, body := message.Render(recipient.Language)
	return Notification{
		UserID:    recipient.ID,
		Kind:      message.Kind,
		BookingID: message.BookingID,
		VehicleID: message.VehicleID,
		Title:     title,
		Body:      body,
		CreatedAt: now,
	}
}
