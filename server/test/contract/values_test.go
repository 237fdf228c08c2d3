package contract_test

import (
	"encoding/json"
	"math"
	"regexp"
	"slices"
	"strings"
)

func (i input) isNumeric() bool {
	return i.Type.Is("integer") || i.Type.Is("number")
}

// listInvalidValues returns values that violate target's schema or that PostgreSQL cannot store.
func listInvalidValues(target input) []any {
	values := listMistypedValues(target)
	switch {
	case target.isNumeric():
		values = append(values, "NaN", "Infinity", json.Number("1e999"), json.Number("99999999999999999999"))
	case target.Type.Is("string"):
		values = append(values, "with a \x00 byte")
	case target.Type.Is("object"):
		values = append(values, object{"unknownField": 1})
	}
	if target.isParameter {
		values = append(values, "\xff")
	}
	if len(target.Enum) > 0 || target.Pattern != "" || target.Format != "" {
		values = append(values, "' OR 1=1 --")
	}
	if strings.HasPrefix(target.Format, "date") {
		values = append(values, "2027-02-30", "10000-01-01", "2027-01-12T25:00:00Z", "2027-01-12T10:00:00")
	}
	return append(values, listOutOfBoundsValues(target)...)
}

func listMistypedValues(target input) []any {
	if target.isParameter {
		return nil // A parameter is text whatever its type.
	}
	var values []any
	for typeName, value := range (object{"null": nil, "boolean": true, "number": 1.5, "string": "text", "array": []any{}, "object": object{}}) {
		if !target.Type.Is(typeName) {
			values = append(values, value)
		}
	}
	return values
}

func listOutOfBoundsValues(target input) []any {
	var values []any
	if target.Min != nil {
		values = append(values, *target.Min-1)
	}
	if target.Max != nil {
		values = append(values, *target.Max+1)
	}
	if target.MinLength > 0 && !target.isParameter {
		values = append(values, "", strings.Repeat(" 　\n", int(target.MinLength)))
	}
	if target.MaxLength != nil {
		values = append(values, strings.Repeat("a", int(*target.MaxLength)+1))
	}
	if target.MinItems > 0 {
		values = append(values, []any{})
	}
	if target.MaxItems != nil {
		values = append(values, slices.Repeat([]any{0}, 10_000))
	}
	if len(target.Required) > 0 {
		values = append(values, object{})
	}
	return values
}

// listExtremeValues returns values at the limits of target's schema. An operation may accept or refuse them.
func listExtremeValues(target input) []any {
	switch {
	case len(target.Enum) > 0:
		return target.Enum
	case target.Format == "date":
		return []any{"0000-01-01", "0001-01-01", "1900-01-01", "9999-12-31"}
	case target.Format == "date-time":
		return []any{"0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59.999999999-23:59", "2027-01-13T01:00:00+24:00"}
	case target.isNumeric():
		return []any{*target.Min, *target.Max, math.SmallestNonzeroFloat64, 1e-320, json.Number("-0"), json.Number("4.0"), json.Number("2e3")}
	case target.MaxLength != nil:
		length := int(*target.MaxLength)
		// U+FDFA has the longest NFKC expansion, 18 characters.
		return []any{"", "　", `%_\'"?@a{{.}}`, strings.Repeat("🚗", length), strings.Repeat("\uFDFA", length), strings.Repeat("9", length)}
	}
	return nil
}

// listUnknownIDs returns the well-formed ids for target that name no row.
func listUnknownIDs(target input) []any {
	if target.Format == "uuid" {
		return []any{"7b0c7c1e-8f5a-4c57-9d0e-3f1a2b3c4d5e", "00000000-0000-0000-0000-000000000000"}
	}
	if target.Pattern == "" || target.MaxLength != nil {
		return nil
	}
	photoID := strings.Repeat("f", 32)
	return slices.DeleteFunc([]any{"0", "99999", "999999999999999999", photoID, "/photos/" + photoID}, func(id any) bool {
		return !regexp.MustCompile(target.Pattern).MatchString(id.(string))
	})
}
