package source_test

import (
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/app"
	"spokeland/internal/httpapi/api"
)

func TestEachRotatedRefreshTokenIsStored(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(t *testing.T, f *fixture) {
		f.linkSource()
		requestCount := len(f.listRequests(f.listingRoute))

		for range 2 {
			f.server.Clock.Advance(f.tokenLifetime)
			apitest.AssertEqual(t, api.SourceLinkStatusLinked, f.syncSource().Status)
		}

		apitest.AssertEqual(t, 3, len(f.listRequests(f.tokenRoute)))
		apitest.AssertEqual(t, requestCount+2, len(f.listRequests(f.listingRoute)))
	})
}

func TestValidTokenIsNotRefreshed(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(t *testing.T, f *fixture) {
		f.linkSource()

		f.syncSource()

		apitest.AssertEqual(t, 1, len(f.listRequests(f.tokenRoute)))
	})
}

func TestStatus401IsAnsweredWithOneRefresh(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(t *testing.T, f *fixture) {
		f.linkSource()
		f.useState(func() { f.accessToken = "replaced" })

		link := f.syncSource()

		apitest.AssertEqual(t, api.SourceLinkStatusLinked, link.Status)
		apitest.AssertEqual(t, 2, len(f.listRequests(f.tokenRoute)))
	})
}

func TestRevokedGrantSetsError(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(t *testing.T, f *fixture) {
		f.linkSource()
		f.useState(f.clearTokens)

		apitest.AssertEqual(t, api.SourceLinkStatusError, f.syncSource().Status)
	})
}

func TestRevokedLinkSendsNoMoreRequests(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.linkSource()
	f.useState(f.clearTokens)
	f.syncSource()
	expected := len(f.listRequests(f.listingRoute))

	f.syncSource()

	apitest.AssertEqual(t, expected, len(f.listRequests(f.listingRoute)))
}

func TestReconnectingImportsWhatWasMissed(t *testing.T) {
	t.Parallel()
	runForEach(t, listingProtocols, func(t *testing.T, f *fixture) {
		f.linkSource()
		f.useState(f.clearTokens)
		f.addRide("Missed", time.Hour)
		f.syncSource()

		apitest.AssertEqual(t, api.SourceLinkStatusLinked, f.linkSource().Status)

		f.assertRides("Missed")
	})
}

func (f *fixture) restartServer(options ...apitest.Option) {
	f.server.Stop()
	f.server = f.server.NewPeer(options...)
	f.user = f.user.WithServer(f.server)
}

func TestWrongClientSecretDoesNotSetError(t *testing.T) {
	t.Parallel()
	runForEach(t, allProtocols, func(t *testing.T, f *fixture) {
		f.linkSource()
		f.restartServer(configurePlatforms(t, map[string]string{f.getVariablePrefix() + "CLIENT_SECRET": "wrong"}, f.fakePlatform))
		f.server.Clock.Advance(f.tokenLifetime)

		f.startSync()

		apitest.AssertEqual(t, api.SourceLinkStatusLinked, f.waitForRetry().Status)
	})
}

func TestWrongSecretKeyDoesNotSetError(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.linkSource()
	f.restartServer(configurePlatforms(t, nil, f.fakePlatform), func(options *app.Options) { options.SecretKey = "another key" })
	f.user = f.server.SignIn(f.user.Email)

	f.startSync()

	apitest.AssertEqual(t, api.SourceLinkStatusLinked, f.waitForRetry().Status)
}

func TestTokensAreEncryptedAtRest(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)

	f.linkSource()

	f.useState(func() {
		apitest.AssertEqual(t, 1, f.server.CountRows(
			`SELECT count(*) FROM source_tokens WHERE position($1 IN ciphertext) = 0 AND position($2 IN ciphertext) = 0`,
			[]byte(f.accessToken), []byte(f.refreshToken)))
	})
}

func TestTwoInstancesRefreshATokenOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.server.NewPeer(configurePlatforms(t, nil, f.fakePlatform))
	f.linkSource()
	f.server.Clock.Advance(f.tokenLifetime)
	_, release := f.holdResponse(t, f.tokenRoute)

	// One instance has three workers, so four running jobs involve both.
	titles := []string{"A", "B", "C", "D"}
	for index, title := range titles {
		f.announceActivity(f.addRide(title, time.Duration(index+1)*time.Hour))
	}
	apitest.WaitUntil(t, "three jobs wait for the token's lock", func() bool {
		return f.server.CountRows(`SELECT count(*) FROM pg_stat_activity
			WHERE datname = current_database() AND wait_event_type = 'Lock' AND query LIKE '%FROM source_tokens%'`) == 3
	})
	release()
	f.waitForSync()

	apitest.AssertEqual(t, 2, len(f.listRequests(f.tokenRoute)))
	f.assertRides(titles...)
}
