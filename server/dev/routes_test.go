package main

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/mail"
	"machipit/server/internal/push"
	"machipit/server/test/testserver"
)

func newServerWithDevRoutes(t *testing.T) *testserver.Server {
	server := testserver.New(t)
	server.Router.Pre(devRoutes{clock: server.Clock, mailer: server.Mailer, pushes: server.Pushes, reminders: server.Handler.Reminders}.newMiddleware())
	return server
}

func sendFromLoopback(server *testserver.Server, method, path, body string) *httptest.ResponseRecorder {
	request := httptest.NewRequest(method, path, strings.NewReader(body))
	request.RemoteAddr = "127.0.0.1:50000"
	response := httptest.NewRecorder()
	server.Router.ServeHTTP(response, request)
	return response
}

func TestMailRouteListsOneRecipientsMailNewestFirst(t *testing.T) {
	server := newServerWithDevRoutes(t)
	for _, message := range []mail.Message{{To: "a@example.com", Subject: "1"}, {To: "b@example.com"}, {To: "a@example.com", Subject: "2"}} {
		require.NoError(t, server.Mailer.Send(t.Context(), message))
	}

	response := sendFromLoopback(server, http.MethodGet, "/dev/mail?to=a@example.com", "")

	assert.JSONEq(t, `{"items": [
		{"to": "a@example.com", "subject": "2", "body": ""},
		{"to": "a@example.com", "subject": "1", "body": ""}
	]}`, response.Body.String())
}

func TestPushRouteListsOneTokensPushes(t *testing.T) {
	server := newServerWithDevRoutes(t)
	for _, token := range []string{"first", "second"} {
		message := push.Message{Token: token, Title: "Title", Body: "Body", Data: map[string]string{"id": "1"}}
		require.NoError(t, server.Pushes.NewSenders()[push.IOS].Send(t.Context(), message))
	}

	response := sendFromLoopback(server, http.MethodGet, "/dev/pushes?token=first", "")

	assert.JSONEq(t, `{"items": [{"token": "first", "platform": "ios", "title": "Title", "body": "Body", "data": {"id": "1"}}]}`, response.Body.String())
}

func TestSettingTheClockSendsDueReminders(t *testing.T) {
	server := newServerWithDevRoutes(t)
	body := testserver.Object{"make": "Honda", "model": "Fit", "year": 2020, "inspectionDue": "2027-02-20"}
	server.AsUser(server.CreateOwner()).Put("/vehicles/"+uuid.NewString(), body).RequireStatus(http.StatusOK)

	sendFromLoopback(server, http.MethodPut, "/dev/clock", `{"now": "2027-01-21T09:00:00+09:00"}`)

	assert.Equal(t, 1, server.CountRows("notifications"))
}

func TestClockRouteRefusesABodyWithoutAnInstant(t *testing.T) {
	server := newServerWithDevRoutes(t)
	for _, body := range []string{"", "{}", `{"now": "tomorrow"}`} {
		assert.Equal(t, http.StatusBadRequest, sendFromLoopback(server, http.MethodPut, "/dev/clock", body).Code, body)
	}
}

func TestDeletingTheClockResumesSystemTime(t *testing.T) {
	server := newServerWithDevRoutes(t)
	startedAt := time.Now()

	sendFromLoopback(server, http.MethodDelete, "/dev/clock", "")

	assert.WithinRange(t, server.Clock.Now(), startedAt, time.Now())
}

func TestDevRoutesAreHiddenFromOtherHosts(t *testing.T) {
	remoteClient := newServerWithDevRoutes(t).AsGuest().WithHeader("X-Forwarded-For", "127.0.0.1")

	remoteClient.Get("/dev/mail").RequireStatus(http.StatusNotFound)
}
