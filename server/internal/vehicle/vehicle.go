// Package vehicle holds users' cars.
package vehicle

import (
	"cloud.google.com/go/civil"
	"github.com/google/uuid"

	"machipit/server/internal/entity"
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
