// Package account holds users and their settings.
package account

import (
	"time"

	"machipit/server/internal/entity"
	"machipit/server/internal/locale"
	"machipit/server/internal/postgres"
)

// User is a car owner or, with a ShopID, a member of that shop's staff.
type User struct {
	ID               entity.ID
	Email            string
	ShopID           *entity.ID
	DisplayName      string
	Phone            string
	Language         locale.Language
	DefaultAreaID    *string
	RemindersEnabled bool
	ReminderLeadDays postgres.JSONArray[int]
	CreatedAt        time.Time
}

// NewUser returns an unsaved owner with the default settings.
func NewUser(email string, language locale.Language, now time.Time) User {
	return User{Email: email, Language: language, RemindersEnabled: true, ReminderLeadDays: []int{60, 30, 7}, CreatedAt: now}
}

// IsStaffOf reports whether the user works for the shop shopID.
func (u User) IsStaffOf(shopID entity.ID) bool {
	return u.ShopID != nil && *u.ShopID == shopID
}
