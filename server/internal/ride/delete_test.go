package ride_test

import (
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
)

func TestDeletingARideRemovesItFromAllScores(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)

	anna.DeleteRide(anna.UploadRide(monday, twoCells...))

	apitest.AssertEqual(t, api.Stats{}, anna.GetProfile().Stats)
	apitest.AssertEqual(t, nil, anna.GetOwnedCells(""))
	apitest.AssertEqual(t, nil, anna.GetCellMap("week=all").VisitedCellIDs)
}

func TestDeletingARideOfAPastWeekPassesItsCellsOn(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	ben := server.CreateUser("Ben")
	rideID := anna.UploadRide(monday, twoCells...)
	ben.UploadRide(monday.Add(time.Hour), twoCells...)
	server.Clock.Set(apitest.WeekEnd)

	anna.DeleteRide(rideID)

	apitest.AssertEqual(t, apitest.OwnedCells{ben.ID: twoCells}, ben.GetOwnedCells("week=2025-W19"))
}

func TestDeleteByExternalIDDeletesOnlyThatRide(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	importFromSource(t, server, anna.ID, db.SourceStrava, buildSourceRide("1", monday))
	kept := importFromSource(t, server, anna.ID, db.SourceWahoo, buildSourceRide("1", lastWeek))

	for _, externalID := range []string{"1", "unknown"} {
		apitest.RequireNoError(t, server.Rides.DeleteByExternalID(t.Context(), anna.ID, db.SourceStrava, externalID))
	}

	apitest.AssertEqual(t, []db.ID{kept.RideID}, listRideIDs(anna.ListRides()))
}

func TestRidesDeletedWithTheirSourceCanBeImportedAgain(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	uploadedID := anna.UploadRide(lastWeek, twoCells...)
	importFromSource(t, server, anna.ID, db.SourceStrava, buildSourceRide("1", monday))

	apitest.RequireNoError(t, server.Rides.DeleteSourceRides(t.Context(), anna.ID, db.SourceStrava))

	imported := importFromSource(t, server, anna.ID, db.SourceStrava, buildSourceRide("1", monday))
	apitest.AssertEqual(t, []db.ID{imported.RideID, uploadedID}, listRideIDs(anna.ListRides()))
}

func TestDuplicateIsNoLongerKnownOnceItsOriginalWasDeletedWithItsSource(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	importFromSource(t, server, anna.ID, db.SourceStrava, buildSourceRide("1", monday))
	importFromSource(t, server, anna.ID, db.SourceWahoo, buildSourceRide("2", monday))

	apitest.RequireNoError(t, server.Rides.DeleteSourceRides(t.Context(), anna.ID, db.SourceStrava))

	actual, err := server.Rides.FindKnownExternalIDs(t.Context(), anna.ID, db.SourceWahoo, []string{"2"})
	apitest.RequireNoError(t, err)
	apitest.AssertEqual(t, nil, actual)
}
