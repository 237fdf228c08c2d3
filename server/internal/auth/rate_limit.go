package auth

import (
	"fmt"
	"math"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"machipit/server/internal/apperror"
	"machipit/server/internal/postgres"
)

const (
	limitWindow = time.Hour
	// One subscriber controls a whole IPv6 /64.
	ipv6PrefixLength = 64
)

// lockEmail serialises the code requests and attempts of email until tx ends.
func lockEmail(tx *gorm.DB, email string) error {
	return postgres.LockKey(tx, "sign-in email "+email)
}

// checkRateLimit returns the error errorCode, with the minutes to wait, if the query events has
// limit or more rows that were created in the last limitWindow.
func checkRateLimit(events *gorm.DB, limit int, now time.Time, errorCode string) error {
	var createdAt []time.Time
	err := events.Where("created_at > ?", now.Add(-limitWindow)).
		Order("created_at DESC").Offset(limit-1).Limit(1).
		Pluck("created_at", &createdAt).Error
	if err != nil {
		return fmt.Errorf("check rate limit %s: %w", errorCode, err)
	}
	if len(createdAt) == 0 {
		return nil
	}
	minutes := int(math.Ceil(createdAt[0].Add(limitWindow).Sub(now).Minutes()))
	return &apperror.Error{Kind: apperror.RateLimited, Code: errorCode, Params: apperror.Params{"Minutes": minutes}}
}

// toNetwork returns the key that the limit per IP address counts ipAddress under.
func toNetwork(ipAddress string) string {
	if address, err := netip.ParseAddr(ipAddress); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6PrefixLength).Masked().String()
	}
	return ipAddress
}
