package cellmap

import (
	"context"
	"fmt"
	"time"

	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/ratelimit"
	"spokeland/internal/week"
)

const topEntryCount = 3

// A ranking shows that a hidden user rode a cell, so these limits keep a viewer from scanning a region for routes.
var rankingLimits = []ratelimit.Limit{
	{Name: "cell rankings", MaxCount: 120, Window: time.Minute},
	{Name: "daily cell rankings", MaxCount: 1000, Window: 24 * time.Hour},
}

// Ranking is this week's contest in one cell.
type Ranking struct {
	Week week.Week
	// TopEntries begins with the owner.
	TopEntries        []Entry
	OwnTraversalCount int
	// RequiredTraversalCount is how many more traversals win the cell, or 0 for its owner.
	RequiredTraversalCount int
}

// Entry is one total in a Ranking.
type Entry struct {
	Identity
	TraversalCount int
}

// GetRanking returns the contest in any cell of the grid.
func (s *Service) GetRanking(ctx context.Context, view View, cellID grid.CellID) (Ranking, error) {
	for _, limit := range rankingLimits {
		if err := s.RateLimiter.Consume(ctx, limit, view.viewer.ID.String()); err != nil {
			return Ranking{}, err
		}
	}
	ownCount, err := s.Database.FindCellTotal(ctx, db.FindCellTotalParams{
		Scope: view.scope, OwnerID: view.ownerID, WeekKey: view.week.Key, CellID: cellID,
	})
	if err != nil {
		return Ranking{}, fmt.Errorf("load cell total: %w", err)
	}
	ranking := Ranking{Week: view.week, OwnTraversalCount: ownCount}
	if view.scope == db.ScopePack {
		ranking.TopEntries, err = s.rankPacks(ctx, view, cellID, ownCount > 0)
	} else {
		ranking.TopEntries, err = s.rankUsers(ctx, view, cellID)
	}
	if err != nil {
		return Ranking{}, fmt.Errorf("rank cell totals: %w", err)
	}

	if len(ranking.TopEntries) == 0 {
		ranking.RequiredTraversalCount = countRequiredTraversals(0)
	} else if owner := ranking.TopEntries[0]; owner.ID != view.ownerID {
		ranking.RequiredTraversalCount = countRequiredTraversals(owner.TraversalCount - ownCount)
	}
	return ranking, nil
}

// countRequiredTraversals returns what overtakes an owner's lead. Drawing level is not enough: the owner was there first.
func countRequiredTraversals(lead int) int {
	return lead + 1
}

func (s *Service) rankUsers(ctx context.Context, view View, cellID grid.CellID) ([]Entry, error) {
	rows, err := s.Database.RankUsersInCell(ctx, db.RankUsersInCellParams{
		ViewerID: view.viewer.ID, WeekKey: view.week.Key, CellID: cellID, RowCount: topEntryCount,
	})
	entries := make([]Entry, len(rows))
	for index, row := range rows {
		entries[index].TraversalCount = row.TraversalCount
		if row.IsVisible {
			entries[index].Identity = Identity{row.ID, row.DisplayName, row.Color}
		}
	}
	return entries, err
}

// rankPacks names packs only to a pack that rode the same cell, which is what their members agreed to.
func (s *Service) rankPacks(ctx context.Context, view View, cellID grid.CellID, hasVisited bool) ([]Entry, error) {
	rows, err := s.Database.RankPacksInCell(ctx, db.RankPacksInCellParams{WeekKey: view.week.Key, CellID: cellID, RowCount: topEntryCount})
	entries := make([]Entry, len(rows))
	for index, row := range rows {
		entries[index].TraversalCount = row.TraversalCount
		if hasVisited {
			entries[index].Identity = Identity{row.ID, row.Name, row.Color}
		}
	}
	return entries, err
}
