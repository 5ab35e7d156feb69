package ride_test

import (
	"testing"

	"spokeland/internal/db"
	"spokeland/internal/realtime"
)

func TestEachChangeToARideReachesItsUsersSocket(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)
	socket := anna.OpenSocket()
	var rideID db.ID

	for _, applyChange := range []func(){
		func() { rideID = anna.UploadRide(monday, twoCells...) },
		func() { anna.SetRideHidden(rideID, true) },
		func() { anna.SetRideHidden(rideID, false) },
		func() { anna.DeleteRide(rideID) },
	} {
		socket.DrainTopics()
		applyChange()
		socket.WaitForTopics(realtime.TopicRides, realtime.TopicTerritory)
	}
}
