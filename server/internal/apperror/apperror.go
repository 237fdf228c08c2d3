// Package apperror defines the errors that a client can act on. Any other error is a server failure.
package apperror

import (
	"fmt"
	"strings"
)

// Kind classifies an Error. The HTTP layer maps each kind to one status.
type Kind int

// The kinds of Error.
const (
	Invalid         Kind = iota // The input is malformed or out of range.
	Unauthenticated             // There is no valid session.
	Forbidden                   // The user lacks the right.
	NotFound                    // The resource does not exist for this user.
	Conflict                    // The resource's state has changed.
	TooLarge                    // The input exceeds a size limit.
	Refused                     // A business rule forbids the action.
	RateLimited                 // There were too many attempts.
	Unavailable                 // A service that the action needs is down.
)

// Params holds the template values of a message.
type Params = map[string]any

// Error is a refusal with a stable code. The text for users is the locale message "error.<Code>".
type Error struct {
	Kind   Kind
	Code   string
	Params Params
	Fields []FieldError
}

// FieldError names one invalid parameter or body field. Its message is "error.<Code>" too.
type FieldError struct {
	Field  string
	Code   string
	Params Params
}

// Errors that several features return.
var (
	ErrUnauthenticated = New(Unauthenticated, "unauthenticated")
	ErrForbidden       = New(Forbidden, "forbidden")
	ErrNotFound        = New(NotFound, "not_found")
)

// New returns an Error without parameters.
func New(kind Kind, code string) *Error {
	return &Error{Kind: kind, Code: code}
}

// NewInvalidField returns an Invalid error for one field.
func NewInvalidField(field, code string) *Error {
	return NewInvalidFields(FieldError{Field: field, Code: code})
}

// NewInvalidFields returns an Invalid error for the given fields.
func NewInvalidFields(fields ...FieldError) *Error {
	return &Error{Kind: Invalid, Code: "invalid_request", Fields: fields}
}

func (e *Error) Error() string {
	parts := []string{e.Code}
	for _, field := range e.Fields {
		parts = append(parts, fmt.Sprintf("%s: %s", field.Field, field.Code))
	}
	return strings.Join(parts, "; ")
}
