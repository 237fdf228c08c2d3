package httpapi

import (
	"context"

	"machipit/server/internal/apperror"
	"machipit/server/internal/entity"
)

// getEmployerID returns the shop that the signed-in user works for. An owner gets apperror.ErrForbidden.
func getEmployerID(ctx context.Context) (entity.ID, error) {
	shopID := getUser(ctx).ShopID
	if shopID == nil {
		return 0, apperror.ErrForbidden
	}
	return *shopID, nil
}
