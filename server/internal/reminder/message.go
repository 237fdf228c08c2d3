package reminder

import (
	"cloud.google.com/go/civil"

	"machipit/server/internal/catalog"
	"machipit/server/internal/locale"
	"machipit/server/internal/notification"
	"machipit/server/internal/vehicle"
)

// newMessage returns the reminder for car. It counts the days from today and not from the lead
// day, so the text is true even when the reminder is sent late.
func newMessage(car vehicle.Vehicle, today civil.Date) notification.Message {
	dayCount := car.InspectionDue.DaysSince(today)
	return notification.Message{
		Kind:      notification.KindInspectionReminder,
		VehicleID: &car.ID,
		Render: func(language locale.Language) (title, body string) {
			params := map[string]any{
				"Car":         formatCarName(car.Description, language),
				"DayCount":    dayCount,
				"DueDate":     language.FormatDate(car.InspectionDue),
				"WindowStart": language.FormatDate(car.InspectionWindowStart()),
			}
			return language.Translate(selectTitleID(dayCount), params), language.Translate(selectBodyID(car, today), params)
		},
	}
}

func selectTitleID(dayCount int) string {
	switch {
	case dayCount < 0:
		return "reminder.title.overdue"
	case dayCount == 0:
		return "reminder.title.today"
	case dayCount == 1:
		return "reminder.title.tomorrow"
	default:
		return "reminder.title.days_left"
	}
}

func selectBodyID(car vehicle.Vehicle, today civil.Date) string {
	switch {
	case today.After(car.InspectionDue):
		return "reminder.body.overdue"
	case today.Before(car.InspectionWindowStart()):
		return "reminder.body.before_window"
	default:
		return "reminder.body.in_window"
	}
}

func formatCarName(car vehicle.Description, language locale.Language) string {
	if language == locale.Japanese {
		return catalog.ResolveMake(car.Make).Japanese + " " + catalog.ResolveModel(car.Model).Japanese
	}
	return car.Make + " " + car.Model
}
