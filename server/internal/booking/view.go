package booking

import (
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/clock"
	"machipit/server/internal/pagination"
)

// View selects and orders a list of bookings. Any value but the constants selects all, newest first.
type View string

// The owner's two views and the inbox's three. Each set partitions the bookings.
const (
	ViewUpcoming  View = "upcoming"
	ViewPast      View = "past"
	ViewNew       View = "new"
	ViewConfirmed View = "confirmed"
	ViewClosed    View = "closed"
)

func (v View) buildCondition(now time.Time) clause.Expr {
	switch v {
	case ViewUpcoming:
		return gorm.Expr("NOT ?", isPastAt(now))
	case ViewPast:
		return isPastAt(now)
	case ViewNew:
		return gorm.Expr("(status = 'requested' AND NOT ?)", isPastAt(now))
	case ViewConfirmed:
		return gorm.Expr("(status = 'confirmed')")
	case ViewClosed:
		return gorm.Expr("NOT (? OR ?)", ViewNew.buildCondition(now), ViewConfirmed.buildCondition(now))
	default:
		return gorm.Expr("true")
	}
}

// getOrder puts first the next visit, the latest past visit, or the request that has waited longest.
func (v View) getOrder() pagination.TimeOrder[Booking] {
	switch v {
	case ViewUpcoming, ViewConfirmed:
		return pagination.TimeOrder[Booking]{Column: "scheduled_at", GetKey: getScheduleKey}
	case ViewPast, ViewClosed:
		return pagination.TimeOrder[Booking]{Column: "scheduled_at", GetKey: getScheduleKey, Descending: true}
	case ViewNew:
		return pagination.TimeOrder[Booking]{Column: "created_at", GetKey: getCreationKey}
	default:
		return pagination.TimeOrder[Booking]{Column: "created_at", GetKey: getCreationKey, Descending: true}
	}
}

func getScheduleKey(row Booking) pagination.TimeKey {
	return pagination.TimeKey{Time: row.ScheduledAt, ID: row.ID}
}

func getCreationKey(row Booking) pagination.TimeKey {
	return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
}

// isPastAt returns the SQL for Booking.IsPast: a final status, a request whose slots have all
// passed, or a confirmation for a day that is over in Japan.
func isPastAt(now time.Time) clause.Expr {
	startOfToday := clock.DateInJapan(now).In(clock.Japan)
	return gorm.Expr(`(CASE status
		WHEN 'requested' THEN ? >= ALL (preferred_slots)
		WHEN 'confirmed' THEN confirmed_slot < ?
		ELSE true END)`, now, startOfToday)
}
