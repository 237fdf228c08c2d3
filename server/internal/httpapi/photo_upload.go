package httpapi

import (
	"net/http"
	"strings"

	"github.com/labstack/echo/v5"

	"machipit/server/internal/apperror"
)

func isPhotoUpload(c *echo.Context) bool {
	return c.Request().Method == http.MethodPost && c.Path() == "/photos"
}

// validatePhotoUpload checks the session and content type of an upload without reading its body.
// The request validator skips uploads, since it holds two copies of a body, even a guest's.
func validatePhotoUpload(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		if !isPhotoUpload(c) {
			return next(c)
		}
		if getCaller(c.Request().Context()).session == nil {
			return apperror.ErrUnauthenticated
		}
		if !strings.HasPrefix(c.Request().Header.Get(echo.HeaderContentType), echo.MIMEOctetStream) {
			return apperror.NewInvalidField("body", "invalid_value")
		}
		return next(c)
	}
}
