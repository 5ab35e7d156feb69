package archive_test

import (
	"errors"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/rivertype"

	"spokeland/internal/apitest"
	"spokeland/internal/archive"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
)

func TestAnotherInstanceResumesInsideANestedZip(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	importID := f.storeArchive(f.BuildZip("part.zip", buildRideFiles(20)...))
	f.runSteps(importID, 3)
	apitest.AssertEqual(t, 8, f.CountRows("SELECT count(*) FROM rides"))

	apitest.AssertEqual(t, buildCompletedReport(20, resultCounts{"imported": 20}), f.resumeOnPeer())
}

func TestFailedTransactionStoresNeitherTheRideNorItsCount(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	importID := f.storeArchive(buildRideFiles(5)...)
	f.ExecuteSQL("ALTER TABLE archive_result_counts ADD CONSTRAINT injected_fault CHECK (activity_count < 3)")
	_, err := f.Archives.RunBatch(t.Context(), importID, time.Hour)
	apitest.AssertEqual(t, true, db.HasErrorCode(err, pgerrcode.CheckViolation))

	f.ExecuteSQL("ALTER TABLE archive_result_counts DROP CONSTRAINT injected_fault")

	apitest.AssertEqual(t, buildCompletedReport(5, resultCounts{"imported": 5}), f.resumeOnPeer())
}

func TestUnavailableChunkIsRetriedAndNotReportedAsCorrupt(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	importID := f.storeArchive(buildRideFile("ride.fit", 0), buildPhoto("photo.jpg", 2<<20))
	f.ExecuteSQL("UPDATE archive_chunks SET chunk_index = -1 WHERE chunk_index = 0")
	isDone, _ := f.Archives.RunBatch(t.Context(), importID, time.Hour)
	apitest.AssertEqual(t, false, isDone)

	f.ExecuteSQL("UPDATE archive_chunks SET chunk_index = 0 WHERE chunk_index = -1")

	apitest.AssertEqual(t, buildCompletedReport(1, resultCounts{"imported": 1}), f.resumeOnPeer())
}

func TestTwoWorkersOnOneImportCountEachFileOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	importID := f.storeArchive(buildRideFiles(20)...)
	f.runSteps(importID, 2)

	var workers sync.WaitGroup
	for range 2 {
		// The worker that falls behind fails, as it should.
		workers.Go(func() { _, _ = f.Archives.RunBatch(t.Context(), importID, time.Hour) })
	}
	workers.Wait()

	apitest.AssertEqual(t, buildCompletedReport(20, resultCounts{"imported": 20}), f.resumeOnPeer())
}

func TestImportFailsWithItsJobsLastAttempt(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	arguments := archive.ImportArgs{UserID: f.user.ID, ImportID: f.storeArchive(buildRideFiles(1)...)}
	f.ExecuteSQL("DELETE FROM archive_chunks")

	err := f.Archives.WorkImport(t.Context(), &river.Job[archive.ImportArgs]{JobRow: &rivertype.JobRow{Attempt: 8, MaxAttempts: 8}, Args: arguments})

	apitest.AssertEqual(t, true, errors.Is(err, db.ErrNoRows))
	apitest.AssertEqual(t, report{Status: api.ArchiveImportStatusFailed}, f.resumeOnPeer())
}

func TestRidesAreInTimeIfTheirArchiveWasUploadedBeforeTheReset(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.storeArchive(buildRideFiles(1)...)
	f.Clock.Set(apitest.WeekEnd)

	f.resumeOnPeer()

	apitest.AssertEqual(t, 1, f.CountRows("SELECT count(*) FROM rides WHERE is_ownership_eligible"))
}

func TestImportOfADeletedAccountIsDone(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	importID := f.storeArchive(buildRideFiles(1)...)
	f.ExecuteSQL("DELETE FROM users")

	isDone, err := f.Archives.RunBatch(t.Context(), importID, time.Hour)

	apitest.RequireNoError(t, err)
	apitest.AssertEqual(t, true, isDone)
}
