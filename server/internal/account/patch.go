package account

import (
	"slices"
	"strings"

	"machipit/server/internal/apperror"
	"machipit/server/internal/locale"
	"machipit/server/internal/postgres"
	"machipit/server/internal/push"
	"machipit/server/internal/textnorm"
)

// Patch changes an account. A nil field keeps its value.
type Patch struct {
	DisplayName      *string
	Phone            *string
	Language         *locale.Language
	DefaultAreaID    *string
	RemindersEnabled *bool
	ReminderLeadDays *[]int
	// PushToken and PushPlatform are set together and belong to the session.
	PushToken    *string
	PushPlatform *push.Platform
}

func (p Patch) validateDevice() error {
	if p.PushToken != nil && p.PushPlatform == nil {
		return apperror.NewInvalidField("pushPlatform", "required")
	}
	if p.PushToken == nil && p.PushPlatform != nil {
		return apperror.NewInvalidField("pushToken", "required")
	}
	return nil
}

// toUserColumns returns the normalised values of the users columns that change.
func (p Patch) toUserColumns() (map[string]any, error) {
	columns := map[string]any{}
	if p.DisplayName != nil {
		columns["display_name"] = strings.TrimSpace(*p.DisplayName)
	}
	if p.Phone != nil {
		phone, ok := textnorm.NormalizePhone(*p.Phone)
		if !ok && strings.TrimSpace(*p.Phone) != "" {
			return nil, apperror.NewInvalidField("phone", "invalid_phone")
		}
		columns["phone"] = phone
	}
	if p.Language != nil {
		columns["language"] = *p.Language
	}
	if p.DefaultAreaID != nil {
		columns["default_area_id"] = *p.DefaultAreaID
	}
	if p.RemindersEnabled != nil {
		columns["reminders_enabled"] = *p.RemindersEnabled
	}
	if p.ReminderLeadDays != nil {
		leadDays := slices.Sorted(slices.Values(*p.ReminderLeadDays))
		slices.Reverse(leadDays)
		columns["reminder_lead_days"] = postgres.JSONArray[int](leadDays)
	}
	return columns, nil
}
