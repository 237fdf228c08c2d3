package httpapi_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/internal/shop"
	"machipit/server/internal/workrecord"
	"machipit/server/test/testserver"
)

func createRecordsWithTotals(server *testserver.Server, publisher shop.Shop, totals ...int) {
	for _, total := range totals {
		server.CreateWorkRecord(publisher, func(row *workrecord.WorkRecord) { row.PartsCost, row.LaborCost = total/3, total-total/3 })
	}
}

func getScratchStatistics(server *testserver.Server, query string) api.PriceStatistics {
	return testserver.Decode[api.PriceStatistics](server.AsGuest().Get("/price-statistics?category=scratch_dent&" + query))
}

func TestPriceStatisticsInterpolateNearbyTotals(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createRecordsWithTotals(server, server.CreateShop(), 40000, 10000, 20000, 90000, 30000, 50000)
	createRecordsWithTotals(server, server.CreateShop(moveShopNorth(11)), 500000)

	distribution := getScratchStatistics(server, chiyodaQuery).Distribution

	assert.Equal(t, []int{22500, 35000, 47500}, []int{distribution.P25, distribution.Median, distribution.P75})
}

func TestPriceHistogramPutsOutliersInOpenEndedBin(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createRecordsWithTotals(server, server.CreateShop(), 10000, 20000, 20000, 30000, 9000000)

	histogram := getScratchStatistics(server, chiyodaQuery).Distribution.Histogram

	assert.Equal(t, api.HistogramBin{From: 10000, To: new(12500), Count: 1}, histogram[0])
	assert.Equal(t, api.HistogramBin{From: 47500, Count: 1}, histogram[len(histogram)-1])
}

func TestPriceStatisticsCountOnlyMatchingRecords(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	publisher := server.CreateShop()
	createRecordsWithTotals(server, publisher, 1000, 2000, 3000, 4000, 5000)
	server.CreateWorkRecord(publisher, func(row *workrecord.WorkRecord) { row.Model = "Aqua" })
	server.CreateWorkRecord(publisher, func(row *workrecord.WorkRecord) { row.Category = "engine" })

	assert.Equal(t, 6, getScratchStatistics(server, chiyodaQuery).RecordCount)
	assert.Equal(t, 5, getScratchStatistics(server, chiyodaQuery+"&model=プリウス").RecordCount)
}

func TestPriceScopeWidensToNationwideUnderFiveRecords(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	nearShop, farShop := server.CreateShop(), server.CreateShop(moveShopNorth(30))
	createRecordsWithTotals(server, nearShop, 1000, 2000, 3000, 4000)
	createRecordsWithTotals(server, farShop, 5000, 5000, 5000, 5000, 5000)

	for _, testCase := range []struct {
		query       string
		scope       api.PriceScope
		recordCount int
	}{
		{chiyodaQuery + "&radiusKm=50", "nearby", 9},
		{chiyodaQuery, "nationwide", 9},
		{"shopId=" + farShop.ID.String(), "shop", 5},
		{"shopId=" + nearShop.ID.String(), "nationwide", 9},
	} {
		statistics := getScratchStatistics(server, testCase.query)

		assert.Equal(t, testCase.scope, statistics.Scope, testCase.query)
		assert.Equal(t, testCase.recordCount, statistics.RecordCount, testCase.query)
		assert.NotNil(t, statistics.Distribution, testCase.query)
	}
}

func TestPriceStatisticsHaveNoFigureUnderFiveRecordsNationwide(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	createRecordsWithTotals(server, server.CreateShop(), 1000, 2000, 3000, 4000)

	assert.Equal(t, api.PriceStatistics{Scope: "nationwide", RecordCount: 4}, getScratchStatistics(server, chiyodaQuery))
}

func TestOnlyLargeNationwideStatisticsAreCachedForTenMinutes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	farShop := server.CreateShop(moveShopNorth(30))
	template := server.CreateWorkRecord(farShop)
	template.ID = 0
	assert.Equal(t, 1, getScratchStatistics(server, chiyodaQuery).RecordCount)
	require.NoError(t, server.DB.Create(slices.Repeat([]workrecord.WorkRecord{template}, 1999)).Error)
	assert.Equal(t, 2000, getScratchStatistics(server, chiyodaQuery).RecordCount)

	server.CreateWorkRecord(farShop)
	assert.Equal(t, 2000, getScratchStatistics(server, chiyodaQuery).RecordCount)

	server.Clock.Set(testserver.StartTime.Add(10 * time.Minute))
	assert.Equal(t, 2001, getScratchStatistics(server, chiyodaQuery).RecordCount)
}
