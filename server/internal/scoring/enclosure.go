package scoring

import (
	"cmp"
	"slices"
	"sort"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"spokeland/internal/grid"
)

// unitsPerCell is the work of locating one cell's centre.
const unitsPerCell = 500

// cellCenter is the projected centre of a cell that a face may enclose.
type cellCenter struct {
	orb.Point
	cell     grid.CellID
	isInside bool
}

// listEnclosedCells returns the cells, of any zone, that are not in visits and whose centre lies in the
// face. zone is the plane of the face.
func (f face) listEnclosedCells(zone grid.Zone, visits map[grid.CellID]Visit, budget *workBudget) []grid.CellID {
	if !budget.consumeUnits(unitsPerCell * int(planar.Area(f.shell.bounds.Pad(grid.CellSizeM))/squareMetresPerKm2)) {
		return nil
	}
	var centers []cellCenter
	for _, column := range grid.ListRanges(zone.UnprojectBound(f.shell.bounds)) {
		for cell := column.First; cell <= column.Last; cell++ {
			if _, isVisited := visits[cell]; isVisited {
				continue
			}
			if center := zone.Project(cell.Center()); f.shell.bounds.Contains(center) {
				centers = append(centers, cellCenter{Point: center, cell: cell})
			}
		}
	}
	slices.SortFunc(centers, func(a, b cellCenter) int { return cmp.Compare(a.Y(), b.Y()) })

	toggleInside(centers, f.shell.ring)
	for _, hole := range f.holes {
		toggleInside(centers, hole.ring)
	}
	var cells []grid.CellID
	for _, center := range centers {
		if center.isInside {
			cells = append(cells, center.cell)
		}
	}
	return cells
}

// toggleInside inverts isInside for the centres in ring, by the even-odd rule. centers is sorted from south
// to north, so one pass over the ring serves them all: each edge visits only the centres level with it.
func toggleInside(centers []cellCenter, ring orb.Ring) {
	southCount := sort.Search(len(centers), func(i int) bool { return centers[i].Y() >= ring[0].Y() })
	for i, to := range ring[1:] {
		for ; southCount < len(centers) && centers[southCount].Y() < to.Y(); southCount++ {
			centers[southCount].toggleIfWestOf(ring[i], to)
		}
		for ; southCount > 0 && centers[southCount-1].Y() >= to.Y(); southCount-- {
			centers[southCount-1].toggleIfWestOf(to, ring[i])
		}
	}
}

func (c *cellCenter) toggleIfWestOf(south, north orb.Point) {
	if (north.X()-south.X())*(c.Y()-south.Y()) > (north.Y()-south.Y())*(c.X()-south.X()) {
		c.isInside = !c.isInside
	}
}
