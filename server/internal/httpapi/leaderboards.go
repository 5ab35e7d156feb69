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

func convertLeaderboardRow(row leaderboard.Row) api.LeaderboardRow {
	return api.LeaderboardRow{ID: row.OwnerID, Rank: row.Rank, Name: row.Name, Color: row.Color, CellCount: row.CellCount}
}

func convertPinnedRow(row leaderboard.PinnedRow) api.PinnedRow {
	result := api.PinnedRow{
		ID: row.OwnerID, Rank: omitZero(row.Rank), Name: row.Name, Color: row.Color, CellCount: row.CellCount,
	}
	if rival := row.NextRival; rival != nil {
		result.NextRival = &api.Rival{Name: rival.Name, CellCount: rival.CellCount}
	}
	return result
}
