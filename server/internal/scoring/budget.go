package scoring

import "errors"

// ErrTooComplex reports a track whose rings cannot be found within the work budget.
var ErrTooComplex = errors.New("track has too many self-intersections")

// workBudget bounds the search for rings, which a constructed track could make quadratic. One unit is about
// the cost of examining one edge. A day of velodrome laps, or of stationary jitter, needs a tenth of its budget.
type workBudget struct {
	remaining int
}

func newWorkBudget(edgeCount int, distanceM float64) *workBudget {
	const (
		baseUnits    = 5_000_000
		unitsPerEdge = 5_000
		// A long, narrow ring has many cells in its bounds, however few its edges.
		unitsPerMetre = 50
		maxUnits      = 500_000_000
	)
	return &workBudget{remaining: min(baseUnits+unitsPerEdge*edgeCount+unitsPerMetre*int(distanceM), maxUnits)}
}

// consumeUnits deducts units and reports whether the work may go ahead.
func (b *workBudget) consumeUnits(units int) bool {
	b.remaining -= units
	return !b.isExhausted()
}

func (b *workBudget) isExhausted() bool {
	return b.remaining < 0
}
