package source_test

import (
	"net/http"
	"testing"
	"time"

	"spokeland/internal/activity"
	"spokeland/internal/apitest"
)

func TestLinkingImportsEveryPageOfTheLast28Days(t *testing.T) {
	t.Parallel()
	runForEach(t, listingProtocols, func(_ *testing.T, f *fixture) {
		for title, age := range map[string]time.Duration{"A": day, "B": 2 * day, "C": 9 * day, "D": 20 * day, "E": 27 * day, "Too old": 29 * day} {
			f.addRide(title, age)
		}

		f.linkSource()

		f.assertRides("A", "B", "C", "D", "E")
	})
}

func TestEmptyPageEndsTheListing(t *testing.T) {
	t.Parallel()
	runForEach(t, listingProtocols, func(t *testing.T, f *fixture) {
		f.linkSource()

		apitest.AssertEqual(t, 1, len(f.listRequests(f.listingRoute)))
	})
}

func TestLinkReportsTheCountsOfItsLastSync(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.addRide("Earlier", 3*day)
	f.linkSource()
	f.addRide("First", 2*day)
	f.addRide("Second", day)
	f.addRide("Run", time.Hour, setKind(activity.KindNotCycling))

	link := f.syncSource()

	apitest.AssertEqual(t, []int{2, 1}, []int{link.ImportedCount, link.SkippedCount})
}

func TestRideUploadedAfterANewerOneIsImported(t *testing.T) {
	t.Parallel()
	runForEach(t, listingProtocols, func(_ *testing.T, f *fixture) {
		f.addRide("Newer", time.Hour)
		f.linkSource()
		f.addRide("Older", 10*day)

		f.syncSource()

		f.assertRides("Newer", "Older")
	})
}

func TestListingAfterALongPauseReachesBackToTheLastOne(t *testing.T) {
	t.Parallel()
	runForEach(t, listingProtocols, func(_ *testing.T, f *fixture) {
		f.linkSource()
		f.server.Clock.Advance(50 * day)
		f.addRide("During the pause", 45*day)

		f.syncSource()

		f.assertRides("During the pause")
	})
}

func TestListingDeletesARideThatWasDeletedAtItsSource(t *testing.T) {
	t.Parallel()
	runForEach(t, listingProtocols, func(_ *testing.T, f *fixture) {
		f.addRide("Deleted", day)
		f.linkSource()
		f.deleteActivities()
		f.addRide("Kept", time.Hour)

		f.syncSource()

		f.assertRides("Kept")
	})
}

func TestRideMissingFromOneListingIsKept(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.addRide("Ride", day)
	f.linkSource()
	f.overrideRoute(f.listingRoute, respondWith(http.StatusOK, []object{}))

	f.syncSource()

	f.assertRides("Ride")
}

func TestRidesOfAnEarlierLinkAreNotTakenAsDeleted(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.addRide("From another account", day)
	f.linkSource()
	f.unlinkSource("")
	f.runDelayedJobs()
	f.deleteActivities()

	f.linkSource()

	f.assertRides("From another account")
}

func TestRideDeletedInTheAppIsNotImportedAgain(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(_ *testing.T, f *fixture) {
		f.linkSource()
		deleted := f.importRide("Ride", day)
		f.user.DeleteRide(f.user.ListRides()[0].ID)

		f.announceActivity(deleted)
		f.syncSource()

		f.assertRides()
	})
}

func TestRequestsSoonAfterASyncCoalesceIntoOneLaterListing(t *testing.T) {
	t.Parallel()
	f := createFixture(t, wahooProtocol)
	f.linkSource()
	f.addRide("Ride", time.Hour)

	for range 5 {
		f.user.RequestSync(f.source).RequireSuccess()
	}
	f.waitForSync()
	apitest.AssertEqual(t, 1, len(f.listRequests(f.listingRoute)))

	f.runDelayedJobs()
	apitest.AssertEqual(t, 2, len(f.listRequests(f.listingRoute)))
	f.assertRides("Ride")
}
