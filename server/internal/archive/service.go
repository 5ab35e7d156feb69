// Package archive imports the zip archives that fitness platforms export. An archive is stored in PostgreSQL, so that any
// instance can work on it, and a job imports it file by file. Progress is committed together with each file's rides,
// so an interrupted import resumes without importing or counting anything twice.
package archive

import (
	"context"
	"fmt"
	"time"

	"spokeland/internal/db"
	"spokeland/internal/jobs"
	"spokeland/internal/realtime"
	"spokeland/internal/ride"
)

const (
	retention = 7 * 24 * time.Hour
	// maxUploadDuration exceeds the timeout of the upload route, so an older upload was left by a killed process.
	maxUploadDuration = 3 * time.Hour
)

// Service stores archives and imports them.
type Service struct {
	Database *db.Database
	Rides    *ride.Service
	Jobs     *jobs.Queue
	Events   *realtime.Publisher
	Now      func() time.Time
}

// Import is the progress of one archive.
type Import struct {
	db.ArchiveImport
	// ResultCounts are in descending order of count.
	ResultCounts []db.ArchiveResultCount
}

// List returns the user's recent imports, newest first.
func (s *Service) List(ctx context.Context, userID db.ID) ([]Import, error) {
	rows, err := s.Database.ListArchiveImports(ctx, db.ListArchiveImportsParams{UserID: userID, RetainedSince: s.Now().Add(-retention)})
	if err != nil {
		return nil, fmt.Errorf("list archive imports of user %d: %w", userID, err)
	}
	counts, err := s.Database.ListArchiveResultCounts(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("list archive results of user %d: %w", userID, err)
	}
	countsByImportID := map[db.ID][]db.ArchiveResultCount{}
	for _, count := range counts {
		countsByImportID[count.ArchiveImportID] = append(countsByImportID[count.ArchiveImportID], count)
	}
	imports := make([]Import, len(rows))
	for index, row := range rows {
		if row.Status == db.ArchiveStatusCounting {
			row.FileCount = 0
		}
		imports[index] = Import{ArchiveImport: row, ResultCounts: countsByImportID[row.ID]}
	}
	return imports, nil
}

// PurgeExpired deletes the imports that are past their retention, and the uploads that were never completed.
func (s *Service) PurgeExpired(ctx context.Context) error {
	now := s.Now()
	return s.Database.PurgeArchiveImports(ctx, db.PurgeArchiveImportsParams{
		RetainedSince: now.Add(-retention), UploadingSince: now.Add(-maxUploadDuration),
	})
}
