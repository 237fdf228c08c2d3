package faults_test

import (
	"net/http"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/clock"
)

const reminderCount = 10_000

// hangUntilDisconnected is a push responder that never answers.
func hangUntilDisconnected(_ http.ResponseWriter, request *http.Request) {
	<-request.Context().Done()
}

// insertDueReminders gives reminderCount users a phone, half on each platform, and a reminder for yesterday 09:00.
func (f *fixture) insertDueReminders() {
	yesterday := clock.DateInJapan(time.Now()).AddDays(-1)
	f.executeSQL(`INSERT INTO users (email, display_name, phone, language, reminders_enabled, reminder_lead_days, created_at)
		SELECT number || '@example.com', '', '', 'ja', true, '[30]', now() FROM generate_series(1, ?) AS number`, reminderCount)
	f.executeSQL(`INSERT INTO sessions (user_id, token_hash, push_token, push_platform, last_used_at)
		SELECT id, int8send(id), 'device-' || id, (ARRAY['ios', 'android'])[id % 2 + 1], now() FROM users`)
	f.executeSQL(`INSERT INTO vehicles (id, user_id, make, model, year, plate, inspection_due)
		SELECT gen_random_uuid(), id, 'Toyota', 'Prius', 2020, '', ? FROM users`, yesterday.AddDays(30))
	f.executeSQL(`INSERT INTO reminders (vehicle_id, lead_days, fire_at, sent)
		SELECT id, 30, ?, false FROM vehicles`, yesterday.In(clock.Japan).Add(9*time.Hour))
	f.executeSQL("ANALYZE users, sessions, vehicles, reminders")
}

// skipLeaderTimeouts ages the killed leader's running jobs and lease, in place of a two-minute wait.
func (f *fixture) skipLeaderTimeouts(leaderID string) {
	f.executeSQL("UPDATE river_job SET attempted_at = attempted_at - interval '2 minutes' WHERE state = 'running' AND ? = ANY (attempted_by)", leaderID)
	f.executeSQL("UPDATE river_leader SET expires_at = expires_at - interval '2 minutes' WHERE leader_id = ?", leaderID)
}

func (f *fixture) countPushedDevices() int {
	deviceTokens := map[string]bool{}
	for _, request := range slices.Concat(f.apns.Requests(), f.fcm.Requests()) {
		deviceTokens[request.DeviceToken] = true
	}
	return len(deviceTokens)
}

func TestEveryReminderIsDeliveredWhenOneOfTwoInstancesIsKilledMidSweep(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertDueReminders()
	// The uncommitted row takes the ID of the 5,000th notification, which stops the sweep inside that batch.
	releaseSweep := f.holdLock(`INSERT INTO notifications (id, user_id, kind, title, body, read, created_at) VALUES (5000, 1, '', '', '', false, now())`)
	f.apns.SetResponder(hangUntilDisconnected)
	leader := f.startInstance("leader")
	f.waitUntilBlockedOnLock("leader")
	f.waitUntil("the leader has a push in flight", func() bool { return len(f.apns.Requests()) > 0 })
	var leaderID string
	require.NoError(t, f.DB.Raw("SELECT leader_id FROM river_leader").Scan(&leaderID).Error)
	f.apns.SetResponder(nil)
	f.startInstance("follower")

	leader.Stop(os.Kill)
	require.InDelta(t, reminderCount/2, f.CountRows("notifications"), reminderCount/4)
	releaseSweep()
	f.waitUntil("the leader's transaction has ended", func() bool { return f.queryCount("SELECT count(*) "+instanceConnections, "leader") == 0 })
	f.skipLeaderTimeouts(leaderID)

	f.waitUntil("every reminder is sent", func() bool { return f.queryCount("SELECT count(*) FROM reminders WHERE NOT sent") == 0 })
	f.waitUntil("every push has completed", func() bool {
		f.skipRetryDelays()
		return f.queryCount("SELECT count(*) FROM river_job WHERE kind = 'push' AND state <> 'completed'") == 0
	})
	assert.Equal(t, reminderCount, f.CountRows("notifications"))
	assert.Equal(t, reminderCount, f.queryCount("SELECT count(DISTINCT vehicle_id) FROM notifications"))
	assert.Equal(t, reminderCount, f.countPushedDevices())
}
