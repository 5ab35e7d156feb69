package territory

import (
	"slices"

	"spokeland/internal/db"
)

// owner is a user or a pack.
type owner struct {
	scope db.Scope
	id    db.ID
}

// rideDiff holds the rides that begin and cease to count for one owner.
type rideDiff struct {
	addedRideIDs    []db.ID
	removedRideIDs  []db.ID
	removedWeekKeys []string
}

// diffRides returns the diff of each owner for whom a ride begins or ceases to count.
func diffRides(changes []RideChange, isCounted func(*db.Ride) bool) map[owner]rideDiff {
	diffs := map[owner]rideDiff{}
	for _, change := range changes {
		ownersBefore, ownersAfter := listOwners(change.Before, isCounted), listOwners(&change.After, isCounted)
		for _, rideOwner := range slices.Concat(ownersBefore, ownersAfter) {
			diff := diffs[rideOwner]
			switch {
			case !slices.Contains(ownersBefore, rideOwner):
				diff.addedRideIDs = append(diff.addedRideIDs, change.After.ID)
			case !slices.Contains(ownersAfter, rideOwner):
				diff.removedRideIDs = append(diff.removedRideIDs, change.After.ID)
				diff.removedWeekKeys = append(diff.removedWeekKeys, string(change.After.WeekKey))
			default:
				continue
			}
			diffs[rideOwner] = diff
		}
	}
	return diffs
}

func listOwners(ride *db.Ride, isCounted func(*db.Ride) bool) []owner {
	if ride == nil || !isCounted(ride) {
		return nil
	}
	owners := []owner{{db.ScopeIndividual, ride.UserID}}
	if ride.PackID != nil {
		owners = append(owners, owner{db.ScopePack, *ride.PackID})
	}
	return owners
}
