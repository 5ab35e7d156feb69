// Package apitest runs the whole server for a test, on a database of its own, and calls it over HTTP.
package apitest

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"spokeland/dev/fake"
	"spokeland/internal/app"
	"spokeland/internal/db"
	"spokeland/internal/db/dbtest"
)

// StartTime is where each test's clock starts: Wednesday of week 2025-W19, 12:00 in Berlin.
var StartTime = time.Date(2025, time.May, 7, 10, 0, 0, 0, time.UTC)

// Option changes what the server is built from.
type Option func(*app.Options)

// WithStoppedClock is an Option that keeps the server at StartTime, so that no rate limit window ends during a test.
func WithStoppedClock(options *app.Options) {
	options.Now = func() time.Time { return StartTime }
}

// Server is a running instance. It stops when the test ends.
type Server struct {
	*app.App
	URL         string
	Database    *db.Database
	DatabaseURL string
	Clock       *fake.Clock
	Mailer      *fake.Mailer
	// Stop drains the instance, waits for it and closes its idle connections.
	Stop func()

	t          testing.TB
	httpClient *http.Client
}

// NewServer starts an instance on an empty database.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	server := &Server{DatabaseURL: dbtest.CreateURL(t), Clock: &fake.Clock{}, Mailer: &fake.Mailer{}, t: t}
	server.Clock.Set(StartTime)
	server.start(options)
	return server
}

// NewPeer starts another instance with the same database, clock and mailer.
func (s *Server) NewPeer(options ...Option) *Server {
	s.t.Helper()
	peer := &Server{DatabaseURL: s.DatabaseURL, Clock: s.Clock, Mailer: s.Mailer, t: s.t}
	peer.start(options)
	return peer
}

// AttachServer returns a Server, without App and Clock, for an instance that another process runs at url.
func AttachServer(t testing.TB, url, databaseURL string, mailer *fake.Mailer) *Server {
	t.Helper()
	return &Server{
		URL: url, Database: dbtest.Open(t, databaseURL), DatabaseURL: databaseURL, Mailer: mailer, t: t, httpClient: newHTTPClient(),
	}
}

func newHTTPClient() *http.Client {
	return &http.Client{
		Transport:     &http.Transport{ExpectContinueTimeout: waitTimeout},
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
}

func (s *Server) start(options []Option) {
	s.t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	RequireNoError(s.t, err)
	s.URL = "http://" + listener.Addr().String()
	s.Database = dbtest.Open(s.t, s.DatabaseURL)
	s.httpClient = newHTTPClient()

	appOptions := app.Options{
		Database:  s.Database,
		Mailer:    s.Mailer,
		Now:       s.Clock.Now,
		Logger:    slog.New(slog.NewTextHandler(s.t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		SecretKey: "test secret key",
		PublicURL: s.URL,
	}
	for _, applyOption := range options {
		applyOption(&appOptions)
	}
	s.App, err = app.New(appOptions)
	RequireNoError(s.t, err)

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- s.Serve(ctx, listener) }()
	s.Stop = sync.OnceFunc(func() {
		s.httpClient.CloseIdleConnections()
		cancel()
		if err := <-result; err != nil {
			s.t.Errorf("stop server: %v", err)
		}
		s.Database.Pool.Reset()
	})
	s.t.Cleanup(s.Stop)
}

// ExecuteSQL runs a statement that must succeed.
func (s *Server) ExecuteSQL(statement string, arguments ...any) {
	s.t.Helper()
	_, err := s.Database.Pool.Exec(s.t.Context(), statement, arguments...)
	RequireNoError(s.t, err)
}

// CountRows returns the result of a query of the form SELECT count(*).
func (s *Server) CountRows(query string, arguments ...any) int {
	s.t.Helper()
	var rowCount int
	RequireNoError(s.t, s.Database.Pool.QueryRow(s.t.Context(), query, arguments...).Scan(&rowCount))
	return rowCount
}
