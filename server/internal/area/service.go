package area

import (
	"context"
	"fmt"
	"regexp"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/apperror"
	"machipit/server/internal/geo"
	"machipit/server/internal/textnorm"
)

// maxNearestDistanceKm is how far a position can be from an area's centre and still be near it.
const maxNearestDistanceKm = 60

var postalCodeQueryPattern = regexp.MustCompile(`^[0-9]{7}$`)

// Service finds and imports areas.
type Service struct {
	DB *gorm.DB
}

// Get returns the area areaID.
func (s *Service) Get(ctx context.Context, areaID string) (Area, error) {
	var found Area
	if err := s.DB.WithContext(ctx).Take(&found, "id = ?", areaID).Error; err != nil {
		return Area{}, fmt.Errorf("get area %s: %w", areaID, err)
	}
	return found, nil
}

// ListPrefectures returns the prefectures that have areas, in JIS order.
func (s *Service) ListPrefectures(ctx context.Context) ([]Prefecture, error) {
	var prefectures []Prefecture
	err := s.DB.WithContext(ctx).Table("areas").
		Select("DISTINCT ON (prefecture_code) prefecture_code AS code, prefecture AS name, prefecture_en AS name_en").
		Order("prefecture_code").Find(&prefectures).Error
	if err != nil {
		return nil, fmt.Errorf("list prefectures: %w", err)
	}
	return prefectures, nil
}

// ListByPrefecture returns the areas of prefectureCode in JIS order.
func (s *Service) ListByPrefecture(ctx context.Context, prefectureCode string) ([]Area, error) {
	return findAreas(s.DB.WithContext(ctx).Where("prefecture_code = ?", prefectureCode).Order("id"))
}

// ListByPostalCode returns the areas that typedCode spans, each with its PostalCode set.
func (s *Service) ListByPostalCode(ctx context.Context, typedCode string) ([]Area, error) {
	code := textnorm.NormalizeDigits(typedCode)
	if !postalCodeQueryPattern.MatchString(code) {
		return nil, apperror.NewInvalidField("postalCode", "invalid_postal_code")
	}
	return findAreas(s.DB.WithContext(ctx).Select("areas.*, code AS postal_code").
		Joins("JOIN postal_codes ON area_id = areas.id").Where("code = ?", code).Order("id"))
}

// ListNearest returns the area nearest to position, or no area when every one is far away.
func (s *Service) ListNearest(ctx context.Context, position geo.Point) ([]Area, error) {
	searchCircle := geo.Circle{Center: position, RadiusKm: maxNearestDistanceKm}
	return findAreas(s.DB.WithContext(ctx).Where(searchCircle.Condition()).
		Order(clause.OrderBy{Expression: gorm.Expr("? DESC, id", position.Proximity())}).Limit(1))
}

func findAreas(query *gorm.DB) ([]Area, error) {
	var areas []Area
	if err := query.Find(&areas).Error; err != nil {
		return nil, fmt.Errorf("list areas: %w", err)
	}
	return areas, nil
}
