package main

import (
	"log/slog"
	"os"

	"spokeland/dev/fake"
	"spokeland/internal/app"
	"spokeland/internal/db"
)

// devServer is the server with the stand-ins that the /dev routes control.
type devServer struct {
	*app.App
	clock       *fake.Clock
	mailer      *fake.Mailer
	pushSender  *fake.PushSender
	fakeSources *fake.Sources
}

func newDevServer(database *db.Database, publicURL string) (server *devServer, err error) {
	server = &devServer{
		clock:       &fake.Clock{},
		mailer:      &fake.Mailer{Output: os.Stdout},
		pushSender:  &fake.PushSender{},
		fakeSources: fake.NewSources(),
	}
	server.App, err = app.New(app.Options{
		Database:       database,
		Mailer:         server.mailer,
		Now:            server.clock.Now,
		Logger:         slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		SecretKey:      "development secret key",
		PublicURL:      publicURL,
		WrapPushSender: server.pushSender.Wrap,
		Platforms:      server.fakeSources.ListPlatforms(),
	})
	if err != nil {
		return nil, err
	}
	server.Handler = server.addDevRoutes(server.Handler)
	return server, nil
}
