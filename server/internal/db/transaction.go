package db

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

type transactionKey struct{}

type transaction struct {
	pgx.Tx
	commitCallbacks []func(context.Context)
}

// Transact calls work with a context whose queries share one transaction, and commits if work returns nil.
// Inside another Transact it uses a savepoint, so services compose without passing transactions around.
// The context must not be used by two goroutines at once.
func (d *Database) Transact(ctx context.Context, work func(context.Context) error) error {
	current := &transaction{}
	runWork := func(tx pgx.Tx) error {
		current.Tx = tx
		return work(context.WithValue(ctx, transactionKey{}, current))
	}

	var err error
	if outer, ok := GetTransaction(ctx); ok {
		err = pgx.BeginFunc(ctx, outer, runWork)
	} else {
		err = pgx.BeginFunc(ctx, d.Pool, runWork)
	}
	if err != nil {
		return err
	}
	for _, callback := range current.commitCallbacks {
		RunAfterCommit(ctx, callback)
	}
	return nil
}

// RunAfterCommit calls callback once the outermost transaction of ctx has committed, or at once if there is none.
func RunAfterCommit(ctx context.Context, callback func(context.Context)) {
	if current, ok := ctx.Value(transactionKey{}).(*transaction); ok {
		current.commitCallbacks = append(current.commitCallbacks, callback)
		return
	}
	callback(context.WithoutCancel(ctx))
}

// GetTransaction returns the transaction of ctx, if it has one.
func GetTransaction(ctx context.Context) (pgx.Tx, bool) {
	current, ok := ctx.Value(transactionKey{}).(*transaction)
	if !ok {
		return nil, false
	}
	return current.Tx, true
}

// connectionRouter sends each generated query to the transaction of its context, or else to the pool.
type connectionRouter struct {
	pool *pgxpool.Pool
}

func (r connectionRouter) selectConnection(ctx context.Context) DBTX {
	if tx, ok := GetTransaction(ctx); ok {
		return tx
	}
	return r.pool
}

func (r connectionRouter) Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	return r.selectConnection(ctx).Exec(ctx, sql, arguments...)
}

func (r connectionRouter) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	return r.selectConnection(ctx).Query(ctx, sql, arguments...)
}

func (r connectionRouter) QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row {
	return r.selectConnection(ctx).QueryRow(ctx, sql, arguments...)
}
