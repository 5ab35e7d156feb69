// Command spokeland is the production server. docs/deployment.md describes its settings.
package main

import (
	"context"
	"fmt"
	"os"
	"os/signal"
	"syscall"
)

const usage = `Usage: spokeland COMMAND

Commands:
  serve    migrate the database, then serve the API and work jobs
  migrate  apply pending migrations and exit
  rebuild  recompute every total and owner from the stored rides and exit`

var commands = map[string]func(context.Context) error{
	"serve":   runServe,
	"migrate": runMigrate,
	"rebuild": runRebuild,
}

func main() {
	if len(os.Args) != 2 || commands[os.Args[1]] == nil {
		fmt.Fprintln(os.Stderr, usage)
		os.Exit(2)
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := commands[os.Args[1]](ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}
