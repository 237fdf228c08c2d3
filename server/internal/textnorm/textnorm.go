// Package textnorm normalises text as people in Japan type it.
package textnorm

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

var phonePattern = regexp.MustCompile(`^0[0-9]{9,10}$`)

// FoldForSearch removes differences of width, case, spacing and hiragana or katakana.
func FoldForSearch(text string) string {
	return strings.Map(func(character rune) rune {
		switch {
		case unicode.IsSpace(character):
			return -1
		case character >= 'ぁ' && character <= 'ゖ':
			return character + 'ァ' - 'ぁ'
		default:
			return unicode.ToLower(character)
		}
	}, norm.NFKC.String(text))
}

// NormalizeDigits converts full-width digits and removes spaces, 〒, commas, brackets and dashes.
// Other characters stay, so that the caller's validation rejects them.
func NormalizeDigits(text string) string {
	return strings.Join(splitDigitGroups(text), "")
}

// NormalizePhone returns a Japanese phone number with ASCII digits and its typed groups joined by
// hyphens. A +81 prefix becomes 0. ok is false unless the number has 10 or 11 digits.
func NormalizePhone(text string) (phone string, ok bool) {
	phone = strings.Join(splitDigitGroups(text), "-")
	if national, found := strings.CutPrefix(phone, "+81"); found {
		phone = "0" + strings.TrimLeft(national, "-0")
	}
	return phone, phonePattern.MatchString(NormalizeDigits(phone))
}

func splitDigitGroups(text string) []string {
	return strings.FieldsFunc(norm.NFKC.String(text), func(character rune) bool {
		return unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) || strings.ContainsRune("〒,()ー", character)
	})
}
