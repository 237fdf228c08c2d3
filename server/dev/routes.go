package main

import (
	"encoding/json"
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/labstack/echo/v5"

	"machipit/server/dev/fake"
	"machipit/server/internal/reminder"
)

// devRoutes exposes the stand-ins to the preview and to end-to-end tests.
type devRoutes struct {
	clock     *fake.Clock
	mailer    *fake.Mailer
	pushes    *fake.PushRecorder
	reminders *reminder.Service
}

// newMiddleware returns middleware that answers /dev requests from loopback with a router of its
// own, so they pass neither the OpenAPI validator nor the request log.
func (d devRoutes) newMiddleware() echo.MiddlewareFunc {
	router := echo.New()
	router.GET("/dev/mail", d.listMail)
	router.GET("/dev/pushes", d.listPushes)
	router.PUT("/dev/clock", d.setClock)
	router.DELETE("/dev/clock", d.resetClock)

	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			if !strings.HasPrefix(c.Request().URL.Path, "/dev/") || !isFromLoopback(c.Request()) {
				return next(c)
			}
			router.ServeHTTP(c.Response(), c.Request())
			return nil
		}
	}
}

func (d devRoutes) listMail(c *echo.Context) error {
	return c.JSON(http.StatusOK, map[string]any{"items": d.mailer.List(c.QueryParam("to"))})
}

func (d devRoutes) listPushes(c *echo.Context) error {
	return c.JSON(http.StatusOK, map[string]any{"items": d.pushes.List(c.QueryParam("token"))})
}

// setClock stops the clock at the given instant and sends the reminders that are then due.
func (d devRoutes) setClock(c *echo.Context) error {
	var body struct {
		Now time.Time `json:"now"`
	}
	if err := json.NewDecoder(c.Request().Body).Decode(&body); err != nil || body.Now.IsZero() {
		return echo.NewHTTPError(http.StatusBadRequest, `the body must be {"now": "<RFC 3339 instant>"}`)
	}
	d.clock.Set(body.Now)
	if err := d.reminders.SendDue(c.Request().Context()); err != nil {
		return echo.NewHTTPError(http.StatusInternalServerError, err.Error())
	}
	return c.JSON(http.StatusOK, body)
}

func (d devRoutes) resetClock(c *echo.Context) error {
	d.clock.Reset()
	return c.NoContent(http.StatusNoContent)
}

func isFromLoopback(request *http.Request) bool {
	peer, err := netip.ParseAddrPort(request.RemoteAddr)
	return err == nil && peer.Addr().IsLoopback()
}
