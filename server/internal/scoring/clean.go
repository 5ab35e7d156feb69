package scoring

import "slices"

const (
	gapMedianFactor  = 10
	minGapThresholdM = 1_000
	maxGapThresholdM = 20_000

	minSpikeStepM    = 200
	minSpikeSpeedKmh = 150

	motorizedWindowS     = 180
	minMotorizedSpeedKmh = 85

	minSegmentLengthM = 100

	kmhPerMetrePerSecond = 3.6
)

// Track is a cleaned track.
type Track struct {
	// Segments are the runs of points between gaps. Each has at least two points.
	Segments [][]Point
	// DistanceM is the length of the segments.
	DistanceM float64
	// AverageSpeedKmh leaves out gaps and spikes, but includes motorized sections.
	AverageSpeedKmh float64
}

// Start returns the first point of a track that has a segment.
func (t Track) Start() Point {
	return t.Segments[0][0]
}

// End returns the last point of a track that has a segment.
func (t Track) End() Point {
	last := t.Segments[len(t.Segments)-1]
	return last[len(last)-1]
}

// CleanTrack drops unusable points, spikes, motorized sections and short segments, and splits the rest at
// its gaps. It does not modify recorded.
func CleanTrack(recorded []Point) Track {
	points := repairTimes(slices.DeleteFunc(slices.Clone(recorded), func(p Point) bool { return !p.HasPosition() }))
	if len(points) < 2 {
		return Track{}
	}
	whole := newSection(points)
	gapThresholdM := findGapThreshold(whole.stepsM)
	sections := whole.dropSpikes().splitAtGaps(gapThresholdM)
	averageSpeedKmh := measureAverageSpeed(sections)

	var classified []section
	for _, s := range sections {
		classified = append(classified, s.splitAtMotorized()...)
	}
	segments, distanceM := joinSections(classified, gapThresholdM)
	return Track{Segments: segments, DistanceM: distanceM, AverageSpeedKmh: averageSpeedKmh}
}

// repairTimes makes times non-decreasing and interpolates the missing ones. Outside the first and last
// timestamp there is nothing to interpolate: the adjacent point takes that time and the rest are dropped.
func repairTimes(points []Point) []Point {
	first := slices.IndexFunc(points, Point.HasTime)
	if first < 0 {
		return nil
	}
	last := first
	for i := first + 1; i < len(points); i++ {
		if !points[i].HasTime() {
			continue
		}
		if points[i].UnixS < points[last].UnixS {
			points[i].UnixS = points[last].UnixS
		}
		if i > last+1 {
			newSection(points[last : i+1]).interpolateTimes()
		}
		last = i
	}
	start, end := max(first-1, 0), min(last+1, len(points)-1)
	points[start].UnixS, points[end].UnixS = points[first].UnixS, points[last].UnixS
	return points[start : end+1]
}

// interpolateTimes times the inner points for a constant speed between the first and the last.
func (s section) interpolateTimes() {
	secondsPerMetre := 0.0
	if lengthM := s.measureLength(); lengthM > 0 {
		secondsPerMetre = s.measureDuration() / lengthM
	}
	for i := 1; i < len(s.points)-1; i++ {
		s.points[i].UnixS = s.points[i-1].UnixS + s.stepsM[i-1]*secondsPerMetre
	}
}

func findGapThreshold(stepsM []float64) float64 {
	// A median among the short steps is clamped anyway, so only the long ones need sorting.
	var longStepsM []float64
	for _, stepM := range stepsM {
		if stepM*gapMedianFactor > minGapThresholdM {
			longStepsM = append(longStepsM, stepM)
		}
	}
	medianIndex := (len(stepsM)-1)/2 - (len(stepsM) - len(longStepsM))
	if medianIndex < 0 {
		return minGapThresholdM
	}
	slices.Sort(longStepsM)
	return min(longStepsM[medianIndex]*gapMedianFactor, maxGapThresholdM)
}

func isFasterThan(speedKmh, distanceM, durationS float64) bool {
	return distanceM*kmhPerMetrePerSecond > speedKmh*durationS
}

func (s section) dropSpikes() section {
	// Compacting in place is safe: an iteration writes at or before index i after reading it.
	kept := s.points[:0]
	wasJump := false
	for i, stepM := range s.stepsM {
		isJump := stepM > minSpikeStepM && isFasterThan(minSpikeSpeedKmh, stepM, s.points[i+1].UnixS-s.points[i].UnixS)
		if !wasJump || !isJump {
			kept = append(kept, s.points[i])
		}
		wasJump = isJump
	}
	kept = append(kept, s.points[len(s.points)-1])
	if len(kept) == len(s.points) {
		return s
	}
	return newSection(kept)
}

func (s section) splitAtGaps(gapThresholdM float64) []section {
	var parts []section
	first := 0
	for i, stepM := range s.stepsM {
		if stepM > gapThresholdM {
			parts = append(parts, s.slice(first, i))
			first = i + 1
		}
	}
	return append(parts, s.slice(first, len(s.points)-1))
}

func measureAverageSpeed(sections []section) float64 {
	var distanceM, durationS float64
	for _, s := range sections {
		distanceM += s.measureLength()
		durationS += s.measureDuration()
	}
	if distanceM == 0 {
		return 0
	}
	return distanceM / durationS * kmhPerMetrePerSecond
}

// splitAtMotorized splits the section into alternating ridden and motorized parts.
func (s section) splitAtMotorized() []section {
	isMotorized := s.markMotorizedPoints()
	var parts []section
	first := 0
	for i := range s.points {
		if i == len(s.points)-1 || isMotorized[i+1] != isMotorized[i] {
			part := s.slice(first, i)
			part.isMotorized = isMotorized[i]
			parts = append(parts, part)
			first = i + 1
		}
	}
	return parts
}

func (s section) markMotorizedPoints() []bool {
	isMotorized := make([]bool, len(s.points))
	end, firstUnmarked, pathM := 0, 0, 0.0
	for i, stepM := range s.stepsM {
		start := s.points[i]
		for ; s.points[end].UnixS-start.UnixS < motorizedWindowS; end++ {
			if end == len(s.stepsM) {
				return isMotorized
			}
			pathM += s.stepsM[end]
		}
		// The path is at least as long as the straight line, and is already measured.
		durationS := s.points[end].UnixS - start.UnixS
		if isFasterThan(minMotorizedSpeedKmh, pathM, durationS) &&
			isFasterThan(minMotorizedSpeedKmh, MeasureDistance(start, s.points[end]), durationS) {
			for j := max(i, firstUnmarked); j <= end; j++ {
				isMotorized[j] = true
			}
			firstUnmarked = end + 1
		}
		pathM -= stepM
	}
	return isMotorized
}

// joinSections drops motorized and short sections, and joins the neighbours that no gap separates then.
func joinSections(sections []section, gapThresholdM float64) (segments [][]Point, distanceM float64) {
	canJoin := false
	for _, s := range sections {
		if s.isMotorized {
			canJoin = false
			continue
		}
		lengthM := s.measureLength()
		if lengthM < minSegmentLengthM {
			continue
		}
		distanceM += lengthM
		if canJoin {
			previous := segments[len(segments)-1]
			if stepM := MeasureDistance(previous[len(previous)-1], s.points[0]); stepM <= gapThresholdM {
				segments[len(segments)-1] = append(previous, s.points...)
				distanceM += stepM
				continue
			}
		}
		segments = append(segments, slices.Clip(s.points))
		canJoin = true
	}
	return segments, distanceM
}
