package staff_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/shop"
	"machipit/server/internal/staff"
	"machipit/server/test/testserver"
)

func newService(t *testing.T) (*staff.Service, *testserver.Server) {
	server := testserver.New(t)
	return &staff.Service{DB: server.DB, Clock: server.Clock}, server
}

func openConsole(client testserver.Client, staffShop shop.Shop) testserver.Response {
	return client.Get("/shops/" + staffShop.ID.String() + "/coupons?state=current")
}

func TestAddAppliesToAnExistingSession(t *testing.T) {
	t.Parallel()
	service, server := newService(t)
	staffShop, user := server.CreateShop(), server.CreateOwner()
	client := server.AsUser(user)

	_, err := service.Add(t.Context(), user.Email, staffShop.ID)

	require.NoError(t, err)
	openConsole(client, staffShop).RequireStatus(http.StatusOK)
}

func TestRemoveAppliesToAnExistingSession(t *testing.T) {
	t.Parallel()
	service, server := newService(t)
	staffShop := server.CreateShop()
	user := server.CreateStaff(staffShop)
	client := server.AsUser(user)

	_, err := service.Remove(t.Context(), user.Email)

	require.NoError(t, err)
	openConsole(client, staffShop).RequireStatus(http.StatusForbidden)
}

func TestAddToAnUnknownShopCreatesNoAccount(t *testing.T) {
	t.Parallel()
	service, server := newService(t)

	_, err := service.Add(t.Context(), "new@example.com", 999)

	assert.ErrorContains(t, err, "there is no shop 999")
	assert.Zero(t, server.CountRows("users"))
}

func TestAddRefusesAnotherShopsStaff(t *testing.T) {
	t.Parallel()
	service, server := newService(t)
	user := server.CreateStaff(server.CreateShop())

	_, err := service.Add(t.Context(), user.Email, server.CreateShop().ID)

	assert.ErrorContains(t, err, "is staff of shop "+user.ShopID.String())
}

func TestRemoveRefusesAnEmailThatIsNotStaff(t *testing.T) {
	t.Parallel()
	service, server := newService(t)

	for email, expected := range map[string]string{"typo@example.com": "there is no account", server.CreateOwner().Email: "is not staff"} {
		_, err := service.Remove(t.Context(), email)

		assert.ErrorContains(t, err, expected)
	}
}

func TestListShopsMatchesNameAddressPhoneOrStaffEmail(t *testing.T) {
	t.Parallel()
	service, server := newService(t)
	server.CreateShop()
	created := server.CreateShop(func(row *shop.Shop) {
		row.Name, row.Address, row.Phone = "サクラ自動車", "大阪市北区", "06-0000-0002"
	})
	email := server.CreateStaff(created).Email
	expected := []staff.ShopListing{{ID: created.ID, Name: created.Name, Phone: created.Phone, Address: created.Address, StaffEmails: email}}

	for _, text := range []string{"さくら", "大阪市", "０６００００", email} {
		listings, err := service.ListShops(t.Context(), text)

		require.NoError(t, err)
		assert.Equal(t, expected, listings, text)
	}
}
