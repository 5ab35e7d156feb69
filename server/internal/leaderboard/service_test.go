package leaderboard_test

import (
	"fmt"
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
)

const (
	weeklyUsers  = "kind=individual&period=week"
	allTimeUsers = "kind=individual&period=all"
	weeklyPacks  = "kind=pack&period=week"
	allTimePacks = "kind=pack&period=all"
)

// uploadRow rides cellCount cells of one row of the grid. Of two users on the same row, the one created first owns it.
func uploadRow(client apitest.Client, rowIndex, cellCount int) db.ID {
	start := apitest.StartTime.Add(-time.Duration(rowIndex+2)*time.Hour + time.Duration(client.ID)*time.Minute)
	return client.UploadRide(start, apitest.BerlinCell.Offset(0, rowIndex), apitest.BerlinCell.Offset(cellCount-1, rowIndex))
}

// createOwners returns users named "User 0", "User 1" and so on, who own the given numbers of cells.
func createOwners(server *apitest.Server, cellCounts ...int) []apitest.Client {
	var clients []apitest.Client
	for index, cellCount := range cellCounts {
		client := server.CreateUser(fmt.Sprint("User ", index))
		uploadRow(client, index, cellCount)
		clients = append(clients, client)
	}
	return clients
}

func getLeaderboard(client apitest.Client, query string) api.Leaderboard {
	return apitest.Decode[api.Leaderboard](client.Get("/leaderboards?" + query))
}

func formatRows(board api.Leaderboard) []string {
	var rows []string
	for _, row := range board.Items {
		rows = append(rows, fmt.Sprintf("%d. %s: %d", row.Rank, row.Name, row.CellCount))
	}
	return rows
}

func assertRows(t *testing.T, client apitest.Client, query string, expected ...string) {
	t.Helper()
	apitest.AssertEqual(t, expected, formatRows(getLeaderboard(client, query)))
}

func TestEqualCountsShareARank(t *testing.T) {
	t.Parallel()
	users := createOwners(apitest.NewServer(t), 3, 2, 5, 3)

	assertRows(t, users[0], weeklyUsers, "1. User 2: 5", "2. User 0: 3", "2. User 3: 3", "4. User 1: 2")
}

func TestSharedRankContinuesOnTheNextPage(t *testing.T) {
	t.Parallel()
	viewer := createOwners(apitest.NewServer(t), 5, 3, 3, 2)[0]
	firstPage := getLeaderboard(viewer, weeklyUsers+"&limit=2")

	lastPage := getLeaderboard(viewer, weeklyUsers+"&limit=2&cursor="+*firstPage.NextCursor)

	apitest.AssertEqual(t, []string{"2. User 2: 3", "4. User 3: 2"}, formatRows(lastPage))
	apitest.AssertEqual(t, nil, lastPage.NextCursor)
}

func TestInvalidCursorIsRefused(t *testing.T) {
	t.Parallel()
	ada := apitest.NewServer(t).CreateUser("Ada")

	ada.Get("/leaderboards?" + weeklyUsers + "&cursor=invalid").RequireError(apperror.InvalidRequest)
}

func TestViewerIsPinnedBeyondThePageWithTheNearestRival(t *testing.T) {
	t.Parallel()
	viewer := createOwners(apitest.NewServer(t), 5, 4, 2, 2)[3]

	board := getLeaderboard(viewer, weeklyUsers+"&limit=1")

	apitest.AssertEqual(t, []api.PinnedRow{{
		ID: viewer.ID, Rank: new(3), Name: "User 3", Color: apitest.DefaultColor, CellCount: 2,
		NextRival: &api.Rival{Name: "User 1", CellCount: 4},
	}}, board.PinnedRows)
}

func TestLeaderHasNoRival(t *testing.T) {
	t.Parallel()
	viewer := createOwners(apitest.NewServer(t), 3, 3)[1]

	apitest.AssertEqual(t, nil, getLeaderboard(viewer, weeklyUsers).PinnedRows[0].NextRival)
}

func TestViewerWithoutCellsIsPinnedWithoutRank(t *testing.T) {
	t.Parallel()
	ada := apitest.NewServer(t).CreateUser("Ada")

	board := getLeaderboard(ada, weeklyUsers)

	apitest.AssertEqual(t, nil, board.Items)
	apitest.AssertEqual(t, []api.PinnedRow{{ID: ada.ID, Name: "Ada", Color: apitest.DefaultColor}}, board.PinnedRows)
}

