package pack_test

import (
	"encoding/base64"
	"fmt"
	"testing"

	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/httpapi/api"
)

// listMembers reads the member list in pages of two.
func (f fixture) listMembers() []string {
	var members []string
	for query := ""; ; {
		page := apitest.Decode[api.PackMemberPage](f.owner.Get(f.path + "/members?limit=2" + query))
		for _, member := range page.Items {
			members = append(members, fmt.Sprintf("%s: %d", member.DisplayName, member.TraversalCount))
		}
		if page.NextCursor == nil {
			return members
		}
		query = "&cursor=" + *page.NextCursor
	}
}

func TestMembersArePagedByTraversalsMostFirst(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	for _, name := range []string{"Cleo", "Dev", "Eli"} {
		f.CreateUser(name).JoinPack(f.pack)
	}
	f.uploadPackRide(f.owner, 4)
	f.uploadPackRide(f.member, 3)
	f.uploadPackRide(f.member, 2)

	apitest.AssertEqual(t, []string{"Ben: 5", "Ada: 4", "Cleo: 0", "Dev: 0", "Eli: 0"}, f.listMembers())
}

func TestOnlyThisWeeksVisibleRidesForThePackCountAsTraversals(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.uploadPackRide(f.member, 2)
	f.Clock.Set(f.pack.ResetsAt)
	f.uploadRide(f.member, 3)
	f.member.SetRideHidden(f.uploadPackRide(f.member, 4), true)

	apitest.AssertEqual(t, []string{"Ada: 0", "Ben: 0"}, f.listMembers())
}

func TestDisclosureIsAcceptedByEachMemberSeparately(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	cleo := f.CreateUser("Cleo")
	apitest.AssertEqual(t, false, apitest.Decode[api.Pack](cleo.SendInvite(f.pack.InviteCode)).IsDisclosureAccepted)

	cleo.Put(f.path+"/disclosure", nil).RequireSuccess()

	apitest.AssertEqual(t, true, cleo.ListPacks()[0].IsDisclosureAccepted)
}

func TestNonMemberCannotUseThePack(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	cleo := f.CreateUser("Cleo")

	cleo.Get(f.path + "/members").RequireError(apperror.PackNotFound)
	cleo.Put(f.path+"/disclosure", nil).RequireError(apperror.PackNotFound)
	cleo.RemoveMember(f.pack.ID, cleo.ID).RequireError(apperror.PackNotFound)
}

func TestCursorWithANegativeTraversalCountIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	cursor := base64.RawURLEncoding.EncodeToString([]byte(`{"TraversalCount":-2147483648,"UserID":"1"}`))

	f.owner.Get(f.path + "/members?cursor=" + cursor).RequireError(apperror.InvalidRequest)
}
