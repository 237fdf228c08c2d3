package mail

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"slices"

	gomail "github.com/wneessen/go-mail"

	"machipit/server/internal/config"
)

var optionBySecurity = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// unknownRecipientStatuses are RFC 3463's codes for a bad mailbox, domain and address syntax.
var unknownRecipientStatuses = []string{"5.1.1", "5.1.2", "5.1.3"}

// SMTP is a Sender that opens one connection for each message.
type SMTP struct {
	client *gomail.Client
	from   *netmail.Address
}

// NewSMTP validates settings without connecting. extraOptions are applied last.
func NewSMTP(settings config.SMTP, extraOptions ...gomail.Option) (*SMTP, error) {
	from, err := netmail.ParseAddress(settings.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	security, isKnown := optionBySecurity[settings.Security]
	if !isKnown {
		return nil, fmt.Errorf("SMTP_SECURITY is %q; use starttls, tls or none", settings.Security)
	}

	options := []gomail.Option{security, gomail.WithPort(settings.Port), gomail.WithTimeout(settings.Timeout)}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, append(options, extraOptions...)...)
	if err != nil {
		return nil, fmt.Errorf("apply SMTP settings: %w", err)
	}
	return &SMTP{client: client, from: from}, nil
}

// Send implements Sender.
func (s *SMTP) Send(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	email.FromMailAddress(s.from)
	email.ToMailAddress(&netmail.Address{Address: message.To})
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)

	err := s.client.DialAndSendWithContext(ctx, email)
	// A failure after the server has accepted the message, such as in QUIT, loses nothing.
	if err != nil && !email.IsDelivered() {
		return redactError(err)
	}
	return nil
}

// redactError keeps only the codes of a SendError, whose text names the recipient.
func redactError(err error) error {
	failure, isSendError := errors.AsType[*gomail.SendError](err)
	if !isSendError {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	if failure.Reason == gomail.ErrSMTPRcptTo && slices.Contains(unknownRecipientStatuses, failure.EnhancedStatusCode()) {
		return ErrUnknownRecipient
	}
	return fmt.Errorf("%s: reply code %d, status %q", failure.Reason, failure.ErrorCode(), failure.EnhancedStatusCode())
}
