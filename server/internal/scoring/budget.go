package scoring

import "errors"

// ErrTooComplex reports a track whose rings cannot be found within the work budget.
var ErrTooComplex = errors.New("track has too many self-intersections")

// workBudget bounds the search for rings, which a constructed track could make quadratic. One unit is about
// the cost of examining one edge. A recorded ride needs under 100 units an edge.
type workBudget struct {
	remaining int
}

func newWorkBudget(edgeCount int) *workBudget {
	const (
		baseUnits    = 5_000_000
		unitsPerEdge = 5_000
		maxUnits     = 500_000_000
	)
	return &workBudget{remaining: min(baseUnits+unitsPerEdge*edgeCount, maxUnits)}
}

// spend deducts units and reports whether the work may go ahead.
func (b *workBudget) spend(units int) bool {
	b.remaining -= units
	return !b.isExhausted()
}

func (b *workBudget) isExhausted() bool {
	return b.remaining < 0
}
