package postgres

import (
	"database/sql/driver"
	"encoding/json"
	"fmt"
)

// JSONArray is a jsonb column that holds an array. A nil slice is stored as [].
type JSONArray[Element any] []Element

// GormDataType tells GORM that the field is a column, not an association.
func (JSONArray[Element]) GormDataType() string {
	return "jsonb"
}

// Value implements driver.Valuer.
func (a JSONArray[Element]) Value() (driver.Value, error) {
	if a == nil {
		return "[]", nil
	}
	encoded, err := json.Marshal(a)
	return string(encoded), err
}

// Scan implements sql.Scanner.
func (a *JSONArray[Element]) Scan(source any) error {
	encoded, ok := source.([]byte)
	if !ok {
		return fmt.Errorf("scan jsonb array: unexpected source type %T", source)
	}
	*a = nil // GORM reuses the receiver between rows, and Unmarshal would reuse its backing array.
	return json.Unmarshal(encoded, a)
}
