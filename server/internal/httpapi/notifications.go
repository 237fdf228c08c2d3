package httpapi

import (
	"context"

	"machipit/server/api"
	"machipit/server/internal/notification"
)

func (h *Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	inbox, err := h.Notifications.List(ctx, getUser(ctx).ID, valueOrZero(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListNotifications200JSONResponse{
		Items:       mapSlice(inbox.Items, toNotification),
		NextCursor:  inbox.NextCursor,
		UnreadCount: int(inbox.UnreadCount),
	}, nil
}

func (h *Handler) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	if err := h.Notifications.MarkRead(ctx, getUser(ctx).ID, request.Body.ID); err != nil {
		return nil, err
	}
	return api.MarkNotificationsRead204Response{}, nil
}

func toNotification(source notification.Notification) api.Notification {
	return api.Notification{
		PushData:  api.PushData{ID: source.ID, Kind: api.NotificationKind(source.Kind), BookingID: source.BookingID, VehicleID: source.VehicleID},
		Title:     source.Title,
		Body:      source.Body,
		Read:      source.Read,
		CreatedAt: source.CreatedAt,
	}
}
