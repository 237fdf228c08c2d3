package shopimport

import (
	"fmt"
	"regexp"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/width"

	"machipit/server/internal/csvtable"
	"machipit/server/internal/textnorm"
)

// The limits of ShopInput in the OpenAPI document, so that staff can save an imported profile.
const (
	maxNameLength    = 100
	maxAddressLength = 200
	maxHoursLength   = 200
)

const maxExternalIDLength = 100

var (
	scientificNotationPattern = regexp.MustCompile(`^[0-9](\.[0-9]+)?[eE]\+[0-9]+$`)
	formulaErrorPattern       = regexp.MustCompile(`^#(N/A|[A-Z/0]+[!?]|#+)$`)
	zeroPaddedNumberPattern   = regexp.MustCompile(`^0+([0-9]+)$`)
	// phoneWithoutZeroPattern matches a landline, or a number with a 0X0 prefix, that lacks its leading 0.
	phoneWithoutZeroPattern = regexp.MustCompile(`^([1-9]|[2-9]0)[0-9]{8}$`)
)

func parseName(cell string) (string, error) {
	return parseRequiredLine(cell, maxNameLength)
}

func parseAddress(cell string) (string, error) {
	return parseRequiredLine(cell, maxAddressLength)
}

func parseHours(cell string) (string, error) {
	return cell, checkLength(cell, maxHoursLength)
}

// parsePhone restores the leading zero that a spreadsheet drops when it reads the cell as a number.
func parsePhone(cell string) (string, error) {
	if phoneWithoutZeroPattern.MatchString(cell) {
		cell = "0" + cell
	}
	phone, isValid := textnorm.NormalizePhone(cell)
	if !isValid {
		return "", fmt.Errorf("expected one phone number of 10 or 11 digits that starts with 0, got %q", cell)
	}
	return phone, nil
}

// parseExternalID reads 007 as 7, so an id still matches after a spreadsheet has saved the file.
func parseExternalID(cell string) (string, error) {
	return zeroPaddedNumberPattern.ReplaceAllString(width.Fold.String(cell), "$1"), checkLength(cell, maxExternalIDLength)
}

// parseRequiredLine replaces each run of spaces and line breaks with one space.
func parseRequiredLine(cell string, maxLength int) (string, error) {
	if cell == "" {
		return "", csvtable.ErrEmptyCell
	}
	line := strings.Join(strings.Fields(cell), " ")
	return line, checkLength(line, maxLength)
}

func checkLength(text string, maxLength int) error {
	if length := utf8.RuneCountInString(text); length > maxLength {
		return fmt.Errorf("expected at most %d characters, got %d", maxLength, length)
	}
	return nil
}

// checkSpreadsheetDamage refuses what a spreadsheet writes in place of a value that it has lost.
func checkSpreadsheetDamage(cell string) error {
	if formulaErrorPattern.MatchString(cell) {
		return fmt.Errorf("the cell holds the spreadsheet error %s", cell)
	}
	if scientificNotationPattern.MatchString(cell) {
		return fmt.Errorf("a spreadsheet rounded the digits to %s; format the column as text and enter them again", cell)
	}
	return nil
}
