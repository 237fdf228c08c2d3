// Package geo filters and orders rows by great-circle distance.
//
// A searchable table has lat and lng columns and the same position as a unit vector. The dot
// product of two unit vectors is the cosine of the angle between them, so it orders rows exactly
// as the haversine formula does, without trigonometry per row.
package geo

import (
	"math"

	"github.com/lib/pq"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// EarthRadiusKm is the radius of the sphere on which the app measures distances too.
const EarthRadiusKm = 6371.0

const radiansPerDegree = math.Pi / 180

// The grid of the work_records.cell column.
const (
	cellsPerDegree = 5
	cellRowStride  = 10000
)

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

// ToDistanceKm converts a value of Point.Proximity to a distance.
func ToDistanceKm(proximity float64) float64 {
	return EarthRadiusKm * math.Acos(max(-1, min(1, proximity)))
}

// Condition returns the SQL that keeps the rows inside c: an indexable bounding box, then the exact distance.
func (c Circle) Condition() clause.Expr {
	southWest, northEast := c.getBounds()
	return gorm.Expr("lng BETWEEN ? AND ? AND lat BETWEEN ? AND ? AND ?",
		southWest.Lng, northEast.Lng, southWest.Lat, northEast.Lat, c.getDistanceCondition())
}

// CellCondition is Condition for a table with a cell column. An index finds each cell by equality,
// which leaves its next column free for a range.
func (c Circle) CellCondition() clause.Expr {
	southWest, northEast := c.getBounds()
	cells := pq.Int64Array{}
	for row := math.Floor(southWest.Lat * cellsPerDegree); row <= northEast.Lat*cellsPerDegree; row++ {
		for column := math.Floor(southWest.Lng * cellsPerDegree); column <= northEast.Lng*cellsPerDegree; column++ {
			cells = append(cells, int64(row*cellRowStride+column))
		}
	}
	return gorm.Expr("cell = ANY(?) AND ?", cells, c.getDistanceCondition())
}

func (c Circle) getDistanceCondition() clause.Expr {
	return gorm.Expr("? >= ?", c.Center.Proximity(), math.Cos(c.RadiusKm/EarthRadiusKm))
}

func (c Circle) getBounds() (southWest, northEast Point) {
	angle := c.RadiusKm / EarthRadiusKm
	latSpan := angle / radiansPerDegree
	lngSpan := math.Asin(min(1, math.Sin(angle)/math.Cos(c.Center.Lat*radiansPerDegree))) / radiansPerDegree
	return Point{Lat: c.Center.Lat - latSpan, Lng: c.Center.Lng - lngSpan}, Point{Lat: c.Center.Lat + latSpan, Lng: c.Center.Lng + lngSpan}
}
