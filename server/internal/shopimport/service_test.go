package shopimport_test

import (
	"strconv"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/geo"
	"machipit/server/internal/shop"
	"machipit/server/internal/shopimport"
	"machipit/server/internal/worktype"
	"machipit/server/test/testdb"
)

type importFixture struct {
	shopimport.Service
	t *testing.T
}

func newImportFixture(t *testing.T) *importFixture {
	return &importFixture{Service: shopimport.Service{DB: testdb.Open(t, testdb.Create(t)).GORM}, t: t}
}

func ignoreProgress(int, int) {}

func (f *importFixture) importRows(rows ...cells) shopimport.Summary {
	summary, err := f.Import(f.t.Context(), parseEntries(f.t, rows...), ignoreProgress)
	require.NoError(f.t, err)
	return summary
}

func (f *importFixture) listShops() (shops []shop.Shop) {
	require.NoError(f.t, f.DB.Order("id").Find(&shops).Error)
	return shops
}

func (f *importFixture) renameAsStaff() {
	shops := shop.Service{DB: f.DB}
	_, err := shops.UpdateProfile(f.t.Context(), f.listShops()[0].ID, shop.Profile{
		Name: "Kanda Garage", Phone: "03-0000-0009", Address: "Tokyo", Position: geo.Point{Lat: 35, Lng: 139}, Purposes: worktype.Purposes,
	})
	require.NoError(f.t, err)
}

func TestRerunChangesNothing(t *testing.T) {
	t.Parallel()
	fixture := newImportFixture(t)
	rows := []cells{{"categories": "engine"}, {"id": "7", "店舗名": "さくら"}}

	assert.Equal(t, shopimport.Summary{AddedCount: 2}, fixture.importRows(rows...))
	assert.Equal(t, shopimport.Summary{UnchangedCount: 2}, fixture.importRows(rows...))
}

func TestChangedRowUpdatesItsShop(t *testing.T) {
	t.Parallel()
	for name, rows := range map[string][2]cells{
		"phone and name typed differently": {nil, {"店舗名": "神田 ﾓｰﾀｰｽ", "電話番号": "300000001"}},
		"same id, new phone and name":      {{"id": "007"}, {"id": "7", "店舗名": "さくら", "電話番号": "03-0000-0002"}},
		"id added":                         {nil, {"id": "7", "hours": "9-18"}},
		"id removed":                       {{"id": "7"}, {"緯度": "35.7", "categories": "engine, suspension"}},
	} {
		t.Run(name, func(t *testing.T) {
			fixture := newImportFixture(t)
			fixture.importRows(rows[0])

			assert.Equal(t, shopimport.Summary{UpdatedCount: 1}, fixture.importRows(rows[1]))
			assert.Equal(t, shopimport.Summary{UnchangedCount: 1}, fixture.importRows(rows[1]))
			assert.Len(t, fixture.listShops(), 1)
		})
	}
}

func TestUpdateKeepsTheShopsRating(t *testing.T) {
	t.Parallel()
	fixture := newImportFixture(t)
	fixture.importRows(cells{})
	require.NoError(t, fixture.DB.Exec("UPDATE shops SET rating_avg = 4.5").Error)

	fixture.importRows(cells{"住所": "東京都港区"})

	assert.Equal(t, 4.5, fixture.listShops()[0].RatingAvg)
}

func TestRerunKeepsWhatStaffEdited(t *testing.T) {
	t.Parallel()
	fixture := newImportFixture(t)
	fixture.importRows(cells{})
	fixture.renameAsStaff()
	expected := fixture.listShops()

	for _, row := range []cells{
		{},
		{"店舗名": "Kanda Garage", "電話番号": "03-0000-0009", "id": "7"},
		{"店舗名": "さくら", "id": "7"},
	} {
		assert.Equal(t, shopimport.Summary{EditedByStaffCount: 1}, fixture.importRows(row))
		assert.Equal(t, expected, fixture.listShops())
	}
}

func TestProfileSavedDuringAnImportIsKept(t *testing.T) {
	t.Parallel()
	fixture := newImportFixture(t)
	fixture.importRows(cells{})
	entries := parseEntries(t, cells{"住所": "東京都港区"}, cells{"店舗名": "さくら"})
	renameOnce := sync.OnceFunc(fixture.renameAsStaff)

	_, err := fixture.Import(t.Context(), entries, func(int, int) { renameOnce() })

	require.NoError(t, err)
	assert.Equal(t, "Kanda Garage", fixture.listShops()[0].Name)
}

func TestRowThatMatchesSeveralShopsIsRefused(t *testing.T) {
	t.Parallel()
	fixture := newImportFixture(t)
	fixture.importRows(cells{"id": "1"}, cells{"id": "2"})

	_, err := fixture.Import(t.Context(), parseEntries(t, cells{}), ignoreProgress)

	assert.ErrorContains(t, err, "row 2: 2 stored shops have this phone and name")
}

func TestConcurrentImportsAddAShopOnce(t *testing.T) {
	t.Parallel()
	fixture := newImportFixture(t)

	var imports sync.WaitGroup
	for range 4 {
		imports.Go(func() { fixture.importRows(cells{}) })
	}
	imports.Wait()

	assert.Len(t, fixture.listShops(), 1)
}

func TestProgressIsReportedAfterEachBatch(t *testing.T) {
	t.Parallel()
	var rows []cells
	for index := range 2501 {
		rows = append(rows, cells{"id": strconv.Itoa(index)})
	}

	var reports [][2]int
	_, err := newImportFixture(t).Import(t.Context(), parseEntries(t, rows...), func(writtenCount, totalCount int) {
		reports = append(reports, [2]int{writtenCount, totalCount})
	})

	require.NoError(t, err)
	assert.Equal(t, [][2]int{{2500, 2501}, {2501, 2501}}, reports)
}
