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

// Frequency is the number of records with one total.
type Frequency struct {
	Total       int
	RecordCount int
}

// Frequencies has one element for each distinct total.
type Frequencies []Frequency

// NewDistribution summarises frequencies, which must not be empty. It sorts them in place.
func NewDistribution(frequencies Frequencies) Distribution {
	slices.SortFunc(frequencies, func(a, b Frequency) int { return a.Total - b.Total })
	p25, p75 := frequencies.getPercentile(0.25), frequencies.getPercentile(0.75)
	outlierThreshold := p75 + (p75-p25)*3/2 // Tukey's upper fence.
	return Distribution{
		P25:       p25,
		Median:    frequencies.getPercentile(0.5),
		P75:       p75,
		Histogram: frequencies.buildHistogram(min(outlierThreshold, frequencies[len(frequencies)-1].Total)),
	}
}

func (f Frequencies) countRecords() (recordCount int) {
	for _, frequency := range f {
		recordCount += frequency.RecordCount
	}
	return recordCount
}

// getPercentile interpolates linearly between the two nearest ranks.
func (f Frequencies) getPercentile(fraction float64) int {
	rank := fraction * float64(f.countRecords()-1)
	lower, upper := f.getTotalAt(int(rank)), f.getTotalAt(int(math.Ceil(rank)))
	return lower + int(math.Round(float64(upper-lower)*(rank-math.Floor(rank))))
}

// getTotalAt returns the total of the record with the zero-based rank.
func (f Frequencies) getTotalAt(rank int) int {
	index := 0
	for ; rank >= f[index].RecordCount; index++ {
		rank -= f[index].RecordCount
	}
	return f[index].Total
}

// buildHistogram covers the totals up to upperLimit with bins of equal width, and the rest with one open-ended bin.
func (f Frequencies) buildHistogram(upperLimit int) (bins []Bin) {
	width := chooseBinWidth(f[0].Total, upperLimit)
	start := f[0].Total / width * width
	for from := start; from <= upperLimit; from += width {
		bins = append(bins, Bin{From: from, To: from + width})
	}
	openBin := Bin{From: bins[len(bins)-1].To}
	for _, frequency := range f {
		if frequency.Total < openBin.From {
			bins[(frequency.Total-start)/width].Count += frequency.RecordCount
		} else {
			openBin.Count += frequency.RecordCount
		}
	}
	if openBin.Count > 0 {
		bins = append(bins, openBin)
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
