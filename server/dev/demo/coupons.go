package demo

import (
	"slices"

	"machipit/server/internal/coupon"
)

// One shop in occasionalCouponInterval has a second coupon, which starts later or is inactive.
const occasionalCouponInterval = 6

type couponTemplate struct {
	coupon.Offer
	StartsInDays int
	EndsInDays   int
	IsInactive   bool
}

type couponTemplates struct {
	StaffShop  []couponTemplate
	Current    []couponTemplate
	Occasional []couponTemplate
}

func (s *seeder) insertCoupons() error {
	var rows []coupon.Coupon
	for index, issuer := range s.shops {
		for _, template := range s.takeCouponTemplates(issuer, index) {
			offer := template.Offer
			offer.ValidFrom, offer.ValidTo = s.today.AddDays(template.StartsInDays), s.today.AddDays(template.EndsInDays)
			rows = append(rows, coupon.Coupon{Offer: offer, ShopID: issuer.ID, Lat: issuer.Lat, Lng: issuer.Lng, Active: !template.IsInactive})
		}
	}
	return insertRows(s.tx, rows)
}

func (s *seeder) takeCouponTemplates(issuer demoShop, shopIndex int) []couponTemplate {
	if issuer.Name == staffShopName {
		return s.data.coupons.StaffShop
	}
	if issuer.template.HasNoStaff {
		return nil
	}
	isOffered := func(template couponTemplate) bool { return slices.Contains(issuer.Purposes, template.Purpose) }
	templates := []couponTemplate{takeNextMatch(s.data.coupons.Current, isOffered)}
	if shopIndex%occasionalCouponInterval == 0 {
		templates = append(templates, takeNextMatch(s.data.coupons.Occasional, isOffered))
	}
	return templates
}
