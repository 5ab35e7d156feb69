package httpapi

import (
	"context"

	"spokeland/internal/apperror"
	"spokeland/internal/cellmap"
	"spokeland/internal/city"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/week"
)

const (
	ownScope = "me"
	allWeeks = "all"
)

func (h *handler) GetCellMap(ctx context.Context, request api.GetCellMapRequestObject) (api.GetCellMapResponseObject, error) {
	area, err := selectArea(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	view, err := h.selectView(ctx, *request.Params.Scope)
	if err != nil {
		return nil, err
	}
	cellMap, err := h.loadCellMap(ctx, view, area, getOrZero(request.Params.Week))
	if err != nil {
		return nil, err
	}
	return api.GetCellMap200JSONResponse{
		WeekKey:         cellMap.Week.Key,
		ResetsAt:        cellMap.Week.EndsAt,
		VisitedCellIDs:  convertCellIDs(cellMap.VisitedCellIDs),
		EnclosedCellIDs: convertCellIDs(cellMap.EnclosedCellIDs),
		Owners:          mapSlice(cellMap.Owners, convertCellOwner),
	}, nil
}

func (h *handler) GetCellRanking(ctx context.Context, request api.GetCellRankingRequestObject) (api.GetCellRankingResponseObject, error) {
	view, err := h.selectView(ctx, *request.Params.Scope)
	if err != nil {
		return nil, err
	}
	ranking, err := h.CellMaps.GetRanking(ctx, view, request.CellID)
	if err != nil {
		return nil, err
	}
	response := api.GetCellRanking200JSONResponse{
		CellID:                 request.CellID,
		WeekKey:                ranking.Week.Key,
		ResetsAt:               ranking.Week.EndsAt,
		TopEntries:             mapSlice(ranking.TopEntries, convertCellEntry),
		ViewerTraversalCount:   ranking.OwnTraversalCount,
		RequiredTraversalCount: ranking.RequiredTraversalCount,
	}
	if len(response.TopEntries) > 0 {
		response.Owner = &response.TopEntries[0]
	}
	return response, nil
}

func (h *handler) selectView(ctx context.Context, scope string) (cellmap.View, error) {
	if scope == ownScope {
		return h.CellMaps.SelectView(ctx, getViewer(ctx), nil)
	}
	packID, err := db.ParseID(scope)
	if err != nil {
		return cellmap.View{}, apperror.New(apperror.InvalidRequest, "%v", err).WithField("scope")
	}
	return h.CellMaps.SelectView(ctx, getViewer(ctx), &packID)
}

func selectArea(ctx context.Context, params api.GetCellMapParams) (cellmap.Area, error) {
	if box := getOrZero(params.Bbox); len(box) == 4 {
		return cellmap.NewBoxArea(box[0], box[1], box[2], box[3])
	}
	if params.City == nil {
		return cellmap.NewCityArea(getViewer(ctx).HomeCity), nil
	}
	center, ok := city.Find(*params.City)
	if !ok {
		return cellmap.Area{}, apperror.New(apperror.InvalidRequest, "no city has ID %d", *params.City).WithField("city")
	}
	return cellmap.NewCityArea(center), nil
}

func (h *handler) loadCellMap(ctx context.Context, view cellmap.View, area cellmap.Area, weekParameter string) (cellmap.Map, error) {
	switch weekParameter {
	case "":
		return h.CellMaps.GetCurrentMap(ctx, view, area)
	case allWeeks:
		return h.CellMaps.GetExploredMap(ctx, view, area)
	}
	key, err := week.ParseKey(weekParameter)
	if err != nil {
		return cellmap.Map{}, apperror.New(apperror.InvalidRequest, "%v", err).WithField("week")
	}
	return h.CellMaps.GetWeekMap(ctx, view, area, key)
}

func convertCellOwner(owner cellmap.Owner) api.CellOwner {
	return api.CellOwner{
		ID:           omitZero(owner.ID),
		DisplayName:  omitZero(owner.Name),
		Color:        omitZero(owner.Color),
		IsAnonymized: owner.IsAnonymized(),
		CellIDs:      owner.CellIDs,
	}
}

func convertCellEntry(entry cellmap.Entry) api.CellEntry {
	return api.CellEntry{
		ID:             omitZero(entry.ID),
		DisplayName:    omitZero(entry.Name),
		Color:          omitZero(entry.Color),
		IsAnonymized:   entry.IsAnonymized(),
		TraversalCount: entry.TraversalCount,
	}
}
