package booking

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"machipit/server/internal/apperror"
	"machipit/server/internal/entity"
)

// maxUnansweredRequests keeps one account from flooding the inboxes of shops.
const maxUnansweredRequests = 20

var errTooManyRequests = &apperror.Error{
	Kind: apperror.Refused, Code: "too_many_booking_requests", Params: apperror.Params{"Limit": maxUnansweredRequests},
}

// checkRequestLimit counts the requests of ownerID that shops can still confirm. tx must hold the owner's row lock.
func checkRequestLimit(tx *gorm.DB, ownerID entity.ID, now time.Time) error {
	var requestCount int64
	if err := tx.Model(&Booking{}).Where("user_id = ?", ownerID).Where(ViewNew.buildCondition(now)).Count(&requestCount).Error; err != nil {
		return fmt.Errorf("count unanswered requests of user %s: %w", ownerID, err)
	}
	if requestCount >= maxUnansweredRequests {
		return errTooManyRequests
	}
	return nil
}
