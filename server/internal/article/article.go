// Package article holds the guides that the operator publishes.
package article

import (
	"math"
	"strings"
	"time"
	"unicode/utf8"

	"machipit/server/internal/entity"
	"machipit/server/internal/locale"
)

const (
	englishWordsPerMinute       = 200
	japaneseCharactersPerMinute = 500
)

// Article is a guide in one language.
type Article struct {
	ID           entity.ID
	Language     locale.Language
	Title        string
	Summary      string
	Body         string // Markdown, without the title.
	CoverPhotoID *string
	PublishedAt  time.Time
}

// EstimateReadingMinutes returns the time to read the body, rounded up.
func (a Article) EstimateReadingMinutes() int {
	if a.Language == locale.Japanese {
		return int(math.Ceil(float64(utf8.RuneCountInString(a.Body)) / japaneseCharactersPerMinute))
	}
	return int(math.Ceil(float64(len(strings.Fields(a.Body))) / englishWordsPerMinute))
}
