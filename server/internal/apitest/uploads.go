package apitest

import (
	"archive/zip"
	"bytes"
	"mime/multipart"
	"net/http"
	"time"

	"spokeland/internal/activity"
	"spokeland/internal/activity/activitytest"
	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/httpapi/api"
)

// File is one part of an upload.
type File struct {
	Name    string
	Content []byte
}

// BuildGPXFile returns an activity as the file ride.gpx.
func BuildGPXFile(content activity.Activity) File {
	return File{Name: "ride.gpx", Content: activitytest.EncodeGPX(content)}
}

// BuildFITFile returns a FIT file of a ride through TwoCells.
func BuildFITFile(name string, start time.Time) File {
	return File{Name: name, Content: activitytest.EncodeFIT(BuildRide(start, TwoCells...))}
}

// BuildZip returns a zip archive of files, in their order.
func (s *Server) BuildZip(name string, files ...File) File {
	var buffer bytes.Buffer
	writer := zip.NewWriter(&buffer)
	for _, file := range files {
		entry, err := writer.Create(file.Name)
		RequireNoError(s.t, err)
		_, err = entry.Write(file.Content)
		RequireNoError(s.t, err)
	}
	RequireNoError(s.t, writer.Close())
	return File{Name: name, Content: buffer.Bytes()}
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
func (c Client) UploadActivity(content activity.Activity) api.ImportOutcome {
	c.server.t.Helper()
	return Decode[api.UploadReport](c.UploadFiles(BuildGPXFile(content))).Results[0]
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
