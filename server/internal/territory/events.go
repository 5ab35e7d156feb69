package territory

import (
	"cmp"
	"maps"
	"slices"

	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/realtime"
)

// describeChange lists the cells whose totals changed, and the owners whose rides or owned cells did.
func describeChange(touchedCellIDs map[contest][]grid.CellID, transfers map[db.Scope][]Transfer, diffs ...map[owner]rideDiff) realtime.TerritoryChange {
	ownerIDs := map[db.Scope][]db.ID{}
	for _, diffByOwner := range diffs {
		for owner := range diffByOwner {
			ownerIDs[owner.scope] = append(ownerIDs[owner.scope], owner.id)
		}
	}
	for scope := range transfers {
		for _, transfer := range transfers[scope] {
			ownerIDs[scope] = append(ownerIDs[scope], transfer.FormerOwnerID, transfer.NewOwnerID)
		}
		ownerIDs[scope] = slices.DeleteFunc(ownerIDs[scope], func(id db.ID) bool { return id == 0 })
	}
	return realtime.TerritoryChange{
		CellIDs: sortDistinct(slices.Concat(slices.Collect(maps.Values(touchedCellIDs))...)),
		UserIDs: sortDistinct(ownerIDs[db.ScopeIndividual]),
		PackIDs: sortDistinct(ownerIDs[db.ScopePack]),
	}
}

func sortDistinct[T cmp.Ordered](values []T) []T {
	return slices.Compact(slices.Sorted(slices.Values(values)))
}
