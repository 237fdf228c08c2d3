// Package booking holds booking requests and the rules that move them between statuses.
package booking

import (
	"time"

	"github.com/google/uuid"

	"machipit/server/internal/coupon"
	"machipit/server/internal/entity"
	"machipit/server/internal/postgres"
	"machipit/server/internal/shop"
	"machipit/server/internal/vehicle"
	"machipit/server/internal/worktype"
)

// Status is a booking's state.
type Status string

// The statuses. Requested and Confirmed are open; the others are final.
const (
	Requested Status = "requested"
	Confirmed Status = "confirmed"
	Declined  Status = "declined"
	Cancelled Status = "cancelled"
	Completed Status = "completed"
)

const cancellationNotice = 24 * time.Hour

// Booking is an owner's request for a service. Its snapshots outlive the vehicle and the coupon.
type Booking struct {
	ID              entity.ID
	UserID          entity.ID
	ShopID          entity.ID
	Shop            shop.Shop `gorm:"->"`
	VehicleID       *uuid.UUID
	VehicleSnapshot vehicle.Description `gorm:"serializer:json"`
	Service         worktype.Purpose
	Category        *worktype.Category
	CouponID        *entity.ID
	CouponSnapshot  *coupon.Offer `gorm:"serializer:json"`
	PreferredSlots  Slots
	ConfirmedSlot   *time.Time
	Note            string
	ContactName     string
	ContactPhone    string
	Status          Status
	DeclineReason   string
	ShopMessage     string
	IdempotencyKey  *string
	CreatedAt       time.Time
	ConfirmedAt     *time.Time
	UpdatedAt       time.Time

	// The database computes the fields below when Service reads a booking.
	ScheduledAt       time.Time               `gorm:"->"` // ConfirmedSlot, or else the first preferred slot.
	IsPast            bool                    `gorm:"->"`
	ReviewRating      *int                    `gorm:"->"`
	SlotBookingCounts postgres.JSONArray[int] `gorm:"->"` // Empty unless staff read a requested booking.
}

// CancelDeadline returns the last instant at which a confirmed booking can be cancelled, or nil in any other status.
func (b Booking) CancelDeadline() *time.Time {
	if b.Status != Confirmed {
		return nil
	}
	return new(b.ConfirmedSlot.Add(-cancellationNotice))
}
