package vehicle

import (
	"testing"

	"cloud.google.com/go/civil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestInspectionWindowOpensTwoCalendarMonthsEarlier(t *testing.T) {
	for dueText, expected := range map[string]string{
		"2027-09-30": "2027-07-30",
		"2027-04-30": "2027-02-28",
		"2028-04-30": "2028-02-29",
		"2027-08-31": "2027-06-30",
		"2027-01-31": "2026-11-30",
		"2027-02-01": "2026-12-01",
	} {
		due, err := civil.ParseDate(dueText)
		require.NoError(t, err)

		assert.Equal(t, expected, Vehicle{InspectionDue: due}.InspectionWindowStart().String(), dueText)
	}
}
