package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"cloud.google.com/go/civil"
	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"
	"github.com/labstack/echo/v5"
	oapimiddleware "github.com/oapi-codegen/echo-v5-middleware"

	"machipit/server/api"
	"machipit/server/internal/apperror"
)

// newRequestValidator returns middleware that enforces the schemas and security of the OpenAPI document.
func newRequestValidator() (echo.MiddlewareFunc, error) {
	document, err := openapi3.NewLoader().LoadFromData(api.Document)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	return oapimiddleware.OapiRequestValidatorWithOptions(document, &oapimiddleware.Options{
		Skipper: isPhotoUpload,
		Options: openapi3filter.Options{
			MultiError:         true,
			KeepValidatedValue: true, // For rejectUnstorableText.
			AuthenticationFunc: requireSession,
			// The handlers' own parsers, so that a value such as 2027-02-30 is reported with its field.
			SchemaValidationOptions: []openapi3.SchemaValidationOption{
				withStringFormat("date", parseStorableDate),
				withStringFormat("date-time", func(text string) (time.Time, error) { return time.Parse(time.RFC3339, text) }),
				withStringFormat("uuid", uuid.Parse),
			},
		},
		MultiErrorHandler: func(failures openapi3.MultiError) *echo.HTTPError {
			wrapped, _ := errors.AsType[*echo.HTTPError](echo.NewHTTPError(http.StatusBadRequest, "").Wrap(convertFailures(failures)))
			return wrapped
		},
	}), nil
}

func withStringFormat[Value any](name string, parse func(string) (Value, error)) openapi3.SchemaValidationOption {
	return openapi3.WithStringFormatValidator(name, openapi3.NewCallbackValidator(func(text string) error {
		_, err := parse(text)
		return err
	}))
}

// parseStorableDate also rejects year 0, which PostgreSQL does not have.
func parseStorableDate(text string) (civil.Date, error) {
	date, err := civil.ParseDate(text)
	if err == nil && date.Year < 1 {
		return date, fmt.Errorf("year %d is out of range", date.Year)
	}
	return date, err
}

func requireSession(_ context.Context, input *openapi3filter.AuthenticationInput) error {
	if getCaller(input.RequestValidationInput.Request.Context()).session == nil {
		return apperror.ErrUnauthenticated
	}
	return nil
}

func convertFailures(failures openapi3.MultiError) *apperror.Error {
	if isBodyTooLarge(failures) {
		return errBodyTooLarge
	}
	if errors.Is(failures, apperror.ErrUnauthenticated) {
		return apperror.ErrUnauthenticated
	}
	return apperror.NewInvalidFields(collectFieldErrors(failures, "body")...)
}
