package httpapi

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/labstack/echo/v5"
)

// logRequest logs the route pattern, never the URL, whose query can hold a device position.
func logRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		startedAt := time.Now()
		err := next(c)
		if err != nil {
			writeProblem(c, err)
		}

		_, status := echo.ResolveResponseStatus(c.Response(), nil)
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request().Method),
			slog.String("route", c.Path()),
			slog.Int("status", status),
			slog.Duration("duration", time.Since(startedAt)),
		}
		if status >= http.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, slog.Any("error", err))
		}
		c.Logger().LogAttrs(c.Request().Context(), level, "request", attributes...)
		return nil
	}
}
