package source_test

import (
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"

	"spokeland/internal/activity"
	"spokeland/internal/activity/activitytest"
	"spokeland/internal/apitest"
	"spokeland/internal/app"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/source/apiclient"
)

const day = 24 * time.Hour

var (
	allProtocols = []protocol{stravaProtocol, wahooProtocol, garminProtocol}
	// listingProtocols can list and look up activities.
	listingProtocols = []protocol{stravaProtocol, wahooProtocol}

	activityCount atomic.Int64
)

// fixture is a server with one user, whose real adapter calls a fakePlatform.
type fixture struct {
	*fakePlatform
	t      *testing.T
	server *apitest.Server
	user   apitest.Client
}

func runForEach(t *testing.T, protocols []protocol, test func(*testing.T, *fixture)) {
	for _, platformAPI := range protocols {
		t.Run(string(platformAPI.source), func(t *testing.T) {
			t.Parallel()
			test(t, createFixture(t, platformAPI))
		})
	}
}

func createFixture(t *testing.T, platformAPI protocol) *fixture {
	return createFixtures(t, nil, platformAPI)[0]
}

// createFixtures returns one fixture for each protocol, all with the same server and user.
func createFixtures(t *testing.T, variables map[string]string, protocols ...protocol) []*fixture {
	var platforms []*fakePlatform
	for _, platformAPI := range protocols {
		platforms = append(platforms, startFakePlatform(t, platformAPI))
	}
	server := apitest.NewServer(t, configurePlatforms(t, variables, platforms...))
	pauseScheduledTasks(server)
	user := server.CreateUser("Anna")
	var fixtures []*fixture
	for _, platform := range platforms {
		platform.useState(func() { platform.now = server.Clock.Now })
		fixtures = append(fixtures, &fixture{platform, t, server, user})
	}
	return fixtures
}

// configurePlatforms builds the real adapters from environment variables, with every base URL on a local server.
func configurePlatforms(t *testing.T, variables map[string]string, platforms ...*fakePlatform) apitest.Option {
	environment := map[string]string{}
	for _, platform := range platforms {
		prefix := platform.getVariablePrefix()
		environment[prefix+"CLIENT_ID"], environment[prefix+"CLIENT_SECRET"] = clientID, clientSecret
		environment[prefix+"WEBHOOK_SECRET"] = webhookSecret
		for name, path := range platform.urlPaths {
			environment[prefix+name] = platform.url + path
		}
	}
	maps.Copy(environment, variables)
	config, err := env.ParseAsWithOptions[app.SourceConfig](env.Options{Environment: environment})
	apitest.RequireNoError(t, err)
	configured, err := config.BuildPlatforms()
	apitest.RequireNoError(t, err)
	return apitest.WithPlatforms(configured...)
}

func (p protocol) getVariablePrefix() string {
	return strings.ToUpper(string(p.source)) + "_"
}

// pauseScheduledTasks keeps a scheduled sync, which runs on the system's clock, from adding requests to a test.
func pauseScheduledTasks(server *apitest.Server) {
	server.ExecuteSQL(`ALTER TABLE river_job ADD CHECK (kind <> 'periodic_task') NOT VALID`)
}

// requestGrant follows the consent page's redirects as far as the app's callback.
func (f *fixture) requestGrant() api.AuthorizationGrant {
	f.t.Helper()
	browser := &http.Client{CheckRedirect: func(request *http.Request, _ []*http.Request) error {
		if request.URL.Scheme == "spokeland" {
			return http.ErrUseLastResponse
		}
		return nil
	}}
	response, err := browser.Get(f.user.StartAuthorization(f.source).String())
	apitest.RequireNoError(f.t, err)
	defer response.Body.Close()
	callback, err := url.Parse(response.Header.Get("Location"))
	apitest.RequireNoError(f.t, err)
	query := callback.Query()
	return api.AuthorizationGrant{Code: new(query.Get("code")), State: new(query.Get("state")), Scope: new(query.Get("scope"))}
}

func (f *fixture) startLinking() {
	f.t.Helper()
	f.user.SubmitGrant(f.source, f.requestGrant()).RequireSuccess()
}

func (f *fixture) linkSource() api.SourceLink {
	f.t.Helper()
	f.startLinking()
	return f.waitForSync()
}

