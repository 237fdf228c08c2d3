// Package area holds Japan's municipalities and their postal codes.
package area

// Area is a municipality or a ward. ID is its 5-digit JIS code.
type Area struct {
	ID           string
	Prefecture   string
	PrefectureEn string
	City         string
	CityEn       string
	CityKana     string
	Lat          float64
	Lng          float64
	PostalCode   string `gorm:"->"` // Set only in a lookup by postal code.
}

// Prefecture is one of Japan's 47 prefectures. Code is its 2-digit JIS code.
type Prefecture struct {
	Code   string
	Name   string
	NameEn string
}

// PostalCode links a 7-digit code to an area. One code can span several areas.
type PostalCode struct {
	Code   string `gorm:"primaryKey"`
	AreaID string `gorm:"primaryKey"`
}
