// Package testserver runs the whole application in a test, with factories for its rows.
package testserver

import (
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gocloud.dev/blob/memblob"
	"gorm.io/gorm"

	"machipit/server/dev/fake"
	"machipit/server/internal/application"
	"machipit/server/internal/clock"
	"machipit/server/test/testdb"
)

// StartTime is where every test clock starts: Saturday 2027-01-09, 10:00 in Japan.
var StartTime = time.Date(2027, time.January, 9, 10, 0, 0, 0, clock.Japan)

// Today is the date of StartTime.
var Today = clock.DateInJapan(StartTime)

// Server is an application on its own database, with a stopped clock.
type Server struct {
	*application.Application
	DB    *gorm.DB
	Clock *fake.Clock

	t *testing.T
}

// New builds a server that lives until t ends.
func New(t *testing.T) *Server {
	t.Helper()
	database := testdb.Open(t, testdb.Create(t))
	testClock := &fake.Clock{}
	testClock.Set(StartTime)

	instance, err := application.New(application.Dependencies{
		Database: database,
		Bucket:   memblob.OpenBucket(nil),
		Clock:    testClock,
		Logger:   slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
	})
	require.NoError(t, err)
	return &Server{Application: instance, DB: database.GORM, Clock: testClock, t: t}
}
