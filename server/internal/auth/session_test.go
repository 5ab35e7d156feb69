package auth_test

import (
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/app"
	"spokeland/internal/apperror"
)

const day = 24 * time.Hour

func TestSessionExpiresAfter90DaysWithoutUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(email)

	server.Clock.Advance(90 * day)

	client.Get("/me").RequireError(apperror.Unauthenticated)
}

func TestUseExtendsASession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(email)
	server.Clock.Advance(89 * day)
	client.GetProfile()

	server.Clock.Advance(89 * day)

	client.Get("/me").RequireSuccess()
}

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone, tablet := server.SignIn(email), server.SignIn(email)

	phone.Delete("/auth/session").RequireSuccess()

	phone.Get("/me").RequireError(apperror.Unauthenticated)
	tablet.Get("/me").RequireSuccess()
}

func TestTokenSignedWithAnotherKeyIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	peer := server.NewPeer(func(options *app.Options) { options.SecretKey = "another secret key" })

	server.SignIn(email).WithServer(peer).Get("/me").RequireError(apperror.Unauthenticated)
}

func TestPurgeDeletesOnlyExpiredSessions(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignIn(email)
	server.Clock.Advance(90 * day)
	server.SignIn(email)

	apitest.RequireNoError(t, server.Auth.PurgeExpired(t.Context()))

	apitest.AssertEqual(t, 1, server.CountRows(`SELECT count(*) FROM sessions`))
}

func TestPurgeDeletesOnlyExpiredCodes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestCode("earlier@example.com")
	server.Clock.Advance(2 * day)
	server.RequestCode(email)

	apitest.RequireNoError(t, server.Auth.PurgeExpired(t.Context()))

	apitest.AssertEqual(t, 1, server.CountRows(`SELECT count(*) FROM sign_in_challenges`))
}
