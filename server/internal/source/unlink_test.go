package source_test

import (
	"net/http"
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/httpapi/api"
)

func TestUnlinkingRevokesAndDeletesTheToken(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(t *testing.T, f *fixture) {
		f.linkSource()
		f.server.Clock.Advance(f.tokenLifetime)

		f.unlinkSource("")

		apitest.AssertEqual(t, api.SourceLinkStatusUnlinked, f.runDelayedJobs().Status)
		apitest.AssertEqual(t, false, f.isAuthorized())
		apitest.AssertEqual(t, 0, f.server.CountRows(`SELECT count(*) FROM source_tokens`))
	})
}

func TestUnlinkingDuringAnOutageRevokesLater(t *testing.T) {
	t.Parallel()
	f := createFixture(t, wahooProtocol)
	f.linkSource()
	f.server.Clock.Advance(f.tokenLifetime)
	f.overrideRoute(f.tokenRoute, respondWith(http.StatusServiceUnavailable, nil))
	f.unlinkSource("")
	apitest.WaitUntil(t, "the first attempt has failed", func() bool { return len(f.listRequests(f.tokenRoute)) > 1 })

	f.overrideRoute(f.tokenRoute, nil)
	f.runDelayedJobs()

	apitest.AssertEqual(t, false, f.isAuthorized())
}

func TestReconnectingDeletesTheOldTokenWithoutRevokingTheNewOne(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(t *testing.T, f *fixture) {
		f.linkSource()

		f.linkSource()
		f.runDelayedJobs()

		apitest.AssertEqual(t, 0, len(f.listRequests(f.revokeRoute)))
		apitest.AssertEqual(t, 1, f.server.CountRows(`SELECT count(*) FROM source_tokens`))
	})
}

func TestUnlinkingKeepsRidesByDefault(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.addRide("Ride", time.Hour)
	f.linkSource()

	f.unlinkSource("")

	f.assertRides("Ride")
}

func TestUnlinkingDeletesOnlyTheRidesOfThatSource(t *testing.T) {
	t.Parallel()
	fixtures := createFixtures(t, nil, stravaProtocol, wahooProtocol)
	for index, f := range fixtures {
		f.addRide(string(f.source), time.Duration(index+1)*day)
		f.linkSource()
	}

	fixtures[0].unlinkSource("?deleteRides=true")

	fixtures[0].assertRides("wahoo")
}

func TestRidesDeletedByUnlinkingReturnWithTheNextLink(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.addRide("Ride", time.Hour)
	f.linkSource()
	f.unlinkSource("?deleteRides=true")
	f.runDelayedJobs()

	f.linkSource()

	f.assertRides("Ride")
}

func TestDownloadInFlightImportsNothingAfterUnlinking(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.addRide("Ride", time.Hour)
	isHeld, release := f.holdResponse(t, stravaStreamsRoute)
	f.startLinking()
	<-isHeld

	f.unlinkSource("?deleteRides=true")
	release()
	f.runDelayedJobs()

	f.assertRides()
}

func TestAccountDeletionRevokesEveryToken(t *testing.T) {
	t.Parallel()
	fixtures := createFixtures(t, nil, allProtocols...)
	for _, f := range fixtures {
		f.linkSource()
	}

	fixtures[0].user.Delete("/me").RequireSuccess()

	apitest.WaitUntil(t, "no token is stored", func() bool { return fixtures[0].server.CountRows(`SELECT count(*) FROM source_tokens`) == 0 })
	for _, f := range fixtures {
		apitest.AssertEqual(t, false, f.isAuthorized())
	}
}
