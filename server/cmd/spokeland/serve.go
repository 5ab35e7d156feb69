package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"strings"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"spokeland/internal/app"
	"spokeland/internal/city"
	"spokeland/internal/db"
	"spokeland/internal/mail"
)

func runServe(ctx context.Context) error {
	config, err := loadServeConfig()
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(config.SMTP)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: config.LogLevel}))

	return useMigratedDatabase(ctx, func(ctx context.Context, database *db.Database) error {
		server, err := app.New(app.Options{
			Database:            database,
			Mailer:              mailer,
			Now:                 time.Now,
			Logger:              logger,
			SecretKey:           config.SecretKey,
			PublicURL:           strings.TrimSuffix(config.PublicURL.String(), "/"),
			ClientAddressHeader: config.ClientAddressHeader,
			Platforms:           config.platforms,
		})
		if err != nil {
			return err
		}
		city.Preload()
		listener, err := openListener(logger, "api", net.JoinHostPort(config.ListenHost, config.Port))
		if err != nil {
			return err
		}

		group, ctx := errgroup.WithContext(ctx)
		group.Go(func() error { return server.Serve(ctx, listener) })
		if config.MetricsAddress != "" {
			group.Go(func() error { return serveMetrics(ctx, logger, config.MetricsAddress, server.Metrics) })
		}
		return group.Wait()
	})
}

func openListener(logger *slog.Logger, name, address string) (net.Listener, error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return nil, fmt.Errorf("open %s listener: %w", name, err)
	}
	logger.Info("listening", "listener", name, "address", listener.Addr().String())
	return listener, nil
}

func serveMetrics(ctx context.Context, logger *slog.Logger, address string, registry *prometheus.Registry) error {
	listener, err := openListener(logger, "metrics", address)
	if err != nil {
		return err
	}
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
	return app.ServeHTTP(ctx, listener, mux)
}
