package realtime_test

import (
	"context"
	"errors"
	"math"
	"slices"
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/realtime"
)

var (
	rideStart = apitest.StartTime.Add(-3 * time.Hour)
	// lisbonCell is far from every home city of these tests.
	lisbonCell = grid.FindCell(38.72, -9.14)
)

func createSydneyUser(server *apitest.Server, displayName string) apitest.Client {
	client := server.CreateUser(displayName)
	client.SetHomeCity(apitest.SydneyID)
	return client
}

func TestImportReachesSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada := server.CreateUser("Ada")
	socket := server.CreateUser("Ben").WithServer(server.NewPeer()).OpenSocket()

	ada.UploadRide(rideStart, apitest.BerlinCell, apitest.BerlinCell.Offset(1, 0))

	apitest.AssertEqual(t, []realtime.Topic{realtime.TopicTerritory}, socket.DrainTopics())
}

func TestImportDoesNotReachAnotherCity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := createSydneyUser(server, "Ben").OpenSocket()

	server.CreateUser("Ada").UploadRide(rideStart, apitest.BerlinCell, apitest.BerlinCell.Offset(1, 0))

	apitest.AssertEqual(t, nil, socket.DrainTopics())
}

func TestRideAbroadReachesTheHomeCityOfItsUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada := server.CreateUser("Ada")
	socket := server.CreateUser("Ben").OpenSocket()

	ada.UploadRide(rideStart, lisbonCell, lisbonCell.Offset(1, 0))

	socket.WaitForTopics(realtime.TopicTerritory)
}

func TestRideOfVisitorReachesTheCityAroundIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	visitor := createSydneyUser(server, "Ada")
	socket := server.CreateUser("Ben").OpenSocket()

	visitor.UploadRide(rideStart, apitest.BerlinCell, apitest.BerlinCell.Offset(1, 0))

	socket.WaitForTopics(realtime.TopicTerritory)
}

func TestWatchMatchesWholeDegrees(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada := server.CreateUser("Ada")
	for name, test := range map[string]struct {
		lat, lon  float64
		cellID    grid.CellID
		isMatched bool
	}{
		"same position":                   {38.72, -9.14, lisbonCell, true},
		"far corner of a neighbour area":  {39.99, -8.01, lisbonCell, true},
		"beyond the neighbour area":       {40.01, -9.14, lisbonCell, false},
		"across the prime meridian":       {45.5, -0.5, grid.FindCell(45.5, 0.5), true},
		"across the antimeridian":         {-16.8, 179.9, grid.FindCell(-16.8, -179.9), true},
		"longitude after a full rotation": {38.72, -369.14, lisbonCell, true},
	} {
		socket := ada.OpenSocket()
		socket.WatchPosition(test.lat, test.lon)

		server.Events.PublishTerritoryChange(t.Context(), realtime.TerritoryChange{CellIDs: []grid.CellID{test.cellID}})

		if actual := len(socket.DrainTopics()) > 0; actual != test.isMatched {
			t.Errorf("%s: expected match %t, actual %t", name, test.isMatched, actual)
		}
	}
}

func TestWatchReplacesThePreviousPosition(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := server.CreateUser("Ada").OpenSocket()
	socket.WatchPosition(lisbonCell.Center())
	socket.WatchPosition(60, 25)

	server.Events.PublishTerritoryChange(t.Context(), realtime.TerritoryChange{CellIDs: []grid.CellID{lisbonCell}})

	apitest.AssertEqual(t, nil, socket.DrainTopics())
}

func TestSocketFollowsChangeOfHomeCity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada := createSydneyUser(server, "Ada")
	socket := ada.OpenSocket()
	ada.SetHomeCity(apitest.BerlinID)
	socket.WaitForTopics(realtime.TopicProfile, realtime.TopicTerritory)

	server.Events.PublishTerritoryChange(t.Context(), realtime.TerritoryChange{CityIDs: []db.ID{apitest.BerlinID}})

	socket.WaitForTopics(realtime.TopicTerritory)
}

