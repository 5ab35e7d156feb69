package scoring

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"
)

// buildPath returns the edges through positions given in metres.
func buildPath(positions ...[2]float64) []edge {
	var edges []edge
	for i, position := range positions[1:] {
		edges = append(edges, edge{newVector(positions[i]), newVector(position)})
	}
	return edges
}

// buildSquare returns a square whose south-west and north-east corners are on the line x = y.
func buildSquare(minM, maxM float64) []edge {
	return buildPath([][2]float64{{minM, minM}, {maxM, minM}, {maxM, maxM}, {minM, maxM}, {minM, minM}}...)
}

func assertFaceAreas(t *testing.T, edges []edge, expected ...float64) {
	t.Helper()
	var actual []float64
	for _, f := range findLargeFaces(edges, newWorkBudget(len(edges), 0)) {
		actual = append(actual, f.areaKm2)
	}
	slices.Sort(actual)
	slices.Sort(expected)
	if !cmp.Equal(expected, actual, cmpopts.EquateApprox(0, 1e-6), cmpopts.EquateEmpty()) {
		t.Fatalf("expected areas %v, actual %v", expected, actual)
	}
}

func TestHoleBetweenScanLinesIsSubtracted(t *testing.T) {
	assertFaceAreas(t, slices.Concat(buildSquare(0, 2000), buildSquare(600, 700)), 3.99)
}

func TestNestedHoleBelongsToTheInnermostFace(t *testing.T) {
	assertFaceAreas(t, slices.Concat(buildSquare(0, 6000), buildSquare(2000, 4000), buildSquare(1000, 5000)), 4, 12, 20)
}

func TestPathThatEndsExactlyOnAnEdgeClosesAFace(t *testing.T) {
	assertFaceAreas(t, buildPath([][2]float64{{0, 0}, {3000, 0}, {3000, 2000}, {1000, 2000}, {1000, 0}}...), 4)
}

func TestPathThatTouchesAnEdgeFromOutsideLeavesTheFaceClosed(t *testing.T) {
	assertFaceAreas(t, slices.Concat(buildSquare(0, 2000), buildPath([][2]float64{{1000, -1000}, {1000, 0}}...)), 4)
}

func TestPathThatEndsOneMillimetreFromAnEdgeClosesNothing(t *testing.T) {
	assertFaceAreas(t, buildPath([][2]float64{{0, 0}, {3000, 0}, {3000, 2000}, {1000, 2000}, {1000, 0.001}}...))
}

func TestNarrowFaceBetweenNorthSouthScanLinesIsFound(t *testing.T) {
	assertFaceAreas(t, buildPath([][2]float64{{100, 0}, {120, 0}, {120, 60_000}, {100, 60_000}, {100, 0}}...), 1.2)
}

const (
	latticeSize     = 12
	latticeSpacingM = 700
)

// latticeWall separates two squares. It is the sum of their coordinates, so it has no direction.
type latticeWall [2]int

var latticeDirections = [][2]int{{1, 0}, {0, 1}, {-1, 0}, {0, -1}}

// buildLatticeWalk returns a random walk along a lattice, which retraces, overlaps and touches itself.
func buildLatticeWalk(random *rand.Rand, walls map[latticeWall]bool) []edge {
	x, y := random.IntN(latticeSize), random.IntN(latticeSize)
	positions := [][2]float64{{float64(x * latticeSpacingM), float64(y * latticeSpacingM)}}
	for range random.IntN(60) {
		direction, length := latticeDirections[random.IntN(4)], 1+random.IntN(8)
		if endX, endY := x+direction[0]*length, y+direction[1]*length; min(endX, endY) < 0 || max(endX, endY) > latticeSize {
			continue
		}
		// Some legs have many short edges, as a recorded ride has.
		start, edgeCount := positions[len(positions)-1], []int{1, 2, 35}[random.IntN(3)]
		for i := 1; i <= edgeCount; i++ {
			distanceM := length * latticeSpacingM * i / edgeCount
			positions = append(positions, [2]float64{start[0] + float64(direction[0]*distanceM), start[1] + float64(direction[1]*distanceM)})
		}
		for range length {
			walls[latticeWall{2*x + direction[0] - 1, 2*y + direction[1] - 1}] = true
			x, y = x+direction[0], y+direction[1]
		}
	}
	return buildPath(positions...)
}

func listFloodFillAreas(walls map[latticeWall]bool) []float64 {
	isFilled := map[[2]int]bool{}
	var fillRegion func(x, y int) int
	fillRegion = func(x, y int) int {
		if min(x, y) < -1 || max(x, y) > latticeSize || isFilled[[2]int{x, y}] {
			return 0
		}
		isFilled[[2]int{x, y}] = true
		squareCount := 1
		for _, direction := range latticeDirections {
			if !walls[latticeWall{2*x + direction[0], 2*y + direction[1]}] {
				squareCount += fillRegion(x+direction[0], y+direction[1])
			}
		}
		return squareCount
	}
	fillRegion(-1, -1)

	var areasKm2 []float64
	for i := range latticeSize * latticeSize {
		squareCount := fillRegion(i/latticeSize, i%latticeSize)
		if areaKm2 := float64(squareCount*latticeSpacingM*latticeSpacingM) / squareMetresPerKm2; areaKm2 >= minRingAreaKm2 {
			areasKm2 = append(areasKm2, areaKm2)
		}
	}
	return areasKm2
}

func TestFacesOfLatticeWalksEqualAFloodFill(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 0))
	for range 500 {
		walls := map[latticeWall]bool{}
		var edges []edge
		for range 1 + random.IntN(4) {
			edges = append(edges, buildLatticeWalk(random, walls)...)
		}
		assertFaceAreas(t, edges, listFloodFillAreas(walls)...)
	}
}
