package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"machipit/server/internal/account"
	"machipit/server/internal/clock"
	"machipit/server/internal/locale"
	"machipit/server/internal/notification"
	"machipit/server/internal/vehicle"
)

const (
	historyDayCount = 70
	unreadPeriod    = 3 * day
)

// customerTemplate is an account with vehicles and bookings. The test logins are two of them.
type customerTemplate struct {
	Email       string
	DisplayName string
	Phone       string
	Vehicles    []vehicleTemplate
}

type vehicleTemplate struct {
	vehicle.Description
	DueInDays int
	Bookings  []bookingTemplate
}

func (s *seeder) insertCustomers(ctx context.Context) error {
	replay := newHistory(s.tx, *s.services.Notifications)
	startedAt := s.today.AddDays(-historyDayCount).In(clock.Japan)
	for _, template := range s.data.customers {
		if err := s.addCustomerEvents(replay, template, startedAt); err != nil {
			return fmt.Errorf("customer %s: %w", template.Email, err)
		}
	}
	for sweptAt := startedAt.Add(9 * time.Hour); sweptAt.Before(s.now); sweptAt = sweptAt.Add(day) {
		replay.addEvent(sweptAt, replay.reminders.SendDue)
	}
	if err := replay.replayEvents(ctx); err != nil {
		return err
	}
	return s.tx.Model(&notification.Notification{}).Where("created_at < ?", s.now.Add(-unreadPeriod)).Update("read", true).Error
}

func (s *seeder) addCustomerEvents(replay *history, template customerTemplate, signedUpAt time.Time) error {
	var customer account.User
	// The staff login already has a row.
	err := s.tx.Where("email = ?", template.Email).
		Attrs(account.NewUser(template.Email, locale.English, signedUpAt)).
		Assign(map[string]any{"display_name": template.DisplayName, "phone": template.Phone}).
		FirstOrCreate(&customer).Error
	if err != nil {
		return err
	}
	for _, owned := range template.Vehicles {
		row := vehicle.Vehicle{
			Description:   owned.Description,
			ID:            uuid.NewSHA1(uuid.Nil, []byte(owned.Plate)),
			UserID:        customer.ID,
			InspectionDue: s.today.AddDays(owned.DueInDays),
		}
		replay.addEvent(signedUpAt, func(ctx context.Context) error {
			_, err := replay.vehicles.Save(ctx, row)
			return err
		})
		for _, planned := range owned.Bookings {
			if err := s.addBookingEvents(replay, planned, customer, row.ID); err != nil {
				return err
			}
		}
	}
	return nil
}
