package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"machipit/server/api"
	"machipit/server/internal/account"
	"machipit/server/internal/locale"
	"machipit/server/test/testserver"
)

func getAccount(client testserver.Client) api.User {
	return testserver.Decode[api.User](client.Get("/account"))
}

func patchAccount(client testserver.Client, patch testserver.Object) api.User {
	return testserver.Decode[api.User](client.Patch("/account", patch))
}

func TestAccountPatchStoresNormalizedValues(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.AsUser(server.CreateOwner())
	areaID := server.CreateArea("1000001").ID
	expected := getAccount(owner)
	expected.DisplayName, expected.Phone, expected.Language = "山田", "090-0000-0001", locale.Japanese
	expected.DefaultAreaID, expected.RemindersEnabled, expected.ReminderLeadDays = &areaID, false, []int{60, 7}

	patched := patchAccount(owner, testserver.Object{
		"displayName": "　山田 ", "phone": "０９０ー００００ー０００１", "language": "ja",
		"defaultAreaId": areaID, "remindersEnabled": false, "reminderLeadDays": []int{7, 60},
	})

	assert.Equal(t, expected, patched)
	assert.Equal(t, expected, getAccount(owner))
}

func TestEmptyAccountPatchChangesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.AsDevice(server.CreateOwner(), "owner-phone")

	assert.Equal(t, getAccount(owner), patchAccount(owner, testserver.Object{}))
}

func TestAccountPatchClearsOnlyTheSuppliedField(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.AsUser(server.CreateOwner(func(user *account.User) { user.DisplayName, user.Phone = "山田", "090-0000-0001" }))

	patched := patchAccount(owner, testserver.Object{"phone": ""})

	assert.Empty(t, patched.Phone)
	assert.Equal(t, "山田", patched.DisplayName)
}

func TestInvalidAccountPatchNamesTheFieldAndChangesNothing(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.AsUser(server.CreateOwner())
	for _, testCase := range []struct{ key, value, field, code string }{
		{"phone", "12345", "phone", "invalid_phone"},
		{"defaultAreaId", "99999", "defaultAreaId", "invalid_value"},
		{"pushToken", "owner-phone", "pushPlatform", "required"},
		{"pushPlatform", "ios", "pushToken", "required"},
	} {
		owner.Patch("/account", testserver.Object{"displayName": "山田", testCase.key: testCase.value}).RequireFieldError(testCase.field, testCase.code)
	}
	assert.Empty(t, getAccount(owner).DisplayName)
}

func TestAccountDeletionRemovesOnlyThatUsersRows(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	var owner testserver.Client
	for range 2 {
		user := server.CreateOwner(withLeadDays(30))
		owner = server.AsUser(user)
		addVehicle(owner, "2027-09-30")
		sendNotification(t, server, "Title", user)
	}

	owner.Delete("/account").RequireStatus(http.StatusNoContent)

	owner.Get("/account").RequireStatus(http.StatusUnauthorized)
	for _, table := range []string{"users", "sessions", "vehicles", "reminders", "notifications"} {
		assert.Equal(t, 1, server.CountRows(table), table)
	}
}

func TestAccountResponseIsNotCacheable(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	assert.Equal(t, "no-store", server.AsUser(server.CreateOwner()).Get("/account").Header.Get("Cache-Control"))
}