func TestWeekCountsOwnedCellsAndAllTimeExploredOnes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada, ben, cleo := server.CreateUser("Ada"), server.CreateUser("Ben"), server.CreateUser("Cleo")
	uploadRow(ada, 0, 3)
	uploadRow(ben, 0, 4)
	uploadRow(cleo, 0, 2)

	assertRows(t, ada, weeklyUsers, "1. Ada: 3", "2. Ben: 1")
	assertRows(t, ada, allTimeUsers, "1. Ben: 4", "2. Ada: 3", "3. Cleo: 2")
}

func TestResetEmptiesOnlyTheWeeklyLeaderboard(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	viewer := createOwners(server, 3)[0]

	server.Clock.Set(getLeaderboard(viewer, weeklyUsers).ResetsAt)

	assertRows(t, viewer, weeklyUsers)
	assertRows(t, viewer, allTimeUsers, "1. User 0: 3")
}

func TestUserIsListedOnlyInTheirHomeCity(t *testing.T) {
	t.Parallel()
	users := createOwners(apitest.NewServer(t), 3, 2)

	users[0].SetHomeCity(apitest.LondonID)

	for _, query := range []string{weeklyUsers, allTimeUsers} {
		assertRows(t, users[0], query, "1. User 0: 3")
		assertRows(t, users[1], query, "1. User 1: 2")
	}
}

func TestPrivateUserIsListedByName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createOwners(server, 3)[0].SetVisibility(api.VisibilityPrivate)

	assertRows(t, server.CreateUser("Ada"), weeklyUsers, "1. User 0: 3")
}

func TestPacksAreRankedByTheirAssignedRides(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada, ben := server.CreateUser("Ada"), server.CreateUser("Ben")
	ada.AssignRide(uploadRow(ada, 0, 3), ada.CreatePack("Night Owls").ID)
	ben.AssignRide(uploadRow(ben, 0, 4), ben.CreatePack("Early Birds").ID)
	uploadRow(ada, 1, 9)

	assertRows(t, ada, weeklyPacks, "1. Night Owls: 3", "2. Early Birds: 1")
	assertRows(t, ada, allTimePacks, "1. Early Birds: 4", "2. Night Owls: 3")
}

func TestPackIsListedOnceInEachCityWithAMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada, londoner := server.CreateUser("Ada"), server.CreateUser("Ben")
	londoner.SetHomeCity(apitest.LondonID)
	pack := ada.CreatePack("Night Owls")
	ada.AssignRide(uploadRow(ada, 0, 3), pack.ID)
	assertRows(t, londoner, weeklyPacks)

	londoner.JoinPack(pack)
	server.CreateUser("Cleo").JoinPack(pack)

	assertRows(t, londoner, weeklyPacks, "1. Night Owls: 3")
	assertRows(t, ada, weeklyPacks, "1. Night Owls: 3")
}

func TestPackMovesWithItsOnlyMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada, berliner := server.CreateUser("Ada"), server.CreateUser("Ben")
	ada.AssignRide(uploadRow(ada, 0, 3), ada.CreatePack("Night Owls").ID)

	ada.SetHomeCity(apitest.LondonID)

	assertRows(t, ada, weeklyPacks, "1. Night Owls: 3")
	assertRows(t, berliner, weeklyPacks)
}

func TestEachPackOfTheViewerIsPinnedBestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada := server.CreateUser("Ada")
	server.CreateUser("Ben").CreatePack("Strangers")
	idlePack, activePack := ada.CreatePack("Night Owls"), ada.CreatePack("Early Birds")
	ada.AssignRide(uploadRow(ada, 0, 3), activePack.ID)

	apitest.AssertEqual(t, []api.PinnedRow{
		{ID: activePack.ID, Rank: new(1), Name: "Early Birds", Color: apitest.DefaultColor, CellCount: 3},
		{ID: idlePack.ID, Name: "Night Owls", Color: apitest.DefaultColor, NextRival: &api.Rival{Name: "Early Birds", CellCount: 3}},
	}, getLeaderboard(ada, weeklyPacks).PinnedRows)
}
