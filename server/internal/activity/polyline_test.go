package activity_test

import (
	"errors"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/paulmach/orb"

	"spokeland/internal/activity"
	"spokeland/internal/activity/activitytest"
	"spokeland/internal/scoring"
)

// examplePolyline is the example in Google's description of the format.
const examplePolyline = "_p~iF~ps|U_ulLnnqC_mqNvxq`@"

func decodePolyline(t *testing.T, encoded string, offsetsS ...float64) []scoring.Point {
	t.Helper()
	points, err := activity.DecodePolyline(encoded, time.Unix(1000, 0), offsetsS)
	if err != nil {
		t.Fatal(err)
	}
	return points
}

func TestDecodePolylineTimesEachPoint(t *testing.T) {
	expected := []scoring.Point{
		{Lat: 38.5, Lon: -120.2, UnixS: 1000}, {Lat: 40.7, Lon: -120.95, UnixS: 1001.5}, {Lat: 43.252, Lon: -126.453, UnixS: 1060},
	}
	if actual := decodePolyline(t, examplePolyline, 0, 1.5, 60); !slices.Equal(expected, actual) {
		t.Errorf("expected %v, actual %v", expected, actual)
	}
}

func TestDecodePolylineWithoutOffsetsLeavesPointsUntimed(t *testing.T) {
	assertEqual(t, false, decodePolyline(t, examplePolyline)[0].HasTime())
}

func TestDecodePolylineRefusesBadInput(t *testing.T) {
	for name, testCase := range map[string]struct {
		encoded  string
		offsetsS []float64
		expected error
	}{
		"too few offsets":   {examplePolyline, []float64{0, 1}, activity.ErrInvalidFormat},
		"truncated":         {examplePolyline[:7], nil, activity.ErrInvalidFormat},
		"invalid character": {"!!", nil, activity.ErrInvalidFormat},
		"too many points":   {strings.Repeat("??", activity.MaxPointCount+1), nil, activity.ErrLimitExceeded},
	} {
		if _, actual := activity.DecodePolyline(testCase.encoded, startTime, testCase.offsetsS); !errors.Is(actual, testCase.expected) {
			t.Errorf("%s: expected %v, actual %v", name, testCase.expected, actual)
		}
	}
}

func TestEncodePolylinesKeepsOnlyTheCornersOfEachSegment(t *testing.T) {
	loop := buildRide().Points
	encoded := activity.EncodePolylines([][]scoring.Point{loop, loop[:10]}, 5)
	assertEqual(t, 5, len(decodePolyline(t, encoded[0])))
	assertEqual(t, 2, len(decodePolyline(t, encoded[1])))
}

func TestEncodePolylinesKeepsTheEndOfALongSegmentAcrossTheAntimeridian(t *testing.T) {
	expected := orb.Point{-179.7, -16.8}
	segment := activitytest.BuildTrack(startTime, 25, orb.Point{179.7, -16.8}, expected)
	points := decodePolyline(t, activity.EncodePolylines([][]scoring.Point{segment}, 5)[0])
	assertEqual(t, expected, orb.Point{points[len(points)-1].Lon, points[len(points)-1].Lat})
}

func FuzzDecodePolyline(f *testing.F) {
	f.Add(examplePolyline, 1.0)
	f.Add(activity.EncodePolylines([][]scoring.Point{buildRide().Points}, 5)[0], 300.0)
	f.Fuzz(func(t *testing.T, encoded string, intervalS float64) {
		untimed, err := activity.DecodePolyline(encoded, startTime, nil)
		if _, isRejection := activity.ClassifyError(err); isRejection {
			return
		}
		offsetsS := make([]float64, len(untimed))
		for i := range offsetsS {
			offsetsS[i] = float64(i) * intervalS
		}
		actual := activity.Evaluate(activity.Activity{Points: decodePolyline(t, encoded, offsetsS...)}, now)
		if actual.Result == activity.ResultImported && !actual.EndedAt.After(actual.StartedAt) {
			t.Errorf("expected a ride to end after its start %v, actual %v", actual.StartedAt, actual.EndedAt)
		}
	})
}
