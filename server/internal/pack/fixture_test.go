package pack_test

import (
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
)

// fixture is a pack with an owner and one more member, who have both accepted its disclosure.
type fixture struct {
	*apitest.Server
	owner, member apitest.Client
	pack          api.Pack
	path          string
}

func createFixture(t *testing.T) fixture {
	server := apitest.NewServer(t)
	result := fixture{Server: server, owner: server.CreateUser("Ada"), member: server.CreateUser("Ben")}
	result.pack = result.owner.CreatePack("Night Owls")
	result.path = apitest.BuildPackPath(result.pack.ID, "")
	result.member.JoinPack(result.pack)
	return result
}

// uploadPackRide assigns a ride over cellCount cells to the pack.
func (f fixture) uploadPackRide(client apitest.Client, cellCount int) db.ID {
	rideID := f.uploadRide(client, cellCount)
	client.AssignRide(rideID, f.pack.ID)
	return rideID
}

// uploadRide rides east from the same cell each time, later than every ride before it.
func (f fixture) uploadRide(client apitest.Client, cellCount int) db.ID {
	f.Clock.Advance(time.Hour)
	return client.UploadRide(f.Clock.Now().Add(-time.Hour), apitest.BerlinCell, apitest.BerlinCell.Offset(cellCount-1, 0))
}
