package territory

import (
	"context"
	"fmt"

	"spokeland/internal/db"
)

// Rebuild recomputes the whole territory from the rides and their visits. Reads continue meanwhile; changes to rides,
// display names and home cities wait.
func Rebuild(ctx context.Context, database *db.Database) error {
	return database.Transact(ctx, func(ctx context.Context) error {
		for _, runStep := range []func(context.Context) error{
			database.BlockRideWrites,
			database.BlockHomeCityChanges,
			database.ClearTerritory,
			database.RebuildCellTotals,
			database.RebuildWeeklyOwners,
			database.RebuildWeeklyStandings,
			database.RebuildExploredCells,
			database.RebuildOwnerStats,
		} {
			if err := runStep(ctx); err != nil {
				return fmt.Errorf("rebuild territory: %w", err)
			}
		}
		return nil
	})
}
