package coupon

import (
	"context"
	"fmt"
	"strings"

	"golang.org/x/text/width"
	"gorm.io/gorm"

	"machipit/server/internal/apperror"
	"machipit/server/internal/entity"
	"machipit/server/internal/postgres"
	"machipit/server/internal/shop"
)

const maxPercent = 100

// Create publishes offer as a coupon of shopID.
func (s *Service) Create(ctx context.Context, shopID entity.ID, offer Offer, active bool) (Coupon, error) {
	offer, err := normalizeOffer(offer)
	if err != nil {
		return Coupon{}, err
	}
	created := Coupon{Offer: offer, ShopID: shopID, Active: active}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		position, err := shop.LockPosition(tx, shopID)
		if err != nil {
			return err
		}
		created.Lat, created.Lng = position.Lat, position.Lng
		return tx.Create(&created).Error
	})
	if err != nil {
		return Coupon{}, fmt.Errorf("create coupon of shop %s: %w", shopID, err)
	}
	return s.Get(ctx, created.ID)
}

// Update replaces shopID's coupon couponID. Bookings that use it keep their snapshot of the old offer.
func (s *Service) Update(ctx context.Context, shopID, couponID entity.ID, offer Offer, active bool) (Coupon, error) {
	offer, err := normalizeOffer(offer)
	if err != nil {
		return Coupon{}, err
	}
	result := s.DB.WithContext(ctx).Model(&Coupon{}).Where("id = ? AND shop_id = ?", couponID, shopID).Updates(map[string]any{
		"purpose":       offer.Purpose,
		"title":         offer.Title,
		"terms":         offer.Terms,
		"discount_type": offer.DiscountType,
		"value":         offer.Value,
		"code":          offer.Code,
		"valid_from":    offer.ValidFrom,
		"valid_to":      offer.ValidTo,
		"active":        active,
	})
	if err := postgres.RequireAffectedRows(result); err != nil {
		return Coupon{}, fmt.Errorf("update coupon %s: %w", couponID, err)
	}
	return s.Get(ctx, couponID)
}

// normalizeOffer trims the text, converts a full-width code, and validates the result.
func normalizeOffer(offer Offer) (Offer, error) {
	offer.Title = strings.TrimSpace(offer.Title)
	offer.Terms = strings.TrimSpace(offer.Terms)
	offer.Code = strings.TrimSpace(width.Fold.String(offer.Code))

	var failures apperror.FieldErrors
	failures.Check(offer.Title != "", "title", "required")
	failures.Check(offer.Code != "", "code", "required")
	failures.Check(!offer.ValidTo.Before(offer.ValidFrom), "validTo", "valid_to_before_valid_from")
	switch offer.DiscountType {
	case DiscountAmount:
		failures.Check(offer.Value >= 1, "value", "amount_not_positive")
	case DiscountPercent:
		failures.Check(offer.Value >= 1 && offer.Value <= maxPercent, "value", "percent_out_of_range")
	case DiscountFree:
		offer.Value = 0
	}
	return offer, failures.Err()
}
