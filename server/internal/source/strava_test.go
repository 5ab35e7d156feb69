package source_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"spokeland/internal/activity"
	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/httpapi/api"
)

func (f *fixture) sendStravaHandshake(verifyToken string) apitest.Response {
	return f.server.NewAnonymousClient().Get(f.getWebhookPath() + "?hub.mode=subscribe&hub.challenge=15f7d1a9&hub.verify_token=" + verifyToken)
}

func (f *fixture) sendStravaEvent(objectType, aspectType, objectID string) api.SourceLink {
	f.postWebhook(buildStravaEvent(objectType, aspectType, objectID)).RequireSuccess()
	return f.waitForSync()
}

func TestStravaHandshakeEchoesTheChallenge(t *testing.T) {
	t.Parallel()
	actual := apitest.Decode[map[string]string](createFixture(t, stravaProtocol).sendStravaHandshake(webhookSecret))

	apitest.AssertEqual(t, map[string]string{"hub.challenge": "15f7d1a9"}, actual)
}

func TestStravaHandshakeRequiresTheVerifyToken(t *testing.T) {
	t.Parallel()
	createFixture(t, stravaProtocol).sendStravaHandshake("wrong").RequireError(apperror.InvalidRequest)
}

func TestStravaStreamsAreFetchedOnceAndOnlyForOutdoorRides(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	ride := f.addRide("Ride", time.Hour)
	f.addRide("Run", day, setKind(activity.KindNotCycling))
	f.linkSource()

	f.syncSource()
	f.sendStravaEvent("activity", "update", ride.ExternalID)

	apitest.AssertEqual(t, []url.Values{{"keys": {"latlng,time"}, "key_by_type": {"true"}}}, f.listRequests(stravaStreamsRoute))
}

func TestStravaTrainerAndManualRidesAreIndoor(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.linkSource()

	for _, flag := range []string{"trainer", "manual"} {
		ride := f.addRide(flag, time.Hour)
		body := encodeStravaActivity(ride)
		body[flag] = true
		f.overrideRoute(stravaActivityRoute, respondWith(http.StatusOK, body))
		f.sendStravaEvent("activity", "create", ride.ExternalID)
	}

	f.assertSkipped(map[string]activity.Result{"trainer": activity.ResultIndoor, "manual": activity.ResultIndoor})
}

func TestStravaPrivateRideIsImportedHidden(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.addRide("Ride", time.Hour, func(changed *activity.Activity) { changed.IsPrivate = true })

	f.linkSource()

	apitest.AssertEqual(t, true, f.user.ListRides()[0].Hidden)
}

func TestStravaUpdateEventHidesARideThatBecamePrivate(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	ride := f.addRide("Ride", time.Hour)
	f.linkSource()
	f.useState(func() { f.activities[0].IsPrivate = true })

	f.sendStravaEvent("activity", "update", ride.ExternalID)

	apitest.AssertEqual(t, true, f.user.ListRides()[0].Hidden)
}

func TestStravaListingHidesARideThatBecamePrivate(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.addRide("Ride", time.Hour)
	f.linkSource()
	f.useState(func() { f.activities[0].IsPrivate = true })

	f.syncSource()

	apitest.AssertEqual(t, true, f.user.ListRides()[0].Hidden)
}

func TestStravaDeleteEventDeletesTheRide(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.linkSource()
	ride := f.importRide("Ride", 100*day)
	f.deleteActivities()

	f.sendStravaEvent("activity", "delete", ride.ExternalID)

	f.assertRides()
}

func TestStravaUnconfirmedDeleteEventDeletesNothing(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	ride := f.addRide("Ride", time.Hour)
	f.linkSource()

	f.sendStravaEvent("activity", "delete", ride.ExternalID)

	f.assertRides("Ride")
}

func TestStravaActivityOfAnotherAthleteIsNotImported(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.linkSource()
	ride := f.addRide("Ride", time.Hour)
	body := encodeStravaActivity(ride)
	body["athlete"] = object{"id": 1}
	f.overrideRoute(stravaActivityRoute, respondWith(http.StatusOK, body))

	f.announceActivity(ride)
	f.runDelayedJobs()

	f.assertRides()
}

func TestStravaRevocationEventSetsError(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.linkSource()
	f.useState(f.clearTokens)

	apitest.AssertEqual(t, api.SourceLinkStatusError, f.sendStravaEvent("athlete", "update", accountID).Status)
}

func TestStravaUnconfirmedRevocationEventKeepsTheLink(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.linkSource()

	apitest.AssertEqual(t, api.SourceLinkStatusLinked, f.sendStravaEvent("athlete", "update", accountID).Status)
}

func TestStravaMissingScopeSetsError(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.overrideRoute(f.listingRoute, respondWith(http.StatusUnauthorized, buildStravaFault("AccessToken", "activity:read_permission", "missing")))

	apitest.AssertEqual(t, api.SourceLinkStatusError, f.linkSource().Status)
}

func TestStravaInactiveApplicationIsRetried(t *testing.T) {
	t.Parallel()
	createFixture(t, stravaProtocol).assertSyncRecovers(respondWith(http.StatusForbidden, buildStravaFault("Application", "Status", "Inactive")))
}

func TestStravaQuotaWaitEndsWithTheExhaustedWindow(t *testing.T) {
	t.Parallel()
	for usage, expected := range map[string]time.Time{
		"101,400": time.Date(2025, time.May, 7, 10, 15, 0, 0, time.UTC),
		"20,1001": time.Date(2025, time.May, 8, 0, 0, 0, 0, time.UTC),
	} {
		t.Run(usage, func(t *testing.T) {
			t.Parallel()
			f := createFixture(t, stravaProtocol)
			f.overrideRoute(f.listingRoute, respondWithStravaUsage(usage))

			f.startLinking()

			apitest.AssertEqual(t, expected, f.waitForRetry().RetryAt.Truncate(time.Minute))
		})
	}
}
