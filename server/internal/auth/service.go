package auth

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"machipit/server/internal/clock"
	"machipit/server/internal/config"
	"machipit/server/internal/mail"
)

// Service signs users in and resolves their sessions.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Mailer   mail.Sender
	Settings config.SignIn
}

// RemoveExpired deletes the codes and failures that no limit counts any more, and expired sessions.
// An expired session with a device token stays: inspections are years apart, so the reminder must
// reach an owner who has not opened the app since the last one.
func (s *Service) RemoveExpired(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	err := errors.Join(
		db.Where("created_at <= ?", now.Add(-limitWindow)).Delete(&signInCode{}).Error,
		db.Where("created_at <= ?", now.Add(-limitWindow)).Delete(&signInFailure{}).Error,
		db.Where("last_used_at <= ? AND push_token IS NULL", now.Add(-sessionIdleTimeout)).Delete(&Session{}).Error,
	)
	if err != nil {
		return fmt.Errorf("remove expired sign-in data: %w", err)
	}
	return nil
}
