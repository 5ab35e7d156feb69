package seed

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/paulmach/orb"
	"github.com/twpayne/go-polyline"

	"spokeland/internal/activity"
	"spokeland/internal/activity/activitytest"
	"spokeland/internal/week"
)

const (
	dailyRideProbability = 0.6
	// minWeeklyRideCount keeps the map lively even just after Monday's reset.
	minWeeklyRideCount = 3
	earliestStart      = 7 * time.Hour
	startWindowMinutes = 12 * 60
	speedKmh           = 22
)

//go:embed demo-routes.json
var routesJSON []byte

type route struct {
	Name      string `json:"name"`
	District  string `json:"district"`
	Polyline  string `json:"polyline"`
	waypoints []orb.Point
}

func loadRoutesByDistrict() (map[string][]route, error) {
	var routes []route
	if err := json.Unmarshal(routesJSON, &routes); err != nil {
		return nil, err
	}
	routesByDistrict := map[string][]route{}
	for _, route := range routes {
		coordinates, _, err := polyline.DecodeCoords([]byte(route.Polyline))
		if err != nil {
			return nil, fmt.Errorf("decode route %q: %w", route.Name, err)
		}
		for _, latLon := range coordinates {
			route.waypoints = append(route.waypoints, orb.Point{latLon[1], latLon[0]})
		}
		routesByDistrict[route.District] = append(routesByDistrict[route.District], route)
	}
	return routesByDistrict, nil
}

// planWeek returns one user's activities of a week up to now. Their external IDs make a later import skip them.
func planWeek(userIndex int, routes []route, rideWeek week.Week, now time.Time) []activity.Activity {
	random := rand.New(rand.NewPCG(uint64(userIndex), uint64(rideWeek.StartsAt.Unix())))
	routeOrder := random.Perm(len(routes))
	var activities []activity.Activity
	addActivity := func(externalID string, start time.Time) {
		route := routes[routeOrder[len(activities)%len(routes)]]
		activities = append(activities, buildActivity(route, externalID, start))
	}

	for day := rideWeek.StartsAt; day.Before(rideWeek.EndsAt); day = day.AddDate(0, 0, 1) {
		start := day.Add(earliestStart + time.Duration(random.IntN(startWindowMinutes))*time.Minute)
		if random.Float64() < dailyRideProbability && start.Before(now) {
			addActivity(day.Format(time.DateOnly), start)
		}
	}
	for index := 0; len(activities) < minWeeklyRideCount; index++ {
		elapsed := min(now.Sub(rideWeek.StartsAt), rideWeek.EndsAt.Sub(rideWeek.StartsAt))
		start := rideWeek.StartsAt.Add(elapsed * time.Duration(index+1) / (minWeeklyRideCount + 1))
		addActivity(fmt.Sprintf("%s-%d", rideWeek.Key, index), start)
	}
	return activities
}

func buildActivity(route route, externalID string, start time.Time) activity.Activity {
	return activity.Activity{
		ExternalID: "demo-" + externalID,
		Title:      route.Name,
		DeviceName: "Garmin Edge 540",
		StartedAt:  start,
		Points:     activitytest.BuildTrack(start, speedKmh, route.waypoints...),
	}
}
