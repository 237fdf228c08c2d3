package area_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/area"
	"machipit/server/test/testdb"
)

func newAreaSet() ([]area.Area, []area.PostalCode) {
	return []area.Area{{ID: "13101", City: "千代田区", Lat: 35.69, Lng: 139.75}, {ID: "13102", City: "中央区", Lat: 35.67, Lng: 139.77}},
		[]area.PostalCode{{Code: "1000001", AreaID: "13101"}, {Code: "1000001", AreaID: "13101"}, {Code: "1040061", AreaID: "13102"}}
}

func newServiceWithAreaSet(t *testing.T) (*area.Service, area.Changes) {
	service := &area.Service{DB: testdb.Open(t, testdb.Create(t)).GORM}
	areas, postalCodes := newAreaSet()
	changes, err := service.ReplaceAll(t.Context(), areas, postalCodes)
	require.NoError(t, err)
	return service, changes
}

func TestReplaceAllStoresEachPairOnce(t *testing.T) {
	t.Parallel()
	_, changes := newServiceWithAreaSet(t)

	assert.Equal(t, area.Changes{SavedAreaCount: 2, AddedPostalCodeCount: 2}, changes)
}

func TestReplaceAllWithTheSameSetChangesNothing(t *testing.T) {
	t.Parallel()
	service, _ := newServiceWithAreaSet(t)
	areas, postalCodes := newAreaSet()

	changes, err := service.ReplaceAll(t.Context(), areas, postalCodes)

	require.NoError(t, err)
	assert.Zero(t, changes)
}

func TestReplaceAllUpdatesAChangedArea(t *testing.T) {
	t.Parallel()
	service, _ := newServiceWithAreaSet(t)
	areas, postalCodes := newAreaSet()
	areas[0].Lat = 35.7

	_, err := service.ReplaceAll(t.Context(), areas, postalCodes)

	require.NoError(t, err)
	var stored []area.Area
	require.NoError(t, service.DB.Order("id").Find(&stored).Error)
	assert.Equal(t, areas, stored)
}

func TestReplaceAllRemovesWhatTheSetLacks(t *testing.T) {
	t.Parallel()
	service, _ := newServiceWithAreaSet(t)
	areas, postalCodes := newAreaSet()

	changes, err := service.ReplaceAll(t.Context(), areas[:1], postalCodes[:1])

	require.NoError(t, err)
	assert.Equal(t, area.Changes{RemovedAreaCount: 1, RemovedPostalCodeCount: 1}, changes)
}

func TestFailedReplaceAllKeepsTheStoredSet(t *testing.T) {
	t.Parallel()
	service, _ := newServiceWithAreaSet(t)
	areas, _ := newAreaSet()

	_, err := service.ReplaceAll(t.Context(), areas, []area.PostalCode{{Code: "9999999", AreaID: "99999"}})

	require.Error(t, err)
	var codes []string
	require.NoError(t, service.DB.Model(&area.PostalCode{}).Pluck("code", &codes).Error)
	assert.ElementsMatch(t, []string{"1000001", "1040061"}, codes)
}
