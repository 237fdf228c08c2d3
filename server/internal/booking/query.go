package booking

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/account"
	"machipit/server/internal/apperror"
	"machipit/server/internal/entity"
	"machipit/server/internal/pagination"
	"machipit/server/internal/shop"
)

// InboxCounts holds the sizes of the inbox views that need the staff's action.
type InboxCounts struct {
	New       int
	Confirmed int
}

// Get returns the booking bookingID to its owner or the shop's staff. For anyone else it is not found.
func (s *Service) Get(ctx context.Context, viewer account.User, bookingID entity.ID) (Booking, error) {
	return s.getBooking(s.DB.WithContext(ctx), viewer, bookingID)
}

// List returns a page of viewer's own bookings or, with a shopID, of that shop's inbox.
func (s *Service) List(ctx context.Context, viewer account.User, shopID *entity.ID, view View, cursor string) (pagination.Page[Booking], error) {
	now := s.Clock.Now()
	query := selectBookings(s.DB.WithContext(ctx), viewer, now).Where(view.buildCondition(now))
	switch {
	case shopID == nil:
		query = query.Where("user_id = ?", viewer.ID)
	case viewer.IsStaffOf(*shopID):
		query = query.Where("shop_id = ?", *shopID)
	default:
		return pagination.Page[Booking]{}, apperror.ErrForbidden
	}
	return view.getOrder().FindPage(query, cursor)
}

// CountInbox counts the inbox of the shop shopID for its staff.
func (s *Service) CountInbox(ctx context.Context, viewer account.User, shopID entity.ID) (InboxCounts, error) {
	if !viewer.IsStaffOf(shopID) {
		return InboxCounts{}, apperror.ErrForbidden
	}
	now := s.Clock.Now()
	var counts InboxCounts
	err := s.DB.WithContext(ctx).Model(&Booking{}).
		Select("count(*) FILTER (WHERE ?) AS new, count(*) FILTER (WHERE ?) AS confirmed",
			ViewNew.buildCondition(now), ViewConfirmed.buildCondition(now)).
		Where("shop_id = ? AND status IN ('requested', 'confirmed')", shopID).
		Take(&counts).Error
	if err != nil {
		return InboxCounts{}, fmt.Errorf("count bookings of shop %s: %w", shopID, err)
	}
	return counts, nil
}

func (s *Service) getBooking(db *gorm.DB, viewer account.User, bookingID entity.ID) (Booking, error) {
	var found Booking
	if err := selectBookings(db, viewer, s.Clock.Now()).Where(isVisibleTo(viewer)).Take(&found, "id = ?", bookingID).Error; err != nil {
		return Booking{}, fmt.Errorf("get booking %s: %w", bookingID, err)
	}
	return found, nil
}

func isVisibleTo(viewer account.User) clause.Expr {
	return gorm.Expr("(bookings.user_id = ? OR bookings.shop_id = ?)", viewer.ID, viewer.ShopID)
}

// selectBookings starts a query that fills the shop and the computed fields of each booking.
func selectBookings(db *gorm.DB, viewer account.User, now time.Time) *gorm.DB {
	return db.Model(&Booking{}).Preload("Shop", shop.SelectSummary).Select(`
		bookings.*,
		? AS is_past,
		(SELECT rating FROM reviews WHERE booking_id = bookings.id) AS review_rating,
		CASE WHEN status = 'requested' AND shop_id = ? THEN to_jsonb(ARRAY(
			SELECT (
				SELECT count(*) FROM bookings AS other
				WHERE other.shop_id = bookings.shop_id AND other.status = 'confirmed' AND other.confirmed_slot = slot)
			FROM unnest(preferred_slots) WITH ORDINALITY AS choices (slot, slot_index)
			ORDER BY slot_index
		)) ELSE '[]' END AS slot_booking_counts`, isPastAt(now), viewer.ShopID)
}
