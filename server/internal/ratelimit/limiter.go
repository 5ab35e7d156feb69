// Package ratelimit counts events in fixed windows. The counters are in PostgreSQL, so all instances share them.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"spokeland/internal/apperror"
	"spokeland/internal/db"
)

// Limit allows each subject MaxCount events in one Window. Name is plural and appears in the error message.
type Limit struct {
	Name     string
	MaxCount int
	Window   time.Duration
}

// Limiter enforces limits. A subject is a user's ID, a client's address or the hash of an e-mail address.
type Limiter struct {
	Database *db.Database
	Now      func() time.Time
}

// Consume counts one event and fails with apperror.RateLimited if that exceeds limit.
func (l *Limiter) Consume(ctx context.Context, limit Limit, subject string) error {
	now := l.Now()
	windowEndsAt := now.Truncate(limit.Window).Add(limit.Window)
	eventCount, err := l.Database.IncrementRateLimitCounter(ctx, db.IncrementRateLimitCounterParams{
		Subject: subject, Name: limit.Name, WindowEndsAt: windowEndsAt,
	})
	if err != nil {
		return fmt.Errorf("count %s: %w", limit.Name, err)
	}
	if eventCount > limit.MaxCount {
		return apperror.New(apperror.RateLimited, "exceeded the limit of %d %s in %s", limit.MaxCount, limit.Name, limit.Window).
			WithRetryAfter(windowEndsAt.Sub(now))
	}
	return nil
}

// Refund reverts one Consume. To limit only failures, consume before each attempt and refund after a success:
// concurrent attempts then cannot exceed the limit.
func (l *Limiter) Refund(ctx context.Context, limit Limit, subject string) error {
	return l.Database.DecrementRateLimitCounter(ctx, db.DecrementRateLimitCounterParams{Subject: subject, Name: limit.Name})
}

// PurgeExpired deletes the counters of windows that have ended.
func (l *Limiter) PurgeExpired(ctx context.Context) error {
	return l.Database.PurgeRateLimitCounters(ctx, l.Now())
}
