package territory

import (
	"cmp"
	"context"
	"maps"
	"slices"

	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/week"
)

// ownershipLockName serializes the step from totals to owners. Each transaction writes its totals before it takes the
// lock, so whichever comes second sees the totals of both. One lock serves all weeks: nearly every change is to the
// current week anyway, and a transaction that rescores twice cannot take a single lock out of order.
const ownershipLockName = "cell ownership"

// contest is the competition between users, or between packs, in one week.
type contest struct {
	scope   db.Scope
	weekKey week.Key
}

// updateExploredCells also updates the statistics. It returns the number of cells that are new to a user.
func (s *Service) updateExploredCells(ctx context.Context, diffs map[owner]rideDiff) (int, error) {
	newCellCount := 0
	for owner, diff := range diffs {
		for _, rideID := range diff.added.listIDs() {
			cellCount, err := s.Database.AddExploredCells(ctx, db.AddExploredCellsParams{Scope: owner.scope, OwnerID: owner.id, RideID: rideID})
			if err != nil {
				return 0, err
			}
			if owner.scope == db.ScopeIndividual {
				newCellCount += cellCount
			}
		}
		if len(diff.removed) == 0 {
			continue
		}
		if err := s.subtractExploredCells(ctx, owner, diff.removed.listIDs()); err != nil {
			return 0, err
		}
	}
	return newCellCount, nil
}

// subtractExploredCells reads no visits if rideIDs are all of the owner's rides, as when an account or a pack is deleted.
func (s *Service) subtractExploredCells(ctx context.Context, owner owner, rideIDs []db.ID) error {
	rowCount, err := s.Database.ClearExploredCells(ctx, db.ClearExploredCellsParams{Scope: owner.scope, OwnerID: owner.id, RemovedRideCount: len(rideIDs)})
	if err != nil || rowCount > 0 {
		return err
	}
	return s.Database.SubtractExploredCells(ctx, db.SubtractExploredCellsParams{Scope: owner.scope, OwnerID: owner.id, RideIds: rideIDs})
}

// updateTotals returns the cells in which a total changed.
func (s *Service) updateTotals(ctx context.Context, diffs map[owner]rideDiff) (map[contest][]grid.CellID, error) {
	touchedCellIDs := map[contest][]grid.CellID{}
	for owner, diff := range diffs {
		for weekKey, rideIDs := range diff.added {
			cellIDs, err := s.Database.AddCellTotals(ctx, db.AddCellTotalsParams{
				Scope: owner.scope, OwnerID: owner.id, WeekKey: weekKey, RideIds: rideIDs,
			})
			if err != nil {
				return nil, err
			}
			key := contest{owner.scope, weekKey}
			touchedCellIDs[key] = append(touchedCellIDs[key], cellIDs...)
		}
		for weekKey, rideIDs := range diff.removed {
			cellIDs, err := s.subtractTotals(ctx, owner, weekKey, rideIDs)
			if err != nil {
				return nil, err
			}
			key := contest{owner.scope, weekKey}
			touchedCellIDs[key] = append(touchedCellIDs[key], cellIDs...)
		}
	}
	return touchedCellIDs, nil
}

// subtractTotals returns the cells of rideIDs. It reads no visits if they are all of the owner's rides in the week.
func (s *Service) subtractTotals(ctx context.Context, owner owner, weekKey week.Key, rideIDs []db.ID) ([]grid.CellID, error) {
	cellIDs, err := s.Database.ClearCellTotals(ctx, db.ClearCellTotalsParams{Scope: owner.scope, OwnerID: owner.id, WeekKey: weekKey})
	if err != nil || len(cellIDs) > 0 {
		return cellIDs, err
	}
	return s.Database.SubtractCellTotals(ctx, db.SubtractCellTotalsParams{Scope: owner.scope, OwnerID: owner.id, WeekKey: weekKey, RideIds: rideIDs})
}

// updateOwners also updates the standings.
func (s *Service) updateOwners(ctx context.Context, touchedCellIDs map[contest][]grid.CellID) (map[db.Scope][]Transfer, error) {
	transfers := map[db.Scope][]Transfer{}
	if len(touchedCellIDs) == 0 {
		return transfers, nil
	}
	if err := s.Database.AcquireAdvisoryLock(ctx, ownershipLockName); err != nil {
		return nil, err
	}
	// The two contests of a week read the same index pages, so the second finds them cached.
	for _, key := range slices.SortedFunc(maps.Keys(touchedCellIDs), func(a, b contest) int { return cmp.Compare(a.weekKey, b.weekKey) }) {
		cellIDs := sortDistinct(touchedCellIDs[key])
		rows, err := s.Database.UpdateWeeklyOwners(ctx, db.UpdateWeeklyOwnersParams{Scope: key.scope, WeekKey: key.weekKey, CellIds: cellIDs})
		if err != nil {
			return nil, err
		}
		for _, row := range rows {
			transfers[key.scope] = append(transfers[key.scope], Transfer(row))
		}
	}
	return transfers, nil
}
