package source

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/riverqueue/river"

	"spokeland/internal/db"
)

// notFoundAttemptCount allows for a webhook that arrives before the API has its activity.
const notFoundAttemptCount = 3

type syncArgs struct {
	UserID    db.ID     `json:"userId"`
	Source    db.Source `json:"source"`
	RequestID db.ID     `json:"requestId"`
	delay     time.Duration
}

func (syncArgs) Kind() string { return "sync_source" }

func (a syncArgs) InsertOpts() river.InsertOpts {
	options := river.InsertOpts{Queue: getQueueName(a.Source)}
	if a.delay > 0 {
		// The queue runs on the system's clock.
		options.ScheduledAt = time.Now().Add(a.delay)
	}
	return options
}

func (s *Service) workSync(ctx context.Context, job *river.Job[syncArgs]) error {
	link, request, err := s.startRequest(ctx, job.Args)
	if err != nil {
		return ignoreObsolete(err)
	}
	err = s.runAttempt(ctx, link, job.JobRow, func(ctx context.Context) error {
		if request.ExternalID == "" {
			return s.syncListing(ctx, link, request)
		}
		return s.syncActivity(ctx, link, request, job.Attempt)
	})
	if errors.Is(err, errLinkRevoked) {
		return nil
	}
	// The retries go on, but one activity must not show its link as syncing for days.
	if request.ExternalID != "" && isPersistentFailure(job.JobRow, err) {
		return errors.Join(err, s.changeLinks(ctx, link.UserID, func(ctx context.Context) error {
			return s.Database.DeferSyncRequest(ctx, request.ID)
		}))
	}
	return err
}

func (s *Service) startRequest(ctx context.Context, arguments syncArgs) (link db.SourceLink, request db.SyncRequest, err error) {
	err = s.changeLinks(ctx, arguments.UserID, func(ctx context.Context) error {
		if link, err = s.findLink(ctx, arguments.UserID, arguments.Source); err != nil {
			return err
		}
		if request, err = s.Database.StartSyncRequest(ctx, arguments.RequestID); err != nil || request.ExternalID != "" {
			return err
		}
		return s.Database.RecordListingAttempt(ctx, db.RecordListingAttemptParams{ID: link.ID, LastAttemptAt: new(s.Now())})
	})
	return link, request, err
}

// finishRequest calls apply with the user's lock held, unless a later request has absorbed this one and has fresher data.
func (s *Service) finishRequest(ctx context.Context, link db.SourceLink, request db.SyncRequest, apply func(context.Context) error) error {
	return s.changeLinks(ctx, link.UserID, func(ctx context.Context) error {
		if rowCount, err := s.Database.DeleteSyncRequest(ctx, request.ID); err != nil || rowCount == 0 {
			return err
		}
		return apply(ctx)
	})
}

// syncActivity confirms a change to one activity through the API.
func (s *Service) syncActivity(ctx context.Context, link db.SourceLink, request db.SyncRequest, attempt int) error {
	platform, account, err := s.openAccount(ctx, link.Source, *link.TokenID)
	if err != nil {
		return err
	}
	summary, err := platform.Fetcher.FindActivity(ctx, account, request.ExternalID)
	isFound := err == nil
	if !isFound && !errors.Is(err, ErrNotFound) {
		return fmt.Errorf("find activity: %w", err)
	}
	return s.finishRequest(ctx, link, request, func(ctx context.Context) error {
		if isFound {
			return s.acceptActivity(ctx, link, summary, request.ReceivedAt)
		}
		isImported, err := s.hasRide(ctx, link, request.ExternalID)
		if err != nil {
			return err
		}
		if !isImported && attempt < notFoundAttemptCount {
			return ErrNotFound
		}
		return s.deleteActivity(ctx, link, request.ExternalID)
	})
}

func (s *Service) hasRide(ctx context.Context, link db.SourceLink, externalID string) (bool, error) {
	return s.Database.HasSourceRide(ctx, db.HasSourceRideParams{UserID: link.UserID, Source: link.Source, ExternalID: externalID})
}

// acceptActivity queues the import of a new or changed activity, even one that was skipped before: its type may have been corrected.
func (s *Service) acceptActivity(ctx context.Context, link db.SourceLink, summary Summary, receivedAt time.Time) error {
	isImported, err := s.hasRide(ctx, link, summary.ExternalID)
	if err != nil {
		return err
	}
	if isImported {
		return s.Rides.SetPrivateAtSource(ctx, link.UserID, link.Source, summary.ExternalID, summary.IsPrivate)
	}
	return s.enqueueImport(ctx, link, summary, receivedAt)
}

func (s *Service) deleteActivity(ctx context.Context, link db.SourceLink, externalID string) error {
	err := s.Database.DeletePendingActivityByExternalID(ctx, db.DeletePendingActivityByExternalIDParams{LinkID: link.ID, ExternalID: externalID})
	if err != nil {
		return fmt.Errorf("delete pending activity: %w", err)
	}
	return s.Rides.DeleteByExternalID(ctx, link.UserID, link.Source, externalID)
}
