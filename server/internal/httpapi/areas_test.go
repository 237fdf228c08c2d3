package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/internal/area"
	"machipit/server/test/testserver"
)

func newAreaLookupClient(t *testing.T) testserver.Client {
	server := testserver.New(t)
	server.CreateArea("4980000", func(row *area.Area) {
		*row = area.Area{ID: "24303", Prefecture: "三重県", PrefectureEn: "Mie", CityEn: "Kisosaki", Lat: 35.076, Lng: 136.731}
	})
	server.CreateArea("4980000", func(row *area.Area) {
		*row = area.Area{ID: "23235", Prefecture: "愛知県", PrefectureEn: "Aichi", CityEn: "Yatomi", Lat: 35.110, Lng: 136.725}
	})
	server.CreateArea("1600022", func(row *area.Area) { row.ID, row.CityEn, row.Lng = "13104", "Shinjuku-ku", 139.704 })
	server.CreateArea("1000001")
	return server.AsGuest()
}

func listCityNames(client testserver.Client, query string) []string {
	areas := testserver.Decode[api.AreaList](client.Get("/areas?" + query)).Items
	return pluckField(areas, func(found api.Area) string { return found.CityEn })
}

func TestPrefecturesAreListedOnceInJISOrder(t *testing.T) {
	t.Parallel()
	list := testserver.Decode[api.PrefectureList](newAreaLookupClient(t).Get("/prefectures"))

	assert.Equal(t, []api.Prefecture{
		{Code: "13", Name: "東京都", NameEn: "Tokyo"},
		{Code: "23", Name: "愛知県", NameEn: "Aichi"},
		{Code: "24", Name: "三重県", NameEn: "Mie"},
	}, list.Items)
}

func TestAreasOfPrefectureAreInJISOrder(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"Chiyoda-ku", "Shinjuku-ku"}, listCityNames(newAreaLookupClient(t), "prefectureCode=13"))
}

func TestPostalCodeIsAcceptedAsPeopleTypeIt(t *testing.T) {
	t.Parallel()
	client := newAreaLookupClient(t)
	for _, typed := range []string{"1000001", "100-0001", " 100 0001 ", "〒１００ー０００１", "100−0001"} {
		areas := testserver.Decode[api.AreaList](client.Get("/areas?postalCode=" + url.QueryEscape(typed))).Items

		require.Len(t, areas, 1, typed)
		assert.Equal(t, "Chiyoda-ku", areas[0].CityEn)
		assert.Equal(t, new("1000001"), areas[0].PostalCode)
	}
}

func TestPostalCodeThatSpansAreasListsEach(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"Yatomi", "Kisosaki"}, listCityNames(newAreaLookupClient(t), "postalCode=4980000"))
}

func TestUnknownPostalCodeListsNoArea(t *testing.T) {
	t.Parallel()
	assert.Empty(t, listCityNames(newAreaLookupClient(t), "postalCode=0000000"))
}

func TestMalformedPostalCodeIsNamed(t *testing.T) {
	t.Parallel()
	client := newAreaLookupClient(t)
	for _, typed := range []string{"100-001", "10000011", "100000a"} {
		client.Get("/areas?postalCode="+typed).RequireFieldError("postalCode", "invalid_postal_code")
	}
}

func TestPositionGivesNearestArea(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"Shinjuku-ku"}, listCityNames(newAreaLookupClient(t), "lat=35.69&lng=139.71"))
}

func TestPositionFarFromEveryAreaListsNone(t *testing.T) {
	t.Parallel()
	client := newAreaLookupClient(t)
	for _, position := range []string{"lat=34.05&lng=-118.24", "lat=90&lng=0", "lat=-90&lng=180", "lat=0&lng=0"} {
		assert.Empty(t, listCityNames(client, position), position)
	}
}

func TestAreaLookupTakesExactlyOneFilter(t *testing.T) {
	t.Parallel()
	client := newAreaLookupClient(t)

	client.Get("/areas").RequireFieldError("postalCode", "one_area_filter")
	client.Get("/areas?postalCode=1000001&prefectureCode=13").RequireFieldError("postalCode", "one_area_filter")
	client.Get("/areas?lat=35").RequireFieldError("lng", "required")
}

func TestGetAreaReturnsBothLanguages(t *testing.T) {
	t.Parallel()
	found := testserver.Decode[api.Area](newAreaLookupClient(t).Get("/areas/13101"))

	assert.Equal(t, api.Area{
		ID: "13101", Prefecture: "東京都", PrefectureEn: "Tokyo", City: "千代田区", CityEn: "Chiyoda-ku", CityKana: "チヨダク",
		Lat: testserver.Chiyoda.Lat, Lng: testserver.Chiyoda.Lng,
	}, found)
}

func TestGetUnknownAreaIsNotFound(t *testing.T) {
	t.Parallel()
	newAreaLookupClient(t).Get("/areas/99999").RequireProblem(http.StatusNotFound, "not_found")
}
