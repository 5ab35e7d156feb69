package source_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"spokeland/internal/activity"
	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/source/apiclient"
)

func TestRepeatedWebhookImportsOneRide(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(_ *testing.T, f *fixture) {
		f.linkSource()
		ride := f.addRide("Ride", time.Hour)

		for range 2 {
			f.announceActivity(ride)
			f.announceActivity(ride)
			f.waitForSync()
		}

		f.assertRides("Ride")
		f.assertSkipped(nil)
	})
}

func TestWebhookDuringARunningSyncIsNotLost(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(t *testing.T, f *fixture) {
		f.linkSource()
		isHeld, release := f.holdResponse(t, f.listingRoute)
		f.startSync()
		<-isHeld

		f.announceActivity(f.addRide("Ride", time.Hour))
		release()
		f.waitForSync()

		f.assertRides("Ride")
	})
}

func TestSyncRequestDuringARunningSyncIsNotLost(t *testing.T) {
	t.Parallel()
	runForEach(t, listingProtocols, func(t *testing.T, f *fixture) {
		isHeld, release := f.holdResponse(t, f.listingRoute)
		f.startLinking()
		<-isHeld

		f.addRide("Ride", time.Hour)
		f.startSync()
		release()
		f.waitForSync()

		f.assertRides("Ride")
	})
}

func TestWebhookJustAfterASyncIsNotDeferred(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(_ *testing.T, f *fixture) {
		f.linkSource()
		f.user.RequestSync(f.source).RequireSuccess()

		f.importRide("Ride", time.Hour)

		f.assertRides("Ride")
	})
}

func TestWebhookImportsARideOlderThanTheListingWindow(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(_ *testing.T, f *fixture) {
		f.linkSource()

		f.importRide("Last summer", 300*day)

		f.assertRides("Last summer")
	})
}

func TestActivityCorrectedToARideIsImported(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(_ *testing.T, f *fixture) {
		f.linkSource()
		corrected := f.importRide("Ride", time.Hour, setKind(activity.KindNotCycling))
		corrected.Kind = activity.KindCycling
		f.useState(func() { f.activities[0] = corrected })

		f.announceActivity(corrected)
		f.waitForSync()

		f.assertRides("Ride")
	})
}

func TestWebhookThatPrecedesItsActivityIsRetried(t *testing.T) {
	t.Parallel()
	runForEach(t, listingProtocols, func(_ *testing.T, f *fixture) {
		f.linkSource()
		ride := f.addRide("Ride", time.Hour)
		f.deleteActivities()
		f.announceActivity(ride)
		f.waitForRetry()

		f.useState(func() { f.activities = append(f.activities, ride) })
		f.runDelayedJobs()

		f.assertRides("Ride")
	})
}

func TestStatus404FromAWrongBaseURLDeletesNoRide(t *testing.T) {
	t.Parallel()
	runForEach(t, listingProtocols, func(t *testing.T, f *fixture) {
		f.linkSource()
		ride := f.importRide("Ride", time.Hour)
		f.restartServer(configurePlatforms(t, map[string]string{f.getVariablePrefix() + "API_URL": f.url + "/wrong"}, f.fakePlatform))

		f.announceActivity(ride)
		f.waitForRetry()

		f.assertRides("Ride")
	})
}

func TestWebhookForAnUnlinkedAccountIsAcknowledgedAndNotStored(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(t *testing.T, f *fixture) {
		f.announceActivity(f.addRide("Ride", time.Hour))

		apitest.AssertEqual(t, 0, f.server.CountRows(`SELECT count(*) FROM river_job WHERE queue <> 'default'`))
	})
}

func TestWebhookWithAWrongSecretIsNotFound(t *testing.T) {
	t.Parallel()
	for _, f := range createFixtures(t, nil, allProtocols...) {
		body := f.buildWebhook(f.fakePlatform, f.addRide("Ride", time.Hour))

		f.server.NewAnonymousClient().Post(f.getWebhookPath()+"0", body).RequireError(apperror.NotFound)
	}
}

func TestMalformedWebhookIsRefused(t *testing.T) {
	t.Parallel()
	for _, f := range createFixtures(t, nil, allProtocols...) {
		for _, body := range []string{"", "[]", `{"activityDetails": [`, "<xml/>"} {
			f.server.NewAnonymousClient().Send(http.MethodPost, f.getWebhookPath(), strings.NewReader(body)).RequireError(apperror.InvalidRequest)
		}
	}
}

func TestOversizedWebhookIsRefused(t *testing.T) {
	t.Parallel()
	for _, f := range createFixtures(t, nil, listingProtocols...) {
		f.postWebhook(object{"padding": strings.Repeat(" ", apiclient.MaxEventBytes)}).RequireError(apperror.LimitExceeded)
	}
}
