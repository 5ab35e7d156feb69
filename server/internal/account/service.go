// Package account deletes accounts.
package account

import (
	"context"
	"fmt"
	"log/slog"

	"spokeland/internal/auth"
	"spokeland/internal/db"
	"spokeland/internal/jobs"
	"spokeland/internal/pack"
	"spokeland/internal/realtime"
	"spokeland/internal/ride"
	"spokeland/internal/source"
	"spokeland/internal/user"
)

// Service deletes accounts.
type Service struct {
	Database *db.Database
	Auth     *auth.Service
	Sources  *source.Service
	Rides    *ride.Service
	Packs    *pack.Service
	Jobs     *jobs.Queue
	Events   *realtime.Publisher
	Logger   *slog.Logger
}

// Delete removes every row about a user, passes on their cells and packs, and queues the revocation of their source tokens.
func (s *Service) Delete(ctx context.Context, userID db.ID) error {
	return s.Database.Transact(ctx, func(ctx context.Context) error {
		// Two deletions at once could deadlock in their cascades, over notifications about each other.
		if err := s.Database.AcquireAdvisoryLock(ctx, "account deletion"); err != nil {
			return err
		}
		account, err := user.Lock(ctx, s.Database, userID)
		if err != nil {
			return err
		}
		if err := s.Events.PublishUserChange(ctx, account.User); err != nil {
			return err
		}
		// DeleteUserRides locks the packs for LeaveAll. DeleteUser cascades to sessions and all remaining rows.
		for _, deleteRows := range []func(context.Context, db.ID) error{
			s.Sources.UnlinkAll, s.Jobs.DeleteUserJobs, s.Rides.DeleteUserRides, s.Packs.LeaveAll, s.Database.DeleteUser,
		} {
			if err := deleteRows(ctx, userID); err != nil {
				return fmt.Errorf("delete user %d: %w", userID, err)
			}
		}
		s.Events.PublishToUser(ctx, userID, realtime.TopicProfile)
		db.RunAfterCommit(ctx, func(ctx context.Context) { s.deleteSignInRecords(ctx, account) })
		return nil
	})
}

// deleteSignInRecords runs after the commit, because signing in and joining a pack lock those rows before the user.
// After a failure, the periodic purge removes them.
func (s *Service) deleteSignInRecords(ctx context.Context, account user.User) {
	if err := s.Auth.DeleteUserRecords(ctx, account); err != nil {
		s.Logger.Warn("cannot delete the sign-in records of a deleted account", "error", err)
	}
}
