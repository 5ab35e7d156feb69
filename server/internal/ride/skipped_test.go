package ride_test

import (
	"slices"
	"testing"
	"time"

	"spokeland/internal/activity"
	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/ride"
)

func TestSkippedActivitiesArePagedLastSkippedFirst(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	anna.UploadFiles(apitest.File{Name: "notes.txt", Content: []byte("text")}).RequireSuccess()
	undecodable := activity.Activity{ExternalID: "1", Title: "Long tour", StartedAt: monday}
	origin := ride.Origin{UserID: anna.ID, Source: db.SourceWahoo}
	apitest.RequireNoError(t, server.Rides.RecordSkipped(t.Context(), origin, undecodable, activity.ResultLimitExceeded))

	first := apitest.Decode[api.SkippedActivityPage](anna.Get("/skipped-activities?limit=1"))
	second := apitest.Decode[api.SkippedActivityPage](anna.Get("/skipped-activities?cursor=" + *first.NextCursor))

	actual := slices.Concat(first.Items, second.Items)
	apitest.AssertEqual(t, []api.SkippedActivity{
		{ID: 2, Source: "wahoo", Result: activity.ResultLimitExceeded, Title: new("Long tour"), StartedAt: &monday, SkippedAt: actual[0].SkippedAt},
		{ID: 1, Source: "file", Result: activity.ResultInvalidFormat, Title: new("notes.txt"), SkippedAt: actual[1].SkippedAt},
	}, actual)
}

func TestSyncThatRepeatsASkipChangesNothing(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	importFromSource(t, server, anna.ID, db.SourceHealth, activity.Activity{ExternalID: "1"})
	expected := anna.ListSkippedActivities()

	importFromSource(t, server, anna.ID, db.SourceHealth, activity.Activity{ExternalID: "1"})

	apitest.AssertEqual(t, 1, len(expected))
	apitest.AssertEqual(t, expected, anna.ListSkippedActivities())
}

func TestSkippedActivityIsPurgedAfterThirtyDays(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	for _, externalID := range []string{"expired", "retained"} {
		importFromSource(t, server, anna.ID, db.SourceHealth, activity.Activity{ExternalID: externalID})
		server.Clock.Advance(15 * 24 * time.Hour)
	}

	apitest.RequireNoError(t, server.Rides.PurgeSkipped(t.Context()))

	apitest.AssertEqual(t, 1, server.CountRows("SELECT count(*) FROM skipped_activities"))
}

func TestSkippedActivityOmitsAStartOutsideTheRangeOfJSON(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)

	importFromSource(t, server, anna.ID, db.SourceHealth, activity.Activity{ExternalID: "1", StartedAt: monday.AddDate(8000, 0, 0)})

	apitest.AssertEqual(t, nil, anna.ListSkippedActivities()[0].StartedAt)
}
