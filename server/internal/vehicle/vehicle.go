// Package vehicle holds users' cars.
package vehicle

import (
	"strings"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"machipit/server/internal/apperror"
	"machipit/server/internal/catalog"
	"machipit/server/internal/entity"
)

const (
	inspectionWindowMonths = 2
	// A due date has the range that the API gives a model year.
	minDueYear, maxDueYear = 1926, 2100
)

// Description identifies a car to a shop. A booking stores it as a JSON snapshot.
type Description struct {
	Make  string `json:"make"`
	Model string `json:"model"`
	Year  int    `json:"year"`
	Plate string `json:"plate"`
}

// Vehicle is a saved car. The app generates its ID.
type Vehicle struct {
	Description
	ID            uuid.UUID
	UserID        entity.ID
	InspectionDue civil.Date
}

// InspectionWindowStart returns the first day on which an inspection loses no validity: two
// calendar months before the due date, or the last day of that month if it is shorter.
func (v Vehicle) InspectionWindowStart() civil.Date {
	firstDay := civil.Date{Year: v.InspectionDue.Year, Month: v.InspectionDue.Month, Day: 1}.AddMonths(-inspectionWindowMonths)
	lastDay := firstDay.AddMonths(1).AddDays(-1)
	return civil.Date{Year: lastDay.Year, Month: lastDay.Month, Day: min(v.InspectionDue.Day, lastDay.Day)}
}

// normalize trims the text and replaces a listed make or model with its catalogue name.
func (v Vehicle) normalize() Vehicle {
	v.Make = catalog.ResolveMake(v.Make).English
	v.Model = catalog.ResolveModel(v.Model).English
	v.Plate = strings.TrimSpace(v.Plate)
	return v
}

func (v Vehicle) validate() error {
	var failures apperror.FieldErrors
	failures.Check(v.Make != "", "make", "required")
	failures.Check(v.Model != "", "model", "required")
	failures.Check(v.InspectionDue.Year >= minDueYear && v.InspectionDue.Year <= maxDueYear, "inspectionDue", "invalid_value")
	return failures.Err()
}
