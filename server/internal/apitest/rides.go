package apitest

import (
	"time"

	"github.com/oapi-codegen/nullable"

	"spokeland/internal/activity"
	"spokeland/internal/activity/activitytest"
	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/httpapi/api"
)

// RideSpeedKmh is the speed of the rides that this package builds: three minutes a cell.
const RideSpeedKmh = 20

var (
	// MondayMorning is 08:00 in Berlin on the first day of StartTime's week.
	MondayMorning = time.Date(2025, time.May, 5, 6, 0, 0, 0, time.UTC)
	// WeekEnd is when that week ends in Berlin.
	WeekEnd = time.Date(2025, time.May, 11, 22, 0, 0, 0, time.UTC)
)

// BuildRide returns a ride through the centres of cells. Two of a user's rides of equal length are duplicates unless
// they start more than two minutes apart.
func BuildRide(start time.Time, cells ...grid.CellID) activity.Activity {
	return activity.Activity{StartedAt: start, Points: activitytest.BuildCellTrack(start, RideSpeedKmh, cells...)}
}

// BuildLoopRide returns a ride along activitytest.BuildLoop.
func BuildLoopRide(start time.Time, southWest grid.CellID, widthKm, heightKm int) activity.Activity {
	return activity.Activity{StartedAt: start, Points: activitytest.BuildLoop(start, RideSpeedKmh, southWest, widthKm, heightKm)}
}

// SetDefaultPack makes a pack, whose disclosure the user has accepted, that of all new rides.
func (c Client) SetDefaultPack(packID db.ID) {
	c.server.t.Helper()
	c.UpdateProfile(api.ProfileUpdate{DefaultPackID: nullable.NewNullableWithValue(packID)})
}

// GetRide returns one of the user's rides.
func (c Client) GetRide(rideID db.ID) api.RideDetail {
	c.server.t.Helper()
	return Decode[api.RideDetail](c.Get("/rides/" + rideID.String()))
}

// ListRides returns the user's latest 100 rides.
func (c Client) ListRides() []api.Ride {
	c.server.t.Helper()
	return Decode[api.RidePage](c.Get("/rides?limit=100")).Items
}

// ListSkippedActivities returns the user's latest 100 skipped activities.
func (c Client) ListSkippedActivities() []api.SkippedActivity {
	c.server.t.Helper()
	return Decode[api.SkippedActivityPage](c.Get("/skipped-activities?limit=100")).Items
}

// AssignRide accepts the pack's disclosure and assigns the ride to it.
func (c Client) AssignRide(rideID, packID db.ID) {
	c.server.t.Helper()
	c.Put(BuildPackPath(packID, "/disclosure"), nil).RequireSuccess()
	c.Patch("/rides/"+rideID.String(), api.RideUpdate{PackID: nullable.NewNullableWithValue(packID)}).RequireSuccess()
}

// SetRideHidden hides or unhides a ride.
func (c Client) SetRideHidden(rideID db.ID, isHidden bool) {
	c.server.t.Helper()
	c.Patch("/rides/"+rideID.String(), api.RideUpdate{Hidden: &isHidden}).RequireSuccess()
}

// DeleteRide deletes a ride.
func (c Client) DeleteRide(rideID db.ID) {
	c.server.t.Helper()
	c.Delete("/rides/" + rideID.String()).RequireSuccess()
}
