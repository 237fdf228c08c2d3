package httpapi_test

import (
	"maps"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/internal/account"
	"machipit/server/internal/booking"
	"machipit/server/internal/entity"
	"machipit/server/internal/notification"
	"machipit/server/internal/shop"
	"machipit/server/internal/vehicle"
	"machipit/server/test/testserver"
)

var (
	cancellationBody = testserver.Object{"status": "cancelled"}
	confirmationBody = testserver.Object{"status": "confirmed", "confirmedSlot": testserver.PreferredSlots[1].UTC()}
)

// bookingFixture is an owner with a vehicle, and a shop with one staff member.
type bookingFixture struct {
	*testserver.Server
	shop             shop.Shop
	vehicle          vehicle.Vehicle
	owner, staff     account.User
	asOwner, asStaff testserver.Client
	t                *testing.T
}

func newBookingFixture(t *testing.T) bookingFixture {
	server := testserver.New(t)
	fixture := bookingFixture{Server: server, shop: server.CreateShop(), t: t}
	fixture.owner = server.CreateOwner(func(user *account.User) { user.DisplayName = "Prius driver" })
	fixture.staff, fixture.vehicle = server.CreateStaff(fixture.shop), server.CreateVehicle(fixture.owner)
	fixture.asOwner, fixture.asStaff = server.AsUser(fixture.owner), server.AsUser(fixture.staff)
	return fixture
}

func (f bookingFixture) buildRequestBody(overrides testserver.Object) testserver.Object {
	body := testserver.Object{"shopId": f.shop.ID, "vehicleId": f.vehicle.ID, "service": "inspection", "preferredSlots": testserver.PreferredSlots}
	maps.Copy(body, overrides)
	return body
}

func (f bookingFixture) requestBooking(overrides testserver.Object) testserver.Response {
	return f.asOwner.Post("/bookings", f.buildRequestBody(overrides))
}

func (f bookingFixture) insertBooking(status booking.Status, overrides ...func(*booking.Booking)) entity.ID {
	return f.CreateBooking(f.vehicle, f.shop, status, overrides...).ID
}

func (f bookingFixture) getBooking(bookingID entity.ID) api.Booking {
	return testserver.Decode[api.Booking](f.asOwner.Get(getBookingPath(bookingID)))
}

// listNotifications returns recipient's inbox, oldest first.
func (f bookingFixture) listNotifications(recipient account.User) []notification.Notification {
	var rows []notification.Notification
	require.NoError(f.t, f.DB.Order("id").Find(&rows, "user_id = ?", recipient.ID).Error)
	return rows
}

func getBookingPath(bookingID entity.ID) string {
	return "/bookings/" + bookingID.String()
}

func listBookingIDs(client testserver.Client, query string) []entity.ID {
	return collectIDs(client, "/bookings?"+query)
}

func withConfirmedSlot(slot time.Time) func(*booking.Booking) {
	return func(row *booking.Booking) { row.ConfirmedSlot = &slot }
}

// raceRequests sends the requests concurrently and returns their statuses in argument order.
func raceRequests(requests ...func() testserver.Response) []int {
	return testserver.CollectConcurrentStatuses(len(requests), func(index int) testserver.Response { return requests[index]() })
}
