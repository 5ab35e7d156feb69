package scoring

const (
	edgesPerLeaf = 16
	rootNode     = 1
)

// edgeTree is a binary tree of bounding boxes over edges in the order ridden. Consecutive edges are
// close to each other, so it needs no sorting and is built in linear time.
type edgeTree struct {
	edges []edge
	// boxes[n] bounds its children at 2n and 2n+1. The leaves start at index leafCount.
	boxes     []box
	leafCount int
	budget    *workBudget
}

func newEdgeTree(edges []edge, budget *workBudget) *edgeTree {
	leafCount := 1
	for leafCount*edgesPerLeaf < len(edges) {
		leafCount *= 2
	}
	tree := &edgeTree{edges: edges, boxes: make([]box, 2*leafCount), leafCount: leafCount, budget: budget}
	for node := leafCount; node < 2*leafCount; node++ {
		bounds := emptyBox
		start, end := tree.findLeafRange(node)
		for _, e := range edges[start:end] {
			bounds = bounds.union(e.bounds())
		}
		tree.boxes[node] = bounds
	}
	for node := leafCount - 1; node >= rootNode; node-- {
		tree.boxes[node] = tree.boxes[2*node].union(tree.boxes[2*node+1])
	}
	return tree
}

func (t *edgeTree) findLeaf(edgeIndex int) int {
	return t.leafCount + edgeIndex/edgesPerLeaf
}

func (t *edgeTree) findLeafRange(leaf int) (start, end int) {
	start = (leaf - t.leafCount) * edgesPerLeaf
	return min(start, len(t.edges)), min(start+edgesPerLeaf, len(t.edges))
}

// appendIntersecting appends, in ascending order, the indexes of the edges under node whose bounds
// intersect query.
func (t *edgeTree) appendIntersecting(indexes []int, node int, query box) []int {
	if node < t.leafCount {
		t.budget.consumeUnits(2)
		for child := 2 * node; child <= 2*node+1; child++ {
			if t.boxes[child].intersects(query) {
				indexes = t.appendIntersecting(indexes, child, query)
			}
		}
		return indexes
	}
	t.budget.consumeUnits(edgesPerLeaf)
	for i, end := t.findLeafRange(node); i < end; i++ {
		if t.edges[i].bounds().intersects(query) {
			indexes = append(indexes, i)
		}
	}
	return indexes
}
