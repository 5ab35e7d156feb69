package httpapi

import (
	"context"

	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/ride"
)

func (h *handler) ListRides(ctx context.Context, request api.ListRidesRequestObject) (api.ListRidesResponseObject, error) {
	page, err := h.Rides.List(ctx, getViewer(ctx).ID, buildPageRequest(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListRides200JSONResponse{Items: mapSlice(page.Items, convertRide), NextCursor: omitZero(page.NextCursor)}, nil
}

func (h *handler) GetRide(ctx context.Context, request api.GetRideRequestObject) (api.GetRideResponseObject, error) {
	detail, err := h.Rides.GetDetail(ctx, getViewer(ctx).ID, request.RideID)
	if err != nil {
		return nil, err
	}
	return api.GetRide200JSONResponse{
		Ride:             convertRide(detail.Summary),
		Polylines:        detail.Track.Polylines,
		RingAreasKm2:     detail.Track.RingAreasKm2,
		OversizedAreaKm2: omitZero(detail.Track.OversizedAreaKm2),
		ClosingDistanceM: omitZero(detail.Track.ClosingDistanceM),
		Visits: mapSlice(detail.Visits, func(visit db.CellVisit) api.CellVisit {
			return api.CellVisit{CellID: visit.CellID, TraversalCount: visit.TraversalCount, ViaRing: visit.ViaRing}
		}),
	}, nil
}

func (h *handler) UpdateRide(ctx context.Context, request api.UpdateRideRequestObject) (api.UpdateRideResponseObject, error) {
	changes := ride.Changes{SetsPack: request.Body.PackID.IsSpecified(), IsHidden: request.Body.Hidden}
	if packID, err := request.Body.PackID.Get(); err == nil {
		changes.PackID = &packID
	}
	summary, err := h.Rides.Update(ctx, getViewer(ctx).ID, request.RideID, changes)
	if err != nil {
		return nil, err
	}
	return api.UpdateRide200JSONResponse(convertRide(summary)), nil
}

func (h *handler) DeleteRide(ctx context.Context, request api.DeleteRideRequestObject) (api.DeleteRideResponseObject, error) {
	return api.DeleteRide204Response{}, h.Rides.Delete(ctx, getViewer(ctx).ID, request.RideID)
}

func convertRide(summary ride.Summary) api.Ride {
	return api.Ride{
		ID:                summary.ID,
		Title:             summary.Title,
		Source:            api.RideSource(summary.Source),
		SourceURL:         omitZero(summary.GetSourceURL()),
		DeviceName:        omitZero(summary.DeviceName),
		StartedAt:         summary.StartedAt,
		EndedAt:           summary.EndedAt,
		DistanceM:         summary.DistanceM,
		WeekKey:           summary.WeekKey,
		WeekEndsAt:        summary.WeekEndsAt,
		PackID:            summary.PackID,
		Hidden:            summary.IsHidden,
		IsPrivateAtSource: summary.IsPrivateAtSource,
		IsLate:            summary.IsLate,
		RingCount:         summary.RingCount,
		NewCellCount:      summary.NewCellCount,
		TakenCellCount:    summary.TakenCellCount,
		CrossedCellIDs:    summary.Preview.CrossedCellIds,
		RingCellIDs:       summary.Preview.RingCellIds,
		PreviewPolylines:  summary.Preview.PreviewPolylines,
	}
}
