// Package testpush runs stand-ins for APNs and FCM on loopback. They follow the vendors'
// documentation and verify the signatures of the credentials that they issue.
package testpush

import (
	"crypto/x509"
	"encoding/pem"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Request is an authenticated push that a Server received.
type Request struct {
	DeviceToken string
	CollapseKey string
	Header      http.Header
	Body        string
}

// Server is a running stand-in. Environment holds the variables that point `machipit serve` at it.
type Server struct {
	*http.ServeMux
	URL         string
	Environment []string

	mutex     sync.Mutex
	requests  []Request
	responder http.HandlerFunc
}

// Requests returns the pushes received so far, oldest first, whatever they were answered with.
func (s *Server) Requests() []Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.requests)
}

// SetResponder makes responder answer each push. nil accepts every push.
func (s *Server) SetResponder(responder http.HandlerFunc) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.responder = responder
}

// NewResponder returns a responder that answers with status and body.
func NewResponder(status int, body string) http.HandlerFunc {
	return func(response http.ResponseWriter, _ *http.Request) {
		response.WriteHeader(status)
		_, _ = io.WriteString(response, body) // The client reports a failed write.
	}
}

func startServer(t testing.TB) *Server {
	server := &Server{ServeMux: http.NewServeMux()}
	httpServer := httptest.NewServer(server)
	t.Cleanup(httpServer.Close)
	server.URL = httpServer.URL
	return server
}

func (s *Server) recordAndRespond(push Request, response http.ResponseWriter, request *http.Request) {
	s.mutex.Lock()
	s.requests = append(s.requests, push)
	responder := s.responder
	s.mutex.Unlock()
	if responder != nil {
		responder(response, request)
	}
}

func encodePrivateKey(t testing.TB, key any) []byte {
	encoded, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	return pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: encoded})
}

func writeCredentials(t testing.TB, content []byte) string {
	path := filepath.Join(t.TempDir(), "credentials")
	require.NoError(t, os.WriteFile(path, content, 0o600))
	return path
}
