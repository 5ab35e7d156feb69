package ride_test

import (
	"testing"

	"spokeland/internal/apitest"
	"spokeland/internal/httpapi/api"
)

func TestWeeksArePagedWithoutGapsBackToTheFirstRide(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	anna.UploadRide(monday.AddDate(0, 0, -14), twoCells...)
	anna.UploadHourlyRides(2, monday, twoCells...)
	anna.SetRideHidden(anna.UploadRide(apitest.StartTime, twoCells...), true)
	server.Clock.Set(apitest.WeekEnd)

	first := apitest.Decode[api.WeekPage](anna.Get("/me/weeks?limit=2"))
	second := apitest.Decode[api.WeekPage](anna.Get("/me/weeks?limit=2&cursor=" + *first.NextCursor))

	apitest.AssertEqual(t, []api.WeekSummary{
		{WeekKey: "2025-W20"},
		{WeekKey: "2025-W19", OwnedCellCount: 2, RideCount: 2, DistanceM: 2000},
		{WeekKey: "2025-W18"},
		{WeekKey: "2025-W17", RideCount: 1, DistanceM: 1000},
	}, append(first.Items, second.Items...))
	apitest.AssertEqual(t, nil, second.NextCursor)
}

func TestUserWithoutRidesHasOnlyTheCurrentWeek(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)

	actual := apitest.Decode[api.WeekPage](anna.Get("/me/weeks"))

	apitest.AssertEqual(t, api.WeekPage{Items: []api.WeekSummary{{WeekKey: "2025-W19"}}}, actual)
}
