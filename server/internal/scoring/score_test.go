package scoring_test

import (
	"errors"
	"math"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/paulmach/orb"

	"spokeland/internal/activity/activitytest"
	"spokeland/internal/grid"
	"spokeland/internal/scoring"
)

// At speedKmh a cell takes 100 s.
const speedKmh = 36

var (
	startTime = time.Date(2025, time.May, 10, 8, 0, 0, 0, time.UTC)
	origin    = grid.FindCell(52.5125, 13.372)
)

func assertNear(t *testing.T, expected, actual, tolerance float64) {
	t.Helper()
	if math.IsNaN(actual) || math.Abs(actual-expected) > tolerance {
		t.Errorf("expected %v within %v, actual %v", expected, tolerance, actual)
	}
}

func assertOneRing(t *testing.T, expectedAreaKm2 float64, score scoring.Score) {
	t.Helper()
	if len(score.RingAreasKm2) != 1 {
		t.Fatalf("expected one ring, actual areas %v", score.RingAreasKm2)
	}
	assertNear(t, expectedAreaKm2, score.RingAreasKm2[0], 0.1)
}

func findVisit(t *testing.T, score scoring.Score, cell grid.CellID) scoring.Visit {
	t.Helper()
	index := slices.IndexFunc(score.Visits, func(visit scoring.Visit) bool { return visit.CellID == cell })
	if index < 0 {
		t.Fatalf("expected a visit to %s, actual %v", cell, score.Visits)
	}
	return score.Visits[index]
}

// buildOpenLoop returns a loop of 2 by 2 km that stops about distanceM before its start.
func buildOpenLoop(distanceM float64) []scoring.Point {
	points := activitytest.BuildLoop(startTime, speedKmh, origin, 2, 2)
	for scoring.MeasureDistance(points[0], points[len(points)-1]) < distanceM {
		points = points[:len(points)-1]
	}
	return points
}

func TestVisitHasTheTimeOfItsLastCountedEntry(t *testing.T) {
	score := scorePoints(t, activitytest.BuildCellTrack(startTime, speedKmh, origin, origin.Offset(1, 0), origin))
	assertNear(t, 150, findVisit(t, score, origin).LastTraversalAt.Sub(startTime).Seconds(), 0.1)
}

func TestRingCellHasTheEndTimeOfTheRide(t *testing.T) {
	points := activitytest.BuildLoop(startTime, speedKmh, origin, 2, 2)
	expected := scoring.Visit{CellID: origin.Offset(1, 1), TraversalCount: 1, ViaRing: true, LastTraversalAt: points[len(points)-1].Time()}
	if actual := findVisit(t, scorePoints(t, points), expected.CellID); actual != expected {
		t.Errorf("expected %v, actual %v", expected, actual)
	}
}

func TestOversizedLoopReportsItsArea(t *testing.T) {
	score := scorePoints(t, activitytest.BuildLoop(startTime, speedKmh, origin, 11, 10))
	assertNear(t, 110, score.OversizedAreaKm2, 0.05)
}

func TestNearlyClosedLoopReportsItsClosingDistance(t *testing.T) {
	assertNear(t, 400, scorePoints(t, buildOpenLoop(400)).ClosingDistanceM, 45)
}

func TestLoopThatEndsFarFromItsStartReportsNoClosingDistance(t *testing.T) {
	assertNear(t, 0, scorePoints(t, buildOpenLoop(1100)).ClosingDistanceM, 0)
}

func TestFiftyNoisyLapsAreOneRing(t *testing.T) {
	lap := []grid.CellID{origin, origin.Offset(2, 0), origin.Offset(2, 1), origin.Offset(0, 1), origin}
	points := activitytest.ResampleTrack(activitytest.BuildCellTrack(startTime, speedKmh, slices.Repeat(lap, 50)...), 1)
	assertOneRing(t, 2, scorePoints(t, activitytest.AddJitter(points, 3, rand.New(rand.NewPCG(1, 0)))))
}

func TestOvernightJitterKeepsTheRing(t *testing.T) {
	stopped := activitytest.InsertStop(activitytest.BuildLoop(startTime, speedKmh, origin, 2, 2), 60, 10*3600)
	points := activitytest.AddJitter(activitytest.ResampleTrack(stopped, 1), 3, rand.New(rand.NewPCG(1, 0)))
	assertOneRing(t, 4, scorePoints(t, points))
}

func TestLongNarrowLoopWithFewPointsIsARing(t *testing.T) {
	route := activitytest.BuildTrack(startTime, speedKmh, orb.Point{13, 52}, orb.Point{15.4, 53.5}, orb.Point{15.41, 53.5}, orb.Point{13, 52})
	if actual := scorePoints(t, activitytest.ResampleTrack(route, 60)).RingAreasKm2; len(actual) != 1 {
		t.Errorf("expected one ring, actual areas %v", actual)
	}
}

func TestTrackWhoseEveryEdgeIsNearEveryOtherIsRefused(t *testing.T) {
	// A zigzag of diagonal steps, 1 cm apart, inside a loop.
	points := activitytest.BuildLoop(startTime, speedKmh, origin, 2, 2)
	end := points[len(points)-1]
	for i := range 6000 {
		offsetDeg := 0.001 + 0.0005*float64(i%2)
		points = append(points, scoring.Point{
			Lat: end.Lat + offsetDeg, Lon: end.Lon + offsetDeg + 1e-7*float64(i), UnixS: end.UnixS + 100*float64(i+1),
		})
	}
	if _, actual := scoring.ScoreTrack(scoring.CleanTrack(points)); !errors.Is(actual, scoring.ErrTooComplex) {
		t.Errorf("expected ErrTooComplex, actual %v", actual)
	}
}

// FuzzScoreTrack reads each three bytes of moves as a signed step north, a signed step east and a duration.
func FuzzScoreTrack(f *testing.F) {
	square := []byte{0, 100, 200, 100, 0, 200, 0, 156, 200, 156, 0, 200}
	f.Add(52.5, 13.4, square)
	f.Add(-0.01, 179.99, slices.Repeat(square, 3))
	f.Add(83.9, 8.9, square)
	f.Add(55.99, 2.99, []byte{90, 90, 255, 166, 0, 255, 90, 166, 255, 0, 0, 0, 166, 0, 255})
	f.Fuzz(func(t *testing.T, lat, lon float64, moves []byte) {
		const degreesPerUnit = 0.0003
		point := scoring.Point{Lat: lat, Lon: lon}
		points := []scoring.Point{point}
		for ; len(moves) >= 3; moves = moves[3:] {
			point.Lat += float64(int8(moves[0])) * degreesPerUnit
			point.Lon = grid.WrapLongitude(point.Lon + float64(int8(moves[1]))*degreesPerUnit)
			point.UnixS += 3 * float64(moves[2])
			points = append(points, point)
		}
		score, err := scoring.ScoreTrack(scoring.CleanTrack(points))
		if errors.Is(err, scoring.ErrTooComplex) {
			return
		}
		for _, areaKm2 := range score.RingAreasKm2 {
			assertNear(t, 50.5, areaKm2, 49.5)
		}
		for _, visit := range score.Visits {
			if visit.TraversalCount < 1 || visit.LastTraversalAt.After(point.Time()) {
				t.Errorf("expected a traversal during the ride, actual %+v", visit)
			}
			if _, err := grid.ParseCellID(visit.CellID.String()); err != nil {
				t.Errorf("expected an existing cell, actual error %v", err)
			}
		}
	})
}
