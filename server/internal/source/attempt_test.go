package source_test

import (
	"net/http"
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/httpapi/api"
)

// assertSyncRecovers fails a sync with handler, and expects it to succeed later without another request from the app.
func (f *fixture) assertSyncRecovers(handler http.HandlerFunc) {
	f.t.Helper()
	f.linkSource()
	f.overrideRoute(f.listingRoute, handler)
	f.startSync()
	delayed := f.waitForRetry()
	apitest.AssertEqual(f.t, api.SourceLinkStatusLinked, delayed.Status)

	f.server.Clock.Advance(time.Hour)
	f.overrideRoute(f.listingRoute, nil)

	apitest.AssertEqual(f.t, true, f.runDelayedJobs().LastSyncAt.After(*delayed.LastSyncAt))
}

func TestStatus5xxIsRetried(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(_ *testing.T, f *fixture) {
		f.assertSyncRecovers(respondWith(http.StatusServiceUnavailable, "maintenance"))
	})
}

func TestStatus429IsRetried(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(_ *testing.T, f *fixture) { f.assertSyncRecovers(f.writeQuotaError) })
}

func TestMalformedResponseIsRetried(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(_ *testing.T, f *fixture) { f.assertSyncRecovers(respondWith(http.StatusOK, "<html>")) })
}

func TestTimeoutIsRetried(t *testing.T) {
	t.Parallel()
	for _, platformAPI := range allProtocols {
		t.Run(string(platformAPI.source), func(t *testing.T) {
			t.Parallel()
			f := createFixtures(t, map[string]string{platformAPI.getVariablePrefix() + "REQUEST_TIMEOUT": "3s"}, platformAPI)[0]

			f.assertSyncRecovers(func(_ http.ResponseWriter, r *http.Request) { <-r.Context().Done() })
		})
	}
}

func TestQuotaWaitIsSharedBetweenInstances(t *testing.T) {
	t.Parallel()
	f := createFixture(t, wahooProtocol)
	f.linkSource()
	f.overrideRoute(f.listingRoute, f.writeQuotaError)
	f.startSync()
	f.waitForRetry()
	f.restartServer(configurePlatforms(t, nil, f.fakePlatform))

	f.announceActivity(f.addRide("Ride", time.Hour))

	apitest.WaitUntil(t, "both jobs are snoozed", func() bool {
		return f.server.CountRows(`SELECT count(*) FROM river_job WHERE state = 'scheduled'`) == 2
	})
	apitest.AssertEqual(t, 0, len(f.listRequests(wahooWorkoutRoute)))
}

func TestSlowPlatformDelaysNoOther(t *testing.T) {
	t.Parallel()
	fixtures := createFixtures(t, map[string]string{"STRAVA_REQUEST_TIMEOUT": "5m"}, stravaProtocol, wahooProtocol)
	slow, other := fixtures[0], fixtures[1]
	slow.overrideRoute(stravaStreamsRoute, func(http.ResponseWriter, *http.Request) { <-t.Context().Done() })
	for index := range 8 {
		slow.addRide("Slow", time.Duration(index+1)*day)
	}
	slow.startLinking()
	apitest.WaitUntil(t, "all workers are busy", func() bool { return len(slow.listRequests(stravaStreamsRoute)) == 3 })
	other.addRide("Other", time.Hour)

	other.linkSource()

	other.assertRides("Other")
	apitest.AssertEqual(t, 3, len(slow.listRequests(stravaStreamsRoute)))
}

func TestFailingTrackBlocksNoOtherAndIsRetriedByTheNextSync(t *testing.T) {
	t.Parallel()
	f := createFixture(t, wahooProtocol)
	failing := f.addRide("Failing", time.Hour)
	f.addRide("Other", day)
	f.overrideRoute(wahooFileRoute, func(w http.ResponseWriter, r *http.Request) {
		if f.url+r.URL.Path == f.buildFileURL(failing) {
			w.WriteHeader(http.StatusInternalServerError)
			return
		}
		f.serveRoute(w, r)
	})
	f.startLinking()
	apitest.AssertEqual(t, false, f.runDelayedJobs().IsSyncing)
	f.assertRides("Other")

	f.overrideRoute(wahooFileRoute, nil)
	f.syncSource()

	f.assertRides("Failing", "Other")
}
