package fake

import (
	"fmt"
	"math"
	"math/rand/v2"
	"slices"
	"strconv"
	"time"

	"github.com/paulmach/orb"

	"spokeland/internal/activity"
	"spokeland/internal/activity/activitytest"
	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/user"
	"spokeland/internal/week"
)

// Fixture names a fixed route. All lie just north of the demo city's rides.
type Fixture string

// The fixtures.
const (
	// FixtureFiveCells is 12 km long and crosses 5 cells once each.
	FixtureFiveCells Fixture = "five_cells"
	// FixtureRing ends 150 m from its start and encloses 4 km², with 3 cells that it does not cross.
	FixtureRing Fixture = "ring"
	// FixtureContested is one traversal of one cell.
	FixtureContested Fixture = "contested"
)

const (
	fixtureZone     = grid.Zone(33)
	fixtureSpeedKmh = 24
	// startInterval keeps repeated rides from being duplicates of each other.
	startInterval = 3 * time.Minute
	maxFixtureAge = 3 * time.Hour
)

type route struct {
	title string
	// waypointsKm are eastings and northings.
	waypointsKm []orb.Point
}

var routes = map[Fixture]route{
	FixtureFiveCells: {"Five squares", buildZigzag()},
	FixtureRing: {"Ring ride", []orb.Point{
		{391.575, 5834.875}, {393.1, 5834.875}, {393.1, 5836.125}, {389.9, 5836.125}, {389.9, 5834.875}, {391.425, 5834.875},
	}},
	FixtureContested: {"Contested square", []orb.Point{{395.15, 5832.3}, {395.85, 5832.7}}},
}

type fixtureKey struct {
	userID  db.ID
	fixture Fixture
	weekKey week.Key
}

func buildZigzag() []orb.Point {
	const legCount, legLengthKm, legWidthKm = 16, 0.75, 0.3
	legHeightKm := math.Sqrt(legLengthKm*legLengthKm - legWidthKm*legWidthKm)
	var waypoints []orb.Point
	for index := range legCount + 1 {
		waypoints = append(waypoints, orb.Point{389.15 + float64(index)*legWidthKm, 5832.15 + float64(index%2)*legHeightKm})
	}
	return waypoints
}

// QueueRide adds a ride of the user's current week to their account, and returns it. It is a ride that another source
// already has if there is one, and otherwise a new one.
func (s *Sources) QueueRide(viewer user.User, name db.Source, fixture Fixture, now time.Time) (queued activity.Activity, err error) {
	fixtureRoute, ok := routes[fixture]
	if !ok {
		return queued, fmt.Errorf("unknown fixture %q: expected %s, %s or %s", fixture, FixtureFiveCells, FixtureRing, FixtureContested)
	}
	currentWeek := viewer.GetCurrentWeek(now)
	key := fixtureKey{viewer.ID, fixture, currentWeek.Key}
	s.useAccount(name, viewer.ID.String(), func(stored *account) {
		index := slices.IndexFunc(s.fixtureRides[key], stored.lacksRide)
		if index < 0 {
			index = len(s.fixtureRides[key])
			// The start grows with now, also early on Monday, so that whoever queues first wins a tie.
			age := min(maxFixtureAge, now.Sub(currentWeek.StartsAt)/2)
			s.fixtureRides[key] = append(s.fixtureRides[key], fixtureRoute.buildRide(now.Add(time.Duration(index)*startInterval-age)))
		}
		queued = s.fixtureRides[key][index]
		stored.activities = append(stored.activities, queued)
	})
	return queued, nil
}

func (a *account) lacksRide(ride activity.Activity) bool {
	return !slices.ContainsFunc(a.activities, func(stored activity.Activity) bool { return stored.ExternalID == ride.ExternalID })
}

func (r route) buildRide(startedAt time.Time) activity.Activity {
	waypoints := make([]orb.Point, len(r.waypointsKm))
	for index, waypoint := range r.waypointsKm {
		lat, lon := fixtureZone.Unproject(orb.Point{waypoint.X() * grid.CellSizeM, waypoint.Y() * grid.CellSizeM})
		waypoints[index] = orb.Point{lon, lat}
	}
	return activity.Activity{
		// A counter would repeat, after a restart, the IDs of rides that the database still has.
		ExternalID: strconv.FormatInt(rand.Int64(), 10),
		Title:      r.title,
		StartedAt:  startedAt,
		Points:     activitytest.BuildTrack(startedAt, fixtureSpeedKmh, waypoints...),
	}
}
