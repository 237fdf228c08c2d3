package httpapi

import (
	"context"

	"machipit/server/api"
	"machipit/server/internal/entity"
	"machipit/server/internal/review"
)

func (h *Handler) CreateReview(ctx context.Context, request api.CreateReviewRequestObject) (api.CreateReviewResponseObject, error) {
	created, err := h.Reviews.Create(ctx, getUser(ctx).ID, request.Body.BookingID, request.Body.Rating, request.Body.Text)
	if err != nil {
		return nil, err
	}
	return api.CreateReview201JSONResponse(toReview(created)), nil
}

func (h *Handler) ListShopReviews(ctx context.Context, request api.ListShopReviewsRequestObject) (api.ListShopReviewsResponseObject, error) {
	var viewerID *entity.ID
	if session := getCaller(ctx).session; session != nil {
		viewerID = &session.UserID
	}
	page, err := h.Reviews.List(ctx, request.ID, viewerID, valueOrZero(request.Params.Cursor))
	if err != nil {
		return nil, err
	}
	return api.ListShopReviews200JSONResponse{Items: mapSlice(page.Items, toReview), NextCursor: page.NextCursor}, nil
}

func (h *Handler) ListHiddenAuthors(ctx context.Context, _ api.ListHiddenAuthorsRequestObject) (api.ListHiddenAuthorsResponseObject, error) {
	authors, err := h.Reviews.ListHiddenAuthors(ctx, getUser(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.ListHiddenAuthors200JSONResponse{Items: mapSlice(authors, toHiddenAuthor)}, nil
}

func (h *Handler) HideAuthor(ctx context.Context, request api.HideAuthorRequestObject) (api.HideAuthorResponseObject, error) {
	if err := h.Reviews.HideAuthor(ctx, getUser(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return api.HideAuthor204Response{}, nil
}

func (h *Handler) UnhideAuthor(ctx context.Context, request api.UnhideAuthorRequestObject) (api.UnhideAuthorResponseObject, error) {
	if err := h.Reviews.UnhideAuthor(ctx, getUser(ctx).ID, request.ID); err != nil {
		return nil, err
	}
	return api.UnhideAuthor204Response{}, nil
}

func toReview(source review.Review) api.Review {
	return api.Review{
		ID:         source.ID,
		BookingID:  source.BookingID,
		ShopID:     source.ShopID,
		UserID:     source.UserID,
		AuthorName: source.AuthorName,
		Service:    source.Service,
		Rating:     source.Rating,
		Text:       source.Text,
		CreatedAt:  source.CreatedAt,
	}
}

func toHiddenAuthor(source review.Author) api.HiddenAuthor {
	return api.HiddenAuthor{ID: source.ID, DisplayName: source.DisplayName}
}
