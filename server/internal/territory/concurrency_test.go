package territory_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"strconv"
	"sync"
	"testing"
	"time"

	"golang.org/x/sync/errgroup"

	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/ride"
)

const (
	concurrentUserCount = 6
	ridesPerUser        = 10
)

// createPackMembers returns users who all belong to two packs, which the first user owns, and alternate in their default.
func createPackMembers(server *apitest.Server) ([]apitest.Client, []api.Pack) {
	var users []apitest.Client
	for index := range concurrentUserCount {
		users = append(users, server.CreateUser(fmt.Sprintf("User %d", index)))
	}
	packs := []api.Pack{users[0].CreatePack("First"), users[0].CreatePack("Second")}
	for index, user := range users {
		for _, pack := range packs {
			user.JoinPack(pack)
		}
		user.SetDefaultPack(packs[index%len(packs)].ID)
	}
	return users, packs
}

// importOverSameCells returns the territory after a fixed set of imports, of which up to concurrency run at once.
func importOverSameCells(t *testing.T, concurrency int) map[string][]string {
	t.Helper()
	server := apitest.NewServer(t)
	users, _ := createPackMembers(server)
	random := rand.New(rand.NewPCG(1, 0))
	var imports errgroup.Group
	imports.SetLimit(concurrency)
	for index := range concurrentUserCount * ridesPerUser {
		origin := ride.Origin{UserID: users[index%len(users)].ID, Source: db.SourceStrava, ReceivedAt: apitest.StartTime}
		delivered := buildRandomRide(random, apitest.MondayMorning.Add(time.Duration(index)*time.Minute))
		delivered.ExternalID = strconv.Itoa(index)
		imports.Go(func() error {
			_, err := server.Rides.Import(t.Context(), origin, delivered)
			return err
		})
	}
	apitest.RequireNoError(t, imports.Wait())
	return readTerritory(t, server)
}

func TestConcurrentImportsGiveTheSameTerritoryAsSerialOnes(t *testing.T) {
	t.Parallel()

	apitest.AssertEqual(t, importOverSameCells(t, 1), importOverSameCells(t, 12))
}

func TestConcurrentUploadsOfOneFileStoreOneRide(t *testing.T) {
	t.Parallel()
	anna := apitest.NewServer(t).CreateUser("Anna")

	var uploads sync.WaitGroup
	for range 8 {
		uploads.Go(func() { anna.UploadActivity(apitest.BuildRide(apitest.MondayMorning, apitest.TwoCells...)) })
	}
	uploads.Wait()

	apitest.AssertEqual(t, 1, anna.GetProfile().Stats.Rides)
}

// PostgreSQL resolves a deadlock by failing one transaction, which fails its request and so this test.
func TestConcurrentImportsEditsAndDeletionsDoNotDeadlock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	users, packs := createPackMembers(server)
	// Each of these ends one user's turn early, while the others are still busy.
	finalRequests := map[int]func() apitest.Response{
		0: func() apitest.Response { return users[0].Delete(apitest.BuildPackPath(packs[0].ID, "")) },
		1: func() apitest.Response { return users[1].RemoveMember(packs[1].ID, users[1].ID) },
		2: func() apitest.Response { return users[2].Delete("/me") },
	}

	var clients sync.WaitGroup
	for userIndex, user := range users {
		clients.Go(func() {
			for index := range ridesPerUser {
				importAndEditRide(user, index, packs[(userIndex+index)%len(packs)].ID)
				if sendRequest, ok := finalRequests[userIndex]; ok && index == ridesPerUser/2 {
					sendRequest().RequireSuccess()
					return
				}
			}
		})
	}
	clients.Wait()

	assertEqualsRebuild(t, server)
}

func importAndEditRide(user apitest.Client, index int, packID db.ID) {
	rideID := user.UploadRide(apitest.MondayMorning.Add(time.Duration(index)*time.Hour), apitest.ListRowCells(apitest.BerlinCell, 2+index%3)...)
	response := user.Patch("/rides/"+rideID.String(), map[string]any{"packId": packID, "hidden": index%3 == 0})
	if isPackDeleted := response.StatusCode == http.StatusNotFound; !isPackDeleted {
		response.RequireSuccess()
	}
	if index%4 == 0 {
		user.DeleteRide(rideID)
	}
}
