package httpapi_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/internal/vehicle"
	"machipit/server/test/testserver"
)

// putVehicle saves a Prius due on 2027-09-30, with changes applied to the request body.
func putVehicle(client testserver.Client, vehicleID uuid.UUID, changes testserver.Object) testserver.Response {
	body := testserver.Object{"make": "Toyota", "model": "Prius", "year": 2020, "inspectionDue": "2027-09-30"}
	maps.Copy(body, changes)
	return client.Put("/vehicles/"+vehicleID.String(), body)
}

func addVehicle(client testserver.Client, inspectionDue string) api.Vehicle {
	return testserver.Decode[api.Vehicle](putVehicle(client, uuid.New(), testserver.Object{"inspectionDue": inspectionDue}))
}

func listVehicles(client testserver.Client) []api.Vehicle {
	return testserver.Decode[api.VehicleList](client.Get("/vehicles")).Items
}

func TestVehiclesAreListedEarliestDueDateFirst(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.AsUser(server.CreateOwner())
	server.CreateVehicle(server.CreateOwner())

	later, overdue := addVehicle(owner, "2028-03-01"), addVehicle(owner, "2026-12-01")

	assert.Equal(t, []api.Vehicle{overdue, later}, listVehicles(owner))
}

func TestSavingAVehicleAgainReplacesIt(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateOwner()
	owner := server.AsUser(user)

	saved := testserver.Decode[api.Vehicle](putVehicle(owner, server.CreateVehicle(user).ID, testserver.Object{"year": 2018}))

	assert.Equal(t, []api.Vehicle{saved}, listVehicles(owner))
	assert.Equal(t, 2018, saved.Year)
	assert.Nil(t, saved.Plate)
}

func TestListedVehicleIsStoredUnderItsCatalogName(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	putVehicle(server.AsUser(server.CreateOwner()), uuid.New(), testserver.Object{"make": "ﾄﾖﾀ", "model": " ぷりうす", "plate": " 12-34　"})

	var stored vehicle.Vehicle
	require.NoError(t, server.DB.Take(&stored).Error)
	assert.Equal(t, vehicle.Description{Make: "Toyota", Model: "Prius", Year: 2020, Plate: "12-34"}, stored.Description)
}

func TestUnlistedVehicleKeepsItsTypedName(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response := putVehicle(server.AsUser(server.CreateOwner()), uuid.New(), testserver.Object{"make": "Tatra", "model": "T87"})

	assert.Equal(t, api.CarName{Make: "Tatra", MakeJa: "Tatra", Model: "T87", ModelJa: "T87"}, testserver.Decode[api.Vehicle](response).CarName)
}

func TestInvalidVehicleFieldIsNamed(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.AsUser(server.CreateOwner())
	for _, testCase := range []struct{ field, value, code string }{
		{"make", "　", "required"},
		{"model", " ", "required"},
		{"inspectionDue", "0000-01-01", "invalid_value"},
		{"inspectionDue", "9999-12-31", "invalid_value"},
	} {
		putVehicle(owner, uuid.New(), testserver.Object{testCase.field: testCase.value}).RequireFieldError(testCase.field, testCase.code)
	}
}

func TestAnotherUsersVehicleCannotBeChanged(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner, otherUser := server.AsUser(server.CreateOwner()), server.AsUser(server.CreateOwner())
	saved := addVehicle(owner, "2028-03-01")

	putVehicle(otherUser, saved.ID, nil).RequireProblem(http.StatusNotFound, "not_found")
	otherUser.Delete("/vehicles/"+saved.ID.String()).RequireProblem(http.StatusNotFound, "not_found")

	assert.Equal(t, []api.Vehicle{saved}, listVehicles(owner))
}

func TestVehicleLimitHoldsUnderConcurrentSaves(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	owner := server.AsUser(server.CreateOwner())

	countByStatus := testserver.CountConcurrentStatuses(25, func(int) testserver.Response { return putVehicle(owner, uuid.New(), nil) })

	assert.Equal(t, map[int]int{http.StatusOK: 20, http.StatusUnprocessableEntity: 5}, countByStatus)
}

func newOwnerAtTheVehicleLimit(t *testing.T) testserver.Client {
	server := testserver.New(t)
	user := server.CreateOwner()
	for range 20 {
		server.CreateVehicle(user)
	}
	return server.AsUser(user)
}

func TestVehicleOverTheLimitIsRefused(t *testing.T) {
	t.Parallel()

	putVehicle(newOwnerAtTheVehicleLimit(t), uuid.New(), nil).RequireProblem(http.StatusUnprocessableEntity, "too_many_vehicles")
}

func TestVehicleCanBeEditedAtTheLimit(t *testing.T) {
	t.Parallel()
	owner := newOwnerAtTheVehicleLimit(t)

	putVehicle(owner, listVehicles(owner)[0].ID, nil).RequireStatus(http.StatusOK)
}
