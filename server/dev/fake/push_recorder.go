package fake

import (
	"context"

	"machipit/server/internal/push"
)

// Push is a recorded push.
type Push struct {
	Token    string            `json:"token"`
	Platform push.Platform     `json:"platform"`
	Title    string            `json:"title"`
	Body     string            `json:"body"`
	Data     map[string]string `json:"data"`
}

// PushRecorder stands in for APNs and FCM.
type PushRecorder struct {
	pushes recorder[Push]
}

// NewSenders returns a recording sender for each platform.
func (r *PushRecorder) NewSenders() map[push.Platform]push.Sender {
	return map[push.Platform]push.Sender{
		push.IOS:     pushSender{pushes: &r.pushes, platform: push.IOS},
		push.Android: pushSender{pushes: &r.pushes, platform: push.Android},
	}
}

// List returns the pushes to token, or all if token is empty, newest first.
func (r *PushRecorder) List(token string) []Push {
	return r.pushes.listItems(func(item Push) bool { return token == "" || item.Token == token })
}

type pushSender struct {
	pushes   *recorder[Push]
	platform push.Platform
}

func (s pushSender) Send(_ context.Context, message push.Message) error {
	s.pushes.addItem(Push{Token: message.Token, Platform: s.platform, Title: message.Title, Body: message.Body, Data: message.Data})
	return nil
}
