package territory

import (
	"maps"
	"slices"

	"spokeland/internal/db"
	"spokeland/internal/week"
)

// owner is a user or a pack.
type owner struct {
	scope db.Scope
	id    db.ID
}

type rideIDsByWeek map[week.Key][]db.ID

func (r rideIDsByWeek) addRide(ride db.Ride) {
	r[ride.WeekKey] = append(r[ride.WeekKey], ride.ID)
}

func (r rideIDsByWeek) listIDs() []db.ID {
	return slices.Concat(slices.Collect(maps.Values(r))...)
}

// rideDiff holds the rides that begin and cease to count for one owner.
type rideDiff struct {
	added, removed rideIDsByWeek
}

// diffRides returns the diff of each owner for whom a ride begins or ceases to count.
func diffRides(changes []RideChange, isCounted func(*db.Ride) bool) map[owner]rideDiff {
	diffs := map[owner]rideDiff{}
	for _, change := range changes {
		ownersBefore, ownersAfter := listOwners(change.Before, isCounted), listOwners(&change.After, isCounted)
		for _, rideOwner := range slices.Concat(ownersBefore, ownersAfter) {
			diff, ok := diffs[rideOwner]
			if !ok {
				diff = rideDiff{added: rideIDsByWeek{}, removed: rideIDsByWeek{}}
			}
			switch {
			case !slices.Contains(ownersBefore, rideOwner):
				diff.added.addRide(change.After)
			case !slices.Contains(ownersAfter, rideOwner):
				diff.removed.addRide(change.After)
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
