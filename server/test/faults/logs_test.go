package faults_test

import (
	"encoding/json"
	"net/http"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/test/testbinary"
	"machipit/server/test/testpush"
	"machipit/server/test/testserver"
	"machipit/server/test/testsmtp"
)

func verifyCode(instance *testbinary.Process, code string) testbinary.Response {
	return instance.Send(testbinary.Request{Method: http.MethodPost, Path: "/auth/verify", Body: testserver.Object{"email": signInEmail, "code": code}})
}

func (f *fixture) signIn(instance *testbinary.Process) (code, token string) {
	require.Equal(f.t, http.StatusNoContent, requestCode(instance, signInEmail).Status)
	code = testsmtp.FindSignInCode(f.smtp.Messages()[0].Body)
	response := verifyCode(instance, code)
	require.Equal(f.t, http.StatusOK, response.Status, response.Body)
	var session api.Session
	require.NoError(f.t, json.Unmarshal([]byte(response.Body), &session))
	return code, session.Token
}

func TestLogsOfSuccessesAndFailuresHoldNoCodeTokenEmailOrPosition(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	instance := f.startInstance("server", "LOG_LEVEL=debug")
	code, token := f.signIn(instance)
	search := testbinary.Request{Method: http.MethodGet, Path: "/shops?lat=35.681234&lng=139.767125", Token: token}
	require.Equal(t, http.StatusOK, instance.Send(search).Status)

	f.smtp.SetRecipientCheck(deferRecipient)
	assertMailUnavailable(t, requestCode(instance, signInEmail))
	f.apns.SetResponder(dropConnection)
	f.fcm.SetResponder(testpush.NewResponder(http.StatusInternalServerError, `{"error": {"message": "`+staffDeviceTokenPrefix+`android"}}`))
	instance.Send(f.newPushingRequest())
	f.waitUntil("both pushes have failed", func() bool { return f.countPushJobs("retryable") == 2 })
	f.executeSQL("DROP TABLE shops, sign_in_codes CASCADE")
	require.Equal(t, http.StatusInternalServerError, instance.Send(search).Status)
	require.Equal(t, http.StatusInternalServerError, verifyCode(instance, code).Status)
	instance.Stop(syscall.SIGTERM)

	log := instance.ReadLog()
	for _, cause := range []string{"reply code 451", "call APNs", "FCM responded with status 500", "does not exist"} {
		require.Contains(t, log, cause)
	}
	for _, secret := range []string{token, signInEmail, staffDeviceTokenPrefix, testpush.FCMAccessToken} {
		assert.NotContains(t, log, secret)
	}
	// The boundaries keep the digits of timestamps and durations from matching.
	assert.NotRegexp(t, `\b(`+code+`|35\.681234|139\.767125)\b`, log)
}
