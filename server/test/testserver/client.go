package testserver

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"

	"github.com/stretchr/testify/require"

	"machipit/server/internal/account"
	"machipit/server/internal/auth"
)

// Object is a JSON object in a request body.
type Object = map[string]any

// Client sends requests to a Server and checks each response against the OpenAPI document.
type Client struct {
	server *Server
	header http.Header
}

// AsGuest returns a client without a session.
func (s *Server) AsGuest() Client {
	return Client{server: s, header: http.Header{"Content-Type": {"application/json"}}}
}

// AsUser returns a client with a new session of user.
func (s *Server) AsUser(user account.User) Client {
	s.t.Helper()
	token, err := auth.CreateSession(s.DB, user.ID, s.Clock.Now())
	require.NoError(s.t, err)
	return s.AsGuest().WithHeader("Authorization", "Bearer "+token)
}

// WithHeader returns a copy of the client that also sends the given header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// Get sends a GET request.
func (c Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends a []byte body unchanged and any other body as JSON. It is safe for concurrent use.
func (c Client) Send(method, path string, body any) Response {
	t := c.server.t
	t.Helper()
	content, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(t, err)
	}
	request := httptest.NewRequestWithContext(t.Context(), method, path, bytes.NewReader(content))
	request.Header = c.header.Clone()
	if c.header.Get("Transfer-Encoding") == "chunked" {
		request.ContentLength = -1
	}

	recorder := httptest.NewRecorder()
	c.server.Router.ServeHTTP(recorder, request)
	response := Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes(), t: t}
	response.assertMatchesContract(request)
	return response
}
