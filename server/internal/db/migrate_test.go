package db_test

import (
	"testing"

	"golang.org/x/sync/errgroup"

	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/db/dbtest"
)

func TestSimultaneousMigrationsAllSucceed(t *testing.T) {
	t.Parallel()
	url := dbtest.CreateURL(t)

	var instances errgroup.Group
	for range 3 {
		database, err := db.Open(t.Context(), url, 2)
		apitest.RequireNoError(t, err)
		t.Cleanup(database.Close)
		instances.Go(func() error { return database.Migrate(t.Context()) })
	}

	apitest.RequireNoError(t, instances.Wait())
}
