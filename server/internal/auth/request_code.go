package auth

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"

	"machipit/server/internal/account"
	"machipit/server/internal/apperror"
	"machipit/server/internal/locale"
	"machipit/server/internal/mail"
	"machipit/server/internal/postgres"
)

var (
	errMailUnavailable    = apperror.New(apperror.Unavailable, "mail_unavailable")
	errEmailUndeliverable = apperror.NewInvalidField("email", "email_undeliverable")
)

// RequestCode emails a new code to typedEmail, whether or not it has an account.
func (s *Service) RequestCode(ctx context.Context, typedEmail, ipAddress string, language locale.Language) error {
	email, ok := account.NormalizeEmail(typedEmail)
	if !ok {
		return errInvalidEmail
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	row := signInCode{
		Email:             email,
		Network:           toNetwork(ipAddress),
		CodeHash:          s.hashCode(email, code),
		RemainingAttempts: attemptsPerCode,
		CreatedAt:         s.Clock.Now(),
	}
	// The transaction ends before the mail is sent, so a slow mail server holds no connection.
	if err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return s.insertWithinLimits(tx, &row) }); err != nil {
		return err
	}

	// A client that disconnects must not turn a delivered mail into an uncounted one.
	ctx = context.WithoutCancel(ctx)
	err = s.Mailer.Send(ctx, newCodeMail(email, code, language))
	if errors.Is(err, mail.ErrUnknownRecipient) {
		return errEmailUndeliverable
	}
	if err != nil {
		// An outage neither uses up the user's limit nor replaces their previous code.
		return errors.Join(errMailUnavailable, err, s.DB.WithContext(ctx).Delete(&row).Error)
	}
	return nil
}

func (s *Service) insertWithinLimits(tx *gorm.DB, row *signInCode) error {
	if err := postgres.LockKey(tx, "sign-in network "+row.Network); err != nil {
		return err
	}
	networkCodes := tx.Model(&signInCode{}).Where("network = ?", row.Network)
	if err := checkRateLimit(networkCodes, s.Settings.CodesPerIP, row.CreatedAt, "too_many_sign_in_codes"); err != nil {
		return err
	}

	if err := lockEmail(tx, row.Email); err != nil {
		return err
	}
	emailCodes := tx.Model(&signInCode{}).Where("email = ?", row.Email)
	if err := checkRateLimit(emailCodes, s.Settings.CodesPerEmail, row.CreatedAt, "too_many_sign_in_codes"); err != nil {
		return err
	}

	if err := tx.Create(row).Error; err != nil {
		return fmt.Errorf("insert sign-in code: %w", err)
	}
	return nil
}

func newCodeMail(email, code string, language locale.Language) mail.Message {
	params := map[string]any{"Code": code, "Minutes": int(codeLifetime.Minutes())}
	return mail.Message{
		To:      email,
		Subject: language.Translate("sign_in_mail.subject", params),
		Body:    language.Translate("sign_in_mail.body", params),
	}
}
