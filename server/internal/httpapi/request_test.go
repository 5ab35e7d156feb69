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
	for range 1200 {
		client.Get("/me").RequireSuccess()
	}

	client.Get("/me").RequireError(apperror.RateLimited)
}
