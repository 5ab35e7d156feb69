package ride

import (
	"context"
	"fmt"

	"spokeland/internal/db"
	"spokeland/internal/user"
)

const maxLatestRideCount = 5

// Unseen sums up the rides imported since the user last saw a result. A hidden ride wins nothing.
type Unseen struct {
	db.SumUnseenRidesRow
	// ReachedLevel is 0 unless these rides raised the level.
	ReachedLevel int
	LatestRides  []Summary
}

// GetUnseen returns what the rides after the viewer's LastSeenRideID won.
func (s *Service) GetUnseen(ctx context.Context, viewer user.User) (Unseen, error) {
	sums, err := s.Database.SumUnseenRides(ctx, db.SumUnseenRidesParams{UserID: viewer.ID, LastSeenRideID: viewer.LastSeenRideID})
	if err != nil {
		return Unseen{}, fmt.Errorf("sum unseen rides of user %d: %w", viewer.ID, err)
	}
	unseen := Unseen{SumUnseenRidesRow: sums}
	if sums.RideCount == 0 {
		return unseen, nil
	}
	levelBefore := user.ComputeLevel(max(sums.ExploredCellCount-sums.NewCellCount, 0))
	if level := user.ComputeLevel(sums.ExploredCellCount); level.Number > levelBefore.Number {
		unseen.ReachedLevel = level.Number
	}

	rides, err := s.Database.ListUnseenRides(ctx, db.ListUnseenRidesParams{
		UserID: viewer.ID, LastSeenRideID: viewer.LastSeenRideID, LastRideID: sums.LastRideID, RowCount: maxLatestRideCount,
	})
	if err != nil {
		return Unseen{}, fmt.Errorf("list unseen rides of user %d: %w", viewer.ID, err)
	}
	unseen.LatestRides, err = s.summarizeRides(ctx, rides)
	return unseen, err
}
