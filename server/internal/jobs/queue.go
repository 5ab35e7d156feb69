// Package jobs runs background work from a queue in PostgreSQL. A job may run more than once, so it must be idempotent.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/robfig/cron/v3"

	"spokeland/internal/db"
)

const (
	// Timeout limits one attempt. Longer work proceeds in batches and returns river.JobSnooze between them.
	Timeout = time.Minute
	// rescueDelay is how long the job of a killed process waits before another instance takes it.
	rescueDelay        = 90 * time.Second
	drainTimeout       = 20 * time.Second
	defaultWorkerCount = 2
)

// Queue enqueues jobs and, between Start and Stop, works them.
type Queue struct {
	client        *river.Client[pgx.Tx]
	workers       *river.Workers
	database      *db.Database
	periodicTasks map[string]func(context.Context) error
}

type periodicTaskArgs struct {
	Name string `json:"name"`
}

func (periodicTaskArgs) Kind() string { return "periodic_task" }

// NewQueue returns a Queue that is not started yet.
func NewQueue(database *db.Database, logger *slog.Logger) (*Queue, error) {
	queue := &Queue{workers: river.NewWorkers(), database: database, periodicTasks: map[string]func(context.Context) error{}}
	AddWorker(queue, func(ctx context.Context, job *river.Job[periodicTaskArgs]) error {
		task, ok := queue.periodicTasks[job.Args.Name]
		if !ok {
			return fmt.Errorf("periodic task %q is not registered", job.Args.Name)
		}
		return task(ctx)
	})

	var err error
	queue.client, err = river.NewClient(riverpgxv5.New(database.Pool), &river.Config{
		Logger:               logger,
		Workers:              queue.workers,
		Queues:               map[string]river.QueueConfig{river.QueueDefault: {MaxWorkers: defaultWorkerCount}},
		JobTimeout:           Timeout,
		RescueStuckJobsAfter: rescueDelay,
		SoftStopTimeout:      drainTimeout,
		// An insert within the cooldown of the previous one wakes no worker, and waits for the next poll.
		FetchCooldown: river.FetchCooldownMin,
	})
	if err != nil {
		return nil, fmt.Errorf("create job queue: %w", err)
	}
	return queue, nil
}

// AddWorker registers the function that works jobs of type T. Call it before Start.
func AddWorker[T river.JobArgs](queue *Queue, work func(context.Context, *river.Job[T]) error) {
	river.AddWorker(queue.workers, river.WorkFunc(work))
}

// AddWorkerPool gives the jobs whose river.InsertOpts name queueName workers of their own, so that they delay no others.
func (q *Queue) AddWorkerPool(queueName string, workerCount int) error {
	return q.client.Queues().Add(queueName, river.QueueConfig{MaxWorkers: workerCount})
}

// Schedule runs task on one instance at the times of a five-field cron expression. Call it before Start.
// A run is missed while no instance is up, so task should select what is due from the database.
func (q *Queue) Schedule(name, cronExpression string, task func(context.Context) error) error {
	schedule, err := cron.ParseStandard(cronExpression)
	if err != nil {
		return fmt.Errorf("parse schedule %q of task %q: %w", cronExpression, name, err)
	}
	q.periodicTasks[name] = task
	q.client.PeriodicJobs().Add(river.NewPeriodicJob(schedule, func() (river.JobArgs, *river.InsertOpts) {
		return periodicTaskArgs{Name: name}, &river.InsertOpts{MaxAttempts: 3}
	}, nil))
	return nil
}

// Enqueue inserts a job, in the transaction of ctx if it has one.
// The arguments of a job about a user hold the ID in a JSON field named userId; see DeleteUserJobs.
func (q *Queue) Enqueue(ctx context.Context, arguments river.JobArgs) error {
	var err error
	if tx, ok := db.GetTransaction(ctx); ok {
		_, err = q.client.InsertTx(ctx, tx, arguments, nil)
	} else {
		_, err = q.client.Insert(ctx, arguments, nil)
	}
	if err != nil {
		return fmt.Errorf("enqueue job %q: %w", arguments.Kind(), err)
	}
	return nil
}

// DeleteUserJobs removes every job about a user, finished ones included.
func (q *Queue) DeleteUserJobs(ctx context.Context, userID db.ID) error {
	return q.database.Transact(ctx, func(ctx context.Context) error {
		tx, _ := db.GetTransaction(ctx)
		_, err := tx.Exec(ctx, `DELETE FROM river_job WHERE args @> jsonb_build_object('userId', $1::text)`, userID.String())
		return err
	})
}

// Start begins working jobs in the background.
func (q *Queue) Start(ctx context.Context) error {
	return q.client.Start(context.WithoutCancel(ctx))
}

// Stop fetches no more jobs and waits for the running ones, cancelling those that exceed drainTimeout.
func (q *Queue) Stop(ctx context.Context) error {
	return q.client.Stop(context.WithoutCancel(ctx))
}
