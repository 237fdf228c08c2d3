package httpapi_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/application"
	"machipit/server/internal/push"
	"machipit/server/test/testserver"
)

type failingPushSender struct{ err error }

func (s failingPushSender) Send(context.Context, push.Message) error { return s.err }

type pushJobRow struct {
	State       string
	AttemptedAt time.Time
	ScheduledAt time.Time
}

func listPushedTokens(server *testserver.Server) []string {
	var tokens []string
	for _, delivered := range server.DeliverPushes() {
		tokens = append(tokens, delivered.Token)
	}
	return tokens
}

// attemptFailingPush runs one push whose sender returns err, and returns its job and its recipient.
func attemptFailingPush(t *testing.T, err error) (pushJobRow, testserver.Client) {
	return attemptPush(t, map[push.Platform]push.Sender{push.IOS: failingPushSender{err}})
}

func attemptPush(t *testing.T, senders map[push.Platform]push.Sender) (pushJobRow, testserver.Client) {
	server := testserver.New(t, func(dependencies *application.Dependencies) { dependencies.PushSenders = senders })
	user := server.CreateOwner()
	owner := server.AsDevice(user, "owner-phone")
	sendNotification(t, server, "Title", user)
	server.DeliverPushes()

	var job pushJobRow
	require.NoError(t, server.DB.Table("river_job").Where("kind = 'push'").Take(&job).Error)
	return job, owner
}

func TestPushReachesEachPhoneOfItsRecipientOnly(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateOwner()
	server.AsDevice(user, "iphone")
	patchAccount(server.AsUser(user), testserver.Object{"pushToken": "pixel", "pushPlatform": "android"})
	server.AsDevice(server.CreateOwner(), "other-phone")

	sendNotification(t, server, "Title", user)

	require.ElementsMatch(t, []string{"iphone", "pixel"}, listPushedTokens(server))
	assert.Equal(t, push.Android, server.Pushes.List("pixel")[0].Platform)
}

func TestPushQueuedBeforeSignOutDoesNotReachThePhonesNextUser(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	previousUser := server.CreateOwner()
	previousSession := server.AsDevice(previousUser, "shared-phone")
	sendNotification(t, server, "Title", previousUser)

	previousSession.Delete("/auth/session")
	server.AsDevice(server.CreateOwner(), "shared-phone")

	assert.Empty(t, server.DeliverPushes())
}

func TestDeviceTokenMovesToTheNextUserAfterAnOfflineSignOut(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	previousUser, nextUser := server.CreateOwner(), server.CreateOwner()
	server.AsDevice(previousUser, "shared-phone")
	sendNotification(t, server, "For the previous user", previousUser)

	server.AsDevice(nextUser, "shared-phone")
	sendNotification(t, server, "For the next user", nextUser)

	pushes := server.DeliverPushes()
	require.Len(t, pushes, 1)
	assert.Equal(t, "For the next user", pushes[0].Title)
}

func TestConcurrentRegistrationsOfOneDeviceTokenSucceed(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	clients := []testserver.Client{server.AsUser(server.CreateOwner()), server.AsUser(server.CreateOwner())}

	countByStatus := testserver.CountConcurrentStatuses(20, func(index int) testserver.Response {
		return clients[index%2].Patch("/account", testserver.Object{"pushToken": "shared-phone", "pushPlatform": "ios"})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 20}, countByStatus)
}

func TestPushesStopOnceTheAppLearnsThatItsSessionExpired(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateOwner()
	owner := server.AsDevice(user, "owner-phone")
	server.Clock.Advance(sessionIdleTimeout)

	owner.Get("/account").RequireStatus(http.StatusUnauthorized)
	sendNotification(t, server, "Title", user)

	assert.Empty(t, server.DeliverPushes())
}

func TestUnregisteredDeviceTokenIsRemoved(t *testing.T) {
	t.Parallel()
	job, owner := attemptFailingPush(t, push.ErrUnregistered)

	assert.Equal(t, "completed", job.State)
	assert.Nil(t, getAccount(owner).PushToken)
}

func TestRejectedPushIsNotRetried(t *testing.T) {
	t.Parallel()
	job, _ := attemptFailingPush(t, push.ErrRejected)

	assert.Equal(t, "cancelled", job.State)
}

func TestRejectedPushKeepsTheDeviceToken(t *testing.T) {
	t.Parallel()
	_, owner := attemptFailingPush(t, push.ErrRejected)

	assert.Equal(t, new("owner-phone"), getAccount(owner).PushToken)
}

func TestTemporaryPushFailureIsRetriedAfterAtLeastTenSeconds(t *testing.T) {
	t.Parallel()
	job, _ := attemptFailingPush(t, errors.New("connection refused"))

	assert.Equal(t, "retryable", job.State)
	assert.GreaterOrEqual(t, job.ScheduledAt.Sub(job.AttemptedAt), 10*time.Second)
}

func TestRateLimitedPushWaitsForRetryAfter(t *testing.T) {
	t.Parallel()
	job, _ := attemptFailingPush(t, &push.RateLimitError{RetryAfter: time.Hour})

	assert.Equal(t, "scheduled", job.State)
	assert.GreaterOrEqual(t, job.ScheduledAt.Sub(job.AttemptedAt), time.Hour)
}

func TestPushToAnUnconfiguredPlatformIsNotRetried(t *testing.T) {
	t.Parallel()
	job, _ := attemptPush(t, nil)

	assert.Equal(t, "completed", job.State)
}
