package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/internal/auth"
	"machipit/server/test/testserver"
)

const sessionIdleTimeout = 90 * 24 * time.Hour

func TestSignOutEndsOnlyThatSession(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.CreateOwner()
	firstPhone, secondPhone := server.AsUser(owner), server.AsUser(owner)

	firstPhone.Delete("/auth/session").RequireStatus(http.StatusNoContent)

	firstPhone.Get("/account").RequireStatus(http.StatusUnauthorized)
	secondPhone.Get("/account").RequireStatus(http.StatusOK)
}

func TestSessionTokenIsNotStoredInPlaintext(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	session := testserver.Decode[api.Session](verifySignInCode(server.AsGuest(), receiveSignInCode(server)))

	var stored auth.Session
	require.NoError(t, server.DB.Take(&stored).Error)
	assert.NotContains(t, string(stored.TokenHash), session.Token)
}

func TestSessionExpiresAfterNinetyIdleDays(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.AsUser(server.CreateOwner())

	server.Clock.Advance(sessionIdleTimeout)

	client.Get("/account").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestEachRequestExtendsTheSession(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.AsUser(server.CreateOwner())

	for range 2 {
		server.Clock.Advance(sessionIdleTimeout - time.Hour)
		client.Get("/account").RequireStatus(http.StatusOK)
	}
}

func TestCleanupRemovesOnlyExpiredSignInData(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createSignInData := func() {
		server.AsUser(server.CreateOwner())
		receiveSignInCode(server)
		failSignIn(server, 1)
	}
	createSignInData()
	server.Clock.Advance(sessionIdleTimeout)
	createSignInData()
	server.Clock.Advance(59 * time.Minute)

	require.NoError(t, server.Handler.Auth.RemoveExpired(t.Context()))

	for _, table := range []string{"sessions", "sign_in_codes", "sign_in_failures"} {
		assert.Equal(t, 1, server.CountRows(table), table)
	}
}
