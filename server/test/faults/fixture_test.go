// Package faults_test runs the production binary while processes die and outside services fail.
package faults_test

import (
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/test/testbinary"
	"machipit/server/test/testpush"
	"machipit/server/test/testserver"
	"machipit/server/test/testsmtp"
)

const (
	waitTimeout  = 3 * time.Minute
	pollInterval = 50 * time.Millisecond
	// instanceConnections selects the database connections of the instance whose name is its parameter.
	instanceConnections = "FROM pg_stat_activity WHERE datname = current_database() AND application_name = ?"
)

func TestMain(m *testing.M) {
	os.Exit(testbinary.RunTests(m))
}

// fixture is a database and the outside services. The embedded server only creates and reads rows.
type fixture struct {
	*testserver.Server
	t    *testing.T
	smtp *testsmtp.Server
	apns *testpush.Server
	fcm  *testpush.Server
}

func newFixture(t *testing.T) *fixture {
	server := testserver.New(t)
	server.Clock.Reset()
	return &fixture{Server: server, t: t, smtp: testsmtp.Start(t), apns: testpush.StartAPNs(t), fcm: testpush.StartFCM(t)}
}

func (f *fixture) buildEnvironment(overrides ...string) []string {
	databaseURL := f.Handler.Database.Pool.Config().ConnString() + "&pool_max_conns=4"
	return slices.Concat([]string{"DATABASE_URL=" + databaseURL}, f.smtp.Environment(), f.apns.Environment, f.fcm.Environment, overrides)
}

func (f *fixture) startInstance(name string, overrides ...string) *testbinary.Process {
	return testbinary.StartServer(f.t, append(f.buildEnvironment(overrides...), "PGAPPNAME="+name)...)
}

func (f *fixture) executeSQL(statement string, parameters ...any) {
	f.t.Helper()
	assert.NoError(f.t, f.DB.Exec(statement, parameters...).Error)
}

func (f *fixture) queryCount(query string, parameters ...any) (count int) {
	f.t.Helper()
	assert.NoError(f.t, f.DB.Raw(query, parameters...).Scan(&count).Error)
	return count
}

// holdLock runs statement in a transaction that stays open until release is called.
func (f *fixture) holdLock(statement string) (release func()) {
	tx := f.DB.WithContext(f.t.Context()).Begin()
	require.NoError(f.t, tx.Exec(statement).Error)
	return func() { require.NoError(f.t, tx.Rollback().Error) }
}

func (f *fixture) waitUntil(description string, condition func() bool) {
	f.t.Helper()
	require.Eventually(f.t, condition, waitTimeout, pollInterval, "waiting until %s", description)
}

func (f *fixture) waitUntilBlockedOnLock(instanceName string) {
	f.t.Helper()
	f.waitUntil("a transaction is blocked on a lock", func() bool {
		return f.queryCount("SELECT count(*) "+instanceConnections+" AND wait_event IN ('relation', 'transactionid')", instanceName) > 0
	})
}

// skipRetryDelays makes failed jobs due now, in place of a wait of 10 s or more.
func (f *fixture) skipRetryDelays() {
	f.executeSQL("UPDATE river_job SET scheduled_at = now() WHERE state = 'retryable' AND scheduled_at > now()")
}

func (f *fixture) terminateConnections(instanceName string) {
	f.executeSQL("SELECT pg_terminate_backend(pid) "+instanceConnections, instanceName)
}
