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
