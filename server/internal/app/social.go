package app

import (
	"context"

	"spokeland/internal/account"
	"spokeland/internal/jobs"
	"spokeland/internal/leaderboard"
	"spokeland/internal/notification"
	"spokeland/internal/pack"
	"spokeland/internal/realtime"
	"spokeland/internal/user"
)

func (a *App) addEventServices() error {
	database, now := a.options.Database, a.options.Now
	a.Events = &realtime.Publisher{Database: database, Logger: a.options.Logger}

	var sender notification.PushSender = &notification.DatabaseSender{Database: database, Events: a.Events, Now: now}
	if a.options.WrapPushSender != nil {
		sender = a.options.WrapPushSender(sender)
	}
	a.Notifications = &notification.Service{Database: database, Jobs: a.jobs, Sender: sender, Now: now}
	jobs.AddWorker(a.jobs, a.Notifications.SendLosses)
	return a.jobs.Schedule("purge_notifications", purgeSchedule, a.Notifications.PurgeExpired)
}

func (a *App) addSocialServices() error {
	database, now := a.options.Database, a.options.Now
	a.Leaderboards = &leaderboard.Service{Database: database, Now: now}
	a.Packs = &pack.Service{
		Database: database, Rides: a.Rides, Leaderboards: a.Leaderboards, Events: a.Events, RateLimiter: a.RateLimiter, Now: now,
	}
	a.Accounts = &account.Service{
		Database: database,
		Auth:     a.Auth,
		Sources:  a.Sources,
		Rides:    a.Rides,
		Packs:    a.Packs,
		Jobs:     a.jobs,
		Events:   a.Events,
		Logger:   a.options.Logger,
	}
	a.Hub = realtime.NewHub(database, a.authenticateSocket, a.options.Logger)
	a.backgroundLoops = append(a.backgroundLoops, a.Hub.Run)
	return nil
}

func (a *App) authenticateSocket(ctx context.Context, token string) (user.User, error) {
	session, err := a.Auth.Authenticate(ctx, token)
	return session.User, err
}
