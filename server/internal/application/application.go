// Package application wires the services together. The production entry, the dev entry and
// the tests all start the server through it.
package application

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/riverqueue/river"
	"gocloud.dev/blob"

	"machipit/server/internal/clock"
	"machipit/server/internal/config"
	"machipit/server/internal/httpapi"
	"machipit/server/internal/jobs"
	"machipit/server/internal/mail"
	"machipit/server/internal/postgres"
	"machipit/server/internal/push"
)

const shutdownTimeout = 15 * time.Second

// Dependencies are what an entry point hands in.
type Dependencies struct {
	Config      config.Server
	Database    *postgres.Database
	Bucket      *blob.Bucket
	Clock       clock.Clock
	Mailer      mail.Sender
	PushSenders map[push.Platform]push.Sender
	Logger      *slog.Logger
}

// Application is one server instance.
type Application struct {
	Handler *httpapi.Handler
	Router  *echo.Echo
	Jobs    *river.Client[*sql.Tx]
}

// New builds the services, the job client and the router.
func New(dependencies Dependencies) (*Application, error) {
	handler := newHandler(dependencies)
	jobClient, err := jobs.NewClient(dependencies.Database, dependencies.PushSenders, newTasks(handler), dependencies.Logger)
	if err != nil {
		return nil, err
	}
	// Assigned last, because the client's tasks call the services that queue jobs with it.
	handler.Notifications.Jobs = jobClient

	router, err := httpapi.NewRouter(handler, dependencies.Logger, dependencies.Config.TrustedProxies)
	if err != nil {
		return nil, err
	}
	return &Application{Handler: handler, Router: router, Jobs: jobClient}, nil
}

// Listen opens the TCP listener for address, the value of HTTP_ADDR.
func Listen(ctx context.Context, address string) (net.Listener, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", address)
	if err != nil {
		return nil, fmt.Errorf("%w; stop the other process or set HTTP_ADDR", err)
	}
	return listener, nil
}

// Serve handles requests and jobs until ctx is cancelled, then waits for those in progress.
func (a *Application) Serve(ctx context.Context, listener net.Listener) error {
	if err := a.Jobs.Start(ctx); err != nil {
		return fmt.Errorf("start workers: %w", err)
	}
	return errors.Join(a.serveRequests(ctx, listener), a.Jobs.Stop(context.WithoutCancel(ctx)))
}

func (a *Application) serveRequests(ctx context.Context, listener net.Listener) error {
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
