// Package auth signs users in with emailed one-time codes and keeps their sessions.
package auth

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"machipit/server/internal/account"
	"machipit/server/internal/apperror"
	"machipit/server/internal/entity"
)

const (
	tokenByteCount     = 32
	sessionIdleTimeout = 90 * 24 * time.Hour
	// lastUsedResolution limits how often a read request writes last_used_at.
	lastUsedResolution = time.Hour
)

// Session is one signed-in phone. Only the hash of its token is stored.
type Session struct {
	ID         entity.ID
	UserID     entity.ID
	User       account.User `gorm:"->"`
	TokenHash  []byte
	PushToken  *string
	LastUsedAt time.Time
}

// CreateSession starts a session for userID and returns its bearer token.
func CreateSession(tx *gorm.DB, userID entity.ID, now time.Time) (string, error) {
	tokenBytes := make([]byte, tokenByteCount)
	rand.Read(tokenBytes)
	token := base64.RawURLEncoding.EncodeToString(tokenBytes)
	if err := tx.Create(&Session{UserID: userID, TokenHash: hashToken(token), LastUsedAt: now}).Error; err != nil {
		return "", fmt.Errorf("create session for user %s: %w", userID, err)
	}
	return token, nil
}

// FindSession returns token's session with its current user, or apperror.ErrUnauthenticated.
func (s *Service) FindSession(ctx context.Context, token string) (Session, error) {
	now := s.Clock.Now()
	db := s.DB.WithContext(ctx)

	var session Session
	err := db.Joins("User").Where("token_hash = ?", hashToken(token)).Take(&session).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Session{}, apperror.ErrUnauthenticated
	}
	if err != nil {
		return Session{}, fmt.Errorf("find session: %w", err)
	}

	idleDuration := now.Sub(session.LastUsedAt)
	if idleDuration >= sessionIdleTimeout {
		// The app signs out on this error, so pushes to its phone stop too.
		return Session{}, cmp.Or[error](s.DeleteSession(ctx, session.ID), apperror.ErrUnauthenticated)
	}
	if idleDuration > lastUsedResolution {
		if err := db.Model(&Session{}).Where("id = ?", session.ID).Update("last_used_at", now).Error; err != nil {
			return Session{}, fmt.Errorf("update last_used_at of session %s: %w", session.ID, err)
		}
	}
	return session, nil
}

// DeleteSession signs the session out, which also stops pushes to its phone.
func (s *Service) DeleteSession(ctx context.Context, sessionID entity.ID) error {
	if err := s.DB.WithContext(ctx).Where("id = ?", sessionID).Delete(&Session{}).Error; err != nil {
		return fmt.Errorf("delete session %s: %w", sessionID, err)
	}
	return nil
}

func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
