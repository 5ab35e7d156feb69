package scoring_test

import (
	"math"
	"slices"
	"testing"

	"spokeland/internal/activity/activitytest"
	"spokeland/internal/scoring"
)

func buildStraightTrack() []scoring.Point {
	return activitytest.BuildCellTrack(startTime, speedKmh, origin, origin.Offset(5, 0))
}

func TestMeasureDistanceMatchesTheEllipsoid(t *testing.T) {
	// One degree at 45° N is 111,132 m of latitude and 78,847 m of longitude.
	actual := scoring.MeasureDistance(scoring.Point{Lat: 44.95, Lon: 10}, scoring.Point{Lat: 45.05, Lon: 10.1})
	assertNear(t, math.Hypot(11_113.2, 7_884.7), actual, 1)
}

func TestCleanTrackInterpolatesAMissingTime(t *testing.T) {
	points := buildStraightTrack()
	expected := points[10].UnixS
	points[10].UnixS = math.NaN()
	assertNear(t, expected, scoring.CleanTrack(points).Segments[0][10].UnixS, 0.01)
}

func TestCleanTrackDropsAnUntimedTail(t *testing.T) {
	points := buildStraightTrack()
	for i := len(points) / 2; i < len(points); i++ {
		points[i].UnixS = math.NaN()
	}
	assertNear(t, 2500, scoring.CleanTrack(points).DistanceM, 50)
}

func TestCleanTrackRaisesATimeThatGoesBackwards(t *testing.T) {
	points := buildStraightTrack()
	points[10].UnixS -= 3600
	assertNear(t, points[9].UnixS, scoring.CleanTrack(points).Segments[0][10].UnixS, 0)
}

func TestCleanTrackDropsPositionsOutsideTheGrid(t *testing.T) {
	points := buildStraightTrack()
	points[10].Lat, points[11].Lat, points[12].Lon, points[13].Lon = math.NaN(), 85, math.Inf(1), 181
	if expected, actual := len(points)-4, len(scoring.CleanTrack(points).Segments[0]); actual != expected {
		t.Errorf("expected %d points, actual %d", expected, actual)
	}
}

func TestGapAddsNoDistance(t *testing.T) {
	points := buildStraightTrack()
	gapM := scoring.MeasureDistance(points[29], points[70])
	assertNear(t, 5000-gapM, scoring.CleanTrack(slices.Delete(points, 30, 70)).DistanceM, 5)
}

func TestAverageSpeedLeavesOutTheTimeOfAGap(t *testing.T) {
	points := slices.Delete(activitytest.InsertStop(buildStraightTrack(), 50, 3600), 30, 70)
	assertNear(t, speedKmh, scoring.CleanTrack(points).AverageSpeedKmh, 0.01)
}

func TestCleanTrackLeavesItsInputUnchanged(t *testing.T) {
	actual := buildStraightTrack()
	actual[10].Lat += 0.1
	actual[20] = scoring.Point{}
	expected := slices.Clone(actual)
	scoring.CleanTrack(actual)
	if !slices.Equal(expected, actual) {
		t.Error("expected the recorded points to be unchanged")
	}
}
