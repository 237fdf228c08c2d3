package contract_test

import (
	"io"
	"math"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/internal/account"
	"machipit/server/internal/application"
	"machipit/server/internal/entity"
	"machipit/server/internal/shop"
	"machipit/server/internal/vehicle"
	"machipit/server/test/testserver"
	"machipit/server/test/testsmtp"
)

// Values that only the scenario's owner and staff may read.
const (
	privateMarker = "private"
	privatePhone  = "090-0000-0009"
)

// scenario holds the rows that the valid requests act on: an owner's booking at a shop with one staff member.
type scenario struct {
	*testserver.Server
	shop             shop.Shop
	vehicle          vehicle.Vehicle
	owner, staff     account.User
	asOwner, asStaff testserver.Client
	hiddenAuthorID   entity.ID
	bookingID        entity.ID
	notification     api.Notification
	photoURL         string
	signInEmail      string
	signInCode       string
	requests         map[string]request
}

func newServer(t *testing.T) *testserver.Server {
	server := testserver.New(t, func(dependencies *application.Dependencies) {
		dependencies.Config.SignIn.CodesPerIP = math.MaxInt32 // Each scenario requests a code.
	})
	server.Mailer.Output = io.Discard
	server.CreateArea("1000001")
	return server
}

// newScenario inserts a new set of rows, so that a request is unaffected by the ones before it.
func newScenario(server *testserver.Server) scenario {
	s := scenario{Server: server, shop: server.CreateShop(), owner: server.CreateOwner()}
	s.staff, s.vehicle = server.CreateStaff(s.shop), server.CreateVehicle(s.owner)
	s.asOwner, s.asStaff = server.AsUser(s.owner), server.AsUser(s.staff)
	s.photoURL = s.asStaff.CreatePhoto()

	s.asOwner.Put("/vehicles/"+s.vehicle.ID.String(), vehicleBody).RequireStatus(http.StatusOK)
	s.bookingID = testserver.Decode[api.Booking](s.asOwner.Post("/bookings", s.buildBookingBody())).ID
	s.notification = testserver.Decode[api.NotificationList](s.asStaff.Get("/notifications")).Items[0]

	author := server.CreateOwner(func(user *account.User) { user.DisplayName = privateMarker })
	server.CreateReview(author, server.CreateShop())
	s.hiddenAuthorID = author.ID
	s.asOwner.Put("/hidden-authors/"+author.ID.String(), nil).RequireStatus(http.StatusNoContent)

	s.signInEmail = uuid.NewString() + "@example.com"
	server.AsGuest().Post("/auth/code", object{"email": s.signInEmail}).RequireStatus(http.StatusNoContent)
	s.signInCode = testsmtp.FindSignInCode(server.Mailer.List(s.signInEmail)[0].Body)

	s.requests = s.buildValidRequests()
	for name, valid := range s.requests {
		operationID, _, _ := strings.Cut(name, " ")
		valid.operation = loadOperationsByID()[operationID]
		s.requests[name] = valid
	}
	return s
}

// dumpRows returns every row of every table as text.
func dumpRows(t *testing.T, server *testserver.Server) []string {
	var query string
	require.NoError(t, server.DB.Raw(`
		SELECT string_agg(format('SELECT %L || dumped::text FROM %I AS dumped', tablename, tablename), ' UNION ALL ')
		FROM pg_tables WHERE schemaname = 'public'`).Scan(&query).Error)
	var rows []string
	require.NoError(t, server.DB.Raw(query+" ORDER BY 1").Scan(&rows).Error)
	return rows
}
