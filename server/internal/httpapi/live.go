package httpapi

import (
	"net/http"

	"github.com/gorilla/websocket"

	"spokeland/internal/account"
	"spokeland/internal/apperror"
	"spokeland/internal/leaderboard"
	"spokeland/internal/notification"
	"spokeland/internal/pack"
	"spokeland/internal/realtime"
)

// SocialServices are the services behind packs, leaderboards, live events, notifications and account deletion.
type SocialServices struct {
	Events        *realtime.Publisher
	Hub           *realtime.Hub
	Notifications *notification.Service
	Leaderboards  *leaderboard.Service
	Packs         *pack.Service
	Accounts      *account.Service
}

var socketUpgrader = websocket.Upgrader{
	HandshakeTimeout: defaultTimeout,
	// Any origin may connect: a socket authenticates by message, so a page has no cookie to abuse.
	CheckOrigin: func(*http.Request) bool { return true },
	Error: func(w http.ResponseWriter, r *http.Request, _ int, reason error) {
		writeError(w, r, apperror.New(apperror.InvalidRequest, "%v", reason))
	},
}

func (h *handler) addLiveRoute(mux *http.ServeMux) {
	mux.HandleFunc("GET /live", func(w http.ResponseWriter, r *http.Request) {
		// Upgrade responds to a failure itself.
		if connection, err := socketUpgrader.Upgrade(w, r, nil); err == nil {
			h.Hub.ServeSocket(r.Context(), connection)
		}
	})
}
