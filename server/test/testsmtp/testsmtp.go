// Package testsmtp runs an SMTP server on loopback that records the mail it receives.
package testsmtp

import (
	"net"
	"regexp"
	"slices"
	"strconv"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/mail"
)

var signInCodePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Server is a running SMTP server.
type Server struct {
	Port int

	smtpServer     *smtp.Server
	mutex          sync.Mutex
	messages       []mail.Message
	checkRecipient func(address string) error
}

// Listen runs a server until Close is called. It offers no TLS unless one of overrides configures it.
func Listen(overrides ...func(*smtp.Server)) (*Server, error) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	if err != nil {
		return nil, err
	}
	server := &Server{Port: listener.Addr().(*net.TCPAddr).Port}
	server.smtpServer = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: server}, nil }))
	for _, override := range overrides {
		override(server.smtpServer)
	}
	go func() { _ = server.smtpServer.Serve(listener) }() // Serve returns once Close is called.
	return server, nil
}

// Start is Listen for a server that runs until t ends.
func Start(t testing.TB, overrides ...func(*smtp.Server)) *Server {
	t.Helper()
	server, err := Listen(overrides...)
	require.NoError(t, err)
	t.Cleanup(func() { server.Close() })
	return server
}

// Close stops the server and closes its connections.
func (s *Server) Close() error {
	return s.smtpServer.Close()
}

// Environment returns the variables that point `machipit serve` at the server.
func (s *Server) Environment() []string {
	return []string{"SMTP_HOST=127.0.0.1", "SMTP_PORT=" + strconv.Itoa(s.Port), "SMTP_SECURITY=none", "SMTP_FROM=Machipit <no-reply@example.com>"}
}

// Messages returns the decoded messages received so far, oldest first.
func (s *Server) Messages() []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// SetRecipientCheck makes check answer each RCPT command. It can block. nil accepts every recipient.
func (s *Server) SetRecipientCheck(check func(address string) error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.checkRecipient = check
}

// FindSignInCode returns the six-digit code in the body of a sign-in mail.
func FindSignInCode(body string) string {
	return signInCodePattern.FindString(body)
}
