package push

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/config"
	"machipit/server/test/testpush"
)

func formatFCMError(errorCode string) string {
	return fmt.Sprintf(`{"error": {"details": [
		{"@type": "type.googleapis.com/google.rpc.BadRequest"},
		{"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", "errorCode": %q}
	]}}`, errorCode)
}

func TestFCMRequestHasTheDocumentedShape(t *testing.T) {
	sender, server := startSender(t, Android)

	require.NoError(t, sender.Send(t.Context(), testMessage))

	assert.JSONEq(t, `{"message": {
		"token": "device-token",
		"notification": {"title": "Title", "body": "本文"},
		"data": {"body": "{\"id\":\"42\",\"kind\":\"booking_confirmed\"}", "channelId": "default"},
		"android": {"priority": "HIGH", "notification": {"tag": "42", "channel_id": "default"}}
	}}`, server.Requests()[0].Body)
}

func TestFCMFailuresAreClassified(t *testing.T) {
	sender, server := startSender(t, Android)
	for _, testCase := range []struct {
		status         int
		body, expected string
	}{
		{404, formatFCMError("UNREGISTERED"), "unregistered"},
		{404, `{"error": {"status": "NOT_FOUND"}}`, "rejected"},
		{400, formatFCMError("INVALID_ARGUMENT"), "rejected"},
		{403, formatFCMError("SENDER_ID_MISMATCH"), "rejected"},
		{500, formatFCMError("INTERNAL"), "temporary"},
		{503, formatFCMError("UNAVAILABLE"), "temporary"},
		{502, `<html>Bad Gateway</html>`, "temporary"},
	} {
		server.SetResponder(testpush.NewResponder(testCase.status, testCase.body))

		assert.Equal(t, testCase.expected, classifyError(sender.Send(t.Context(), testMessage)), testCase.body)
	}
}

func TestFCMRateLimitCarriesRetryAfter(t *testing.T) {
	sender, server := startSender(t, Android)
	for header, expected := range map[string]time.Duration{"120": 2 * time.Minute, "": time.Minute, "-1": time.Minute} {
		server.SetResponder(func(response http.ResponseWriter, _ *http.Request) {
			response.Header().Set("Retry-After", header)
			response.WriteHeader(http.StatusTooManyRequests)
		})

		assert.Equal(t, &RateLimitError{RetryAfter: expected}, sender.Send(t.Context(), testMessage), header)
	}
}

func TestAccessTokenTimeoutIsTemporary(t *testing.T) {
	sender, err := NewFCM(parseSettings[config.FCM](t, testpush.StartFCM(t).Environment), &http.Client{Timeout: time.Nanosecond})
	require.NoError(t, err)

	err = sender.Send(t.Context(), testMessage)

	assert.ErrorContains(t, err, "get FCM access token")
	assert.Equal(t, "temporary", classifyError(err))
}
