// Package leaderboard ranks the users and packs of a city. It reads one stored total for each, and never a ride.
package leaderboard

import (
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"spokeland/internal/db"
	"spokeland/internal/paging"
	"spokeland/internal/user"
	"spokeland/internal/week"
)

// Service reads leaderboards.
type Service struct {
	Database *db.Database
	Now      func() time.Time
}

// Filter selects one of a city's four leaderboards.
type Filter struct {
	Scope db.Scope
	// IsAllTime ranks by explored cells instead of the cells owned this week.
	IsAllTime bool
}

// Row is a user or a pack on a leaderboard.
type Row struct {
	Score
	Rank  int
	Name  string
	Color string
}

// PinnedRow is the viewer or one of their packs.
type PinnedRow struct {
	Row
	// NextRival is the nearest row with a higher score, or nil at the top.
	NextRival *Row
}

// Leaderboard is one page of rows, with the viewer's own.
type Leaderboard struct {
	paging.Page[Row]
	PinnedRows []PinnedRow
	Week       week.Week
}

// Get returns one page of a leaderboard of the viewer's home city.
func (s *Service) Get(ctx context.Context, viewer user.User, filter Filter, request paging.Request) (Leaderboard, error) {
	position, err := paging.DecodeCursor(request, Score{CellCount: math.MaxInt})
	if err != nil {
		return Leaderboard{}, err
	}
	currentWeek := viewer.GetCurrentWeek(s.Now())
	ranking, err := s.LoadRanking(ctx, viewer.HomeCity.ID, currentWeek.Key, filter)
	if err != nil {
		return Leaderboard{}, err
	}
	page, err := paging.BuildPage(request, ranking.listAfter(position, request.Limit+1), func(score Score) Score { return score })
	if err != nil {
		return Leaderboard{}, err
	}
	pinnedScores, err := s.listPinnedScores(ctx, viewer.ID, filter.Scope, ranking)
	if err != nil {
		return Leaderboard{}, err
	}
	rows, err := s.loadRows(ctx, filter.Scope, ranking, slices.Concat(page.Items, pinnedScores, ranking.listRivals(pinnedScores...)))
	if err != nil {
		return Leaderboard{}, err
	}
	return Leaderboard{
		Page:       paging.Page[Row]{Items: rows.selectRows(page.Items), NextCursor: page.NextCursor},
		PinnedRows: rows.selectPinnedRows(ranking, pinnedScores),
		Week:       currentWeek,
	}, nil
}

// LoadRanking returns all scores of one leaderboard.
func (s *Service) LoadRanking(ctx context.Context, cityID db.ID, weekKey week.Key, filter Filter) (Ranking, error) {
	switch isPack := filter.Scope == db.ScopePack; {
	case isPack && filter.IsAllTime:
		return buildRanking(s.Database.ListAllTimePackScores(ctx, cityID))
	case isPack:
		return buildRanking(s.Database.ListWeeklyPackScores(ctx, db.ListWeeklyPackScoresParams{CityID: cityID, WeekKey: weekKey}))
	case filter.IsAllTime:
		return buildRanking(s.Database.ListAllTimeUserScores(ctx, cityID))
	default:
		return buildRanking(s.Database.ListWeeklyUserScores(ctx, db.ListWeeklyUserScoresParams{CityID: cityID, WeekKey: weekKey}))
	}
}

// listPinnedScores returns the score of the viewer or of each of their packs, best first.
func (s *Service) listPinnedScores(ctx context.Context, viewerID db.ID, scope db.Scope, ranking Ranking) ([]Score, error) {
	if scope == db.ScopeIndividual {
		return []Score{ranking.FindScore(viewerID)}, nil
	}
	packIDs, err := s.Database.ListUserPackIDs(ctx, viewerID)
	if err != nil {
		return nil, fmt.Errorf("list packs of user %d: %w", viewerID, err)
	}
	scores := make([]Score, len(packIDs))
	for index, packID := range packIDs {
		scores[index] = ranking.FindScore(packID)
	}
	slices.SortFunc(scores, compareScores)
	return scores, nil
}
