package source

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/riverqueue/river"

	"spokeland/internal/activity"
	"spokeland/internal/db"
	"spokeland/internal/ride"
)

type importArgs struct {
	UserID    db.ID     `json:"userId"`
	Source    db.Source `json:"source"`
	PendingID db.ID     `json:"pendingId"`
}

func (importArgs) Kind() string { return "import_source_activity" }

func (a importArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: getQueueName(a.Source)}
}

func (s *Service) enqueueImport(ctx context.Context, link db.SourceLink, summary Summary, receivedAt time.Time) error {
	encoded, err := json.Marshal(summary)
	if err != nil {
		return fmt.Errorf("encode activity: %w", err)
	}
	pendingID, err := s.Database.CreatePendingActivity(ctx, db.CreatePendingActivityParams{
		LinkID: link.ID, ExternalID: summary.ExternalID, Summary: encoded, ReceivedAt: receivedAt,
	})
	if err != nil {
		return fmt.Errorf("store pending activity: %w", err)
	}
	return s.Jobs.Enqueue(ctx, importArgs{UserID: link.UserID, Source: link.Source, PendingID: pendingID})
}

func (s *Service) resumeFailedImports(ctx context.Context, link db.SourceLink) error {
	pendingIDs, err := s.Database.ResumeFailedActivities(ctx, link.ID)
	if err != nil {
		return fmt.Errorf("resume failed activities: %w", err)
	}
	for _, pendingID := range pendingIDs {
		if err := s.Jobs.Enqueue(ctx, importArgs{UserID: link.UserID, Source: link.Source, PendingID: pendingID}); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) workImport(ctx context.Context, job *river.Job[importArgs]) error {
	pending, err := s.Database.FindPendingActivity(ctx, job.Args.PendingID)
	if err != nil {
		return ignoreObsolete(err)
	}
	err = s.runAttempt(ctx, pending.SourceLink, job.JobRow, func(ctx context.Context) error {
		return s.importPending(ctx, job.Args.PendingID, pending)
	})
	if isPersistentFailure(job.JobRow, err) || errors.Is(err, errLinkRevoked) {
		return ignoreObsolete(s.changeLinks(ctx, job.Args.UserID, func(ctx context.Context) error {
			return s.Database.MarkPendingActivityFailed(ctx, job.Args.PendingID)
		}))
	}
	return err
}

func (s *Service) importPending(ctx context.Context, pendingID db.ID, pending db.FindPendingActivityRow) error {
	link := pending.SourceLink
	var summary Summary
	if err := json.Unmarshal(pending.Summary, &summary); err != nil {
		return fmt.Errorf("decode pending activity %s: %w", pendingID, err)
	}
	complete, trackErr := s.completeActivity(ctx, link, summary)
	if _, isUndecodable := activity.ClassifyError(trackErr); trackErr != nil && !isUndecodable {
		return fmt.Errorf("fetch track: %w", trackErr)
	}
	return s.changeLinks(ctx, link.UserID, func(ctx context.Context) error {
		// No row is left if the activity was replaced or deleted, or the source unlinked, during the download.
		if rowCount, err := s.Database.DeletePendingActivity(ctx, pendingID); err != nil || rowCount == 0 {
			return err
		}
		_, err := s.importActivity(ctx, link, pending.ReceivedAt, complete, trackErr)
		return err
	})
}

// completeActivity returns the activity with its track, or without it and the reason.
func (s *Service) completeActivity(ctx context.Context, link db.SourceLink, summary Summary) (activity.Activity, error) {
	if summary.TrackLocation == "" || summary.Kind != activity.KindCycling {
		return summary.Activity, nil
	}
	platform, account, err := s.openAccount(ctx, link.Source, *link.TokenID)
	if err != nil {
		return summary.Activity, err
	}
	complete, err := platform.Fetcher.FetchTrack(ctx, account, summary)
	if err != nil {
		return summary.Activity, err
	}
	return complete, nil
}

// importActivity imports an activity, or skips it if its track failed to decode with decodeErr, and counts the outcome.
func (s *Service) importActivity(
	ctx context.Context, link db.SourceLink, receivedAt time.Time, candidate activity.Activity, decodeErr error,
) (outcome ride.Outcome, err error) {
	origin := ride.Origin{UserID: link.UserID, Source: link.Source, ReceivedAt: receivedAt}
	if result, isUndecodable := activity.ClassifyError(decodeErr); isUndecodable {
		outcome, err = ride.Outcome{Result: result}, s.Rides.RecordSkipped(ctx, origin, candidate, result)
	} else {
		outcome, err = s.Rides.Import(ctx, origin, candidate)
	}
	if err != nil {
		return outcome, err
	}
	counts := db.AddSyncCountsParams{ID: link.ID, LastSyncAt: new(s.Now()), SkippedCount: 1}
	if outcome.Result == activity.ResultImported {
		counts.ImportedCount, counts.SkippedCount = 1, 0
	}
	return outcome, s.Database.AddSyncCounts(ctx, counts)
}
