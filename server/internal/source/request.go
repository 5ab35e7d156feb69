package source

import (
	"context"
	"errors"
	"fmt"
	"time"

	"spokeland/internal/db"
)

type syncRequest struct {
	// externalID names the one activity to look up. Empty requests a listing.
	externalID string
	// receivedAt decides whether the rides that the request finds are in time, however long it waits.
	receivedAt time.Time
	delay      time.Duration
}

// RequestSync queues a listing of a linked platform. Soon after another listing it is deferred, never dropped.
func (s *Service) RequestSync(ctx context.Context, userID db.ID, source db.Source) error {
	request := syncRequest{receivedAt: s.Now()}
	platform, err := s.findPlatform(source)
	if err != nil {
		return err
	}
	return s.changeLinks(ctx, userID, func(ctx context.Context) error {
		link, err := s.findLink(ctx, userID, source)
		if err != nil {
			return err
		}
		if link.LastAttemptAt != nil {
			request.delay = platform.Quota.MinSyncInterval - request.receivedAt.Sub(*link.LastAttemptAt).Abs()
		}
		return s.beginSync(ctx, link, request)
	})
}

// beginSync is enqueueSync that also resets the link's sync counts, unless a sync is running.
func (s *Service) beginSync(ctx context.Context, link db.SourceLink, request syncRequest) error {
	state, err := s.GetLinkState(ctx, link.UserID, link.Source)
	if err != nil || state.Status == StatusError {
		return err
	}
	if !state.IsSyncing && request.delay <= 0 {
		if err := s.Database.ResetSyncCounts(ctx, link.ID); err != nil {
			return fmt.Errorf("reset sync counts: %w", err)
		}
	}
	return s.enqueueSync(ctx, link, request)
}

// enqueueSync stores a request and its job, unless the same request is already waiting. The caller holds the user's lock.
func (s *Service) enqueueSync(ctx context.Context, link db.SourceLink, request syncRequest) error {
	requestID, err := s.Database.CreateSyncRequest(ctx, db.CreateSyncRequestParams{
		LinkID: link.ID, ExternalID: request.externalID, ReceivedAt: request.receivedAt, IsDeferred: request.delay > 0,
	})
	if isCoalesced := errors.Is(err, db.ErrNoRows); isCoalesced {
		return nil
	}
	if err != nil {
		return fmt.Errorf("store sync request: %w", err)
	}
	return s.Jobs.Enqueue(ctx, syncArgs{UserID: link.UserID, Source: link.Source, RequestID: requestID, delay: request.delay})
}