func (f *fixture) unlinkSource(query string) {
	f.t.Helper()
	f.user.Delete(fmt.Sprintf("/sources/%s/link%s", f.source, query)).RequireSuccess()
}

// startSync requests a sync late enough not to be deferred.
func (f *fixture) startSync() {
	f.t.Helper()
	f.server.Clock.Advance(apiclient.MinSyncInterval)
	f.user.RequestSync(f.source).RequireSuccess()
}

func (f *fixture) syncSource() api.SourceLink {
	f.t.Helper()
	f.startSync()
	return f.waitForSync()
}

func (f *fixture) waitForSync() api.SourceLink {
	f.t.Helper()
	return f.user.WaitForSync(f.source)
}

// waitForRetry returns the link once a job has failed or snoozed.
func (f *fixture) waitForRetry() (link api.SourceLink) {
	f.t.Helper()
	apitest.WaitUntil(f.t, "a retry is scheduled", func() bool {
		link = f.user.GetSourceLink(f.source)
		return link.RetryAt != nil
	})
	return link
}

// resumeDelayedJobs skips the queue's waits, which are on the system's clock, and returns the number of unfinished jobs.
func (f *fixture) resumeDelayedJobs() int {
	return f.server.CountRows(`
		WITH resumed AS (
			UPDATE river_job SET state = 'available', scheduled_at = now()
			WHERE queue = $1 AND (state IN ('scheduled', 'retryable') OR state = 'available' AND scheduled_at > now())
		)
		SELECT count(*) FROM river_job WHERE queue = $1 AND finalized_at IS NULL`, "source_"+f.source)
}

func (f *fixture) runDelayedJobs() api.SourceLink {
	f.t.Helper()
	apitest.WaitUntil(f.t, "all jobs have finished", func() bool { return f.resumeDelayedJobs() == 0 })
	return f.user.GetSourceLink(f.source)
}

// addRide stores a ride through three cells at the platform that started age ago.
func (f *fixture) addRide(title string, age time.Duration, changes ...func(*activity.Activity)) activity.Activity {
	startedAt := f.server.Clock.Now().Add(-age).Truncate(time.Second)
	added := activity.Activity{
		ExternalID: strconv.FormatInt(15_000_000_000+activityCount.Add(1), 10),
		Title:      title,
		DeviceName: "Garmin Edge 540",
		StartedAt:  startedAt,
		Points:     activitytest.BuildCellTrack(startedAt, 20, apitest.BerlinCell, apitest.BerlinCell.Offset(2, 0)),
	}
	for _, applyChange := range changes {
		applyChange(&added)
	}
	f.useState(func() { f.activities = append(f.activities, added) })
	return added
}

func setKind(kind activity.Kind) func(*activity.Activity) {
	return func(changed *activity.Activity) { changed.Kind = kind }
}

func (f *fixture) deleteActivities() {
	f.useState(func() { f.activities = nil })
}

func (f *fixture) getWebhookPath() string {
	return fmt.Sprintf("/webhooks/%s/%s", f.source, webhookSecret)
}

func (f *fixture) postWebhook(body any) apitest.Response {
	return f.server.NewAnonymousClient().Post(f.getWebhookPath(), body)
}

func (f *fixture) announceActivity(announced activity.Activity) {
	f.t.Helper()
	apitest.AssertEqual(f.t, http.StatusOK, f.postWebhook(f.buildWebhook(f.fakePlatform, announced)).StatusCode)
}

// importRide adds a ride, sends its webhook and waits for the import.
func (f *fixture) importRide(title string, age time.Duration, changes ...func(*activity.Activity)) activity.Activity {
	f.t.Helper()
	added := f.addRide(title, age, changes...)
	f.announceActivity(added)
	f.waitForSync()
	return added
}

// assertRides compares the titles of the user's rides, newest first.
func (f *fixture) assertRides(expected ...string) {
	f.t.Helper()
	var actual []string
	for _, ride := range f.user.ListRides() {
		actual = append(actual, ride.Title)
	}
	apitest.AssertEqual(f.t, expected, actual)
}

// assertSkipped compares the results of the skipped activities by title.
func (f *fixture) assertSkipped(expected map[string]activity.Result) {
	f.t.Helper()
	actual := map[string]activity.Result{}
	for _, skipped := range f.user.ListSkippedActivities() {
		actual[*skipped.Title] = skipped.Result
	}
	apitest.AssertEqual(f.t, expected, actual)
}
