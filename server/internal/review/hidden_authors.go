package review

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"machipit/server/internal/account"
	"machipit/server/internal/apperror"
	"machipit/server/internal/entity"
)

var errHidingSelf = apperror.New(apperror.Refused, "cannot_hide_self")

// Author is the public part of a user who wrote a review.
type Author struct {
	ID          entity.ID
	DisplayName string
}

type hiddenAuthor struct {
	UserID   entity.ID
	AuthorID entity.ID
}

// ListHiddenAuthors returns the authors whose reviews viewerID hides, by name.
func (s *Service) ListHiddenAuthors(ctx context.Context, viewerID entity.ID) ([]Author, error) {
	var authors []Author
	err := s.DB.WithContext(ctx).Model(&account.User{}).
		Where("id IN (SELECT author_id FROM hidden_authors WHERE user_id = ?)", viewerID).
		Order("display_name, id").
		Find(&authors).Error
	if err != nil {
		return nil, fmt.Errorf("list hidden authors of user %s: %w", viewerID, err)
	}
	return authors, nil
}

// HideAuthor hides authorID's reviews from viewerID. A user without a visible review is not found;
// otherwise ListHiddenAuthors would reveal the name of any account.
func (s *Service) HideAuthor(ctx context.Context, viewerID, authorID entity.ID) error {
	if viewerID == authorID {
		return errHidingSelf
	}
	db := s.DB.WithContext(ctx)
	if err := db.Select("id").Take(&Review{}, "user_id = ? AND NOT hidden", authorID).Error; err != nil {
		return fmt.Errorf("find review by user %s: %w", authorID, err)
	}
	err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&hiddenAuthor{UserID: viewerID, AuthorID: authorID}).Error
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return apperror.ErrNotFound // One of the accounts was deleted concurrently.
	}
	if err != nil {
		return fmt.Errorf("hide author %s: %w", authorID, err)
	}
	return nil
}

// UnhideAuthor reverts HideAuthor. It succeeds for an author who is not hidden.
func (s *Service) UnhideAuthor(ctx context.Context, viewerID, authorID entity.ID) error {
	if err := s.DB.WithContext(ctx).Delete(&hiddenAuthor{}, "user_id = ? AND author_id = ?", viewerID, authorID).Error; err != nil {
		return fmt.Errorf("unhide author %s: %w", authorID, err)
	}
	return nil
}
