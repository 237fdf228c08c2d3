package postgres

import (
	"database/sql/driver"

	"github.com/lib/pq"
)

// TextArray is a text[] column. It is never NULL in the database and never nil after a read.
type TextArray[Element ~string] []Element

// GormDataType tells GORM that the field is a column, not an association.
func (TextArray[Element]) GormDataType() string {
	return "text[]"
}

// Value implements driver.Valuer.
func (a TextArray[Element]) Value() (driver.Value, error) {
	texts := make(pq.StringArray, len(a))
	for index, element := range a {
		texts[index] = string(element)
	}
	return texts.Value()
}

// Scan implements sql.Scanner.
func (a *TextArray[Element]) Scan(source any) error {
	var texts pq.StringArray
	if err := texts.Scan(source); err != nil {
		return err
	}
	*a = make(TextArray[Element], len(texts))
	for index, text := range texts {
		(*a)[index] = Element(text)
	}
	return nil
}
