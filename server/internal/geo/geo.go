// Package geo filters and orders rows by great-circle distance.
//
// A searchable table has lat and lng columns and the same position as a unit vector. The dot
// product of two unit vectors is the cosine of the angle between them, so it orders rows exactly
// as the haversine formula does, without trigonometry per row.
package geo

import (
	"math"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// EarthRadiusKm is the radius of the sphere on which the app measures distances too.
const EarthRadiusKm = 6371.0

const radiansPerDegree = math.Pi / 180

// Point is a position in degrees.
type Point struct {
	Lat float64
	Lng float64
}

// Circle is the set of points within RadiusKm of Center.
type Circle struct {
	Center   Point
	RadiusKm float64
}

// Proximity returns the SQL for the dot product of a row's unit vector and p's. Nearer rows have larger values.
func (p Point) Proximity() clause.Expr {
	sinLat, cosLat := math.Sincos(p.Lat * radiansPerDegree)
	sinLng, cosLng := math.Sincos(p.Lng * radiansPerDegree)
	return gorm.Expr("(unit_x * ? + unit_y * ? + unit_z * ?)", cosLat*cosLng, cosLat*sinLng, sinLat)
}

// IsInJapan reports whether p lies in the bounding box of Japan's territory.
func (p Point) IsInJapan() bool {
	return p.Lat >= 20 && p.Lat <= 46 && p.Lng >= 122 && p.Lng <= 154
}

// Condition returns the SQL that keeps the rows inside c: an indexable bounding box, then the exact distance.
func (c Circle) Condition() clause.Expr {
	angle := c.RadiusKm / EarthRadiusKm
	latSpan := angle / radiansPerDegree
	lngSpan := math.Asin(min(1, math.Sin(angle)/math.Cos(c.Center.Lat*radiansPerDegree))) / radiansPerDegree
	return gorm.Expr("lng BETWEEN ? AND ? AND lat BETWEEN ? AND ? AND ? >= ?",
		c.Center.Lng-lngSpan, c.Center.Lng+lngSpan, c.Center.Lat-latSpan, c.Center.Lat+latSpan,
		c.Center.Proximity(), math.Cos(angle))
}
