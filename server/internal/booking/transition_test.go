package booking_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/booking"
	"machipit/server/internal/clock"
)

var (
	slot       = time.Date(2027, time.February, 10, 15, 0, 0, 0, clock.Japan)
	weekBefore = slot.AddDate(0, 0, -7)
)

func buildBooking(status booking.Status) booking.Booking {
	built := booking.Booking{Status: status, PreferredSlots: booking.Slots{slot.AddDate(0, 0, -1), slot, slot.AddDate(0, 0, 1)}}
	if status == booking.Confirmed || status == booking.Completed {
		built.ConfirmedSlot = &slot
	}
	return built
}

// getOutcome returns the resulting status, or the code of the refusal.
func getOutcome(from, to booking.Status, actor booking.Actor, now time.Time) string {
	change := booking.Change{Status: to, ConfirmedSlot: &slot, DeclineReason: "Fully booked"}
	next, err := booking.ApplyChange(buildBooking(from), actor, change, now)
	if err != nil {
		return err.Error()
	}
	return string(next.Status)
}

func TestApplyChangeOverStatusActorAndTime(t *testing.T) {
	const tooLate, tooEarly, passed = "cancellation_too_late", "completion_too_early", "confirmed_slot_passed"
	offsets := [5]time.Duration{-24 * time.Hour, -24*time.Hour + time.Nanosecond, -time.Nanosecond, 0, 72 * time.Hour}
	// Each permitted transition with its outcome at each offset from the slot. Any other is a conflict.
	outcomesByTransition := map[[2]booking.Status][5]string{
		{"requested", "confirmed"}: {"confirmed", "confirmed", "confirmed", passed, passed},
		{"requested", "declined"}:  {"declined", "declined", "declined", "declined", "declined"},
		{"requested", "cancelled"}: {"cancelled", "cancelled", "cancelled", "cancelled", "cancelled"},
		{"confirmed", "cancelled"}: {"cancelled", tooLate, tooLate, tooLate, tooLate},
		{"confirmed", "completed"}: {tooEarly, tooEarly, tooEarly, "completed", "completed"},
	}
	for _, from := range []booking.Status{"requested", "confirmed", "declined", "cancelled", "completed"} {
		for _, target := range []struct {
			status            booking.Status
			actor, otherActor booking.Actor
		}{
			{"confirmed", booking.Staff, booking.Owner},
			{"declined", booking.Staff, booking.Owner},
			{"completed", booking.Staff, booking.Owner},
			{"cancelled", booking.Owner, booking.Staff},
		} {
			for index, offset := range offsets {
				expected := "booking_status_conflict"
				if outcomes, isPermitted := outcomesByTransition[[2]booking.Status{from, target.status}]; isPermitted {
					expected = outcomes[index]
				}
				label := fmt.Sprintf("%s to %s at offset %s", from, target.status, offset)
				assert.Equal(t, expected, getOutcome(from, target.status, target.actor, slot.Add(offset)), label)
				assert.Equal(t, "forbidden", getOutcome(from, target.status, target.otherActor, slot.Add(offset)), label)
			}
		}
	}
}

func TestNoBookingReturnsToRequested(t *testing.T) {
	assert.Contains(t, getOutcome(booking.Confirmed, booking.Requested, booking.Staff, weekBefore), "status: invalid_value")
}

func TestIncompleteAnswerNamesItsField(t *testing.T) {
	for expected, change := range map[string]booking.Change{
		"confirmedSlot: required":         {Status: booking.Confirmed},
		"confirmedSlot: slot_not_offered": {Status: booking.Confirmed, ConfirmedSlot: new(slot.Add(time.Minute))},
		"declineReason: required":         {Status: booking.Declined, DeclineReason: " 　"},
	} {
		_, err := booking.ApplyChange(buildBooking(booking.Requested), booking.Staff, change, weekBefore)
		assert.ErrorContains(t, err, expected)
	}
}

func TestCancellationIgnoresStaffFields(t *testing.T) {
	change := booking.Change{Status: booking.Cancelled, ConfirmedSlot: &slot, ShopMessage: "Free", DeclineReason: "Closed"}

	next, err := booking.ApplyChange(buildBooking(booking.Requested), booking.Owner, change, weekBefore)

	require.NoError(t, err)
	expected := buildBooking(booking.Cancelled)
	expected.UpdatedAt = weekBefore
	assert.Equal(t, expected, next)
}
