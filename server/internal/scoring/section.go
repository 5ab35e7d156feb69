package scoring

// section is a run of consecutive points with the lengths of its steps.
type section struct {
	points []Point
	// stepsM[i] is the distance from points[i] to points[i+1].
	stepsM []float64
	// isMotorized marks a section that is dropped and always leaves a gap.
	isMotorized bool
}

func newSection(points []Point) section {
	stepsM := make([]float64, len(points)-1)
	for i := range stepsM {
		stepsM[i] = MeasureDistance(points[i], points[i+1])
	}
	return section{points: points, stepsM: stepsM}
}

func (s section) measureLength() float64 {
	lengthM := 0.0
	for _, stepM := range s.stepsM {
		lengthM += stepM
	}
	return lengthM
}

// slice returns the part from the point at index first to the one at index last, inclusive.
func (s section) slice(first, last int) section {
	return section{points: s.points[first : last+1], stepsM: s.stepsM[first:last]}
}

func (s section) measureDuration() float64 {
	return s.points[len(s.points)-1].UnixS - s.points[0].UnixS
}
