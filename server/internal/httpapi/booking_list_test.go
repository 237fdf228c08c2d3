package httpapi_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"machipit/server/api"
	"machipit/server/internal/booking"
	"machipit/server/internal/clock"
	"machipit/server/internal/entity"
	"machipit/server/test/testserver"
)

func withSlotsFrom(first time.Time) func(*booking.Booking) {
	return func(row *booking.Booking) {
		row.PreferredSlots = booking.Slots{first, first.Add(time.Hour), first.Add(2 * time.Hour)}
	}
}

func TestEachBookingViewHasItsRowsAndOrder(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	addDays := func(dayCount int) time.Time { return testserver.StartTime.AddDate(0, 0, dayCount) }
	requestedFirst := fixture.insertBooking(booking.Requested, withSlotsFrom(addDays(9)))
	requestedSecond := fixture.insertBooking(booking.Requested, withSlotsFrom(addDays(1)))
	expired := fixture.insertBooking(booking.Requested, withSlotsFrom(addDays(-5)))
	confirmed := fixture.insertBooking(booking.Confirmed, withConfirmedSlot(addDays(4)))
	overdue := fixture.insertBooking(booking.Confirmed, withConfirmedSlot(addDays(-1)))
	completed := fixture.insertBooking(booking.Completed, withConfirmedSlot(addDays(-9)))
	declined := fixture.insertBooking(booking.Declined, withSlotsFrom(addDays(2)))
	inboxQuery := "shopId=" + fixture.shop.ID.String()

	assert.Equal(t, []entity.ID{requestedSecond, confirmed, requestedFirst}, listBookingIDs(fixture.asOwner, "view=upcoming"))
	assert.Equal(t, []entity.ID{declined, overdue, expired, completed}, listBookingIDs(fixture.asOwner, "view=past"))
	assert.Equal(t, []entity.ID{requestedFirst, requestedSecond}, listBookingIDs(fixture.asStaff, inboxQuery+"&view=new"))
	assert.Equal(t, []entity.ID{overdue, confirmed}, listBookingIDs(fixture.asStaff, inboxQuery+"&view=confirmed"))
	assert.Equal(t, []entity.ID{declined, expired, completed}, listBookingIDs(fixture.asStaff, inboxQuery+"&view=closed"))
}

func TestBookingPagesListEqualTimesOnce(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	var ids []entity.ID
	for range 41 {
		ids = append(ids, fixture.insertBooking(booking.Requested))
	}

	assert.Equal(t, ids, listBookingIDs(fixture.asOwner, "view=upcoming"))
	slices.Reverse(ids)
	assert.Equal(t, ids, listBookingIDs(fixture.asOwner, "view=all"))
}

func TestOpenBookingBecomesPast(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	for status, pastFrom := range map[booking.Status]time.Time{
		booking.Requested: testserver.PreferredSlots[2],
		booking.Confirmed: clock.DateInJapan(testserver.PreferredSlots[0]).AddDays(1).In(clock.Japan),
	} {
		bookingID := fixture.insertBooking(status)

		fixture.Clock.Set(pastFrom.Add(-time.Second))
		assert.False(t, fixture.getBooking(bookingID).IsPast, status)
		fixture.Clock.Set(pastFrom)
		assert.True(t, fixture.getBooking(bookingID).IsPast, status)
	}
}

func TestBookingCountsMatchTheInboxViews(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	for _, status := range []booking.Status{booking.Requested, booking.Requested, booking.Confirmed, booking.Cancelled} {
		fixture.insertBooking(status)
	}
	fixture.insertBooking(booking.Requested, withSlotsFrom(testserver.StartTime.AddDate(0, 0, -1)))
	fixture.CreateBooking(fixture.vehicle, fixture.CreateShop(), booking.Requested)

	response := fixture.asStaff.Get("/shops/" + fixture.shop.ID.String() + "/booking-counts")

	assert.Equal(t, api.BookingCounts{New: 2, Confirmed: 1}, testserver.Decode[api.BookingCounts](response))
}

func TestOnlyStaffSeeConfirmedBookingsPerSlot(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	fixture.insertBooking(booking.Confirmed, withConfirmedSlot(testserver.PreferredSlots[1]))
	fixture.insertBooking(booking.Confirmed, withConfirmedSlot(testserver.PreferredSlots[1]))
	fixture.insertBooking(booking.Cancelled, withConfirmedSlot(testserver.PreferredSlots[2]))
	fixture.CreateBooking(fixture.vehicle, fixture.CreateShop(), booking.Confirmed)
	bookingID := fixture.insertBooking(booking.Requested)

	staffView := testserver.Decode[api.Booking](fixture.asStaff.Get(getBookingPath(bookingID)))

	assert.Equal(t, &[]int{0, 2, 0}, staffView.SlotBookingCounts)
	assert.Nil(t, fixture.getBooking(bookingID).SlotBookingCounts)
}
