// Package entity defines the identifier that database rows share.
package entity

import "strconv"

// ID is a bigint primary key. It is a string in JSON, where large numbers lose precision.
type ID int64

// ParseID parses a decimal identifier.
func ParseID(text string) (ID, error) {
	value, err := strconv.ParseInt(text, 10, 64)
	return ID(value), err
}

func (id ID) String() string {
	return strconv.FormatInt(int64(id), 10)
}

// MarshalText implements encoding.TextMarshaler.
func (id ID) MarshalText() ([]byte, error) {
	return []byte(id.String()), nil
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (id *ID) UnmarshalText(text []byte) (err error) {
	*id, err = ParseID(string(text))
	return err
}
