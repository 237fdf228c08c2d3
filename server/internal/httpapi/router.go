// Package httpapi serves the OpenAPI contract. A handler decodes, calls one service and responds.
package httpapi

import (
	"log/slog"
	"net/netip"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"machipit/server/api"
)

// requestTimeout is below the app's 15 s timeout, so the app receives an answer.
const requestTimeout = 12 * time.Second

// NewRouter routes every operation to handler. X-Forwarded-For is read only from trustedProxies.
func NewRouter(handler *Handler, logger *slog.Logger, trustedProxies []netip.Prefix) (*echo.Echo, error) {
	validateRequest, err := newRequestValidator()
	if err != nil {
		return nil, err
	}

	router := echo.New()
	router.Logger = logger
	router.HTTPErrorHandler = writeProblem
	router.IPExtractor = newIPExtractor(trustedProxies)
	router.Use(
		logRequest,
		middleware.Recover(),
		middleware.SecureWithConfig(middleware.SecureConfig{ContentTypeNosniff: "nosniff"}),
		middleware.ContextTimeout(requestTimeout),
		disableCaching,
		limitBody,
		handler.identifyCaller,
		validateRequest,
		validatePhotoUpload,
		rejectUnstorableText,
	)
	api.RegisterHandlers(router, api.NewStrictHandler(handler, nil))
	return router, nil
}
