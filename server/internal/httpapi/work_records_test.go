package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"machipit/server/api"
	"machipit/server/internal/entity"
	"machipit/server/internal/workrecord"
	"machipit/server/test/testserver"
)

var recordSearchPath = "/workrecords?" + chiyodaQuery

func getRecordWithLayout(t *testing.T, layout workrecord.Layout) api.WorkRecord {
	server := testserver.New(t)
	created := server.CreateWorkRecord(server.CreateShop(), func(row *workrecord.WorkRecord) {
		row.Layout, row.Description, row.PhotoIDs = layout, "Sanded and repainted.", []string{strings.Repeat("a", 32)}
	})
	return testserver.Decode[api.WorkRecord](server.AsGuest().Get("/workrecords/" + created.ID.String()))
}

func TestRecordSearchFiltersByCarInEitherLanguage(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	publisher := server.CreateShop()
	prius := server.CreateWorkRecord(publisher)
	nBox := server.CreateWorkRecord(publisher, func(row *workrecord.WorkRecord) { row.Make, row.Model = "Honda", "N-BOX" })
	unlisted := server.CreateWorkRecord(publisher, func(row *workrecord.WorkRecord) { row.Make, row.Model = "Trabant", "P601" })

	for filter, expected := range map[string][]entity.ID{
		"make=toyota":             {prius.ID},
		"make=トヨタ&model=プリウス":     {prius.ID},
		"model=ｎｂｏｘ":              {nBox.ID},
		"make=TRABANT&model=p601": {unlisted.ID},
		"make=Honda&model=Prius":  nil,
	} {
		assert.Equal(t, expected, collectResultIDs(server, recordSearchPath+"&"+filter), filter)
	}
}

func TestRecordSearchFiltersByCategory(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	publisher := server.CreateShop()
	server.CreateWorkRecord(publisher)
	expected := server.CreateWorkRecord(publisher, func(row *workrecord.WorkRecord) { row.Category = "engine" })

	assert.Equal(t, []entity.ID{expected.ID}, collectResultIDs(server, recordSearchPath+"&category=engine"))
}

func TestRecordsOfOneShopAreCountedOnFirstPageOnly(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateWorkRecord(server.CreateShop())
	publisher := server.CreateShop()
	for range 25 {
		server.CreateWorkRecord(publisher)
	}
	path := "/workrecords?shopId=" + publisher.ID.String()

	first := testserver.Decode[api.WorkRecordList](server.AsGuest().Get(path))
	second := testserver.Decode[api.WorkRecordList](server.AsGuest().Get(path + "&cursor=" + *first.NextCursor))

	assert.Equal(t, new(25), first.TotalCount)
	assert.Len(t, second.Items, 5)
	assert.Nil(t, second.TotalCount)
}

func TestRecordSearchResultEqualsItsDetail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	created := server.CreateWorkRecord(server.CreateShop())

	list := testserver.Decode[api.WorkRecordList](server.AsGuest().Get(recordSearchPath))
	detail := testserver.Decode[api.WorkRecord](server.AsGuest().Get("/workrecords/" + created.ID.String()))

	assert.Equal(t, []api.WorkRecord{detail}, list.Items)
}

func TestWorkRecordHasItsCarCostsAndShop(t *testing.T) {
	t.Parallel()
	found := getRecordWithLayout(t, workrecord.LayoutFull)

	assert.Equal(t, api.CarName{Make: "Toyota", Model: "Prius", MakeJa: "トヨタ", ModelJa: "プリウス"}, found.CarName)
	assert.Equal(t, []int{12000, 8000}, []int{found.PartsCost, found.LaborCost})
	assert.Equal(t, "Kanda Motors", found.Shop.Name)
}

func TestFullLayoutShowsDescriptionAndPhotos(t *testing.T) {
	t.Parallel()
	found := getRecordWithLayout(t, workrecord.LayoutFull)

	assert.Equal(t, new("Sanded and repainted."), found.Description)
	assert.Equal(t, new(found.PhotoUrls[0]+"/thumbnail"), found.ThumbnailURL)
}

func TestSimpleLayoutHidesDescriptionAndPhotos(t *testing.T) {
	t.Parallel()
	found := getRecordWithLayout(t, workrecord.LayoutSimple)

	assert.Nil(t, found.Description)
	assert.Nil(t, found.ThumbnailURL)
	assert.Empty(t, found.PhotoUrls)
}

func TestGetUnknownWorkRecordIsNotFound(t *testing.T) {
	t.Parallel()
	testserver.New(t).AsGuest().Get("/workrecords/999").RequireProblem(http.StatusNotFound, "not_found")
}
