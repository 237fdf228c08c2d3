package reminder

import (
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"

	"machipit/server/internal/locale"
	"machipit/server/internal/vehicle"
)

func renderMessage(daysBeforeDue int, language locale.Language) (title, body string) {
	car := vehicle.Vehicle{
		Description:   vehicle.Description{Make: "Toyota", Model: "Prius"},
		InspectionDue: civil.Date{Year: 2027, Month: time.March, Day: 15},
	}
	return newMessage(car, car.InspectionDue.AddDays(-daysBeforeDue)).Render(language)
}

func TestTitleCountsFromTheDayItIsSent(t *testing.T) {
	for daysBeforeDue, expected := range map[int]string{
		28: "Inspection due in 28 days", 1: "Inspection due tomorrow", 0: "Inspection due today", -1: "Inspection overdue",
	} {
		title, _ := renderMessage(daysBeforeDue, locale.English)

		assert.Equal(t, expected, title)
	}
}

func TestBodyFollowsTheInspectionWindow(t *testing.T) {
	for daysBeforeDue, expected := range map[int]string{
		60: "inspected from Jan 15, 2027", 59: "book now", 0: "book now", -1: "was due on Mar 15, 2027",
	} {
		_, body := renderMessage(daysBeforeDue, locale.English)

		assert.Contains(t, body, expected)
	}
}

func TestJapaneseMessageUsesJapaneseNamesAndDates(t *testing.T) {
	title, body := renderMessage(60, locale.Japanese)

	assert.Equal(t, "車検満了まであと60日", title)
	assert.Equal(t, "トヨタ プリウスの車検満了日は2027年3月15日です。2027年1月15日以降に受ければ、有効期間は短くなりません。", body)
}
