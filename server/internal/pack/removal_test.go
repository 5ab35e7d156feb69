package pack_test

import (
	"testing"

	"spokeland/internal/apitest"
	"spokeland/internal/httpapi/api"
)

// runForEachDeparture runs test once with the member leaving and once with the owner removing them.
func runForEachDeparture(t *testing.T, test func(t *testing.T, f fixture, endMembership func())) {
	for name, selectActor := range map[string]func(fixture) apitest.Client{
		"leaves":     func(f fixture) apitest.Client { return f.member },
		"is removed": func(f fixture) apitest.Client { return f.owner },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t)
			test(t, f, func() { selectActor(f).RemoveMember(f.pack.ID, f.member.ID).RequireSuccess() })
		})
	}
}

func TestDepartureUnassignsOnlyTheCurrentWeek(t *testing.T) {
	t.Parallel()
	runForEachDeparture(t, func(t *testing.T, f fixture, endMembership func()) {
		earlierRideID := f.uploadPackRide(f.member, 2)
		f.Clock.Set(f.pack.ResetsAt)
		currentRideID := f.uploadPackRide(f.member, 5)

		endMembership()

		apitest.AssertEqual(t, &f.pack.ID, f.member.GetRide(earlierRideID).Ride.PackID)
		apitest.AssertEqual(t, nil, f.member.GetRide(currentRideID).Ride.PackID)
		apitest.AssertEqual(t, 2, f.owner.ListPacks()[0].ExploredCellCount)
	})
}

func TestDepartureClearsTheDefaultPack(t *testing.T) {
	t.Parallel()
	runForEachDeparture(t, func(t *testing.T, f fixture, endMembership func()) {
		f.member.SetDefaultPack(f.pack.ID)

		endMembership()

		apitest.AssertEqual(t, nil, f.member.GetProfile().DefaultPackID)
	})
}

func TestRejoiningRequiresTheDisclosureAgain(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.member.RemoveMember(f.pack.ID, f.member.ID).RequireSuccess()

	rejoined := apitest.Decode[api.Pack](f.member.SendInvite(f.pack.InviteCode))

	apitest.AssertEqual(t, false, rejoined.IsDisclosureAccepted)
}

func TestRemovingUserWhoIsNotAMemberSucceeds(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	const unknownUserID = 1000

	f.owner.RemoveMember(f.pack.ID, f.CreateUser("Cleo").ID).RequireSuccess()
	f.owner.RemoveMember(f.pack.ID, unknownUserID).RequireSuccess()

	apitest.AssertEqual(t, 2, f.owner.ListPacks()[0].MemberCount)
}

func TestPackPassesToTheLongestStandingMember(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	cleo := f.CreateUser("Cleo")
	cleo.JoinPack(f.pack)
	f.member.RemoveMember(f.pack.ID, f.member.ID).RequireSuccess()
	f.member.JoinPack(f.pack)

	f.owner.RemoveMember(f.pack.ID, f.owner.ID).RequireSuccess()

	apitest.AssertEqual(t, cleo.ID, f.member.ListPacks()[0].OwnerID)
}

func TestPackIsDeletedWhenItsLastMemberLeaves(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	earlierRideID := f.uploadPackRide(f.member, 2)
	f.Clock.Set(f.pack.ResetsAt)

	f.member.RemoveMember(f.pack.ID, f.member.ID).RequireSuccess()
	f.owner.RemoveMember(f.pack.ID, f.owner.ID).RequireSuccess()

	apitest.AssertEqual(t, 0, f.CountRows("SELECT count(*) FROM packs"))
	apitest.AssertEqual(t, nil, f.member.GetRide(earlierRideID).Ride.PackID)
}

func TestDeletingPackLeavesItsMembersTheirRides(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.member.SetDefaultPack(f.pack.ID)
	rideID := f.uploadPackRide(f.member, 3)

	f.owner.Delete(f.path).RequireSuccess()

	apitest.AssertEqual(t, nil, f.member.ListPacks())
	apitest.AssertEqual(t, nil, f.member.GetRide(rideID).Ride.PackID)
	apitest.AssertEqual(t, 3, f.member.GetProfile().Stats.DistinctCells)
}

func TestCellsOfDeletedPackPassToTheNextPack(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadPackRide(f.member, 3)
	rival := f.CreateUser("Cleo")
	rival.AssignRide(f.uploadRide(rival, 2), rival.CreatePack("Early Birds").ID)
	apitest.AssertEqual(t, 0, rival.ListPacks()[0].OwnedCellCount)

	f.owner.Delete(f.path).RequireSuccess()

	apitest.AssertEqual(t, 2, rival.ListPacks()[0].OwnedCellCount)
}
