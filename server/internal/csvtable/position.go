package csvtable

import (
	"fmt"
	"strconv"
	"strings"

	"golang.org/x/text/width"

	"machipit/server/internal/geo"
)

// ParsePosition returns the point in Japan that the row gives in decimal degrees.
func (r Row) ParsePosition(latColumn, lngColumn *Column) (geo.Point, error) {
	lat, err := parseDegrees(r.Get(latColumn))
	if err != nil {
		return geo.Point{}, r.WrapError(latColumn, err)
	}
	lng, err := parseDegrees(r.Get(lngColumn))
	if err != nil {
		return geo.Point{}, r.WrapError(lngColumn, err)
	}

	const lngInJapan = 135
	position := geo.Point{Lat: lat, Lng: lng}
	switch {
	case position.IsInJapan():
		return position, nil
	case geo.Point{Lat: lng, Lng: lat}.IsInJapan():
		return geo.Point{}, r.WrapError(latColumn, fmt.Errorf("latitude %v and longitude %v are swapped", lat, lng))
	case geo.Point{Lat: lat, Lng: lngInJapan}.IsInJapan():
		return geo.Point{}, r.WrapError(lngColumn, fmt.Errorf("longitude %s is outside Japan", r.Get(lngColumn)))
	default:
		return geo.Point{}, r.WrapError(latColumn, fmt.Errorf("latitude %s is outside Japan", r.Get(latColumn)))
	}
}

// parseDegrees reads a comma as the decimal separator, since degrees have no thousands.
func parseDegrees(text string) (float64, error) {
	degrees, err := strconv.ParseFloat(strings.Replace(strings.TrimRight(width.Fold.String(text), "°度"), ",", ".", 1), 64)
	if err != nil {
		return 0, fmt.Errorf("expected decimal degrees such as 35.6940 or 139.7536, got %q", text)
	}
	return degrees, nil
}
