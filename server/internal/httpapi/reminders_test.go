package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"machipit/server/api"
	"machipit/server/internal/account"
	"machipit/server/internal/clock"
	"machipit/server/test/testserver"
)

func withLeadDays(leadDays ...int) func(*account.User) {
	return func(user *account.User) { user.ReminderLeadDays = leadDays }
}

func listReminders(client testserver.Client) []api.Reminder {
	return testserver.Decode[api.ReminderList](client.Get("/reminders")).Items
}

func listReminderTimes(client testserver.Client) []string {
	return pluckField(listReminders(client), func(item api.Reminder) string { return item.FireAt.Format(time.RFC3339) })
}

func TestAcceptanceCheck10SavedVehicleGetsAReminderAtNineInJapan(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Clock.Set(time.Date(2025, time.June, 1, 12, 0, 0, 0, clock.Japan))
	owner := server.AsUser(server.CreateOwner(withLeadDays(30)))

	addVehicle(owner, "2025-09-30")

	assert.Equal(t, []string{"2025-08-31T09:00:00+09:00"}, listReminderTimes(owner))
}

func TestReminderIgnoresAClockInLosAngeles(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Clock.Set(testserver.StartTime.In(time.FixedZone("PST", -8*60*60)))
	owner := server.AsUser(server.CreateOwner(withLeadDays(30)))

	addVehicle(owner, "2027-09-30")

	assert.Equal(t, "2027-09-30", listVehicles(owner)[0].InspectionDue.String())
	assert.Equal(t, []string{"2027-08-31T09:00:00+09:00"}, listReminderTimes(owner))
}

func TestPastRemindersAreSkipped(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.AsUser(server.CreateOwner())

	// The 30-day reminder would have fired an hour ago.
	addVehicle(owner, "2027-02-08")

	assert.Equal(t, []string{"2027-02-01T09:00:00+09:00"}, listReminderTimes(owner))
}

func TestChangingTheDueDateRegeneratesReminders(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.AsUser(server.CreateOwner(withLeadDays(30, 7)))
	saved := addVehicle(owner, "2027-09-30")

	putVehicle(owner, saved.ID, testserver.Object{"inspectionDue": "2028-03-07"})

	assert.Equal(t, []string{"2028-02-06T09:00:00+09:00", "2028-02-29T09:00:00+09:00"}, listReminderTimes(owner))
}

func TestChangingLeadDaysRegeneratesRemindersOfEveryVehicle(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.AsUser(server.CreateOwner(withLeadDays(30)))
	addVehicle(owner, "2027-10-31")
	addVehicle(owner, "2027-09-30")

	owner.Patch("/account", testserver.Object{"reminderLeadDays": []int{7}})

	assert.Equal(t, []string{"2027-09-23T09:00:00+09:00", "2027-10-24T09:00:00+09:00"}, listReminderTimes(owner))
}

func TestRegenerationKeepsTheReminderWhoseTimeIsUnchanged(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.AsUser(server.CreateOwner())
	saved := addVehicle(owner, "2027-09-30")
	expected := listReminders(owner)[1]
	expected.LeadDays = 60

	putVehicle(owner, saved.ID, testserver.Object{"inspectionDue": "2027-10-30"})

	assert.Equal(t, expected, listReminders(owner)[0])
}

func TestRemindersExistOnlyWhileEnabled(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.AsUser(server.CreateOwner())
	addVehicle(owner, "2027-09-30")

	owner.Patch("/account", testserver.Object{"remindersEnabled": false})
	assert.Empty(t, listReminders(owner))

	owner.Patch("/account", testserver.Object{"remindersEnabled": true})
	assert.Len(t, listReminders(owner), 3)
}

func TestRegenerationLeavesOtherUsersReminders(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner, otherUser := server.AsUser(server.CreateOwner()), server.AsUser(server.CreateOwner())
	addVehicle(owner, "2027-09-30")
	addVehicle(otherUser, "2027-09-30")

	otherUser.Patch("/account", testserver.Object{"reminderLeadDays": []int{}})

	assert.Len(t, listReminders(owner), 3)
	assert.Empty(t, listReminders(otherUser))
}

func TestDeletingAVehicleDeletesItsReminders(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.AsUser(server.CreateOwner())
	saved := addVehicle(owner, "2027-09-30")

	owner.Delete("/vehicles/" + saved.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listVehicles(owner))
	assert.Zero(t, server.CountRows("reminders"))
}