func TestChangeOfVisibilityReachesTheAreaOfTheUsersCells(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	visitor := createSydneyUser(server, "Ada")
	visitor.UploadRide(rideStart, apitest.BerlinCell, apitest.BerlinCell.Offset(1, 0))
	socket := server.CreateUser("Ben").OpenSocket()

	visitor.SetVisibility(api.VisibilityPrivate)

	socket.WaitForTopics(realtime.TopicTerritory)
}

func TestSocketReceivesEventsOfPackJoinedOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	pack := server.CreateUser("Ada").CreatePack("Night Owls")
	ben := server.CreateUser("Ben")
	socket := ben.WithServer(server.NewPeer()).OpenSocket()
	ben.JoinPack(pack)
	socket.WaitForTopics(realtime.TopicProfile)

	server.Events.PublishToPack(t.Context(), pack.ID, realtime.TopicImports)

	socket.WaitForTopics(realtime.TopicImports)
}

func TestRemovedMemberReceivesNoMoreEventsOfThePack(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada, ben := server.CreateUser("Ada"), server.CreateUser("Ben")
	pack := ada.CreatePack("Night Owls")
	ben.JoinPack(pack)
	socket := ben.OpenSocket()
	ada.RemoveMember(pack.ID, ben.ID).RequireSuccess()
	socket.WaitForTopics(realtime.TopicProfile, realtime.TopicPacks)

	server.Events.PublishToPack(t.Context(), pack.ID, realtime.TopicImports)

	apitest.AssertEqual(t, false, slices.Contains(socket.DrainTopics(), realtime.TopicImports))
}

func TestChangesToPackReachItsMembers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada, ben, cleo := server.CreateUser("Ada"), createSydneyUser(server, "Ben"), server.CreateUser("Cleo")
	pack := ada.CreatePack("Night Owls")
	ben.JoinPack(pack)
	path := apitest.BuildPackPath(pack.ID, "")

	for _, changePack := range []func() apitest.Response{
		func() apitest.Response { return ada.Patch(path, api.PackUpdate{Name: new("Early Birds")}) },
		func() apitest.Response { return ada.Post(path+"/invite-code", nil) },
		func() apitest.Response { return cleo.SendInvite(ada.ListPacks()[0].InviteCode) },
		func() apitest.Response { return cleo.RemoveMember(pack.ID, cleo.ID) },
		func() apitest.Response { return ada.Delete(path) },
	} {
		socket := ben.OpenSocket()
		changePack().RequireSuccess()
		socket.WaitForTopics(realtime.TopicPacks)
	}
}

func TestRolledBackTransactionPublishesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada := server.CreateUser("Ada")
	socket := ada.OpenSocket()

	_ = server.Database.Transact(t.Context(), func(ctx context.Context) error {
		server.Events.PublishToUser(ctx, ada.ID, realtime.TopicRides)
		return errors.New("roll back")
	})

	apitest.AssertEqual(t, nil, socket.DrainTopics())
}

func TestEventReachesMoreUsersThanOnePayloadHolds(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada := server.CreateUser("Ada")
	socket := ada.OpenSocket()
	userIDs := append(slices.Repeat([]db.ID{math.MaxInt64}, 2000), ada.ID)

	server.Events.PublishToUsers(t.Context(), userIDs, realtime.TopicRides)

	socket.WaitForTopics(realtime.TopicRides)
}

func TestDelayedEventIsSentWithoutAFurtherOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	socket := server.CreateUser("Ada").OpenSocket()

	for range 2 {
		server.Events.PublishTerritoryChange(t.Context(), realtime.TerritoryChange{CityIDs: []db.ID{apitest.BerlinID}})
		socket.WaitForTopics(realtime.TopicTerritory)
	}
}
