package testserver

import (
	"time"

	"github.com/stretchr/testify/require"

	"machipit/server/internal/account"
	"machipit/server/internal/booking"
	"machipit/server/internal/review"
	"machipit/server/internal/shop"
	"machipit/server/internal/vehicle"
	"machipit/server/internal/worktype"
)

// PreferredSlots are 10:00 in Japan three, four and five days after StartTime.
var PreferredSlots = []time.Time{StartTime.AddDate(0, 0, 3), StartTime.AddDate(0, 0, 4), StartTime.AddDate(0, 0, 5)}

// CreateBooking inserts an inspection booking for car. A confirmed or completed one holds the first of PreferredSlots.
func (s *Server) CreateBooking(car vehicle.Vehicle, target shop.Shop, status booking.Status, overrides ...func(*booking.Booking)) booking.Booking {
	now := s.Clock.Now()
	row := booking.Booking{
		UserID: car.UserID, ShopID: target.ID, VehicleID: &car.ID, VehicleSnapshot: car.Description,
		Service: worktype.Inspection, PreferredSlots: PreferredSlots, Status: status, CreatedAt: now, UpdatedAt: now,
	}
	if status == booking.Confirmed || status == booking.Completed {
		row.ConfirmedSlot, row.ConfirmedAt = new(PreferredSlots[0]), &now
	}
	return insertRow(s, row, overrides)
}

// CreateReview inserts author's five-star review of target and updates the shop's rating.
func (s *Server) CreateReview(author account.User, target shop.Shop, overrides ...func(*review.Review)) review.Review {
	created := insertRow(s, review.Review{
		UserID: &author.ID, ShopID: target.ID, Service: worktype.Inspection,
		Rating: 5, Text: "Quick, careful work.", CreatedAt: s.Clock.Now(),
	}, overrides)
	require.NoError(s.t, review.RecomputeShopRatings(s.DB, target.ID))
	return created
}
