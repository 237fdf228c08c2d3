package push

import (
	"crypto/tls"
	"crypto/x509"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/clock"
	"machipit/server/internal/config"
	"machipit/server/test/testpush"
)

type stoppedClock struct{ now time.Time }

func (c *stoppedClock) Now() time.Time { return c.now }

func listProviderTokens(server *testpush.Server) []string {
	var tokens []string
	for _, request := range server.Requests() {
		tokens = append(tokens, request.Header.Get("Authorization"))
	}
	return tokens
}

func TestAPNsRequestHasTheDocumentedShape(t *testing.T) {
	sender, server := startSender(t, IOS)

	require.NoError(t, sender.Send(t.Context(), testMessage))

	request := server.Requests()[0]
	assert.Equal(t, "device-token", request.DeviceToken)
	assert.Equal(t, "42", request.CollapseKey)
	assert.Equal(t, "com.example.machipit", request.Header.Get("Apns-Topic"))
	assert.Equal(t, "alert", request.Header.Get("Apns-Push-Type"))
	assert.JSONEq(t, `{
		"aps": {"alert": {"title": "Title", "body": "本文"}, "sound": "default"},
		"body": {"id": "42", "kind": "booking_confirmed"}
	}`, request.Body)
}

func TestAPNsIsCalledOverHTTP2(t *testing.T) {
	server := testpush.StartAPNs(t)
	server.SetResponder(func(_ http.ResponseWriter, request *http.Request) { assert.Equal(t, "HTTP/2.0", request.Proto) })
	tlsServer := httptest.NewUnstartedServer(server)
	tlsServer.EnableHTTP2 = true
	tlsServer.StartTLS()
	defer tlsServer.Close()
	roots := x509.NewCertPool()
	roots.AddCert(tlsServer.Certificate())
	client := newHTTPClient()
	client.Transport.(*http.Transport).TLSClientConfig = &tls.Config{RootCAs: roots}
	sender, err := NewAPNs(parseSettings[config.APNs](t, append(server.Environment, "APNS_URL="+tlsServer.URL)), client, clock.System{})
	require.NoError(t, err)

	assert.NoError(t, sender.Send(t.Context(), testMessage))
}

func TestAPNsFailuresAreClassified(t *testing.T) {
	sender, server := startSender(t, IOS)
	for _, testCase := range []struct {
		status         int
		body, expected string
	}{
		{410, `{"reason":"Unregistered"}`, "unregistered"},
		{410, `{"reason":"ExpiredToken"}`, "unregistered"},
		{400, `{"reason":"BadDeviceToken"}`, "rejected"},
		{403, `{"reason":"InvalidProviderToken"}`, "rejected"},
		{413, `{"reason":"PayloadTooLarge"}`, "rejected"},
		{403, `{"reason":"ExpiredProviderToken"}`, "temporary"},
		{429, `{"reason":"TooManyRequests"}`, "temporary"},
		{500, `{"reason":"InternalServerError"}`, "temporary"},
		{502, `<html>Bad Gateway</html>`, "temporary"},
	} {
		server.SetResponder(testpush.NewResponder(testCase.status, testCase.body))

		assert.Equal(t, testCase.expected, classifyError(sender.Send(t.Context(), testMessage)), testCase.body)
	}
}

func TestProviderTokenIsRenewedBetweenTwentyAndSixtyMinutes(t *testing.T) {
	server, testClock := testpush.StartAPNs(t), &stoppedClock{now: time.Now()}
	sender, err := NewAPNs(parseSettings[config.APNs](t, server.Environment), newHTTPClient(), testClock)
	require.NoError(t, err)

	for _, delay := range []time.Duration{0, 20 * time.Minute, 39 * time.Minute} {
		testClock.now = testClock.now.Add(delay)
		require.NoError(t, sender.Send(t.Context(), testMessage))
	}

	tokens := listProviderTokens(server)
	assert.Equal(t, tokens[0], tokens[1])
	assert.NotEqual(t, tokens[1], tokens[2])
}

func TestExpiredProviderTokenIsReplaced(t *testing.T) {
	sender, server := startSender(t, IOS)
	server.SetResponder(testpush.NewResponder(http.StatusForbidden, `{"reason":"ExpiredProviderToken"}`))

	for range 2 {
		require.Error(t, sender.Send(t.Context(), testMessage))
	}

	tokens := listProviderTokens(server)
	assert.NotEqual(t, tokens[0], tokens[1])
}
