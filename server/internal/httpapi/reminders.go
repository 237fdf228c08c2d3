package httpapi

import (
	"context"

	"machipit/server/api"
	"machipit/server/internal/clock"
	"machipit/server/internal/reminder"
)

func (h *Handler) ListReminders(ctx context.Context, _ api.ListRemindersRequestObject) (api.ListRemindersResponseObject, error) {
	reminders, err := h.Reminders.List(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.ListReminders200JSONResponse{Items: mapSlice(reminders, toReminder)}, nil
}

func toReminder(source reminder.Reminder) api.Reminder {
	return api.Reminder{
		ID:        source.ID,
		VehicleID: source.VehicleID,
		LeadDays:  source.LeadDays,
		FireAt:    source.FireAt.In(clock.Japan),
		Sent:      source.Sent,
	}
}
