package fake

import (
	"slices"
	"sync"
)

// recorder is a list that is safe for concurrent use.
type recorder[Item any] struct {
	mutex sync.Mutex
	items []Item
}

func (r *recorder[Item]) addItem(item Item) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.items = append(r.items, item)
}

// listItems returns the items that match, newest first. The result is never nil.
func (r *recorder[Item]) listItems(matches func(Item) bool) []Item {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	matching := []Item{}
	for _, item := range slices.Backward(r.items) {
		if matches(item) {
			matching = append(matching, item)
		}
	}
	return matching
}
