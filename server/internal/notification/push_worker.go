package notification

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math/rand/v2"
	"time"

	"github.com/riverqueue/river"
	"gorm.io/gorm"

	"machipit/server/internal/account"
	"machipit/server/internal/entity"
	"machipit/server/internal/push"
)

const (
	// FCM requires at least 10 s before the first retry.
	firstRetryDelay = 10 * time.Second
	// The delay doubles this many times, to about 21 minutes.
	maxRetryDoublings = 7
	// With the delays above, a push is retried for about a day.
	maxPushAttempts = 70
)

// PushArgs is the job that pushes one notification to one session's device. The device token is
// read when the job runs, so a phone that has signed out since receives nothing.
type PushArgs struct {
	NotificationID entity.ID     `json:"notificationId"`
	SessionID      entity.ID     `json:"sessionId"`
	Platform       push.Platform `json:"platform"`
}

// Kind implements river.JobArgs.
func (PushArgs) Kind() string { return "push" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (a PushArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: GetPushQueue(a.Platform), MaxAttempts: maxPushAttempts}
}

// GetPushQueue names the queue of platform. Each has its own, so one outage does not delay the other.
func GetPushQueue(platform push.Platform) string {
	return "push_" + string(platform)
}

// PushWorker runs PushArgs jobs. A platform that is missing from Senders is turned off.
type PushWorker struct {
	river.WorkerDefaults[PushArgs]
	DB      *gorm.DB
	Senders map[push.Platform]push.Sender
	Logger  *slog.Logger
}

// Work implements river.Worker.
func (w *PushWorker) Work(ctx context.Context, job *river.Job[PushArgs]) error {
	sender, isConfigured := w.Senders[job.Args.Platform]
	if !isConfigured {
		return nil
	}
	message, err := w.loadMessage(ctx, job.Args)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil // The session has ended or has lost its device token.
	}
	if err != nil {
		return err
	}

	err = sender.Send(ctx, message)
	if err == nil {
		return nil
	}
	if errors.Is(err, push.ErrUnregistered) {
		return account.RemoveDeviceToken(w.DB.WithContext(ctx), message.Token)
	}
	w.Logger.WarnContext(ctx, "push failed",
		"notification_id", job.Args.NotificationID, "platform", job.Args.Platform, "attempt", job.Attempt, "error", err)
	if errors.Is(err, push.ErrRejected) {
		return river.JobCancel(err)
	}
	if rateLimit, ok := errors.AsType[*push.RateLimitError](err); ok {
		return river.JobSnooze(rateLimit.RetryAfter)
	}
	return err
}

// NextRetry implements river.Worker with exponential backoff and up to 10% jitter.
// River compares the result with the system clock, not with the injected one.
func (w *PushWorker) NextRetry(job *river.Job[PushArgs]) time.Time {
	delay := firstRetryDelay << min(job.Attempt-1, maxRetryDoublings)
	return time.Now().Add(delay + rand.N(delay/10))
}

func (w *PushWorker) loadMessage(ctx context.Context, args PushArgs) (push.Message, error) {
	var row struct {
		Notification
		PushToken string
	}
	err := joinDevices(w.DB.WithContext(ctx)).
		Select("notifications.*, sessions.push_token").
		Where("notifications.id = ? AND sessions.id = ?", args.NotificationID, args.SessionID).
		Take(&row).Error
	if err != nil {
		return push.Message{}, fmt.Errorf("load notification %s for session %s: %w", args.NotificationID, args.SessionID, err)
	}
	return row.toPushMessage(row.PushToken), nil
}

// toPushMessage fills Data with the fields of PushData in the OpenAPI document.
func (n Notification) toPushMessage(token string) push.Message {
	data := map[string]string{"id": n.ID.String(), "kind": string(n.Kind)}
	if n.BookingID != nil {
		data["bookingId"] = n.BookingID.String()
	}
	if n.VehicleID != nil {
		data["vehicleId"] = n.VehicleID.String()
	}
	return push.Message{Token: token, Title: n.Title, Body: n.Body, CollapseKey: n.ID.String(), Data: data}
}
