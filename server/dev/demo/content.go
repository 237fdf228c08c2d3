package demo

import (
	"fmt"
	"time"

	"machipit/server/internal/ad"
	"machipit/server/internal/article"
	"machipit/server/internal/locale"
)

const articleInterval = 6 * day

// articleTemplate names the files data/articles/<Slug>.<language>.md and art/cover-<Slug>.jpg.
type articleTemplate struct {
	Slug      string
	Summaries map[locale.Language]string
}

// adTemplate names the file art/ad-<Slug>.jpg.
type adTemplate struct {
	Slug       string
	Placements []ad.Placement
	AltText    string
}

func (s *seeder) insertArticles() error {
	var rows []article.Article
	for index, template := range s.data.articles {
		for _, language := range []locale.Language{locale.English, locale.Japanese} {
			title, body, err := readArticle(template.Slug, language)
			if err != nil {
				return fmt.Errorf("read article %s in %s: %w", template.Slug, language, err)
			}
			rows = append(rows, article.Article{
				Language:     language,
				Title:        title,
				Summary:      template.Summaries[language],
				Body:         body,
				CoverPhotoID: new(s.takePhotoID("cover-" + template.Slug)),
				PublishedAt:  s.now.Add(-time.Duration(index+1) * articleInterval),
			})
		}
	}
	return insertRows(s.tx, rows)
}

func readArticle(slug string, language locale.Language) (title, body string, err error) {
	file, err := dataFiles.Open(fmt.Sprintf("data/articles/%s.%s.md", slug, language))
	if err != nil {
		return "", "", err
	}
	defer file.Close()
	return article.ReadSource(file)
}

func (s *seeder) insertAds() error {
	var rows []ad.AdSlot
	for _, template := range s.data.ads {
		for _, placement := range template.Placements {
			rows = append(rows, ad.AdSlot{
				Placement: placement,
				PhotoID:   s.takePhotoID("ad-" + template.Slug),
				TargetURL: "https://example.com/" + template.Slug,
				AltText:   template.AltText,
			})
		}
	}
	return insertRows(s.tx, rows)
}
