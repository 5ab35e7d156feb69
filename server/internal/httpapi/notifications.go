package httpapi

import (
	"context"

	"spokeland/internal/httpapi/api"
	"spokeland/internal/notification"
)

func (h *handler) RegisterInstallation(ctx context.Context, request api.RegisterInstallationRequestObject) (api.RegisterInstallationResponseObject, error) {
	return api.RegisterInstallation204Response{}, h.Notifications.Sender.Register(ctx, getViewer(ctx).ID, request.Body.Token)
}

func (h *handler) ListNotifications(ctx context.Context, _ api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	notifications, err := h.Notifications.List(ctx, getViewer(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListNotifications200JSONResponse(mapSlice(notifications, convertNotification)), nil
}

func (h *handler) AcknowledgeNotifications(ctx context.Context, request api.AcknowledgeNotificationsRequestObject) (api.AcknowledgeNotificationsResponseObject, error) {
	return api.AcknowledgeNotifications204Response{}, h.Notifications.Acknowledge(ctx, getViewer(ctx).ID, request.Params.ThroughID)
}

func convertNotification(stored notification.Notification) api.Notification {
	return api.Notification{ID: stored.ID, Title: stored.Title, Body: stored.Body, CellID: stored.CellID, CreatedAt: stored.CreatedAt}
}
