package account_test

import (
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/realtime"
)

func uploadContestedRide(client apitest.Client, hoursAgo int) db.ID {
	return client.UploadRide(apitest.StartTime.Add(-time.Duration(hoursAgo)*time.Hour), apitest.TwoCells...)
}

func TestDeletionEndsEverySessionAndSocket(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := server.CreateUser("Ada")
	tablet := server.NewPeer().SignIn(phone.Email)
	socket := tablet.OpenSocket()

	phone.DeleteAccount()

	tablet.Get("/me").RequireError(apperror.Unauthenticated)
	socket.RequireClose(4401)
}

func TestAccountWithoutProfileCanBeDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.SignIn("ada@example.com").WithHeader("Idempotency-Key", "delete").DeleteAccount()

	apitest.AssertEqual(t, 0, server.CountRows("SELECT count(*) FROM users"))
}

func TestSigningInAgainStartsANewAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada := server.CreateUser("Ada")

	ada.DeleteAccount()

	apitest.AssertEqual(t, false, server.SignIn(ada.Email).GetProfile().IsOnboarded)
}

func TestCellsPassToTheNextUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada, ben := server.CreateUser("Ada"), server.CreateUser("Ben")
	uploadContestedRide(ada, 2)
	uploadContestedRide(ben, 1)

	ada.DeleteAccount()

	apitest.AssertEqual(t, apitest.OwnedCells{ben.ID: apitest.TwoCells}, ben.GetOwnedCells(""))
}

func TestDeletionReachesTheSocketsOfTheHomeCity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada := server.CreateUser("Ada")
	socket := server.CreateUser("Ben").OpenSocket()

	ada.DeleteAccount()

	socket.WaitForTopics(realtime.TopicTerritory)
}

func TestOwnedPackPassesToTheLongestStandingMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada, ben, cleo := server.CreateUser("Ada"), server.CreateUser("Ben"), server.CreateUser("Cleo")
	pack := ada.CreatePack("Night Owls")
	cleo.JoinPack(pack)
	ben.JoinPack(pack)

	ada.DeleteAccount()

	apitest.AssertEqual(t, cleo.ID, ben.ListPacks()[0].OwnerID)
}

func TestPackWithoutOtherMembersIsDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ada, formerMember := server.CreateUser("Ada"), server.CreateUser("Ben")
	pack := ada.CreatePack("Night Owls")
	formerMember.JoinPack(pack)
	rideID := uploadContestedRide(formerMember, 1)
	formerMember.AssignRide(rideID, pack.ID)
	server.Clock.Set(pack.ResetsAt)
	formerMember.RemoveMember(pack.ID, formerMember.ID).RequireSuccess()

	ada.DeleteAccount()

	formerMember.SendInvite(pack.InviteCode).RequireError(apperror.InviteNotFound)
	apitest.AssertEqual(t, nil, formerMember.GetRide(rideID).Ride.PackID)
}
