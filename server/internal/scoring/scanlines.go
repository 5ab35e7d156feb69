package scoring

import (
	"cmp"
	"slices"
)

const (
	// Scan lines run north and east every 2^scanLineShift mm (524 m), so a face of 1 km² meets several.
	scanLineShift = 19
	// minFaceWidthM is the width that a face needs on some scan line to be traced. It skips the slivers
	// between laps; a narrower face of 1 km² would be 200 km long.
	minFaceWidthM = 5
)

// scanCrossing is where an edge crosses a north-south scan line.
type scanCrossing struct {
	line      int64
	northingM float64
	// eastward has the face north of the crossing on its left.
	eastward cursor
}

func (c scanCrossing) westward() cursor {
	return cursor{c.eastward.edgeIndex, !c.eastward.isReversed, 1 - c.eastward.fraction}
}

// listSeeds returns cursors on every face that can be large enough for a ring, and some cursors that are
// known to be on the unbounded face.
func listSeeds(edges []edge) (candidates, unbounded []cursor) {
	for _, isRotated := range []bool{false, true} {
		crossings := listScanCrossings(edges, isRotated)
		for i, crossing := range crossings {
			if i == 0 || crossings[i-1].line != crossing.line {
				unbounded = append(unbounded, crossing.westward())
			}
			if i == len(crossings)-1 || crossings[i+1].line != crossing.line {
				unbounded = append(unbounded, crossing.eastward)
			} else if crossings[i+1].northingM-crossing.northingM >= minFaceWidthM {
				candidates = append(candidates, crossing.eastward)
			}
		}
	}
	return candidates, unbounded
}

// listScanCrossings returns the crossings by line, then from south to north. With isRotated it first turns
// the plane by a right angle, which gives those of the east-west lines.
func listScanCrossings(edges []edge, isRotated bool) []scanCrossing {
	var crossings []scanCrossing
	for index, e := range edges {
		if isRotated {
			e = edge{vector{e.from.y, -e.from.x}, vector{e.to.y, -e.to.x}}
		}
		isReversed := e.from.x > e.to.x
		if isReversed {
			e = e.reverse()
		}
		for line := e.from.x>>scanLineShift + 1; line <= e.to.x>>scanLineShift; line++ {
			// The lines lie between integer coordinates, so no vertex is on one.
			fraction := (float64(line<<scanLineShift-e.from.x) - 0.5) / float64(e.direction().x)
			crossings = append(crossings, scanCrossing{line, e.interpolate(fraction).Y(), cursor{index, isReversed, fraction}})
		}
	}
	slices.SortFunc(crossings, func(a, b scanCrossing) int {
		return cmp.Or(cmp.Compare(a.line, b.line), cmp.Compare(a.northingM, b.northingM))
	})
	return crossings
}
