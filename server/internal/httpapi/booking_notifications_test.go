package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machipit/server/internal/account"
	"machipit/server/internal/booking"
	"machipit/server/internal/locale"
	"machipit/server/test/testserver"
)

func TestBookingRequestNotifiesAllStaffInTheirLanguage(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	japaneseStaff := fixture.CreateOwner(func(user *account.User) { user.ShopID, user.Language = &fixture.shop.ID, locale.Japanese })

	fixture.requestBooking(nil).RequireStatus(http.StatusCreated)

	assert.Equal(t, "Inspection, Toyota Prius. First choice: Tue, Jan 12, 10:00.", fixture.listNotifications(fixture.staff)[0].Body)
	assert.Equal(t, "トヨタ プリウスの車検、第1希望は1月12日(火) 10:00です。", fixture.listNotifications(japaneseStaff)[0].Body)
}

func TestBookingChangeNotifiesOnlyTheOtherParty(t *testing.T) {
	t.Parallel()
	for status, testCase := range map[string]struct {
		from         booking.Status
		expectedText string
	}{
		"confirmed": {booking.Requested, "Kanda Motors on Wed, Jan 13, 10:00"},
		"declined":  {booking.Requested, "“Lift <2> is {{.Shop}} & closed”"},
		"cancelled": {booking.Requested, "was cancelled by the customer"},
		"completed": {booking.Confirmed, "How was your visit to Kanda Motors?"},
	} {
		t.Run(status, func(t *testing.T) {
			t.Parallel()
			fixture := newBookingFixture(t)
			bookingID := fixture.insertBooking(testCase.from)
			fixture.Clock.Set(testserver.PreferredSlots[0])
			sender, recipient := fixture.staff, fixture.owner
			if status == "cancelled" {
				sender, recipient = recipient, sender
			}

			fixture.AsUser(sender).Patch(getBookingPath(bookingID), testserver.Object{
				"status": status, "confirmedSlot": testserver.PreferredSlots[1], "declineReason": "Lift <2> is {{.Shop}} & closed",
			}).RequireStatus(http.StatusOK)

			received := fixture.listNotifications(recipient)
			require.Len(t, received, 1)
			assert.EqualValues(t, "booking_"+status, received[0].Kind)
			assert.Equal(t, &bookingID, received[0].BookingID)
			assert.Contains(t, received[0].Body, testCase.expectedText)
			assert.Empty(t, fixture.listNotifications(sender))
		})
	}
}

func TestBookingChangeRollsBackWhenItsNotificationFails(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	bookingID := fixture.insertBooking(booking.Requested)
	require.NoError(t, fixture.DB.Exec("ALTER TABLE notifications ADD CHECK (false)").Error)

	fixture.asStaff.Patch(getBookingPath(bookingID), confirmationBody).RequireStatus(http.StatusInternalServerError)

	assert.EqualValues(t, "requested", fixture.getBooking(bookingID).Status)
}

func TestConfirmationIsPushedToTheOwnersDevice(t *testing.T) {
	t.Parallel()
	fixture := newBookingFixture(t)
	fixture.AsDevice(fixture.owner, "owner-device")
	staffDevice := fixture.AsDevice(fixture.staff, "staff-device")

	staffDevice.Patch(getBookingPath(fixture.insertBooking(booking.Requested)), confirmationBody).RequireStatus(http.StatusOK)

	pushes := fixture.DeliverPushes()
	require.Len(t, pushes, 1)
	assert.Equal(t, "owner-device", pushes[0].Token)
	assert.Equal(t, "Booking confirmed", pushes[0].Title)
}
