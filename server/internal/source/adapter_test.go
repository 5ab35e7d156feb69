package source_test

import (
	"net/http"
	"testing"
	"time"

	"spokeland/internal/activity"
	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/httpapi/api"
)

func TestConsentLinksTheAccount(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(t *testing.T, f *fixture) {
		link := f.linkSource()

		apitest.AssertEqual(t, api.SourceLinkStatusLinked, link.Status)
		apitest.AssertEqual(t, true, link.LastSyncAt != nil)
	})
}

func TestConsentPageRequestsTheScopesForFullTracks(t *testing.T) {
	t.Parallel()
	expected := map[string]string{"strava": "activity:read_all", "wahoo": "user_read workouts_read offline_data", "garmin": ""}
	for _, f := range createFixtures(t, nil, allProtocols...) {
		apitest.AssertEqual(t, expected[string(f.source)], f.user.StartAuthorization(f.source).Query().Get("scope"))
	}
}

func TestPartialGrantIsRefusedAndRevoked(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(t *testing.T, f *fixture) {
		f.useState(func() { f.grantedScope = f.partialScope })

		f.user.SubmitGrant(f.source, f.requestGrant()).RequireError(apperror.MissingPermission)

		apitest.AssertEqual(t, api.SourceLinkStatusUnlinked, f.user.GetSourceLink(f.source).Status)
		apitest.AssertEqual(t, false, f.isAuthorized())
	})
}

func TestRejectedCodeIsAnInvalidAuthorization(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(_ *testing.T, f *fixture) {
		grant := f.requestGrant()
		grant.Code = new("unknown")

		f.user.SubmitGrant(f.source, grant).RequireError(apperror.InvalidAuthorization)
	})
}

func TestOutageDuringCodeExchangeIsReportedAsUnavailable(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(_ *testing.T, f *fixture) {
		f.overrideRoute(f.tokenRoute, respondWith(http.StatusBadGateway, nil))

		f.user.SubmitGrant(f.source, f.requestGrant()).RequireError(apperror.SourceUnavailable)
	})
}

func TestRideKeepsItsTrackTitleAndDevice(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(t *testing.T, f *fixture) {
		f.linkSource()

		expected := f.importRide("Müggelsee 🚲", time.Hour)

		actual := f.user.ListRides()[0]
		apitest.AssertEqual(t, apitest.ListRowCells(apitest.BerlinCell, 3), actual.CrossedCellIDs)
		apitest.AssertEqual(t, expected.StartedAt, actual.StartedAt)
		apitest.AssertEqual(t, 6*time.Minute, actual.EndedAt.Sub(actual.StartedAt).Round(10*time.Second))
		apitest.AssertEqual(t, expected.Title, actual.Title)
		apitest.AssertEqual(t, &expected.DeviceName, actual.DeviceName)
		apitest.AssertEqual(t, api.RideSource(f.source), actual.Source)
	})
}

func TestOtherSportsAndIndoorRidesAreSkipped(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(_ *testing.T, f *fixture) {
		f.linkSource()

		f.importRide("Other sport", time.Hour, setKind(activity.KindNotCycling))
		f.importRide("Trainer", 2*time.Hour, setKind(activity.KindIndoor))

		f.assertSkipped(map[string]activity.Result{"Other sport": activity.ResultNotCycling, "Trainer": activity.ResultIndoor})
	})
}

func TestRideWithoutPositionsIsSkipped(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(_ *testing.T, f *fixture) {
		f.linkSource()

		f.importRide("No GPS", time.Hour, func(changed *activity.Activity) { changed.Points = nil })

		f.assertSkipped(map[string]activity.Result{"No GPS": activity.ResultMissingTrack})
	})
}

func TestSameRideFromSeveralSourcesExistsOnce(t *testing.T) {
	t.Parallel()
	fixtures := createFixtures(t, nil, allProtocols...)
	for _, f := range fixtures {
		f.linkSource()
	}

	for index, f := range fixtures {
		f.announceActivity(f.addRide("Commute", time.Hour+time.Duration(index)*20*time.Second))
	}
	for _, f := range fixtures {
		f.waitForSync()
	}

	fixtures[0].assertRides("Commute")
	apitest.AssertEqual(t, 2, fixtures[0].server.CountRows(`SELECT count(*) FROM skipped_activities WHERE result = 'duplicate'`))
}
