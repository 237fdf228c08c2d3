// Package ad holds the banners that the operator publishes.
package ad

import "machipit/server/internal/entity"

// Placement names the screen that shows an ad.
type Placement string

// Placements lists every placement. Booking, console and account screens have none.
var Placements = []Placement{"home", "shop_search", "work_record_search", "coupon_search", "articles"}

// AdSlot is a 16:5 banner that opens an https address.
type AdSlot struct {
	ID        entity.ID
	Placement Placement
	PhotoID   string
	TargetURL string
	AltText   string
}
