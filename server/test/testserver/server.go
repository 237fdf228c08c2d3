// Package testserver runs the whole application in a test, with factories for its rows.
package testserver

import (
	"log/slog"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob/memblob"
	"gorm.io/gorm"

	"machipit/server/dev/fake"
	"machipit/server/internal/application"
	"machipit/server/internal/clock"
	"machipit/server/internal/config"
	"machipit/server/internal/postgres"
	"machipit/server/test/testdb"
)

// StartTime is where every test clock starts: Saturday 2027-01-09, 10:00 in Japan.
var StartTime = time.Date(2027, time.January, 9, 10, 0, 0, 0, clock.Japan)

// Today is the date of StartTime.
var Today = clock.DateInJapan(StartTime)

// Server is an application on its own database, with a stopped clock.
type Server struct {
	*application.Application
	DB     *gorm.DB
	Clock  *fake.Clock
	Mailer *fake.Mailer
	Pushes *fake.PushRecorder

	t *testing.T
}

// New builds a server that lives until t ends. Its workers do not run until DeliverPushes is called.
func New(t *testing.T, overrides ...func(*application.Dependencies)) *Server {
	t.Helper()
	return newOnDatabase(t, testdb.Open(t, testdb.Create(t)), overrides...)
}

// NewInstance builds another server on the same database, with its own clock and stand-ins.
func (s *Server) NewInstance() *Server {
	s.t.Helper()
	return newOnDatabase(s.t, s.Handler.Database)
}

func newOnDatabase(t *testing.T, database *postgres.Database, overrides ...func(*application.Dependencies)) *Server {
	t.Helper()
	testClock := &fake.Clock{}
	testClock.Set(StartTime)
	mailer, pushes := &fake.Mailer{Output: t.Output()}, &fake.PushRecorder{}
	signIn, err := env.ParseAsWithOptions[config.SignIn](env.Options{Environment: map[string]string{"SIGN_IN_SECRET": "test secret"}})
	require.NoError(t, err)

	dependencies := application.Dependencies{
		Config:      config.Server{SignIn: signIn},
		Database:    database,
		Bucket:      memblob.OpenBucket(nil),
		Clock:       testClock,
		Mailer:      mailer,
		PushSenders: pushes.NewSenders(),
		Logger:      slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
	}
	for _, override := range overrides {
		override(&dependencies)
	}
	instance, err := application.New(dependencies)
	require.NoError(t, err)
	return &Server{Application: instance, DB: dependencies.Database.GORM, Clock: testClock, Mailer: mailer, Pushes: pushes, t: t}
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}
