package workrecord

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/catalog"
	"machipit/server/internal/shop"
	"machipit/server/internal/textnorm"
	"machipit/server/internal/worktype"
)

// Filter selects records. Make and Model can be in either language. An empty field matches every record.
type Filter struct {
	Make     string
	Model    string
	Category worktype.Category
}

// normalize converts Make and Model to the form of the search_make and search_model columns.
func (f Filter) normalize() Filter {
	f.Make = textnorm.FoldForSearch(catalog.ResolveMake(f.Make).English)
	f.Model = textnorm.FoldForSearch(catalog.ResolveModel(f.Model).English)
	return f
}

func (s *Service) selectMatches(ctx context.Context, normalized Filter) *gorm.DB {
	query := s.DB.WithContext(ctx).Table("work_records")
	if normalized.Make != "" {
		query = query.Where("search_make = ?", normalized.Make)
	}
	if normalized.Model != "" {
		query = query.Where("search_model = ?", normalized.Model)
	}
	if normalized.Category != "" {
		query = query.Where("category = ?", normalized.Category)
	}
	return query
}

func toScopeCondition(scope shop.Scope) clause.Expr {
	if scope.ShopID != nil {
		return gorm.Expr("shop_id = ?", *scope.ShopID)
	}
	return scope.Circle.CellCondition()
}
