package faults_test

import (
	"net"
	"net/http"
	"strconv"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/test/testbinary"
	"machipit/server/test/testserver"
)

const signInEmail = "private-address@example.com"

func requestCode(instance *testbinary.Process, email string) testbinary.Response {
	return instance.Send(testbinary.Request{Method: http.MethodPost, Path: "/auth/code", Body: testserver.Object{"email": email}})
}

// deferRecipient answers as a failing mail server does, with the address in its reply.
func deferRecipient(address string) error {
	return &smtp.SMTPError{Code: 451, Message: "<" + address + ">: temporary lookup failure"}
}

func assertMailUnavailable(t *testing.T, response testbinary.Response) {
	t.Helper()
	assert.Equal(t, http.StatusServiceUnavailable, response.Status)
	assert.Contains(t, response.Body, "We can't send email right now.")
}

// listenWithoutAccepting returns a listener that sends no greeting, and the setting for its port.
func listenWithoutAccepting(t *testing.T) (listener net.Listener, portSetting string) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	return listener, "SMTP_PORT=" + strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}

func TestSignInExplainsAnSMTPServerThatIsDown(t *testing.T) {
	t.Parallel()
	listener, portSetting := listenWithoutAccepting(t)
	instance := newFixture(t).startInstance("server", portSetting)

	require.NoError(t, listener.Close())

	assertMailUnavailable(t, requestCode(instance, signInEmail))
}

func TestSignInExplainsAnSMTPServerThatHangs(t *testing.T) {
	t.Parallel()
	_, portSetting := listenWithoutAccepting(t)
	instance := newFixture(t).startInstance("server", portSetting, "SMTP_TIMEOUT=200ms")

	assertMailUnavailable(t, requestCode(instance, signInEmail))
}

func TestSignInWorksAfterSMTPRecovers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	instance := f.startInstance("server")
	f.smtp.SetRecipientCheck(deferRecipient)
	assertMailUnavailable(t, requestCode(instance, signInEmail))

	f.smtp.SetRecipientCheck(nil)

	_, token := f.signIn(instance)
	assert.Equal(t, http.StatusOK, instance.Send(testbinary.Request{Method: http.MethodGet, Path: "/account", Token: token}).Status)
}

func TestBookingsAreAnsweredWhileSignInsWaitForSMTP(t *testing.T) {
	t.Parallel()
	const signInCount = 10 // More than the instance has database connections.
	f := newFixture(t)
	waitingRecipients := make(chan string, signInCount)
	f.smtp.SetRecipientCheck(func(address string) error {
		waitingRecipients <- address
		<-t.Context().Done()
		return nil
	})
	instance := f.startInstance("server", "SMTP_TIMEOUT=10m")
	for index := range signInCount {
		go requestCode(instance, strconv.Itoa(index)+"@example.com")
	}
	f.waitUntil("every sign-in waits for SMTP", func() bool { return len(waitingRecipients) == signInCount })

	assert.Equal(t, http.StatusCreated, instance.Send(f.newPushingRequest()).Status)
}
