// Package csvtable reads CSV files as offices and spreadsheets save them.
package csvtable

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/encoding"
	unicodeencoding "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"
)

// ErrInvalidEncoding reports bytes that are not text in the given encoding.
var ErrInvalidEncoding = errors.New("unreadable text")

// delimiters are the cell separators that spreadsheets write.
const delimiters = ",\t;"

// Record is a row that has at least one value. Its cells are trimmed.
type Record struct {
	RowNumber int // As a spreadsheet shows it: a cell with line breaks counts once.
	Cells     []string
}

// Decode returns the text in content. A byte order mark overrides textEncoding.
func Decode(content []byte, textEncoding encoding.Encoding) (string, error) {
	decoded, _, err := transform.Bytes(unicodeencoding.BOMOverride(textEncoding.NewDecoder()), content)
	if err != nil {
		return "", err
	}
	text := norm.NFC.String(string(decoded))
	// Decoders write U+FFFD for invalid bytes, and PostgreSQL cannot store NUL.
	if index := strings.IndexAny(text, "\uFFFD\x00"); index >= 0 {
		lineNumber := strings.Count(text[:index], "\n") + 1
		return "", fmt.Errorf("line %d has %w: a NUL byte, or bytes that are not valid %v", lineNumber, ErrInvalidEncoding, textEncoding)
	}
	return strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(text), nil
}

// ParseHeaderless splits text whose first cell is a plain code, so the first delimiter in it is the file's.
func ParseHeaderless(text string) ([]Record, error) {
	index := strings.IndexAny(text, delimiters)
	if index < 0 {
		return nil, errors.New("the file is empty or has only one column")
	}
	return parseRecords(text, rune(text[index]))
}

// parseRecords splits text into records, skipping blank rows. On an error it also returns the records before it.
func parseRecords(text string, delimiter rune) ([]Record, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = !unicode.IsSpace(delimiter)

	var records []Record
	quotedLineBreakCount := 0
	for {
		cells, err := reader.Read()
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			return records, fmt.Errorf("row %d: %w; enclose the cell in quotes and double each quote inside it",
				parseError.StartLine-quotedLineBreakCount, parseError.Err)
		}
		if errors.Is(err, io.EOF) {
			return records, nil
		}
		if err != nil {
			return records, err
		}
		lineNumber, _ := reader.FieldPos(0)
		record := Record{RowNumber: lineNumber - quotedLineBreakCount, Cells: cells}
		for index, cell := range cells {
			quotedLineBreakCount += strings.Count(cell, "\n")
			cells[index] = strings.TrimFunc(cell, isInvisible)
		}
		if hasValue(cells) {
			records = append(records, record)
		}
	}
}

// GetCell returns the cell at index, or "" past the end of the record.
func (r Record) GetCell(index int) string {
	if index >= len(r.Cells) {
		return ""
	}
	return r.Cells[index]
}

func hasValue(cells []string) bool {
	return slices.ContainsFunc(cells, func(cell string) bool { return cell != "" })
}

func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}
