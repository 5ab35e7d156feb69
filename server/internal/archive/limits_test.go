package archive_test

import (
	"archive/zip"
	"bytes"
	"context"
	"errors"
	"io"
	"slices"
	"strings"
	"testing"

	"spokeland/internal/activity"
	"spokeland/internal/apitest"
	"spokeland/internal/httpapi/api"
)

func TestImportStopsAtTwentyThousandRides(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	importID := f.storeArchive(buildRideFiles(5)...)

	f.ExecuteSQL("INSERT INTO archive_result_counts VALUES ($1, 'imported', 19998)", importID)

	expected := report{api.ArchiveImportStatusFailed, 5, 2, resultCounts{"imported": 20_000, "limit_exceeded": 3}}
	apitest.AssertEqual(t, expected, f.resumeOnPeer())
}

func TestFourthPendingArchiveIsRefused(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	for range 3 {
		f.storeArchive()
	}

	_, err := f.storeContent(t.Context(), bytes.NewReader(f.BuildZip("export.zip").Content))

	apitest.AssertEqual(t, true, errors.Is(err, activity.ErrLimitExceeded))
}

func TestArchiveWithAnOversizedDirectoryIsRefusedAtOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	entries := slices.Repeat([]apitest.File{{Name: strings.Repeat("a", 65_000) + "/"}}, 260)

	actual := apitest.Decode[api.UploadReport](f.user.UploadFiles(f.BuildZip("export.zip", entries...)))

	expected := api.UploadReport{Results: []api.ImportOutcome{{FileName: new("export.zip"), Result: activity.ResultLimitExceeded}}}
	apitest.AssertEqual(t, expected, actual)
	apitest.AssertEqual(t, 0, f.countChunks())
}

func TestChunksAreDeletedOnceTheImportHasFinished(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.importArchive(buildRideFiles(1)...)

	apitest.AssertEqual(t, 0, f.countChunks())
}

func TestChunksOfAnAbortedUploadAreDeleted(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	ctx, cancel := context.WithCancel(t.Context())
	body, connection := io.Pipe()
	go func() {
		_, err := connection.Write(make([]byte, 3<<20))
		cancel()
		connection.CloseWithError(errors.Join(err, io.ErrUnexpectedEOF))
	}()

	importID, _ := f.storeContent(ctx, body)

	apitest.AssertEqual(t, 0, importID)
	apitest.AssertEqual(t, 0, f.countChunks())
}

func TestPurgeDeletesOldImportsAndTheUploadsOfKilledProcesses(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.ExecuteSQL(`INSERT INTO archive_imports (user_id, file_name, status, created_at) VALUES
		($1, 'expired', 'completed', $2::timestamptz - interval '8 days'),
		($1, 'retained', 'completed', $2 - interval '6 days'),
		($1, 'expired', 'uploading', $2 - interval '4 hours'),
		($1, 'retained', 'uploading', $2 - interval '1 hour')`, f.user.ID, f.Clock.Now())

	apitest.RequireNoError(t, f.Archives.PurgeExpired(t.Context()))

	apitest.AssertEqual(t, 0, f.CountRows("SELECT count(*) FROM archive_imports WHERE file_name = 'expired'"))
	apitest.AssertEqual(t, 2, f.CountRows("SELECT count(*) FROM archive_imports WHERE file_name = 'retained'"))
}

func TestArchiveThatDecompressesPastTheLimitIsRefusedAtOnce(t *testing.T) {
	t.Parallel()
	var content bytes.Buffer
	writer := zip.NewWriter(&content)
	_, err := writer.CreateRaw(&zip.FileHeader{Name: "ride.gpx", Method: zip.Deflate, UncompressedSize64: 65 << 30})
	apitest.RequireNoError(t, errors.Join(err, writer.Close()))

	_, err = createFixture(t).storeContent(t.Context(), &content)

	apitest.AssertEqual(t, true, errors.Is(err, activity.ErrLimitExceeded))
}
