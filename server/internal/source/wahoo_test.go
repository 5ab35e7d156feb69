package source_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/muktihari/fit/profile/mesgdef"
	"github.com/muktihari/fit/profile/typedef"
	"github.com/muktihari/fit/proto"

	"spokeland/internal/activity"
	"spokeland/internal/activity/activitytest"
	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/grid"
	"spokeland/internal/httpapi/api"
)

func (f *fixture) overrideWahooListing(workouts ...object) {
	f.overrideRoute(f.listingRoute, respondWith(http.StatusOK, object{"workouts": workouts, "total": len(workouts)}))
}

func TestWahooFileIsNotRequestedFromAnotherHost(t *testing.T) {
	t.Parallel()
	for name, redirectFile := range map[string]func(f *fixture, otherURL string){
		"file URL": func(f *fixture, otherURL string) {
			f.overrideWahooListing(encodeWahooWorkout(f.addRide("Ride", time.Hour), otherURL+"/ride.fit"))
		},
		"allowed host as user name": func(f *fixture, otherURL string) {
			fileURL := f.url + "@" + strings.TrimPrefix(otherURL, "http://") + "/ride.fit"
			f.overrideWahooListing(encodeWahooWorkout(f.addRide("Ride", time.Hour), fileURL))
		},
		"redirect": func(f *fixture, otherURL string) {
			f.addRide("Ride", time.Hour)
			f.overrideRoute(wahooFileRoute, http.RedirectHandler(otherURL+"/ride.fit", http.StatusFound).ServeHTTP)
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t, wahooProtocol)
			var requestCount atomic.Int64
			other := httptest.NewServer(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { requestCount.Add(1) }))
			defer other.Close()
			redirectFile(f, other.URL)

			f.startLinking()
			f.waitForRetry()

			apitest.AssertEqual(t, 0, requestCount.Load())
		})
	}
}

func TestWahooStatus403ForAFileDoesNotSetError(t *testing.T) {
	t.Parallel()
	f := createFixture(t, wahooProtocol)
	f.addRide("Ride", time.Hour)
	f.overrideRoute(wahooFileRoute, respondWith(http.StatusForbidden, nil))

	f.startLinking()

	apitest.AssertEqual(t, api.SourceLinkStatusLinked, f.waitForRetry().Status)
}

func TestWahooListingStopsAtTheFirstWorkoutBeforeTheWindow(t *testing.T) {
	t.Parallel()
	f := createFixture(t, wahooProtocol)
	for index := range 3 * maxPageSize {
		f.addRide("Old", time.Duration(30+index)*day)
	}

	f.linkSource()

	apitest.AssertEqual(t, 1, len(f.listRequests(f.listingRoute)))
}

func TestWahooPlannedWorkoutIsIgnored(t *testing.T) {
	t.Parallel()
	f := createFixture(t, wahooProtocol)
	planned, ride := encodeWahooWorkout(f.addRide("Planned", -7*day), ""), f.addRide("Ride", time.Hour)
	planned["workout_summary"] = nil
	f.overrideWahooListing(planned, encodeWahooWorkout(ride, f.buildFileURL(ride)))

	f.linkSource()

	f.assertRides("Ride")
	f.assertSkipped(nil)
}

func TestWahooFileThatArrivesAfterItsWorkoutIsImported(t *testing.T) {
	t.Parallel()
	f := createFixture(t, wahooProtocol)
	f.overrideWahooListing(encodeWahooWorkout(f.addRide("Ride", time.Hour), ""))
	f.linkSource()
	f.overrideRoute(f.listingRoute, nil)

	f.syncSource()

	f.assertRides("Ride")
}

func TestWahooCorruptFileIsSkipped(t *testing.T) {
	t.Parallel()
	f := createFixture(t, wahooProtocol)
	f.addRide("Ride", time.Hour)
	f.overrideRoute(wahooFileRoute, respondWith(http.StatusOK, "not a FIT file"))

	f.linkSource()

	f.assertSkipped(map[string]activity.Result{"Ride": activity.ResultInvalidFormat})
}

func TestWahooMultisportWorkoutCountsOnlyItsCyclingLeg(t *testing.T) {
	t.Parallel()
	f := createFixture(t, wahooProtocol)
	duathlon := f.addRide("Duathlon", 3*time.Hour)
	messages := []proto.Message{mesgdef.NewFileId(nil).SetType(typedef.FileActivity).ToMesg(nil)}
	for index, sport := range []typedef.Sport{typedef.SportRunning, typedef.SportCycling} {
		startedAt := duathlon.StartedAt.Add(time.Duration(index) * time.Hour)
		points := activitytest.BuildCellTrack(startedAt, 15, apitest.BerlinCell.Offset(0, index), apitest.BerlinCell.Offset(1, index))
		messages = append(messages, activitytest.BuildFITRecords(points)...)
		messages = append(messages, mesgdef.NewSession(nil).SetSport(sport).SetStartTime(startedAt).ToMesg(nil))
	}
	workout := encodeWahooWorkout(duathlon, f.buildFileURL(duathlon))
	workout["workout_type_id"] = 62
	f.overrideWahooListing(workout)
	f.overrideRoute(wahooFileRoute, func(w http.ResponseWriter, _ *http.Request) { _, _ = w.Write(activitytest.EncodeFITMessages(messages)) })

	f.linkSource()

	apitest.AssertEqual(t, []grid.CellID{apitest.BerlinCell.Offset(0, 1), apitest.BerlinCell.Offset(1, 1)}, f.user.ListRides()[0].CrossedCellIDs)
}

func TestWahooRefreshRefusedWithoutAnErrorCodeSetsError(t *testing.T) {
	t.Parallel()
	f := createFixture(t, wahooProtocol)
	f.linkSource()
	f.server.Clock.Advance(f.tokenLifetime)
	f.overrideRoute(f.tokenRoute, respondWith(http.StatusBadRequest, object{}))

	apitest.AssertEqual(t, api.SourceLinkStatusError, f.syncSource().Status)
}

func TestWahooUnapprovedApplicationIsRetried(t *testing.T) {
	t.Parallel()
	createFixture(t, wahooProtocol).assertSyncRecovers(respondWith(http.StatusUnprocessableEntity, object{}))
}

func TestWahooWebhookRequiresItsToken(t *testing.T) {
	t.Parallel()
	f := createFixture(t, wahooProtocol)
	body := f.buildWebhook(f.fakePlatform, f.addRide("Ride", time.Hour))
	body["webhook_token"] = "wrong"

	f.postWebhook(body).RequireError(apperror.InvalidRequest)
}

func TestWahooForbiddenWorkoutLeavesTheLinkIdle(t *testing.T) {
	t.Parallel()
	f := createFixture(t, wahooProtocol)
	f.linkSource()
	f.overrideRoute(wahooWorkoutRoute, respondWith(http.StatusForbidden, object{}))

	f.announceActivity(f.addRide("From another application", time.Hour))

	apitest.WaitUntil(t, "the link is idle", func() bool { return f.resumeDelayedJobs() > 0 && !f.user.GetSourceLink(f.source).IsSyncing })
	apitest.AssertEqual(t, api.SourceLinkStatusLinked, f.user.GetSourceLink(f.source).Status)
}
