package httpapi

import (
	"cmp"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"machipit/server/internal/apperror"
)

const maxFieldErrorCount = 20

// collectFieldErrors flattens the validator's error tree. field names a failure that has no path of its own.
func collectFieldErrors(err error, field string) []apperror.FieldError {
	switch failure := err.(type) { //nolint:errorlint // Each level of the tree is visited, so errors.As would skip levels.
	case openapi3.MultiError:
		var fieldErrors []apperror.FieldError
		for _, child := range failure {
			fieldErrors = append(fieldErrors, collectFieldErrors(child, field)...)
		}
		return fieldErrors[:min(len(fieldErrors), maxFieldErrorCount)]
	case *openapi3filter.RequestError:
		if failure.Parameter != nil {
			field = failure.Parameter.Name
		}
		return collectFieldErrors(failure.Err, field)
	case *openapi3.SchemaError:
		code, params := describeSchemaError(failure)
		return []apperror.FieldError{{Field: cmp.Or(strings.Join(failure.JSONPointer(), "."), field), Code: code, Params: params}}
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return []apperror.FieldError{{Field: field, Code: "required"}}
	}
	return []apperror.FieldError{{Field: field, Code: "invalid_value"}}
}

func describeSchemaError(failure *openapi3.SchemaError) (code string, params apperror.Params) {
	schema := failure.Schema
	switch failure.SchemaField {
	case "required":
		return "required", nil
	case "properties":
		return "unknown_field", apperror.Params{"Reason": failure.Reason}
	case "enum":
		return "not_in_enum", apperror.Params{"Values": strings.Join(mapSlice(schema.Enum, func(value any) string { return fmt.Sprint(value) }), ", ")}
	case "minimum":
		return "below_minimum", apperror.Params{"Limit": strconv.FormatFloat(*schema.Min, 'f', -1, 64)}
	case "maximum":
		return "above_maximum", apperror.Params{"Limit": strconv.FormatFloat(*schema.Max, 'f', -1, 64)}
	case "minLength":
		if failure.Value == "" {
			return "required", nil
		}
		return "too_short", apperror.Params{"Limit": schema.MinLength}
	case "maxLength":
		return "too_long", apperror.Params{"Limit": *schema.MaxLength}
	case "minItems":
		return "too_few_items", apperror.Params{"Limit": schema.MinItems}
	case "maxItems":
		return "too_many_items", apperror.Params{"Limit": *schema.MaxItems}
	default:
		return "invalid_value", nil
	}
}
