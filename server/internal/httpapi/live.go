package httpapi

import (
	"net/http"

	"spokeland/internal/notification"
	"spokeland/internal/realtime"
)

// SocialServices are the services behind packs, leaderboards and live events.
type SocialServices struct {
	Events        *realtime.Publisher
	Notifications *notification.Service
}

func (h *handler) addLiveRoute(*http.ServeMux) {}
