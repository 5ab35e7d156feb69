package apitest

import (
	"bytes"
	"mime/multipart"
	"net/http"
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

// File is one part of an upload.
type File struct {
	Name    string
	Content []byte
}

// BuildRide returns a ride through the centres of cells. Two of a user's rides of equal length are duplicates unless
// they start more than two minutes apart.
func BuildRide(start time.Time, cells ...grid.CellID) activity.Activity {
	return activity.Activity{StartedAt: start, Points: activitytest.BuildCellTrack(start, RideSpeedKmh, cells...)}
}

// BuildLoopRide returns a ride along activitytest.BuildLoop.
func BuildLoopRide(start time.Time, southWest grid.CellID, widthKm, heightKm int) activity.Activity {
	return activity.Activity{StartedAt: start, Points: activitytest.BuildLoop(start, RideSpeedKmh, southWest, widthKm, heightKm)}
}

// EncodeUpload returns the content type and the body of an upload.
func (s *Server) EncodeUpload(files ...File) (contentType string, body []byte) {
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	for _, file := range files {
		part, err := form.CreateFormFile("file", file.Name)
		RequireNoError(s.t, err)
		_, err = part.Write(file.Content)
		RequireNoError(s.t, err)
	}
	RequireNoError(s.t, form.Close())
	return form.FormDataContentType(), buffer.Bytes()
}

// UploadFiles sends files in one request.
func (c Client) UploadFiles(files ...File) Response {
	return c.SendUpload(c.server.EncodeUpload(files...))
}

// SendUpload sends any body to the upload route.
func (c Client) SendUpload(contentType string, body []byte) Response {
	return c.WithHeader("Content-Type", contentType).Send(http.MethodPost, "/rides/upload", bytes.NewReader(body))
}

// UploadActivity uploads an activity as a GPX file.
func (c Client) UploadActivity(source activity.Activity) api.ImportOutcome {
	c.server.t.Helper()
	return Decode[api.UploadReport](c.UploadFiles(File{"ride.gpx", activitytest.EncodeGPX(source)})).Results[0]
}

// UploadRide uploads BuildRide(start, cells...), which must be imported.
func (c Client) UploadRide(start time.Time, cells ...grid.CellID) db.ID {
	c.server.t.Helper()
	outcome := c.UploadActivity(BuildRide(start, cells...))
	if outcome.RideID == nil {
		c.server.t.Fatalf("expected result %s, actual %s", activity.ResultImported, outcome.Result)
	}
	return *outcome.RideID
}

// UploadHourlyRides uploads rideCount rides through cells, an hour apart.
func (c Client) UploadHourlyRides(rideCount int, firstStart time.Time, cells ...grid.CellID) {
	c.server.t.Helper()
	for index := range rideCount {
		c.UploadRide(firstStart.Add(time.Duration(index)*time.Hour), cells...)
	}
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
	c.Put("/packs/"+packID.String()+"/disclosure", nil).RequireSuccess()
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
