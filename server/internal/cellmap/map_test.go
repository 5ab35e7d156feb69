package cellmap_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/grid"
	"spokeland/internal/httpapi/api"
)

func TestResetEmptiesTheWeeklyMapAndKeepsTheExploredCells(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	f.anna.UploadRide(monday, twoCells...)
	f.Clock.Set(apitest.WeekEnd.Add(-10 * time.Minute))
	apitest.AssertEqual(t, apitest.OwnedCells{f.anna.ID: twoCells}, f.anna.GetOwnedCells(""))

	f.Clock.Set(apitest.WeekEnd)

	apitest.AssertEqual(t, api.CellMap{WeekKey: "2025-W20", ResetsAt: apitest.WeekEnd.AddDate(0, 0, 7)}, f.anna.GetCellMap(""))
	apitest.AssertEqual(t, twoCells, f.anna.GetCellMap("week=all").VisitedCellIDs)
}

func TestMapListsVisitedCellsThatAnotherUserOwns(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	f.ben.UploadRide(monday, twoCells...)
	f.anna.UploadRide(tuesday, twoCells...)

	apitest.AssertEqual(t, twoCells, f.anna.GetCellMap("").VisitedCellIDs)
	apitest.AssertEqual(t, apitest.OwnedCells{f.ben.ID: twoCells}, f.anna.GetOwnedCells("week=2025-W19"))
}

func TestDefaultMapCoversFiftyKilometresAndTheViewersOwnCells(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	f.ben.UploadRide(monday, listRow(45)...)
	f.ben.UploadRide(tuesday, listRow(55)...)
	f.anna.UploadRide(monday, listRow(200)...)

	apitest.AssertEqual(t, apitest.OwnedCells{f.ben.ID: listRow(45), f.anna.ID: listRow(200)}, f.anna.GetOwnedCells(""))
}

func TestCityParameterSelectsAnotherCity(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	sydneyCells := apitest.ListRowCells(grid.FindCell(-33.87, 151.2), 2)
	f.ben.UploadRide(monday, twoCells...)
	f.ben.UploadRide(tuesday, sydneyCells...)

	apitest.AssertEqual(t, apitest.OwnedCells{f.ben.ID: sydneyCells}, f.anna.GetOwnedCells("city="+apitest.SydneyID.String()))
}

func TestBoundingBoxClipsEveryKindOfMap(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	f.anna.UploadRide(monday, twoCells...)
	f.anna.UploadRide(tuesday, listRow(20)...)
	const box = "bbox=13.3,52.5,13.5,52.55"
	expected := apitest.OwnedCells{f.anna.ID: twoCells}

	apitest.AssertEqual(t, expected, f.anna.GetOwnedCells(box))
	apitest.AssertEqual(t, twoCells, f.anna.GetCellMap(box+"&week=all").VisitedCellIDs)
	f.Clock.Set(apitest.WeekEnd)
	apitest.AssertEqual(t, expected, f.anna.GetOwnedCells(box+"&week=2025-W19"))
}

func TestBoundingBoxMaySpanTheAntimeridian(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	rideID := f.ben.UploadRide(monday, grid.FindCell(-16.8, 179.98), grid.FindCell(-16.8, -179.98))

	actual := f.anna.GetOwnedCells("bbox=179.9,-16.9,-179.9,-16.7")

	apitest.AssertEqual(t, apitest.OwnedCells{f.ben.ID: f.ben.GetRide(rideID).Ride.CrossedCellIDs}, actual)
}

func TestInvalidMapParameterIsRefusedByName(t *testing.T) {
	t.Parallel()
	f := createRivals(t)

	for query, expected := range map[string]apperror.Code{
		"bbox=10,50,20,51":     apperror.LimitExceeded,
		"bbox=-180,-90,180,90": apperror.LimitExceeded,
		"bbox=13,53,14,52":     apperror.InvalidRequest,
		"bbox=13,52,181,53":    apperror.InvalidRequest,
		"bbox=NaN,52,14,53":    apperror.InvalidRequest,
		"bbox=13,52,14":        apperror.InvalidRequest,
		"week=2025-W54":        apperror.InvalidRequest,
		"city=1":               apperror.InvalidRequest,
		"scope=everyone":       apperror.InvalidRequest,
	} {
		parameter, _, _ := strings.Cut(query, "=")
		apitest.AssertEqual(t, &parameter, f.anna.Get("/cells?"+query).RequireError(expected).Field)
	}
}

func TestCellStaysEnclosedUntilAVisibleRideCrossesIt(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	enclosed := []grid.CellID{apitest.BerlinCell.Offset(1, 1)}
	f.anna.UploadActivity(apitest.BuildLoopRide(monday, apitest.BerlinCell, 2, 2))

	crossingID := f.anna.UploadRide(tuesday, listRow(1)...)
	apitest.AssertEqual(t, nil, f.anna.GetCellMap("week=all").EnclosedCellIDs)

	f.anna.SetRideHidden(crossingID, true)
	apitest.AssertEqual(t, enclosed, f.anna.GetCellMap("week=all").EnclosedCellIDs)
}

func TestMapIsNotSentAgainUntilItChanges(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	f.anna.UploadRide(monday, twoCells...)
	cachingClient := f.anna.WithHeader("If-None-Match", f.anna.Get("/cells").Header.Get("ETag"))

	apitest.AssertEqual(t, http.StatusNotModified, cachingClient.Get("/cells").StatusCode)
	f.ben.UploadRide(monday, listRow(1)...)
	apitest.AssertEqual(t, http.StatusOK, cachingClient.Get("/cells").StatusCode)
}

func TestExplorerStatsCountOnlyCrossedCells(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	f.anna.UploadActivity(apitest.BuildLoopRide(monday, apitest.BerlinCell, 2, 2))
	expected := api.ExplorerStats{MaxSquareSide: 1, MaxSquareSouthWestCellID: &apitest.BerlinCell}
	apitest.AssertEqual(t, expected, apitest.Decode[api.ExplorerStats](f.anna.Get("/me/explorer")))

	f.anna.UploadRide(tuesday, listRow(1)...)

	expected.MaxSquareSide, expected.MaxClusterCellIDs = 3, []grid.CellID{apitest.BerlinCell.Offset(1, 1)}
	apitest.AssertEqual(t, expected, apitest.Decode[api.ExplorerStats](f.anna.Get("/me/explorer")))
}
