package account

import (
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"
)

const (
	maxEmailLength = 254
	emailAtom      = "[a-z0-9!#$%&'*+/=?^_`{|}~-]+"
	domainLabel    = `[a-z0-9]([a-z0-9-]*[a-z0-9])?`
)

var emailPattern = regexp.MustCompile(`^` + emailAtom + `(\.` + emailAtom + `)*@` + domainLabel + `(\.` + domainLabel + `)+$`)

// NormalizeEmail trims and lower-cases text and converts its full-width characters.
// ok is false unless the result is one bare address.
func NormalizeEmail(text string) (email string, ok bool) {
	email = strings.ToLower(strings.TrimSpace(norm.NFKC.String(text)))
	return email, len(email) <= maxEmailLength && emailPattern.MatchString(email)
}
