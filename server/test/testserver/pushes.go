package testserver

import (
	"net/http"
	"time"

	"github.com/stretchr/testify/require"

	"machipit/server/dev/fake"
	"machipit/server/internal/account"
	"machipit/server/internal/push"
)

// AsDevice returns a client with a new session of user that has registered the iOS token deviceToken.
func (s *Server) AsDevice(user account.User, deviceToken string) Client {
	s.t.Helper()
	client := s.AsUser(user)
	client.Patch("/account", Object{"pushToken": deviceToken, "pushPlatform": push.IOS}).RequireStatus(http.StatusOK)
	return client
}

// DeliverPushes runs the workers until no job is waiting or running, and returns every push so far, newest first.
func (s *Server) DeliverPushes() []fake.Push {
	s.t.Helper()
	require.NoError(s.t, s.Jobs.Start(s.t.Context()))
	require.Eventually(s.t, func() bool {
		var jobCount int64
		err := s.DB.Table("river_job").Where("state IN ('available', 'running')").Count(&jobCount).Error
		return err == nil && jobCount == 0
	}, time.Minute, 20*time.Millisecond, "jobs are still queued")
	require.NoError(s.t, s.Jobs.Stop(s.t.Context()))
	return s.Pushes.List("")
}
