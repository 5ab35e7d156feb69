package ride_test

import (
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
)

func getUnseenRides(client apitest.Client) api.UnseenRides {
	return apitest.Decode[api.UnseenRides](client.Get("/me/unseen-rides"))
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

func TestUnseenRidesListTheLatestFive(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)

	anna.UploadHourlyRides(6, monday, twoCells...)

	apitest.AssertEqual(t, listRideIDs(anna.ListRides()[:5]), listRideIDs(getUnseenRides(anna).LatestRides))
}

func TestUnseenRidesOmitAnUnchangedLevel(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)

	anna.UploadRide(monday, twoCells...)

	apitest.AssertEqual(t, nil, getUnseenRides(anna).ReachedLevel)
}
