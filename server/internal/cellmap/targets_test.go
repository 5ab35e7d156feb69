package cellmap_test

import (
	"encoding/xml"
	"slices"
	"strings"
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/grid"
	"spokeland/internal/httpapi/api"
)

// exportWaypoints returns the names of the waypoints in the user's GPX export.
func exportWaypoints(t *testing.T, client apitest.Client) []string {
	t.Helper()
	var document struct {
		Names []string `xml:"wpt>name"`
	}
	file := apitest.Decode[api.TextFile](client.Get("/targets/export?format=gpx"))
	apitest.RequireNoError(t, xml.Unmarshal([]byte(file.Content), &document))
	return document.Names
}

func TestTargetsAreTheSharedCellsThatTwoTraversalsDecide(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	for lead := range 3 {
		dayOffset := time.Duration(4*lead) * time.Hour
		f.ben.UploadHourlyRides(lead+1, monday.Add(dayOffset), listRow(lead)...)
		f.anna.UploadRide(tuesday.Add(dayOffset), listRow(lead)...)
	}
	f.ben.UploadRide(tuesday, listRow(3)...)

	challenger, owner := apitest.Decode[api.Targets](f.anna.Get("/targets")), apitest.Decode[api.Targets](f.ben.Get("/targets"))

	expected := slices.Sorted(slices.Values(slices.Concat(listRow(0), listRow(1))))
	apitest.AssertEqual(t, api.Targets{WeekKey: "2025-W19", ResetsAt: apitest.WeekEnd, WithinReachCellIDs: expected}, challenger)
	apitest.AssertEqual(t, api.Targets{WeekKey: "2025-W19", ResetsAt: apitest.WeekEnd, AtRiskCellIDs: expected}, owner)
}

func TestExportListsTargetsAndTheUnexploredNeighbours(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	f.ben.UploadRide(monday, twoCells[1], twoCells[0])
	f.anna.UploadRide(monday, twoCells...)

	actual := exportWaypoints(t, f.anna)

	apitest.AssertEqual(t, []string{
		"At risk 33U-389-5819",
		"Unexplored 33U-388-5819", "Unexplored 33U-389-5818", "Unexplored 33U-389-5820",
		"Unexplored 33U-390-5818", "Unexplored 33U-390-5820", "Unexplored 33U-391-5819",
		"Within reach 33U-390-5819",
	}, slices.Sorted(slices.Values(actual)))
}

func TestUnexploredNeighboursContinueInTheNextZone(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	westOfGreenwich := grid.FindCell(51.48, -0.0001)
	f.anna.UploadRide(monday, westOfGreenwich.Offset(-2, 0), westOfGreenwich)

	actual := exportWaypoints(t, f.anna)

	apitest.AssertEqual(t, true, slices.ContainsFunc(actual, func(name string) bool { return strings.HasPrefix(name, "Unexplored 31U-") }))
}

func TestExportKeepsTheFiveHundredUnexploredCellsNearestToHome(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	f.anna.UploadRide(monday, apitest.BerlinCell, apitest.BerlinCell.Offset(0, -300))

	actual := exportWaypoints(t, f.anna)

	apitest.AssertEqual(t, 500, len(actual))
	apitest.AssertEqual(t, true, slices.Contains(actual, "Unexplored 33U-390-5819"))
}

func TestExportIsNamedAfterItsWeekAndFormat(t *testing.T) {
	t.Parallel()

	file := apitest.Decode[api.TextFile](createRivals(t).anna.Get("/targets/export?format=kml"))

	apitest.AssertEqual(t, "spokeland-targets-2025-W19.kml", file.Name)
	apitest.AssertEqual(t, "application/vnd.google-earth.kml+xml", file.MimeType)
}
