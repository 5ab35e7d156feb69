package db_test

import (
	"context"
	"errors"
	"testing"

	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/db/dbtest"
)

func TestCallbackRunsAfterTheOutermostCommit(t *testing.T) {
	t.Parallel()
	database := dbtest.Open(t, dbtest.CreateURL(t))
	var events []string

	err := database.Transact(t.Context(), func(ctx context.Context) error {
		defer func() { events = append(events, "outer work ends") }()
		return database.Transact(ctx, func(ctx context.Context) error {
			db.RunAfterCommit(ctx, func(context.Context) { events = append(events, "callback") })
			return nil
		})
	})

	apitest.RequireNoError(t, err)
	apitest.AssertEqual(t, []string{"outer work ends", "callback"}, events)
}

func TestCallbackOfARolledBackSavepointIsDiscarded(t *testing.T) {
	t.Parallel()
	database := dbtest.Open(t, dbtest.CreateURL(t))
	callCount := 0

	err := database.Transact(t.Context(), func(ctx context.Context) error {
		_ = database.Transact(ctx, func(ctx context.Context) error {
			db.RunAfterCommit(ctx, func(context.Context) { callCount++ })
			return errors.New("inner work failed")
		})
		return nil
	})

	apitest.RequireNoError(t, err)
	apitest.AssertEqual(t, 0, callCount)
}
