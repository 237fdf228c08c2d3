package notification

import (
	"database/sql"
	"errors"
	"fmt"

	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"machipit/server/internal/account"
	"machipit/server/internal/clock"
	"machipit/server/internal/entity"
	"machipit/server/internal/postgres"
)

// Service writes the inbox and queues its pushes.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	Jobs  *river.Client[*sql.Tx]
}

// Send writes message to the inbox of each of recipientIDs and queues its pushes, in the transaction tx.
func (s *Service) Send(tx *gorm.DB, message Message, recipientIDs ...entity.ID) error {
	// Without the lock, a recipient who deletes their account now would fail the caller's transaction.
	var recipients []account.User
	if err := tx.Clauses(postgres.ForKeyShare).Where("id IN ?", recipientIDs).Order("id").Find(&recipients).Error; err != nil {
		return fmt.Errorf("lock %d recipients: %w", len(recipientIDs), err)
	}

	rows := make([]Notification, len(recipients))
	for index, recipient := range recipients {
		rows[index] = New(recipient, message, s.Clock.Now())
	}
	return s.SendBatch(tx, rows)
}

// SendBatch inserts rows and queues their pushes, in the transaction tx.
func (s *Service) SendBatch(tx *gorm.DB, rows []Notification) error {
	sqlTx, isTransaction := tx.Statement.ConnPool.(*sql.Tx)
	if !isTransaction {
		return errors.New("send notifications: tx is not a transaction")
	}
	if len(rows) == 0 {
		return nil
	}
	if err := tx.Create(&rows).Error; err != nil {
		return fmt.Errorf("insert %d notifications: %w", len(rows), err)
	}

	jobs, err := buildPushJobs(tx, rows)
	if err != nil || len(jobs) == 0 {
		return err
	}
	if _, err := s.Jobs.InsertManyFastTx(tx.Statement.Context, sqlTx, jobs); err != nil {
		return fmt.Errorf("queue %d pushes: %w", len(jobs), err)
	}
	return nil
}

// buildPushJobs returns a job for each row and each of its recipient's sessions with a device token.
func buildPushJobs(tx *gorm.DB, rows []Notification) ([]river.InsertManyParams, error) {
	ids := make([]entity.ID, len(rows))
	for index, row := range rows {
		ids[index] = row.ID
	}
	var targets []PushArgs
	err := joinDevices(tx).
		Select("notifications.id AS notification_id, sessions.id AS session_id, sessions.push_platform AS platform").
		Where("notifications.id IN ?", ids).
		Find(&targets).Error
	if err != nil {
		return nil, fmt.Errorf("find recipients' devices: %w", err)
	}

	jobs := make([]river.InsertManyParams, len(targets))
	for index, target := range targets {
		jobs[index] = river.InsertManyParams{Args: target}
	}
	return jobs, nil
}

func joinDevices(db *gorm.DB) *gorm.DB {
	return db.Model(&Notification{}).
		Joins("JOIN sessions ON sessions.user_id = notifications.user_id AND sessions.push_token IS NOT NULL")
}
