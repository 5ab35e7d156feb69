package httpapi

import (
	"context"

	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/profile"
)

func (h *handler) GetProfile(ctx context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	result, err := h.Profiles.Get(ctx, getViewer(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetProfile200JSONResponse(convertProfile(result)), nil
}

func (h *handler) UpdateProfile(ctx context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	body := request.Body
	changes := profile.Changes{
		DisplayName:                    body.DisplayName,
		Color:                          body.Color,
		HomeCityID:                     body.HomeCityID,
		Visibility:                     (*db.Visibility)(body.Visibility),
		ClearsDefaultPack:              body.DefaultPackID.IsNull(),
		IsCellTakenNotificationEnabled: body.IsCellTakenNotificationEnabled,
		IsSundayReminderEnabled:        body.IsSundayReminderEnabled,
		LastSeenRideID:                 body.LastSeenRideID,
		LastRecapWeekKey:               body.LastRecapWeekKey,
	}
	if packID, err := body.DefaultPackID.Get(); err == nil {
		changes.DefaultPackID = &packID
	}
	result, err := h.Profiles.Update(ctx, getViewer(ctx).ID, changes)
	if err != nil {
		return nil, err
	}
	return api.UpdateProfile200JSONResponse(convertProfile(result)), nil
}

func (h *handler) CheckDisplayName(ctx context.Context, request api.CheckDisplayNameRequestObject) (api.CheckDisplayNameResponseObject, error) {
	return api.CheckDisplayName204Response{}, h.Profiles.CheckDisplayName(ctx, getViewer(ctx).ID, request.Params.DisplayName)
}

func convertProfile(source profile.Profile) api.Profile {
	result := api.Profile{
		ID:                             source.ID,
		Email:                          source.Email,
		IsOnboarded:                    source.IsOnboarded(),
		DisplayName:                    omitZero(source.DisplayName),
		Color:                          omitZero(source.Color),
		Visibility:                     api.Visibility(source.Visibility),
		DefaultPackID:                  source.DefaultPackID,
		IsCellTakenNotificationEnabled: source.IsCellTakenNotificationEnabled,
		IsSundayReminderEnabled:        source.IsSundayReminderEnabled,
		LastRecapWeekKey:               omitZero(source.LastRecapWeekKey),
		Level:                          source.Level.Number,
		LevelThreshold:                 source.Level.Threshold,
		NextLevelThreshold:             source.Level.NextThreshold,
		WeekKey:                        source.Week.Key,
		ResetsAt:                       source.Week.EndsAt,
		ReminderTimes:                  source.ReminderTimes,
		Stats: api.Stats{
			DistinctCells: source.Stats.ExploredCellCount,
			Rides:         source.Stats.RideCount,
			DistanceM:     source.Stats.DistanceM,
			Rings:         source.Stats.RingCount,
		},
	}
	if source.HomeCity != nil {
		result.HomeCity = new(convertCity(source.HomeCity))
	}
	return result
}
