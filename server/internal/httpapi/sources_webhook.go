package httpapi

import (
	"encoding/json"
	"net/http"
	"time"

	"spokeland/internal/db"
	"spokeland/internal/source"
)

// webhookTimeout allows for a push of a month's activities with their tracks.
const webhookTimeout = 2 * time.Minute

func (h *handler) addWebhookRoutes(mux *http.ServeMux) {
	mux.HandleFunc("GET /webhooks/{source}/{secret}", h.routeWebhook)
	mux.HandleFunc("POST /webhooks/{source}/{secret}", h.routeWebhook)
}

// routeWebhook checks the secret before it reads any of the body.
func (h *handler) routeWebhook(w http.ResponseWriter, r *http.Request) {
	sourceName := db.Source(r.PathValue("source"))
	webhook, err := h.Sources.FindWebhook(sourceName, r.PathValue("secret"))
	if err != nil {
		w.Header().Set("Connection", "close")
		writeError(w, r, err)
		return
	}
	limitRequest(webhook.MaxBodyBytes, webhookTimeout)(h.receiveEvents(sourceName, webhook)).ServeHTTP(w, r)
}

// receiveEvents answers 200 once every event is stored. After any other status the platform sends the request again.
func (h *handler) receiveEvents(sourceName db.Source, webhook *source.Webhook) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		receivedAt := h.Now()
		response, err := webhook.ReadEvents(r, func(event source.Event) error {
			return h.Sources.HandleEvent(r.Context(), sourceName, event, receivedAt)
		})
		var body []byte
		if err == nil && response != nil {
			body, err = json.Marshal(response)
		}
		if err != nil {
			writeError(w, r, err)
			return
		}
		writeJSONBytes(w, http.StatusOK, body)
	}
}
