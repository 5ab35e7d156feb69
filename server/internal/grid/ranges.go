package grid

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
)

// Range is an inclusive range of cell IDs within one column.
type Range struct {
	First, Last CellID
}

// ListRanges returns the ascending, disjoint ranges of the cells that meet a lon/lat box. A box whose
// minimum longitude exceeds its maximum spans the antimeridian. The caller limits the box's size: there
// is about one range for each kilometre of its width.
func ListRanges(bounds orb.Bound) []Range {
	boxes := []orb.Bound{bounds}
	if bounds.Left() > bounds.Right() {
		boxes = []orb.Bound{
			newBound(bounds.Left(), bounds.Bottom(), 180, bounds.Top()),
			newBound(-180, bounds.Bottom(), bounds.Right(), bounds.Top()),
		}
	}
	var ranges []Range
	for _, box := range boxes {
		for zone := Zone(1); zone <= zoneCount; zone++ {
			for _, extent := range zone.listExtents() {
				if overlap, ok := intersectBounds(box, extent); ok {
					ranges = zone.appendRanges(ranges, overlap)
				}
			}
		}
	}
	return mergeRanges(ranges)
}

func intersectBounds(a, b orb.Bound) (orb.Bound, bool) {
	west, east := max(a.Left(), b.Left()), min(a.Right(), b.Right())
	south, north := max(a.Bottom(), b.Bottom()), min(a.Top(), b.Top())
	return newBound(west, south, east, north), west <= east && south <= north
}

// appendRanges appends, for each column that box meets, the rows between its lowest and highest point there.
func (z Zone) appendRanges(ranges []Range, box orb.Bound) []Range {
	outline := z.projectOutline(box)
	extent := outline.Bound()
	for column := floorToKm(extent.Left()); column <= floorToKm(extent.Right()); column++ {
		west := float64(column) * CellSizeM
		parts := clip.LineString(newBound(west, extent.Bottom(), west+CellSizeM, extent.Top()), outline)
		if len(parts) == 0 {
			continue
		}
		firstRow, lastRow := floorToKm(parts.Bound().Bottom()), floorToKm(parts.Bound().Top())
		if firstRow < 0 && lastRow >= 0 {
			ranges = append(ranges, Range{newCellID(z, column, firstRow), newCellID(z, column, -1)})
			firstRow = 0
		}
		ranges = append(ranges, Range{newCellID(z, column, firstRow), newCellID(z, column, lastRow)})
	}
	return ranges
}

// projectOutline projects the sides of box, which curve in UTM, to within half a metre.
func (z Zone) projectOutline(box orb.Bound) orb.LineString {
	const maxStepDeg = 0.05
	corners := box.ToRing()
	var outline orb.LineString
	for i, start := range corners[:4] {
		deltaLon, deltaLat := corners[i+1].Lon()-start.Lon(), corners[i+1].Lat()-start.Lat()
		stepCount := int(math.Hypot(deltaLon, deltaLat)/maxStepDeg) + 1
		for step := range stepCount {
			fraction := float64(step) / float64(stepCount)
			outline = append(outline, z.Project(start.Lat()+fraction*deltaLat, start.Lon()+fraction*deltaLon))
		}
	}
	return append(outline, outline[0])
}

func mergeRanges(ranges []Range) []Range {
	slices.SortFunc(ranges, func(a, b Range) int { return cmp.Compare(a.First, b.First) })
	merged := ranges[:0]
	for _, next := range ranges {
		if last := len(merged) - 1; last >= 0 && next.First <= merged[last].Last {
			merged[last].Last = max(merged[last].Last, next.Last)
		} else {
			merged = append(merged, next)
		}
	}
	return merged
}
