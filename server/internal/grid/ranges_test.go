package grid

import (
	"slices"
	"testing"

	"github.com/paulmach/orb"
)

var testBoxes = map[string]orb.Bound{
	"inside one zone":         newBound(13.3, 52.45, 13.5, 52.55),
	"across a zone boundary":  newBound(-0.1, 51.45, 0.1, 51.55),
	"across the equator":      newBound(-78.5, -0.05, -78.4, 0.05),
	"across the antimeridian": newBound(179.95, -16.85, -179.95, -16.75),
	"corner of Norway's zone": newBound(2.9, 55.95, 3.1, 56.05),
	"Svalbard":                newBound(8.7, 71.95, 9.3, 72.05),
	"a single position":       newBound(13.372, 52.5125, 13.372, 52.5125),
	"500 km":                  newBound(8, 48, 15, 52.5),
}

func TestListRangesCoversEveryPositionInTheBox(t *testing.T) {
	const stepCount = 64
	for name, box := range testBoxes {
		t.Run(name, func(t *testing.T) {
			ranges := ListRanges(box)
			for i := range (stepCount + 1) * (stepCount + 1) {
				lat := box.Bottom() + (box.Top()-box.Bottom())*float64(i/(stepCount+1))/stepCount
				lon := box.Left() + WrapLongitude(box.Right()-box.Left())*float64(i%(stepCount+1))/stepCount
				cell := FindCell(lat, WrapLongitude(lon))
				if !slices.ContainsFunc(ranges, func(r Range) bool { return r.First <= cell && cell <= r.Last }) {
					t.Fatalf("expected a range with %s", cell)
				}
			}
		})
	}
}

func TestListRangesHoldsNoCellOutsideTheBox(t *testing.T) {
	box := testBoxes["across a zone boundary"]
	for _, r := range ListRanges(box) {
		for cell := r.First; cell <= r.Last; cell++ {
			if outline := cell.Outline(); len(outline) == 0 || !outline.Bound().Intersects(box) {
				t.Errorf("expected %s to meet %v", cell, box)
			}
		}
	}
}

func TestListRangesAreAscendingAndDisjoint(t *testing.T) {
	for name, box := range testBoxes {
		var previous Range
		for _, r := range ListRanges(box) {
			if r.First <= previous.Last || r.Last < r.First {
				t.Fatalf("%s: expected %v to follow %v", name, r, previous)
			}
			previous = r
		}
	}
}

func TestListRangesIsEmptyBeyondTheGrid(t *testing.T) {
	if actual := ListRanges(newBound(10, 85, 11, 86)); len(actual) != 0 {
		t.Errorf("expected no ranges, actual %v", actual)
	}
}
