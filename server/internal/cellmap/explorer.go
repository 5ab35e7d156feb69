package cellmap

import (
	"context"
	"fmt"

	"spokeland/internal/db"
	"spokeland/internal/grid"
)

// ExplorerStats are the largest shapes among the cells that a user crossed. Cells that were only enclosed do not count.
type ExplorerStats struct {
	MaxSquareSide int
	// MaxSquareSouthWestID is 0 without a crossed cell.
	MaxSquareSouthWestID grid.CellID
	MaxClusterCellIDs    []grid.CellID
}

// GetExplorerStats returns a user's max square and max cluster.
func (s *Service) GetExplorerStats(ctx context.Context, userID db.ID) (ExplorerStats, error) {
	cellIDs, err := s.Database.ListCrossedCellIDs(ctx, userID)
	if err != nil {
		return ExplorerStats{}, fmt.Errorf("list crossed cells of user %d: %w", userID, err)
	}
	side, southWestID := grid.FindMaxSquare(cellIDs)
	return ExplorerStats{MaxSquareSide: side, MaxSquareSouthWestID: southWestID, MaxClusterCellIDs: grid.FindMaxCluster(cellIDs)}, nil
}
