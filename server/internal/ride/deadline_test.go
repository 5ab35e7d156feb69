package ride_test

import (
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/ride"
)

func TestRideBelongsToTheWeekOfItsStartInTheHomeCity(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	server.Clock.Set(apitest.WeekEnd.Add(time.Hour))

	sundayRideID := anna.UploadRide(apitest.WeekEnd.Add(-time.Second), apitest.ListRowCells(apitest.BerlinCell, 5)...)
	mondayRideID := anna.UploadRide(apitest.WeekEnd, twoCells...)

	apitest.AssertEqual(t, "2025-W19", anna.GetRide(sundayRideID).Ride.WeekKey)
	apitest.AssertEqual(t, "2025-W20", anna.GetRide(mondayRideID).Ride.WeekKey)
}

func TestLateRideCountsForAllTimeAndOwnsNothing(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)

	rideID := anna.UploadRide(lastWeek, twoCells...)

	apitest.AssertEqual(t, true, anna.GetRide(rideID).Ride.IsLate)
	apitest.AssertEqual(t, api.Stats{DistinctCells: 2, Rides: 1, DistanceM: 1000}, anna.GetProfile().Stats)
	apitest.AssertEqual(t, twoCells, anna.GetCellMap("week=2025-W18").VisitedCellIDs)
	apitest.AssertEqual(t, nil, anna.GetOwnedCells("week=2025-W18"))
}

func TestRideIsInTimeIfItsRequestArrivedBeforeTheReset(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	server.Clock.Set(apitest.WeekEnd.Add(time.Hour))
	origin := ride.Origin{UserID: anna.ID, Source: db.SourceStrava, ReceivedAt: apitest.WeekEnd.Add(-time.Second)}

	_, err := server.Rides.Import(t.Context(), origin, buildSourceRide("1", monday))

	apitest.RequireNoError(t, err)
	apitest.AssertEqual(t, apitest.OwnedCells{anna.ID: twoCells}, anna.GetOwnedCells("week=2025-W19"))
}

func TestChangingTheHomeCityKeepsTheEndOfARidesWeek(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)
	rideID := anna.UploadRide(monday, twoCells...)

	anna.SetHomeCity(apitest.SydneyID)

	apitest.AssertEqual(t, apitest.WeekEnd, anna.GetRide(rideID).Ride.WeekEndsAt)
}

func TestMovingWestDoesNotReopenAnEndedWeek(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	server.Clock.Set(apitest.WeekEnd.Add(time.Hour))
	anna.SetHomeCity(apitest.LosAngelesID)

	rideID := anna.UploadRide(apitest.StartTime, twoCells...)

	apitest.AssertEqual(t, true, anna.GetRide(rideID).Ride.IsLate)
}

func TestChangingTheHomeCityKeepsAQueuedRideInTime(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	server.Clock.Set(apitest.WeekEnd.Add(2 * time.Hour))
	anna.SetHomeCity(apitest.LondonID)

	origin := ride.Origin{UserID: anna.ID, Source: db.SourceStrava, ReceivedAt: apitest.StartTime}
	outcome, err := server.Rides.Import(t.Context(), origin, buildSourceRide("1", monday))

	apitest.RequireNoError(t, err)
	apitest.AssertEqual(t, false, anna.GetRide(outcome.RideID).Ride.IsLate)
}
