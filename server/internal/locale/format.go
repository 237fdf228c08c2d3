package locale

import (
	"fmt"
	"time"

	"cloud.google.com/go/civil"

	"machipit/server/internal/clock"
)

var japaneseWeekdays = [...]string{"日", "月", "火", "水", "木", "金", "土"}

// FormatDate formats a date as "Feb 20, 2027" or "2027年2月20日".
func (l Language) FormatDate(date civil.Date) string {
	if l == Japanese {
		return date.In(clock.Japan).Format("2006年1月2日")
	}
	return date.In(clock.Japan).Format("Jan 2, 2006")
}

// FormatSlot formats an instant in Japan time as "Sun, Jan 17, 14:00" or "1月17日(日) 14:00".
func (l Language) FormatSlot(instant time.Time) string {
	local := instant.In(clock.Japan)
	if l == Japanese {
		return fmt.Sprintf("%s(%s) %s", local.Format("1月2日"), japaneseWeekdays[local.Weekday()], local.Format("15:04"))
	}
	return local.Format("Mon, Jan 2, 15:04")
}
