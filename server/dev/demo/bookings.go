package demo

import (
	"context"
	"fmt"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"machipit/server/internal/account"
	"machipit/server/internal/booking"
	"machipit/server/internal/clock"
	"machipit/server/internal/coupon"
	"machipit/server/internal/worktype"
)

// slotHours lie within the opening hours of every schedule in schedules.json.
var slotHours = []int{10, 14, 16}

// bookingTemplate is a booking and the Status in which it ends.
type bookingTemplate struct {
	ShopName          string
	Service           worktype.Purpose
	Category          *worktype.Category
	CouponCode        string
	Note              string
	RequestedHoursAgo float64
	SlotInDays        int // The slots are on the first three open days from this one.
	Status            booking.Status
	ShopMessage       string
	DeclineReason     string
	ReviewRating      int
	ReviewText        string
}

// addBookingEvents adds the request and each later step. A shop answers on its next open day, and confirms the second slot.
func (s *seeder) addBookingEvents(replay *history, template bookingTemplate, customer account.User, vehicleID uuid.UUID) error {
	target := s.getShop(template.ShopName)
	request, err := s.buildRequest(template, target, customer, vehicleID)
	if err != nil {
		return err
	}
	requestedAt := s.now.Add(-time.Duration(template.RequestedHoursAgo * float64(time.Hour)))
	answeredAt := target.listSlots(clock.DateInJapan(requestedAt).AddDays(1))[0].Add(5 * time.Minute)
	confirmedSlot := request.PreferredSlots[1]

	var created booking.Booking
	replay.addEvent(requestedAt, func(ctx context.Context) (err error) {
		created, err = replay.bookings.Create(ctx, customer.ID, request)
		return err
	})
	addChange := func(occursAt time.Time, actor account.User, change booking.Change) {
		replay.addEvent(occursAt, func(ctx context.Context) error {
			_, err := replay.bookings.Update(ctx, actor, created.ID, change)
			return err
		})
	}
	confirmation := booking.Change{Status: booking.Confirmed, ConfirmedSlot: &confirmedSlot, ShopMessage: template.ShopMessage}
	switch template.Status {
	case booking.Confirmed:
		addChange(answeredAt, *target.staff, confirmation)
	case booking.Declined:
		addChange(answeredAt, *target.staff, booking.Change{Status: booking.Declined, DeclineReason: template.DeclineReason})
	case booking.Cancelled:
		addChange(answeredAt, customer, booking.Change{Status: booking.Cancelled})
	case booking.Completed:
		addChange(answeredAt, *target.staff, confirmation)
		addChange(confirmedSlot.Add(2*time.Hour), *target.staff, booking.Change{Status: booking.Completed})
	}
	if template.ReviewText != "" {
		replay.addEvent(confirmedSlot.Add(6*time.Hour), func(ctx context.Context) error {
			_, err := replay.reviews.Create(ctx, customer.ID, created.ID, template.ReviewRating, template.ReviewText)
			return err
		})
	}
	return nil
}

func (s *seeder) buildRequest(template bookingTemplate, target demoShop, customer account.User, vehicleID uuid.UUID) (booking.Request, error) {
	request := booking.Request{
		ShopID:         target.ID,
		VehicleID:      vehicleID,
		Service:        template.Service,
		Category:       template.Category,
		PreferredSlots: target.listSlots(s.today.AddDays(template.SlotInDays)),
		Note:           template.Note,
		ContactName:    customer.DisplayName,
		ContactPhone:   customer.Phone,
	}
	if template.CouponCode != "" {
		var attached coupon.Coupon
		if err := s.tx.Take(&attached, "shop_id = ? AND code = ?", target.ID, template.CouponCode).Error; err != nil {
			return booking.Request{}, fmt.Errorf("get coupon %s of %s: %w", template.CouponCode, target.Name, err)
		}
		request.CouponID = &attached.ID
	}
	return request, nil
}

// listSlots returns one slot on each of the shop's first three open days from date on.
func (d demoShop) listSlots(date civil.Date) booking.Slots {
	var slots booking.Slots
	for ; len(slots) < len(slotHours); date = date.AddDays(1) {
		if d.isOpenOn(date) {
			slots = append(slots, civil.DateTime{Date: date, Time: civil.Time{Hour: slotHours[len(slots)]}}.In(clock.Japan))
		}
	}
	return slots
}
