package httpapi

import (
	"context"
	"errors"
	"net"
	"net/netip"
	"strings"

	"github.com/labstack/echo/v5"

	"machipit/server/internal/account"
	"machipit/server/internal/apperror"
	"machipit/server/internal/auth"
	"machipit/server/internal/entity"
	"machipit/server/internal/locale"
)

// caller describes the sender of a request. session is nil for a guest.
type caller struct {
	session   *auth.Session
	language  locale.Language
	ipAddress string
}

type callerKey struct{}

// identifyCaller stores the caller in the request context. An unknown or expired token makes
// a guest; the request validator then refuses the operations that need a session.
func (h *Handler) identifyCaller(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		request := c.Request()
		sender := caller{language: getRequestLanguage(c), ipAddress: c.RealIP()}

		if token, found := strings.CutPrefix(request.Header.Get(echo.HeaderAuthorization), "Bearer "); found {
			session, err := h.Auth.FindSession(request.Context(), token)
			if err == nil {
				sender.session = &session
			} else if !errors.Is(err, apperror.ErrUnauthenticated) {
				return err
			}
		}

		c.SetRequest(request.WithContext(context.WithValue(request.Context(), callerKey{}, sender)))
		return next(c)
	}
}

func getCaller(ctx context.Context) caller {
	sender, _ := ctx.Value(callerKey{}).(caller)
	return sender
}

// getUser returns the signed-in user. Call it only in operations that require a session.
func getUser(ctx context.Context) account.User {
	return getCaller(ctx).session.User
}

// getStaffShopID returns the signed-in user's shop, or apperror.ErrForbidden for a user who is not staff.
func getStaffShopID(ctx context.Context) (entity.ID, error) {
	shopID := getUser(ctx).ShopID
	if shopID == nil {
		return 0, apperror.ErrForbidden
	}
	return *shopID, nil
}

func getRequestLanguage(c *echo.Context) locale.Language {
	return locale.ParseAcceptLanguage(c.Request().Header.Get("Accept-Language"))
}

func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		options = append(options, echo.TrustIPRange(&net.IPNet{
			IP:   prefix.Addr().AsSlice(),
			Mask: net.CIDRMask(prefix.Bits(), prefix.Addr().BitLen()),
		}))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}
