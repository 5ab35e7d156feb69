package territory

import (
	"context"

	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/week"
)

// ownershipLockName serializes the step from totals to owners. Each transaction writes its totals before it takes the
// lock, so whichever comes second sees the totals of both. One lock serves all weeks: nearly every change is to the
// current week anyway, and a transaction that rescores twice cannot take a single lock out of order.
const ownershipLockName = "cell ownership"

// weekCells lists pairs of week and cell as parallel arrays.
type weekCells struct {
	weekKeys []string
	cellIDs  []grid.CellID
}

func (c *weekCells) addCell(weekKey week.Key, cellID grid.CellID) {
	c.weekKeys, c.cellIDs = append(c.weekKeys, string(weekKey)), append(c.cellIDs, cellID)
}

// updateExploredCells also updates the statistics. It returns the number of cells that are new to a user.
func (s *Service) updateExploredCells(ctx context.Context, diffs map[owner]rideDiff) (int, error) {
	newCellCount := 0
	for owner, diff := range diffs {
		for _, rideID := range diff.addedRideIDs {
			cellCount, err := s.Database.AddExploredCells(ctx, db.AddExploredCellsParams{Scope: owner.scope, OwnerID: owner.id, RideID: rideID})
			if err != nil {
				return 0, err
			}
			if owner.scope == db.ScopeIndividual {
				newCellCount += cellCount
			}
		}
		if len(diff.removedRideIDs) == 0 {
			continue
		}
		removed := db.SubtractExploredCellsParams{Scope: owner.scope, OwnerID: owner.id, RideIds: diff.removedRideIDs}
		if err := s.Database.SubtractExploredCells(ctx, removed); err != nil {
			return 0, err
		}
	}
	return newCellCount, nil
}

// updateTotals returns the cells in which a total may have changed.
func (s *Service) updateTotals(ctx context.Context, diffs map[owner]rideDiff) (map[db.Scope]*weekCells, error) {
	touchedCells := map[db.Scope]*weekCells{}
	for owner, diff := range diffs {
		if touchedCells[owner.scope] == nil {
			touchedCells[owner.scope] = &weekCells{}
		}
		if err := s.addToTotals(ctx, owner, diff, touchedCells[owner.scope]); err != nil {
			return nil, err
		}
		if err := s.removeFromTotals(ctx, owner, diff, touchedCells[owner.scope]); err != nil {
			return nil, err
		}
	}
	return touchedCells, nil
}

func (s *Service) addToTotals(ctx context.Context, owner owner, diff rideDiff, touched *weekCells) error {
	for _, rideID := range diff.addedRideIDs {
		totals, err := s.Database.AddCellTotals(ctx, db.AddCellTotalsParams{Scope: owner.scope, OwnerID: owner.id, RideID: rideID})
		if err != nil {
			return err
		}
		for _, total := range totals {
			touched.addCell(total.WeekKey, total.CellID)
		}
	}
	return nil
}

// removeFromTotals recomputes the totals from the owner's other rides of the week, because the time at which a total
// was reached cannot be subtracted.
func (s *Service) removeFromTotals(ctx context.Context, owner owner, diff rideDiff, touched *weekCells) error {
	if len(diff.removedRideIDs) == 0 {
		return nil
	}
	selection := db.DeleteCellTotalsParams{
		Scope: owner.scope, OwnerID: owner.id, WeekKeys: sortDistinct(diff.removedWeekKeys), RideIds: diff.removedRideIDs,
	}
	totals, err := s.Database.DeleteCellTotals(ctx, selection)
	if err != nil {
		return err
	}
	for _, total := range totals {
		touched.addCell(total.WeekKey, total.CellID)
	}
	return s.Database.RecomputeCellTotals(ctx, db.RecomputeCellTotalsParams(selection))
}

// updateOwners also updates the standings.
func (s *Service) updateOwners(ctx context.Context, touchedCells map[db.Scope]*weekCells) (map[db.Scope][]Transfer, error) {
	transfers := map[db.Scope][]Transfer{}
	if len(touchedCells) == 0 {
		return transfers, nil
	}
	if err := s.Database.AcquireAdvisoryLock(ctx, ownershipLockName); err != nil {
		return nil, err
	}
	for scope, cells := range touchedCells {
		rows, err := s.Database.UpdateWeeklyOwners(ctx, db.UpdateWeeklyOwnersParams{Scope: scope, WeekKeys: cells.weekKeys, CellIds: cells.cellIDs})
		if err != nil {
			return nil, err
		}
		for _, row := range rows {
			transfers[scope] = append(transfers[scope], Transfer(row))
		}
	}
	return transfers, nil
}
