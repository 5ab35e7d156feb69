// Package auth signs users in with a mailed one-time code and manages their sessions.
package auth

import (
	"context"
	"encoding/hex"
	"errors"
	"slices"
	"time"

	"golang.org/x/crypto/blake2b"

	"spokeland/internal/db"
	"spokeland/internal/mail"
	"spokeland/internal/ratelimit"
	"spokeland/internal/realtime"
	"spokeland/internal/user"
)

// challengeRetention is how long failed attempts are kept after the last code or lock has expired.
const challengeRetention = 24 * time.Hour

// Service issues and checks sign-in codes and session tokens.
type Service struct {
	Database    *db.Database
	RateLimiter *ratelimit.Limiter
	Events      *realtime.Publisher
	Mailer      mail.Mailer
	Now         func() time.Time
	// TokenKey signs session tokens.
	TokenKey []byte
	// HashKey is mixed into stored hashes, so that the million possible codes cannot be tried against a database dump.
	HashKey []byte
}

// DeleteUserRecords removes the rows about account that no foreign key ties to it.
func (s *Service) DeleteUserRecords(ctx context.Context, account user.User) error {
	emailHash := s.hashText(account.Email)
	if err := s.Database.DeleteSignInChallenge(ctx, emailHash); err != nil {
		return err
	}
	return s.Database.DeleteRateLimitCounters(ctx, []string{emailHash, account.ID.String()})
}

// PurgeExpired deletes expired codes and sessions.
func (s *Service) PurgeExpired(ctx context.Context) error {
	now := s.Now()
	return errors.Join(
		s.Database.PurgeSignInChallenges(ctx, now.Add(-challengeRetention)),
		s.Database.PurgeSessions(ctx, now),
	)
}

// hashText returns a keyed hash. BLAKE2b is immune to length extension, so prefixing the key suffices.
func (s *Service) hashText(text string) string {
	sum := blake2b.Sum256(slices.Concat(s.HashKey, []byte(text)))
	return hex.EncodeToString(sum[:])
}
