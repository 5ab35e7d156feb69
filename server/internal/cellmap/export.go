package cellmap

import (
	"cmp"
	"context"
	"fmt"
	"image/color"
	"maps"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"spokeland/internal/grid"
	"spokeland/internal/mapfile"
)

// maxUnexploredCellCount keeps a document small enough for a route planner to draw.
const maxUnexploredCellCount = 500

var (
	withinReachColor = color.RGBA{R: 0x22, G: 0xc5, B: 0x5e}
	atRiskColor      = color.RGBA{R: 0xef, G: 0x44, B: 0x44}
	unexploredColor  = color.RGBA{R: 0x25, G: 0x63, B: 0xeb}
)

type direction struct {
	eastKm, northKm int
	bearingDeg      float64
}

var directions = []direction{{0, 1, 0}, {1, 0, 90}, {0, -1, 180}, {-1, 0, 270}}

// BuildTargetDocument returns a view's targets and the unexplored cells beside its explored ones.
func (s *Service) BuildTargetDocument(ctx context.Context, view View) (mapfile.Document, error) {
	targets, err := s.GetTargets(ctx, view)
	if err != nil {
		return mapfile.Document{}, err
	}
	explored, err := s.GetExploredMap(ctx, view, Area{includesOwnCells: true})
	if err != nil {
		return mapfile.Document{}, err
	}
	home := orb.Point{view.viewer.HomeCity.Lon, view.viewer.HomeCity.Lat}
	return mapfile.Document{
		Title:        fmt.Sprintf("Spokeland targets %s", view.week.Key),
		BaseFileName: fmt.Sprintf("spokeland-targets-%s", view.week.Key),
		Layers: []mapfile.Layer{
			{Name: "Within reach", Color: withinReachColor, CellIDs: targets.WithinReachCellIDs},
			{Name: "At risk", Color: atRiskColor, CellIDs: targets.AtRiskCellIDs},
			{Name: "Unexplored", Color: unexploredColor, CellIDs: listUnexploredNeighbors(explored.VisitedCellIDs, home)},
		},
	}, nil
}

// listUnexploredNeighbors returns the unexplored cells that share an edge with an explored one, nearest to home first.
func listUnexploredNeighbors(sortedExploredIDs []grid.CellID, home orb.Point) []grid.CellID {
	distancesM := map[grid.CellID]float64{}
	for _, cellID := range sortedExploredIDs {
		for _, side := range directions {
			// Most cells of a large territory are interior, and this test needs no geometry.
			if containsCell(sortedExploredIDs, cellID.Offset(side.eastKm, side.northKm)) {
				continue
			}
			if neighborID := findNeighbor(cellID, side); !containsCell(sortedExploredIDs, neighborID) {
				distancesM[neighborID] = geo.Distance(home, getCenter(neighborID))
			}
		}
	}
	nearestIDs := slices.SortedFunc(maps.Keys(distancesM), func(a, b grid.CellID) int {
		return cmp.Or(cmp.Compare(distancesM[a], distancesM[b]), cmp.Compare(a, b))
	})
	return nearestIDs[:min(len(nearestIDs), maxUnexploredCellCount)]
}

// findNeighbor also crosses into the next zone or hemisphere. At the polar edge of the grid it stays in the last row.
func findNeighbor(cellID grid.CellID, side direction) grid.CellID {
	if neighborID := cellID.Offset(side.eastKm, side.northKm); len(neighborID.Outline()) > 0 {
		return neighborID
	}
	// A cell's centre is at most half a side from each of its edges.
	const stepM = grid.CellSizeM/2 + 50
	position := geo.PointAtBearingAndDistance(getCenter(cellID), side.bearingDeg, stepM)
	return grid.FindCell(min(max(position.Lat(), grid.MinLatitude), grid.MaxLatitude), grid.WrapLongitude(position.Lon()))
}

func getCenter(cellID grid.CellID) orb.Point {
	lat, lon := cellID.Center()
	return orb.Point{lon, lat}
}
