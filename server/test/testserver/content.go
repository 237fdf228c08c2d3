package testserver

import (
	"bytes"

	"github.com/stretchr/testify/require"

	"machipit/server/internal/ad"
	"machipit/server/internal/article"
	"machipit/server/internal/locale"
	"machipit/server/test/testimage"
)

// CreateArticle inserts an English article without a cover.
func (s *Server) CreateArticle(overrides ...func(*article.Article)) article.Article {
	return insertRow(s, article.Article{
		Language: locale.English, Title: "When to change the oil", Summary: "Intervals by engine type.",
		Body: "Every **5,000 km**.", PublishedAt: s.Clock.Now(),
	}, overrides)
}

// CreateAd inserts an ad with a stored banner.
func (s *Server) CreateAd(placement ad.Placement) ad.AdSlot {
	s.t.Helper()
	banner, err := s.Handler.Photos.Store(s.t.Context(), nil, bytes.NewReader(testimage.CreateBlankPNG(s.t, 16, 5)))
	require.NoError(s.t, err)
	return insertRow(s, ad.AdSlot{Placement: placement, PhotoID: banner.ID, TargetURL: "https://example.com/tires", AltText: "Winter tires"}, nil)
}
