package csvtable

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"machipit/server/internal/textnorm"
)

// maxHeaderRecordCount is how many records are searched for the header, which can follow a title and notes.
const maxHeaderRecordCount = 20

// headerNotePattern matches a remark after a header's name, as in 緯度（世界測地系） or "Phone [required]".
var headerNotePattern = regexp.MustCompile(`(?s)(.)[(（\[【※].*`)

// Column is a column that the caller reads.
type Column struct {
	headers    []string // The accepted names, compared by FoldLabel.
	isRequired bool
}

// NewRequiredColumn returns a column that the header must name with one of headers.
func NewRequiredColumn(headers ...string) *Column {
	return &Column{headers: headers, isRequired: true}
}

// NewOptionalColumn returns a column that reads as empty cells when the header lacks it.
func NewOptionalColumn(headers ...string) *Column {
	return &Column{headers: headers}
}

// header is the record that names the columns.
type header struct {
	Record
	recordIndex int
	cellIndexes map[*Column][]int
}

// FoldLabel reduces a header or a label to its letters and digits, ignoring width, case and kana type.
func FoldLabel(label string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return character
		}
		return -1
	}, textnorm.FoldForSearch(label))
}

func (c *Column) matchesHeader(cell string) bool {
	name := FoldLabel(headerNotePattern.ReplaceAllString(cell, "$1"))
	return slices.ContainsFunc(c.headers, func(accepted string) bool { return FoldLabel(accepted) == name })
}

// findHeader returns the first of the leading records that names the most columns.
func findHeader(records []Record, columns []*Column) header {
	var best header
	for recordIndex, record := range records[:min(len(records), maxHeaderRecordCount)] {
		candidate := header{Record: record, recordIndex: recordIndex, cellIndexes: map[*Column][]int{}}
		for cellIndex, cell := range record.Cells {
			for _, column := range columns {
				if column.matchesHeader(cell) {
					candidate.cellIndexes[column] = append(candidate.cellIndexes[column], cellIndex)
				}
			}
		}
		if len(candidate.cellIndexes) > len(best.cellIndexes) {
			best = candidate
		}
	}
	return best
}

func (h header) validate(columns []*Column) error {
	var failures []error
	for _, column := range columns {
		switch indexes := h.cellIndexes[column]; {
		case len(indexes) == 0 && column.isRequired:
			failures = append(failures, fmt.Errorf("the header has no %s column (accepted names: %s)",
				column.headers[0], strings.Join(column.headers, ", ")))
		case len(indexes) > 1:
			failures = append(failures, fmt.Errorf("row %d: columns %d (%s) and %d (%s) are both the %s column; rename one",
				h.RowNumber, indexes[0]+1, h.Cells[indexes[0]], indexes[1]+1, h.Cells[indexes[1]], column.headers[0]))
		}
	}
	return JoinErrors(failures)
}

func (h header) listIgnoredHeaders(columns []*Column) []string {
	return slices.DeleteFunc(slices.Clone(h.Cells), func(cell string) bool {
		return cell == "" || slices.ContainsFunc(columns, func(column *Column) bool { return column.matchesHeader(cell) })
	})
}
