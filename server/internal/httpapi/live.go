package httpapi

import (
	"net/http"

	"github.com/gorilla/websocket"

	"spokeland/internal/apperror"
)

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
