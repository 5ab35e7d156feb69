package scoring

// neighborhood holds the edges that can touch those of one leaf of an edgeTree.
type neighborhood struct {
	leaf int
	// start and end are the half-open range of the leaf's own edges.
	start, end int
	// isMonotonic means that each of the leaf's edges touches none of the others but its two neighbours.
	isMonotonic bool
	// edgeIndexes includes the leaf's own edges; foreignBounds has the bounds of the rest.
	edgeIndexes   []int
	foreignBounds []box
}

func (n *neighborhood) loadLeaf(tree *edgeTree, leaf int) {
	n.leaf = leaf
	n.start, n.end = tree.findLeafRange(leaf)
	n.isMonotonic = isMonotonicChain(tree.edges[n.start:n.end])
	n.edgeIndexes = tree.appendIntersecting(n.edgeIndexes[:0], rootNode, tree.boxes[leaf])
	n.foreignBounds = n.foreignBounds[:0]
	for _, index := range n.edgeIndexes {
		if !n.isOwnEdge(index) {
			n.foreignBounds = append(n.foreignBounds, tree.edges[index].bounds())
		}
	}
}

func (n *neighborhood) isOwnEdge(index int) bool {
	return index >= n.start && index < n.end
}

// isOnlyBranch reports whether current, an edge of the leaf, certainly leads nowhere but to the adjacent
// edge at nextIndex. That holds for most of a ride, and saves computing intersections there.
func (n *neighborhood) isOnlyBranch(current edge, nextIndex int) bool {
	if !n.isMonotonic || !n.isOwnEdge(nextIndex) {
		return false
	}
	bounds := current.bounds()
	for _, foreign := range n.foreignBounds {
		if foreign.intersects(bounds) {
			return false
		}
	}
	return true
}

// isMonotonicChain reports whether the edges are connected and all advance along the chain's chord.
func isMonotonicChain(edges []edge) bool {
	position := edges[0].from
	chord := edges[len(edges)-1].to.subtract(position)
	for _, e := range edges {
		if e.from != position || e.direction().dot(chord) <= 0 {
			return false
		}
		position = e.to
	}
	return true
}
