package archive

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/riverqueue/river"

	"spokeland/internal/db"
	"spokeland/internal/jobs"
	"spokeland/internal/user"
)

const (
	// QueueName is the worker pool of archive imports, which would otherwise delay shorter jobs.
	QueueName = "archives"

	// With River's back-off, the last attempt comes about 80 minutes after the first.
	maxAttemptCount = 8
	// batchDuration leaves the rest of the job's timeout for the files that are under way.
	batchDuration = jobs.Timeout / 4
)

// ImportArgs is the job that imports one archive.
type ImportArgs struct {
	UserID   db.ID `json:"userId"`
	ImportID db.ID `json:"importId"`
}

// Kind implements river.JobArgs.
func (ImportArgs) Kind() string { return "import_archive" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (ImportArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: QueueName, MaxAttempts: maxAttemptCount}
}

// WorkImport runs one batch and then yields, so that concurrent archives share the workers.
func (s *Service) WorkImport(ctx context.Context, job *river.Job[ImportArgs]) error {
	isDone, err := s.RunBatch(ctx, job.Args.ImportID, batchDuration)
	switch {
	case isDone:
		return nil
	case err == nil:
		return river.JobSnooze(0)
	case job.Attempt >= job.MaxAttempts:
		return errors.Join(err, s.failImport(context.WithoutCancel(ctx), job.Args.ImportID))
	default:
		return err
	}
}

// RunBatch advances an import by at least one step, and starts no further step after duration.
// It reports whether nothing remains to be done.
func (s *Service) RunBatch(ctx context.Context, importID db.ID, duration time.Duration) (isDone bool, err error) {
	current := &batch{Service: s, deadline: time.Now().Add(duration)}
	current.state, err = s.Database.FindArchiveImport(ctx, importID)
	if errors.Is(err, db.ErrNoRows) {
		return true, nil
	}
	if err == nil && !isFinished(current.state) {
		err = current.processSections(ctx)
	}
	if errors.Is(err, user.ErrDeleted) {
		return true, nil
	}
	if err != nil {
		return false, fmt.Errorf("import archive %d: %w", importID, err)
	}
	return isFinished(current.state), nil
}

func (s *Service) failImport(ctx context.Context, importID db.ID) error {
	state, err := s.Database.FindArchiveImport(ctx, importID)
	if err != nil {
		return fmt.Errorf("load archive import %d: %w", importID, err)
	}
	next := state
	next.Status = db.ArchiveStatusFailed
	return s.saveProgress(ctx, &state, next)
}
