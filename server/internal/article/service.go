package article

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"machipit/server/internal/clock"
	"machipit/server/internal/entity"
	"machipit/server/internal/locale"
	"machipit/server/internal/pagination"
)

var newestFirst = pagination.TimeOrder[Article]{
	Column:     "published_at",
	Descending: true,
	GetKey:     func(row Article) pagination.TimeKey { return pagination.TimeKey{Time: row.PublishedAt, ID: row.ID} },
}

// Service lists and publishes articles.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
}

// List returns a page of the articles in language, or of all articles if that language has none.
func (s *Service) List(ctx context.Context, language locale.Language, cursor string) (pagination.Page[Article], error) {
	query := s.DB.WithContext(ctx).Where("language = ? OR NOT EXISTS (SELECT FROM articles WHERE language = ?)", language, language)
	return newestFirst.FindPage(query, cursor)
}

// ListAll returns every article without its body, newest first.
func (s *Service) ListAll(ctx context.Context) ([]Article, error) {
	var articles []Article
	if err := s.DB.WithContext(ctx).Omit("body").Order("published_at DESC, id DESC").Find(&articles).Error; err != nil {
		return nil, fmt.Errorf("list articles: %w", err)
	}
	return articles, nil
}

// Get returns the article articleID.
func (s *Service) Get(ctx context.Context, articleID entity.ID) (Article, error) {
	var found Article
	if err := s.DB.WithContext(ctx).Take(&found, "id = ?", articleID).Error; err != nil {
		return Article{}, fmt.Errorf("get article %s: %w", articleID, err)
	}
	return found, nil
}

// Publish stores draft as published now and returns its id.
func (s *Service) Publish(ctx context.Context, draft Article) (entity.ID, error) {
	draft.Summary, draft.PublishedAt = strings.TrimSpace(draft.Summary), s.Clock.Now()
	if draft.Language != locale.Japanese && draft.Language != locale.English {
		return 0, fmt.Errorf("language %q must be ja or en", draft.Language)
	}
	if draft.Summary == "" {
		return 0, errors.New("summary must not be blank")
	}
	if err := s.DB.WithContext(ctx).Create(&draft).Error; err != nil {
		return 0, fmt.Errorf("insert article: %w", err)
	}
	return draft.ID, nil
}

// Remove deletes the article articleID.
func (s *Service) Remove(ctx context.Context, articleID entity.ID) error {
	result := s.DB.WithContext(ctx).Delete(&Article{}, "id = ?", articleID)
	if result.Error != nil {
		return fmt.Errorf("delete article %s: %w", articleID, result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("article %s does not exist", articleID)
	}
	return nil
}
