package workrecord

import (
	"sync"
	"time"
)

const (
	// Statistics over minCachedRecordCount records are slow to compute, and a new record barely
	// changes them. Few filters match that many records, which bounds the size of the cache.
	minCachedRecordCount = 2000
	cacheLifetime        = 10 * time.Minute
)

// statisticsCache is safe for concurrent use. Its zero value is empty.
type statisticsCache struct {
	entryByFilter sync.Map
}

type cacheEntry struct {
	statistics Statistics
	expiresAt  time.Time
}

func (c *statisticsCache) get(filter Filter, now time.Time) (Statistics, bool) {
	value, _ := c.entryByFilter.Load(filter)
	entry, found := value.(cacheEntry)
	return entry.statistics, found && now.Before(entry.expiresAt)
}

func (c *statisticsCache) set(filter Filter, statistics Statistics, now time.Time) {
	c.entryByFilter.Store(filter, cacheEntry{statistics: statistics, expiresAt: now.Add(cacheLifetime)})
}
