package httpapi

import (
	"context"
	"fmt"

	"machipit/server/api"
	"machipit/server/internal/account"
	"machipit/server/internal/ad"
	"machipit/server/internal/area"
	"machipit/server/internal/article"
	"machipit/server/internal/auth"
	"machipit/server/internal/booking"
	"machipit/server/internal/coupon"
	"machipit/server/internal/notification"
	"machipit/server/internal/photo"
	"machipit/server/internal/postgres"
	"machipit/server/internal/reminder"
	"machipit/server/internal/report"
	"machipit/server/internal/review"
	"machipit/server/internal/shop"
	"machipit/server/internal/vehicle"
	"machipit/server/internal/workrecord"
)

// Handler implements api.StrictServerInterface, one file per feature.
type Handler struct {
	Database      *postgres.Database
	Accounts      *account.Service
	Ads           *ad.Service
	Areas         *area.Service
	Articles      *article.Service
	Auth          *auth.Service
	Bookings      *booking.Service
	Coupons       *coupon.Service
	Notifications *notification.Service
	Photos        *photo.Service
	Reminders     *reminder.Service
	Reports       *report.Service
	Reviews       *review.Service
	Shops         *shop.Service
	Vehicles      *vehicle.Service
	WorkRecords   *workrecord.Service
}

func (h *Handler) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := h.Database.Pool.Ping(ctx); err != nil {
		return nil, fmt.Errorf("ping database: %w", err)
	}
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}
