// Package source links users to fitness platforms and to the health store, and imports their activities.
//
// A sync has two stages, each a row and a job. A sync request lists an account's recent activities, or looks up one, and
// stores the new ones as pending activities. Each of those then fetches its track and is imported by itself.
package source

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/jobs"
	"spokeland/internal/ratelimit"
	"spokeland/internal/realtime"
	"spokeland/internal/ride"
	"spokeland/internal/user"
)

const (
	// ListingWindow is how far a listing reaches back. Platforms list by start time, so a cursor at the newest activity
	// would lose an older one that is uploaded later.
	ListingWindow = 28 * 24 * time.Hour
	// workerCount is per platform. A token refresh holds a database connection, so it also bounds what a slow platform can occupy.
	workerCount = 3
)

// Service manages links and their syncs.
type Service struct {
	Database    *db.Database
	Jobs        *jobs.Queue
	Rides       *ride.Service
	Events      *realtime.Publisher
	RateLimiter *ratelimit.Limiter
	Logger      *slog.Logger
	Now         func() time.Time
	Cipher      *Cipher
	PublicURL   string
	// Platforms holds those that have credentials.
	Platforms []Platform
}

// AddWorkers registers the jobs, with a worker pool for each platform so that a slow one delays no other.
func (s *Service) AddWorkers() error {
	jobs.AddWorker(s.Jobs, s.workSync)
	jobs.AddWorker(s.Jobs, s.workImport)
	jobs.AddWorker(s.Jobs, s.workRevocation)
	for _, platform := range s.Platforms {
		if err := s.Jobs.AddWorkerPool(getQueueName(platform.Source), workerCount); err != nil {
			return fmt.Errorf("add worker pool of %s: %w", platform.Source, err)
		}
	}
	return s.Jobs.Schedule("schedule_syncs", syncSchedule, s.ScheduleSyncs)
}

// PurgeExpired deletes abandoned consent flows, and requests and activities that have failed for a whole listing window.
func (s *Service) PurgeExpired(ctx context.Context) error {
	now := s.Now()
	return errors.Join(
		s.Database.PurgeSourceAuthorizations(ctx, now),
		s.Database.PurgeSyncRequests(ctx, now.Add(-ListingWindow)),
		s.Database.PurgePendingActivities(ctx, now.Add(-ListingWindow)),
	)
}

func getQueueName(source db.Source) string {
	return "source_" + string(source)
}

func (s *Service) findPlatform(source db.Source) (Platform, error) {
	index := slices.IndexFunc(s.Platforms, func(platform Platform) bool { return platform.Source == source })
	if index < 0 {
		return Platform{}, apperror.New(apperror.SourceUnavailable, "the server has no credentials for source %s", source)
	}
	return s.Platforms[index], nil
}

func (s *Service) isAvailable(source db.Source) bool {
	_, err := s.findPlatform(source)
	return err == nil || source == db.SourceHealth
}

// changeLinks calls change in a transaction that holds the user's lock, and then tells the user's app.
func (s *Service) changeLinks(ctx context.Context, userID db.ID, change func(context.Context) error) error {
	return s.Database.Transact(ctx, func(ctx context.Context) error {
		if _, err := user.Lock(ctx, s.Database, userID); err != nil {
			return err
		}
		s.Events.PublishToUser(ctx, userID, realtime.TopicImports)
		return change(ctx)
	})
}

// changeLink is changeLinks for a link that was read earlier. It fails with errNotLinked if the link has been removed since.
func (s *Service) changeLink(ctx context.Context, link db.SourceLink, change func(context.Context) error) error {
	return s.changeLinks(ctx, link.UserID, func(ctx context.Context) error {
		current, err := s.findLink(ctx, link.UserID, link.Source)
		if err != nil {
			return err
		}
		if current.ID != link.ID {
			return errNotLinked
		}
		return change(ctx)
	})
}

var errNotLinked = apperror.New(apperror.SourceNotLinked, "the source is not linked")

func (s *Service) findLink(ctx context.Context, userID db.ID, source db.Source) (db.SourceLink, error) {
	link, err := s.Database.FindSourceLink(ctx, db.FindSourceLinkParams{UserID: userID, Source: source})
	if errors.Is(err, db.ErrNoRows) {
		return link, errNotLinked
	}
	return link, err
}

// ignoreObsolete returns nil if err says that the user, link or row that background work was about no longer exists.
func ignoreObsolete(err error) error {
	if errors.Is(err, db.ErrNoRows) || errors.Is(err, errNotLinked) || errors.Is(err, user.ErrDeleted) {
		return nil
	}
	return err
}
