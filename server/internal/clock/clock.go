// Package clock supplies the current time and Japan's time zone.
package clock

import (
	"time"

	"cloud.google.com/go/civil"
)

// Japan is the zone of every date and slot. It has no daylight saving time.
var Japan = time.FixedZone("JST", 9*60*60)

// Clock is the source of the current time.
type Clock interface {
	Now() time.Time
}

// System reads the operating system's clock.
type System struct{}

// Now implements Clock.
func (System) Now() time.Time {
	return time.Now()
}

// DateInJapan returns the calendar date in Japan at instant.
func DateInJapan(instant time.Time) civil.Date {
	return civil.DateOf(instant.In(Japan))
}
