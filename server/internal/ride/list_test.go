package ride_test

import (
	"bytes"
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
)

func getUnseenRides(client apitest.Client) api.UnseenRides {
	return apitest.Decode[api.UnseenRides](client.Get("/me/unseen-rides"))
}

func TestRidesArePagedLatestStartFirst(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)
	shortID := anna.UploadRide(monday, twoCells...)
	earliestID := anna.UploadRide(lastWeek, twoCells...)
	longID := anna.UploadRide(monday, apitest.ListRowCells(apitest.BerlinCell, 5)...)

	first := apitest.Decode[api.RidePage](anna.Get("/rides?limit=1"))
	second := apitest.Decode[api.RidePage](anna.Get("/rides?limit=2&cursor=" + *first.NextCursor))

	apitest.AssertEqual(t, []db.ID{longID, shortID, earliestID}, listRideIDs(append(first.Items, second.Items...)))
	apitest.AssertEqual(t, nil, second.NextCursor)
}

func TestAnotherUsersRideCannotBeReadEditedOrDeleted(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	path := "/rides/" + server.CreateUser("Ben").UploadRide(monday, twoCells...).String()

	anna.Get(path).RequireError(apperror.NotFound)
	anna.Patch(path, api.RideUpdate{Hidden: new(true)}).RequireError(apperror.NotFound)
	anna.Delete(path).RequireError(apperror.NotFound)
	apitest.AssertEqual(t, nil, anna.ListRides())
}

func TestTrackHasOnePolylineForEachSegment(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)
	paused := apitest.BuildRide(monday, twoCells...)
	resumed := apitest.BuildRide(monday.Add(time.Hour), apitest.ListRowCells(apitest.BerlinCell.Offset(0, 5), 2)...)
	paused.Points = append(paused.Points, resumed.Points...)

	detail := anna.GetRide(*anna.UploadActivity(paused).RideID)

	apitest.AssertEqual(t, 2, len(detail.Polylines))
	apitest.AssertEqual(t, 2, len(detail.Ride.PreviewPolylines))
}

func TestUnseenRidesSumUpWhatWasImportedAfterTheLastSeenOne(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)
	anna.UpdateProfile(api.ProfileUpdate{LastSeenRideID: new(anna.UploadRide(monday, twoCells...))})
	loopID := *anna.UploadActivity(apitest.BuildLoopRide(monday.Add(time.Hour), apitest.BerlinCell, 2, 2)).RideID
	lateID := anna.UploadRide(lastWeek, apitest.BerlinCell, apitest.BerlinCell.Offset(-1, 0))

	actual := getUnseenRides(anna)

	apitest.AssertEqual(t, []db.ID{loopID, lateID}, listRideIDs(actual.LatestRides))
	apitest.AssertEqual(t, api.UnseenRides{
		LastRideID: &lateID, RideCount: 2, DistanceM: 9002, NewCellCount: 8, TakenCellCount: 7, RingCellCount: 1,
		ReachedLevel: new(2), LatestRides: actual.LatestRides,
	}, actual)
}

func TestUnseenRidesListAtMostFiveAndNoUnchangedLevel(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)
	anna.UploadHourlyRides(6, monday, twoCells...)

	actual := getUnseenRides(anna)

	apitest.AssertEqual(t, listRideIDs(anna.ListRides()[:5]), listRideIDs(actual.LatestRides))
	apitest.AssertEqual(t, nil, actual.ReachedLevel)
}

func TestWeeksArePagedWithoutGapsBackToTheFirstRide(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	anna.UploadRide(monday.AddDate(0, 0, -14), twoCells...)
	anna.UploadHourlyRides(2, monday, twoCells...)
	anna.SetRideHidden(anna.UploadRide(apitest.StartTime, twoCells...), true)
	server.Clock.Set(apitest.WeekEnd)

	first := apitest.Decode[api.WeekPage](anna.Get("/me/weeks?limit=2"))
	second := apitest.Decode[api.WeekPage](anna.Get("/me/weeks?limit=2&cursor=" + *first.NextCursor))

	apitest.AssertEqual(t, []api.WeekSummary{
		{WeekKey: "2025-W20"},
		{WeekKey: "2025-W19", OwnedCellCount: 2, RideCount: 2, DistanceM: 2000},
		{WeekKey: "2025-W18"},
		{WeekKey: "2025-W17", RideCount: 1, DistanceM: 1000},
	}, append(first.Items, second.Items...))
	apitest.AssertEqual(t, nil, second.NextCursor)
}

func TestUserWithoutRidesHasOnlyTheCurrentWeek(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)

	actual := apitest.Decode[api.WeekPage](anna.Get("/me/weeks"))

	apitest.AssertEqual(t, api.WeekPage{Items: []api.WeekSummary{{WeekKey: "2025-W19"}}}, actual)
}

func TestNoListIsEncodedAsNull(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	ben := server.CreateUser("Ben")
	responses := []apitest.Response{ben.Get("/rides/" + ben.UploadRide(lastWeek, twoCells...).String())}
	for _, path := range []string{
		"/rides", "/me/unseen-rides", "/me/explorer", "/skipped-activities", "/archive-imports", "/cells", "/cells?week=all", "/targets",
	} {
		responses = append(responses, anna.Get(path))
	}

	for _, response := range responses {
		response.RequireSuccess()
		if bytes.Contains(response.Body, []byte("null")) {
			t.Errorf("expected no null, actual body %s", response.Body)
		}
	}
}
