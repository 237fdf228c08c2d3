package workrecord_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"machipit/server/internal/workrecord"
	"machipit/server/test/testdb"
)

var totalLists = rapid.SliceOfN(rapid.OneOf(rapid.IntRange(0, 20_000_000), rapid.Just(19_800)), 5, 200)

func summarizeTotals(totals []int) workrecord.Distribution {
	countByTotal := map[int]int{}
	for _, total := range totals {
		countByTotal[total]++
	}
	var frequencies workrecord.Frequencies
	for total, recordCount := range countByTotal {
		frequencies = append(frequencies, workrecord.Frequency{Total: total, RecordCount: recordCount})
	}
	return workrecord.NewDistribution(frequencies)
}

func TestPercentilesEqualThoseOfPostgreSQL(t *testing.T) {
	t.Parallel()
	database := testdb.Open(t, testdb.Create(t))
	rapid.Check(t, func(t *rapid.T) {
		totals := totalLists.Draw(t, "totals")
		var expected []int
		require.NoError(t, database.Pool.QueryRow(t.Context(), `
			SELECT (percentile_cont(ARRAY[0.25, 0.5, 0.75]) WITHIN GROUP (ORDER BY total))::numeric[]::integer[]
			FROM unnest($1::integer[]) AS total`, totals).Scan(&expected))

		distribution := summarizeTotals(totals)

		require.Equal(t, expected, []int{distribution.P25, distribution.Median, distribution.P75})
	})
}

func TestHistogramCountsEachTotalInItsBin(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		totals := totalLists.Draw(t, "totals")
		binnedCount := 0
		for _, bin := range summarizeTotals(totals).Histogram {
			expected := 0
			for _, total := range totals {
				if total >= bin.From && (bin.To == 0 || total < bin.To) {
					expected++
				}
			}
			require.Equal(t, expected, bin.Count)
			binnedCount += bin.Count
		}
		require.Equal(t, len(totals), binnedCount)
	})
}

func TestOutlierDoesNotWidenHistogramBins(t *testing.T) {
	t.Parallel()
	getFirstBin := func(highest int) workrecord.Bin {
		return summarizeTotals([]int{21300, 24800, 26400, 29700, highest}).Histogram[0]
	}

	assert.Equal(t, workrecord.Bin{From: 20000, To: 22000, Count: 1}, getFirstBin(40_000))
	assert.Equal(t, getFirstBin(40_000), getFirstBin(10_000_000))
}

func TestEqualTotalsGiveOneBin(t *testing.T) {
	t.Parallel()
	histogram := summarizeTotals([]int{0, 0, 0, 0, 0}).Histogram

	assert.Equal(t, []workrecord.Bin{{From: 0, To: 100, Count: 5}}, histogram)
}
