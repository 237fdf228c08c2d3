// Package shop holds repair shops: their profiles and the search over them.
package shop

import (
	"time"

	"cloud.google.com/go/civil"

	"machipit/server/internal/entity"
	"machipit/server/internal/postgres"
	"machipit/server/internal/worktype"
)

// Shop is a repair shop.
type Shop struct {
	ID             entity.ID
	Name           string
	SearchName     string // textnorm.FoldForSearch of Name.
	Phone          string
	Address        string
	Lat            float64
	Lng            float64
	Hours          string // A free-text note beside WeeklyHours.
	WeeklyHours    postgres.JSONArray[OpeningHours]
	ClosedDates    postgres.JSONArray[civil.Date]
	Purposes       postgres.TextArray[worktype.Purpose]
	PartCategories postgres.TextArray[worktype.Category]
	RepairTypes    postgres.TextArray[worktype.Category]
	PhotoIDs       postgres.TextArray[string]
	RatingAvg      float64
	ReviewCount    int
	HasStaff       bool `gorm:"->"` // Maintained by a trigger on users.
}

// OpeningHours is one weekday's opening period, as HH:MM in Japan time.
type OpeningHours struct {
	Weekday time.Weekday `json:"weekday"`
	Opens   string       `json:"opens"`
	Closes  string       `json:"closes"`
}
