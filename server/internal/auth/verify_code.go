package auth

import (
	"context"
	"crypto/hmac"
	"fmt"

	"gorm.io/gorm"

	"machipit/server/internal/account"
	"machipit/server/internal/apperror"
	"machipit/server/internal/locale"
	"machipit/server/internal/textnorm"
)

// These are not Unauthenticated errors, which the app takes as the end of a session.
var (
	errCodeIncorrect = apperror.New(apperror.Refused, "sign_in_code_incorrect")
	errCodeExpired   = apperror.New(apperror.Refused, "sign_in_code_expired")
)

// VerifyCode exchanges typedCode for a session token. It creates a missing account, in language.
func (s *Service) VerifyCode(ctx context.Context, typedEmail, typedCode string, language locale.Language) (token string, user account.User, err error) {
	email, ok := account.NormalizeEmail(typedEmail)
	if !ok {
		return "", account.User{}, errInvalidEmail
	}
	code := textnorm.NormalizeDigits(typedCode)
	if code == "" {
		return "", account.User{}, apperror.NewInvalidField("code", "required")
	}

	var isCorrect bool
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// An incorrect code commits too, so that the failure is counted.
		if isCorrect, err = s.recordAttempt(tx, email, code); err != nil || !isCorrect {
			return err
		}
		if user, err = account.FindOrCreateUser(tx, account.NewUser(email, language, s.Clock.Now())); err != nil {
			return err
		}
		token, err = CreateSession(tx, user.ID, s.Clock.Now())
		return err
	})
	if err == nil && !isCorrect {
		err = errCodeIncorrect
	}
	return token, user, err
}

// recordAttempt compares code with the newest code of email, and uses that up or counts a failure.
func (s *Service) recordAttempt(tx *gorm.DB, email, code string) (isCorrect bool, err error) {
	now := s.Clock.Now()
	if err := lockEmail(tx, email); err != nil {
		return false, err
	}
	failures := tx.Model(&signInFailure{}).Where("email = ?", email)
	if err := checkRateLimit(failures, s.Settings.FailuresPerEmail, now, "too_many_sign_in_attempts"); err != nil {
		return false, err
	}

	var newest signInCode
	if err := tx.Where("email = ?", email).Order("id DESC").Limit(1).Find(&newest).Error; err != nil {
		return false, fmt.Errorf("find sign-in code: %w", err)
	}
	if !newest.isUsable(now) {
		return false, errCodeExpired
	}

	if hmac.Equal(newest.CodeHash, s.hashCode(email, code)) {
		return true, setRemainingAttempts(tx, newest, 0)
	}
	if err := tx.Create(&signInFailure{Email: email, CreatedAt: now}).Error; err != nil {
		return false, fmt.Errorf("insert sign-in failure: %w", err)
	}
	return false, setRemainingAttempts(tx, newest, newest.RemainingAttempts-1)
}

func setRemainingAttempts(tx *gorm.DB, code signInCode, count int) error {
	if err := tx.Model(&code).Update("remaining_attempts", count).Error; err != nil {
		return fmt.Errorf("update remaining_attempts of sign-in code %s: %w", code.ID, err)
	}
	return nil
}
