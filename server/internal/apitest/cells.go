package apitest

import (
	"cmp"
	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/httpapi/api"
)

// BerlinCell is 33U-389-5819, in the centre of Berlin.
var BerlinCell = grid.FindCell(52.5145, 13.3716)

// TwoCells are BerlinCell and its eastern neighbour, the shortest route that is a ride.
var TwoCells = ListRowCells(BerlinCell, 2)

// OwnedCells holds the cells of each owner. Hidden users share the ID 0.
type OwnedCells map[db.ID][]grid.CellID

// ListRowCells returns cellCount cells from west to east.
func ListRowCells(west grid.CellID, cellCount int) []grid.CellID {
	cells := make([]grid.CellID, cellCount)
	for index := range cells {
		cells[index] = west.Offset(index, 0)
	}
	return cells
}

// GetCellMap returns the map for a query such as "week=all", or this week's for "".
func (c Client) GetCellMap(query string) api.CellMap {
	c.server.t.Helper()
	return Decode[api.CellMap](c.Get("/cells?" + query))
}

// GetOwnedCells returns the owners on GetCellMap(query).
func (c Client) GetOwnedCells(query string) OwnedCells {
	c.server.t.Helper()
	cellsByOwnerID := OwnedCells{}
	for _, owner := range c.GetCellMap(query).Owners {
		ownerID := *cmp.Or(owner.ID, new(db.ID))
		cellsByOwnerID[ownerID] = owner.CellIDs
	}
	return cellsByOwnerID
}

// GetCellRanking returns the contest between users in a cell.
func (c Client) GetCellRanking(cell grid.CellID) api.CellRanking {
	c.server.t.Helper()
	return Decode[api.CellRanking](c.Get("/cells/" + cell.String()))
}
