package cellmap_test

import (
	"testing"

	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/grid"
)

var (
	monday   = apitest.MondayMorning
	tuesday  = monday.AddDate(0, 0, 1)
	twoCells = apitest.TwoCells
)

// rivals is a server with two public users in Berlin.
type rivals struct {
	*apitest.Server
	anna, ben apitest.Client
}

func createRivals(t *testing.T, options ...apitest.Option) rivals {
	t.Helper()
	server := apitest.NewServer(t, options...)
	return rivals{Server: server, anna: server.CreateUser("Anna"), ben: server.CreateUser("Ben")}
}

// createDefaultPack returns the ID of a new pack that takes all of the user's later rides.
func createDefaultPack(client apitest.Client, name string) db.ID {
	packID := client.CreatePack(name).ID
	client.SetDefaultPack(packID)
	return packID
}

// listRow returns two cells that lie northKm north of twoCells.
func listRow(northKm int) []grid.CellID {
	return apitest.ListRowCells(apitest.BerlinCell.Offset(0, northKm), 2)
}
