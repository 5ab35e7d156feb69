package source_test

import (
	"testing"
	"time"

	"github.com/twpayne/go-polyline"

	"spokeland/internal/activity"
	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
)

var healthCells = apitest.ListRowCells(apitest.BerlinCell, 3)

func createHealthUser(t *testing.T) apitest.Client {
	_, user := createServerWithFakeSources(t)
	user.SubmitGrant(db.SourceHealth, api.AuthorizationGrant{}).RequireSuccess()
	return user
}

func buildWorkout(externalID string, age time.Duration) api.HealthActivity {
	workout := api.HealthActivity{ExternalID: externalID, StartedAt: apitest.StartTime.Add(-age)}
	var coordinates [][]float64
	for _, point := range apitest.BuildRide(workout.StartedAt, healthCells...).Points {
		coordinates = append(coordinates, []float64{point.Lat, point.Lon})
		workout.OffsetsS = append(workout.OffsetsS, point.Time().Sub(workout.StartedAt).Seconds())
	}
	workout.Polyline = string(polyline.EncodeCoords(coordinates))
	return workout
}

func importWorkouts(user apitest.Client, workouts ...api.HealthActivity) (results []activity.Result) {
	report := apitest.Decode[api.SyncReport](user.Post("/rides/import", api.SyncRequest{Source: "health", Activities: &workouts}))
	for _, outcome := range report.Results {
		results = append(results, outcome.Result)
	}
	return results
}

func TestHealthWorkoutIsImportedAtOnce(t *testing.T) {
	t.Parallel()
	user := createHealthUser(t)

	importWorkouts(user, buildWorkout("workout", time.Hour))

	apitest.AssertEqual(t, healthCells, user.ListRides()[0].CrossedCellIDs)
}

func TestEachHealthWorkoutGetsItsOwnResult(t *testing.T) {
	t.Parallel()
	corrupt, indoor, valid := buildWorkout("corrupt", day), buildWorkout("indoor", 2*day), buildWorkout("valid", 3*day)
	corrupt.OffsetsS, indoor.IsIndoor = corrupt.OffsetsS[1:], true

	actual := importWorkouts(createHealthUser(t), corrupt, indoor, valid, valid)

	expected := []activity.Result{activity.ResultInvalidFormat, activity.ResultIndoor, activity.ResultImported, activity.ResultDuplicate}
	apitest.AssertEqual(t, expected, actual)
}

func TestHealthRouteThatArrivesAfterItsWorkoutIsImported(t *testing.T) {
	t.Parallel()
	withRoute := buildWorkout("workout", time.Hour)
	withoutRoute := withRoute
	withoutRoute.Polyline, withoutRoute.OffsetsS = "", []float64{}

	actual := importWorkouts(createHealthUser(t), withoutRoute, withRoute)

	apitest.AssertEqual(t, []activity.Result{activity.ResultMissingTrack, activity.ResultImported}, actual)
}

func TestHealthTitleLosesItsControlCharacters(t *testing.T) {
	t.Parallel()
	user, workout := createHealthUser(t), buildWorkout("workout", time.Hour)
	workout.Title = new("Evening\x00ride\r\n")

	importWorkouts(user, workout)

	apitest.AssertEqual(t, "Evening ride", user.ListRides()[0].Title)
}

func TestHealthSyncWithoutWorkoutsRecordsItsTime(t *testing.T) {
	t.Parallel()
	report := apitest.Decode[api.SyncReport](createHealthUser(t).RequestSync(db.SourceHealth))

	apitest.AssertEqual(t, true, report.Link.LastSyncAt != nil)
}

func TestHealthCountsSpanTheRequestsOfOneSync(t *testing.T) {
	t.Parallel()
	server, user := createServerWithFakeSources(t)
	user.SubmitGrant(db.SourceHealth, api.AuthorizationGrant{}).RequireSuccess()
	importWorkouts(user, buildWorkout("earlier", 3*day))
	server.Clock.Advance(time.Hour)

	importWorkouts(user, buildWorkout("first", 2*day))
	importWorkouts(user, buildWorkout("second", day))

	apitest.AssertEqual(t, 2, user.GetSourceLink(db.SourceHealth).ImportedCount)
}

func TestPlatformSyncTakesNoActivities(t *testing.T) {
	t.Parallel()
	request := api.SyncRequest{Source: "strava", Activities: &[]api.HealthActivity{buildWorkout("workout", time.Hour)}}

	createHealthUser(t).Post("/rides/import", request).RequireError(apperror.InvalidRequest)
}
