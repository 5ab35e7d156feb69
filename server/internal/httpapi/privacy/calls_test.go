package privacy_test

import (
	"slices"

	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
)

// role is the viewer's relation to the scenario's pack.
type role string

const (
	signedOut    role = "without a session"
	stranger     role = "stranger"
	member       role = "member"
	formerMember role = "former member"
)

var (
	everyone = []role{signedOut, stranger, member, formerMember}
	signedIn = []role{stranger, member, formerMember}
	members  = []role{member}
	nobody   = []role{}
)

// call is a request that succeeds for allowedRoles, and is refused to the others.
type call struct {
	allowedRoles []role
	// line is the method and the path.
	line string
	// body is nil, a value to send as JSON, or an apitest.File to upload.
	body any
}

// listCalls covers every operation of openapi.yaml. The calls run in order, so those that remove something come last.
func (s scenario) listCalls() []call {
	return slices.Concat(s.listProfileCalls(), s.listMapCalls(), s.listSourceCalls(), s.listRideCalls(), s.listPackCalls(), []call{
		{signedIn, signOutLine, nil},
		{signedIn, "DELETE /me", nil},
	})
}

func (s scenario) listProfileCalls() []call {
	return []call{
		{everyone, "GET /healthz", nil},
		{everyone, "GET /livez", nil},
		{everyone, "GET /cities?q=berlin", nil},
		{everyone, "POST /auth/code", api.CodeRequest{Email: s.privateUser.Email}},
		{nobody, "POST /auth/verify", api.CodeVerification{Email: s.publicUser.Email, Code: "000000"}},
		{everyone, "POST /auth/verify", api.CodeVerification{Email: "new@example.com", Code: s.RequestCode("new@example.com")}},
		{signedIn, "GET /me", nil},
		{members, "PATCH /me", map[string]db.ID{"defaultPackId": s.pack.ID}},
		{nobody, "PATCH /me", api.ProfileUpdate{DisplayName: new("private ada")}},
		{signedIn, "GET /me/display-name-check?displayName=Unused", nil},
		{signedIn, "PUT /me/installation", api.Installation{Token: "phone"}},
		{signedIn, "GET /me/explorer", nil},
		{signedIn, "GET /me/weeks", nil},
		{signedIn, "GET /me/unseen-rides", nil},
		{signedIn, "GET /notifications", nil},
		{signedIn, "DELETE /notifications?throughId=1", nil},
		{signedIn, "GET /leaderboards?kind=individual&period=week&limit=2", nil},
		{signedIn, "GET /leaderboards?kind=individual&period=all", nil},
		{signedIn, "GET /leaderboards?kind=pack&period=week", nil},
		{signedIn, "GET /leaderboards?kind=pack&period=all", nil},
	}
}

func (s scenario) listMapCalls() []call {
	var calls []call
	for scope, allowedRoles := range map[string][]role{
		"me": signedIn, s.pack.ID.String(): members, s.otherPack.ID.String(): nobody, s.privateUser.ID.String(): nobody,
	} {
		for _, line := range []string{
			"GET /cells?",
			"GET /cells?bbox=13,52,14,53&",
			"GET /cells?week=all&",
			"GET /cells?week=2025-W18&",
			"GET /cells/" + s.privateUser.takenCell.String() + "?",
			"GET /cells/" + s.packsUser.takenCell.String() + "?",
			"GET /cells/" + s.publicUser.takenCell.String() + "?",
			"GET /targets?",
			"GET /targets/export?format=gpx&",
			"GET /targets/export?format=kml&",
		} {
			calls = append(calls, call{allowedRoles, line + "scope=" + scope, nil})
		}
	}
	return calls
}

func (s scenario) listSourceCalls() []call {
	return []call{
		{signedIn, "POST /sources/wahoo/authorization", nil},
		{everyone, "GET /sources/strava/callback?code=code&state=state", nil},
		{nobody, "PUT /sources/strava/link", s.privateUser.RequestFakeGrant(db.SourceStrava)},
		{signedIn, "PUT /sources/strava/link", s.viewer.RequestFakeGrant(db.SourceStrava)},
		{signedIn, "POST /rides/import", api.SyncRequest{Source: api.LinkableSourceStrava}},
		{signedIn, "GET /sources", nil},
		{signedIn, "DELETE /sources/strava/link?deleteRides=true", nil},
	}
}

func (s scenario) listRideCalls() []call {
	ownRide := "/rides/" + s.viewer.ListRides()[0].ID.String()
	newRide := apitest.BuildRide(apitest.StartTime, s.privateUser.takenCell, s.publicUser.takenCell)
	calls := []call{
		{signedIn, "POST /rides/upload", apitest.BuildGPXFile(newRide)},
		{signedIn, "GET /rides", nil},
		{signedIn, "GET /skipped-activities", nil},
		{signedIn, "GET /archive-imports", nil},
		{signedIn, "GET " + ownRide, nil},
		{members, "PATCH " + ownRide, map[string]db.ID{"packId": s.pack.ID}},
		{signedIn, "DELETE " + ownRide, nil},
	}
	for _, other := range []subject{s.privateUser, s.packsUser, s.publicUser} {
		path := "/rides/" + other.rideID.String()
		calls = append(calls,
			call{nobody, "GET " + path, nil},
			call{nobody, "PATCH " + path, api.RideUpdate{Hidden: new(true)}},
			call{nobody, "DELETE " + path, nil},
		)
	}
	return calls
}

func (s scenario) listPackCalls() []call {
	pack := apitest.BuildPackPath(s.pack.ID, "")
	ownPack := apitest.BuildPackPath(s.viewer.CreatePack("Own Pack").ID, "")
	return []call{
		{signedIn, "GET /packs", nil},
		{signedIn, "POST /packs", api.NewPack{Name: "New Pack", Color: apitest.DefaultColor}},
		{signedIn, "POST /packs/preview", api.Invite{Code: s.pack.InviteCode}},
		{signedIn, "POST /packs/join", api.Invite{Code: s.otherPack.InviteCode}},
		{members, "GET " + pack + "/members", nil},
		{members, "PUT " + pack + "/disclosure", nil},
		{nobody, "PATCH " + pack, api.PackUpdate{Name: new("Renamed")}},
		{nobody, "POST " + pack + "/invite-code", nil},
		{nobody, "DELETE " + pack + "/members/" + s.packsUser.ID.String(), nil},
		{nobody, "DELETE " + pack, nil},
		{signedIn, "PATCH " + ownPack, api.PackUpdate{Name: new("Renamed")}},
		{signedIn, "POST " + ownPack + "/invite-code", nil},
		{signedIn, "DELETE " + ownPack, nil},
		{members, "DELETE " + pack + "/members/" + s.viewer.ID.String(), nil},
	}
}
