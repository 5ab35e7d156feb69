package main

import (
	"errors"
	"fmt"
	"log/slog"
	"net/url"

	"github.com/caarlos0/env/v11"

	"spokeland/internal/app"
	"spokeland/internal/mail"
	"spokeland/internal/source"
)

const (
	minSecretKeyLength = 32
	// minPoolSize covers a migration, which holds its lock on one connection while it works on another.
	minPoolSize = 2
)

type databaseConfig struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	PoolSize    int32  `env:"DATABASE_POOL_SIZE" envDefault:"20"`
}

type serveConfig struct {
	Database            databaseConfig
	SMTP                mail.SMTPConfig
	Sources             app.SourceConfig
	SecretKey           string     `env:"SECRET_KEY,notEmpty"`
	PublicURL           url.URL    `env:"PUBLIC_URL"`
	ListenHost          string     `env:"LISTEN_HOST"`
	Port                string     `env:"PORT" envDefault:"8080"`
	MetricsAddress      string     `env:"METRICS_ADDRESS"`
	ClientAddressHeader string     `env:"CLIENT_ADDRESS_HEADER"`
	LogLevel            slog.Level `env:"LOG_LEVEL" envDefault:"info"`

	platforms []source.Platform
}

// loadServeConfig reads the environment. Its error names every setting that is missing or invalid.
func loadServeConfig() (serveConfig, error) {
	var config serveConfig
	problems := []error{env.Parse(&config)}
	if length := len(config.SecretKey); length > 0 && length < minSecretKeyLength {
		problems = append(problems, fmt.Errorf("SECRET_KEY has %d characters: expected at least %d", length, minSecretKeyLength))
	}
	platforms, err := config.Sources.BuildPlatforms()
	config.platforms, problems = platforms, append(problems, err)
	if len(platforms) > 0 && config.PublicURL.Host == "" {
		problems = append(problems, errors.New("a source is configured, so PUBLIC_URL must be set, as in https://api.example.com"))
	}
	return config, errors.Join(problems...)
}
