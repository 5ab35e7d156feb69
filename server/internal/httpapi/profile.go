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

func convertProfile(account profile.Profile) api.Profile {
	result := api.Profile{
		ID:                             account.ID,
		Email:                          account.Email,
		IsOnboarded:                    account.IsOnboarded(),
		DisplayName:                    omitZero(account.DisplayName),
		Color:                          omitZero(account.Color),
		Visibility:                     api.Visibility(account.Visibility),
		DefaultPackID:                  account.DefaultPackID,
		IsCellTakenNotificationEnabled: account.IsCellTakenNotificationEnabled,
		IsSundayReminderEnabled:        account.IsSundayReminderEnabled,
		LastRecapWeekKey:               omitZero(account.LastRecapWeekKey),
		Level:                          account.Level.Number,
		LevelThreshold:                 account.Level.Threshold,
		NextLevelThreshold:             account.Level.NextThreshold,
		WeekKey:                        account.Week.Key,
		ResetsAt:                       account.Week.EndsAt,
		ReminderTimes:                  account.ReminderTimes,
		Stats: api.Stats{
			DistinctCells: account.Stats.ExploredCellCount,
			Rides:         account.Stats.RideCount,
			DistanceM:     account.Stats.DistanceM,
			Rings:         account.Stats.RingCount,
		},
	}
	if account.HomeCity != nil {
		result.HomeCity = new(convertCity(account.HomeCity))
	}
	return result
}
