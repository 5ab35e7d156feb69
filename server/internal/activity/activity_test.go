package activity_test

import (
	"math"
	"math/rand/v2"
	"testing"
	"time"

	"github.com/paulmach/orb"

	"spokeland/internal/activity"
	"spokeland/internal/activity/activitytest"
	"spokeland/internal/grid"
	"spokeland/internal/scoring"
)

var (
	startTime = time.Date(2025, time.May, 10, 8, 0, 0, 0, time.UTC)
	now       = startTime.Add(24 * time.Hour)
	origin    = grid.FindCell(52.5125, 13.372)
)

func buildLoop(start time.Time, speedKmh float64) []scoring.Point {
	return activitytest.BuildLoop(start, speedKmh, origin, 2, 2)
}

func buildRide() activity.Activity {
	return activity.Activity{Title: "Müggelsee loop", DeviceName: "Komoot", Points: buildLoop(startTime, 25)}
}

func assertEqual[T comparable](t *testing.T, expected, actual T) {
	t.Helper()
	if actual != expected {
		t.Errorf("expected %v, actual %v", expected, actual)
	}
}

func TestEvaluateReportsTheFirstResultThatApplies(t *testing.T) {
	loop, untimed := buildLoop(startTime, 25), buildLoop(startTime, 25)
	for i := range untimed {
		untimed[i].UnixS = math.NaN()
	}
	for name, testCase := range map[string]struct {
		kind     activity.Kind
		points   []scoring.Point
		expected activity.Result
	}{
		"ride":                    {points: loop, expected: activity.ResultImported},
		"too many points":         {points: make([]scoring.Point, activity.MaxPointCount+1), expected: activity.ResultLimitExceeded},
		"5,100 km":                {points: activitytest.BuildTrack(startTime, 25, orb.Point{10, 1}, orb.Point{10, 47.1}), expected: activity.ResultLimitExceeded},
		"run without a track":     {kind: activity.KindNotCycling, expected: activity.ResultNotCycling},
		"indoor with coordinates": {kind: activity.KindIndoor, points: loop, expected: activity.ResultIndoor},
		"no points":               {expected: activity.ResultMissingTrack},
		"only zero coordinates":   {points: make([]scoring.Point, 10), expected: activity.ResultMissingTrack},
		"course without a track":  {kind: activity.KindCourse, expected: activity.ResultMissingTrack},
		"course with times":       {kind: activity.KindCourse, points: loop, expected: activity.ResultCourseFile},
		"no times":                {points: untimed, expected: activity.ResultCourseFile},
		"one point":               {points: loop[:1], expected: activity.ResultDistanceBelowMinimum},
		"489 m":                   {points: loop[:12], expected: activity.ResultDistanceBelowMinimum},
		"533 m":                   {points: loop[:13], expected: activity.ResultImported},
		"59 km/h":                 {points: buildLoop(startTime, 59), expected: activity.ResultImported},
		"61 km/h":                 {points: buildLoop(startTime, 61), expected: activity.ResultSpeedAboveMaximum},
		"starts in 60 minutes":    {points: buildLoop(now.Add(time.Hour), 25), expected: activity.ResultImported},
		"starts in the year 9999": {points: buildLoop(now.AddDate(9999-now.Year(), 0, 0), 25), expected: activity.ResultFutureStartTime},
		"starts in 61 minutes":    {points: buildLoop(now.Add(61*time.Minute), 25), expected: activity.ResultFutureStartTime},
	} {
		t.Run(name, func(t *testing.T) {
			assertEqual(t, testCase.expected, activity.Evaluate(activity.Activity{Kind: testCase.kind, Points: testCase.points}, now).Result)
		})
	}
}

func TestRideTimesAreThoseOfItsTrack(t *testing.T) {
	ride := buildRide()
	ride.StartedAt = startTime.Add(-10 * time.Minute)
	actual := activity.Evaluate(ride, now)
	assertEqual(t, startTime, actual.StartedAt)
	assertEqual(t, ride.Points[len(ride.Points)-1].Time(), actual.EndedAt)
}

func TestBrevetRecordedEverySecondIsWithinTheLimits(t *testing.T) {
	const speedKmh = 1200.0 / 90
	paris, brest := orb.Point{3.6, 48.8}, orb.Point{-4.5, 48.4}
	route := activitytest.ResampleTrack(activitytest.BuildTrack(startTime, speedKmh, paris, brest, orb.Point{-1, 48.65}, paris), 1)
	file := activitytest.EncodeFIT(activity.Activity{Points: activitytest.AddJitter(route, 1, rand.New(rand.NewPCG(1, 0)))})
	assertEqual(t, activity.ResultImported, activity.Evaluate(decodeOne(t, file), now).Result)
}
