package scoring

import (
	"slices"

	"github.com/paulmach/orb"
)

// cursor is a position on an edge with a direction of travel. It stands for the face on its left.
type cursor struct {
	edgeIndex  int
	isReversed bool
	// fraction is in [0, 1), measured in the direction of travel.
	fraction float64
}

// advanceEdge returns the start of the adjacent edge of the track, in the direction of travel.
func (c cursor) advanceEdge() cursor {
	if c.isReversed {
		return cursor{edgeIndex: c.edgeIndex - 1, isReversed: true}
	}
	return cursor{edgeIndex: c.edgeIndex + 1}
}

// boundaryTracer walks the boundary of a face by taking the leftmost branch at every node. It computes
// only the nodes that it passes: laps and stationary jitter have quadratically many others.
type boundaryTracer struct {
	*edgeTree

	// The corners passed so far. Most are at the start of an edge, where a slice is cheaper than the map.
	isVertexVisited   []bool
	isCrossingVisited map[cursor]bool

	// nearby describes the leaf of the latest step, in which a walk tends to continue.
	nearby neighborhood

	corners orb.Ring
}

func newBoundaryTracer(edges []edge, budget *workBudget) *boundaryTracer {
	return &boundaryTracer{
		edgeTree:          newEdgeTree(edges, budget),
		isVertexVisited:   make([]bool, 2*len(edges)),
		isCrossingVisited: map[cursor]bool{},
		corners:           make(orb.Ring, 0, len(edges)),
	}
}

// traceBoundary returns the closed boundary through start: anticlockwise around a face, or clockwise
// around a hole in one. It returns nil for a boundary that was traced or excluded before.
func (t *boundaryTracer) traceBoundary(start cursor) orb.Ring {
	first := t.findNextCorner(start)
	corner := first
	t.corners = t.corners[:0]
	for !t.budget.isExhausted() && t.markVisited(corner) {
		t.corners = append(t.corners, t.orientEdge(corner).interpolate(corner.fraction))
		corner = t.findNextCorner(corner)
	}
	if len(t.corners) == 0 || corner != first {
		return nil
	}
	return slices.Concat(t.corners, t.corners[:1])
}

// excludeBoundary makes any later walk along the boundary through start stop there.
func (t *boundaryTracer) excludeBoundary(start cursor) {
	t.markVisited(t.findNextCorner(start))
}

// markVisited reports whether this is the first visit to corner.
func (t *boundaryTracer) markVisited(corner cursor) bool {
	if corner.fraction > 0 {
		isFirst := !t.isCrossingVisited[corner]
		t.isCrossingVisited[corner] = true
		return isFirst
	}
	index := 2 * corner.edgeIndex
	if corner.isReversed {
		index++
	}
	isFirst := !t.isVertexVisited[index]
	t.isVertexVisited[index] = true
	return isFirst
}

func (t *boundaryTracer) orientEdge(c cursor) edge {
	if c.isReversed {
		return t.edges[c.edgeIndex].reverse()
	}
	return t.edges[c.edgeIndex]
}

// findNextCorner advances to the next change of direction. Along overlapping edges a position has several
// cursors, but a corner always gets that of the lowest edge index, so it identifies the boundary.
func (t *boundaryTracer) findNextCorner(c cursor) cursor {
	for t.budget.consumeUnits(len(t.nearby.edgeIndexes)) {
		if leaf := t.findLeaf(c.edgeIndex); leaf != t.nearby.leaf {
			t.nearby.loadLeaf(t.edgeTree, leaf)
		}
		current := t.orientEdge(c)
		if next := c.advanceEdge(); t.nearby.isOnlyBranch(current, next.edgeIndex) {
			c = next
		} else {
			c = t.findNextBranch(current, c.fraction, t.nearby.edgeIndexes)
		}
		if rankTurn(current.direction(), t.orientEdge(c).direction()) != turnNone {
			break
		}
	}
	return c
}

// findWestCursor returns a cursor of the face immediately west of vertex.
func (t *boundaryTracer) findWestCursor(vertex vector) cursor {
	approach := edge{vector{vertex.x - 1, vertex.y}, vertex}
	return t.findNextBranch(approach, 0, t.appendIntersecting(nil, rootNode, approach.bounds()))
}

// findNextBranch returns the leftmost branch at the first node of current after startFraction.
func (t *boundaryTracer) findNextBranch(current edge, startFraction float64, candidates []int) cursor {
	heading, bounds := current.direction(), current.bounds()

	var best cursor
	var bestDirection vector
	nodeFraction := 2.0
	for _, index := range candidates {
		if !t.edges[index].bounds().intersects(bounds) {
			continue
		}
		for _, isReversed := range [...]bool{false, true} {
			branch := t.orientEdge(cursor{edgeIndex: index, isReversed: isReversed})
			fraction, branchFraction, ok := current.findContact(branch)
			if !ok || fraction <= startFraction || fraction > nodeFraction {
				break
			}
			direction := branch.direction()
			// Before its end, current itself goes straight on, so only a left turn leaves it.
			if branchFraction == 1 || fraction < 1 && rankTurn(heading, direction) != turnLeft {
				continue
			}
			if fraction < nodeFraction || isFurtherLeft(heading, direction, bestDirection) {
				best, bestDirection, nodeFraction = cursor{index, isReversed, branchFraction}, direction, fraction
			}
		}
	}
	return best
}
