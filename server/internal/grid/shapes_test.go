package grid

import (
	"slices"
	"strings"
	"testing"
)

var origin = FindCell(52.5125, 13.372)

// parseMap returns, in ascending order, the cells drawn with one of symbols. origin is the bottom left.
func parseMap(rows []string, symbols string) []CellID {
	var cells []CellID
	for y, row := range rows {
		for x, symbol := range row {
			if strings.ContainsRune(symbols, symbol) {
				cells = append(cells, origin.Offset(x, len(rows)-1-y))
			}
		}
	}
	slices.Sort(cells)
	return cells
}

func TestFindMaxSquareReturnsTheLargestFullBlock(t *testing.T) {
	cells := parseMap([]string{
		"#.###",
		"#####",
		"#####",
		"##.##",
	}, "#")
	slices.Reverse(cells)
	if side, southWest := FindMaxSquare(cells); side != 3 || southWest != origin.Offset(2, 1) {
		t.Errorf("expected side 3 at %s, actual %d at %s", origin.Offset(2, 1), side, southWest)
	}
}

func TestFindMaxSquareOfNoCellsIsZero(t *testing.T) {
	if actual, _ := FindMaxSquare(nil); actual != 0 {
		t.Errorf("expected side 0, actual %d", actual)
	}
}

func TestFindMaxSquareStopsAtTheEquator(t *testing.T) {
	north, south := FindCell(0.001, -78.46), FindCell(-0.001, -78.46)
	if actual, _ := FindMaxSquare([]CellID{north, north.Offset(1, 0), south, south.Offset(1, 0)}); actual != 1 {
		t.Errorf("expected side 1, actual %d", actual)
	}
}

func TestFindMaxClusterReturnsTheLargestConnectedInterior(t *testing.T) {
	rows := []string{
		".#...##.",
		"###.#cc#",
		".#..#c#.",
		".....#..",
	}
	if expected, actual := parseMap(rows, "c"), FindMaxCluster(parseMap(rows, "#c")); !slices.Equal(expected, actual) {
		t.Errorf("expected %v, actual %v", expected, actual)
	}
}

func TestFindMaxClusterDoesNotConnectDiagonally(t *testing.T) {
	cells := parseMap([]string{
		"..#.",
		".###",
		"###.",
		".#..",
	}, "#")
	if actual := FindMaxCluster(cells); len(actual) != 1 {
		t.Errorf("expected 1 cell, actual %v", actual)
	}
}
