package httpapi_test

import (
	"encoding/base64"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"machipit/server/test/testserver"
)

var pagedSearchPaths = []string{shopSearchPath, recordSearchPath, couponSearchPath}

func createSearchableShops(server *testserver.Server, shopCount int) {
	for range shopCount {
		created := server.CreateShop()
		server.CreateCoupon(created)
		server.CreateWorkRecord(created)
	}
}

func TestMalformedSearchCursorIsNamed(t *testing.T) {
	t.Parallel()
	guest := testserver.New(t).AsGuest()
	for _, path := range pagedSearchPaths {
		for _, cursor := range []string{"!", "abcd", base64.RawURLEncoding.EncodeToString([]byte(`{"Page":2}`))} {
			guest.Get(path+"&cursor="+cursor).RequireFieldError("cursor", "invalid_value")
		}
	}
}

func TestSearchCursorIsBoundToItsListAndSort(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createSearchableShops(server, 21)
	paths := append([]string{shopSearchPath + "&sort=rating"}, pagedSearchPaths...)

	for _, issuingPath := range paths {
		cursor := *testserver.Decode[searchResultPage](server.AsGuest().Get(issuingPath)).NextCursor
		for _, path := range paths {
			if path != issuingPath {
				server.AsGuest().Get(path+"&cursor="+cursor).RequireFieldError("cursor", "invalid_value")
			}
		}
	}
}

func TestSearchTakesEitherPositionOrShop(t *testing.T) {
	t.Parallel()
	guest := testserver.New(t).AsGuest()
	for _, path := range []string{"/workrecords?", "/coupons?", "/price-statistics?category=engine&"} {
		guest.Get(path).RequireFieldError("lat", "required")
		guest.Get(path+"lat=35").RequireFieldError("lng", "required")
		guest.Get(path+"shopId=1&"+chiyodaQuery).RequireFieldError("shopId", "position_or_shop")
	}
}

func TestSearchStatementCountDoesNotGrowWithPageSize(t *testing.T) {
	t.Parallel()
	countStatements := func(path string, itemCount int) int64 {
		server := testserver.New(t)
		createSearchableShops(server, itemCount)
		var statementCount atomic.Int64
		require.NoError(t, server.DB.Callback().Query().Register("count_statements", func(db *gorm.DB) {
			if !db.DryRun { // GORM builds a subquery in a dry run.
				statementCount.Add(1)
			}
		}))
		require.Len(t, collectResultIDs(server, path), itemCount)
		return statementCount.Load()
	}

	for _, path := range pagedSearchPaths {
		assert.Equal(t, countStatements(path, 1), countStatements(path, 20), path)
	}
}
