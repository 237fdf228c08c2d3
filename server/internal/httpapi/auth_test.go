package httpapi_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/width"

	"machipit/server/api"
	"machipit/server/internal/account"
	"machipit/server/internal/locale"
	"machipit/server/test/testserver"
	"machipit/server/test/testsmtp"
)

const (
	signInEmail = "driver@example.com"
	// No code has seven digits.
	incorrectSignInCode = "0000000"
)

func requestSignInCode(client testserver.Client, email string) testserver.Response {
	return client.Post("/auth/code", testserver.Object{"email": email})
}

// receiveSignInCode requests a code for signInEmail and reads it from the mail.
func receiveSignInCode(server *testserver.Server) string {
	requestSignInCode(server.AsGuest(), signInEmail).RequireStatus(http.StatusNoContent)
	return testsmtp.FindSignInCode(server.Mailer.List(signInEmail)[0].Body)
}

func verifySignInCode(client testserver.Client, code string) testserver.Response {
	return client.Post("/auth/verify", testserver.Object{"email": signInEmail, "code": code})
}

func TestEmailedCodeOpensASession(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	session := testserver.Decode[api.Session](verifySignInCode(server.AsGuest(), receiveSignInCode(server)))

	user := testserver.Decode[api.User](server.AsGuest().WithHeader("Authorization", "Bearer "+session.Token).Get("/account"))
	assert.Equal(t, signInEmail, user.Email)
	assert.Equal(t, session.User.ID, user.ID)
}

func TestFirstSignInCreatesAnOwnerInTheRequestLanguage(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	client := server.AsGuest().WithHeader("Accept-Language", "ja")

	user := testserver.Decode[api.Session](verifySignInCode(client, receiveSignInCode(server))).User

	assert.Equal(t, api.RoleOwner, user.Role)
	assert.Equal(t, locale.Japanese, user.Language)
	assert.Equal(t, []int{60, 30, 7}, user.ReminderLeadDays)
}

func TestSignInKeepsAnExistingAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	staffShop := server.CreateShop()
	staff := server.CreateOwner(func(user *account.User) {
		user.Email, user.ShopID, user.RemindersEnabled, user.ReminderLeadDays = signInEmail, &staffShop.ID, false, nil
	})

	user := testserver.Decode[api.Session](verifySignInCode(server.AsGuest(), receiveSignInCode(server))).User

	assert.Equal(t, staff.ID, user.ID)
	assert.Equal(t, api.RoleShopStaff, user.Role)
	assert.False(t, user.RemindersEnabled)
	assert.Empty(t, user.ReminderLeadDays)
}

func TestSignInMailFollowsAcceptLanguage(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	requestSignInCode(server.AsGuest().WithHeader("Accept-Language", "ja"), signInEmail)

	assert.Regexp(t, `^【Machipit】認証コード [0-9]{6}$`, server.Mailer.List(signInEmail)[0].Subject)
}

func TestSignInAcceptsFullWidthAndPaddedInput(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := width.Widen.String(receiveSignInCode(server))

	response := server.AsGuest().Post("/auth/verify", testserver.Object{"email": " Driver＠Ｅxample.com　", "code": " " + code[:9] + "-" + code[9:]})

	assert.Equal(t, signInEmail, testserver.Decode[api.Session](response).User.Email)
}

func TestInvalidEmailGetsNoCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	for _, email := range []string{
		" ", "driver", "driver@", "driver@example", "dri ver@example.com", "a@example.com,b@example.com",
		"Driver <driver@example.com>", "driver@example.com\r\nBcc: other@example.com", strings.Repeat("㎏", 200) + "@example.com",
	} {
		requestSignInCode(server.AsGuest(), email).RequireFieldError("email", "invalid_email")
	}
	assert.Empty(t, server.Mailer.List(""))
}

func TestSignInCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := receiveSignInCode(server)

	countByStatus := testserver.CountConcurrentStatuses(8, func(int) testserver.Response { return verifySignInCode(server.AsGuest(), code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 7}, countByStatus)
}

func TestSignInCodeWorksJustUnderTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := receiveSignInCode(server)

	server.Clock.Advance(10*time.Minute - time.Second)

	verifySignInCode(server.AsGuest(), code).RequireStatus(http.StatusOK)
}

func TestSignInCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := receiveSignInCode(server)

	server.Clock.Advance(10 * time.Minute)

	verifySignInCode(server.AsGuest(), code).RequireProblem(http.StatusUnprocessableEntity, "sign_in_code_expired")
}

func TestEarlierSignInCodeStaysInvalidAfterTheResentOneIsUsed(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	earlierCode := receiveSignInCode(server)

	verifySignInCode(server.AsGuest(), receiveSignInCode(server)).RequireStatus(http.StatusOK)

	verifySignInCode(server.AsGuest(), earlierCode).RequireProblem(http.StatusUnprocessableEntity, "sign_in_code_expired")
}

func TestSignInCodeDoesNotWorkForAnotherEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response := server.AsGuest().Post("/auth/verify", testserver.Object{"email": "other@example.com", "code": receiveSignInCode(server)})

	response.RequireProblem(http.StatusUnprocessableEntity, "sign_in_code_expired")
}

func TestStoredSignInCodeIsUselessWithoutTheSecret(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	otherServer := server.NewInstance()
	otherServer.Handler.Auth.Settings.Secret = "another secret"

	response := verifySignInCode(otherServer.AsGuest(), receiveSignInCode(server))

	response.RequireProblem(http.StatusUnprocessableEntity, "sign_in_code_incorrect")
}

func TestSignInResponsesDoNotRevealAnAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	attemptSignIn := func(email string) []testserver.Response {
		body := testserver.Object{"email": email, "code": incorrectSignInCode}
		guest := server.AsGuest()
		return []testserver.Response{guest.Post("/auth/verify", body), requestSignInCode(guest, email), guest.Post("/auth/verify", body)}
	}

	require.Equal(t, attemptSignIn("unknown@example.com"), attemptSignIn(server.CreateOwner().Email))
}
