package push

import (
	"machipit/server/internal/clock"
	"machipit/server/internal/config"
)

// NewSenders returns a Sender for each platform whose credentials are configured.
func NewSenders(apnsSettings config.APNs, fcmSettings config.FCM, tokenClock clock.Clock) (map[Platform]Sender, error) {
	client := newHTTPClient()
	senders := map[Platform]Sender{}
	var err error
	if apnsSettings.KeyFile != "" {
		if senders[IOS], err = NewAPNs(apnsSettings, client, tokenClock); err != nil {
			return nil, err
		}
	}
	if fcmSettings.CredentialsFile != "" {
		if senders[Android], err = NewFCM(fcmSettings, client); err != nil {
			return nil, err
		}
	}
	return senders, nil
}
