// Package ride imports, lists, edits and deletes rides. A method that changes rides opens a transaction or joins that of
// its context, takes the locks that it needs, rescores the territory and publishes the live events.
package ride

import (
	"context"
	"time"

	"golang.org/x/sync/semaphore"

	"spokeland/internal/db"
	"spokeland/internal/notification"
	"spokeland/internal/realtime"
	"spokeland/internal/territory"
	"spokeland/internal/user"
)

// Service manages the rides of all users.
type Service struct {
	Database      *db.Database
	Territory     *territory.Service
	Notifications *notification.Service
	Events        *realtime.Publisher
	Now           func() time.Time
	// DecoderSlots bounds how many files this instance decodes at once, and with that its memory.
	DecoderSlots *semaphore.Weighted
}

// transactForUser calls work in a transaction that holds the user's lock.
func (s *Service) transactForUser(ctx context.Context, userID db.ID, work func(context.Context, user.User) error) error {
	return s.Database.Transact(ctx, func(ctx context.Context) error {
		account, err := user.Lock(ctx, s.Database, userID)
		if err != nil {
			return err
		}
		return work(ctx, account)
	})
}
