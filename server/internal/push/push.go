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

// alert is the visible text of a push. APNs and FCM use the same field names.
type alert struct {
	Title string `json:"title"`
	Body  string `json:"body"`
}

// newAlert truncates the text so that the payload stays under 4,096 bytes, even if JSON escapes
// every character. The inbox holds the full text.
func newAlert(message Message) alert {
	const maxTitleLength, maxBodyLength = 100, 300
	return alert{Title: truncateText(message.Title, maxTitleLength), Body: truncateText(message.Body, maxBodyLength)}
}

func truncateText(text string, maxLength int) string {
	if characters := []rune(text); len(characters) > maxLength {
		return string(characters[:maxLength-1]) + "…"
	}
	return text
}
