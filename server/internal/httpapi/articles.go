package httpapi

import (
	"cmp"
	"context"

	"machipit/server/api"
	"machipit/server/internal/article"
)

func (h *Handler) ListArticles(ctx context.Context, request api.ListArticlesRequestObject) (api.ListArticlesResponseObject, error) {
	language := cmp.Or(valueOrZero(request.Params.Language), getCaller(ctx).language)
	page, err := h.Articles.List(ctx, language, valueOrZero(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListArticles200JSONResponse{Items: mapSlice(page.Items, toArticleSummary), NextCursor: page.NextCursor}, nil
}

func (h *Handler) GetArticle(ctx context.Context, request api.GetArticleRequestObject) (api.GetArticleResponseObject, error) {
	found, err := h.Articles.Get(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	body, err := found.RenderBody()
	if err != nil {
		return nil, err
	}
	return api.GetArticle200JSONResponse{ArticleSummary: toArticleSummary(found), Body: body}, nil
}

func toArticleSummary(source article.Article) api.ArticleSummary {
	summary := api.ArticleSummary{
		ID:             source.ID,
		Title:          source.Title,
		Summary:        source.Summary,
		Language:       source.Language,
		ReadingMinutes: source.EstimateReadingMinutes(),
		PublishedAt:    source.PublishedAt,
	}
	if source.CoverPhotoID != nil {
		summary.CoverURL = new(toPhotoURL(*source.CoverPhotoID))
		summary.ThumbnailURL = new(toThumbnailURL(*source.CoverPhotoID))
	}
	return summary
}
