// Package profile reads and changes a user's own settings.
package profile

import (
	"context"
	"errors"
	"fmt"
	"time"

	"spokeland/internal/db"
	"spokeland/internal/realtime"
	"spokeland/internal/user"
	"spokeland/internal/week"
)

const reminderCount = 4

// Service reads and changes profiles.
type Service struct {
	Database *db.Database
	Events   *realtime.Publisher
	Now      func() time.Time
}

// Profile is what a user sees about themselves.
type Profile struct {
	user.User
	Stats         db.FindUserStatsRow
	Level         user.Level
	Week          week.Week
	ReminderTimes []time.Time
}

// Get returns the profile of viewer.
func (s *Service) Get(ctx context.Context, viewer user.User) (Profile, error) {
	stats, err := s.Database.FindUserStats(ctx, viewer.ID)
	if err != nil && !errors.Is(err, db.ErrNoRows) {
		return Profile{}, fmt.Errorf("load statistics of user %d: %w", viewer.ID, err)
	}
	now := s.Now()
	return Profile{
		User:          viewer,
		Stats:         stats,
		Level:         user.ComputeLevel(stats.ExploredCellCount),
		Week:          viewer.GetCurrentWeek(now),
		ReminderTimes: week.ListReminderTimes(now, viewer.GetLocation(), reminderCount),
	}, nil
}
