package httpapi

import (
	"context"

	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/leaderboard"
)

func (h *handler) GetLeaderboard(ctx context.Context, request api.GetLeaderboardRequestObject) (api.GetLeaderboardResponseObject, error) {
	params := request.Params
	filter := leaderboard.Filter{Scope: db.Scope(params.Kind), IsAllTime: params.Period == api.LeaderboardPeriodAll}
	result, err := h.Leaderboards.Get(ctx, getViewer(ctx), filter, buildPageRequest(params.Cursor, params.Limit))
	if err != nil {
		return nil, err
	}
	return api.GetLeaderboard200JSONResponse{
		WeekKey:    result.Week.Key,
		ResetsAt:   result.Week.EndsAt,
		Items:      mapSlice(result.Items, convertLeaderboardRow),
		PinnedRows: mapSlice(result.PinnedRows, convertPinnedRow),
		NextCursor: omitZero(result.NextCursor),
	}, nil
}

func convertLeaderboardRow(source leaderboard.Row) api.LeaderboardRow {
	return api.LeaderboardRow{ID: source.OwnerID, Rank: source.Rank, Name: source.Name, Color: source.Color, CellCount: source.CellCount}
}

func convertPinnedRow(source leaderboard.PinnedRow) api.PinnedRow {
	result := api.PinnedRow{
		ID: source.OwnerID, Rank: omitZero(source.Rank), Name: source.Name, Color: source.Color, CellCount: source.CellCount,
	}
	if rival := source.NextRival; rival != nil {
		result.NextRival = &api.Rival{Name: rival.Name, CellCount: rival.CellCount}
	}
	return result
}
