package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/riverqueue/river"
)

const taskTimeout = 10 * time.Minute

// Task is work that one instance runs at every multiple of Interval, and whenever River elects a
// leader, which covers downtime. Runs can overlap. A failed run is not retried before the next one.
type Task struct {
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// Tasks maps the name of each task, as it appears in logs and job rows, to the task.
type Tasks map[string]Task

// Next implements river.PeriodicSchedule.
func (t Task) Next(current time.Time) time.Time {
	return current.Truncate(t.Interval).Add(t.Interval)
}

func (tasks Tasks) toPeriodicJobs() []*river.PeriodicJob {
	var periodicJobs []*river.PeriodicJob
	for name, task := range tasks {
		newJob := func() (river.JobArgs, *river.InsertOpts) {
			return taskArgs{Name: name}, &river.InsertOpts{MaxAttempts: 1}
		}
		periodicJobs = append(periodicJobs, river.NewPeriodicJob(task, newJob, &river.PeriodicJobOpts{RunOnStart: true}))
	}
	return periodicJobs
}

type taskArgs struct {
	Name string `json:"name"`
}

func (taskArgs) Kind() string { return "task" }

type taskWorker struct {
	river.WorkerDefaults[taskArgs]
	tasks  Tasks
	logger *slog.Logger
}

func (w *taskWorker) Timeout(*river.Job[taskArgs]) time.Duration { return taskTimeout }

func (w *taskWorker) Work(ctx context.Context, job *river.Job[taskArgs]) error {
	task, exists := w.tasks[job.Args.Name]
	if !exists {
		return fmt.Errorf("unknown task %q", job.Args.Name)
	}
	err := task.Run(ctx)
	if err != nil {
		w.logger.ErrorContext(ctx, "task failed", "task", job.Args.Name, "error", err)
	}
	return err
}
