package httpapi

import (
	"context"
	"errors"
	"net/http"
	"strings"

	"github.com/labstack/echo/v5"
	"gorm.io/gorm"

	"machipit/server/api"
	"machipit/server/internal/apperror"
	"machipit/server/internal/entity"
	"machipit/server/internal/locale"
)

// statusClientClosedRequest is nginx's status for a request that the client aborted.
const statusClientClosedRequest = 499

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:         http.StatusBadRequest,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.Refused:         http.StatusUnprocessableEntity,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Unavailable:     http.StatusServiceUnavailable,
}

// writeProblem answers with err as an RFC 9457 problem in the caller's language.
func writeProblem(c *echo.Context, err error) {
	if response, _ := echo.UnwrapResponse(c.Response()); response != nil && response.Committed {
		return
	}
	status, cause := classifyError(err)
	c.Response().Header().Set(echo.HeaderContentType, "application/problem+json")
	// A failed write means that the client has disconnected.
	_ = c.JSON(status, toProblem(status, cause, getRequestLanguage(c)))
}

func classifyError(err error) (int, *apperror.Error) {
	if isBodyTooLarge(err) {
		return http.StatusRequestEntityTooLarge, errBodyTooLarge
	}
	if cause, ok := errors.AsType[*apperror.Error](err); ok {
		return statusByKind[cause.Kind], cause
	}
	switch status := echo.StatusCode(err); {
	case errors.Is(err, gorm.ErrRecordNotFound), status == http.StatusNotFound:
		return http.StatusNotFound, apperror.ErrNotFound
	case errors.Is(err, context.Canceled):
		return statusClientClosedRequest, &apperror.Error{Code: "invalid_request"}
	case status == http.StatusMethodNotAllowed:
		return status, &apperror.Error{Code: "method_not_allowed"}
	case status >= http.StatusBadRequest && status < http.StatusInternalServerError:
		return status, &apperror.Error{Code: "invalid_request"}
	default:
		return http.StatusInternalServerError, &apperror.Error{Code: "internal"}
	}
}

func toProblem(status int, cause *apperror.Error, language locale.Language) api.Problem {
	problem := api.Problem{
		Type:   "about:blank",
		Title:  http.StatusText(status),
		Status: status,
		Code:   cause.Code,
		Detail: language.Translate("error."+cause.Code, cause.Params),
	}
	if bookingID, ok := cause.Params["BookingID"].(entity.ID); ok {
		problem.BookingID = &bookingID
	}
	if len(cause.Fields) > 0 {
		fieldErrors := mapSlice(cause.Fields, func(field apperror.FieldError) api.FieldError {
			return api.FieldError{Field: field.Field, Code: field.Code, Detail: language.Translate("error."+field.Code, field.Params)}
		})
		problem.Errors = &fieldErrors
		problem.Detail = strings.Join(mapSlice(fieldErrors, func(field api.FieldError) string {
			return field.Field + ": " + field.Detail
		}), " ")
	}
	return problem
}
