package httpapi

import "github.com/labstack/echo/v5"

const immutableCacheControl = "public, max-age=31536000, immutable"

// disableCaching keeps an account's data out of the phone's HTTP cache, which outlives a sign-out.
// A photo response replaces the header with immutableCacheControl.
func disableCaching(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		c.Response().Header().Set(echo.HeaderCacheControl, "no-store")
		return next(c)
	}
}
