// Package jobs runs the server's background work on River.
package jobs

import (
	"database/sql"
	"fmt"
	"log/slog"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverdatabasesql"

	"machipit/server/internal/notification"
	"machipit/server/internal/postgres"
	"machipit/server/internal/push"
)

const (
	jobTimeout = 30 * time.Second
	// rescueDelay is how long the jobs of a killed instance wait before another instance retries them.
	rescueDelay        = time.Minute
	stopTimeout        = 5 * time.Second
	maxConcurrentTasks = 3
)

// NewClient returns a client that queues jobs and, once started, runs pushes and tasks.
func NewClient(database *postgres.Database, senders map[push.Platform]push.Sender, tasks Tasks, logger *slog.Logger) (*river.Client[*sql.Tx], error) {
	workers := river.NewWorkers()
	river.AddWorker(workers, &notification.PushWorker{DB: database.GORM, Senders: senders, Logger: logger})
	river.AddWorker(workers, &taskWorker{tasks: tasks, logger: logger})

	client, err := river.NewClient(riverdatabasesql.NewWithPgxListener(database.SQL, database.Pool), &river.Config{
		Workers:      workers,
		PeriodicJobs: tasks.toPeriodicJobs(),
		Queues: map[string]river.QueueConfig{
			river.QueueDefault:                      {MaxWorkers: maxConcurrentTasks},
			notification.GetPushQueue(push.IOS):     {MaxWorkers: push.MaxConcurrentSends},
			notification.GetPushQueue(push.Android): {MaxWorkers: push.MaxConcurrentSends},
		},
		JobTimeout:           jobTimeout,
		RescueStuckJobsAfter: rescueDelay,
		SoftStopTimeout:      stopTimeout,
		Logger:               logger,
	})
	if err != nil {
		return nil, fmt.Errorf("create job client: %w", err)
	}
	return client, nil
}
