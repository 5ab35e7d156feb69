package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	headerTimeout  = 10 * time.Second
	idleTimeout    = 2 * time.Minute
	drainTimeout   = 25 * time.Second
	maxHeaderBytes = 32 << 10
)

// Serve handles requests from listener and works jobs. When ctx is cancelled it drains both and returns.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	if err := a.jobs.Start(ctx); err != nil {
		return fmt.Errorf("start job queue: %w", err)
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return ServeHTTP(ctx, listener, a.Handler) })
	group.Go(func() error {
		<-ctx.Done()
		a.options.Logger.Info("draining")
		return a.jobs.Stop(ctx)
	})
	for _, runLoop := range a.backgroundLoops {
		group.Go(func() error {
			runLoop(ctx)
			return nil
		})
	}
	return group.Wait()
}

// ServeHTTP serves handler until ctx is cancelled, then waits for the requests in flight.
func ServeHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: headerTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()

	select {
	case err := <-failure:
		return fmt.Errorf("serve HTTP on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
		drainContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), drainTimeout)
		defer cancel()
		return errors.Join(server.Shutdown(drainContext), server.Close())
	}
}
