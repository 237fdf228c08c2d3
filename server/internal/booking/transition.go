package booking

import (
	"slices"
	"strings"
	"time"

	"machipit/server/internal/apperror"
)

// Actor is the party that changes a booking.
type Actor string

// The two parties of a booking.
const (
	Owner Actor = "owner"
	Staff Actor = "staff"
)

// Change asks for a new status. Only the fields that belong to that status are read.
type Change struct {
	Status        Status
	ConfirmedSlot *time.Time
	ShopMessage   string
	DeclineReason string
}

var (
	errStatusConflict      = apperror.New(apperror.Conflict, "booking_status_conflict")
	errCancellationTooLate = apperror.New(apperror.Refused, "cancellation_too_late")
	errSlotPassed          = apperror.New(apperror.Refused, "confirmed_slot_passed")
	errCompletionTooEarly  = apperror.New(apperror.Refused, "completion_too_early")
)

var ruleByTargetStatus = map[Status]struct {
	actor Actor
	from  []Status
}{
	Confirmed: {Staff, []Status{Requested}},
	Declined:  {Staff, []Status{Requested}},
	Completed: {Staff, []Status{Confirmed}},
	Cancelled: {Owner, []Status{Requested, Confirmed}},
}

// ApplyChange is the state machine. It returns the booking after actor's change at now, or the refusal.
func ApplyChange(current Booking, actor Actor, change Change, now time.Time) (Booking, error) {
	rule, found := ruleByTargetStatus[change.Status]
	switch {
	case !found:
		return Booking{}, apperror.NewInvalidField("status", "invalid_value")
	case actor != rule.actor:
		return Booking{}, apperror.ErrForbidden
	case !slices.Contains(rule.from, current.Status):
		return Booking{}, errStatusConflict
	}

	next := current
	next.Status, next.UpdatedAt = change.Status, now
	switch change.Status {
	case Confirmed:
		if err := validateConfirmedSlot(change.ConfirmedSlot, current.PreferredSlots, now); err != nil {
			return Booking{}, err
		}
		next.ConfirmedSlot, next.ConfirmedAt = change.ConfirmedSlot, &now
		next.ShopMessage = strings.TrimSpace(change.ShopMessage)
	case Declined:
		next.DeclineReason = strings.TrimSpace(change.DeclineReason)
		if next.DeclineReason == "" {
			return Booking{}, apperror.NewInvalidField("declineReason", "required")
		}
	case Completed:
		if now.Before(*current.ConfirmedSlot) {
			return Booking{}, errCompletionTooEarly
		}
	case Cancelled:
		if deadline := current.CancelDeadline(); deadline != nil && now.After(*deadline) {
			return Booking{}, errCancellationTooLate
		}
	}
	return next, nil
}

func validateConfirmedSlot(slot *time.Time, preferredSlots Slots, now time.Time) error {
	switch {
	case slot == nil:
		return apperror.NewInvalidField("confirmedSlot", "required")
	case !preferredSlots.contains(*slot):
		return apperror.NewInvalidField("confirmedSlot", "slot_not_offered")
	case !slot.After(now):
		return errSlotPassed
	}
	return nil
}
