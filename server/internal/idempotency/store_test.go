package idempotency_test

import (
	"context"
	"net/http"
	"sync"
	"testing"

	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/idempotency"
	"spokeland/internal/profile"
)

var newPack = api.NewPack{Name: "Canal Crew", Color: apitest.DefaultColor}

func createClientWithKey(server *apitest.Server, displayName string) apitest.Client {
	return server.CreateUser(displayName).WithHeader("Idempotency-Key", "edit-1")
}

func TestRepeatedKeyReturnsTheFirstResponse(t *testing.T) {
	t.Parallel()
	client := createClientWithKey(apitest.NewServer(t), "Nightowl")
	expected := apitest.Decode[api.Pack](client.Post("/packs", newPack))

	apitest.AssertEqual(t, expected, apitest.Decode[api.Pack](client.Post("/packs", newPack)))
}

func TestConcurrentRepeatsApplyOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := createClientWithKey(server, "Nightowl")

	var requests sync.WaitGroup
	for range 10 {
		requests.Go(func() { apitest.AssertEqual(t, http.StatusCreated, client.Post("/packs", newPack).StatusCode) })
	}
	requests.Wait()

	apitest.AssertEqual(t, 1, server.CountRows(`SELECT count(*) FROM packs`))
}

func TestKeysOfDifferentUsersAreIndependent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	createClientWithKey(server, "Nightowl").Post("/packs", newPack)
	createClientWithKey(server, "Cobbles").Post("/packs", newPack)

	apitest.AssertEqual(t, 2, server.CountRows(`SELECT count(*) FROM packs`))
}

func TestKeyReusedForAnotherRouteIsRefused(t *testing.T) {
	t.Parallel()
	client := createClientWithKey(apitest.NewServer(t), "Nightowl")
	client.Post("/packs", newPack).RequireSuccess()

	client.Patch("/me", api.ProfileUpdate{}).RequireError(apperror.InvalidRequest)
}

func TestRefusalIsNotReplayed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	nameHolder, client := server.CreateUser("Cobbles"), createClientWithKey(server, "Nightowl")
	rename := api.ProfileUpdate{DisplayName: new("Cobbles")}
	client.Patch("/me", rename).RequireError(apperror.NameTaken)

	nameHolder.UpdateProfile(api.ProfileUpdate{DisplayName: new("Headwind")})

	client.Patch("/me", rename).RequireSuccess()
}

func TestServerErrorRollsBackTheChange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateUser("Nightowl")

	_, err := server.Idempotency.ExecuteOnce(t.Context(), idempotency.Request{UserID: client.ID, Key: "edit-1"},
		func(ctx context.Context) idempotency.Response {
			_, err := server.Profiles.Update(ctx, client.ID, profile.Changes{DisplayName: new("Cobbles")})
			apitest.RequireNoError(t, err)
			return idempotency.Response{StatusCode: http.StatusInternalServerError}
		})

	apitest.RequireNoError(t, err)
	apitest.AssertEqual(t, new("Nightowl"), client.GetProfile().DisplayName)
}
