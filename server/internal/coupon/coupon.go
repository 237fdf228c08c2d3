// Package coupon holds shops' discounts.
package coupon

import (
	"cloud.google.com/go/civil"

	"machipit/server/internal/entity"
	"machipit/server/internal/shop"
	"machipit/server/internal/worktype"
)

// DiscountType says how to read a coupon's Value.
type DiscountType string

// The discount types.
const (
	DiscountAmount  DiscountType = "amount"
	DiscountPercent DiscountType = "percent"
	DiscountFree    DiscountType = "free"
)

// Offer is what a coupon promises. A booking stores it as a JSON snapshot.
type Offer struct {
	Purpose      worktype.Purpose `json:"purpose"`
	Title        string           `json:"title"`
	Terms        string           `json:"terms"`
	DiscountType DiscountType     `json:"discountType"`
	Value        int              `json:"value"`
	Code         string           `json:"code"`
	ValidFrom    civil.Date       `json:"validFrom"`
	ValidTo      civil.Date       `json:"validTo"`
}

// Coupon is an offer that a shop publishes.
type Coupon struct {
	Offer
	ID        entity.ID
	ShopID    entity.ID
	Shop      shop.Shop `gorm:"->"`
	Lat       float64   // The shop's position; a foreign key keeps it current.
	Lng       float64
	Active    bool
	Proximity float64 `gorm:"->"` // The sort key of a search result; see geo.Point.Proximity.
}

// IsValidOn reports whether date lies within the validity period, both ends included.
func (o Offer) IsValidOn(date civil.Date) bool {
	return !date.Before(o.ValidFrom) && !date.After(o.ValidTo)
}
