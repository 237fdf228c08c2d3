package booking

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"machipit/server/internal/account"
	"machipit/server/internal/apperror"
	"machipit/server/internal/coupon"
	"machipit/server/internal/entity"
	"machipit/server/internal/vehicle"
)

// Create books request for the user ownerID and notifies the shop. A repeated IdempotencyKey
// returns the booking that the key first created.
func (s *Service) Create(ctx context.Context, ownerID entity.ID, request Request) (Booking, error) {
	var result Booking
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock makes the owner's concurrent requests wait, and then see this booking.
		owner, err := account.LockUser(tx, ownerID)
		if err != nil {
			return err
		}
		bookingID, err := s.findOrInsertBooking(tx, owner, request.normalize())
		if err != nil {
			return err
		}
		result, err = s.getBooking(tx, owner, bookingID)
		return err
	})
	return result, err
}

func (s *Service) findOrInsertBooking(tx *gorm.DB, owner account.User, request Request) (entity.ID, error) {
	if request.IdempotencyKey == nil {
		return s.insertBooking(tx, owner, request)
	}

	var existing Booking
	err := tx.Take(&existing, "user_id = ? AND idempotency_key = ?", owner.ID, *request.IdempotencyKey).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return s.insertBooking(tx, owner, request)
	case err != nil:
		return 0, fmt.Errorf("find booking by idempotency key: %w", err)
	case !request.matchesBooking(existing):
		return 0, &apperror.Error{Kind: apperror.Conflict, Code: "idempotency_key_reused", Params: apperror.Params{"BookingID": existing.ID}}
	}
	return existing.ID, nil
}

func (s *Service) insertBooking(tx *gorm.DB, owner account.User, request Request) (entity.ID, error) {
	created, err := buildBooking(tx, owner, request, s.Clock.Now())
	if err != nil {
		return 0, err
	}
	if err := checkRequestLimit(tx, owner.ID, created.CreatedAt); err != nil {
		return 0, err
	}
	if err := tx.Create(&created).Error; err != nil {
		return 0, fmt.Errorf("insert booking at shop %s: %w", request.ShopID, err)
	}
	if err := saveContact(tx, owner, request); err != nil {
		return 0, err
	}
	return created.ID, s.notifyStaff(tx, created.ShopID, newStatusMessage(created))
}

// buildBooking validates request and returns its unsaved booking.
func buildBooking(tx *gorm.DB, owner account.User, request Request, now time.Time) (Booking, error) {
	if err := request.validateFields(now); err != nil {
		return Booking{}, err
	}
	built := Booking{
		UserID:         owner.ID,
		ShopID:         request.ShopID,
		VehicleID:      &request.VehicleID,
		Service:        request.Service,
		Category:       request.Category,
		CouponID:       request.CouponID,
		PreferredSlots: request.PreferredSlots,
		Note:           request.Note,
		ContactName:    request.ContactName,
		ContactPhone:   request.ContactPhone,
		Status:         Requested,
		IdempotencyKey: request.IdempotencyKey,
		CreatedAt:      now,
		UpdatedAt:      now,
	}
	err := tx.Take(&built.Shop, "id = ?", request.ShopID).Error
	if err != nil {
		return Booking{}, fmt.Errorf("get shop %s: %w", request.ShopID, err)
	}
	if err := request.validateShop(built.Shop, owner); err != nil {
		return Booking{}, err
	}
	if built.VehicleSnapshot, err = loadVehicleSnapshot(tx, owner.ID, request); err != nil {
		return Booking{}, err
	}
	if built.CouponSnapshot, err = loadCouponSnapshot(tx, request); err != nil {
		return Booking{}, err
	}
	return built, nil
}

func loadVehicleSnapshot(tx *gorm.DB, ownerID entity.ID, request Request) (vehicle.Description, error) {
	var owned vehicle.Vehicle
	err := tx.Take(&owned, "id = ? AND user_id = ?", request.VehicleID, ownerID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return vehicle.Description{}, apperror.NewInvalidField("vehicleId", "vehicle_not_saved")
	}
	if err != nil {
		return vehicle.Description{}, fmt.Errorf("get vehicle %s: %w", request.VehicleID, err)
	}
	return owned.Description, nil
}

func loadCouponSnapshot(tx *gorm.DB, request Request) (*coupon.Offer, error) {
	if request.CouponID == nil {
		return nil, nil
	}
	var attached coupon.Coupon
	err := tx.Take(&attached, "id = ?", *request.CouponID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, errCouponUnavailable
	}
	if err != nil {
		return nil, fmt.Errorf("get coupon %s: %w", request.CouponID, err)
	}
	return &attached.Offer, request.validateCoupon(attached)
}

// saveContact prefills the owner's next form. A field left blank keeps the account's value.
func saveContact(tx *gorm.DB, owner account.User, request Request) error {
	err := tx.Model(&account.User{}).Where("id = ?", owner.ID).Updates(map[string]any{
		"display_name": cmp.Or(request.ContactName, owner.DisplayName),
		"phone":        cmp.Or(request.ContactPhone, owner.Phone),
	}).Error
	if err != nil {
		return fmt.Errorf("save contact of user %s: %w", owner.ID, err)
	}
	return nil
}
