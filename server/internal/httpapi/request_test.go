package httpapi_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
)

func TestSchemaViolationNamesItsField(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).CreateUser("Nightowl")

	failure := client.Patch("/me", map[string]string{"color": "#123456"}).RequireError(apperror.InvalidRequest)

	apitest.AssertEqual(t, new("color"), failure.Field)
}

func TestMalformedJSONIsAnInvalidRequest(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient().WithHeader("Content-Type", "application/json")

	client.Send(http.MethodPost, "/auth/code", strings.NewReader(`{"email":`)).RequireError(apperror.InvalidRequest)
}

func TestOversizedBodyIsRefusedWithOrWithoutContentLength(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient().WithHeader("Content-Type", "application/json")
	body := strings.Repeat(" ", 17<<10)

	client.Send(http.MethodPost, "/auth/code", strings.NewReader(body)).RequireError(apperror.LimitExceeded)
	client.Send(http.MethodPost, "/auth/code", io.MultiReader(strings.NewReader(body))).RequireError(apperror.LimitExceeded)
}

func TestUnknownRouteHasAnErrorBody(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).NewAnonymousClient().Get("/unknown").RequireError(apperror.NotFound)
}

func TestRequestRateOfOneUserIsLimited(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithStoppedClock)
	client := server.SignIn("rider@example.com")
	client.GetProfile()
	server.ExecuteSQL(`UPDATE rate_limit_counters SET event_count = 1199 WHERE name = 'requests'`)

	client.Get("/me").RequireSuccess()
	client.Get("/me").RequireError(apperror.RateLimited)
}

func TestBearerSchemeIsCaseInsensitive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	token := server.SignIn("rider@example.com").Token

	for _, prefix := range []string{"bearer ", "BEARER  "} {
		server.NewAnonymousClient().WithHeader("Authorization", prefix+token).Get("/me").RequireSuccess()
	}
}

func TestMalformedQueryIsRefused(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).CreateUser("Nightowl")

	for _, query := range []string{"week=all;scope=me", "week=%zz"} {
		client.Get("/cells?" + query).RequireError(apperror.InvalidRequest)
	}
}

func TestMalformedPathParameterIsNamed(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).CreateUser("Nightowl")

	apitest.AssertEqual(t, new("rideId"), client.Get("/rides/latest").RequireError(apperror.InvalidRequest).Field)
}
