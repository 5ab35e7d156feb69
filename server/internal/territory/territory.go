// Package territory maintains everything that is derived from rides: explored cells, statistics, weekly totals, cell
// owners and standings. Rescore is the only way in which those change, and Rebuild recomputes them from scratch.
package territory

import (
	"context"
	"fmt"

	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/realtime"
)

// Service applies changes of rides to the territory.
type Service struct {
	Database *db.Database
	Events   *realtime.Publisher
}

// RideChange is one ride before and after a change. Before is nil for a new ride.
type RideChange struct {
	Before *db.Ride
	After  db.Ride
}

// Effect is what a change did in the contest between users.
type Effect struct {
	// NewCellCount counts the cells that became explored.
	NewCellCount int
	// Transfers are in ascending order of cell ID.
	Transfers []Transfer
}

// Transfer is a cell that changed owner. An ID of 0 stands for nobody.
type Transfer struct {
	CellID        grid.CellID
	FormerOwnerID db.ID
	NewOwnerID    db.ID
}

// Rescore updates the territory in the transaction of ctx. The caller holds the locks of the users and packs whose
// scores change, and has stored each ride's new state and visits. A ride is hidden, made ineligible and rescored
// before it is deleted.
//
// If a weekly total changes, the transaction holds the ownership lock from then on, and every other import waits. So the
// caller should commit promptly, and must not lock another user or pack.
func (s *Service) Rescore(ctx context.Context, changes []RideChange) (Effect, error) {
	exploration := diffRides(changes, func(ride *db.Ride) bool { return !ride.IsHidden })
	ownership := diffRides(changes, func(ride *db.Ride) bool { return ride.IsOwnershipEligible })
	if len(exploration) == 0 && len(ownership) == 0 {
		return Effect{}, nil
	}

	newCellCount, err := s.updateExploredCells(ctx, exploration)
	if err != nil {
		return Effect{}, fmt.Errorf("update explored cells: %w", err)
	}
	touchedCellIDs, err := s.updateTotals(ctx, ownership)
	if err != nil {
		return Effect{}, fmt.Errorf("update cell totals: %w", err)
	}
	transfers, err := s.updateOwners(ctx, touchedCellIDs)
	if err != nil {
		return Effect{}, fmt.Errorf("update cell owners: %w", err)
	}

	s.Events.PublishTerritoryChange(ctx, describeChange(touchedCellIDs, transfers, exploration, ownership))
	return Effect{NewCellCount: newCellCount, Transfers: transfers[db.ScopeIndividual]}, nil
}
