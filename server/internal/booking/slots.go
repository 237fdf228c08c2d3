package booking

import (
	"database/sql/driver"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5/pgtype"

	"machipit/server/internal/apperror"
)

const maxSlotAdvance = 90 * 24 * time.Hour

// Slots holds the preferred times of a booking, first choice first. It is a timestamptz[] column.
type Slots []time.Time

// contains reports whether instant is one of the slots, in any time zone.
func (s Slots) contains(instant time.Time) bool {
	return slices.ContainsFunc(s, func(slot time.Time) bool { return isSameSlot(slot, instant) })
}

// isSameSlot compares at the precision that PostgreSQL stores.
func isSameSlot(first, second time.Time) bool {
	return first.UnixMicro() == second.UnixMicro()
}

// validate returns an error for each slot that is past, over 90 days ahead or equal to an earlier choice.
func (s Slots) validate(now time.Time) (failures apperror.FieldErrors) {
	for index, slot := range s {
		field := fmt.Sprintf("preferredSlots.%d", index)
		switch {
		case !slot.After(now):
			failures.Add(field, "slot_in_past")
		case slot.After(now.Add(maxSlotAdvance)):
			failures.Add(field, "slot_too_far_ahead")
		case s[:index].contains(slot):
			failures.Add(field, "slot_duplicate")
		}
	}
	return failures
}

// GormDataType tells GORM that the field is a column, not an association.
func (Slots) GormDataType() string {
	return "timestamptz[]"
}

// Value implements driver.Valuer.
func (s Slots) Value() (driver.Value, error) {
	literal, err := pgtype.NewMap().Encode(pgtype.TimestamptzArrayOID, pgtype.TextFormatCode, []time.Time(s), nil)
	return string(literal), err
}

// Scan implements sql.Scanner.
func (s *Slots) Scan(source any) error {
	return pgtype.NewMap().SQLScanner((*[]time.Time)(s)).Scan(source)
}
