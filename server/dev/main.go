// Command dev runs the server for development: with stand-ins, the /dev routes and a demo city.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"net"
	"os"
	"os/signal"
	"syscall"

	"spokeland/dev/localdb"
	"spokeland/dev/seed"
	"spokeland/internal/city"
)

const poolSize = 12

func main() {
	host := flag.String("host", cmp.Or(os.Getenv("DEV_HOST"), "127.0.0.1"), "address to listen on; 0.0.0.0 lets a phone connect")
	isSeeded := flag.Bool("seed", true, "import the demo city's rides up to today")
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

func runServer(address string, isSeeded bool) error {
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

	server, err := newDevServer(database, cmp.Or(os.Getenv("PUBLIC_URL"), "http://"+listener.Addr().String()))
	if err != nil {
		return err
	}
	if isSeeded {
		fmt.Println("Importing the demo city's rides...")
		if err := seed.Run(ctx, server.App, database, server.clock.Now()); err != nil {
			return err
		}
	}
	fmt.Printf("Spokeland's dev server listens on http://%s\n", listener.Addr())
	return server.Serve(ctx, listener)
}
