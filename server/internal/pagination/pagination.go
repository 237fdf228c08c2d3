// Package pagination implements keyset pages with opaque cursors.
package pagination

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"

	"machipit/server/internal/apperror"
)

const (
	// PageSize is the number of items in a full page.
	PageSize = 20
	// QueryLimit is the LIMIT of a page query. The extra row shows that a next page exists.
	QueryLimit = PageSize + 1
)

// ErrInvalidCursor refuses a cursor that this list did not issue.
var ErrInvalidCursor = apperror.NewInvalidField("cursor", "invalid_value")

// Page is one page of a list. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
	TotalCount *int // Set on the first page of a list that counts its items.
}

// NewPage builds a page from up to QueryLimit rows. getKey returns the sort key that the next page continues after.
func NewPage[Item, Key any](rows []Item, getKey func(Item) Key) (Page[Item], error) {
	if len(rows) <= PageSize {
		return Page[Item]{Items: rows}, nil
	}
	encodedKey, err := json.Marshal(getKey(rows[PageSize-1]))
	if err != nil {
		return Page[Item]{}, fmt.Errorf("encode cursor: %w", err)
	}
	return Page[Item]{Items: rows[:PageSize], NextCursor: new(base64.RawURLEncoding.EncodeToString(encodedKey))}, nil
}

// DecodeCursor returns the sort key in cursor, or nil for the empty cursor of a first page.
func DecodeCursor[Key any](cursor string) (*Key, error) {
	if cursor == "" {
		return nil, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return nil, ErrInvalidCursor
	}
	decoder := json.NewDecoder(bytes.NewReader(encodedKey))
	decoder.DisallowUnknownFields()
	var key Key
	if err := decoder.Decode(&key); err != nil {
		return nil, ErrInvalidCursor
	}
	return &key, nil
}
