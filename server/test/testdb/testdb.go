// Package testdb gives each test its own migrated database on the server at TEST_DATABASE_URL.
package testdb

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/postgres"
	"machipit/server/migrations"
)

// Create clones the migrated template and returns the clone's URL. The clone is dropped when t passes.
func Create(t testing.TB) string {
	t.Helper()
	server, err := pgx.ParseConfig(cmp.Or(os.Getenv("TEST_DATABASE_URL"), "postgres:///postgres"))
	require.NoError(t, err, "parse TEST_DATABASE_URL")

	// pgtestdb escapes nothing in its URL, so a socket directory or a password goes in the query.
	port := strconv.Itoa(int(server.Port))
	options := url.Values{"host": {server.Host}, "port": {port}, "password": {server.Password}}
	return pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx",
		Host:       "localhost",
		Port:       port,
		User:       server.User,
		Database:   server.Database,
		Options:    options.Encode(),
		// Peer authentication admits only the connecting user.
		TestRole:                  &pgtestdb.Role{Username: server.User},
		ForceTerminateConnections: true,
	}, migrator{}).URL()
}

// Open connects to databaseURL until t ends.
func Open(t testing.TB, databaseURL string) *postgres.Database {
	t.Helper()
	database, err := postgres.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close()) })
	return database
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, db *sql.DB, _ pgtestdb.Config) error {
	return migrations.Apply(ctx, db)
}
