package source_test

import (
	"fmt"
	"testing"
	"time"

	"spokeland/dev/fake"
	"spokeland/internal/apitest"
	"spokeland/internal/source"
)

func (f *fixture) runSchedule(now time.Time) {
	f.server.Clock.Set(now)
	apitest.RequireNoError(f.t, f.server.Sources.ScheduleSyncs(f.t.Context()))
	f.waitForSync()
}

func TestScheduleImportsARideWhoseWebhookWasLost(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.linkSource()
	f.addRide("Ride", time.Hour)

	f.runSchedule(apitest.StartTime.Add(11 * time.Hour))
	f.assertRides()

	f.runSchedule(apitest.StartTime.Add(13 * time.Hour))
	f.assertRides("Ride")
}

func TestScheduleImportsASundayRideInTheLastHourOfTheCitysWeek(t *testing.T) {
	t.Parallel()
	f := createFixture(t, stravaProtocol)
	f.user.SetHomeCity(apitest.LondonID)
	f.server.Clock.Set(apitest.WeekEnd.Add(-time.Hour))
	f.linkSource()
	f.addRide("Sunday ride", time.Hour)

	f.runSchedule(apitest.WeekEnd.Add(-5 * time.Minute))
	f.assertRides()

	f.runSchedule(apitest.WeekEnd.Add(55 * time.Minute))
	apitest.AssertEqual(t, false, f.user.ListRides()[0].IsLate)
}

// linkUsers links userCount users in order, and returns a function that runs the schedule and lists the indexes of those it synced.
func linkUsers(t *testing.T, userCount int, quota source.Quota) func(now time.Time) []int {
	platform := fake.NewSources().ListPlatforms()[0]
	platform.Quota = quota
	server := apitest.NewServer(t, apitest.WithPlatforms(platform))
	pauseScheduledTasks(server)
	var users []apitest.Client
	for index := range userCount {
		users = append(users, server.CreateUser(fmt.Sprint("User ", index)))
		users[index].LinkFakeSource(platform.Source)
	}
	return func(now time.Time) (syncedIndexes []int) {
		server.Clock.Set(now)
		apitest.RequireNoError(t, server.Sources.ScheduleSyncs(t.Context()))
		for index, user := range users {
			if user.WaitForSync(platform.Source).LastSyncAt.After(now) {
				syncedIndexes = append(syncedIndexes, index)
			}
		}
		return syncedIndexes
	}
}

func TestScheduleSpendsHalfTheBurstQuotaOnTheLeastRecentlySynced(t *testing.T) {
	t.Parallel()
	runSchedule := linkUsers(t, 3, source.Quota{DailySyncCount: 1000, BurstSyncCount: 4})

	apitest.AssertEqual(t, []int{0, 1}, runSchedule(apitest.WeekEnd.Add(-50*time.Minute)))
	apitest.AssertEqual(t, 2, runSchedule(apitest.WeekEnd.Add(-35 * time.Minute))[1])
}

func TestRoutineSyncsSpendAFifthOfTheDailyQuota(t *testing.T) {
	t.Parallel()
	runSchedule := linkUsers(t, 3, source.Quota{DailySyncCount: 10, BurstSyncCount: 100})

	apitest.AssertEqual(t, []int{0, 1}, runSchedule(apitest.StartTime.Add(day)))
	apitest.AssertEqual(t, nil, runSchedule(apitest.StartTime.Add(day+time.Hour)))
}

func TestRoutineSyncsLeaveABudgetForTheLastHour(t *testing.T) {
	t.Parallel()
	runSchedule := linkUsers(t, 2, source.Quota{DailySyncCount: 5, BurstSyncCount: 100})
	runSchedule(apitest.WeekEnd.Add(-3 * time.Hour))

	apitest.AssertEqual(t, []int{1}, runSchedule(apitest.WeekEnd.Add(-5*time.Minute)))
}
