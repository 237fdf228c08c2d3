package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"machipit/server/api"
	"machipit/server/internal/clock"
	"machipit/server/test/testserver"
)

func TestPublishedWorkRecordIsFoundByItsCatalogName(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)

	created := testserver.Decode[api.WorkRecord](console.publishRecord(testserver.Object{"make": "とよた", "model": "ﾌﾟﾘｳｽ"}))

	found := testserver.Decode[api.WorkRecordList](console.AsGuest().Get("/workrecords?lat=35.69&lng=139.75&make=Toyota&model=Prius"))
	assert.Equal(t, []api.WorkRecord{created}, found.Items)
}

func TestWorkRecordOfAnUnlistedCarKeepsTheTypedName(t *testing.T) {
	t.Parallel()
	created := testserver.Decode[api.WorkRecord](newShopConsole(t).publishRecord(testserver.Object{"model": " Publica "}))

	assert.Equal(t, "Publica", created.Model)
}

func TestWorkRecordCostCanBeChangedToZero(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)
	path := "/workrecords/" + console.CreateWorkRecord(console.shop).ID.String()

	console.staff.Put(path, newWorkRecordInput(testserver.Object{"partsCost": 0})).RequireStatus(http.StatusOK)

	assert.Zero(t, testserver.Decode[api.WorkRecord](console.AsGuest().Get(path)).PartsCost)
}

func TestWorkRecordCostIsAtMostTenMillionYen(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)

	for _, field := range []string{"partsCost", "laborCost"} {
		console.publishRecord(testserver.Object{field: 10_000_000}).RequireStatus(http.StatusCreated)
		console.publishRecord(testserver.Object{field: 10_000_001}).RequireFieldError(field, "above_maximum")
	}
}

func TestEditedWorkRecordKeepsItsPublicationTime(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)
	path := "/workrecords/" + console.CreateWorkRecord(console.shop).ID.String()
	console.Clock.Set(testserver.StartTime.Add(time.Hour))

	updated := testserver.Decode[api.WorkRecord](console.staff.Put(path, newWorkRecordInput(nil)))

	assert.WithinDuration(t, testserver.StartTime, updated.PublishedAt, 0)
}

func TestDeletedWorkRecordIsNotFound(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)
	path := "/workrecords/" + console.CreateWorkRecord(console.shop).ID.String()

	console.staff.Delete(path).RequireStatus(http.StatusNoContent)

	console.AsGuest().Get(path).RequireStatus(http.StatusNotFound)
}

func TestWorkRecordCanBeDatedTodayFromMidnightInJapan(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)
	tomorrow := testserver.Today.AddDays(1)
	console.Clock.Set(tomorrow.In(clock.Japan).UTC())

	console.publishRecord(testserver.Object{"performedOn": tomorrow}).RequireStatus(http.StatusCreated)
}

func TestWorkRecordCannotBeDatedInTheFuture(t *testing.T) {
	t.Parallel()
	response := newShopConsole(t).publishRecord(testserver.Object{"performedOn": testserver.Today.AddDays(1)})

	response.RequireFieldError("performedOn", "performed_in_future")
}

func TestBlankWorkRecordTextIsRequired(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)
	for _, field := range []string{"title", "make", "model"} {
		console.publishRecord(testserver.Object{field: "　 "}).RequireFieldError(field, "required")
	}
}

func TestStaffCannotChangeAnotherShopsWorkRecord(t *testing.T) {
	t.Parallel()
	console := newShopConsole(t)
	path := "/workrecords/" + console.CreateWorkRecord(console.CreateShop()).ID.String()

	console.staff.Put(path, newWorkRecordInput(nil)).RequireStatus(http.StatusNotFound)
	console.staff.Delete(path).RequireStatus(http.StatusNotFound)
}
