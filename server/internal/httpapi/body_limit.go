package httpapi

import (
	"errors"
	"net/http"

	"github.com/labstack/echo/v5"

	"machipit/server/internal/apperror"
)

const (
	maxJSONBodyBytes  = 64 << 10
	maxPhotoBodyBytes = 10 << 20
)

var errBodyTooLarge = apperror.New(apperror.TooLarge, "body_too_large")

// limitBody refuses a declared oversized body at once, and an undeclared one when it passes the limit.
func limitBody(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		limit := int64(maxJSONBodyBytes)
		if isPhotoUpload(c) {
			limit = maxPhotoBodyBytes
		}
		request := c.Request()
		if request.ContentLength > limit {
			return errBodyTooLarge
		}
		request.Body = http.MaxBytesReader(c.Response(), request.Body, limit)
		return next(c)
	}
}

// isBodyTooLarge reports whether err comes from reading a body past the limit that limitBody set.
func isBodyTooLarge(err error) bool {
	_, found := errors.AsType[*http.MaxBytesError](err)
	return found
}
