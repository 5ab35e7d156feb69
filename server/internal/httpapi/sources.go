package httpapi

import (
	"context"
	"net/url"

	"spokeland/internal/activity"
	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/ride"
	"spokeland/internal/source"
)

const appCallbackURL = "spokeland://source-callback"

func (h *handler) ListSourceLinks(ctx context.Context, _ api.ListSourceLinksRequestObject) (api.ListSourceLinksResponseObject, error) {
	states, err := h.Sources.ListLinkStates(ctx, getViewer(ctx).ID)
	return api.ListSourceLinks200JSONResponse(mapSlice(states, convertLinkState)), err
}

func (h *handler) StartAuthorization(ctx context.Context, request api.StartAuthorizationRequestObject) (api.StartAuthorizationResponseObject, error) {
	consentURL, err := h.Sources.StartAuthorization(ctx, getViewer(ctx).ID, db.Source(request.Source))
	return api.StartAuthorization200JSONResponse{URL: consentURL}, err
}

// ForwardAuthorization links nothing: the browser has no session, so it cannot show who began the flow.
func (h *handler) ForwardAuthorization(_ context.Context, request api.ForwardAuthorizationRequestObject) (api.ForwardAuthorizationResponseObject, error) {
	received, query := request.Params, url.Values{}
	for name, value := range map[string]*string{"code": received.Code, "state": received.State, "scope": received.Scope, "error": received.Error} {
		if value != nil {
			query.Set(name, *value)
		}
	}
	headers := api.ForwardAuthorization302ResponseHeaders{Location: appCallbackURL + "?" + query.Encode()}
	return api.ForwardAuthorization302Response{Headers: headers}, nil
}

func (h *handler) LinkSource(ctx context.Context, request api.LinkSourceRequestObject) (api.LinkSourceResponseObject, error) {
	userID, sourceName, body := getViewer(ctx).ID, db.Source(request.Source), request.Body
	grant := source.Grant{Code: getOrZero(body.Code), State: getOrZero(body.State), Scope: getOrZero(body.Scope)}
	if err := h.Sources.Link(ctx, userID, sourceName, grant); err != nil {
		return nil, err
	}
	state, err := h.Sources.GetLinkState(ctx, userID, sourceName)
	return api.LinkSource200JSONResponse(convertLinkState(state)), err
}

func (h *handler) UnlinkSource(ctx context.Context, request api.UnlinkSourceRequestObject) (api.UnlinkSourceResponseObject, error) {
	return api.UnlinkSource204Response{}, h.Sources.Unlink(ctx, getViewer(ctx).ID, db.Source(request.Source), *request.Params.DeleteRides)
}

func (h *handler) ImportRides(ctx context.Context, request api.ImportRidesRequestObject) (api.ImportRidesResponseObject, error) {
	userID, sourceName, activities := getViewer(ctx).ID, db.Source(request.Body.Source), getOrZero(request.Body.Activities)
	var outcomes []ride.Outcome
	var err error
	switch {
	case sourceName == db.SourceHealth:
		outcomes, err = h.Sources.ImportHealthActivities(ctx, userID, mapSlice(activities, convertHealthActivity))
	case len(activities) > 0:
		err = apperror.New(apperror.InvalidRequest, "source %s takes no activities", sourceName).WithField("activities")
	default:
		err = h.Sources.RequestSync(ctx, userID, sourceName)
	}
	if err != nil {
		return nil, err
	}
	state, err := h.Sources.GetLinkState(ctx, userID, sourceName)
	return api.ImportRides200JSONResponse{Link: convertLinkState(state), Results: mapSlice(outcomes, convertOutcome)}, err
}

func convertHealthActivity(workout api.HealthActivity) source.HealthActivity {
	header := activity.Activity{
		ExternalID: workout.ExternalID,
		Title:      getOrZero(workout.Title),
		DeviceName: getOrZero(workout.DeviceName),
		StartedAt:  workout.StartedAt,
	}
	if workout.IsIndoor {
		header.Kind = activity.KindIndoor
	}
	return source.HealthActivity{Activity: header, Polyline: workout.Polyline, OffsetsS: workout.OffsetsS}
}

func convertLinkState(state source.LinkState) api.SourceLink {
	return api.SourceLink{
		Source:        api.LinkableSource(state.Source),
		IsAvailable:   state.IsAvailable,
		Status:        api.SourceLinkStatus(state.Status),
		LastSyncAt:    state.LastSyncAt,
		IsSyncing:     state.IsSyncing,
		RetryAt:       state.RetryAt,
		ImportedCount: state.ImportedCount,
		SkippedCount:  state.SkippedCount,
	}
}
