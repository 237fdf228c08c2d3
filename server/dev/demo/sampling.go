package demo

import (
	"math/rand/v2"
	"slices"
)

// takeNext returns the first item and moves it to the end, so that consecutive results differ.
func takeNext[Item any](items []Item) Item {
	return takeNextMatch(items, func(Item) bool { return true })
}

// takeNextMatch is takeNext among the items that satisfy isMatch. At least one item must.
func takeNextMatch[Item any](items []Item, isMatch func(Item) bool) Item {
	index := slices.IndexFunc(items, isMatch)
	item := items[index]
	copy(items[index:], items[index+1:])
	items[len(items)-1] = item
	return item
}

// pickWeighted returns a random item, with a probability proportional to its weight.
func pickWeighted[Item any](random *rand.Rand, items []Item, getWeight func(Item) int) Item {
	totalWeight := 0
	cumulativeWeights := make([]int, len(items))
	for index, item := range items {
		totalWeight += getWeight(item)
		cumulativeWeights[index] = totalWeight
	}
	index, _ := slices.BinarySearch(cumulativeWeights, 1+random.IntN(totalWeight))
	return items[index]
}

func pickBetween(random *rand.Rand, minimum, maximum float64) float64 {
	return minimum + random.Float64()*(maximum-minimum)
}
