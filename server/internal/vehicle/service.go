package vehicle

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/account"
	"machipit/server/internal/apperror"
	"machipit/server/internal/entity"
	"machipit/server/internal/postgres"
)

const maxVehiclesPerUser = 20

var errTooManyVehicles = &apperror.Error{Kind: apperror.Refused, Code: "too_many_vehicles", Params: apperror.Params{"Limit": maxVehiclesPerUser}}

// Service stores users' vehicles.
type Service struct {
	DB *gorm.DB
	// RegenerateReminders runs in the transaction that holds the owner's row lock.
	RegenerateReminders func(tx *gorm.DB, owner account.User) error
}

// List returns all of userID's vehicles, earliest due date first.
func (s *Service) List(ctx context.Context, userID entity.ID) ([]Vehicle, error) {
	var vehicles []Vehicle
	if err := s.DB.WithContext(ctx).Where("user_id = ?", userID).Order("inspection_due, id").Find(&vehicles).Error; err != nil {
		return nil, fmt.Errorf("list vehicles of user %s: %w", userID, err)
	}
	return vehicles, nil
}

// Save creates or replaces vehicle, regenerates its owner's reminders and returns it as stored.
func (s *Service) Save(ctx context.Context, vehicle Vehicle) (Vehicle, error) {
	vehicle = vehicle.normalize()
	if err := vehicle.validate(); err != nil {
		return Vehicle{}, err
	}
	return vehicle, s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := account.LockUser(tx, vehicle.UserID)
		if err != nil {
			return err
		}
		if err := checkVehicleLimit(tx, vehicle); err != nil {
			return err
		}
		if err := upsertVehicle(tx, vehicle); err != nil {
			return err
		}
		return s.RegenerateReminders(tx, owner)
	})
}

// Delete removes userID's vehicle vehicleID and its reminders. Bookings keep their snapshot of it.
func (s *Service) Delete(ctx context.Context, userID entity.ID, vehicleID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := account.LockUser(tx, userID); err != nil {
			return err
		}
		result := tx.Where("id = ? AND user_id = ?", vehicleID, userID).Delete(&Vehicle{})
		if err := postgres.RequireAffectedRows(result); err != nil {
			return fmt.Errorf("delete vehicle %s: %w", vehicleID, err)
		}
		return nil
	})
}

func checkVehicleLimit(tx *gorm.DB, vehicle Vehicle) error {
	var otherCount int64
	if err := tx.Model(&Vehicle{}).Where("user_id = ? AND id <> ?", vehicle.UserID, vehicle.ID).Count(&otherCount).Error; err != nil {
		return fmt.Errorf("count vehicles of user %s: %w", vehicle.UserID, err)
	}
	if otherCount >= maxVehiclesPerUser {
		return errTooManyVehicles
	}
	return nil
}

// upsertVehicle returns gorm.ErrRecordNotFound if the ID belongs to another user's vehicle.
func upsertVehicle(tx *gorm.DB, vehicle Vehicle) error {
	result := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "id"}},
		DoUpdates: clause.AssignmentColumns([]string{"make", "model", "year", "plate", "inspection_due"}),
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("vehicles.user_id = excluded.user_id")}},
	}).Create(&vehicle)
	if err := postgres.RequireAffectedRows(result); err != nil {
		return fmt.Errorf("store vehicle %s: %w", vehicle.ID, err)
	}
	return nil
}
