// Package fake holds the stand-ins that the dev entry and the tests hand to the application.
package fake

import (
	"sync/atomic"
	"time"
)

// Clock follows the system clock until Set stops it at an instant.
type Clock struct {
	instant atomic.Pointer[time.Time]
}

// Now implements clock.Clock.
func (c *Clock) Now() time.Time {
	if instant := c.instant.Load(); instant != nil {
		return *instant
	}
	return time.Now()
}

// Set stops the clock at instant.
func (c *Clock) Set(instant time.Time) {
	c.instant.Store(&instant)
}

// Reset makes the clock follow the system clock again.
func (c *Clock) Reset() {
	c.instant.Store(nil)
}

// Advance stops the clock at its current time plus duration.
func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}
