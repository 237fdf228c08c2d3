package testpush

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"
)

// FCMAccessToken is the OAuth token that the stand-in issues.
const FCMAccessToken = "fcm-access-token"

// StartFCM runs a stand-in for FCM and its OAuth token endpoint until t ends.
func StartFCM(t testing.TB) *Server {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	require.NoError(t, err)
	server := startServer(t)
	credentials, err := json.Marshal(map[string]string{
		"type":         "service_account",
		"project_id":   "test-project",
		"client_email": "push@example.com",
		"private_key":  string(encodePrivateKey(t, key)),
		"token_uri":    server.URL + "/token",
	})
	require.NoError(t, err)
	server.Environment = []string{"FCM_URL=" + server.URL, "FCM_CREDENTIALS_FILE=" + writeCredentials(t, credentials)}

	server.HandleFunc("POST /token", func(response http.ResponseWriter, request *http.Request) {
		assertion, err := jwt.Parse(request.FormValue("assertion"), func(*jwt.Token) (any, error) { return key.Public(), nil })
		if err != nil || assertion.Claims.(jwt.MapClaims)["scope"] != "https://www.googleapis.com/auth/firebase.messaging" {
			http.Error(response, `{"error":"invalid_grant"}`, http.StatusBadRequest)
			return
		}
		fmt.Fprintf(response, `{"access_token":%q,"token_type":"Bearer","expires_in":3600}`, FCMAccessToken)
	})
	server.HandleFunc("POST /v1/projects/test-project/messages:send", server.handleFCMMessage)
	return server
}

func (s *Server) handleFCMMessage(response http.ResponseWriter, request *http.Request) {
	if request.Header.Get("Authorization") != "Bearer "+FCMAccessToken {
		http.Error(response, `{"error":{"status":"UNAUTHENTICATED"}}`, http.StatusUnauthorized)
		return
	}
	var payload struct {
		Message struct {
			Token   string
			Android struct{ Notification struct{ Tag string } }
		}
	}
	body, err := io.ReadAll(request.Body)
	if err != nil || json.Unmarshal(body, &payload) != nil {
		http.Error(response, `{"error":{"status":"INVALID_ARGUMENT"}}`, http.StatusBadRequest)
		return
	}
	s.recordAndRespond(Request{
		DeviceToken: payload.Message.Token,
		CollapseKey: payload.Message.Android.Notification.Tag,
		Header:      request.Header,
		Body:        string(body),
	}, response, request)
}
