package auth

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"time"

	"machipit/server/internal/apperror"
	"machipit/server/internal/entity"
)

const (
	codeLifetime    = 10 * time.Minute
	attemptsPerCode = 5
)

var errInvalidEmail = apperror.NewInvalidField("email", "invalid_email")

// signInCode is one emailed code. Only the newest code of an email can be used.
type signInCode struct {
	ID                entity.ID
	Email             string
	Network           string
	CodeHash          []byte
	RemainingAttempts int
	CreatedAt         time.Time
}

// signInFailure is one incorrect attempt. It outlives its code, so a resend does not reset the count.
type signInFailure struct {
	ID        entity.ID
	Email     string
	CreatedAt time.Time
}

func (c signInCode) isUsable(now time.Time) bool {
	return c.RemainingAttempts > 0 && now.Sub(c.CreatedAt) < codeLifetime
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

// hashCode is keyed, because an unkeyed hash of six digits is reversed by trying them all.
func (s *Service) hashCode(email, code string) []byte {
	mac := hmac.New(sha256.New, []byte(s.Settings.Secret))
	mac.Write([]byte(email + " " + code))
	return mac.Sum(nil)
}
