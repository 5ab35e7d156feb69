package pack_test

import (
	"crypto/rand"
	"fmt"
	mathrand "math/rand/v2"
	"net/http"
	"reflect"
	"slices"
	"sync"
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/httpapi/api"
)

type request func() apitest.Response

// sendConcurrently allows refusals, since any request may lose the race. A deadlock or a constraint violation has status 500.
func sendConcurrently(t *testing.T, requests []request) {
	var group sync.WaitGroup
	for index, send := range requests {
		group.Go(func() {
			if response := send(); response.StatusCode >= http.StatusInternalServerError {
				t.Errorf("request %d: status %d: %s", index, response.StatusCode, response.Body)
			}
		})
	}
	group.Wait()
}

// addIdempotencyKey makes the request hold its locks as long as one from the app does.
func addIdempotencyKey(client apitest.Client) apitest.Client {
	return client.WithHeader("Idempotency-Key", rand.Text())
}

// listConflictingRequests returns one user's requests, which between them take every lock on two packs.
func listConflictingRequests(f fixture, client apitest.Client, defaultPack, otherPack api.Pack) []request {
	client.JoinPack(defaultPack)
	client.JoinPack(otherPack)
	client.SetDefaultPack(defaultPack.ID)
	ridePath := "/rides/" + f.uploadRide(client, 3).String()
	nextRide := apitest.BuildRide(apitest.StartTime.Add(-time.Hour), apitest.ListRowCells(apitest.BerlinCell, 4)...)

	return []request{
		func() apitest.Response {
			return client.UploadFiles(apitest.BuildGPXFile(nextRide))
		},
		func() apitest.Response {
			return addIdempotencyKey(client).Patch(ridePath, map[string]any{"packId": otherPack.ID})
		},
		func() apitest.Response { return addIdempotencyKey(client).RemoveMember(otherPack.ID, client.ID) },
		func() apitest.Response { return addIdempotencyKey(client).SendInvite(otherPack.InviteCode) },
		func() apitest.Response {
			return addIdempotencyKey(client).Patch("/me", map[string]any{"defaultPackId": otherPack.ID})
		},
		func() apitest.Response {
			return addIdempotencyKey(client).Patch("/me", api.ProfileUpdate{DisplayName: new(rand.Text()[:20])})
		},
	}
}

func TestConcurrentJoinsDeparturesDeletionsAndImportsDoNotFail(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	instances := []*apitest.Server{f.Server, f.NewPeer()}

	for round := range 5 {
		owner := f.CreateUser(fmt.Sprint("Owner ", round))
		packs := []api.Pack{owner.CreatePack("Night Owls"), owner.CreatePack("Early Birds")}
		requests := []request{
			func() apitest.Response {
				return addIdempotencyKey(owner).Delete(apitest.BuildPackPath(packs[0].ID, ""))
			},
			func() apitest.Response {
				return addIdempotencyKey(owner).Post(apitest.BuildPackPath(packs[1].ID, "/invite-code"), nil)
			},
			func() apitest.Response { return owner.Delete("/me") },
		}
		for index := range 4 {
			client := f.CreateUser(fmt.Sprint("Member ", round, index)).WithServer(instances[index%2])
			requests = append(requests, listConflictingRequests(f, client, packs[index%2], packs[1-index%2])...)
			if index < 2 {
				requests = append(requests, func() apitest.Response { return client.Delete("/me") })
			} else {
				requests = append(requests, func() apitest.Response { return addIdempotencyKey(owner).RemoveMember(packs[1].ID, client.ID) })
			}
		}
		mathrand.Shuffle(len(requests), reflect.Swapper(requests))
		sendConcurrently(t, requests)
	}

	apitest.AssertEqual(t, 0, f.CountRows(`SELECT count(*) FROM (
		SELECT id, owner_id FROM packs UNION SELECT pack_id, user_id FROM rides WHERE pack_id IS NOT NULL
		EXCEPT SELECT pack_id, user_id FROM pack_members) AS missing_memberships`))
}

func TestConcurrentCreatesDoNotExceedThePackLimit(t *testing.T) {
	t.Parallel()
	ada := apitest.NewServer(t).CreateUser("Ada")
	createPack := func() apitest.Response {
		return ada.Post("/packs", api.NewPack{Name: "Night Owls", Color: apitest.DefaultColor})
	}

	sendConcurrently(t, slices.Repeat([]request{createPack}, maxPackCount+5))

	apitest.AssertEqual(t, maxPackCount, len(ada.ListPacks()))
}
