package ride

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"spokeland/internal/activity"
	"spokeland/internal/db"
	"spokeland/internal/paging"
	"spokeland/internal/realtime"
)

const skippedRetention = 30 * 24 * time.Hour

// temporaryResults can change without an edit by the user: a route arrives after its workout, and time passes.
var temporaryResults = []string{string(activity.ResultMissingTrack), string(activity.ResultFutureStartTime)}

// RecordSkipped records an activity that its source could not deliver in a usable form.
func (s *Service) RecordSkipped(ctx context.Context, origin Origin, delivered activity.Activity, result activity.Result) error {
	_, err := s.ImportCandidate(ctx, origin, buildCandidate(delivered, activity.Evaluation{Result: result, StartedAt: delivered.StartedAt}))
	return err
}

func (s *Service) recordSkipped(ctx context.Context, origin Origin, candidate Candidate) error {
	skipped := db.RecordSkippedActivityParams{
		UserID:     origin.UserID,
		Source:     origin.Source,
		ExternalID: candidate.ExternalID,
		Result:     string(candidate.Result),
		Title:      cmp.Or(candidate.Title, candidate.fileName),
		SkippedAt:  s.Now(),
	}
	// The start of a rejected activity is unchecked: it may be absent, or too far off for JSON.
	if candidate.StartedAt.Unix() > 0 && candidate.StartedAt.Before(maxTime) {
		skipped.StartedAt = &candidate.StartedAt
	}
	s.Events.PublishToUser(ctx, origin.UserID, realtime.TopicImports)
	return s.Database.RecordSkippedActivity(ctx, skipped)
}

// FindKnownExternalIDs returns those of externalIDs that were imported, deleted or skipped permanently, so that a sync
// spends no request on them.
func (s *Service) FindKnownExternalIDs(ctx context.Context, userID db.ID, source db.Source, externalIDs []string) (map[string]bool, error) {
	knownIDs, err := s.Database.ListKnownExternalIDs(ctx, db.ListKnownExternalIDsParams{
		UserID: userID, Source: source, ExternalIds: externalIDs, TemporaryResults: temporaryResults,
	})
	if err != nil {
		return nil, fmt.Errorf("list known %s activities of user %d: %w", source, userID, err)
	}
	isKnown := make(map[string]bool, len(knownIDs))
	for _, externalID := range knownIDs {
		isKnown[externalID] = true
	}
	return isKnown, nil
}

// ListSkipped returns one page of the user's recently skipped activities, last skipped first.
func (s *Service) ListSkipped(ctx context.Context, userID db.ID, request paging.Request) (paging.Page[db.SkippedActivity], error) {
	position, err := paging.DecodeCursor(request, firstPosition)
	if err != nil {
		return paging.Page[db.SkippedActivity]{}, err
	}
	rows, err := s.Database.ListSkippedActivitiesBefore(ctx, db.ListSkippedActivitiesBeforeParams{
		UserID: userID, RetainedSince: s.Now().Add(-skippedRetention), SkippedAt: position.Time, ID: position.ID, RowCount: request.Limit + 1,
	})
	if err != nil {
		return paging.Page[db.SkippedActivity]{}, fmt.Errorf("list skipped activities of user %d: %w", userID, err)
	}
	return paging.BuildPage(request, rows, func(row db.SkippedActivity) listPosition { return listPosition{row.SkippedAt, row.ID} })
}

// PurgeSkipped deletes the skipped activities that are past their retention.
func (s *Service) PurgeSkipped(ctx context.Context) error {
	return s.Database.PurgeSkippedActivities(ctx, s.Now().Add(-skippedRetention))
}
