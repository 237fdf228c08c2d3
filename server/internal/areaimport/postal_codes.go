package areaimport

import (
	"fmt"
	"strings"

	"machipit/server/internal/area"
	"machipit/server/internal/csvtable"
	"machipit/server/internal/textnorm"
)

const (
	areaIDLength     = 5
	postalCodeLength = 7
	// maxDroppedZeroCount is reached by Sapporo's postal codes, such as 001-0010.
	maxDroppedZeroCount = 2
)

// Japan Post's file has no header.
const (
	areaIDCellIndex     = 0
	postalCodeCellIndex = 2
)

// parsePostalCodes returns the distinct pairs of a code and an area. The file has one row per neighbourhood.
func parsePostalCodes(text string) ([]area.PostalCode, error) {
	records, err := csvtable.ParseHeaderless(text)
	if err != nil {
		return nil, err
	}
	var pairs []area.PostalCode
	isListed := map[area.PostalCode]bool{}
	for _, record := range records {
		areaID, err := parseCode(record.GetCell(areaIDCellIndex), areaIDLength)
		if err != nil {
			return nil, fmt.Errorf("row %d, column %d: %w", record.RowNumber, areaIDCellIndex+1, err)
		}
		code, err := parseCode(record.GetCell(postalCodeCellIndex), postalCodeLength)
		if err != nil {
			return nil, fmt.Errorf("row %d, column %d: %w", record.RowNumber, postalCodeCellIndex+1, err)
		}
		if pair := (area.PostalCode{Code: code, AreaID: areaID}); !isListed[pair] {
			isListed[pair] = true
			pairs = append(pairs, pair)
		}
	}
	return pairs, nil
}

// parseCode returns a code of length digits, restoring the leading zeros that a spreadsheet drops.
func parseCode(text string, length int) (string, error) {
	digits := textnorm.NormalizeDigits(text)
	droppedZeroCount := length - len(digits)
	if droppedZeroCount < 0 || droppedZeroCount > maxDroppedZeroCount || strings.Trim(digits, "0123456789") != "" {
		return "", fmt.Errorf("expected a code of %d digits, got %q", length, text)
	}
	return strings.Repeat("0", droppedZeroCount) + digits, nil
}
