package app

import (
	"context"
	"errors"
	"runtime"

	"golang.org/x/sync/semaphore"

	"spokeland/internal/archive"
	"spokeland/internal/cellmap"
	"spokeland/internal/jobs"
	"spokeland/internal/ride"
	"spokeland/internal/territory"
)

const (
	maxDecoderCount    = 4
	archiveWorkerCount = 2
)

func (a *App) addGameServices() error {
	database, now := a.options.Database, a.options.Now
	a.CellMaps = &cellmap.Service{Database: database, RateLimiter: a.RateLimiter, Now: now}
	a.Rides = &ride.Service{
		Database:      database,
		Territory:     &territory.Service{Database: database, Events: a.Events},
		Notifications: a.Notifications,
		Events:        a.Events,
		Now:           now,
		DecoderSlots:  semaphore.NewWeighted(int64(min(runtime.GOMAXPROCS(0), maxDecoderCount))),
	}
	a.Archives = &archive.Service{Database: database, Rides: a.Rides, Jobs: a.jobs, Events: a.Events, Now: now}

	jobs.AddWorker(a.jobs, a.Archives.WorkImport)
	if err := a.jobs.AddWorkerPool(archive.QueueName, archiveWorkerCount); err != nil {
		return err
	}
	return a.jobs.Schedule("purge_imports", purgeSchedule, func(ctx context.Context) error {
		return errors.Join(a.Rides.PurgeSkipped(ctx), a.Archives.PurgeExpired(ctx))
	})
}
