package httpapi

import (
	"cmp"
	"context"

	"machipit/server/api"
	"machipit/server/internal/account"
	"machipit/server/internal/push"
)

func (h *Handler) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	session := getCaller(ctx).session
	return api.GetAccount200JSONResponse(toUser(session.User, session.PushToken)), nil
}

func (h *Handler) UpdateAccount(ctx context.Context, request api.UpdateAccountRequestObject) (api.UpdateAccountResponseObject, error) {
	session, body := getCaller(ctx).session, request.Body
	user, err := h.Accounts.Update(ctx, session.UserID, session.ID, account.Patch{
		DisplayName:      body.DisplayName,
		Phone:            body.Phone,
		Language:         body.Language,
		DefaultAreaID:    body.DefaultAreaID,
		RemindersEnabled: body.RemindersEnabled,
		ReminderLeadDays: body.ReminderLeadDays,
		PushToken:        body.PushToken,
		PushPlatform:     (*push.Platform)(body.PushPlatform),
	})
	if err != nil {
		return nil, err
	}
	return api.UpdateAccount200JSONResponse(toUser(user, cmp.Or(body.PushToken, session.PushToken))), nil
}

func (h *Handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	if err := h.Accounts.Delete(ctx, getUser(ctx).ID); err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, nil
}

func toUser(source account.User, pushToken *string) api.User {
	role := api.RoleOwner
	if source.ShopID != nil {
		role = api.RoleShopStaff
	}
	return api.User{
		ID:               source.ID,
		Email:            source.Email,
		Role:             role,
		ShopID:           source.ShopID,
		DisplayName:      source.DisplayName,
		Phone:            source.Phone,
		Language:         source.Language,
		DefaultAreaID:    source.DefaultAreaID,
		PushToken:        pushToken,
		RemindersEnabled: source.RemindersEnabled,
		ReminderLeadDays: source.ReminderLeadDays,
		CreatedAt:        source.CreatedAt,
	}
}
