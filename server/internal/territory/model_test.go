package territory_test

import (
	"cmp"
	"fmt"
	"math"
	"slices"
	"time"

	"spokeland/internal/activity"
	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/httpapi/api"
)

// The model restates the rules of weeks and ownership in memory. It shares only the scoring of tracks with the server.

type modelUser struct {
	apitest.Client
	location *time.Location
	// firstOpenWeekKey is the week in which the user last moved to a city where it had not begun.
	firstOpenWeekKey string
	defaultPackID    db.ID
}

type modelPack struct {
	api.Pack
	// members are in the order of joining, so the first is the owner.
	members []*modelUser
}

type modelRide struct {
	activity.Evaluation
	id         db.ID
	user       *modelUser
	packID     db.ID
	weekKey    string
	weekEndsAt time.Time
	isHidden   bool
	isEligible bool
}

type modelOwner struct {
	scope string
	id    db.ID
}

func formatWeekKey(local time.Time) string {
	year, number := local.ISOWeek()
	return fmt.Sprintf("%d-W%02d", year, number)
}

func findNextMonday(local time.Time) time.Time {
	year, month, day := local.Date()
	return time.Date(year, month, day+7-(int(local.Weekday())+6)%7, 0, 0, 0, 0, local.Location())
}

func (r *modelRide) isOpen(now time.Time) bool {
	return now.Before(r.weekEndsAt) && r.weekKey >= r.user.firstOpenWeekKey
}

func groupByOwner(rides []*modelRide, isCounted func(*modelRide) bool) map[modelOwner][]*modelRide {
	groups := map[modelOwner][]*modelRide{}
	for _, ride := range rides {
		for _, owner := range []modelOwner{{"individual", ride.user.ID}, {"pack", ride.packID}} {
			if owner.id != 0 && isCounted(ride) {
				groups[owner] = append(groups[owner], ride)
			}
		}
	}
	return groups
}

type modelTotal struct {
	ownerID        db.ID
	traversalCount int
	reachedAtMs    int64
}

// computeWeeklyOwners returns the expected rows of weekly_owners.
func computeWeeklyOwners(rides []*modelRide) []string {
	totalsByContest := map[string][]modelTotal{}
	for owner, ownRides := range groupByOwner(rides, func(ride *modelRide) bool { return ride.isEligible }) {
		totals := map[string]modelTotal{}
		for _, ride := range ownRides {
			for _, visit := range ride.Visits {
				contest := fmt.Sprintf("%s,%s,%d", ride.weekKey, owner.scope, visit.CellID)
				total := totals[contest]
				totals[contest] = modelTotal{owner.id, total.traversalCount + visit.TraversalCount, max(total.reachedAtMs, visit.LastTraversalAt.UnixMilli())}
			}
		}
		for contest, total := range totals {
			totalsByContest[contest] = append(totalsByContest[contest], total)
		}
	}
	var rows []string
	for contest, totals := range totalsByContest {
		best := slices.MinFunc(totals, func(a, b modelTotal) int {
			return cmp.Or(cmp.Compare(b.traversalCount, a.traversalCount), cmp.Compare(a.reachedAtMs, b.reachedAtMs), cmp.Compare(a.ownerID, b.ownerID))
		})
		rows = append(rows, fmt.Sprintf("(%s,%d)", contest, best.ownerID))
	}
	return slices.Sorted(slices.Values(rows))
}

// The model has no home cities, so only the comparison with a rebuild covers that column.
const modelledOwnerStats = "(SELECT scope, owner_id, explored_cell_count, ride_count, distance_m, ring_count FROM owner_stats)"

// computeOwnerStats returns the expected rows of modelledOwnerStats.
func computeOwnerStats(rides []*modelRide) []string {
	var rows []string
	for owner, ownRides := range groupByOwner(rides, func(ride *modelRide) bool { return !ride.isHidden }) {
		isExplored := map[grid.CellID]bool{}
		distanceM, ringCount := 0.0, 0
		for _, ride := range ownRides {
			distanceM, ringCount = distanceM+math.Round(ride.DistanceM), ringCount+len(ride.RingAreasKm2)
			for _, visit := range ride.Visits {
				isExplored[visit.CellID] = true
			}
		}
		rows = append(rows, fmt.Sprintf("(%s,%d,%d,%d,%.0f,%d)", owner.scope, owner.id, len(isExplored), len(ownRides), distanceM, ringCount))
	}
	return slices.Sorted(slices.Values(rows))
}
