// Package review holds owners' reviews and the shop ratings that derive from them.
package review

import (
	"fmt"
	"time"

	"github.com/lib/pq"
	"gorm.io/gorm"

	"machipit/server/internal/entity"
	"machipit/server/internal/worktype"
)

// Review rates a completed booking. BookingID and UserID are nil once the author's account is deleted.
type Review struct {
	ID         entity.ID
	BookingID  *entity.ID
	UserID     *entity.ID
	AuthorName *string `gorm:"->"` // The author's current display name.
	ShopID     entity.ID
	Service    worktype.Purpose
	Rating     int
	Text       string
	Hidden     bool // A review that the operator hid is neither listed nor counted.
	CreatedAt  time.Time
}

// RecomputeShopRatings sets rating_avg and review_count of the shops shopIDs from their visible reviews.
func RecomputeShopRatings(tx *gorm.DB, shopIDs ...entity.ID) error {
	// Locking first gives the UPDATE a snapshot that includes concurrent reviews.
	if err := tx.Exec("SELECT FROM shops WHERE id = ANY(?) ORDER BY id FOR NO KEY UPDATE", pq.Array(shopIDs)).Error; err != nil {
		return fmt.Errorf("lock %d shops: %w", len(shopIDs), err)
	}
	err := tx.Exec(`
		UPDATE shops SET (rating_avg, review_count) = (
			SELECT coalesce(round(avg(rating), 1), 0), count(*) FROM reviews WHERE shop_id = shops.id AND NOT hidden)
		WHERE id = ANY(?)`, pq.Array(shopIDs)).Error
	if err != nil {
		return fmt.Errorf("recompute ratings of %d shops: %w", len(shopIDs), err)
	}
	return nil
}
