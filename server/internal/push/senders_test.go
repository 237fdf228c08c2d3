package push

import (
	"errors"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/clock"
	"machipit/server/internal/config"
	"machipit/server/test/testpush"
)

var testMessage = Message{
	Token: "device-token", Title: "Title", Body: "本文", CollapseKey: "42",
	Data: map[string]string{"id": "42", "kind": "booking_confirmed"},
}

func parseSettings[Settings any](t *testing.T, environment []string) Settings {
	settings, err := env.ParseAsWithOptions[Settings](env.Options{Environment: env.ToMap(environment)})
	require.NoError(t, err)
	return settings
}

func loadSenders(t *testing.T, environment []string) (map[Platform]Sender, error) {
	return NewSenders(parseSettings[config.APNs](t, environment), parseSettings[config.FCM](t, environment), clock.System{})
}

func startSender(t *testing.T, platform Platform) (Sender, *testpush.Server) {
	server := map[Platform]func(testing.TB) *testpush.Server{IOS: testpush.StartAPNs, Android: testpush.StartFCM}[platform](t)
	senders, err := loadSenders(t, server.Environment)
	require.NoError(t, err)
	return senders[platform], server
}

func classifyError(err error) string {
	switch {
	case err == nil:
		return "delivered"
	case errors.Is(err, ErrUnregistered):
		return "unregistered"
	case errors.Is(err, ErrRejected):
		return "rejected"
	default:
		return "temporary"
	}
}

func TestPlatformsAreOffUntilConfigured(t *testing.T) {
	senders, err := NewSenders(config.APNs{}, config.FCM{}, clock.System{})

	require.NoError(t, err)
	assert.Empty(t, senders)
}

func TestInvalidCredentialsNameTheirVariable(t *testing.T) {
	environment := slices.Concat(testpush.StartAPNs(t).Environment, testpush.StartFCM(t).Environment)
	for _, override := range []string{
		"APNS_TOPIC=", "APNS_KEY_FILE=missing.p8", "APNS_KEY_FILE=push.go", "FCM_CREDENTIALS_FILE=missing.json", "FCM_CREDENTIALS_FILE=push.go",
	} {
		_, err := loadSenders(t, append(environment, override))

		variable, _, _ := strings.Cut(override, "=")
		assert.ErrorContains(t, err, variable)
	}
}

func TestDroppedConnectionIsTemporaryAndOmitsTheDeviceToken(t *testing.T) {
	for _, platform := range []Platform{IOS, Android} {
		sender, server := startSender(t, platform)
		server.SetResponder(func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

		err := sender.Send(t.Context(), testMessage)

		require.Equal(t, "temporary", classifyError(err), platform)
		assert.NotContains(t, err.Error(), testMessage.Token)
	}
}

func TestLongTextStaysWithinThePayloadLimit(t *testing.T) {
	message := testMessage
	message.Title, message.Body = strings.Repeat("<", 2000), strings.Repeat("<", 2000)
	for _, platform := range []Platform{IOS, Android} {
		sender, server := startSender(t, platform)

		require.NoError(t, sender.Send(t.Context(), message))

		assert.Less(t, len(server.Requests()[0].Body), 4096, platform)
	}
}
