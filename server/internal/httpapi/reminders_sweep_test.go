package httpapi_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/dev/fake"
	"machipit/server/internal/clock"
	"machipit/server/internal/push"
	"machipit/server/test/testserver"
)

// reminderFireAt is the time of the 30-day reminder of a vehicle due on 2027-02-20.
var reminderFireAt = time.Date(2027, time.January, 21, 9, 0, 0, 0, clock.Japan)

func newReminderFixture(t *testing.T) (*testserver.Server, testserver.Client, api.Vehicle) {
	server := testserver.New(t)
	owner := server.AsDevice(server.CreateOwner(), "owner-phone")
	return server, owner, addVehicle(owner, "2027-02-20")
}

func sweepRemindersAt(t *testing.T, server *testserver.Server, now time.Time) {
	server.Clock.Set(now)
	require.NoError(t, server.Handler.Reminders.SendDue(t.Context()))
}

func TestDueReminderIsPushedWithItsInboxRow(t *testing.T) {
	t.Parallel()
	server, owner, saved := newReminderFixture(t)

	sweepRemindersAt(t, server, reminderFireAt)

	assert.Equal(t, []fake.Push{{
		Token:    "owner-phone",
		Platform: push.IOS,
		Title:    "Inspection due in 30 days",
		Body:     "Your Toyota Prius is due on Feb 20, 2027. Compare shops and book now.",
		Data:     map[string]string{"id": getInbox(owner).Items[0].ID.String(), "kind": "inspection_reminder", "vehicleId": saved.ID.String()},
	}}, server.DeliverPushes())
}

func TestReminderIsNotSentEarly(t *testing.T) {
	t.Parallel()
	server, owner, _ := newReminderFixture(t)

	sweepRemindersAt(t, server, reminderFireAt.Add(-time.Second))

	assert.Empty(t, getInbox(owner).Items)
}

func TestEachLeadDayGetsItsOwnNotification(t *testing.T) {
	t.Parallel()
	server, owner, _ := newReminderFixture(t)

	for _, reminder := range listReminders(owner) {
		sweepRemindersAt(t, server, reminder.FireAt)
	}

	assert.Equal(t, []string{"Inspection due in 7 days", "Inspection due in 30 days"}, listInboxTitles(owner))
}

func TestSentReminderIsNotRepeatedAfterARestartAndAnUnchangedSave(t *testing.T) {
	t.Parallel()
	server, owner, saved := newReminderFixture(t)
	sweepRemindersAt(t, server, reminderFireAt)
	require.Len(t, server.DeliverPushes(), 1)

	restarted := server.NewInstance()
	putVehicle(owner, saved.ID, testserver.Object{"inspectionDue": saved.InspectionDue}).RequireStatus(http.StatusOK)
	sweepRemindersAt(t, restarted, reminderFireAt.Add(time.Minute))

	assert.Empty(t, restarted.DeliverPushes())
	assert.True(t, listReminders(owner)[0].Sent)
}

func TestOverdueReminderSurvivesASaveBeforeTheSweep(t *testing.T) {
	t.Parallel()
	server, owner, saved := newReminderFixture(t)
	server.Clock.Set(reminderFireAt.Add(time.Second))

	putVehicle(owner, saved.ID, testserver.Object{"inspectionDue": saved.InspectionDue}).RequireStatus(http.StatusOK)
	sweepRemindersAt(t, server, reminderFireAt.Add(time.Minute))

	assert.Len(t, getInbox(owner).Items, 1)
}

func TestConcurrentSweepsSendAReminderOnce(t *testing.T) {
	t.Parallel()
	server, owner, _ := newReminderFixture(t)
	server.Clock.Set(reminderFireAt)

	var sweeps sync.WaitGroup
	for range 8 {
		sweeps.Go(func() { assert.NoError(t, server.Handler.Reminders.SendDue(t.Context())) })
	}
	sweeps.Wait()

	assert.Len(t, getInbox(owner).Items, 1)
}

func TestVehicleDeletedAMinuteEarlierGetsNoPush(t *testing.T) {
	t.Parallel()
	server, owner, saved := newReminderFixture(t)
	sweepRemindersAt(t, server, reminderFireAt.Add(-time.Minute))

	owner.Delete("/vehicles/" + saved.ID.String())
	sweepRemindersAt(t, server, reminderFireAt)

	assert.Empty(t, server.DeliverPushes())
}

func TestNothingIsSentWhileRemindersAreOff(t *testing.T) {
	t.Parallel()
	server, owner, _ := newReminderFixture(t)

	owner.Patch("/account", testserver.Object{"remindersEnabled": false})
	sweepRemindersAt(t, server, reminderFireAt)

	assert.Empty(t, getInbox(owner).Items)
}

func TestRemindersMissedDuringDowntimeBecomeOneCurrentNotification(t *testing.T) {
	t.Parallel()
	server, owner, _ := newReminderFixture(t)

	sweepRemindersAt(t, server, time.Date(2027, time.February, 15, 12, 0, 0, 0, clock.Japan))

	assert.Equal(t, []string{"Inspection due in 5 days"}, listInboxTitles(owner))
}

func TestReminderReachesAPhoneThatWasIdleForAYear(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	addVehicle(server.AsDevice(server.CreateOwner(), "owner-phone"), "2028-03-01")
	server.Clock.Set(testserver.StartTime.AddDate(1, 0, 0))
	require.NoError(t, server.Handler.Auth.RemoveExpired(t.Context()))

	sweepRemindersAt(t, server, server.Clock.Now())

	assert.Len(t, server.DeliverPushes(), 1)
}
