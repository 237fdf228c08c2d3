package shopimport

import (
	"fmt"
	"maps"
	"slices"
	"strings"

	"machipit/server/internal/csvtable"
	"machipit/server/internal/worktype"
)

const (
	listSeparators = ",、，､;；|｜\n"
	maxListLength  = 1000
)

// spellingReplacer removes the differences between common spellings of one label.
var spellingReplacer = strings.NewReplacer(" and ", "", "持ち込み", "持込", "持込み", "持込", "取り付け", "取付", "取付け", "取付", "廻り", "回り")

// vocabulary reads lists of work types as people write them.
type vocabulary[Value ~string] struct {
	values        []Value
	valuesByLabel map[string][]Value
}

// ParsePurposes reads a list of purposes, given by API value or by English or Japanese label.
func ParsePurposes(list string) ([]worktype.Purpose, error) {
	matches, err := purposeVocabulary.parseList(list)
	return slices.Concat(matches...), err
}

// parseCategories reads a list of categories. A label of both a part and a repair, such as 駆動系,
// stands for those of its meanings that belong to purposes.
func parseCategories(list string, purposes []worktype.Purpose) ([]worktype.Category, error) {
	matches, err := categoryVocabulary.parseList(list)
	if err != nil {
		return nil, err
	}
	var categories []worktype.Category
	for _, meanings := range matches {
		previousCount := len(categories)
		for _, category := range meanings {
			isOffered := slices.ContainsFunc(purposes, func(purpose worktype.Purpose) bool { return purpose.Includes(category) })
			if len(meanings) == 1 || isOffered {
				categories = append(categories, category)
			}
		}
		if len(categories) == previousCount {
			return nil, fmt.Errorf("a label in %q can mean any of %v; write one of those values", list, meanings)
		}
	}
	return categories, nil
}

func newVocabulary[Value ~string](labelsByValue map[Value][]string) vocabulary[Value] {
	created := vocabulary[Value]{values: slices.Sorted(maps.Keys(labelsByValue)), valuesByLabel: map[string][]Value{}}
	for _, value := range created.values {
		for _, label := range append(labelsByValue[value], string(value)) {
			folded := foldSpelling(label)
			created.valuesByLabel[folded] = append(created.valuesByLabel[folded], value)
		}
	}
	return created
}

// parseList returns the possible values of each label in list. Spaces and "・" occur both inside
// and between labels, so an item is split by longest match.
func (v vocabulary[Value]) parseList(list string) ([][]Value, error) {
	if err := checkLength(list, maxListLength); err != nil {
		return nil, err
	}
	var matches [][]Value
	for item := range strings.FieldsFuncSeq(list, func(character rune) bool { return strings.ContainsRune(listSeparators, character) }) {
		item = strings.TrimSpace(item)
		if slices.Contains(v.values, Value(item)) {
			matches = append(matches, []Value{Value(item)})
			continue
		}
		for remainder := foldSpelling(item); remainder != ""; {
			label := v.findLongestLabel(remainder)
			if label == "" {
				return nil, fmt.Errorf("unknown value %q; use one of %v or its English or Japanese label", item, v.values)
			}
			matches = append(matches, v.valuesByLabel[label])
			remainder = remainder[len(label):]
		}
	}
	return matches, nil
}

// findLongestLabel returns the longest label that text starts with, or "".
func (v vocabulary[Value]) findLongestLabel(text string) string {
	for text != "" && v.valuesByLabel[text] == nil {
		text = text[:len(text)-1]
	}
	return text
}

func foldSpelling(label string) string {
	return csvtable.FoldLabel(spellingReplacer.Replace(strings.ToLower(label)))
}
