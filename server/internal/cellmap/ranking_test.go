package cellmap_test

import (
	"cmp"
	"fmt"
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/httpapi/api"
)

func formatEntries(ranking api.CellRanking) []string {
	var entries []string
	for _, entry := range ranking.TopEntries {
		name := *cmp.Or(entry.DisplayName, new(""))
		entries = append(entries, fmt.Sprintf("%s: %d", cmp.Or(name, "anonymized"), entry.TraversalCount))
	}
	return entries
}

func TestTieGoesToWhoeverReachedTheTotalFirstOnTheRoad(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	f.ben.UploadHourlyRides(2, monday, twoCells...)
	f.ben.UploadRide(apitest.StartTime, twoCells...)
	f.anna.UploadHourlyRides(3, tuesday, twoCells...)

	ranking := f.ben.GetCellRanking(apitest.BerlinCell)

	apitest.AssertEqual(t, f.anna.ID, *ranking.Owner.ID)
	apitest.AssertEqual(t, []string{"Anna: 3", "Ben: 3"}, formatEntries(ranking))
	apitest.AssertEqual(t, apitest.OwnedCells{f.anna.ID: twoCells}, f.ben.GetOwnedCells(""))
}

func TestTieAtTheSameInstantGoesToTheLowerID(t *testing.T) {
	t.Parallel()
	f := createRivals(t)

	f.ben.UploadRide(monday, twoCells...)
	f.anna.UploadRide(monday, twoCells...)

	apitest.AssertEqual(t, []string{"Anna: 1", "Ben: 1"}, formatEntries(f.ben.GetCellRanking(apitest.BerlinCell)))
	apitest.AssertEqual(t, apitest.OwnedCells{f.anna.ID: twoCells}, f.ben.GetOwnedCells(""))
}

func TestRankingListsTheTopThreeAndTheViewersOwnTotal(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	for index, client := range []apitest.Client{f.anna, f.ben, f.CreateUser("Cleo"), f.CreateUser("Dev")} {
		client.UploadHourlyRides(index+1, monday, twoCells...)
	}

	ranking := f.anna.GetCellRanking(apitest.BerlinCell)

	apitest.AssertEqual(t, []string{"Dev: 4", "Cleo: 3", "Ben: 2"}, formatEntries(ranking))
	apitest.AssertEqual(t, 1, ranking.ViewerTraversalCount)
}

func TestRequiredTraversalsCountDownToZeroAtOwnership(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	f.ben.UploadHourlyRides(2, monday, twoCells...)

	for index, expected := range []int{3, 2, 1, 0} {
		apitest.AssertEqual(t, expected, f.anna.GetCellRanking(apitest.BerlinCell).RequiredTraversalCount)
		f.anna.UploadRide(tuesday.Add(time.Duration(index)*time.Hour), twoCells...)
	}
}

func TestUnriddenCellHasNoOwnerAndRequiresOneTraversal(t *testing.T) {
	t.Parallel()
	f := createRivals(t)

	ranking := f.anna.GetCellRanking(apitest.BerlinCell)

	apitest.AssertEqual(t, nil, ranking.Owner)
	apitest.AssertEqual(t, 1, ranking.RequiredTraversalCount)
}

func TestRankingOfAMalformedCellIDIsRefused(t *testing.T) {
	t.Parallel()

	createRivals(t).anna.Get("/cells/33U-389").RequireError(apperror.InvalidRequest)
}

func TestRankingsAreRateLimitedForEachViewer(t *testing.T) {
	t.Parallel()
	f := createRivals(t, apitest.WithStoppedClock)
	for range 120 {
		f.anna.GetCellRanking(apitest.BerlinCell)
	}

	f.anna.Get("/cells/33U-389-5819").RequireError(apperror.RateLimited)
	f.ben.Get("/cells/33U-389-5819").RequireSuccess()
}
