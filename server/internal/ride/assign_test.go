package ride_test

import (
	"testing"

	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/httpapi/api"
)

func requestPack(client apitest.Client, rideID db.ID, packID *db.ID) apitest.Response {
	return client.Patch("/rides/"+rideID.String(), map[string]*db.ID{"packId": packID})
}

func listPackCells(client apitest.Client, packID db.ID) []grid.CellID {
	return client.GetCellMap("scope=" + packID.String()).VisitedCellIDs
}

func TestReassignedRideCountsOnlyForItsNewPack(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)
	first, second := anna.CreatePack("First"), anna.CreatePack("Second")
	rideID := anna.UploadRide(monday, twoCells...)
	anna.AssignRide(rideID, first.ID)

	actual := apitest.Decode[api.Ride](requestPack(anna, rideID, &second.ID))

	apitest.AssertEqual(t, &second.ID, actual.PackID)
	apitest.AssertEqual(t, nil, listPackCells(anna, first.ID))
	apitest.AssertEqual(t, twoCells, listPackCells(anna, second.ID))
}

func TestNullPackIDUnassignsARide(t *testing.T) {
	t.Parallel()
	f := createPackRide(t)

	requestPack(f.user, f.rideID, nil).RequireSuccess()

	apitest.AssertEqual(t, nil, listPackCells(f.user, f.pack.ID))
}

func TestHiddenRideKeepsItsPackButLeavesThePacksMap(t *testing.T) {
	t.Parallel()
	f := createPackRide(t)

	f.user.SetRideHidden(f.rideID, true)

	apitest.AssertEqual(t, &f.pack.ID, f.user.GetRide(f.rideID).Ride.PackID)
	apitest.AssertEqual(t, nil, listPackCells(f.user, f.pack.ID))
}

func TestAssignmentRequiresMembership(t *testing.T) {
	t.Parallel()
	f := createPackRide(t)
	other := f.CreateUser("Ben").CreatePack("Other")

	requestPack(f.user, f.rideID, &other.ID).RequireError(apperror.PackNotFound)
}

func TestAssignmentRequiresTheDisclosure(t *testing.T) {
	t.Parallel()
	f := createPackRide(t)
	other := f.CreateUser("Ben").CreatePack("Other")
	f.user.SendInvite(other.InviteCode).RequireSuccess()

	requestPack(f.user, f.rideID, &other.ID).RequireError(apperror.DisclosureRequired)
}

func TestAssignmentToPackZeroIsRefused(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)

	requestPack(anna, anna.UploadRide(monday, twoCells...), new(db.ID(0))).RequireError(apperror.PackNotFound)
}

func TestRefusedAssignmentAfterTheWeekAppliesNoOtherChange(t *testing.T) {
	t.Parallel()
	f := createPackRide(t)
	f.Clock.Set(apitest.WeekEnd)

	f.user.Patch("/rides/"+f.rideID.String(), map[string]any{"packId": nil, "hidden": true}).RequireError(apperror.WeekEnded)

	apitest.AssertEqual(t, false, f.user.GetRide(f.rideID).Ride.Hidden)
}

func TestRepeatingTheAssignmentAfterTheWeekSucceeds(t *testing.T) {
	t.Parallel()
	f := createPackRide(t)
	f.Clock.Set(apitest.WeekEnd)

	requestPack(f.user, f.rideID, &f.pack.ID).RequireSuccess()
}

func TestDefaultPackTakesOnlyRidesThatAreInTime(t *testing.T) {
	t.Parallel()
	f := createPackRide(t)

	lateRideID := f.user.UploadRide(lastWeek, twoCells...)

	apitest.AssertEqual(t, &f.pack.ID, f.user.GetRide(f.rideID).Ride.PackID)
	apitest.AssertEqual(t, nil, f.user.GetRide(lateRideID).Ride.PackID)
}
