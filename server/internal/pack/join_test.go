package pack_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/httpapi/api"
)

const (
	maxFailedJoinCount = 10
	maxPackCount       = 20
)

func TestPastedLinkJoinsThePack(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	joined := apitest.Decode[api.Pack](f.CreateUser("Cleo").SendInvite("Join us: spokeland://join/" + strings.ToLower(f.pack.InviteCode)))

	apitest.AssertEqual(t, f.pack.ID, joined.ID)
	apitest.AssertEqual(t, 3, joined.MemberCount)
}

func TestJoiningAgainChangesNothing(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	expected := f.member.ListPacks()[0]

	apitest.AssertEqual(t, expected, apitest.Decode[api.Pack](f.member.SendInvite(f.pack.InviteCode)))
}

func TestPreviewDescribesThePackWithoutJoining(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	for isMember, client := range map[bool]apitest.Client{true: f.member, false: f.CreateUser("Cleo")} {
		expected := api.PackPreview{ID: f.pack.ID, Name: "Night Owls", Color: apitest.DefaultColor, MemberCount: 2, IsMember: isMember}
		apitest.AssertEqual(t, expected, apitest.Decode[api.PackPreview](client.Post("/packs/preview", api.Invite{Code: f.pack.InviteCode})))
	}
}

func TestTextThatIsNoInviteIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	for _, text := range []string{"", "AAAAAAAA", "%", "\x00", f.pack.InviteCode[:7]} {
		f.member.SendInvite(text).RequireError(apperror.InviteNotFound)
	}
}

func TestRegeneratingInvalidatesTheOldCode(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	cleo := f.CreateUser("Cleo")

	regenerated := apitest.Decode[api.Pack](f.owner.Post(f.path+"/invite-code", nil))

	cleo.SendInvite(f.pack.InviteCode).RequireError(apperror.InviteNotFound)
	cleo.SendInvite(regenerated.InviteCode).RequireSuccess()
}

func TestFailedJoinsAndPreviewsShareARateLimit(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	cleo := f.CreateUser("Cleo")
	for index := range maxFailedJoinCount / 2 {
		cleo.WithHeader("Idempotency-Key", fmt.Sprint(index)).SendInvite("AAAAAAAA").RequireError(apperror.InviteNotFound)
		cleo.Post("/packs/preview", api.Invite{Code: "AAAAAAAA"}).RequireError(apperror.InviteNotFound)
	}

	failure := cleo.SendInvite(f.pack.InviteCode).RequireError(apperror.RateLimited)

	f.Clock.Advance(time.Duration(*failure.RetryAfterS) * time.Second)
	cleo.SendInvite(f.pack.InviteCode).RequireSuccess()
}

func TestValidCodesDoNotCountTowardTheRateLimit(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	for range maxFailedJoinCount + 1 {
		f.member.SendInvite(f.pack.InviteCode).RequireSuccess()
	}
}

func TestPackLimitRefusesCreatingAndJoining(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	cleo := f.CreateUser("Cleo")
	for range maxPackCount {
		cleo.CreatePack("Early Birds")
	}

	cleo.SendInvite(f.pack.InviteCode).RequireError(apperror.PackLimitReached)
	cleo.WithHeader("Idempotency-Key", "create").
		Post("/packs", api.NewPack{Name: "One More", Color: apitest.DefaultColor}).RequireError(apperror.PackLimitReached)

	apitest.AssertEqual(t, maxPackCount, f.CountRows("SELECT count(*) FROM packs WHERE owner_id = $1", cleo.ID))
}
