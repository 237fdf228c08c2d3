package faults_test

import (
	"encoding/json"
	"net/http"
	"os"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/api"
	"machipit/server/internal/auth"
	"machipit/server/internal/entity"
	"machipit/server/internal/shop"
	"machipit/server/test/testbinary"
	"machipit/server/test/testserver"
)

// newBookingRequest returns a valid request of a new owner to target.
func (f *fixture) newBookingRequest(target shop.Shop) testbinary.Request {
	owner := f.CreateOwner()
	token, err := auth.CreateSession(f.DB, owner.ID, time.Now())
	require.NoError(f.t, err)
	slot := time.Now().Truncate(time.Hour)
	return testbinary.Request{Method: http.MethodPost, Path: "/bookings", Token: token, Body: testserver.Object{
		"shopId": target.ID, "vehicleId": f.CreateVehicle(owner).ID, "service": "inspection",
		"preferredSlots": []time.Time{slot.AddDate(0, 0, 3), slot.AddDate(0, 0, 4), slot.AddDate(0, 0, 5)},
	}}
}

// bookingBurst is a group of clients that keep booking, and resubmit with the same key after a failure.
type bookingBurst struct {
	*fixture
	instance     atomic.Pointer[testbinary.Process]
	isStopping   atomic.Bool
	failureCount atomic.Int64
	clients      sync.WaitGroup

	mutex           sync.Mutex
	acknowledgedIDs []entity.ID
}

func startBookingBurst(t *testing.T) *bookingBurst {
	burst := &bookingBurst{fixture: newFixture(t)}
	target := burst.CreateShop()
	burst.AsDevice(burst.CreateStaff(target), "staff-phone")
	burst.instance.Store(burst.startInstance("server"))
	t.Cleanup(burst.clients.Wait)
	for range 8 {
		burst.clients.Go(func() {
			for !burst.isStopping.Load() && t.Context().Err() == nil {
				request := burst.newBookingRequest(target)
				request.IdempotencyKey = uuid.NewString()
				burst.submitUntilAcknowledged(request)
			}
		})
	}
	return burst
}

func (b *bookingBurst) submitUntilAcknowledged(request testbinary.Request) {
	for b.t.Context().Err() == nil {
		var created api.Booking
		response := b.instance.Load().Send(request)
		if response.Status == http.StatusCreated && json.Unmarshal([]byte(response.Body), &created) == nil {
			b.mutex.Lock()
			b.acknowledgedIDs = append(b.acknowledgedIDs, created.ID)
			b.mutex.Unlock()
			return
		}
		b.failureCount.Add(1)
		time.Sleep(pollInterval)
	}
}

func (b *bookingBurst) waitForMoreBookings() {
	expectedCount := b.CountRows("bookings") + 50
	b.waitUntil("more bookings are stored", func() bool { return b.queryCount("SELECT count(*) FROM bookings") >= expectedCount })
}

// injectFault calls fault at an arbitrary moment, and again between the inserts of a booking and its notification.
func (b *bookingBurst) injectFault(fault func()) {
	b.waitForMoreBookings()
	fault()

	b.waitForMoreBookings()
	release := b.holdLock("LOCK TABLE notifications IN SHARE MODE")
	b.waitUntilBlockedOnLock("server")
	fault()
	release()
	b.waitForMoreBookings()
}

func (b *bookingBurst) stopAndAssertEachBookingExistsOnce() {
	b.isStopping.Store(true)
	b.clients.Wait()

	var storedIDs, notifiedIDs []entity.ID
	require.NoError(b.t, b.DB.Table("bookings").Pluck("id", &storedIDs).Error)
	require.NoError(b.t, b.DB.Table("notifications").Pluck("booking_id", &notifiedIDs).Error)
	assert.Positive(b.t, b.failureCount.Load(), "the fault interrupted no request")
	assert.ElementsMatch(b.t, b.acknowledgedIDs, storedIDs)
	assert.ElementsMatch(b.t, b.acknowledgedIDs, notifiedIDs)
	assert.Equal(b.t, len(storedIDs), b.queryCount("SELECT count(*) FROM river_job WHERE kind = 'push'"))
}

func TestAcknowledgedBookingsSurviveAKilledServer(t *testing.T) {
	t.Parallel()
	burst := startBookingBurst(t)

	burst.injectFault(func() {
		burst.instance.Load().Stop(os.Kill)
		burst.instance.Store(burst.startInstance("server"))
	})

	burst.stopAndAssertEachBookingExistsOnce()
}

func TestAcknowledgedBookingsSurviveTerminatedDatabaseConnections(t *testing.T) {
	t.Parallel()
	burst := startBookingBurst(t)

	burst.injectFault(func() { burst.terminateConnections("server") })

	burst.stopAndAssertEachBookingExistsOnce()
}
