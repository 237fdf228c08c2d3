package config

import (
	"errors"
	"fmt"
)

const minSecretLength = 32

// SignIn holds the HMAC key of stored sign-in codes and the limits of a rolling hour.
type SignIn struct {
	Secret           string `env:"SIGN_IN_SECRET,notEmpty"`
	CodesPerEmail    int    `env:"SIGN_IN_CODES_PER_EMAIL" envDefault:"5"`
	FailuresPerEmail int    `env:"SIGN_IN_FAILURES_PER_EMAIL" envDefault:"10"`
	CodesPerIP       int    `env:"SIGN_IN_CODES_PER_IP" envDefault:"100"`
}

func (s SignIn) validate() error {
	if len(s.Secret) < minSecretLength {
		return fmt.Errorf("SIGN_IN_SECRET must have at least %d characters; generate one with `openssl rand -hex 32`", minSecretLength)
	}
	if min(s.CodesPerEmail, s.FailuresPerEmail, s.CodesPerIP) < 1 {
		return errors.New("SIGN_IN_CODES_PER_EMAIL, SIGN_IN_FAILURES_PER_EMAIL and SIGN_IN_CODES_PER_IP must be at least 1")
	}
	return nil
}
