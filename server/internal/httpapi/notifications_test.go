package httpapi_test

import (
	"errors"
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"machipit/server/api"
	"machipit/server/internal/account"
	"machipit/server/internal/entity"
	"machipit/server/internal/locale"
	"machipit/server/internal/notification"
	"machipit/server/test/testserver"
)

// newInboxMessage returns a message whose body is the code of the language it is rendered in.
func newInboxMessage(title string) notification.Message {
	return notification.Message{
		Kind:   notification.KindBookingRemoved,
		Render: func(language locale.Language) (string, string) { return title, string(language) },
	}
}

func sendNotification(t *testing.T, server *testserver.Server, title string, recipients ...account.User) {
	recipientIDs := pluckField(recipients, func(user account.User) entity.ID { return user.ID })
	require.NoError(t, server.DB.Transaction(func(tx *gorm.DB) error {
		return server.Handler.Notifications.Send(tx, newInboxMessage(title), recipientIDs...)
	}))
}

func getInbox(client testserver.Client) api.NotificationList {
	return testserver.Decode[api.NotificationList](client.Get("/notifications"))
}

func listInboxTitles(client testserver.Client) []string {
	return pluckField(getInbox(client).Items, func(item api.Notification) string { return item.Title })
}

// newOwnerWithNotifications returns the client of an owner whose notifications are titled "0", "1" and so on.
func newOwnerWithNotifications(t *testing.T, notificationCount int) testserver.Client {
	server := testserver.New(t)
	user := server.CreateOwner()
	for index := range notificationCount {
		sendNotification(t, server, strconv.Itoa(index), user)
	}
	return server.AsUser(user)
}

func TestInboxIsPagedNewestFirst(t *testing.T) {
	t.Parallel()
	owner := newOwnerWithNotifications(t, 21)

	firstPage := getInbox(owner)
	lastPage := testserver.Decode[api.NotificationList](owner.Get("/notifications?cursor=" + *firstPage.NextCursor))

	assert.Equal(t, "20", firstPage.Items[0].Title)
	assert.Equal(t, "0", lastPage.Items[0].Title)
	assert.Nil(t, lastPage.NextCursor)
}

func TestUnreadCountCoversEveryPage(t *testing.T) {
	t.Parallel()

	assert.Equal(t, 21, getInbox(newOwnerWithNotifications(t, 21)).UnreadCount)
}

func TestNotificationIsWrittenInEachRecipientsLanguage(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	englishUser := server.CreateOwner()
	japaneseUser := server.CreateOwner(func(user *account.User) { user.Language = locale.Japanese })

	sendNotification(t, server, "Title", englishUser, japaneseUser)

	assert.Equal(t, "en", getInbox(server.AsUser(englishUser)).Items[0].Body)
	assert.Equal(t, "ja", getInbox(server.AsUser(japaneseUser)).Items[0].Body)
}

func TestNotificationSkipsADeletedRecipient(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	deletedUser, remainingUser := server.CreateOwner(), server.CreateOwner()
	server.AsUser(deletedUser).Delete("/account").RequireStatus(http.StatusNoContent)

	sendNotification(t, server, "Title", deletedUser, remainingUser)

	assert.Equal(t, []string{"Title"}, listInboxTitles(server.AsUser(remainingUser)))
}

func TestRolledBackTransactionLeavesNoNotificationOrJob(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateOwner()
	owner := server.AsDevice(user, "owner-phone")

	require.Error(t, server.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, server.Handler.Notifications.Send(tx, newInboxMessage("Title"), user.ID))
		return errors.New("a later step failed")
	}))

	assert.Empty(t, getInbox(owner).Items)
	assert.Zero(t, server.CountRows("river_job"))
}

func TestMarkingOneNotificationLeavesTheOthersUnread(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateOwner()
	owner := server.AsUser(user)
	sendNotification(t, server, "Older", user)
	sendNotification(t, server, "Newer", user)

	owner.Post("/notifications/read", testserver.Object{"id": getInbox(owner).Items[1].ID}).RequireStatus(http.StatusNoContent)

	inbox := getInbox(owner)
	assert.Equal(t, []bool{false, true}, []bool{inbox.Items[0].Read, inbox.Items[1].Read})
	assert.Equal(t, 1, inbox.UnreadCount)
}

func TestMarkingAllNotificationsAffectsOnlyTheCaller(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user, otherUser := server.CreateOwner(), server.CreateOwner()
	sendNotification(t, server, "Older", user, otherUser)
	sendNotification(t, server, "Newer", user, otherUser)

	server.AsUser(user).Post("/notifications/read", testserver.Object{}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 0, getInbox(server.AsUser(user)).UnreadCount)
	assert.Equal(t, 2, getInbox(server.AsUser(otherUser)).UnreadCount)
}

func TestAnotherUsersNotificationCannotBeMarked(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateOwner()
	sendNotification(t, server, "Title", user)
	selection := testserver.Object{"id": getInbox(server.AsUser(user)).Items[0].ID}

	server.AsUser(server.CreateOwner()).Post("/notifications/read", selection).RequireProblem(http.StatusNotFound, "not_found")
}
