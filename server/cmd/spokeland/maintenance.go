package main

import (
	"context"

	"github.com/caarlos0/env/v11"

	"spokeland/internal/db"
	"spokeland/internal/territory"
)

func runMigrate(ctx context.Context) error {
	return useMigratedDatabase(ctx, func(context.Context, *db.Database) error { return nil })
}

func runRebuild(ctx context.Context) error {
	return useMigratedDatabase(ctx, territory.Rebuild)
}

// useMigratedDatabase opens and migrates the configured database, calls work and closes the database.
func useMigratedDatabase(ctx context.Context, work func(context.Context, *db.Database) error) error {
	config, err := env.ParseAs[databaseConfig]()
	if err != nil {
		return err
	}
	database, err := db.Open(ctx, config.DatabaseURL, max(config.PoolSize, minPoolSize))
	if err != nil {
		return err
	}
	defer database.Close()
	if err := database.Migrate(ctx); err != nil {
		return err
	}
	return work(ctx, database)
}
