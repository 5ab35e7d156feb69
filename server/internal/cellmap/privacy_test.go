package cellmap_test

import (
	"fmt"
	"testing"

	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/grid"
	"spokeland/internal/httpapi/api"
)

func TestPrivateOwnerIsAnonymizedInTheRanking(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	f.ben.JoinPack(f.anna.CreatePack("Commuters"))
	f.anna.UploadRide(monday, twoCells...)

	f.anna.SetVisibility(api.VisibilityPrivate)

	expected := api.CellEntry{IsAnonymized: true, TraversalCount: 1}
	ranking := f.ben.GetCellRanking(apitest.BerlinCell)
	apitest.AssertEqual(t, expected, *ranking.Owner)
	apitest.AssertEqual(t, []api.CellEntry{expected}, ranking.TopEntries)
}

func TestPrivateUserSeesTheirOwnCells(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	f.anna.SetVisibility(api.VisibilityPrivate)

	f.anna.UploadRide(monday, twoCells...)

	apitest.AssertEqual(t, apitest.OwnedCells{f.anna.ID: twoCells}, f.anna.GetOwnedCells(""))
	apitest.AssertEqual(t, []string{"Anna: 1"}, formatEntries(f.anna.GetCellRanking(apitest.BerlinCell)))
}

func TestHiddenUsersFormOneOwnerAndOnlyWhereTheViewerRode(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	for index, hidden := range []apitest.Client{f.ben, f.CreateUser("Cleo")} {
		hidden.SetVisibility(api.VisibilityPrivate)
		hidden.UploadRide(monday, listRow(1-index)...)
	}
	apitest.AssertEqual(t, nil, f.anna.GetOwnedCells(""))

	sharedCells := []grid.CellID{listRow(0)[0], listRow(1)[0]}
	f.anna.UploadRide(tuesday, sharedCells...)

	apitest.AssertEqual(t, apitest.OwnedCells{0: sharedCells}, f.anna.GetOwnedCells(""))
}

func TestPacksVisibilityShowsCellsOnlyWhileAPackIsShared(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	f.anna.SetVisibility(api.VisibilityPacks)
	f.anna.UploadRide(monday, twoCells...)
	pack := f.anna.CreatePack("Commuters")

	f.ben.JoinPack(pack)
	apitest.AssertEqual(t, apitest.OwnedCells{f.anna.ID: twoCells}, f.ben.GetOwnedCells(""))

	f.ben.RemoveMember(pack.ID, f.ben.ID).RequireSuccess()
	apitest.AssertEqual(t, nil, f.ben.GetOwnedCells(""))
}

func TestMapOfAPastWeekShowsNoOtherOwner(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	threeCells := apitest.ListRowCells(apitest.BerlinCell, 3)
	f.ben.UploadRide(monday, twoCells...)
	f.anna.UploadRide(tuesday, threeCells...)

	f.Clock.Set(apitest.WeekEnd)

	apitest.AssertEqual(t, apitest.OwnedCells{f.anna.ID: threeCells[2:]}, f.anna.GetOwnedCells("week=2025-W19"))
}

func TestPackMapShowsTheAssignedRidesOfAPrivateMember(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	pack := f.anna.CreatePack("Commuters")
	f.ben.JoinPack(pack)
	f.ben.SetVisibility(api.VisibilityPrivate)
	f.ben.UploadRide(monday, listRow(1)...)

	f.ben.AssignRide(f.ben.UploadRide(tuesday, twoCells...), pack.ID)

	apitest.AssertEqual(t, apitest.OwnedCells{pack.ID: twoCells}, f.anna.GetOwnedCells("scope="+pack.ID.String()))
	apitest.AssertEqual(t, twoCells, f.anna.GetCellMap("week=all&scope="+pack.ID.String()).VisitedCellIDs)
}

func TestRivalPackIsIdentifiedOnlyWhereThePackRode(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	ownPackID, rivalPackID := createDefaultPack(f.anna, "Own"), createDefaultPack(f.ben, "Rival")
	cells := apitest.ListRowCells(apitest.BerlinCell, 3)
	f.ben.UploadRide(monday, cells[1:]...)
	f.anna.UploadRide(tuesday, cells[:2]...)
	rankPacks := func(cell grid.CellID) []string {
		return formatEntries(apitest.Decode[api.CellRanking](f.anna.Get(fmt.Sprintf("/cells/%s?scope=%d", cell, ownPackID))))
	}

	apitest.AssertEqual(t, apitest.OwnedCells{ownPackID: cells[:1], rivalPackID: cells[1:2]}, f.anna.GetOwnedCells("scope="+ownPackID.String()))
	apitest.AssertEqual(t, []string{"Rival: 1", "Own: 1"}, rankPacks(cells[1]))
	apitest.AssertEqual(t, []string{"anonymized: 1"}, rankPacks(cells[2]))
}

func TestPackScopeIsForMembersOnly(t *testing.T) {
	t.Parallel()
	f := createRivals(t)
	packID := f.anna.CreatePack("Commuters").ID

	for _, path := range []string{"/cells?", "/cells?week=all&", "/cells/33U-389-5819?", "/targets?", "/targets/export?format=gpx&"} {
		f.ben.Get(path + "scope=" + packID.String()).RequireError(apperror.PackNotFound)
	}
}
