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
	_, rider := newServerWithFakeSources(t)
	rider.SubmitGrant(db.SourceHealth, api.AuthorizationGrant{}).RequireSuccess()
	return rider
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

func importWorkouts(rider apitest.Client, workouts ...api.HealthActivity) (results []activity.Result) {
	report := apitest.Decode[api.SyncReport](rider.Post("/rides/import", api.SyncRequest{Source: "health", Activities: &workouts}))
	for _, outcome := range report.Results {
		results = append(results, outcome.Result)
	}
	return results
}

func TestHealthWorkoutIsImportedAtOnce(t *testing.T) {
	rider := createHealthUser(t)

	importWorkouts(rider, buildWorkout("workout", time.Hour))

	apitest.AssertEqual(t, healthCells, rider.ListRides()[0].CrossedCellIDs)
}

func TestEachHealthWorkoutGetsItsOwnResult(t *testing.T) {
	corrupt, indoor, valid := buildWorkout("corrupt", day), buildWorkout("indoor", 2*day), buildWorkout("valid", 3*day)
	corrupt.OffsetsS, indoor.IsIndoor = corrupt.OffsetsS[1:], true

	actual := importWorkouts(createHealthUser(t), corrupt, indoor, valid, valid)

	expected := []activity.Result{activity.ResultInvalidFormat, activity.ResultIndoor, activity.ResultImported, activity.ResultDuplicate}
	apitest.AssertEqual(t, expected, actual)
}

func TestHealthRouteThatArrivesAfterItsWorkoutIsImported(t *testing.T) {
	withRoute := buildWorkout("workout", time.Hour)
	withoutRoute := withRoute
	withoutRoute.Polyline, withoutRoute.OffsetsS = "", []float64{}

	actual := importWorkouts(createHealthUser(t), withoutRoute, withRoute)

	apitest.AssertEqual(t, []activity.Result{activity.ResultMissingTrack, activity.ResultImported}, actual)
}

func TestHealthTitleLosesItsControlCharacters(t *testing.T) {
	rider, workout := createHealthUser(t), buildWorkout("workout", time.Hour)
	workout.Title = new("Evening\x00ride\r\n")

	importWorkouts(rider, workout)

	apitest.AssertEqual(t, "Evening ride", rider.ListRides()[0].Title)
}

func TestHealthSyncWithoutWorkoutsRecordsItsTime(t *testing.T) {
	report := apitest.Decode[api.SyncReport](createHealthUser(t).RequestSync(db.SourceHealth))

	apitest.AssertEqual(t, true, report.Link.LastSyncAt != nil)
}

func TestHealthCountsSpanTheRequestsOfOneSync(t *testing.T) {
	server, rider := newServerWithFakeSources(t)
	rider.SubmitGrant(db.SourceHealth, api.AuthorizationGrant{}).RequireSuccess()
	importWorkouts(rider, buildWorkout("earlier", 3*day))
	server.Clock.Advance(time.Hour)

	importWorkouts(rider, buildWorkout("first", 2*day))
	importWorkouts(rider, buildWorkout("second", day))

	apitest.AssertEqual(t, 2, rider.GetSourceLink(db.SourceHealth).ImportedCount)
}

func TestPlatformSyncTakesNoActivities(t *testing.T) {
	request := api.SyncRequest{Source: "strava", Activities: &[]api.HealthActivity{buildWorkout("workout", time.Hour)}}

	createHealthUser(t).Post("/rides/import", request).RequireError(apperror.InvalidRequest)
}
