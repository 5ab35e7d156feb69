package activity

import (
	"fmt"
	"math"
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/simplify"
	"github.com/twpayne/go-polyline"

	"spokeland/internal/grid"
	"spokeland/internal/scoring"
)

const (
	// simplificationWindow is how many steps are simplified at once. Douglas-Peucker is quadratic at worst.
	simplificationWindow = 512
	metresPerDegree      = orb.EarthRadius * math.Pi / 180
)

// DecodePolyline builds points from an encoded polyline of precision 5 and each point's time in seconds
// after startedAt. Without offsetsS the points have no time. The error wraps ErrInvalidFormat or
// ErrLimitExceeded.
func DecodePolyline(encoded string, startedAt time.Time, offsetsS []float64) ([]scoring.Point, error) {
	var points []scoring.Point
	point := scoring.Point{UnixS: math.NaN()}
	for remaining := []byte(encoded); len(remaining) > 0; {
		if len(points) == MaxPointCount {
			return nil, fmt.Errorf("decode polyline: %w", newLimitError("points", MaxPointCount))
		}
		delta, rest, err := polyline.DecodeCoord(remaining)
		if err != nil {
			return nil, fmt.Errorf("decode polyline point %d: %w: %w", len(points), ErrInvalidFormat, err)
		}
		point.Lat, point.Lon = roundToPolyline(point.Lat+delta[0]), roundToPolyline(point.Lon+delta[1])
		points, remaining = append(points, point), rest
	}
	if len(offsetsS) > 0 && len(offsetsS) != len(points) {
		return nil, fmt.Errorf("decode polyline: %w: %d time offsets for %d points", ErrInvalidFormat, len(offsetsS), len(points))
	}
	for i, offsetS := range offsetsS {
		points[i].UnixS = convertToUnixSeconds(startedAt) + offsetS
	}
	return points, nil
}

// roundToPolyline keeps rounding errors from accumulating, which would hide a point at (0, 0).
func roundToPolyline(degrees float64) float64 {
	const scale = 1e5
	return math.Round(degrees*scale) / scale
}

// EncodePolylines returns one encoded polyline of precision 5 for each segment, simplified to toleranceM.
func EncodePolylines(segments [][]scoring.Point, toleranceM float64) []string {
	encoded := make([]string, len(segments))
	for i, segment := range segments {
		coordinates := [][]float64{{segment[0].Lat, segment[0].Lon}}
		for first := 0; first < len(segment)-1; first += simplificationWindow {
			window := segment[first:min(first+simplificationWindow+1, len(segment))]
			coordinates = append(coordinates, simplifyPoints(window, toleranceM)[1:]...)
		}
		encoded[i] = string(polyline.EncodeCoords(coordinates))
	}
	return encoded
}

// simplifyPoints returns [lat, lon] pairs. It works in a plane whose unit is one degree of latitude.
func simplifyPoints(points []scoring.Point, toleranceM float64) [][]float64 {
	origin := points[0]
	lonScale := math.Cos(origin.Lat * math.Pi / 180)
	line := make(orb.LineString, len(points))
	for i, point := range points {
		line[i] = orb.Point{grid.WrapLongitude(point.Lon-origin.Lon) * lonScale, point.Lat}
	}
	var coordinates [][]float64
	for _, kept := range simplify.DouglasPeucker(toleranceM / metresPerDegree).LineString(line) {
		coordinates = append(coordinates, []float64{kept.Y(), grid.WrapLongitude(origin.Lon + kept.X()/lonScale)})
	}
	return coordinates
}
