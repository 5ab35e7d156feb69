package source

import (
	"context"
	"errors"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"

	"spokeland/internal/db"
	"spokeland/internal/jobs"
)

const (
	// attemptTimeout leaves a job the time to record its failure.
	attemptTimeout = jobs.Timeout - 10*time.Second
	// persistentAttemptCount spans about 6 minutes with the queue's backoff.
	persistentAttemptCount = 5
)

var errLinkRevoked = errors.New("the link is revoked")

// isRevocation reports whether only a new consent can remedy err. A token that is rejected right after a successful
// refresh is not one: the grant is valid, so the cause is this server or the platform.
func isRevocation(err error) bool {
	return errors.Is(err, ErrInvalidGrant) || errors.Is(err, ErrMissingPermission)
}

// isPersistentFailure reports whether the result of runAttempt is one of many failures. Waiting for a quota is not one.
func isPersistentFailure(job *rivertype.JobRow, result error) bool {
	_, isSnoozed := errors.AsType[*river.JobSnoozeError](result)
	return result != nil && !isSnoozed && job.Attempt >= persistentAttemptCount
}

// runAttempt calls work and records a failure on the link. It returns errLinkRevoked, or the result for the job queue.
func (s *Service) runAttempt(ctx context.Context, link db.SourceLink, job *rivertype.JobRow, work func(context.Context) error) error {
	workContext, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()
	failure := work(workContext)
	if failure == nil {
		return nil
	}

	var result error
	err := s.changeLink(ctx, link, func(ctx context.Context) (err error) {
		result, err = s.recordFailure(ctx, link, job, failure)
		return err
	})
	if err != nil {
		return ignoreObsolete(err)
	}
	return result
}

func (s *Service) recordFailure(ctx context.Context, link db.SourceLink, job *rivertype.JobRow, failure error) (result, err error) {
	if isRevocation(failure) {
		// No row matches if the user has reconnected, and the retry then uses the new token.
		if rowCount, err := s.Database.MarkSourceLinkRevoked(ctx, link.TokenID); err != nil || rowCount == 0 {
			return failure, err
		}
		return errLinkRevoked, s.Database.DeleteLinkSyncRequests(ctx, link.ID)
	}
	if quota, ok := errors.AsType[*QuotaError](failure); ok {
		return river.JobSnooze(quota.ResetDelay), s.setRetryDelay(ctx, link, quota.ResetDelay)
	}
	s.Logger.Warn("source request failed", "source", link.Source, "link_id", link.ID, "attempt", job.Attempt, "error", failure)
	return failure, s.setRetryDelay(ctx, link, time.Until(new(river.DefaultClientRetryPolicy).NextRetry(job)))
}

func (s *Service) setRetryDelay(ctx context.Context, link db.SourceLink, delay time.Duration) error {
	return s.Database.SetSourceLinkRetryTime(ctx, db.SetSourceLinkRetryTimeParams{ID: link.ID, RetryAt: new(s.Now().Add(delay))})
}
