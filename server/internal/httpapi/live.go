package httpapi

import "net/http"

// SocialServices are the services behind packs, leaderboards and live events.
type SocialServices struct{}

func (h *handler) addLiveRoute(*http.ServeMux) {}
