package territory

import (
	"cmp"
	"slices"

	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/realtime"
)

// describeChange lists the cells whose totals changed, and the owners whose rides or owned cells did.
func describeChange(touchedCells map[db.Scope]*weekCells, transfers map[db.Scope][]Transfer, diffs ...map[owner]rideDiff) realtime.TerritoryChange {
	ownerIDs := map[db.Scope][]db.ID{}
	for _, diffByOwner := range diffs {
		for owner := range diffByOwner {
			ownerIDs[owner.scope] = append(ownerIDs[owner.scope], owner.id)
		}
	}
	var cellIDs []grid.CellID
	for scope, cells := range touchedCells {
		cellIDs = append(cellIDs, cells.cellIDs...)
		for _, transfer := range transfers[scope] {
			ownerIDs[scope] = append(ownerIDs[scope], transfer.FormerOwnerID, transfer.NewOwnerID)
		}
		ownerIDs[scope] = slices.DeleteFunc(ownerIDs[scope], func(id db.ID) bool { return id == 0 })
	}
	return realtime.TerritoryChange{
		CellIDs: sortDistinct(cellIDs),
		UserIDs: sortDistinct(ownerIDs[db.ScopeIndividual]),
		PackIDs: sortDistinct(ownerIDs[db.ScopePack]),
	}
}

// sortDistinct sorts values in place and returns them without duplicates.
func sortDistinct[T cmp.Ordered](values []T) []T {
	slices.Sort(values)
	return slices.Compact(values)
}
