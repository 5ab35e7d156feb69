package archive

import (
	"context"
	"errors"

	"spokeland/internal/activity"
	"spokeland/internal/db"
	"spokeland/internal/realtime"
	"spokeland/internal/user"
)

var errProgressConflict = errors.New("another worker has advanced the archive import")

func isFinished(state db.ArchiveImport) bool {
	return state.Status == db.ArchiveStatusCompleted || state.Status == db.ArchiveStatusFailed
}

func getPosition(state db.ArchiveImport) position {
	return position{state.EntryIndex, state.NestedEntryIndex}
}

// setPosition returns a copy of state at another position.
func setPosition(state db.ArchiveImport, next position) db.ArchiveImport {
	state.EntryIndex, state.NestedEntryIndex = next.entryIndex, next.nestedEntryIndex
	return state
}

// saveProgress replaces state with next, in one transaction with the steps that this progress stands for. It fails if
// the stored state is another, as it is for a worker that stalled while its job was handed to a second one.
func (s *Service) saveProgress(ctx context.Context, state *db.ArchiveImport, next db.ArchiveImport, steps ...func(context.Context) error) error {
	err := s.Database.Transact(ctx, func(ctx context.Context) error {
		// Deleting an account locks the user before this import's row.
		if _, err := user.Lock(ctx, s.Database, state.UserID); err != nil {
			return err
		}
		if err := s.replaceState(ctx, *state, next); err != nil {
			return err
		}
		for _, runStep := range steps {
			if err := runStep(ctx); err != nil {
				return err
			}
		}
		s.Events.PublishToUser(ctx, state.UserID, realtime.TopicImports)
		return nil
	})
	if err == nil {
		*state = next
	}
	return err
}

func (s *Service) replaceState(ctx context.Context, previous, next db.ArchiveImport) error {
	rowCount, err := s.Database.AdvanceArchiveImport(ctx, db.AdvanceArchiveImportParams{
		ID:                       previous.ID,
		PreviousStatus:           previous.Status,
		PreviousEntryIndex:       previous.EntryIndex,
		PreviousNestedEntryIndex: previous.NestedEntryIndex,
		Status:                   next.Status,
		EntryIndex:               next.EntryIndex,
		NestedEntryIndex:         next.NestedEntryIndex,
		FileCount:                next.FileCount,
		ProcessedFileCount:       next.ProcessedFileCount,
	})
	switch {
	case err != nil:
		return err
	case rowCount == 0:
		return errProgressConflict
	case isFinished(next):
		return s.Database.DeleteArchiveChunks(ctx, next.ID)
	default:
		return nil
	}
}

func (s *Service) countResult(ctx context.Context, importID db.ID, result activity.Result, activityCount int) error {
	return s.Database.AddArchiveResultCount(ctx, db.AddArchiveResultCountParams{
		ArchiveImportID: importID, Result: string(result), ActivityCount: activityCount,
	})
}
