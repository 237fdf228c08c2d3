package workrecord

import (
	"math"
	"slices"
)

// maxClosedBinCount gives 8 to 15 bins, since one round width is at most twice the one before.
const maxClosedBinCount = 15

// Distribution summarises totals in yen.
type Distribution struct {
	P25       int
	Median    int
	P75       int
	Histogram []Bin
}

// Bin counts the totals from From up to but excluding To. To is 0 in an open-ended last bin.
type Bin struct {
	From  int
	To    int
	Count int
}

// NewDistribution summarises totals, which must not be empty. It sorts totals in place.
func NewDistribution(totals []int) Distribution {
	slices.Sort(totals)
	p25, p75 := getPercentile(totals, 0.25), getPercentile(totals, 0.75)
	outlierThreshold := p75 + (p75-p25)*3/2 // Tukey's upper fence.
	return Distribution{
		P25:       p25,
		Median:    getPercentile(totals, 0.5),
		P75:       p75,
		Histogram: buildHistogram(totals, min(outlierThreshold, totals[len(totals)-1])),
	}
}

// getPercentile interpolates linearly between the two nearest ranks.
func getPercentile(sortedTotals []int, fraction float64) int {
	rank := fraction * float64(len(sortedTotals)-1)
	lower, upper := sortedTotals[int(rank)], sortedTotals[int(math.Ceil(rank))]
	return lower + int(math.Round(float64(upper-lower)*(rank-math.Floor(rank))))
}

// buildHistogram covers the totals up to upperLimit with bins of equal width, and the rest with one open-ended bin.
func buildHistogram(sortedTotals []int, upperLimit int) []Bin {
	width := chooseBinWidth(sortedTotals[0], upperLimit)
	from := sortedTotals[0] / width * width
	var bins []Bin
	for ; from <= upperLimit; from += width {
		count, _ := slices.BinarySearch(sortedTotals, from+width)
		bins = append(bins, Bin{From: from, To: from + width, Count: count})
		sortedTotals = sortedTotals[count:]
	}
	if len(sortedTotals) > 0 {
		bins = append(bins, Bin{From: from, Count: len(sortedTotals)})
	}
	return bins
}

// chooseBinWidth returns the smallest round width that covers lowest to highest in maxClosedBinCount bins.
func chooseBinWidth(lowest, highest int) int {
	for magnitude := 1; ; magnitude *= 10 {
		for _, base := range []int{100, 200, 250, 500} {
			if width := base * magnitude; highest/width-lowest/width < maxClosedBinCount {
				return width
			}
		}
	}
}
