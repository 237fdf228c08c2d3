package push

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"os"
	"strconv"
	"time"

	"golang.org/x/oauth2"
	"golang.org/x/oauth2/google"
	"golang.org/x/sync/singleflight"

	"machipit/server/internal/config"
)

const (
	fcmScope             = "https://www.googleapis.com/auth/firebase.messaging"
	fcmDefaultRetryAfter = time.Minute
	// androidChannelID names the notification channel that the app creates.
	androidChannelID = "default"
)

// FCM is the Sender for Android.
type FCM struct {
	endpoint      string
	client        *http.Client
	tokenSource   oauth2.TokenSource
	tokenRequests singleflight.Group
}

// NewFCM reads the service account key at settings.CredentialsFile.
func NewFCM(settings config.FCM, client *http.Client) (*FCM, error) {
	content, err := os.ReadFile(settings.CredentialsFile)
	if err != nil {
		return nil, fmt.Errorf("read FCM_CREDENTIALS_FILE: %w", err)
	}
	credentials, err := google.JWTConfigFromJSON(content, fcmScope)
	if err != nil {
		return nil, fmt.Errorf("parse FCM_CREDENTIALS_FILE: %w", err)
	}
	var project struct {
		ID string `json:"project_id"`
	}
	if json.Unmarshal(content, &project) != nil || project.ID == "" {
		return nil, errors.New("FCM_CREDENTIALS_FILE has no project_id")
	}
	return &FCM{
		endpoint:    settings.URL + "/v1/projects/" + project.ID + "/messages:send",
		client:      client,
		tokenSource: credentials.TokenSource(context.WithValue(context.Background(), oauth2.HTTPClient, client)),
	}, nil
}

// Send implements Sender.
func (f *FCM) Send(ctx context.Context, message Message) error {
	accessToken, err := f.getAccessToken()
	if err != nil {
		return err
	}
	data, err := json.Marshal(message.Data)
	if err != nil {
		return fmt.Errorf("encode push data: %w", err)
	}
	payload := map[string]any{"message": map[string]any{
		"token":        message.Token,
		"notification": newAlert(message),
		// expo-notifications reads a notification's data from the JSON string in data.body.
		"data": map[string]string{"body": string(data), "channelId": androidChannelID},
		"android": map[string]any{
			"priority":     "HIGH",
			"notification": map[string]string{"tag": message.CollapseKey, "channel_id": androidChannelID},
		},
	}}
	received, err := postJSON(ctx, f.client, f.endpoint, http.Header{"Authorization": {"Bearer " + accessToken}}, payload)
	if err != nil {
		return fmt.Errorf("call FCM: %w", err)
	}
	if received.status == http.StatusOK {
		return nil
	}
	return classifyFCMFailure(received)
}

// getAccessToken shares one request between concurrent callers. The token source alone would make
// them wait in turn, each for a full timeout, while its endpoint hangs.
func (f *FCM) getAccessToken() (string, error) {
	token, err, _ := f.tokenRequests.Do("", func() (any, error) { return f.tokenSource.Token() })
	if err != nil {
		return "", fmt.Errorf("get FCM access token: %w", err)
	}
	return token.(*oauth2.Token).AccessToken, nil
}

func classifyFCMFailure(received response) error {
	errorCode := parseFCMErrorCode(received.body)
	failure := fmt.Errorf("FCM responded with status %d, error code %q", received.status, errorCode)

	switch {
	case errorCode == "UNREGISTERED":
		return ErrUnregistered
	case received.status == http.StatusTooManyRequests:
		if seconds, err := strconv.Atoi(received.header.Get("Retry-After")); err == nil && seconds > 0 {
			return &RateLimitError{RetryAfter: time.Duration(seconds) * time.Second}
		}
		return &RateLimitError{RetryAfter: fcmDefaultRetryAfter}
	case received.status >= http.StatusInternalServerError:
		return failure
	default:
		return fmt.Errorf("%w: %w", ErrRejected, failure)
	}
}

func parseFCMErrorCode(content []byte) string {
	var body struct {
		Error struct{ Details []struct{ ErrorCode string } }
	}
	_ = json.Unmarshal(content, &body) // Without a JSON body, the status alone decides.
	for _, detail := range body.Error.Details {
		if detail.ErrorCode != "" {
			return detail.ErrorCode
		}
	}
	return ""
}
