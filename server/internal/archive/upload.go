package archive

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"

	"spokeland/internal/activity"
	"spokeland/internal/db"
	"spokeland/internal/ride"
	"spokeland/internal/user"
)

const maxPendingImportCount = 3

// IsZip reports whether content begins as a zip archive does, with an entry or with the end record of an empty one.
func IsZip(content *bufio.Reader) bool {
	// A failed read fails again when the content is consumed.
	signature, _ := content.Peek(4)
	return string(signature) == "PK\x03\x04" || string(signature) == "PK\x05\x06"
}

// Upload stores an archive and queues its import. The caller limits the size of content.
// If the archive is refused, activity.ClassifyError gives the reason.
func (s *Service) Upload(ctx context.Context, origin ride.Origin, fileName string, content io.Reader) (db.ID, error) {
	state, err := s.createImport(ctx, origin, fileName)
	if err != nil {
		return 0, fmt.Errorf("create archive import of user %d: %w", origin.UserID, err)
	}
	if err := s.storeAndEnqueue(ctx, state, content); err != nil {
		// The context of an aborted upload is cancelled.
		cleanupErr := s.Database.DeleteArchiveImport(context.WithoutCancel(ctx), state.ID)
		return 0, errors.Join(fmt.Errorf("store archive %d: %w", state.ID, err), cleanupErr)
	}
	return state.ID, nil
}

func (s *Service) createImport(ctx context.Context, origin ride.Origin, fileName string) (state db.ArchiveImport, err error) {
	err = s.Database.Transact(ctx, func(ctx context.Context) error {
		if _, err := user.Lock(ctx, s.Database, origin.UserID); err != nil {
			return err
		}
		pendingCount, err := s.Database.CountPendingArchiveImports(ctx, origin.UserID)
		if err != nil {
			return err
		}
		if pendingCount >= maxPendingImportCount {
			return fmt.Errorf("%w: more than %d pending archives", activity.ErrLimitExceeded, maxPendingImportCount)
		}
		state, err = s.Database.CreateArchiveImport(ctx, db.CreateArchiveImportParams{
			UserID: origin.UserID, FileName: activity.NormalizeName(fileName), CreatedAt: origin.ReceivedAt,
		})
		return err
	})
	return state, err
}

func (s *Service) storeAndEnqueue(ctx context.Context, state db.ArchiveImport, content io.Reader) error {
	if err := s.writeChunks(ctx, state.ID, content); err != nil {
		return err
	}
	// A corrupt archive is refused in the response to its upload, and queues no job.
	if _, err := s.openStoredZip(ctx, state.ID); err != nil {
		return err
	}
	next := state
	next.Status = db.ArchiveStatusCounting
	return s.saveProgress(ctx, &state, next, func(ctx context.Context) error {
		return s.Jobs.Enqueue(ctx, ImportArgs{UserID: state.UserID, ImportID: state.ID})
	})
}
