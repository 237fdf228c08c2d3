package demo_test

import (
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/dev/demo"
	"machipit/server/test/testserver"
)

const areaFile = `{"areas": [
	{"id": "13101", "city": "千代田区", "cityEn": "Chiyoda-ku", "prefectureEn": "Tokyo", "lat": 35.694, "lng": 139.753},
	{"id": "01403", "city": "泊村", "cityEn": "Tomari-mura", "prefectureEn": "Hokkaido", "lat": 43.063, "lng": 140.499}
]}`

const nearChiyoda = "lat=35.694&lng=139.753"

func writeAreaFile(t *testing.T) {
	t.Chdir(t.TempDir())
	require.NoError(t, os.Mkdir(".data", 0o700))
	require.NoError(t, os.WriteFile(".data/areas.json", []byte(areaFile), 0o600))
}

func TestSeedWithoutAreaFileNamesTheCommandThatCreatesIt(t *testing.T) {
	t.Chdir(t.TempDir())

	err := demo.Seed(t.Context(), testserver.New(t).Application, testserver.StartTime)

	assert.ErrorContains(t, err, "npm run dev:areas")
}

// The subtests share one database because seeding takes seconds.
func TestSeed(t *testing.T) {
	writeAreaFile(t)
	server := testserver.New(t)
	require.NoError(t, demo.Seed(t.Context(), server.Application, testserver.StartTime))
	guest := server.AsGuest()

	t.Run("a second call adds no shops", func(t *testing.T) {
		shopCount := server.CountRows("shops")

		require.NoError(t, demo.Seed(t.Context(), server.Application, testserver.StartTime))

		assert.Equal(t, shopCount, server.CountRows("shops"))
	})

	t.Run("Kanda Motors is the nearest shop to Chiyoda-ku", func(t *testing.T) {
		shops := testserver.Decode[api.ShopList](guest.Get("/shops?" + nearChiyoda))

		assert.Equal(t, "Kanda Motors", shops.Items[0].Name)
	})

	t.Run("a village has a shop for every purpose", func(t *testing.T) {
		for _, purpose := range []string{"parts_install", "repair", "oil_change", "inspection"} {
			shops := testserver.Decode[api.ShopList](guest.Get("/shops?lat=43.063&lng=140.499&purpose=" + purpose))

			assert.NotEmpty(t, shops.Items, purpose)
		}
	})

	t.Run("adjacent oil change records have different covers", func(t *testing.T) {
		records := testserver.Decode[api.WorkRecordList](guest.Get("/workrecords?category=oil_change&" + nearChiyoda)).Items
		for index, record := range records[1:] {
			if record.ThumbnailURL != nil {
				assert.NotEqual(t, records[index].ThumbnailURL, record.ThumbnailURL, "record %s", record.ID)
			}
		}
	})

	t.Run("the titles that end-to-end tests look for are unique", func(t *testing.T) {
		expected := []string{"Early inspection deal", "Year-end oil deal", "Rear bumper scratch repaired"}
		var titles []string

		require.NoError(t, server.DB.Table("(SELECT title FROM coupons UNION ALL SELECT title FROM work_records) AS titles").
			Where("title IN ?", expected).Pluck("title", &titles).Error)

		assert.ElementsMatch(t, expected, titles)
	})

	for name, condition := range map[string]string{
		"the owner login":  "user_id = (SELECT id FROM users WHERE email = 'owner@example.com')",
		"the staff login":  "user_id = (SELECT id FROM users WHERE email = 'staff@example.com')",
		"the staff's shop": "shop_id = (SELECT shop_id FROM users WHERE email = 'staff@example.com')",
	} {
		t.Run(name+" has bookings in every status", func(t *testing.T) {
			var statuses []string

			require.NoError(t, server.DB.Table("bookings").Where(condition).Distinct().Pluck("status", &statuses).Error)

			assert.ElementsMatch(t, []string{"requested", "confirmed", "declined", "cancelled", "completed"}, statuses)
		})
	}
}
