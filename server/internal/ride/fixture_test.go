package ride_test

import (
	"testing"
	"time"

	"github.com/paulmach/orb"

	"spokeland/internal/activity"
	"spokeland/internal/activity/activitytest"
	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/ride"
)

var (
	monday   = apitest.MondayMorning
	lastWeek = monday.AddDate(0, 0, -7)
	twoCells = apitest.TwoCells
)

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

func listRideIDs(rides []api.Ride) []db.ID {
	rideIDs := make([]db.ID, len(rides))
	for index, listed := range rides {
		rideIDs[index] = listed.ID
	}
	return rideIDs
}

// packRide is a server on which one user has one ride in their default pack.
type packRide struct {
	*apitest.Server
	user   apitest.Client
	pack   api.Pack
	rideID db.ID
}

func createPackRide(t *testing.T) packRide {
	t.Helper()
	server, anna := createServerAndUser(t)
	pack := anna.CreatePack("Commuters")
	anna.SetDefaultPack(pack.ID)
	return packRide{Server: server, user: anna, pack: pack, rideID: anna.UploadRide(monday, twoCells...)}
}
