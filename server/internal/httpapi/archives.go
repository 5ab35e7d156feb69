package httpapi

import (
	"context"

	"spokeland/internal/activity"
	"spokeland/internal/archive"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
)

var archiveStatuses = map[db.ArchiveStatus]api.ArchiveImportStatus{
	db.ArchiveStatusCounting:  api.ArchiveImportStatusRunning,
	db.ArchiveStatusImporting: api.ArchiveImportStatusRunning,
	db.ArchiveStatusCompleted: api.ArchiveImportStatusCompleted,
	db.ArchiveStatusFailed:    api.ArchiveImportStatusFailed,
}

func (h *handler) ListArchiveImports(ctx context.Context, _ api.ListArchiveImportsRequestObject) (api.ListArchiveImportsResponseObject, error) {
	imports, err := h.Archives.List(ctx, getViewer(ctx).ID)
	return api.ListArchiveImports200JSONResponse(mapSlice(imports, convertArchiveImport)), err
}

func convertArchiveImport(progress archive.Import) api.ArchiveImport {
	return api.ArchiveImport{
		ID:                 progress.ID,
		FileName:           progress.FileName,
		Status:             archiveStatuses[progress.Status],
		CreatedAt:          progress.CreatedAt,
		FileCount:          progress.FileCount,
		ProcessedFileCount: progress.ProcessedFileCount,
		ResultCounts: mapSlice(progress.ResultCounts, func(counted db.ArchiveResultCount) api.ResultCount {
			return api.ResultCount{Result: activity.Result(counted.Result), Count: counted.ActivityCount}
		}),
	}
}
