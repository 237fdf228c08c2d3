package apperror

// FieldErrors collects the failed rules of one form, so that the user sees them all at once.
type FieldErrors []FieldError

// Add records code for field.
func (f *FieldErrors) Add(field, code string) {
	*f = append(*f, FieldError{Field: field, Code: code})
}

// Check records code for field unless isValid.
func (f *FieldErrors) Check(isValid bool, field, code string) {
	if !isValid {
		f.Add(field, code)
	}
}

// Err returns an Invalid error for the recorded fields, or nil when there is none.
func (f *FieldErrors) Err() error {
	if len(*f) == 0 {
		return nil
	}
	return NewInvalidFields(*f...)
}
