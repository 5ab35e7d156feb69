package seed_test

import (
	"testing"
	"time"

	"spokeland/dev/seed"
	"spokeland/internal/apitest"
)

func createSeededServer(t *testing.T, now time.Time) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t, apitest.WithFakePlatforms)
	server.Clock.Set(now)
	apitest.RequireNoError(t, seed.Run(t.Context(), server.App, server.Database, now))
	return server
}

func TestEveryDemoUserHasRiddenJustAfterTheReset(t *testing.T) {
	t.Parallel()
	mondayAfterMidnight := time.Date(2025, time.May, 11, 22, 1, 0, 0, time.UTC)

	server := createSeededServer(t, mondayAfterMidnight)

	apitest.AssertEqual(t, len(seed.Users), server.CountRows(`SELECT count(DISTINCT user_id) FROM rides WHERE week_key = '2025-W20'`))
}

func TestSecondRunAddsNoRide(t *testing.T) {
	t.Parallel()
	server := createSeededServer(t, apitest.StartTime)
	expected := server.CountRows(`SELECT count(*) FROM rides`)

	apitest.RequireNoError(t, seed.Run(t.Context(), server.App, server.Database, apitest.StartTime))

	apitest.AssertEqual(t, expected, server.CountRows(`SELECT count(*) FROM rides`))
}
