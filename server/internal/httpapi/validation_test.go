package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"machipit/server/test/testserver"
)

func TestInvalidParameterIsNamed(t *testing.T) {
	t.Parallel()
	guest := testserver.New(t).AsGuest()
	for _, testCase := range []struct{ path, field, code string }{
		{"/shops?lng=139", "lat", "required"},
		{"/shops?lat=91&lng=139", "lat", "above_maximum"},
		{"/shops?lat=north&lng=139", "lat", "invalid_value"},
		{"/shops?lat=NaN&lng=139", "lat", "invalid_value"},
		{"/shops?lat=35&lng=139&radiusKm=0", "radiusKm", "below_minimum"},
		{"/shops?lat=35&lng=139&radiusKm=51", "radiusKm", "above_maximum"},
		{"/shops?lat=35&lng=139&purpose=wash", "purpose", "not_in_enum"},
		{"/shops?lat=35&lng=139&query=%00", "query", "invalid_text"},
		{"/shops?lat=35&lng=139&query=%FF", "query", "invalid_text"},
		{"/shops/abc", "id", "invalid_value"},
	} {
		guest.Get(testCase.path).RequireFieldError(testCase.field, testCase.code)
	}
}

func TestInvalidBodyFieldIsNamed(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.AsUser(server.CreateOwner())
	for _, testCase := range []struct {
		field string
		value any
		code  string
	}{
		{"make", "", "required"},
		{"make", strings.Repeat("車", 51), "too_long"},
		{"make", "To\x00yota", "invalid_text"},
		{"year", "2020", "invalid_value"},
		{"inspectionDue", "2027-02-30", "invalid_value"},
	} {
		putVehicle(owner, uuid.New(), testserver.Object{testCase.field: testCase.value}).RequireFieldError(testCase.field, testCase.code)
	}
}

func TestUnknownBodyFieldIsRefused(t *testing.T) {
	t.Parallel()
	body := testserver.Object{"email": "a@example.com", "EMAIL": "b@example.com"}
	testserver.New(t).AsGuest().Post("/auth/code", body).RequireFieldError("body", "unknown_field")
}

func TestOversizedBodyIsRefused(t *testing.T) {
	t.Parallel()
	body := testserver.Object{"email": strings.Repeat("a", 100_000)}
	testserver.New(t).AsGuest().Post("/auth/code", body).RequireProblem(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestUnknownTokenIsUnauthenticated(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).AsGuest().WithHeader("Authorization", "Bearer unknown")
	client.Get("/account").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestProblemDetailFollowsAcceptLanguage(t *testing.T) {
	t.Parallel()
	client := testserver.New(t).AsGuest().WithHeader("Accept-Language", "ja-JP")

	problem := client.Get("/unknown").RequireProblem(http.StatusNotFound, "not_found")

	assert.Equal(t, "お探しの情報は見つかりませんでした。", problem.Detail)
}
