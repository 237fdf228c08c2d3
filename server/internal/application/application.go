// Package application wires the services together. The production entry, the dev entry and
// the tests all start the server through it.
package application

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"
	"gocloud.dev/blob"

	"machipit/server/internal/account"
	"machipit/server/internal/ad"
	"machipit/server/internal/area"
	"machipit/server/internal/article"
	"machipit/server/internal/auth"
	"machipit/server/internal/booking"
	"machipit/server/internal/clock"
	"machipit/server/internal/config"
	"machipit/server/internal/coupon"
	"machipit/server/internal/httpapi"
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

const shutdownTimeout = 15 * time.Second

// Dependencies are what an entry point hands in.
type Dependencies struct {
	Config   config.Server
	Database *postgres.Database
	Bucket   *blob.Bucket
	Clock    clock.Clock
	Logger   *slog.Logger
}

// Application is one server instance.
type Application struct {
	Handler *httpapi.Handler
	Router  *echo.Echo
}

// New builds the services and the router.
func New(dependencies Dependencies) (*Application, error) {
	db, now := dependencies.Database.GORM, dependencies.Clock
	jobs, err := river.NewClient(riverdatabasesql.New(dependencies.Database.SQL), &river.Config{Logger: dependencies.Logger})
	if err != nil {
		return nil, fmt.Errorf("create job client: %w", err)
	}
	notifications := &notification.Service{DB: db, Clock: now, Jobs: jobs}
	handler := &httpapi.Handler{
		Database:      dependencies.Database,
		Accounts:      &account.Service{DB: db, Clock: now},
		Ads:           &ad.Service{DB: db},
		Areas:         &area.Service{DB: db},
		Articles:      &article.Service{DB: db, Clock: now},
		Auth:          &auth.Service{DB: db, Clock: now},
		Bookings:      &booking.Service{DB: db, Clock: now, Notifications: notifications},
		Coupons:       &coupon.Service{DB: db, Clock: now},
		Notifications: notifications,
		Photos:        &photo.Service{DB: db, Clock: now, Bucket: dependencies.Bucket},
		Reminders:     &reminder.Service{DB: db, Clock: now, Notifications: notifications},
		Reports:       &report.Service{DB: db, Clock: now},
		Reviews:       &review.Service{DB: db, Clock: now},
		Shops:         &shop.Service{DB: db, Clock: now},
		Vehicles:      &vehicle.Service{DB: db, Clock: now},
		WorkRecords:   &workrecord.Service{DB: db, Clock: now},
	}
	router, err := httpapi.NewRouter(handler, dependencies.Logger, dependencies.Config.TrustedProxies)
	if err != nil {
		return nil, err
	}
	return &Application{Handler: handler, Router: router}, nil
}

// Listen opens the TCP listener for address, the value of HTTP_ADDR.
func Listen(ctx context.Context, address string) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("%w; stop the other process or set HTTP_ADDR", err)
	}
	return listener, nil
}

// Serve handles requests until ctx is cancelled, then waits for those in progress.
func (a *Application) Serve(ctx context.Context, listener net.Listener) error {
	return echo.StartConfig{
		Listener:        listener,
		HideBanner:      true,
		GracefulTimeout: shutdownTimeout,
		BeforeServeFunc: func(server *http.Server) error {
			server.ReadHeaderTimeout = 10 * time.Second
			server.ReadTimeout = 30 * time.Second
			server.WriteTimeout = 45 * time.Second
			server.IdleTimeout = 2 * time.Minute
			server.MaxHeaderBytes = 32 << 10
			return nil
		},
	}.Start(ctx, a.Router)
}
