package activitytest

import (
	"math"
	"math/rand/v2"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"spokeland/internal/scoring"
)

// ResampleTrack returns the track as a device records it, with a point every intervalS seconds.
func ResampleTrack(points []scoring.Point, intervalS float64) []scoring.Point {
	var samples []scoring.Point
	unixS := points[0].UnixS
	for i, to := range points[1:] {
		for from := points[i]; unixS < to.UnixS; unixS += intervalS {
			samples = append(samples, scoring.InterpolatePoint(from, to, (unixS-from.UnixS)/(to.UnixS-from.UnixS)))
		}
	}
	return append(samples, points[len(points)-1])
}

// InsertStop returns the track with a stop of durationS seconds at the point at index.
func InsertStop(points []scoring.Point, index int, durationS float64) []scoring.Point {
	stopped := slices.Concat(points[:index+1], points[index:])
	for i := index + 1; i < len(stopped); i++ {
		stopped[i].UnixS += durationS
	}
	return stopped
}

// AddJitter returns the track with independent Gaussian noise of sigmaM metres on both axes of each point.
func AddJitter(points []scoring.Point, sigmaM float64, random *rand.Rand) []scoring.Point {
	noisy := make([]scoring.Point, len(points))
	for i, point := range points {
		distanceM := sigmaM * math.Hypot(random.NormFloat64(), random.NormFloat64())
		moved := geo.PointAtBearingAndDistance(orb.Point{point.Lon, point.Lat}, 360*random.Float64(), distanceM)
		noisy[i] = scoring.Point{Lat: moved.Lat(), Lon: moved.Lon(), UnixS: point.UnixS}
	}
	return noisy
}
