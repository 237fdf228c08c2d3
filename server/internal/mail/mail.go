// Package mail sends plain-text email.
package mail

import (
	"context"
	"errors"
)

// Message is one email to one address.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers messages. Its errors never contain the recipient or the content.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// ErrUnknownRecipient means that the mail server knows no mailbox for Message.To.
var ErrUnknownRecipient = errors.New("unknown recipient")
