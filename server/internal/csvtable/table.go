package csvtable

import (
	"errors"
	"fmt"
	"slices"
)

const maxReportedErrorCount = 50

// ErrEmptyCell reports a cell that must have a value.
var ErrEmptyCell = errors.New("the cell is empty")

// Table is the data under a header.
type Table struct {
	Rows           []Row
	IgnoredHeaders []string // The headers that match no Column.

	header *header
}

// Row is a record whose cells are addressed by Column.
type Row struct {
	Record
	header *header
}

// ParseTable finds the header that names columns, in any order, and returns the rows below it.
// The header also decides the delimiter: a comma, a tab or a semicolon.
func ParseTable(text string, columns ...*Column) (Table, error) {
	var best header
	var records []Record
	var parseErr error
	for index, delimiter := range delimiters {
		candidateRecords, err := parseRecords(text, delimiter)
		candidate := findHeader(candidateRecords, columns)
		if index == 0 || len(candidate.cellIndexes) > len(best.cellIndexes) {
			best, records, parseErr = candidate, candidateRecords, err
		}
	}
	if parseErr != nil {
		return Table{}, parseErr
	}
	if len(records) == 0 {
		return Table{}, errors.New("the file is empty")
	}
	if err := best.validate(columns); err != nil {
		return Table{}, err
	}
	rows, err := toRows(records[best.recordIndex+1:], &best)
	return Table{Rows: rows, IgnoredHeaders: best.listIgnoredHeaders(columns), header: &best}, err
}

func toRows(records []Record, header *header) ([]Row, error) {
	var rows []Row
	var failures []error
	for _, record := range records {
		if slices.Equal(record.Cells, header.Cells) {
			continue // Concatenated files and paged reports repeat the header.
		}
		if columnCount := len(header.Cells); len(record.Cells) > columnCount && hasValue(record.Cells[columnCount:]) {
			failures = append(failures, fmt.Errorf("row %d has %d cells but the header has %d; quote a cell that contains the delimiter",
				record.RowNumber, len(record.Cells), columnCount))
		}
		rows = append(rows, Row{Record: record, header: header})
	}
	if len(rows) == 0 {
		return nil, fmt.Errorf("there is no data below the header in row %d", header.RowNumber)
	}
	return rows, JoinErrors(failures)
}

// HasAnyColumn reports whether the header names at least one of columns.
func (t Table) HasAnyColumn(columns ...*Column) bool {
	return slices.ContainsFunc(columns, func(column *Column) bool { return t.header.cellIndexes[column] != nil })
}

// Get returns the row's cell in column, or "" when the file lacks the column.
func (r Row) Get(column *Column) string {
	indexes, found := r.header.cellIndexes[column]
	if !found {
		return ""
	}
	return r.GetCell(indexes[0])
}

// WrapError prefixes cause with the row number and the column's header as the file spells it.
func (r Row) WrapError(column *Column, cause error) error {
	name := column.headers[0]
	if indexes, found := r.header.cellIndexes[column]; found {
		name = r.header.Cells[indexes[0]]
	}
	return fmt.Errorf("row %d, column %q: %w", r.RowNumber, name, cause)
}

// JoinErrors is errors.Join, shortened to maxReportedErrorCount errors and a count of the rest.
func JoinErrors(failures []error) error {
	if omittedCount := len(failures) - maxReportedErrorCount; omittedCount > 0 {
		return fmt.Errorf("%w\nand %d more", errors.Join(failures[:maxReportedErrorCount]...), omittedCount)
	}
	return errors.Join(failures...)
}
