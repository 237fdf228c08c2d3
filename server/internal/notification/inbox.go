package notification

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"machipit/server/internal/apperror"
	"machipit/server/internal/entity"
	"machipit/server/internal/pagination"
)

// Inbox is one page of a user's notifications. UnreadCount covers every page.
type Inbox struct {
	pagination.Page[Notification]
	UnreadCount int64
}

// List returns the page of userID's notifications after cursor, newest first.
func (s *Service) List(ctx context.Context, userID entity.ID, cursor string) (Inbox, error) {
	page, err := pagination.FindPageByDescendingID(s.queryInbox(ctx, userID), cursor, func(row Notification) entity.ID { return row.ID })
	if err != nil {
		return Inbox{}, err
	}
	inbox := Inbox{Page: page}
	if err := s.queryInbox(ctx, userID).Where("NOT read").Count(&inbox.UnreadCount).Error; err != nil {
		return Inbox{}, fmt.Errorf("count unread notifications of user %s: %w", userID, err)
	}
	return inbox, nil
}

// MarkRead marks userID's notification notificationID as read, or all of them if notificationID is nil.
func (s *Service) MarkRead(ctx context.Context, userID entity.ID, notificationID *entity.ID) error {
	query := s.queryInbox(ctx, userID)
	if notificationID == nil {
		query = query.Where("NOT read")
	} else {
		query = query.Where("id = ?", *notificationID)
	}
	result := query.Update("read", true)
	if result.Error != nil {
		return fmt.Errorf("mark notifications of user %s as read: %w", userID, result.Error)
	}
	if notificationID != nil && result.RowsAffected == 0 {
		return apperror.ErrNotFound
	}
	return nil
}

func (s *Service) queryInbox(ctx context.Context, userID entity.ID) *gorm.DB {
	return s.DB.WithContext(ctx).Model(&Notification{}).Where("user_id = ?", userID)
}
