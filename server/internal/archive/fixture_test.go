package archive_test

import (
	"bytes"
	"context"
	"crypto/rand"
	"fmt"
	"io"
	"testing"
	"time"

	"spokeland/internal/activity"
	"spokeland/internal/activity/activitytest"
	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/ride"
)

var monday = apitest.MondayMorning

// fixture is a server with one user.
type fixture struct {
	*apitest.Server
	t    *testing.T
	user apitest.Client
}

// report is what an import shows of its progress.
type report struct {
	Status             api.ArchiveImportStatus
	FileCount          int
	ProcessedFileCount int
	ResultCounts       resultCounts
}

type resultCounts = map[activity.Result]int

func buildCompletedReport(fileCount int, counts resultCounts) report {
	return report{api.ArchiveImportStatusCompleted, fileCount, fileCount, counts}
}

func createFixture(t *testing.T) fixture {
	t.Helper()
	server := apitest.NewServer(t)
	return fixture{Server: server, t: t, user: server.CreateUser("Anna")}
}

// buildRideFile returns a FIT file that is a duplicate only of those with the same index.
func buildRideFile(name string, index int) apitest.File {
	return apitest.BuildFITFile(name, monday.Add(time.Duration(index)*10*time.Minute))
}

func buildRideFiles(fileCount int) []apitest.File {
	files := make([]apitest.File, fileCount)
	for index := range files {
		files[index] = buildRideFile(fmt.Sprintf("%d.fit", index), index)
	}
	return files
}

// buildPhoto returns a file that does not compress.
func buildPhoto(name string, byteCount int) apitest.File {
	content := make([]byte, byteCount)
	rand.Read(content)
	return apitest.File{Name: name, Content: content}
}

func compressFile(file apitest.File) apitest.File {
	return apitest.File{Name: file.Name + ".gz", Content: activitytest.CompressFile(file.Content)}
}

// importArchive uploads a zip of files and waits for its job.
func (f fixture) importArchive(files ...apitest.File) report {
	f.user.UploadFiles(f.BuildZip("export.zip", files...)).RequireSuccess()
	return f.waitForReport(f.user)
}

// storeArchive stops the server, so that no job runs, and stores a zip of files through the service.
func (f fixture) storeArchive(files ...apitest.File) db.ID {
	f.Stop()
	importID, err := f.storeContent(f.t.Context(), bytes.NewReader(f.BuildZip("export.zip", files...).Content))
	apitest.RequireNoError(f.t, err)
	return importID
}

func (f fixture) storeContent(ctx context.Context, content io.Reader) (db.ID, error) {
	return f.Archives.Upload(ctx, ride.Origin{UserID: f.user.ID, Source: db.SourceFile, ReceivedAt: f.Clock.Now()}, "export.zip", content)
}

// runSteps runs the shortest possible batch stepCount times.
func (f fixture) runSteps(importID db.ID, stepCount int) {
	for range stepCount {
		_, err := f.Archives.RunBatch(f.t.Context(), importID, 0)
		apitest.RequireNoError(f.t, err)
	}
}

// resumeOnPeer lets a new instance finish the import.
func (f fixture) resumeOnPeer() report {
	return f.waitForReport(f.user.WithServer(f.NewPeer()))
}

func (f fixture) waitForReport(client apitest.Client) report {
	var latest api.ArchiveImport
	apitest.WaitUntil(f.t, "the archive import has finished", func() bool {
		latest = apitest.Decode[[]api.ArchiveImport](client.Get("/archive-imports"))[0]
		return latest.Status != api.ArchiveImportStatusRunning
	})
	counts := resultCounts{}
	for _, counted := range latest.ResultCounts {
		counts[counted.Result] = counted.Count
	}
	return report{latest.Status, latest.FileCount, latest.ProcessedFileCount, counts}
}

func (f fixture) countChunks() int {
	return f.CountRows("SELECT count(*) FROM archive_chunks")
}
