// Package db connects to PostgreSQL and holds the queries that sqlc generates from queries/*.sql.
package db

//go:generate go run github.com/sqlc-dev/sqlc/cmd/sqlc@v1.31.1 generate

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// ErrNoRows is returned by a query for one row that finds none.
var ErrNoRows = pgx.ErrNoRows

// Database runs each query in the transaction of its context, or on the pool if there is none. See Transact.
type Database struct {
	*Queries
	Pool *pgxpool.Pool
}

// Open connects to the database at url with at most poolSize connections.
func Open(ctx context.Context, url string, poolSize int32) (*Database, error) {
	config, err := pgxpool.ParseConfig(url)
	if err != nil {
		return nil, explainConnectionError(err)
	}
	config.MaxConns = poolSize
	// Every query here is short; compiling one takes longer than running it.
	config.ConnConfig.RuntimeParams["jit"] = "off"

	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, explainConnectionError(err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, explainConnectionError(err)
	}
	return &Database{Queries: New(connectionRouter{pool}), Pool: pool}, nil
}

// Close waits for running queries and closes every connection.
func (d *Database) Close() {
	d.Pool.Close()
}

// HasErrorCode reports whether err is a PostgreSQL error with the given code from package pgerrcode.
func HasErrorCode(err error, code string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == code
}

func explainConnectionError(err error) error {
	return fmt.Errorf("cannot use PostgreSQL: %w\n"+
		"Check that it is running, and set DATABASE_URL to its address and login, for example:\n"+
		"  DATABASE_URL=postgres://user:password@localhost:5432/spokeland_dev", err)
}
