package source_test

import (
	"net/http"
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/realtime"
)

// createServerWithFakeSources accepts any code, so that only the state can be the reason for a refusal.
func createServerWithFakeSources(t *testing.T) (*apitest.Server, apitest.Client) {
	server := apitest.NewServer(t, apitest.WithFakePlatforms)
	return server, server.CreateUser("Anna")
}

func TestSourceWithoutCredentialsIsListedAsUnavailable(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)

	expected := []api.SourceLink{
		{Source: "garmin", Status: "unlinked"},
		{Source: "strava", Status: "unlinked", IsAvailable: true},
		{Source: "wahoo", Status: "unlinked"},
		{Source: "health", Status: "unlinked", IsAvailable: true},
	}
	apitest.AssertEqual(t, expected, apitest.Decode[[]api.SourceLink](f.user.Get("/sources")))
}

func TestSourceWithoutCredentialsCannotBeAuthorized(t *testing.T) {
	t.Parallel()
	createFixture(t, stravaProtocol).user.Post("/sources/wahoo/authorization", nil).RequireError(apperror.SourceUnavailable)
}

func TestSourceThatLostItsCredentialsCanBeUnlinked(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.linkSource()
	f.restartServer()

	f.unlinkSource("")

	apitest.AssertEqual(t, 0, f.server.CountRows(`SELECT count(*) FROM source_tokens`))
}

func TestUnlinkedSourceCannotBeSynced(t *testing.T) {
	t.Parallel()
	_, user := createServerWithFakeSources(t)

	for _, name := range []db.Source{db.SourceStrava, db.SourceHealth} {
		user.RequestSync(name).RequireError(apperror.SourceNotLinked)
	}
}

func TestCallbackForwardsADenialToTheApp(t *testing.T) {
	t.Parallel()
	server, _ := createServerWithFakeSources(t)

	response := server.NewAnonymousClient().Get("/sources/strava/callback?state=a%26b&error=access_denied&error_description=No")

	apitest.AssertEqual(t, "spokeland://source-callback?error=access_denied&state=a%26b", response.Header.Get("Location"))
}

func TestStateWorksOnce(t *testing.T) {
	t.Parallel()
	_, user := createServerWithFakeSources(t)
	grant := user.RequestFakeGrant(db.SourceStrava)
	user.SubmitGrant(db.SourceStrava, grant).RequireSuccess()

	user.SubmitGrant(db.SourceStrava, grant).RequireError(apperror.InvalidAuthorization)
}

func TestStateExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server, user := createServerWithFakeSources(t)
	grant := user.RequestFakeGrant(db.SourceStrava)

	server.Clock.Advance(15 * time.Minute)

	user.SubmitGrant(db.SourceStrava, grant).RequireError(apperror.InvalidAuthorization)
}

func TestStateWorksOnlyForTheUserWhoBeganTheFlow(t *testing.T) {
	t.Parallel()
	server, user := createServerWithFakeSources(t)
	grant := user.RequestFakeGrant(db.SourceStrava)

	server.CreateUser("Other").SubmitGrant(db.SourceStrava, grant).RequireError(apperror.InvalidAuthorization)

	user.SubmitGrant(db.SourceStrava, grant).RequireSuccess()
}

func TestStateWorksOnlyForItsSource(t *testing.T) {
	t.Parallel()
	_, user := createServerWithFakeSources(t)

	user.SubmitGrant(db.SourceWahoo, user.RequestFakeGrant(db.SourceStrava)).RequireError(apperror.InvalidAuthorization)
}

func TestMissingOrMalformedStateIsRefused(t *testing.T) {
	t.Parallel()
	_, user := createServerWithFakeSources(t)
	grant := user.RequestFakeGrant(db.SourceStrava)

	for _, grant.State = range []*string{nil, new("unknown"), new("\x00")} {
		user.SubmitGrant(db.SourceStrava, grant).RequireError(apperror.InvalidAuthorization)
	}
}

func TestAccountCannotBeLinkedToTwoUsers(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.linkSource()
	f.user = f.server.CreateUser("Other")

	f.user.SubmitGrant(f.source, f.requestGrant()).RequireError(apperror.SourceAccountTaken)
}

func TestLinkingAnotherAccountKeepsTheRidesOfTheFirst(t *testing.T) {
	t.Parallel()
	f := createFixture(t, wahooProtocol)
	f.addRide("First account", day)
	f.linkSource()
	f.deleteActivities()
	f.addRide("Second account", time.Hour)
	f.overrideRoute("GET /v1/user", respondWith(http.StatusOK, object{"id": 2}))

	f.linkSource()

	f.assertRides("Second account", "First account")
}

func TestOpenAppLearnsOfARevokedLink(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.linkSource()
	f.useState(f.clearTokens)
	isHeld, release := f.holdResponse(t, f.tokenRoute)
	f.startSync()
	<-isHeld
	socket := f.user.OpenSocket()

	release()

	socket.WaitForTopics(realtime.TopicImports)
}

func TestPurgeDeletesOnlyExpiredAuthorizations(t *testing.T) {
	t.Parallel()
	server, user := createServerWithFakeSources(t)
	user.StartAuthorization(db.SourceStrava)
	server.Clock.Advance(time.Hour)
	user.StartAuthorization(db.SourceStrava)

	apitest.RequireNoError(t, server.Sources.PurgeExpired(t.Context()))

	apitest.AssertEqual(t, 1, server.CountRows(`SELECT count(*) FROM source_authorizations`))
}

func TestPurgeDeletesWorkThatHasFailedFor28Days(t *testing.T) {
	t.Parallel()
	const countQuery = `SELECT (SELECT count(*) FROM sync_requests WHERE external_id <> '') + (SELECT count(*) FROM pending_activities)`
	f := createFixture(t, wahooProtocol)
	f.overrideRoute(wahooFileRoute, respondWith(http.StatusInternalServerError, nil))
	f.overrideRoute(wahooWorkoutRoute, respondWith(http.StatusInternalServerError, nil))
	ride := f.addRide("Ride", time.Hour)
	f.startLinking()
	f.announceActivity(ride)
	apitest.WaitUntil(t, "the request and the activity are stored", func() bool { return f.server.CountRows(countQuery) == 2 })

	for _, expected := range []int{2, 0} {
		f.server.Clock.Advance(15 * day)
		apitest.RequireNoError(t, f.server.Sources.PurgeExpired(t.Context()))
		apitest.AssertEqual(t, expected, f.server.CountRows(countQuery))
	}
}
