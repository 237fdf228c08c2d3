package apperror

// FieldErrors collects the failed rules of one form, so that the user sees them all at once.
type FieldErrors []FieldError

// Check records code for field unless isValid.
func (f *FieldErrors) Check(isValid bool, field, code string) {
	if !isValid {
		*f = append(*f, FieldError{Field: field, Code: code})
	}
}

// Err returns an Invalid error for the recorded fields, or nil when there is none.
func (f *FieldErrors) Err() error {
	if len(*f) == 0 {
		return nil
	}
	return NewInvalidFields(*f...)
}
