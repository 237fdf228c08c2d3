// Package ad holds the banners that the operator publishes.
package ad

import (
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the format with image.DecodeConfig.
	_ "image/png"  // Likewise.
	"io"
	"math"
	"net/url"
	"slices"
	"strings"

	"machipit/server/internal/entity"
)

const (
	bannerAspectRatio    = 16.0 / 5
	aspectRatioTolerance = 0.05
)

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

// ValidateBanner refuses an image that the app's 16:5 frame would visibly crop.
func ValidateBanner(file io.Reader) error {
	size, _, err := image.DecodeConfig(file)
	if err != nil {
		return fmt.Errorf("the banner must be a JPEG or PNG: %w", err)
	}
	if math.Abs(float64(size.Width)/float64(size.Height)-bannerAspectRatio) > aspectRatioTolerance {
		return fmt.Errorf("the banner is %dx%d pixels; its aspect ratio must be 16:5, such as 1280x400", size.Width, size.Height)
	}
	return nil
}

// normalize returns the ad with trimmed text and a canonical TargetURL, or the reason to refuse it.
func (a AdSlot) normalize() (AdSlot, error) {
	target, err := url.Parse(strings.TrimSpace(a.TargetURL))
	a.AltText = strings.TrimSpace(a.AltText)
	switch {
	case !slices.Contains(Placements, a.Placement):
		return AdSlot{}, fmt.Errorf("placement %q must be one of %v", a.Placement, Placements)
	case err != nil || target.Scheme != "https" || target.Hostname() == "":
		return AdSlot{}, fmt.Errorf("target URL %q must be an https:// address", a.TargetURL)
	case a.AltText == "":
		return AdSlot{}, errors.New("alternative text must not be blank")
	}
	a.TargetURL = target.String()
	return a, nil
}
