package httpapi

import (
	"context"

	"spokeland/internal/activity"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/ride"
)

func (h *handler) GetUnseenRides(ctx context.Context, _ api.GetUnseenRidesRequestObject) (api.GetUnseenRidesResponseObject, error) {
	unseen, err := h.Rides.GetUnseen(ctx, getViewer(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetUnseenRides200JSONResponse{
		LastRideID:     omitZero(unseen.LastRideID),
		RideCount:      unseen.RideCount,
		DistanceM:      int(unseen.DistanceM),
		NewCellCount:   unseen.NewCellCount,
		TakenCellCount: unseen.TakenCellCount,
		RingCellCount:  unseen.RingCellCount,
		ReachedLevel:   omitZero(unseen.ReachedLevel),
		LatestRides:    mapSlice(unseen.LatestRides, convertRide),
	}, nil
}

func (h *handler) ListWeeks(ctx context.Context, request api.ListWeeksRequestObject) (api.ListWeeksResponseObject, error) {
	page, err := h.Rides.ListWeeks(ctx, getViewer(ctx), buildPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListWeeks200JSONResponse{Items: mapSlice(page.Items, convertWeekSummary), NextCursor: omitZero(page.NextCursor)}, nil
}

func (h *handler) ListSkippedActivities(ctx context.Context, request api.ListSkippedActivitiesRequestObject) (api.ListSkippedActivitiesResponseObject, error) {
	page, err := h.Rides.ListSkipped(ctx, getViewer(ctx).ID, buildPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListSkippedActivities200JSONResponse{Items: mapSlice(page.Items, convertSkippedActivity), NextCursor: omitZero(page.NextCursor)}, nil
}

func (h *handler) GetExplorerStats(ctx context.Context, _ api.GetExplorerStatsRequestObject) (api.GetExplorerStatsResponseObject, error) {
	stats, err := h.CellMaps.GetExplorerStats(ctx, getViewer(ctx).ID)
	if err != nil {
		return nil, err
	}
	return api.GetExplorerStats200JSONResponse{
		MaxSquareSide:            stats.MaxSquareSide,
		MaxSquareSouthWestCellID: omitZero(stats.MaxSquareSouthWestID),
		MaxClusterCellIDs:        convertCellIDs(stats.MaxClusterCellIDs),
	}, nil
}

func convertWeekSummary(summary ride.WeekSummary) api.WeekSummary {
	return api.WeekSummary{
		WeekKey:        summary.WeekKey,
		OwnedCellCount: summary.OwnedCellCount,
		RideCount:      summary.RideCount,
		DistanceM:      int(summary.DistanceM),
		RingCount:      summary.RingCount,
	}
}

func convertSkippedActivity(skipped db.SkippedActivity) api.SkippedActivity {
	return api.SkippedActivity{
		ID:        skipped.ID,
		Source:    api.RideSource(skipped.Source),
		Result:    activity.Result(skipped.Result),
		Title:     omitZero(skipped.Title),
		StartedAt: skipped.StartedAt,
		SkippedAt: skipped.SkippedAt,
	}
}
