// Package pack manages packs and their members.
//
// A change to a pack's members takes its locks in the order of an import: users, then the pack, then cell ownership.
// Joining and deleting first take the lock of lockJoins.
package pack

import (
	"context"
	"fmt"
	"slices"
	"time"

	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/leaderboard"
	"spokeland/internal/membership"
	"spokeland/internal/ratelimit"
	"spokeland/internal/realtime"
	"spokeland/internal/ride"
	"spokeland/internal/user"
)

var errMembershipEnded = apperror.New(apperror.PackNotFound, "the viewer's membership ended during the request")

// Service reads and changes packs.
type Service struct {
	Database     *db.Database
	Rides        *ride.Service
	Leaderboards *leaderboard.Service
	Events       *realtime.Publisher
	RateLimiter  *ratelimit.Limiter
	Now          func() time.Time
}

// Summary is a pack as one of its members sees it.
type Summary struct {
	db.ListPacksOfUserRow
	OwnedCellCount int
	// Rank is this week's in the member's home city, or 0 without owned cells.
	Rank     int
	ResetsAt time.Time
}

// List returns the viewer's packs in the order joined.
func (s *Service) List(ctx context.Context, viewer user.User) ([]Summary, error) {
	rows, err := s.Database.ListPacksOfUser(ctx, viewer.ID)
	if err != nil || len(rows) == 0 {
		return nil, err
	}
	currentWeek := viewer.GetCurrentWeek(s.Now())
	ranking, err := s.Leaderboards.LoadRanking(ctx, viewer.HomeCity.ID, currentWeek.Key, leaderboard.Filter{Scope: db.ScopePack})
	if err != nil {
		return nil, fmt.Errorf("rank packs of user %d: %w", viewer.ID, err)
	}
	summaries := make([]Summary, len(rows))
	for index, row := range rows {
		score := ranking.FindScore(row.Pack.ID)
		summaries[index] = Summary{
			ListPacksOfUserRow: row, OwnedCellCount: score.CellCount, Rank: ranking.FindRank(score), ResetsAt: currentWeek.EndsAt,
		}
	}
	return summaries, nil
}

func (s *Service) findSummary(ctx context.Context, viewer user.User, packID db.ID) (Summary, error) {
	summaries, err := s.List(ctx, viewer)
	if err != nil {
		return Summary{}, err
	}
	index := slices.IndexFunc(summaries, func(summary Summary) bool { return summary.Pack.ID == packID })
	if index < 0 {
		return Summary{}, errMembershipEnded
	}
	return summaries[index], nil
}

// requireOwner needs no lock: a pack passes on only when its owner leaves it.
func (s *Service) requireOwner(ctx context.Context, viewerID, packID db.ID) error {
	isOwner, err := s.Database.IsPackOwner(ctx, db.IsPackOwnerParams{PackID: packID, UserID: viewerID})
	if err != nil || isOwner {
		return err
	}
	if _, err := membership.Find(ctx, s.Database, viewerID, packID); err != nil {
		return err
	}
	return apperror.New(apperror.NotPackOwner, "the viewer is not the owner of pack %d", packID)
}

// lockJoins keeps others from joining the pack. Deletion has to lock every member before the pack, so the pack's own
// lock comes too late to keep that set complete.
func (s *Service) lockJoins(ctx context.Context, packID db.ID) error {
	return s.Database.AcquireAdvisoryLock(ctx, "pack joins:"+packID.String())
}

// publishMembershipChange includes territory because membership decides whose cells a user sees, and in which cities a
// pack is ranked.
func (s *Service) publishMembershipChange(ctx context.Context, packID db.ID, userIDs ...db.ID) {
	s.Events.PublishToUsers(ctx, userIDs, realtime.TopicProfile, realtime.TopicPacks)
	s.Events.PublishTerritoryChange(ctx, realtime.TerritoryChange{UserIDs: userIDs, PackIDs: []db.ID{packID}})
}
