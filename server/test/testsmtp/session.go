package testsmtp

import (
	"io"
	"mime"
	"mime/quotedprintable"
	netmail "net/mail"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"

	"machipit/server/internal/mail"
)

// The credentials that a Server accepts over TLS. Authentication is optional.
const (
	Username = "smtp-user"
	Password = "smtp-password"
)

type session struct {
	server    *Server
	recipient string
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }

func (*session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (*session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != Username || password != Password {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *session) Rcpt(address string, _ *smtp.RcptOptions) error {
	s.recipient = address
	s.server.mutex.Lock()
	check := s.server.checkRecipient
	s.server.mutex.Unlock()
	if check == nil {
		return nil
	}
	return check(address)
}

func (s *session) Data(content io.Reader) error {
	parsed, err := netmail.ReadMessage(content)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}

	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, mail.Message{To: s.recipient, Subject: subject, Body: string(body)})
	return nil
}
