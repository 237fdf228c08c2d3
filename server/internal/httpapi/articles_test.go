package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"machipit/server/api"
	"machipit/server/internal/article"
	"machipit/server/internal/entity"
	"machipit/server/internal/locale"
	"machipit/server/test/testserver"
)

func TestArticlesAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	older, newer := server.CreateArticle(), server.CreateArticle()

	assert.Equal(t, []entity.ID{newer.ID, older.ID}, collectIDs(server.AsGuest(), "/articles?language=en"))
}

func TestArticlesAreListedInTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	english := server.CreateArticle()
	japanese := server.CreateArticle(func(row *article.Article) { row.Language = locale.Japanese })
	client := server.AsGuest().WithHeader("Accept-Language", "ja")

	assert.Equal(t, []entity.ID{japanese.ID}, collectIDs(client, "/articles?"))
	assert.Equal(t, []entity.ID{english.ID}, collectIDs(client, "/articles?language=en"))
}

func TestLanguageWithoutArticlesListsAll(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	english := server.CreateArticle()

	assert.Equal(t, []entity.ID{english.ID}, collectIDs(server.AsGuest(), "/articles?language=ja"))
}

func TestArticleBodyIsHTML(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	found := testserver.Decode[api.Article](server.AsGuest().Get("/articles/" + server.CreateArticle().ID.String()))

	assert.Equal(t, "<p>Every <strong>5,000 km</strong>.</p>\n", found.Body)
}
