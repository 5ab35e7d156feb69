package pack_test

import (
	"strings"
	"testing"

	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/httpapi/api"
)

func TestCreatorOwnsThePackAndHasNotAcceptedItsDisclosure(t *testing.T) {
	t.Parallel()
	ada := apitest.NewServer(t).CreateUser("Ada")

	actual := apitest.Decode[api.Pack](ada.Post("/packs", api.NewPack{Name: "  Night   Owls ", Color: "#7c3aed"}))

	apitest.AssertEqual(t, api.Pack{
		ID: actual.ID, InviteCode: actual.InviteCode, Name: "Night Owls", Color: "#7c3aed",
		OwnerID: ada.ID, MemberCount: 1, ResetsAt: ada.GetProfile().ResetsAt,
	}, actual)
}

func TestNameHasThreeToThirtyTwoCharacters(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	for _, name := range []string{"ab", " a     ", strings.Repeat("ä", 33), "a\x00b"} {
		f.owner.Post("/packs", api.NewPack{Name: name, Color: apitest.DefaultColor}).RequireError(apperror.InvalidName)
		f.owner.Patch(f.path, api.PackUpdate{Name: &name}).RequireError(apperror.InvalidName)
	}
	for _, name := range []string{"abc", strings.Repeat("ä", 32)} {
		apitest.AssertEqual(t, name, f.owner.CreatePack(name).Name)
	}
}

func TestUpdateChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	expected := f.member.ListPacks()[0]
	expected.Name, expected.Color = "Early Birds", "#7c3aed"

	f.owner.Patch(f.path, api.PackUpdate{Name: &expected.Name}).RequireSuccess()
	f.owner.Patch(f.path, api.PackUpdate{Color: &expected.Color}).RequireSuccess()

	apitest.AssertEqual(t, []api.Pack{expected}, f.member.ListPacks())
}

func TestOnlyTheOwnerManagesThePack(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	for expected, client := range map[apperror.Code]apitest.Client{apperror.NotPackOwner: f.member, apperror.PackNotFound: f.CreateUser("Cleo")} {
		client.Patch(f.path, api.PackUpdate{Name: new("Early Birds")}).RequireError(expected)
		client.Post(f.path+"/invite-code", nil).RequireError(expected)
		client.RemoveMember(f.pack.ID, f.owner.ID).RequireError(expected)
		client.Delete(f.path).RequireError(expected)
	}
}

func TestPacksAreListedInTheOrderJoined(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	cleo := f.CreateUser("Cleo")
	cleo.CreatePack("Early Birds")

	cleo.JoinPack(f.pack)

	packs := cleo.ListPacks()
	apitest.AssertEqual(t, []string{"Early Birds", "Night Owls"}, []string{packs[0].Name, packs[1].Name})
}

func TestListedPackHasItsCellCountsAndRank(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	rival := f.CreateUser("Cleo")
	rival.AssignRide(f.uploadRide(rival, 3), rival.CreatePack("Early Birds").ID)
	f.uploadPackRide(f.member, 5)

	actual := f.owner.ListPacks()[0]

	apitest.AssertEqual(t, 2, actual.OwnedCellCount)
	apitest.AssertEqual(t, 5, actual.ExploredCellCount)
	apitest.AssertEqual(t, new(2), actual.Rank)
}
