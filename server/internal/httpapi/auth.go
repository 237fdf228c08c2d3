package httpapi

import (
	"context"

	"machipit/server/api"
)

func (h *Handler) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	sender := getCaller(ctx)
	if err := h.Auth.RequestCode(ctx, request.Body.Email, sender.ipAddress, sender.language); err != nil {
		return nil, err
	}
	return api.RequestSignInCode204Response{}, nil
}

func (h *Handler) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	token, user, err := h.Auth.VerifyCode(ctx, request.Body.Email, request.Body.Code, getCaller(ctx).language)
	if err != nil {
		return nil, err
	}
	return api.VerifySignInCode200JSONResponse{Token: token, User: toUser(user, nil)}, nil
}

func (h *Handler) DeleteSession(ctx context.Context, _ api.DeleteSessionRequestObject) (api.DeleteSessionResponseObject, error) {
	if err := h.Auth.DeleteSession(ctx, getCaller(ctx).session.ID); err != nil {
		return nil, err
	}
	return api.DeleteSession204Response{}, nil
}
