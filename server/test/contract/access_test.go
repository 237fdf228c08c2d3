package contract_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/test/testserver"
)

// access says who, besides its sender, may send a request to a protected operation.
type access int

const (
	senderOnly access = iota // The request names a private row.
	anyStaff                 // It acts on the caller's own shop.
	anyUser                  // It acts on the caller's own account.
)

// outsider is a signed-in user who has no relation to a scenario's rows.
type outsider struct {
	client    testserver.Client
	isAllowed bool
}

func createOutsiders(server *testserver.Server, valid request) map[string]outsider {
	isOpen := !valid.requiresSession() || valid.access == anyUser
	return map[string]outsider{
		"another owner":        {server.AsUser(server.CreateOwner()), isOpen},
		"another shop's staff": {server.AsStaffOfNewShop(), isOpen || valid.access == anyStaff},
	}
}

func TestProtectedOperationRefusesGuest(t *testing.T) {
	t.Parallel()
	s := newScenario(newServer(t))
	rowsBefore := dumpRows(t, s.Server)

	for name, valid := range s.requests {
		if valid.requiresSession() {
			assert.Equal(t, http.StatusUnauthorized, valid.sendAs(s.AsGuest()).Status, name)
		}
	}

	assert.Equal(t, rowsBefore, dumpRows(t, s.Server))
}

func TestOutsiderIsRefusedUnlessActingOnTheirOwnData(t *testing.T) {
	t.Parallel()
	s := newScenario(newServer(t))
	for name, valid := range s.requests {
		if !valid.requiresSession() {
			continue
		}
		for role, sender := range createOutsiders(s.Server, valid) {
			rowsBefore := dumpRows(t, s.Server)

			status := valid.sendAs(sender.client).Status

			if sender.isAllowed {
				assert.Less(t, status, http.StatusMultipleChoices, "%s as %s", name, role)
			} else {
				assert.Contains(t, []int{http.StatusBadRequest, http.StatusForbidden, http.StatusNotFound}, status, "%s as %s", name, role)
				assert.Equal(t, rowsBefore, dumpRows(t, s.Server), "%s as %s", name, role)
			}
		}
	}
}

func TestOutsiderChangesNoRowOfOtherUsers(t *testing.T) {
	t.Parallel()
	s := newScenario(newServer(t))
	scenarioRows := dumpRows(t, s.Server)
	for name, valid := range s.requests {
		if !valid.requiresSession() {
			continue
		}
		for role, sender := range createOutsiders(s.Server, valid) {
			valid.sendAs(sender.client)

			require.Subset(t, dumpRows(t, s.Server), scenarioRows, "%s as %s", name, role)
		}
	}
}

func TestOutsiderReadsNoPrivateData(t *testing.T) {
	t.Parallel()
	s := newScenario(newServer(t))
	secrets := []string{privateMarker, privatePhone, s.owner.Email, s.staff.Email, s.vehicle.ID.String(), s.notification.Title}
	for name, valid := range s.requests {
		for role, sender := range createOutsiders(s.Server, valid) {
			body := string(valid.sendAs(sender.client).Body) + string(valid.sendAs(s.AsGuest()).Body)

			for _, secret := range secrets {
				assert.NotContains(t, body, secret, "%s as %s or a guest", name, role)
			}
		}
	}
}

func TestPartiesOfABookingNeverSeeEachOthersEmail(t *testing.T) {
	t.Parallel()
	server := newServer(t)
	for name := range newScenario(server).requests {
		s := newScenario(server)

		assert.NotContains(t, string(s.requests[name].sendAs(s.asStaff).Body), s.owner.Email, name)
		assert.NotContains(t, string(s.requests[name].sendAs(s.asOwner).Body), s.staff.Email, name)
	}
}
