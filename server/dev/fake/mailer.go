package fake

import (
	"context"
	"fmt"
	"io"
	"strings"

	"machipit/server/internal/mail"
)

// Mail is a recorded email.
type Mail struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
}

// Mailer records each email and prints its subject, which holds the sign-in code, to Output.
type Mailer struct {
	Output io.Writer

	mails recorder[Mail]
}

// Send implements mail.Sender.
func (m *Mailer) Send(_ context.Context, message mail.Message) error {
	m.mails.addItem(Mail(message))
	_, err := fmt.Fprintf(m.Output, "Mail to %s: %s\n", message.To, message.Subject)
	return err
}

// List returns the emails to recipient, or all if recipient is empty, newest first.
func (m *Mailer) List(recipient string) []Mail {
	return m.mails.listItems(func(item Mail) bool { return recipient == "" || strings.EqualFold(item.To, recipient) })
}
