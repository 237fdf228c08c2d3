package coupon

import (
	"context"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/clock"
	"machipit/server/internal/entity"
	"machipit/server/internal/geo"
	"machipit/server/internal/pagination"
	"machipit/server/internal/shop"
	"machipit/server/internal/worktype"
)

// searchStepsKm are the distances within which a city and a rural area typically have a page of coupons.
var searchStepsKm = []float64{2, 12}

type searchKey struct {
	Proximity float64
	CouponID  entity.ID
}

// Search returns the page after cursor of the active, unexpired coupons in scope: nearest first,
// and newest first within a shop. An empty purpose matches every coupon.
func (s *Service) Search(ctx context.Context, scope shop.Scope, purpose worktype.Purpose, cursor string) (pagination.Page[Coupon], error) {
	after, err := pagination.DecodeCursor[searchKey](cursor)
	if err != nil {
		return pagination.Page[Coupon]{}, err
	}

	proximity := scope.Circle.Center.Proximity()
	nearestFirst := clause.OrderBy{Expression: gorm.Expr("? DESC, id DESC", proximity)}
	query := s.DB.Table("coupons").Where("active AND valid_to >= ?", clock.DateInJapan(s.Clock.Now()))
	if purpose != "" {
		query = query.Where("purpose = ?", purpose)
	}
	if after != nil {
		query = query.Where("(?, id) < (?, ?)", proximity, after.Proximity, after.CouponID)
	}
	ids, err := pagination.FindIDs(ctx, query.Order(nearestFirst), listSearchRanges(scope, after))
	if err != nil {
		return pagination.Page[Coupon]{}, fmt.Errorf("search coupons: %w", err)
	}

	var coupons []Coupon
	err = s.DB.WithContext(ctx).Select("*, ? AS proximity", proximity).Preload("Shop", shop.SelectSummary).
		Where("id IN ?", ids).Order(nearestFirst).Find(&coupons).Error
	if err != nil {
		return pagination.Page[Coupon]{}, fmt.Errorf("read coupons: %w", err)
	}
	return pagination.NewPage(coupons, func(last Coupon) searchKey {
		return searchKey{Proximity: last.Proximity, CouponID: last.ID}
	})
}

// listSearchRanges returns conditions for circles that grow from the cursor's distance to the whole scope.
func listSearchRanges(scope shop.Scope, after *searchKey) (ranges []clause.Expr) {
	if scope.ShopID != nil {
		return []clause.Expr{gorm.Expr("shop_id = ?", *scope.ShopID)}
	}
	for _, radiusKm := range searchStepsKm {
		if after != nil {
			radiusKm += geo.ToDistanceKm(after.Proximity)
		}
		if radiusKm < scope.Circle.RadiusKm {
			ranges = append(ranges, geo.Circle{Center: scope.Circle.Center, RadiusKm: radiusKm}.Condition())
		}
	}
	return append(ranges, scope.Circle.Condition())
}

// FindCurrentOffers returns the newest offer valid today of each of shopIDs that has one.
// If purposes is not empty, only offers for those purposes count.
func (s *Service) FindCurrentOffers(ctx context.Context, shopIDs []entity.ID, purposes []worktype.Purpose) (map[entity.ID]Offer, error) {
	query := s.DB.WithContext(ctx).Select("DISTINCT ON (shop_id) *").
		Where("shop_id IN ? AND active AND ? BETWEEN valid_from AND valid_to", shopIDs, clock.DateInJapan(s.Clock.Now()))
	if len(purposes) > 0 {
		query = query.Where("purpose IN ?", purposes)
	}
	var coupons []Coupon
	if err := query.Order("shop_id, id DESC").Find(&coupons).Error; err != nil {
		return nil, fmt.Errorf("find current offers: %w", err)
	}

	offerByShopID := make(map[entity.ID]Offer, len(coupons))
	for _, current := range coupons {
		offerByShopID[current.ShopID] = current.Offer
	}
	return offerByShopID, nil
}
