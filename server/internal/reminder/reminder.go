// Package reminder schedules and sends the notices ahead of a vehicle's inspection due date.
package reminder

import (
	"time"

	"github.com/google/uuid"

	"machipit/server/internal/clock"
	"machipit/server/internal/entity"
	"machipit/server/internal/vehicle"
)

// fireTimeOfDay is 09:00 in Japan.
const fireTimeOfDay = 9 * time.Hour

// Reminder is one notice, LeadDays before a vehicle's inspection is due.
type Reminder struct {
	ID        entity.ID
	VehicleID uuid.UUID
	LeadDays  int
	FireAt    time.Time
	Sent      bool
}

// buildSchedule returns an unsaved reminder for each vehicle and lead day, past ones included.
func buildSchedule(vehicles []vehicle.Vehicle, leadDays []int) []Reminder {
	var schedule []Reminder
	for _, car := range vehicles {
		for _, dayCount := range leadDays {
			fireAt := car.InspectionDue.AddDays(-dayCount).In(clock.Japan).Add(fireTimeOfDay)
			schedule = append(schedule, Reminder{VehicleID: car.ID, LeadDays: dayCount, FireAt: fireAt})
		}
	}
	return schedule
}

func (r Reminder) hasSameKey(other Reminder) bool {
	return r.VehicleID == other.VehicleID && r.FireAt.Equal(other.FireAt)
}
