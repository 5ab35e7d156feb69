package grid

import "slices"

// FindMaxSquare returns the side and the south-west cell of the largest square block in cells, or zeros
// if cells is empty. Of equal blocks it returns the one with the lowest ID.
func FindMaxSquare(cells []CellID) (side int, southWest CellID) {
	// Ascending order visits a cell after its western and southern neighbours.
	sideByNorthEast := make(map[CellID]int, len(cells))
	for _, cell := range slices.Sorted(slices.Values(cells)) {
		blockSide := 1 + min(
			sideByNorthEast[cell.Offset(-1, 0)],
			sideByNorthEast[cell.Offset(0, -1)],
			sideByNorthEast[cell.Offset(-1, -1)],
		)
		sideByNorthEast[cell] = blockSide
		if blockSide > side {
			side, southWest = blockSide, cell.Offset(1-blockSide, 1-blockSide)
		}
	}
	return side, southWest
}

// FindMaxCluster returns, in ascending order, the largest edge-connected set of cells whose four neighbours
// are all in cells. Of equal clusters it returns the one with the lowest ID.
func FindMaxCluster(cells []CellID) []CellID {
	isPresent := make(map[CellID]bool, len(cells))
	for _, cell := range cells {
		isPresent[cell] = true
	}
	isInterior := make(map[CellID]bool)
	for _, cell := range cells {
		if !slices.ContainsFunc(cell.listNeighbors(), func(neighbor CellID) bool { return !isPresent[neighbor] }) {
			isInterior[cell] = true
		}
	}

	var largest []CellID
	for _, cell := range slices.Sorted(slices.Values(cells)) {
		if !isInterior[cell] {
			continue
		}
		if cluster := extractCluster(isInterior, cell); len(cluster) > len(largest) {
			largest = cluster
		}
	}
	slices.Sort(largest)
	return largest
}

// extractCluster removes the cells connected to start from remaining, and returns them.
func extractCluster(remaining map[CellID]bool, start CellID) []CellID {
	delete(remaining, start)
	cluster := []CellID{start}
	for i := 0; i < len(cluster); i++ {
		for _, neighbor := range cluster[i].listNeighbors() {
			if remaining[neighbor] {
				delete(remaining, neighbor)
				cluster = append(cluster, neighbor)
			}
		}
	}
	return cluster
}

func (id CellID) listNeighbors() []CellID {
	return []CellID{id.Offset(-1, 0), id.Offset(1, 0), id.Offset(0, -1), id.Offset(0, 1)}
}
