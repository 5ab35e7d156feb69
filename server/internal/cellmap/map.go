package cellmap

import (
	"context"
	"fmt"
	"slices"

	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/week"
)

// Map holds the cells of one view. Its lists are sorted, so an unchanged map has an unchanged entity tag.
type Map struct {
	Week week.Week
	// VisitedCellIDs are the cells that the view's owner crossed or enclosed.
	VisitedCellIDs []grid.CellID
	// EnclosedCellIDs are the explored cells that were never crossed.
	EnclosedCellIDs []grid.CellID
	Owners          []Owner
}

// Owner is a user or a pack with the cells that it owns. All hidden users form one Owner.
type Owner struct {
	Identity
	CellIDs []grid.CellID
}

// GetExploredMap returns every cell that the view's owner has explored.
func (s *Service) GetExploredMap(ctx context.Context, view View, area Area) (Map, error) {
	explored, err := s.Database.ListExploredCellIDs(ctx, db.ListExploredCellIDsParams{Scope: view.scope, OwnerID: view.ownerID})
	if err != nil {
		return Map{}, fmt.Errorf("list explored cells: %w", err)
	}
	return Map{
		Week:            view.week,
		VisitedCellIDs:  area.clipOwnCells(explored.CellIds),
		EnclosedCellIDs: area.clipOwnCells(explored.EnclosedCellIds),
	}, nil
}

// GetCurrentMap returns this week's contest: between users in the whole area, or between packs where the pack rode.
func (s *Service) GetCurrentMap(ctx context.Context, view View, area Area) (Map, error) {
	cellIDs, err := s.Database.ListContestedCellIDs(ctx, db.ListContestedCellIDsParams{
		Scope: view.scope, OwnerID: view.ownerID, WeekKey: view.week.Key,
	})
	if err != nil {
		return Map{}, fmt.Errorf("list visited cells: %w", err)
	}
	return s.buildWeekMap(ctx, view, area, area.clipOwnCells(cellIDs))
}

// GetWeekMap returns the map of any week. Of a week other than the current one, a view sees only its own cells.
func (s *Service) GetWeekMap(ctx context.Context, view View, area Area, key week.Key) (Map, error) {
	if key == view.week.Key {
		return s.GetCurrentMap(ctx, view, area)
	}
	cellIDs, err := s.Database.ListWeekCellIDs(ctx, db.ListWeekCellIDsParams{Scope: view.scope, OwnerID: view.ownerID, WeekKey: key})
	if err != nil {
		return Map{}, fmt.Errorf("list visited cells of week %s: %w", key, err)
	}
	view.week = key.In(view.viewer.GetLocation())
	weekMap, err := s.buildWeekMap(ctx, view, Area{}, area.clipOwnCells(cellIDs))
	weekMap.Owners = slices.DeleteFunc(weekMap.Owners, func(owner Owner) bool { return owner.ID != view.ownerID })
	return weekMap, err
}

func (s *Service) buildWeekMap(ctx context.Context, view View, area Area, visitedCellIDs []grid.CellID) (Map, error) {
	var owners []Owner
	var err error
	if view.scope == db.ScopePack {
		owners, err = s.listOwningPacks(ctx, view, visitedCellIDs)
	} else {
		owners, err = s.listOwningUsers(ctx, view, area, visitedCellIDs)
	}
	if err != nil {
		return Map{}, fmt.Errorf("list cell owners of week %s: %w", view.week.Key, err)
	}
	for _, owner := range owners {
		slices.Sort(owner.CellIDs)
	}
	return Map{Week: view.week, VisitedCellIDs: visitedCellIDs, Owners: owners}, nil
}

func (s *Service) listOwningPacks(ctx context.Context, view View, visitedCellIDs []grid.CellID) ([]Owner, error) {
	rows, err := s.Database.ListOwningPacks(ctx, db.ListOwningPacksParams{WeekKey: view.week.Key, CellIds: visitedCellIDs})
	owners := make([]Owner, len(rows))
	for index, row := range rows {
		owners[index] = Owner{Identity{row.ID, row.Name, row.Color}, row.CellIds}
	}
	return owners, err
}

// listOwningUsers shows a hidden user's cell only where the viewer rode too. Elsewhere such cells would trace the routes
// of a town's only private user.
func (s *Service) listOwningUsers(ctx context.Context, view View, area Area, visitedCellIDs []grid.CellID) ([]Owner, error) {
	firstIDs, lastIDs := area.listRangesWith(visitedCellIDs)
	rows, err := s.Database.ListUserOwnedCells(ctx, db.ListUserOwnedCellsParams{
		ViewerID: view.viewer.ID, WeekKey: view.week.Key, FirstCellIds: firstIDs, LastCellIds: lastIDs,
	})
	if err != nil {
		return nil, err
	}
	owners := make([]Owner, 0, len(rows))
	var hiddenCellIDs []grid.CellID
	for _, row := range rows {
		switch last := len(owners) - 1; {
		case !row.IsVisible:
			hiddenCellIDs = append(hiddenCellIDs, row.CellID)
		case last >= 0 && owners[last].ID == row.ID:
			owners[last].CellIDs = append(owners[last].CellIDs, row.CellID)
		default:
			owners = append(owners, Owner{Identity{row.ID, row.DisplayName, row.Color}, []grid.CellID{row.CellID}})
		}
	}
	hiddenCellIDs = slices.DeleteFunc(hiddenCellIDs, func(cellID grid.CellID) bool { return !containsCell(visitedCellIDs, cellID) })
	if len(hiddenCellIDs) > 0 {
		owners = append(owners, Owner{CellIDs: hiddenCellIDs})
	}
	return owners, nil
}

func containsCell(sortedCellIDs []grid.CellID, cellID grid.CellID) bool {
	_, isFound := slices.BinarySearch(sortedCellIDs, cellID)
	return isFound
}
