package testpush

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

// StartAPNs runs a stand-in for APNs until t ends.
func StartAPNs(t testing.TB) *Server {
	const keyID, teamID = "KEY1234567", "TEAM123456"
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	server := startServer(t)
	server.Environment = []string{
		"APNS_URL=" + server.URL,
		"APNS_KEY_FILE=" + writeCredentials(t, encodePrivateKey(t, key)),
		"APNS_KEY_ID=" + keyID,
		"APNS_TEAM_ID=" + teamID,
		"APNS_TOPIC=com.example.machipit",
	}

	server.HandleFunc("POST /3/device/{token}", func(response http.ResponseWriter, request *http.Request) {
		providerToken, err := jwt.Parse(strings.TrimPrefix(request.Header.Get("Authorization"), "bearer "),
			func(*jwt.Token) (any, error) { return key.Public(), nil }, jwt.WithIssuer(teamID))
		if err != nil || providerToken.Header["kid"] != keyID || providerToken.Claims.(jwt.MapClaims)["iat"] == nil {
			http.Error(response, `{"reason":"InvalidProviderToken"}`, http.StatusForbidden)
			return
		}
		body, err := io.ReadAll(request.Body)
		if err != nil {
			return // The client has disconnected.
		}
		server.recordAndRespond(Request{
			DeviceToken: request.PathValue("token"),
			CollapseKey: request.Header.Get("Apns-Collapse-Id"),
			Header:      request.Header,
			Body:        string(body),
		}, response, request)
	})
	return server
}
