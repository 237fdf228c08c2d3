package demo

import (
	"context"
	"fmt"
	"slices"
	"time"

	"gorm.io/gorm"

	"machipit/server/dev/fake"
	"machipit/server/internal/booking"
	"machipit/server/internal/notification"
	"machipit/server/internal/reminder"
	"machipit/server/internal/review"
	"machipit/server/internal/vehicle"
)

// history replays past events through the real services, on a clock set to each event's time.
type history struct {
	bookings  *booking.Service
	reminders *reminder.Service
	reviews   *review.Service
	vehicles  *vehicle.Service

	clock  *fake.Clock
	events []event
}

type event struct {
	occursAt time.Time
	run      func(context.Context) error
}

// newHistory returns a history whose services write in the transaction tx.
func newHistory(tx *gorm.DB, notifications notification.Service) *history {
	eventClock := &fake.Clock{}
	notifications.DB, notifications.Clock = tx, eventClock
	reminders := &reminder.Service{DB: tx, Clock: eventClock, Notifications: &notifications}
	return &history{
		bookings:  &booking.Service{DB: tx, Clock: eventClock, Notifications: &notifications},
		reminders: reminders,
		reviews:   &review.Service{DB: tx, Clock: eventClock},
		vehicles:  &vehicle.Service{DB: tx, RegenerateReminders: reminders.Regenerate},
		clock:     eventClock,
	}
}

func (h *history) addEvent(occursAt time.Time, run func(context.Context) error) {
	h.events = append(h.events, event{occursAt: occursAt, run: run})
}

// replayEvents runs the events in time order, because an inbox lists notifications by ID.
func (h *history) replayEvents(ctx context.Context) error {
	slices.SortStableFunc(h.events, func(first, second event) int { return first.occursAt.Compare(second.occursAt) })
	for _, next := range h.events {
		h.clock.Set(next.occursAt)
		if err := next.run(ctx); err != nil {
			return fmt.Errorf("replay event at %s: %w", next.occursAt, err)
		}
	}
	return nil
}
