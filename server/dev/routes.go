package main

import (
	"encoding/json"
	"net/http"
	"time"

	"github.com/rs/cors"

	"spokeland/dev/seed"
)

// maxClockOffset keeps the clock's offset within the range of time.Duration.
const maxClockOffset = 200 * 365 * 24 * time.Hour

type clockState struct {
	Now time.Time `json:"now"`
}

// addDevRoutes puts the /dev routes in front of product, and allows the browser preview's cross-origin requests.
func (s *devServer) addDevRoutes(product http.Handler) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", product)
	mux.HandleFunc("GET /dev/mail", func(w http.ResponseWriter, r *http.Request) {
		writeJSON(w, s.mailer.ListMessages(r.URL.Query().Get("to")))
	})
	mux.HandleFunc("GET /dev/users", listDemoUsers)
	mux.HandleFunc("GET /dev/clock", s.getClock)
	mux.HandleFunc("PUT /dev/clock", s.setClock)
	mux.HandleFunc("DELETE /dev/clock", func(w http.ResponseWriter, r *http.Request) {
		s.clock.Set(time.Now())
		s.getClock(w, r)
	})
	mux.HandleFunc("GET /dev/notifications", func(w http.ResponseWriter, _ *http.Request) {
		writeJSON(w, s.pushSender.ListNotifications())
	})
	s.addSourceRoutes(mux)
	return cors.AllowAll().Handler(mux)
}

func listDemoUsers(w http.ResponseWriter, _ *http.Request) {
	var users []map[string]any
	for _, demo := range seed.Users {
		users = append(users, map[string]any{
			"email": demo.GetEmail(), "displayName": demo.DisplayName, "color": demo.Color, "visibility": demo.Visibility,
		})
	}
	writeJSON(w, users)
}

func (s *devServer) getClock(w http.ResponseWriter, _ *http.Request) {
	writeJSON(w, clockState{Now: s.clock.Now()})
}

func (s *devServer) setClock(w http.ResponseWriter, r *http.Request) {
	var state clockState
	if err := json.NewDecoder(r.Body).Decode(&state); err != nil || time.Until(state.Now).Abs() > maxClockOffset {
		http.Error(w, `expected a body such as {"now": "2025-05-12T00:00:00+02:00"}, within 200 years of today`, http.StatusBadRequest)
		return
	}
	s.clock.Set(state.Now)
	s.getClock(w, r)
}

func writeJSON(w http.ResponseWriter, value any) {
	w.Header().Set("Content-Type", "application/json")
	// A failed write means that the client has disconnected.
	_ = json.NewEncoder(w).Encode(value)
}
