package db

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"spokeland/migrations"
)

// Migrate applies the pending migrations of the product and of the job queue.
// An advisory lock serializes instances that start at the same time.
func (d *Database) Migrate(ctx context.Context) error {
	return pgx.BeginFunc(ctx, d.Pool, func(lockHolder pgx.Tx) error {
		if err := New(lockHolder).AcquireAdvisoryLock(ctx, "migrations"); err != nil {
			return fmt.Errorf("lock migrations: %w", err)
		}
		if err := d.migrateProduct(ctx); err != nil {
			return fmt.Errorf("migrate product schema: %w", err)
		}
		if err := d.migrateJobQueue(ctx); err != nil {
			return fmt.Errorf("migrate job queue schema: %w", err)
		}
		return nil
	})
}

func (d *Database) migrateProduct(ctx context.Context) error {
	provider, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDBFromPool(d.Pool), migrations.Files)
	if err != nil {
		return err
	}
	defer provider.Close()
	_, err = provider.Up(ctx)
	return err
}

func (d *Database) migrateJobQueue(ctx context.Context) error {
	migrator, err := rivermigrate.New(riverpgxv5.New(d.Pool), &rivermigrate.Config{Logger: slog.New(slog.DiscardHandler)})
	if err != nil {
		return err
	}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, nil)
	return err
}
