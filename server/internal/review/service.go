package review

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"unicode/utf8"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/account"
	"machipit/server/internal/apperror"
	"machipit/server/internal/booking"
	"machipit/server/internal/clock"
	"machipit/server/internal/entity"
	"machipit/server/internal/pagination"
	"machipit/server/internal/shop"
)

const minTextLength = 10

var (
	errTextTooShort = apperror.NewInvalidFields(
		apperror.FieldError{Field: "text", Code: "too_short", Params: apperror.Params{"Limit": minTextLength}})
	errOwnShop             = apperror.New(apperror.Forbidden, "own_shop_review")
	errBookingNotCompleted = apperror.New(apperror.Refused, "booking_not_completed")
	errAlreadyReviewed     = apperror.New(apperror.Conflict, "booking_already_reviewed")
)

var newestFirst = pagination.TimeOrder[Review]{
	Column:     "created_at",
	Descending: true,
	GetKey:     func(row Review) pagination.TimeKey { return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID} },
}

// Service stores reviews and keeps each shop's rating.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// Create stores the review of authorID's completed booking bookingID and updates the shop's rating.
func (s *Service) Create(ctx context.Context, authorID, bookingID entity.ID, rating int, text string) (Review, error) {
	created := Review{BookingID: &bookingID, UserID: &authorID, Rating: rating, Text: strings.TrimSpace(text), CreatedAt: s.Clock.Now()}
	if created.Text == "" {
		return Review{}, apperror.NewInvalidField("text", "required")
	}
	if utf8.RuneCountInString(created.Text) < minTextLength {
		return Review{}, errTextTooShort
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		author, err := account.LockUser(tx, authorID)
		if err != nil {
			return err
		}
		reviewed, err := findReviewableBooking(tx, author, bookingID)
		if err != nil {
			return err
		}
		created.ShopID, created.Service, created.AuthorName = reviewed.ShopID, reviewed.Service, &author.DisplayName
		err = tx.Create(&created).Error
		if errors.Is(err, gorm.ErrDuplicatedKey) {
			return errAlreadyReviewed
		}
		if err != nil {
			return fmt.Errorf("insert review of booking %s: %w", bookingID, err)
		}
		return RecomputeShopRatings(tx, created.ShopID)
	})
	return created, err
}

func findReviewableBooking(tx *gorm.DB, author account.User, bookingID entity.ID) (booking.Booking, error) {
	var found booking.Booking
	err := tx.Take(&found, "id = ? AND user_id = ?", bookingID, author.ID).Error
	switch {
	case err != nil:
		return booking.Booking{}, fmt.Errorf("get booking %s: %w", bookingID, err)
	case author.IsStaffOf(found.ShopID):
		return booking.Booking{}, errOwnShop
	case found.Status != booking.Completed:
		return booking.Booking{}, errBookingNotCompleted
	}
	return found, nil
}

// List returns a page of the shop's reviews, without the authors that viewerID hides. viewerID is nil for a guest.
func (s *Service) List(ctx context.Context, shopID entity.ID, viewerID *entity.ID, cursor string) (pagination.Page[Review], error) {
	db := s.DB.WithContext(ctx)
	if err := db.Select("id").Take(&shop.Shop{}, "id = ?", shopID).Error; err != nil {
		return pagination.Page[Review]{}, fmt.Errorf("get shop %s: %w", shopID, err)
	}
	query := db.Select("reviews.*, (SELECT display_name FROM users WHERE id = reviews.user_id) AS author_name").
		Where("shop_id = ? AND NOT hidden", shopID)
	if viewerID != nil {
		query = query.Where("NOT EXISTS (SELECT FROM hidden_authors WHERE user_id = ? AND author_id = reviews.user_id)", *viewerID)
	}
	return newestFirst.FindPage(query, cursor)
}

// SetHidden hides the review reviewID from everyone, or restores it, and updates the shop's rating.
func (s *Service) SetHidden(ctx context.Context, reviewID entity.ID, hidden bool) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var target Review
		result := tx.Model(&target).Clauses(clause.Returning{}).Where("id = ?", reviewID).Update("hidden", hidden)
		if result.Error != nil {
			return fmt.Errorf("update review %s: %w", reviewID, result.Error)
		}
		if result.RowsAffected == 0 {
			return fmt.Errorf("review %s does not exist", reviewID)
		}
		return RecomputeShopRatings(tx, target.ShopID)
	})
}
