package httpapi_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/netip"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"machipit/server/internal/application"
	"machipit/server/internal/mail"
	"machipit/server/test/testserver"
)

func newSignInInstances(t *testing.T) [2]*testserver.Server {
	first := testserver.New(t)
	return [2]*testserver.Server{first, first.NewInstance()}
}

// newSignInServerBehindProxy allows codesPerIP codes and trusts the address that test requests come from.
func newSignInServerBehindProxy(t *testing.T, codesPerIP int) *testserver.Server {
	return testserver.New(t, func(dependencies *application.Dependencies) {
		dependencies.Config.SignIn.CodesPerIP = codesPerIP
		dependencies.Config.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24")}
	})
}

func failSignIn(server *testserver.Server, attemptCount int) {
	for range attemptCount {
		verifySignInCode(server.AsGuest(), incorrectSignInCode).RequireProblem(http.StatusUnprocessableEntity, "sign_in_code_incorrect")
	}
}

func exhaustSignInFailures(server *testserver.Server) {
	for range 2 {
		receiveSignInCode(server)
		failSignIn(server, 5)
	}
}

type failingMailer struct{ err error }

func (m failingMailer) Send(context.Context, mail.Message) error { return m.err }

func TestSignInCodeWorksOnTheFifthAttempt(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := receiveSignInCode(server)

	failSignIn(server, 4)

	verifySignInCode(server.AsGuest(), code).RequireStatus(http.StatusOK)
}

func TestSignInCodeIsInvalidAfterFiveFailures(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := receiveSignInCode(server)

	failSignIn(server, 5)

	verifySignInCode(server.AsGuest(), code).RequireProblem(http.StatusUnprocessableEntity, "sign_in_code_expired")
}

func TestAttemptLimitHoldsAcrossConcurrentInstances(t *testing.T) {
	t.Parallel()
	instances := newSignInInstances(t)
	receiveSignInCode(instances[0])

	testserver.CountConcurrentStatuses(30, func(index int) testserver.Response {
		return verifySignInCode(instances[index%2].AsGuest(), incorrectSignInCode)
	})

	assert.Equal(t, 5, instances[0].CountRows("sign_in_failures"))
}

func TestTenFailuresAcrossResendsBlockTheEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	exhaustSignInFailures(server)

	verifySignInCode(server.AsGuest(), receiveSignInCode(server)).RequireProblem(http.StatusTooManyRequests, "too_many_sign_in_attempts")
}

func TestBlockedEmailSignsInAfterAnHour(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	exhaustSignInFailures(server)

	server.Clock.Advance(time.Hour)

	verifySignInCode(server.AsGuest(), receiveSignInCode(server)).RequireStatus(http.StatusOK)
}

func TestCodeLimitHoldsAcrossConcurrentInstances(t *testing.T) {
	t.Parallel()
	instances := newSignInInstances(t)

	countByStatus := testserver.CountConcurrentStatuses(20, func(index int) testserver.Response {
		return requestSignInCode(instances[index%2].AsGuest(), signInEmail)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 15}, countByStatus)
}

func TestCodeLimitHoldsAcrossConcurrentIPAddresses(t *testing.T) {
	t.Parallel()
	guest := newSignInServerBehindProxy(t, 100).AsGuest()

	countByStatus := testserver.CountConcurrentStatuses(20, func(index int) testserver.Response {
		return requestSignInCode(guest.WithHeader("X-Forwarded-For", fmt.Sprintf("203.0.113.%d", index)), signInEmail)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 5, http.StatusTooManyRequests: 15}, countByStatus)
}

// newServerAtTheCodeLimit returns a server that sent five codes, the first 45 minutes ago.
func newServerAtTheCodeLimit(t *testing.T) *testserver.Server {
	server := testserver.New(t)
	for range 5 {
		receiveSignInCode(server)
		server.Clock.Advance(9 * time.Minute)
	}
	return server
}

func TestCodeLimitStatesTheMinutesToWait(t *testing.T) {
	t.Parallel()
	response := requestSignInCode(newServerAtTheCodeLimit(t).AsGuest(), signInEmail)

	problem := response.RequireProblem(http.StatusTooManyRequests, "too_many_sign_in_codes")
	assert.Equal(t, "Too many codes requested. Try again in 15 min.", problem.Detail)
}

func TestCodeLimitEndsWhenTheOldestCodeIsAnHourOld(t *testing.T) {
	t.Parallel()
	server := newServerAtTheCodeLimit(t)

	server.Clock.Advance(15 * time.Minute)

	requestSignInCode(server.AsGuest(), signInEmail).RequireStatus(http.StatusNoContent)
}

func TestIPLimitIgnoresForwardedForFromAnUntrustedPeer(t *testing.T) {
	t.Parallel()
	guest := testserver.New(t, func(dependencies *application.Dependencies) { dependencies.Config.SignIn.CodesPerIP = 3 }).AsGuest()

	countByStatus := testserver.CountConcurrentStatuses(10, func(index int) testserver.Response {
		return requestSignInCode(guest.WithHeader("X-Forwarded-For", fmt.Sprintf("203.0.113.%d", index)), fmt.Sprintf("%d@example.com", index))
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 3, http.StatusTooManyRequests: 7}, countByStatus)
}

func TestIPLimitCountsAnIPv6PrefixAsOneAddress(t *testing.T) {
	t.Parallel()
	guest := newSignInServerBehindProxy(t, 1).AsGuest()

	requestSignInCode(guest.WithHeader("X-Forwarded-For", "2001:db8:0:1::1"), "a@example.com").RequireStatus(http.StatusNoContent)
	requestSignInCode(guest.WithHeader("X-Forwarded-For", "2001:db8:0:1::2"), "b@example.com").RequireStatus(http.StatusTooManyRequests)
	requestSignInCode(guest.WithHeader("X-Forwarded-For", "2001:db8:0:2::1"), "c@example.com").RequireStatus(http.StatusNoContent)
}

func TestMailOutageDoesNotCountTowardsTheCodeLimit(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Handler.Auth.Mailer = failingMailer{errors.New("connection refused")}

	for range 6 {
		requestSignInCode(server.AsGuest(), signInEmail).RequireProblem(http.StatusServiceUnavailable, "mail_unavailable")
	}
}

func TestFailedResendKeepsThePreviousCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := receiveSignInCode(server)
	server.Handler.Auth.Mailer = failingMailer{errors.New("connection refused")}

	requestSignInCode(server.AsGuest(), signInEmail).RequireStatus(http.StatusServiceUnavailable)

	verifySignInCode(server.AsGuest(), code).RequireStatus(http.StatusOK)
}

func TestUnknownMailboxIsReportedOnTheEmailField(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Handler.Auth.Mailer = failingMailer{mail.ErrUnknownRecipient}

	requestSignInCode(server.AsGuest(), signInEmail).RequireFieldError("email", "email_undeliverable")
}
