package ride_test

import (
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
)

func TestHiddenRideIsExcludedFromAllScores(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	ben := server.CreateUser("Ben")
	ben.UploadRide(monday.Add(time.Hour), twoCells...)

	anna.SetRideHidden(anna.UploadRide(monday, twoCells...), true)

	apitest.AssertEqual(t, apitest.OwnedCells{ben.ID: twoCells}, anna.GetOwnedCells(""))
	apitest.AssertEqual(t, api.Stats{}, anna.GetProfile().Stats)
}

func TestUnhiddenRideWinsItsCellsBack(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	rideID := anna.UploadRide(monday, twoCells...)
	anna.SetRideHidden(rideID, true)
	server.CreateUser("Ben").UploadRide(monday.Add(time.Hour), twoCells...)

	anna.SetRideHidden(rideID, false)

	apitest.AssertEqual(t, apitest.OwnedCells{anna.ID: twoCells}, anna.GetOwnedCells(""))
}

func TestHidingAfterTheWeekChangesOnlyAllTimeScores(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	rideID := anna.UploadRide(monday, twoCells...)
	server.Clock.Set(apitest.WeekEnd)

	anna.SetRideHidden(rideID, true)

	apitest.AssertEqual(t, apitest.OwnedCells{anna.ID: twoCells}, anna.GetOwnedCells("week=2025-W19"))
	apitest.AssertEqual(t, api.Stats{}, anna.GetProfile().Stats)
}

func TestUnhidingAfterTheWeekChangesOnlyAllTimeScores(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	rideID := anna.UploadRide(monday, twoCells...)
	anna.SetRideHidden(rideID, true)
	server.Clock.Set(apitest.WeekEnd)

	anna.SetRideHidden(rideID, false)

	apitest.AssertEqual(t, nil, anna.GetOwnedCells("week=2025-W19"))
	apitest.AssertEqual(t, 2, anna.GetProfile().Stats.DistinctCells)
}

func TestRideThatIsPrivateAtItsSourceIsImportedHidden(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	delivered := buildSourceRide("1", monday)
	delivered.IsPrivate = true

	actual := anna.GetRide(importFromSource(t, server, anna.ID, db.SourceStrava, delivered).RideID).Ride

	apitest.AssertEqual(t, true, actual.Hidden && actual.IsPrivateAtSource)
	apitest.AssertEqual(t, nil, anna.GetOwnedCells(""))
}

func TestOnlyTheChangeToPrivateAtTheSourceHidesARide(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	rideID := importFromSource(t, server, anna.ID, db.SourceStrava, buildSourceRide("1", monday)).RideID
	isHiddenAfterUpdate := func(isPrivate bool) bool {
		apitest.RequireNoError(t, server.Rides.SetPrivateAtSource(t.Context(), anna.ID, db.SourceStrava, "1", isPrivate))
		return anna.GetRide(rideID).Ride.Hidden
	}

	apitest.AssertEqual(t, false, isHiddenAfterUpdate(false))
	apitest.AssertEqual(t, true, isHiddenAfterUpdate(true))
	anna.SetRideHidden(rideID, false)
	apitest.AssertEqual(t, false, isHiddenAfterUpdate(true))
}
