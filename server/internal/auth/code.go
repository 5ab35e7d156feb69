package auth

import (
	"context"
	"crypto/rand"
	"crypto/subtle"
	"fmt"
	"math/big"
	"time"

	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/mail"
	"spokeland/internal/ratelimit"
)

const (
	codeLifetime          = 10 * time.Minute
	maxFailedAttemptCount = 5
	lockDuration          = 15 * time.Minute
)

// The limits per client are high because a mobile carrier puts many phones behind one address.
var (
	codesPerEmail          = ratelimit.Limit{Name: "codes for one e-mail address", MaxCount: 10, Window: 15 * time.Minute}
	codesPerClient         = ratelimit.Limit{Name: "codes for one client", MaxCount: 200, Window: 15 * time.Minute}
	verificationsPerClient = ratelimit.Limit{Name: "verifications for one client", MaxCount: 600, Window: 15 * time.Minute}
)

var (
	errWrongCode       = apperror.New(apperror.WrongCode, "code does not match the last code sent").WithField("code")
	errExpiredCode     = apperror.New(apperror.ExpiredCode, "code has expired or was used; request a new one").WithField("code")
	errMailUnavailable = apperror.New(apperror.MailUnavailable, "the mail server did not accept the sign-in code; retry later")
)

// RequestCode mails a new code, which replaces any earlier one. It behaves the same for known and unknown addresses.
func (s *Service) RequestCode(ctx context.Context, emailText, clientAddress string) error {
	email, err := normalizeEmail(emailText)
	if err != nil {
		return err
	}
	if err := s.RateLimiter.Consume(ctx, codesPerClient, clientAddress); err != nil {
		return err
	}
	if err := s.RateLimiter.Consume(ctx, codesPerEmail, s.hashText(email)); err != nil {
		return err
	}
	code, err := generateCode()
	if err != nil {
		return err
	}
	if err := s.storeCode(ctx, email, code); err != nil {
		return err
	}
	if err := s.Mailer.Send(ctx, buildCodeMessage(email, code)); err != nil {
		return fmt.Errorf("%w: %w", errMailUnavailable, err)
	}
	return nil
}

// VerifyCode consumes a code and starts a session, creating the account on its first sign-in.
func (s *Service) VerifyCode(ctx context.Context, emailText, codeText, clientAddress string) (Credentials, error) {
	email, err := normalizeEmail(emailText)
	if err != nil {
		return Credentials{}, err
	}
	if err := s.RateLimiter.Consume(ctx, verificationsPerClient, clientAddress); err != nil {
		return Credentials{}, err
	}

	var credentials Credentials
	// A refusal is returned after the transaction, which must commit the failed attempt.
	var refusal error
	err = s.Database.Transact(ctx, func(ctx context.Context) error {
		now := s.Now()
		challenge, err := s.lockChallenge(ctx, email, now)
		if err != nil {
			return err
		}
		if subtle.ConstantTimeCompare([]byte(challenge.CodeHash), []byte(s.hashCode(email, normalizeCode(codeText)))) == 0 {
			refusal = recordFailedAttempt(&challenge, now)
			return s.Database.UpdateSignInChallenge(ctx, db.UpdateSignInChallengeParams(challenge))
		}
		if err := s.Database.DeleteSignInChallenge(ctx, challenge.EmailHash); err != nil {
			return err
		}
		credentials, err = s.StartSession(ctx, email)
		return err
	})
	if err != nil {
		return Credentials{}, err
	}
	return credentials, refusal
}

func (s *Service) storeCode(ctx context.Context, email, code string) error {
	return s.Database.Transact(ctx, func(ctx context.Context) error {
		now := s.Now()
		challenge, err := s.lockChallenge(ctx, email, now)
		if err != nil {
			return err
		}
		challenge.CodeHash, challenge.ExpiresAt = s.hashCode(email, code), now.Add(codeLifetime)
		return s.Database.UpdateSignInChallenge(ctx, db.UpdateSignInChallengeParams(challenge))
	})
}

// lockChallenge serializes the attempts for email and fails while the address is locked out.
// The result holds no code hash if the code has expired.
func (s *Service) lockChallenge(ctx context.Context, email string, now time.Time) (db.SignInChallenge, error) {
	challenge, err := s.Database.LockSignInChallenge(ctx, db.LockSignInChallengeParams{EmailHash: s.hashText(email), Now: now})
	if err != nil {
		return challenge, fmt.Errorf("lock sign-in challenge: %w", err)
	}
	if challenge.LockedUntil != nil && now.Before(*challenge.LockedUntil) {
		return challenge, newLockedError(challenge.LockedUntil.Sub(now))
	}
	if !now.Before(challenge.ExpiresAt) {
		challenge.CodeHash = ""
	}
	return challenge, nil
}

// recordFailedAttempt counts the attempt in challenge and returns the refusal for it.
func recordFailedAttempt(challenge *db.SignInChallenge, now time.Time) error {
	challenge.FailedAttemptCount++
	if challenge.FailedAttemptCount >= maxFailedAttemptCount {
		challenge.CodeHash, challenge.FailedAttemptCount, challenge.LockedUntil = "", 0, new(now.Add(lockDuration))
		return newLockedError(lockDuration)
	}
	if challenge.CodeHash == "" {
		return errExpiredCode
	}
	return errWrongCode
}

func newLockedError(remaining time.Duration) error {
	return apperror.New(apperror.Locked, "the address is locked after %d wrong codes", maxFailedAttemptCount).
		WithRetryAfter(remaining)
}

func (s *Service) hashCode(email, code string) string {
	return s.hashText(email + "\n" + code)
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate sign-in code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

func buildCodeMessage(email, code string) mail.Message {
	return mail.Message{
		To:      email,
		Subject: code + " is your Spokeland code",
		Body: fmt.Sprintf("Your Spokeland code is %s.\n\nIt works once, for %.0f minutes.\n"+
			"If you didn't ask for it, you can ignore this e-mail.\n", code, codeLifetime.Minutes()),
	}
}
