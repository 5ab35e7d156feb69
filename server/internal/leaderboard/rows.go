package leaderboard

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"spokeland/internal/db"
)

// rowsByOwner lacks any user or pack that was deleted after the ranking was read.
type rowsByOwner map[db.ID]Row

// loadRows adds the rank, name and colour to each score.
func (s *Service) loadRows(ctx context.Context, scope db.Scope, ranking Ranking, scores []Score) (rowsByOwner, error) {
	scoresByOwner := map[db.ID]Score{}
	for _, score := range scores {
		scoresByOwner[score.OwnerID] = score
	}
	owners, err := s.Database.ListLeaderboardNames(ctx, db.ListLeaderboardNamesParams{
		Scope: scope, OwnerIds: slices.Collect(maps.Keys(scoresByOwner)),
	})
	if err != nil {
		return nil, fmt.Errorf("load leaderboard names: %w", err)
	}
	rows := rowsByOwner{}
	for _, owner := range owners {
		score := scoresByOwner[owner.ID]
		rows[owner.ID] = Row{Score: score, Rank: ranking.FindRank(score), Name: owner.Name, Color: owner.Color}
	}
	return rows, nil
}

func (r rowsByOwner) selectRows(scores []Score) []Row {
	var rows []Row
	for _, score := range scores {
		if row, ok := r[score.OwnerID]; ok {
			rows = append(rows, row)
		}
	}
	return rows
}

func (r rowsByOwner) selectPinnedRows(ranking Ranking, scores []Score) []PinnedRow {
	var pinnedRows []PinnedRow
	for _, row := range r.selectRows(scores) {
		pinned := PinnedRow{Row: row}
		if rivals := r.selectRows(ranking.listRivals(row.Score)); len(rivals) > 0 {
			pinned.NextRival = &rivals[0]
		}
		pinnedRows = append(pinnedRows, pinned)
	}
	return pinnedRows
}
