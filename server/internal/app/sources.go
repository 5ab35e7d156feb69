package app

import (
	"errors"

	"spokeland/internal/source"
	"spokeland/internal/source/garmin"
	"spokeland/internal/source/strava"
	"spokeland/internal/source/wahoo"
)

// SourceConfig holds the environment variables of the real platforms.
type SourceConfig struct {
	Garmin garmin.Config `envPrefix:"GARMIN_"`
	Strava strava.Config `envPrefix:"STRAVA_"`
	Wahoo  wahoo.Config  `envPrefix:"WAHOO_"`
}

type platformConfig interface {
	IsEnabled() bool
	Validate() error
	BuildPlatform() source.Platform
}

// BuildPlatforms returns the platforms that have credentials. The error names what a partly configured one lacks.
func (c SourceConfig) BuildPlatforms() ([]source.Platform, error) {
	var platforms []source.Platform
	var failures []error
	for _, config := range []platformConfig{c.Garmin, c.Strava, c.Wahoo} {
		if config.IsEnabled() {
			platforms = append(platforms, config.BuildPlatform())
			failures = append(failures, config.Validate())
		}
	}
	return platforms, errors.Join(failures...)
}

func (a *App) addSourceServices() error {
	cipher, err := source.NewCipher(a.deriveKey("source tokens"))
	if err != nil {
		return err
	}
	a.Sources = &source.Service{
		Database:    a.options.Database,
		Jobs:        a.jobs,
		Rides:       a.Rides,
		Events:      a.Events,
		RateLimiter: a.RateLimiter,
		Logger:      a.options.Logger,
		Now:         a.options.Now,
		Cipher:      cipher,
		PublicURL:   a.options.PublicURL,
		Platforms:   a.options.Platforms,
	}
	return errors.Join(a.Sources.AddWorkers(), a.jobs.Schedule("purge_sources", purgeSchedule, a.Sources.PurgeExpired))
}
