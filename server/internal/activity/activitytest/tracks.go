// Package activitytest builds synthetic tracks and ride files for tests, fakes and benchmarks.
package activitytest

import (
	"math"
	"time"

	"github.com/paulmach/orb"

	"spokeland/internal/grid"
	"spokeland/internal/scoring"
)

const maxStepM = 45

// BuildTrack returns a track through lon/lat waypoints at a constant speed, with a point about every 45 m.
func BuildTrack(start time.Time, speedKmh float64, waypoints ...orb.Point) []scoring.Point {
	from := scoring.Point{Lat: waypoints[0].Lat(), Lon: waypoints[0].Lon(), UnixS: float64(start.UnixMilli()) / 1000}
	points := []scoring.Point{from}
	for _, waypoint := range waypoints[1:] {
		to := scoring.Point{Lat: waypoint.Lat(), Lon: waypoint.Lon()}
		distanceM := scoring.MeasureDistance(from, to)
		to.UnixS = from.UnixS + distanceM/(speedKmh/3.6)
		stepCount := math.Ceil(distanceM / maxStepM)
		for step := 1.0; step < stepCount; step++ {
			points = append(points, scoring.InterpolatePoint(from, to, step/stepCount))
		}
		points = append(points, to)
		from = to
	}
	return points
}

// BuildCellTrack returns a track through the centres of cells. It also crosses the cells between them.
func BuildCellTrack(start time.Time, speedKmh float64, cells ...grid.CellID) []scoring.Point {
	waypoints := make([]orb.Point, len(cells))
	for i, cell := range cells {
		lat, lon := cell.Center()
		waypoints[i] = orb.Point{lon, lat}
	}
	return BuildTrack(start, speedKmh, waypoints...)
}

// BuildLoop returns an anticlockwise rectangle of widthKm by heightKm from the centre of southWest. It
// traverses southWest twice, and encloses (widthKm-1) * (heightKm-1) cells that it does not cross.
func BuildLoop(start time.Time, speedKmh float64, southWest grid.CellID, widthKm, heightKm int) []scoring.Point {
	return BuildCellTrack(start, speedKmh,
		southWest, southWest.Offset(widthKm, 0), southWest.Offset(widthKm, heightKm), southWest.Offset(0, heightKm), southWest)
}
