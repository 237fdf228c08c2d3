package reminder

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"machipit/server/internal/account"
	"machipit/server/internal/clock"
	"machipit/server/internal/notification"
	"machipit/server/internal/postgres"
	"machipit/server/internal/vehicle"
)

const sweepBatchSize = 250

type dueVehicle struct {
	vehicle.Vehicle
	User account.User
}

func (dueVehicle) TableName() string { return "vehicles" }

// SendDue turns every due reminder into a notification. Any number of instances can call it at once.
// Reminders of one vehicle that became due during downtime would read the same, so they share one.
func (s *Service) SendDue(ctx context.Context) error {
	for {
		var vehicles []dueVehicle
		err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
			now := s.Clock.Now()
			if vehicles, err = lockDueVehicles(tx, now); err != nil || len(vehicles) == 0 {
				return err
			}
			return s.notifyOwners(tx, vehicles, now)
		})
		if err != nil || len(vehicles) == 0 {
			return err
		}
	}
}

// lockDueVehicles locks a batch of vehicles and their owners. It leaves those that a request or
// another instance has locked to a later sweep, so it cannot deadlock with a deletion.
func lockDueVehicles(tx *gorm.DB, now time.Time) ([]dueVehicle, error) {
	var vehicles []dueVehicle
	err := tx.InnerJoins("User").
		Where("vehicles.id IN (SELECT vehicle_id FROM reminders WHERE NOT sent AND fire_at <= ?)", now).
		Clauses(postgres.SkipLocked(postgres.ForNoKeyUpdate)).
		Limit(sweepBatchSize).
		Find(&vehicles).Error
	if err != nil {
		return nil, fmt.Errorf("lock vehicles with due reminders: %w", err)
	}
	return vehicles, nil
}

func (s *Service) notifyOwners(tx *gorm.DB, vehicles []dueVehicle, now time.Time) error {
	vehicleIDs := make([]uuid.UUID, len(vehicles))
	for index, due := range vehicles {
		vehicleIDs[index] = due.ID
	}
	// Another sweep may have committed just before the locks were taken, so only updated rows count.
	var updatedVehicleIDs []uuid.UUID
	err := tx.Raw("UPDATE reminders SET sent = true WHERE vehicle_id IN ? AND NOT sent AND fire_at <= ? RETURNING vehicle_id", vehicleIDs, now).
		Find(&updatedVehicleIDs).Error
	if err != nil {
		return fmt.Errorf("mark reminders of %d vehicles as sent: %w", len(vehicles), err)
	}

	var rows []notification.Notification
	for _, due := range vehicles {
		if slices.Contains(updatedVehicleIDs, due.ID) {
			rows = append(rows, notification.New(due.User, newMessage(due.Vehicle, clock.DateInJapan(now)), now))
		}
	}
	return s.Notifications.SendBatch(tx, rows)
}
