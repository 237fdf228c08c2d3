package httpapi

import (
	"strings"
	"unicode/utf8"

	"github.com/labstack/echo/v5"

	"machipit/server/internal/apperror"
)

const idempotencyKeyHeader = "Idempotency-Key"

// rejectUnstorableText refuses NUL bytes and invalid UTF-8, which pass the schemas but fail in
// PostgreSQL. Nested body values need no check: the schemas give each an enum, pattern or format.
func rejectUnstorableText(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		for field, text := range collectTextInputs(c) {
			if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
				return apperror.NewInvalidField(field, "invalid_text")
			}
		}
		return next(c)
	}
}

func collectTextInputs(c *echo.Context) map[string]string {
	texts := map[string]string{idempotencyKeyHeader: c.Request().Header.Get(idempotencyKeyHeader)}
	for name, values := range c.QueryParams() {
		texts[name] += strings.Join(values, " ")
	}
	if body, ok := c.Request().Body.(interface{ ValidatedValue() any }); ok {
		fields, _ := body.ValidatedValue().(map[string]any)
		for name, value := range fields {
			if text, isText := value.(string); isText {
				texts[name] += text
			}
		}
	}
	return texts
}
