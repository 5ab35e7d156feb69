package auth_test

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/app"
	"spokeland/internal/apperror"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/mail"
)

const (
	email = "rider@example.com"
	// wrongCode has seven digits, so it never equals a generated code.
	wrongCode = "0000000"
)

func submitWrongCodes(server *apitest.Server, count int) {
	for range count {
		server.VerifyCode(email, wrongCode)
	}
}

func requestCode(client apitest.Client, address string) apitest.Response {
	return client.Post("/auth/code", api.CodeRequest{Email: address})
}

func TestAddressIsTrimmedAndCaseInsensitive(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	apitest.AssertEqual(t, server.SignIn(email).ID, server.SignIn("  Rider@Example.COM\u00a0").ID)
}

func TestMalformedAddressIsRefused(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()

	for _, address := range []string{"", "rider", "rider@example", "a b@example.com", "zo\xeb@example.com", email + "\r\nBcc: x@example.com"} {
		requestCode(client, address).RequireError(apperror.InvalidEmail)
	}
}

func TestCodeIsAcceptedWithSeparators(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(email)

	server.VerifyCode(email, " "+code[:3]+" - "+code[3:]+"\n").RequireSuccess()
}

func TestCodeWorksOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(email)
	server.VerifyCode(email, code).RequireSuccess()

	server.VerifyCode(email, code).RequireError(apperror.ExpiredCode)
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(email)

	server.Clock.Advance(10 * time.Minute)

	server.VerifyCode(email, code).RequireError(apperror.ExpiredCode)
}

func TestChallengeStoresNeitherCodeNorAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	code := server.RequestCode(email)

	apitest.AssertEqual(t, 1, server.CountRows(
		`SELECT count(*) FROM sign_in_challenges WHERE code_hash NOT IN ('', $1) AND email_hash <> $2`, code, email))
}

func TestFiveWrongCodesLockTheAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(email)

	submitWrongCodes(server, 5)

	response := server.VerifyCode(email, code)
	response.RequireError(apperror.Locked)
	apitest.AssertEqual(t, http.StatusTooManyRequests, response.StatusCode)
}

func TestFourWrongCodesLeaveTheCodeValid(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(email)

	submitWrongCodes(server, 4)

	server.VerifyCode(email, code).RequireSuccess()
}

func TestLockEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	submitWrongCodes(server, 5)

	server.Clock.Advance(15 * time.Minute)

	server.VerifyCode(email, server.RequestCode(email)).RequireSuccess()
}

func TestNewCodeKeepsTheFailedAttemptCount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestCode(email)
	submitWrongCodes(server, 4)

	server.RequestCode(email)

	server.VerifyCode(email, wrongCode).RequireError(apperror.Locked)
}

func TestLockedAddressGetsNoNewCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	submitWrongCodes(server, 5)

	requestCode(server.NewAnonymousClient(), email).RequireError(apperror.Locked)
}

func TestConcurrentAttemptsOnTwoInstancesShareTheLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	instances := []*apitest.Server{server, server.NewPeer()}
	server.RequestCode(email)

	var unlockedCount atomic.Int32
	var attempts sync.WaitGroup
	for index := range 20 {
		attempts.Go(func() {
			if instances[index%2].VerifyCode(email, wrongCode).StatusCode != http.StatusTooManyRequests {
				unlockedCount.Add(1)
			}
		})
	}
	attempts.Wait()

	// The fifth attempt already reports the lock.
	apitest.AssertEqual(t, 4, unlockedCount.Load())
}

func TestCodeRequestsForOneAddressAreLimitedAcrossInstances(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 10 {
		server.RequestCode(email)
	}

	requestCode(server.NewPeer().NewAnonymousClient(), email).RequireError(apperror.RateLimited)
}

func TestCodeRequestsFromOneClientAreLimited(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()
	for index := range 200 {
		requestCode(client, fmt.Sprintf("rider%d@example.com", index)).RequireSuccess()
	}

	requestCode(client, email).RequireError(apperror.RateLimited)
}

type failingMailer struct{}

func (failingMailer) Send(context.Context, mail.Message) error {
	return errors.New("connection refused")
}

func TestMailOutageIsReported(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(options *app.Options) { options.Mailer = failingMailer{} })

	requestCode(server.NewAnonymousClient(), email).RequireError(apperror.MailUnavailable)
}
