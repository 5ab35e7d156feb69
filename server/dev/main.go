// Command dev runs the server for development: with stand-ins, the /dev routes and a demo city.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"

	"spokeland/dev/fake"
	"spokeland/dev/localdb"
	"spokeland/internal/app"
	"spokeland/internal/city"
)

const poolSize = 12

func main() {
	host := flag.String("host", cmp.Or(os.Getenv("DEV_HOST"), "127.0.0.1"), "address to listen on; 0.0.0.0 lets a phone connect")
	isSeeded := flag.Bool("seed", true, "top the demo city up to today")
	dropsDatabase := flag.Bool("drop-database", false, "drop the database on exit, as the browser tests do")
	flag.Parse()

	err := runServer(net.JoinHostPort(*host, cmp.Or(os.Getenv("PORT"), "8080")), *isSeeded)
	if err == nil && *dropsDatabase {
		err = localdb.Drop(context.Background(), localdb.GetURL())
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(address string, _ bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	listener, err := net.Listen("tcp", address)
	if err != nil {
		return fmt.Errorf("%w\nSet PORT to use another port", err)
	}
	database, err := localdb.OpenOrCreate(ctx, poolSize)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := database.Migrate(ctx); err != nil {
		return err
	}
	go city.Preload()

	server := &devServer{clock: &fake.Clock{}, mailer: &fake.Mailer{Output: os.Stdout}, pushSender: &fake.PushSender{}, fakeSources: fake.NewSources()}
	server.App, err = app.New(app.Options{
		Database:      database,
		Mailer:        server.mailer,
		Now:           server.clock.Now,
		Logger:        slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
		SecretKey:     "development secret key",
		PublicURL:     cmp.Or(os.Getenv("PUBLIC_URL"), "http://"+listener.Addr().String()),
		SocialOptions: app.SocialOptions{WrapPushSender: server.pushSender.Wrap},
		SourceOptions: app.SourceOptions{Platforms: server.fakeSources.ListPlatforms()},
	})
	if err != nil {
		return err
	}
	server.Handler = server.addDevRoutes(server.Handler)

	fmt.Printf("Spokeland's dev server listens on http://%s\n", listener.Addr())
	return server.Serve(ctx, listener)
}
