package contract_test

import (
	"encoding/base64"
	"encoding/json"
	"maps"
	"math"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/booking"
	"machipit/server/internal/pagination"
	"machipit/server/test/testserver"
)

var extremeKeyValues = []any{
	nil, -1, math.MaxInt64, math.MinInt64, math.MaxFloat64, math.SmallestNonzeroFloat64,
	"\x00", "-1", "9223372036854775807", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59",
}

func listPagedRequests(s scenario) map[string]request {
	paged := maps.Clone(s.requests)
	maps.DeleteFunc(paged, func(_ string, valid request) bool { return valid.Parameters.GetByInAndName("query", "cursor") == nil })
	return paged
}

func (r request) sendWithCursor(cursor string) testserver.Response {
	return r.applyMutation(mutation{input{isParameter: true, path: []string{"cursor"}}, cursor}).send()
}

func encodeCursor(key any) string {
	return base64.RawURLEncoding.EncodeToString(encodeJSON(key))
}

// forgeKeys returns variants of the sort key in cursor, each with one extreme value.
func forgeKeys(t *testing.T, cursor string) []any {
	encodedKey, err := base64.RawURLEncoding.DecodeString(cursor)
	require.NoError(t, err)
	var key any
	require.NoError(t, json.Unmarshal(encodedKey, &key))
	fields, _ := key.(object)

	var forged []any
	for _, value := range extremeKeyValues {
		forged = append(forged, value)
		for name := range fields {
			forged = append(forged, replaceValue(maps.Clone(fields), []string{name}, value))
		}
	}
	return forged
}

func TestMalformedCursorIsRefused(t *testing.T) {
	t.Parallel()
	for name, valid := range listPagedRequests(newScenario(newServer(t))) {
		for _, cursor := range []string{"not base64", "AAAA", encodeCursor([]int{1}), encodeCursor(object{"unknownField": 1})} {
			assertClientError(t, valid.sendWithCursor(cursor), name, cursor)
		}
	}
}

func TestForgedCursorCausesNoServerError(t *testing.T) {
	t.Parallel()
	s := newScenario(newServer(t))
	for range pagination.PageSize {
		s.CreateShop()
		s.CreateArticle()
		s.CreateCoupon(s.shop)
		s.CreateWorkRecord(s.shop)
		s.CreateReview(s.owner, s.shop)
		// The cancellation also adds a notification for the staff.
		bookingPath := "/bookings/" + s.CreateBooking(s.vehicle, s.shop, booking.Requested).ID.String()
		s.asOwner.Patch(bookingPath, object{"status": "cancelled"}).RequireStatus(http.StatusOK)
	}

	for name, valid := range listPagedRequests(s) {
		cursor := testserver.Decode[struct{ NextCursor string }](valid.send()).NextCursor
		require.NotEmpty(t, cursor, "%s needs more than one page of rows", name)
		for _, key := range forgeKeys(t, cursor) {
			assert.Less(t, valid.sendWithCursor(encodeCursor(key)).Status, http.StatusInternalServerError, "%s with %s", name, encodeJSON(key))
		}
	}
}
