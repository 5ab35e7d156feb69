package ride_test

import (
	"strings"
	"testing"
	"time"

	"github.com/paulmach/orb"

	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/httpapi/api"
)

func TestSyncedRideOwnsExactlyItsFiveCells(t *testing.T) {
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
	apitest.AssertEqual(t, apitest.OwnedCells{anna.ID: expected}, anna.GetOwnedCells(""))
	apitest.AssertEqual(t, apitest.DefaultColor, *anna.GetCellMap("").Owners[0].Color)
}

func TestLoopEndingNearItsStartClaimsTheEnclosedCell(t *testing.T) {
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
