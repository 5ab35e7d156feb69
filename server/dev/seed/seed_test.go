package seed_test

import (
	"testing"
	"time"

	"spokeland/dev/seed"
	"spokeland/internal/apitest"
)

// The subtests share one run, which imports hundreds of rides.
func TestRunJustAfterTheReset(t *testing.T) {
	now := apitest.WeekEnd.Add(time.Minute)
	server := apitest.NewServer(t, apitest.WithFakePlatforms)
	server.Clock.Set(now)
	apitest.RequireNoError(t, seed.Run(t.Context(), server.App, server.Database, now))

	t.Run("gives every demo user a ride in the new week", func(t *testing.T) {
		apitest.AssertEqual(t, len(seed.Users), server.CountRows(`SELECT count(DISTINCT user_id) FROM rides WHERE week_key = '2025-W20'`))
	})

	t.Run("adds no ride when it is repeated", func(t *testing.T) {
		expected := server.CountRows(`SELECT count(*) FROM rides`)

		apitest.RequireNoError(t, seed.Run(t.Context(), server.App, server.Database, now))

		apitest.AssertEqual(t, expected, server.CountRows(`SELECT count(*) FROM rides`))
	})
}
