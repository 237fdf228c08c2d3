// Package report holds users' complaints about reviews and ads, for the operator to act on.
package report

import (
	"time"

	"machipit/server/internal/entity"
)

// TargetType is the kind of content that a report is about.
type TargetType string

// The target types.
const (
	TargetReview TargetType = "review"
	TargetAd     TargetType = "ad"
)

// Target identifies a review or an ad.
type Target struct {
	Type TargetType
	ID   entity.ID
}

// Summary groups the reports on one target.
type Summary struct {
	TargetType     TargetType
	TargetID       entity.ID
	Text           string // The review's text or the ad's alternative text.
	ReportCount    int
	Reasons        string // Distinct and comma-separated.
	LastReportedAt time.Time
}

func (t Target) getColumn() string {
	if t.Type == TargetAd {
		return "ad_slot_id"
	}
	return "review_id"
}
