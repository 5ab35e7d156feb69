package ride_test

import (
	"strings"
	"testing"
	"time"

	"github.com/paulmach/orb"

	"spokeland/internal/activity"
	"spokeland/internal/activity/activitytest"
	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/ride"
)

var (
	// monday is 08:00 in Berlin on the first day of the tests' week.
	monday   = time.Date(2025, time.May, 5, 6, 0, 0, 0, time.UTC)
	weekEnd  = time.Date(2025, time.May, 11, 22, 0, 0, 0, time.UTC)
	lastWeek = monday.AddDate(0, 0, -7)
	twoCells = apitest.ListRowCells(apitest.BerlinCell, 2)
)

type ownedCells = map[db.ID][]grid.CellID

func createServerAndUser(t *testing.T) (*apitest.Server, apitest.Client) {
	t.Helper()
	server := apitest.NewServer(t)
	return server, server.CreateUser("Anna")
}

// buildPath returns a ride through positions given in km east and north of the south-west corner of BerlinCell.
func buildPath(start time.Time, positionsKm ...orb.Point) activity.Activity {
	waypoints := make([]orb.Point, len(positionsKm))
	for index, position := range positionsKm {
		lat, lon := apitest.BerlinCell.Zone().Unproject(orb.Point{(389 + position.X()) * 1000, (5819 + position.Y()) * 1000})
		waypoints[index] = orb.Point{lon, lat}
	}
	return activity.Activity{StartedAt: start, Points: activitytest.BuildTrack(start, apitest.RideSpeedKmh, waypoints...)}
}

func buildSourceRide(externalID string, start time.Time) activity.Activity {
	source := apitest.BuildRide(start, twoCells...)
	source.ExternalID = externalID
	return source
}

func importFromSource(t *testing.T, server *apitest.Server, userID db.ID, source db.Source, delivered activity.Activity) ride.Outcome {
	t.Helper()
	outcome, err := server.Rides.Import(t.Context(), ride.Origin{UserID: userID, Source: source, ReceivedAt: server.Clock.Now()}, delivered)
	apitest.RequireNoError(t, err)
	return outcome
}

func TestCheck3SyncedRideOwnsExactlyItsFiveCells(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	var zigzag []orb.Point
	for index := range 15 {
		zigzag = append(zigzag, orb.Point{0.25 + 0.32*float64(index), 0.1 + 0.8*float64(index%2)})
	}

	outcome := importFromSource(t, server, anna.ID, db.SourceStrava, buildPath(monday, zigzag...))

	expected := apitest.ListRowCells(apitest.BerlinCell, 5)
	actual := anna.GetRide(outcome.RideID).Ride
	apitest.AssertEqual(t, 12, actual.DistanceM/1000)
	apitest.AssertEqual(t, expected, actual.CrossedCellIDs)
	apitest.AssertEqual(t, ownedCells{anna.ID: expected}, anna.GetOwnedCells(""))
	apitest.AssertEqual(t, apitest.DefaultColor, anna.GetCellMap("").Owners[0].Color.MustGet())
}

func TestCheck6LoopEndingNearItsStartClaimsTheEnclosedCell(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)
	loop := buildPath(monday, orb.Point{0.5, 0.5}, orb.Point{2.5, 0.5}, orb.Point{2.5, 2.5}, orb.Point{0.5, 2.5}, orb.Point{0.5, 0.65})

	detail := anna.GetRide(*anna.UploadActivity(loop).RideID)

	enclosed := apitest.BerlinCell.Offset(1, 1)
	apitest.AssertEqual(t, []grid.CellID{enclosed}, detail.Ride.RingCellIDs)
	apitest.AssertEqual(t, api.CellVisit{CellID: enclosed, TraversalCount: 1, ViaRing: true}, detail.Visits[4])
	apitest.AssertEqual(t, 1, len(detail.RingAreasKm2))
	apitest.AssertEqual(t, 1, anna.GetProfile().Stats.Rings)
}

func TestDetailGivesTheDistanceByWhichALoopStayedOpen(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)
	loop := buildPath(monday, orb.Point{0.5, 0.5}, orb.Point{2.5, 0.5}, orb.Point{2.5, 2.5}, orb.Point{0.5, 2.5}, orb.Point{0.5, 0.9})

	detail := anna.GetRide(*anna.UploadActivity(loop).RideID)

	apitest.AssertEqual(t, new(400), detail.ClosingDistanceM)
}

func TestDetailGivesTheAreaOfAnOversizedLoop(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)

	detail := anna.GetRide(*anna.UploadActivity(apitest.BuildLoopRide(monday, apitest.BerlinCell, 11, 11)).RideID)

	apitest.AssertEqual(t, 121, int(*detail.OversizedAreaKm2+0.5))
}

func TestUntitledRideIsNamedByItsStartInTheHomeCity(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)

	for offset, expected := range map[time.Duration]string{
		0:              "Monday morning ride",
		4 * time.Hour:  "Monday afternoon ride",
		10 * time.Hour: "Monday evening ride",
		17 * time.Hour: "Tuesday night ride",
	} {
		apitest.AssertEqual(t, expected, anna.GetRide(anna.UploadRide(monday.Add(offset), twoCells...)).Ride.Title)
	}
}

func TestTitleAndDeviceNameAreStoredAsBoundedValidText(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	delivered := buildSourceRide("1", monday)
	delivered.Title, delivered.DeviceName = "Caf\xe9\x00ride '; --", strings.Repeat("ü", 5000)

	actual := anna.GetRide(importFromSource(t, server, anna.ID, db.SourceWahoo, delivered).RideID).Ride

	apitest.AssertEqual(t, "Caf\uFFFD ride '; --", actual.Title)
	apitest.AssertEqual(t, strings.Repeat("ü", 200), *actual.DeviceName)
}

func TestStravaRideLinksToItsPage(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)

	importFromSource(t, server, anna.ID, db.SourceStrava, buildSourceRide("1234", monday))

	apitest.AssertEqual(t, new("https://www.strava.com/activities/1234"), anna.ListRides()[0].SourceURL)
}

func TestRideRecordsItsNewAndTakenCells(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	server.CreateUser("Ben").UploadRide(monday, apitest.ListRowCells(apitest.BerlinCell, 3)...)
	anna.UploadRide(lastWeek, twoCells...)

	actual := anna.GetRide(anna.UploadRide(monday.Add(time.Hour), apitest.ListRowCells(apitest.BerlinCell, 5)...)).Ride

	apitest.AssertEqual(t, 3, actual.NewCellCount)
	apitest.AssertEqual(t, 2, actual.TakenCellCount)
}
