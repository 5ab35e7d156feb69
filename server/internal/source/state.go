package source

import (
	"context"
	"fmt"
	"slices"
	"time"

	"spokeland/internal/db"
)

// Status is the state of a user's link to one source.
type Status string

// The statuses. StatusError asks the user to reconnect.
const (
	StatusUnlinked Status = "unlinked"
	StatusLinked   Status = "linked"
	StatusError    Status = "error"
)

var linkableSources = []db.Source{db.SourceGarmin, db.SourceStrava, db.SourceWahoo, db.SourceHealth}

// LinkState is what a user sees of one source.
type LinkState struct {
	Source        db.Source
	IsAvailable   bool
	Status        Status
	LastSyncAt    *time.Time
	IsSyncing     bool
	RetryAt       *time.Time
	ImportedCount int
	SkippedCount  int
}

// ListLinkStates returns the state of every linkable source.
func (s *Service) ListLinkStates(ctx context.Context, userID db.ID) ([]LinkState, error) {
	rows, err := s.Database.ListSourceLinks(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list source links: %w", err)
	}
	states := make([]LinkState, len(linkableSources))
	for index, source := range linkableSources {
		states[index] = LinkState{Source: source, IsAvailable: s.isAvailable(source), Status: StatusUnlinked}
	}
	for _, row := range rows {
		link := row.SourceLink
		state := &states[slices.Index(linkableSources, link.Source)]
		state.Status = StatusLinked
		if link.IsRevoked {
			state.Status = StatusError
		}
		state.LastSyncAt, state.ImportedCount, state.SkippedCount = link.LastSyncAt, link.ImportedCount, link.SkippedCount
		state.IsSyncing = row.IsSyncing && state.IsAvailable
		if state.IsSyncing && link.RetryAt != nil && link.RetryAt.After(s.Now()) {
			state.RetryAt = link.RetryAt
		}
	}
	return states, nil
}

// GetLinkState returns the state of one linkable source.
func (s *Service) GetLinkState(ctx context.Context, userID db.ID, source db.Source) (LinkState, error) {
	states, err := s.ListLinkStates(ctx, userID)
	if err != nil {
		return LinkState{}, err
	}
	return states[slices.Index(linkableSources, source)], nil
}
