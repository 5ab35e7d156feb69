package source

import (
	"context"
	"fmt"
	"slices"
	"time"

	"spokeland/internal/db"
)

// startTimeTolerance covers the difference between the start that a platform states and that of the ride's cleaned track.
const startTimeTolerance = 24 * time.Hour

func (s *Service) syncListing(ctx context.Context, link db.SourceLink, request db.SyncRequest) error {
	platform, account, err := s.openAccount(ctx, link.Source, *link.TokenID)
	if err != nil {
		return err
	}
	listedAt := s.Now()
	cursor := Cursor{Since: request.ReceivedAt.Add(-ListingWindow), IsInitial: true}
	if link.ListedAt != nil {
		cursor = Cursor{Since: link.ListedAt.Add(-ListingWindow)}
	}
	summaries, err := platform.Adapter.ListActivities(ctx, account, cursor)
	if err != nil {
		return fmt.Errorf("list activities: %w", err)
	}
	// Newest first, so that this week's rides arrive before the quota runs out.
	slices.SortFunc(summaries, func(a, b Summary) int { return b.StartedAt.Compare(a.StartedAt) })

	return s.finishRequest(ctx, link, request, func(ctx context.Context) error {
		if err := s.Database.RecordListing(ctx, db.RecordListingParams{TokenID: link.TokenID, ListedAt: &listedAt}); err != nil {
			return fmt.Errorf("advance cursor: %w", err)
		}
		if err := s.enqueueNewActivities(ctx, link, summaries, request.ReceivedAt); err != nil {
			return err
		}
		if err := s.resumeFailedImports(ctx, link); err != nil || platform.Fetcher == nil {
			return err
		}
		return s.reconcileRides(ctx, link, summaries, cursor.Since.Add(startTimeTolerance))
	})
}

func (s *Service) enqueueNewActivities(ctx context.Context, link db.SourceLink, summaries []Summary, receivedAt time.Time) error {
	externalIDs := make([]string, len(summaries))
	for index, summary := range summaries {
		externalIDs[index] = summary.ExternalID
	}
	isKnown, err := s.Rides.FindKnownExternalIDs(ctx, link.UserID, link.Source, externalIDs)
	if err != nil {
		return err
	}
	pendingIDs, err := s.Database.ListPendingExternalIDs(ctx, link.ID)
	if err != nil {
		return fmt.Errorf("list pending activities: %w", err)
	}
	for _, summary := range summaries {
		if isKnown[summary.ExternalID] || slices.Contains(pendingIDs, summary.ExternalID) {
			continue
		}
		if err := s.enqueueImport(ctx, link, summary, receivedAt); err != nil {
			return err
		}
	}
	return nil
}

// reconcileRides looks up the rides that seem to have changed without a webhook. Absence from a listing is only a hint,
// because pages shift while they are read.
func (s *Service) reconcileRides(ctx context.Context, link db.SourceLink, summaries []Summary, since time.Time) error {
	rides, err := s.Database.ListRecentSourceRides(ctx, db.ListRecentSourceRidesParams{UserID: link.UserID, Source: link.Source, Since: since})
	if err != nil {
		return fmt.Errorf("list recent rides: %w", err)
	}
	for _, stored := range rides {
		index := slices.IndexFunc(summaries, func(summary Summary) bool { return summary.ExternalID == stored.ExternalID })
		isMissing := index < 0 && stored.ID > link.LastEarlierRideID
		isPrivacyChanged := index >= 0 && summaries[index].IsPrivate != stored.IsPrivateAtSource
		if !isMissing && !isPrivacyChanged {
			continue
		}
		if err := s.enqueueSync(ctx, link, syncRequest{externalID: stored.ExternalID, receivedAt: s.Now()}); err != nil {
			return err
		}
	}
	return nil
}
