package push

import (
	"context"
	"crypto/ecdsa"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"os"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"machipit/server/internal/clock"
	"machipit/server/internal/config"
)

// APNs refuses a provider token that is renewed within 20 minutes or is older than 60.
const providerTokenLifetime = 40 * time.Minute

// APNs is the Sender for iOS.
type APNs struct {
	settings config.APNs
	key      *ecdsa.PrivateKey
	client   *http.Client
	clock    clock.Clock

	mutex         sync.Mutex
	providerToken string
	issuedAt      time.Time
}

// NewAPNs reads the signing key at settings.KeyFile.
func NewAPNs(settings config.APNs, client *http.Client, tokenClock clock.Clock) (*APNs, error) {
	if settings.KeyID == "" || settings.TeamID == "" || settings.Topic == "" {
		return nil, errors.New("APNS_KEY_FILE requires APNS_KEY_ID, APNS_TEAM_ID and APNS_TOPIC")
	}
	content, err := os.ReadFile(settings.KeyFile)
	if err != nil {
		return nil, fmt.Errorf("read APNS_KEY_FILE: %w", err)
	}
	key, err := jwt.ParseECPrivateKeyFromPEM(content)
	if err != nil {
		return nil, fmt.Errorf("parse APNS_KEY_FILE: %w", err)
	}
	return &APNs{settings: settings, key: key, client: client, clock: tokenClock}, nil
}

// Send implements Sender.
func (a *APNs) Send(ctx context.Context, message Message) error {
	providerToken, err := a.getProviderToken()
	if err != nil {
		return err
	}
	header := http.Header{
		"Authorization":    {"bearer " + providerToken},
		"Apns-Topic":       {a.settings.Topic},
		"Apns-Push-Type":   {"alert"},
		"Apns-Collapse-Id": {message.CollapseKey},
	}
	payload := map[string]any{
		"aps": map[string]any{"alert": newAlert(message), "sound": "default"},
		// expo-notifications reads a notification's data from this key only.
		"body": message.Data,
	}
	received, err := postJSON(ctx, a.client, a.settings.URL+"/3/device/"+url.PathEscape(message.Token), header, payload)
	if err != nil {
		return fmt.Errorf("call APNs: %w", err)
	}
	if received.status == http.StatusOK {
		return nil
	}
	return a.handleFailure(received, providerToken)
}

func (a *APNs) handleFailure(received response, providerToken string) error {
	var body struct{ Reason string }
	_ = json.Unmarshal(received.body, &body) // Without a JSON body, the status alone decides.
	failure := fmt.Errorf("APNs responded with status %d, reason %q", received.status, body.Reason)

	switch {
	case received.status == http.StatusGone:
		return ErrUnregistered
	case body.Reason == "ExpiredProviderToken":
		a.discardProviderToken(providerToken)
		return failure
	case received.status == http.StatusTooManyRequests, received.status >= http.StatusInternalServerError:
		return failure
	default:
		return fmt.Errorf("%w: %w", ErrRejected, failure)
	}
}

func (a *APNs) getProviderToken() (string, error) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	now := a.clock.Now()
	if a.providerToken != "" && now.Sub(a.issuedAt) < providerTokenLifetime {
		return a.providerToken, nil
	}

	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.RegisteredClaims{Issuer: a.settings.TeamID, IssuedAt: jwt.NewNumericDate(now)})
	token.Header["kid"] = a.settings.KeyID
	signed, err := token.SignedString(a.key)
	if err != nil {
		return "", fmt.Errorf("sign APNs provider token: %w", err)
	}
	a.providerToken, a.issuedAt = signed, now
	return signed, nil
}

// discardProviderToken keeps a token that a concurrent Send has issued in place of expiredToken.
func (a *APNs) discardProviderToken(expiredToken string) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	if a.providerToken == expiredToken {
		a.providerToken = ""
	}
}
