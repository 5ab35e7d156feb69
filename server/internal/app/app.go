// Package app is the composition root: it builds every service from what an entry point hands in.
package app

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"errors"
	"log/slog"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"spokeland/internal/auth"
	"spokeland/internal/db"
	"spokeland/internal/httpapi"
	"spokeland/internal/idempotency"
	"spokeland/internal/jobs"
	"spokeland/internal/mail"
	"spokeland/internal/notification"
	"spokeland/internal/profile"
	"spokeland/internal/ratelimit"
	"spokeland/internal/source"
)

const purgeSchedule = "17 * * * *"

// Options holds everything that differs between production, development and tests.
type Options struct {
	Database *db.Database
	Mailer   mail.Mailer
	Now      func() time.Time
	Logger   *slog.Logger
	// SecretKey is the root of the keys that sign sessions, hash codes and encrypt source tokens.
	SecretKey string
	// PublicURL is the server's address as phones and fitness platforms reach it, without a trailing slash.
	PublicURL string
	// ClientAddressHeader is described at httpapi.Options.
	ClientAddressHeader string
	// Platforms are the sources that users can link, besides the health store.
	Platforms []source.Platform
	// WrapPushSender, if set, receives the default sender and returns the one to use.
	WrapPushSender func(notification.PushSender) notification.PushSender
}

// App is one server instance.
type App struct {
	httpapi.Services
	Handler http.Handler
	Metrics *prometheus.Registry

	options Options
	jobs    *jobs.Queue
	// backgroundLoops each run in a goroutine until their context is cancelled.
	backgroundLoops []func(context.Context)
}

// New builds an instance. Nothing runs until Serve.
func New(options Options) (*App, error) {
	queue, err := jobs.NewQueue(options.Database, options.Logger)
	if err != nil {
		return nil, err
	}
	a := &App{Metrics: prometheus.NewRegistry(), options: options, jobs: queue}

	// Each step may use the services of the steps before it.
	for _, addServices := range []func() error{
		a.addEventServices, a.addAccountServices, a.addGameServices, a.addSourceServices, a.addSocialServices,
	} {
		if err := addServices(); err != nil {
			return nil, err
		}
	}

	a.Handler, err = httpapi.NewHandler(a.Services, httpapi.Options{
		Database:            options.Database,
		Now:                 options.Now,
		Logger:              options.Logger,
		Metrics:             a.Metrics,
		ClientAddressHeader: options.ClientAddressHeader,
	})
	return a, err
}

func (a *App) addAccountServices() error {
	database, now := a.options.Database, a.options.Now
	a.RateLimiter = &ratelimit.Limiter{Database: database, Now: now}
	a.Idempotency = &idempotency.Store{Database: database, Now: now}
	a.Profiles = &profile.Service{Database: database, Events: a.Events, Now: now}
	a.Auth = &auth.Service{
		Database:    database,
		RateLimiter: a.RateLimiter,
		Events:      a.Events,
		Mailer:      a.options.Mailer,
		Now:         now,
		TokenKey:    a.deriveKey("session tokens"),
		HashKey:     a.deriveKey("sign-in hashes"),
	}
	return a.jobs.Schedule("purge_accounts", purgeSchedule, func(ctx context.Context) error {
		return errors.Join(a.Auth.PurgeExpired(ctx), a.RateLimiter.PurgeExpired(ctx), a.Idempotency.PurgeExpired(ctx))
	})
}

// deriveKey returns 32 bytes that are independent for each purpose. Changing a purpose invalidates what its key protects.
func (a *App) deriveKey(purpose string) []byte {
	mac := hmac.New(sha256.New, []byte(a.options.SecretKey))
	mac.Write([]byte(purpose))
	return mac.Sum(nil)
}
