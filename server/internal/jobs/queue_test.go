package jobs_test

import (
	"context"
	"log/slog"
	"testing"
	"time"

	"github.com/riverqueue/river"

	"spokeland/internal/apitest"
	"spokeland/internal/db/dbtest"
	"spokeland/internal/jobs"
)

type testArgs struct{}

func (testArgs) Kind() string { return "test" }

func startQueue(t *testing.T, databaseURL string, work func(context.Context, *river.Job[testArgs]) error) *jobs.Queue {
	t.Helper()
	queue, err := jobs.NewQueue(dbtest.Open(t, databaseURL), slog.New(slog.DiscardHandler))
	apitest.RequireNoError(t, err)
	jobs.AddWorker(queue, work)
	apitest.RequireNoError(t, queue.Start(t.Context()))
	t.Cleanup(func() { apitest.RequireNoError(t, queue.Stop(t.Context())) })
	return queue
}

func TestStopLetsARunningJobFinish(t *testing.T) {
	t.Parallel()
	started, finished := make(chan struct{}), make(chan error, 1)
	queue := startQueue(t, dbtest.CreateURL(t), func(ctx context.Context, _ *river.Job[testArgs]) error {
		close(started)
		// Stop gives no signal that it has begun. A job that ends before then passes too, so this cannot fail by chance.
		time.Sleep(200 * time.Millisecond)
		finished <- ctx.Err()
		return nil
	})
	apitest.RequireNoError(t, queue.Enqueue(t.Context(), testArgs{}))
	<-started

	apitest.RequireNoError(t, queue.Stop(t.Context()))

	apitest.AssertEqual(t, 1, len(finished))
	apitest.RequireNoError(t, <-finished)
}

func TestTwoInstancesWorkEachJobOnce(t *testing.T) {
	t.Parallel()
	const jobCount = 10
	databaseURL := dbtest.CreateURL(t)
	workedIDs := make(chan int64, 2*jobCount)
	recordJob := func(_ context.Context, job *river.Job[testArgs]) error {
		workedIDs <- job.ID
		return nil
	}
	queues := []*jobs.Queue{startQueue(t, databaseURL, recordJob), startQueue(t, databaseURL, recordJob)}

	for index := range jobCount {
		apitest.RequireNoError(t, queues[index%2].Enqueue(t.Context(), testArgs{}))
	}

	distinctIDs := map[int64]bool{}
	for range jobCount {
		distinctIDs[<-workedIDs] = true
	}
	apitest.AssertEqual(t, jobCount, len(distinctIDs))
}
