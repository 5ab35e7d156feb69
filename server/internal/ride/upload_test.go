package ride_test

import (
	"bytes"
	"context"
	"errors"
	"strings"
	"testing"
	"time"

	"golang.org/x/sync/semaphore"

	"spokeland/internal/activity/activitytest"
	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/ride"
)

func buildRideFile(name string, start time.Time) apitest.File {
	return apitest.File{Name: name, Content: activitytest.EncodeFIT(apitest.BuildRide(start, twoCells...))}
}

func listResults(response apitest.Response) []string {
	var results []string
	for _, outcome := range apitest.Decode[api.UploadReport](response).Results {
		results = append(results, *outcome.FileName+": "+string(outcome.Result))
	}
	return results
}

func TestBadFileGetsItsReasonAndDoesNotAffectTheOthers(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)

	actual := listResults(anna.UploadFiles(
		apitest.File{Name: "photo.jpg", Content: bytes.Repeat([]byte{0xff, 0xd8}, 100_000)},
		buildRideFile("first.fit", monday),
		apitest.File{Name: "empty.gpx"},
		apitest.File{Name: "nested.gpx", Content: []byte("<gpx>" + strings.Repeat("<a>", 100))},
		apitest.File{Name: "cut.zip", Content: []byte("PK\x03\x04")},
		buildRideFile("second.fit", lastWeek),
	))

	apitest.AssertEqual(t, []string{
		"photo.jpg: invalid_format", "first.fit: imported", "empty.gpx: invalid_format",
		"nested.gpx: limit_exceeded", "cut.zip: invalid_format", "second.fit: imported",
	}, actual)
}

func TestRenamedCopyOfAFileIsADuplicate(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)

	actual := listResults(anna.UploadFiles(buildRideFile("a.fit", monday), buildRideFile("b.fit", monday), buildRideFile("a.fit", lastWeek)))

	apitest.AssertEqual(t, []string{"a.fit: imported", "b.fit: duplicate", "a.fit: imported"}, actual)
}

func TestInterruptedUploadImportsNoPartOfItsLastFile(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	contentType, body := server.EncodeUpload(buildRideFile("whole.fit", monday), buildRideFile("cut.fit", lastWeek))

	anna.SendUpload(contentType, body[:len(body)-100]).RequireError(apperror.InvalidRequest)

	apitest.AssertEqual(t, 1, len(anna.ListRides()))
}

func TestUploadWithoutAFileIsRefused(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)

	anna.UploadFiles().RequireError(apperror.InvalidRequest)
	anna.SendUpload("application/json", []byte("{}")).RequireError(apperror.InvalidRequest)
	anna.SendUpload("multipart/form-data; boundary=x", []byte("text")).RequireError(apperror.InvalidRequest)
}

func TestFileWaitsForADecoderSlot(t *testing.T) {
	t.Parallel()
	service := &ride.Service{DecoderSlots: semaphore.NewWeighted(0)}
	ctx, cancel := context.WithTimeout(t.Context(), time.Millisecond)
	defer cancel()

	_, err := service.EvaluateFile(ctx, ride.File{Content: strings.NewReader("<gpx/>")})

	apitest.AssertEqual(t, true, errors.Is(err, context.DeadlineExceeded))
}
