package ride_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/paulmach/orb"

	"spokeland/internal/activity"
	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/ride"
)

func TestCopyFromAnotherSourceIsADuplicateWithinTwoMinutesAndFivePercent(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)

	for index, testCase := range []struct {
		startOffset time.Duration
		distanceKm  float64
		expected    activity.Result
	}{
		{2 * time.Minute, 10.45, activity.ResultDuplicate},
		{-2 * time.Minute, 9.55, activity.ResultDuplicate},
		{121 * time.Second, 10, activity.ResultImported},
		{0, 10.6, activity.ResultImported},
		{0, 9.4, activity.ResultImported},
	} {
		start := monday.Add(time.Duration(index) * time.Hour)
		anna.UploadActivity(buildPath(start, orb.Point{0, 0.5}, orb.Point{10, 0.5}))
		copied := buildPath(start.Add(testCase.startOffset), orb.Point{0, 0.5}, orb.Point{testCase.distanceKm, 0.5})
		copied.ExternalID = strconv.Itoa(index)

		apitest.AssertEqual(t, testCase.expected, importFromSource(t, server, anna.ID, db.SourceStrava, copied).Result)
	}
}

func TestSameRideOfAnotherUserIsNoDuplicate(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	server.CreateUser("Ben").UploadRide(monday, twoCells...)

	apitest.AssertEqual(t, activity.ResultImported, anna.UploadActivity(apitest.BuildRide(monday, twoCells...)).Result)
}

func TestRepeatedExternalIDIsADuplicateThatIsNotListedAsSkipped(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	importFromSource(t, server, anna.ID, db.SourceHealth, buildSourceRide("1", monday))

	actual := importFromSource(t, server, anna.ID, db.SourceHealth, buildSourceRide("1", monday.Add(time.Hour)))

	apitest.AssertEqual(t, ride.Outcome{Result: activity.ResultDuplicate}, actual)
	apitest.AssertEqual(t, nil, anna.ListSkippedActivities())
}

func TestActivityWithoutARouteIsImportedOnceItHasOne(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	importFromSource(t, server, anna.ID, db.SourceHealth, activity.Activity{ExternalID: "1", StartedAt: monday})

	actual := importFromSource(t, server, anna.ID, db.SourceHealth, buildSourceRide("1", monday))

	apitest.AssertEqual(t, activity.ResultImported, actual.Result)
	apitest.AssertEqual(t, nil, anna.ListSkippedActivities())
}

func TestNoSyncBringsBackADeletedRide(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	anna.DeleteRide(importFromSource(t, server, anna.ID, db.SourceStrava, buildSourceRide("1", monday)).RideID)

	importFromSource(t, server, anna.ID, db.SourceStrava, buildSourceRide("1", monday.Add(time.Hour)))
	importFromSource(t, server, anna.ID, db.SourceGarmin, buildSourceRide("2", monday))

	apitest.AssertEqual(t, nil, anna.ListRides())
}

func TestUploadingItsFileAgainBringsBackADeletedRide(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)

	for range 2 {
		anna.DeleteRide(anna.UploadRide(monday, twoCells...))
	}

	apitest.AssertEqual(t, activity.ResultImported, anna.UploadActivity(apitest.BuildRide(monday, twoCells...)).Result)
}

func TestImportedDeletedAndFinallySkippedActivitiesAreKnown(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	anna.DeleteRide(importFromSource(t, server, anna.ID, db.SourceStrava, buildSourceRide("deleted", lastWeek)).RideID)
	importFromSource(t, server, anna.ID, db.SourceWahoo, buildSourceRide("other source", monday.Add(time.Hour)))
	for _, delivered := range []activity.Activity{
		buildSourceRide("imported", monday),
		buildSourceRide("future", apitest.WeekEnd),
		{ExternalID: "run", Kind: activity.KindNotCycling},
		{ExternalID: "no route"},
	} {
		importFromSource(t, server, anna.ID, db.SourceStrava, delivered)
	}

	actual, err := server.Rides.FindKnownExternalIDs(t.Context(), anna.ID, db.SourceStrava,
		[]string{"deleted", "other source", "imported", "future", "run", "no route", "new"})

	apitest.RequireNoError(t, err)
	apitest.AssertEqual(t, map[string]bool{"deleted": true, "imported": true, "run": true}, actual)
}
