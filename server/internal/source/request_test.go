package source_test

import (
	"net/http"
	"testing"
	"time"

	"spokeland/internal/apitest"
)

func TestRideIsInTimeIfItsSyncRequestArrivedBeforeTheWeekEnded(t *testing.T) {
	t.Parallel()
	runForEach(t, listingProtocols, func(t *testing.T, f *fixture) {
		f.linkSource()
		f.server.Clock.Set(apitest.WeekEnd.Add(-10 * time.Minute))
		f.addRide("Sunday ride", time.Hour)
		f.overrideRoute(f.listingRoute, f.writeQuotaError)
		f.startSync()
		f.waitForRetry()

		f.server.Clock.Set(apitest.WeekEnd.Add(time.Hour))
		f.overrideRoute(f.listingRoute, nil)
		f.syncSource()

		apitest.AssertEqual(t, false, f.user.ListRides()[0].IsLate)
	})
}

func TestRideIsInTimeIfALaterListingOvertakesItsWebhook(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.linkSource()
	f.server.Clock.Set(apitest.WeekEnd.Add(-10 * time.Minute))
	f.overrideRoute(stravaActivityRoute, respondWith(http.StatusBadGateway, nil))
	f.announceActivity(f.addRide("Sunday ride", time.Hour))

	f.server.Clock.Set(apitest.WeekEnd.Add(time.Hour))
	f.startSync()

	apitest.WaitUntil(t, "the ride is imported", func() bool { return len(f.user.ListRides()) == 1 })
	apitest.AssertEqual(t, false, f.user.ListRides()[0].IsLate)
}

func TestRideIsInTimeIfItsTrackFailedUntilTheNextWeek(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.addRide("Ride", time.Hour)
	f.overrideRoute(stravaStreamsRoute, respondWith(http.StatusBadGateway, nil))
	f.startLinking()
	f.runDelayedJobs()

	f.server.Clock.Set(apitest.WeekEnd.Add(time.Hour))
	f.overrideRoute(stravaStreamsRoute, nil)
	f.syncSource()

	apitest.AssertEqual(t, false, f.user.ListRides()[0].IsLate)
}

func TestRideIsLateIfItsWebhookArrivedAfterTheWeekEnded(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(t *testing.T, f *fixture) {
		f.linkSource()
		f.server.Clock.Set(apitest.WeekEnd.Add(time.Minute))

		f.importRide("Sunday ride", time.Hour)

		apitest.AssertEqual(t, true, f.user.ListRides()[0].IsLate)
	})
}
