package app

import (
	"spokeland/internal/jobs"
	"spokeland/internal/notification"
	"spokeland/internal/realtime"
)

// SocialOptions selects the push sender.
type SocialOptions struct {
	// WrapPushSender, if set, receives the default sender and returns the one to use.
	WrapPushSender func(notification.PushSender) notification.PushSender
}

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

func (a *App) addSocialServices() error { return nil }
