package notification

import (
	"context"
	"fmt"

	"github.com/riverqueue/river"

	"spokeland/internal/db"
	"spokeland/internal/grid"
)

// SendLossesArgs names only the taker. The recipients are in a table, from which deleting an account removes them.
type SendLossesArgs struct {
	TakerID db.ID `json:"userId"`
}

// Kind implements river.JobArgs.
func (SendLossesArgs) Kind() string { return "send_cell_losses" }

// EnqueueCellsTaken queues one notification for each former owner who has them enabled. Call it once an import, in the
// import's transaction. lostCellIDs maps each former owner to the cells that the taker won from them, at least one.
func (s *Service) EnqueueCellsTaken(ctx context.Context, takerID db.ID, lostCellIDs map[db.ID][]grid.CellID) error {
	if len(lostCellIDs) == 0 {
		return nil
	}
	losses := db.CreateUnsentCellLossesParams{TakerID: takerID}
	for formerOwnerID, cellIDs := range lostCellIDs {
		losses.UserIds = append(losses.UserIds, formerOwnerID)
		losses.CellIds = append(losses.CellIds, cellIDs[0])
		losses.CellCounts = append(losses.CellCounts, len(cellIDs))
	}
	rowCount, err := s.Database.CreateUnsentCellLosses(ctx, losses)
	if err != nil {
		return fmt.Errorf("store the cells taken by user %d: %w", takerID, err)
	}
	if rowCount == 0 {
		return nil
	}
	return s.Jobs.Enqueue(ctx, SendLossesArgs{TakerID: takerID})
}

// SendLosses works the job that EnqueueCellsTaken queues.
func (s *Service) SendLosses(ctx context.Context, job *river.Job[SendLossesArgs]) error {
	return s.Database.Transact(ctx, func(ctx context.Context) error {
		rows, err := s.Database.LockUnsentCellLosses(ctx, job.Args.TakerID)
		if err != nil {
			return fmt.Errorf("load the cells taken by user %d: %w", job.Args.TakerID, err)
		}
		for _, row := range rows {
			if err := s.sendLoss(ctx, row); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) sendLoss(ctx context.Context, row db.LockUnsentCellLossesRow) error {
	unsent := row.UnsentCellLoss
	// No row is deleted if a concurrent job for the same taker has sent this loss.
	if rowCount, err := s.Database.DeleteUnsentCellLoss(ctx, unsent.ID); err != nil || rowCount == 0 {
		return err
	}
	loss := Loss{TakerID: unsent.TakerID, CellID: unsent.CellID, CellCount: unsent.CellCount}
	return s.Sender.Send(ctx, unsent.UserID, composeMessage(loss, row.TakerName, row.IsTakerVisible))
}
