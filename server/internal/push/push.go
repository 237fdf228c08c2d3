// Package push delivers a message to one phone through APNs or FCM.
package push

import (
	"context"
	"errors"
	"fmt"
	"time"
)

// Platform is the operating system that issued a device token.
type Platform string

// The supported platforms.
const (
	IOS     Platform = "ios"
	Android Platform = "android"
)

// Message is one push to one device.
type Message struct {
	Token string
	Title string
	Body  string
	// CollapseKey makes a repeated delivery replace the first on the device.
	CollapseKey string
	// Data reaches the app as a JSON object.
	Data map[string]string
}

// Sender delivers messages to the devices of one platform. An error is temporary unless it
// wraps ErrUnregistered or ErrRejected, and never contains the device token.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// The permanent failures of Sender.Send.
var (
	ErrUnregistered = errors.New("device token is no longer registered")
	ErrRejected     = errors.New("push was rejected")
)

// RateLimitError is a temporary failure that must not be retried before RetryAfter has passed.
type RateLimitError struct {
	RetryAfter time.Duration
}

func (e *RateLimitError) Error() string {
	return fmt.Sprintf("push rate limit reached; retry after %s", e.RetryAfter)
}
