package source_test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/httpapi/api"
)

func (f *fixture) sendGarminEvent(summaryType string) api.SourceLink {
	f.postWebhook(object{summaryType: []object{{"userId": accountID}}}).RequireSuccess()
	return f.waitForSync()
}

func TestGarminBackfillOfTheLast28DaysIsRequestedOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t, garminProtocol)

	f.linkSource()
	f.syncSource()

	var actual []time.Time
	for _, query := range f.listRequests(garminBackfillRoute) {
		for _, name := range []string{"summaryStartTimeInSeconds", "summaryEndTimeInSeconds"} {
			unixS, err := strconv.ParseInt(query.Get(name), 10, 64)
			apitest.RequireNoError(t, err)
			actual = append(actual, time.Unix(unixS, 0).Truncate(time.Hour))
		}
	}
	apitest.AssertEqual(t, []time.Time{apitest.StartTime.Add(-28 * day), apitest.StartTime}, actual)
}

func TestGarminLinksWithoutTheHistoryPermission(t *testing.T) {
	t.Parallel()
	f := createFixture(t, garminProtocol)
	f.useState(func() { f.grantedScope = "ACTIVITY_EXPORT" })

	apitest.AssertEqual(t, api.SourceLinkStatusLinked, f.linkSource().Status)
	apitest.AssertEqual(t, 0, len(f.listRequests(garminBackfillRoute)))
}

func TestGarminRefusedBackfillKeepsTheLink(t *testing.T) {
	t.Parallel()
	f := createFixture(t, garminProtocol)
	for _, statusCode := range []int{http.StatusBadRequest, http.StatusForbidden, http.StatusConflict, http.StatusPreconditionFailed} {
		f.overrideRoute(garminBackfillRoute, respondWith(statusCode, object{}))

		apitest.AssertEqual(t, api.SourceLinkStatusLinked, f.linkSource().Status)
	}
}

func TestGarminPermissionsMayBeAnArray(t *testing.T) {
	t.Parallel()
	f := createFixture(t, garminProtocol)
	f.overrideRoute(garminPermissionsRoute, respondWith(http.StatusOK, []string{"ACTIVITY_EXPORT"}))

	apitest.AssertEqual(t, api.SourceLinkStatusLinked, f.linkSource().Status)
}

func TestGarminBackfillMayArriveInSeveralPushes(t *testing.T) {
	t.Parallel()
	f := createFixture(t, garminProtocol)
	f.linkSource()

	f.postWebhook(buildGarminPush(f.addRide("A", day), f.addRide("C", 20*day))).RequireSuccess()
	f.postWebhook(object{"activityDetails": []object{}}).RequireSuccess()
	f.postWebhook(buildGarminPush(f.addRide("B", 10*day))).RequireSuccess()

	apitest.AssertEqual(t, 3, f.waitForSync().ImportedCount)
	f.assertRides("A", "B", "C")
}

func TestGarminSummaryWithoutSamplesDoesNotBlockItsDetails(t *testing.T) {
	t.Parallel()
	f := createFixture(t, garminProtocol)
	f.linkSource()
	ride := f.addRide("Ride", time.Hour)
	push := buildGarminPush(ride)
	push["activities"] = []object{{"userId": accountID, "activityId": ride.ExternalID, "activityType": "CYCLING"}}

	f.postWebhook(push).RequireSuccess()
	f.waitForSync()

	f.assertRides("Ride")
	f.assertSkipped(nil)
}

func TestGarminMalformedRecordLosesNoOther(t *testing.T) {
	t.Parallel()
	f := createFixture(t, garminProtocol)
	f.linkSource()
	records := []object{{"userId": accountID, "samples": "none"}, encodeGarminRecord(f.addRide("Ride", time.Hour))}

	f.postWebhook(object{"activityDetails": records}).RequireError(apperror.InvalidRequest)
	f.waitForSync()

	f.assertRides("Ride")
}

func TestGarminPingIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t, garminProtocol)

	f.postWebhook(object{"activityDetails": []object{{"userId": accountID, "callbackURL": f.url}}}).RequireError(apperror.InvalidRequest)
}

func TestGarminPushIsImportedDuringAnOutageOfItsAPI(t *testing.T) {
	t.Parallel()
	f := createFixture(t, garminProtocol)
	f.linkSource()
	f.server.Clock.Advance(f.tokenLifetime)
	f.overrideRoute(f.tokenRoute, respondWith(http.StatusServiceUnavailable, nil))

	f.importRide("Ride", time.Hour)

	f.assertRides("Ride")
}

func TestGarminDeregistrationSetsError(t *testing.T) {
	t.Parallel()
	f := createFixture(t, garminProtocol)
	f.linkSource()
	f.useState(f.clearTokens)

	apitest.AssertEqual(t, api.SourceLinkStatusError, f.sendGarminEvent("deregistrations").Status)
}

func TestGarminDeregistrationAfterAReconnectKeepsTheLink(t *testing.T) {
	t.Parallel()
	f := createFixture(t, garminProtocol)
	f.linkSource()

	apitest.AssertEqual(t, api.SourceLinkStatusLinked, f.sendGarminEvent("deregistrations").Status)
}

func TestGarminWithdrawnActivityPermissionSetsError(t *testing.T) {
	t.Parallel()
	f := createFixture(t, garminProtocol)
	f.linkSource()
	f.useState(func() { f.grantedScope = f.partialScope })

	apitest.AssertEqual(t, api.SourceLinkStatusError, f.sendGarminEvent("userPermissionsChange").Status)
}

func TestGarminUserIDWithANULCharacterIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t, garminProtocol)

	f.postWebhook(object{"deregistrations": []object{{"userId": "\x00"}}}).RequireError(apperror.InvalidRequest)
}
