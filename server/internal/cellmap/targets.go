package cellmap

import (
	"context"
	"fmt"

	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/week"
)

const maxTargetTraversalCount = 2

// Targets are the cells in which at most two traversals decide this week's contest.
type Targets struct {
	Week week.Week
	// WithinReachCellIDs are those that the view's owner rode and can win.
	WithinReachCellIDs []grid.CellID
	// AtRiskCellIDs are those that it owns, and that a rival who rode there can win.
	AtRiskCellIDs []grid.CellID
}

// GetTargets returns the targets of a view, in ascending order.
func (s *Service) GetTargets(ctx context.Context, view View) (Targets, error) {
	rows, err := s.Database.ListCellMargins(ctx, db.ListCellMarginsParams{Scope: view.scope, OwnerID: view.ownerID, WeekKey: view.week.Key})
	if err != nil {
		return Targets{}, fmt.Errorf("list cell margins: %w", err)
	}
	targets := Targets{Week: view.week}
	for _, row := range rows {
		switch {
		case row.IsOwned && countRequiredTraversals(row.Margin) <= maxTargetTraversalCount:
			targets.AtRiskCellIDs = append(targets.AtRiskCellIDs, row.CellID)
		case !row.IsOwned && countRequiredTraversals(-row.Margin) <= maxTargetTraversalCount:
			targets.WithinReachCellIDs = append(targets.WithinReachCellIDs, row.CellID)
		}
	}
	return targets, nil
}
