package faults_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/push"
	"machipit/server/internal/shop"
	"machipit/server/test/testbinary"
	"machipit/server/test/testpush"
	"machipit/server/test/testserver"
)

const staffDeviceTokenPrefix = "staff-device-token-"

// dropConnection is a push responder that closes the connection without an answer.
func dropConnection(http.ResponseWriter, *http.Request) {
	panic(http.ErrAbortHandler)
}

// newPushingRequest returns a booking request that causes one push on each platform.
func (f *fixture) newPushingRequest() testbinary.Request {
	return f.newBookingRequest(f.createShopWithDevices())
}

// createShopWithDevices inserts a shop whose staff member has a device on each platform.
func (f *fixture) createShopWithDevices() shop.Shop {
	target := f.CreateShop()
	staff := f.CreateStaff(target)
	for _, platform := range []string{"ios", "android"} {
		registration := testserver.Object{"pushToken": staffDeviceTokenPrefix + platform, "pushPlatform": platform}
		f.AsUser(staff).Patch("/account", registration).RequireStatus(http.StatusOK)
	}
	return target
}

func (f *fixture) countPushJobs(state string) int {
	return f.queryCount("SELECT count(*) FROM river_job WHERE kind = 'push' AND state = ?", state)
}

func TestPushesGoOutAfterAnOutage(t *testing.T) {
	t.Parallel()
	for name, responder := range map[string]http.HandlerFunc{
		"status 503":         testpush.NewResponder(http.StatusServiceUnavailable, ""),
		"dropped connection": dropConnection,
		"no response":        hangUntilDisconnected,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.apns.SetResponder(responder)
			f.fcm.SetResponder(responder)
			require.Equal(t, http.StatusCreated, f.startInstance("server").Send(f.newPushingRequest()).Status)
			f.waitUntil("both pushes have failed", func() bool { return f.countPushJobs("retryable") == 2 })

			f.apns.SetResponder(nil)
			f.fcm.SetResponder(nil)
			f.skipRetryDelays()

			f.waitUntil("both pushes have completed", func() bool { return f.countPushJobs("completed") == 2 })
			for _, requests := range [][]testpush.Request{f.apns.Requests(), f.fcm.Requests()} {
				require.GreaterOrEqual(t, len(requests), 2)
				assert.Equal(t, "1", requests[len(requests)-1].CollapseKey, "the notification's ID")
			}
		})
	}
}

func TestHangingAPNsBlocksNeitherRequestsNorFCM(t *testing.T) {
	t.Parallel()
	const bookingCount = push.MaxConcurrentSends + 10
	f := newFixture(t)
	f.apns.SetResponder(hangUntilDisconnected)
	instance, target := f.startInstance("server"), f.createShopWithDevices()

	for range bookingCount {
		require.Equal(t, http.StatusCreated, instance.Send(f.newBookingRequest(target)).Status)
	}

	f.waitUntil("FCM has every push", func() bool { return len(f.fcm.Requests()) >= bookingCount })
}

func TestWorkersResumeAfterTerminatedDatabaseConnections(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	instance, request := f.startInstance("server"), f.newPushingRequest()

	f.terminateConnections("server")

	f.waitUntil("a booking succeeds", func() bool { return instance.Send(request).Status == http.StatusCreated })
	f.waitUntil("both pushes have completed", func() bool {
		f.skipRetryDelays()
		return f.countPushJobs("completed") >= 2
	})
}
