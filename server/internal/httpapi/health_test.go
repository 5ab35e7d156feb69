package httpapi_test

import (
	"net/http"
	"testing"

	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
)

func TestInstanceWithoutDatabaseIsAliveButNotReady(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.NewAnonymousClient()
	client.Get("/healthz").RequireSuccess()

	server.Database.Close()

	client.Get("/livez").RequireSuccess()
	client.Get("/healthz").RequireError(apperror.Unavailable)
}

func TestHeadRequestReportsReadiness(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).NewAnonymousClient().Send(http.MethodHead, "/healthz", nil).RequireSuccess()
}
