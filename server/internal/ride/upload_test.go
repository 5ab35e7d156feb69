package ride_test

import (
	"bytes"
	"context"
	"errors"
	"strings"
	"testing"
	"time"

	"golang.org/x/sync/semaphore"

	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/ride"
)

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
		apitest.BuildFITFile("first.fit", monday),
		apitest.File{Name: "empty.gpx"},
		apitest.File{Name: "nested.gpx", Content: []byte("<gpx>" + strings.Repeat("<a>", 100))},
		apitest.File{Name: "truncated.zip", Content: []byte("PK\x03\x04")},
		apitest.BuildFITFile("second.fit", lastWeek),
	))

	apitest.AssertEqual(t, []string{
		"photo.jpg: invalid_format", "first.fit: imported", "empty.gpx: invalid_format",
		"nested.gpx: limit_exceeded", "truncated.zip: invalid_format", "second.fit: imported",
	}, actual)
}

func TestRenamedCopyOfAFileIsADuplicate(t *testing.T) {
	t.Parallel()
	_, anna := createServerAndUser(t)

	actual := listResults(anna.UploadFiles(apitest.BuildFITFile("a.fit", monday), apitest.BuildFITFile("b.fit", monday), apitest.BuildFITFile("a.fit", lastWeek)))

	apitest.AssertEqual(t, []string{"a.fit: imported", "b.fit: duplicate", "a.fit: imported"}, actual)
}

func TestInterruptedUploadImportsNoPartOfItsLastFile(t *testing.T) {
	t.Parallel()
	server, anna := createServerAndUser(t)
	contentType, body := server.EncodeUpload(apitest.BuildFITFile("whole.fit", monday), apitest.BuildFITFile("truncated.fit", lastWeek))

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
