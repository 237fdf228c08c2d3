package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"net/http/httptest"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"machipit/server/internal/config"
	"machipit/server/internal/mail"
	"machipit/server/test/testsmtp"
)

var testMessage = mail.Message{To: "driver@example.com", Subject: "【Machipit】認証コード 123456", Body: "認証コード\r\n123456\r\n"}

func parseSettings(t *testing.T, server *testsmtp.Server, overrides ...string) config.SMTP {
	settings, err := env.ParseAsWithOptions[config.SMTP](env.Options{Environment: env.ToMap(append(server.Environment(), overrides...))})
	require.NoError(t, err)
	return settings
}

func sendTestMessage(t *testing.T, settings config.SMTP, options ...gomail.Option) error {
	sender, err := mail.NewSMTP(settings, options...)
	require.NoError(t, err)
	return sender.Send(t.Context(), testMessage)
}

// startTLSServer returns a server that offers STARTTLS, and the option that trusts its certificate.
func startTLSServer(t *testing.T) (*testsmtp.Server, gomail.Option) {
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	roots := x509.NewCertPool()
	roots.AddCert(certificateSource.Certificate())
	server := testsmtp.Start(t, func(server *smtp.Server) { server.TLSConfig = certificateSource.TLS })
	return server, gomail.WithTLSConfig(&tls.Config{RootCAs: roots, ServerName: "127.0.0.1"})
}

func TestJapaneseMessageArrivesUnchanged(t *testing.T) {
	server := testsmtp.Start(t)

	require.NoError(t, sendTestMessage(t, parseSettings(t, server)))

	assert.Equal(t, []mail.Message{testMessage}, server.Messages())
}

func TestCredentialsAreVerifiedOverSTARTTLS(t *testing.T) {
	server, trustCertificate := startTLSServer(t)
	settings := parseSettings(t, server, "SMTP_SECURITY=starttls", "SMTP_USERNAME="+testsmtp.Username, "SMTP_PASSWORD="+testsmtp.Password)
	assert.NoError(t, sendTestMessage(t, settings, trustCertificate))

	settings.Password = "incorrect"
	assert.ErrorContains(t, sendTestMessage(t, settings, trustCertificate), "535")
}

func TestDefaultSecurityRefusesAServerWithoutTLS(t *testing.T) {
	server := testsmtp.Start(t)

	assert.ErrorContains(t, sendTestMessage(t, parseSettings(t, server, "SMTP_SECURITY=")), "STARTTLS")
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	server, _ := startTLSServer(t)

	assert.ErrorContains(t, sendTestMessage(t, parseSettings(t, server, "SMTP_SECURITY=starttls")), "certificate")
}

func TestMissingMailboxIsAnUnknownRecipient(t *testing.T) {
	server := testsmtp.Start(t)
	server.SetRecipientCheck(func(string) error { return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}} })

	assert.ErrorIs(t, sendTestMessage(t, parseSettings(t, server)), mail.ErrUnknownRecipient)
}

func TestRefusalKeepsItsCodesAndOmitsTheRecipient(t *testing.T) {
	server := testsmtp.Start(t)
	server.SetRecipientCheck(func(address string) error {
		return &smtp.SMTPError{Code: 554, EnhancedCode: smtp.EnhancedCode{5, 7, 1}, Message: address + ": relay access denied"}
	})

	assert.EqualError(t, sendTestMessage(t, parseSettings(t, server)), `sending SMTP RCPT TO command: reply code 554, status "5.7.1"`)
}

func TestInvalidSettingIsNamed(t *testing.T) {
	server := testsmtp.Start(t)
	for _, variable := range []string{"SMTP_FROM", "SMTP_SECURITY"} {
		_, err := mail.NewSMTP(parseSettings(t, server, variable+"=invalid"))

		assert.ErrorContains(t, err, variable)
	}
}
