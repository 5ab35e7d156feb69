package main

import (
	"encoding/json"
	"html/template"
	"net/http"
	"slices"
	"time"

	"spokeland/dev/fake"
	"spokeland/internal/activity"
	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/httpapi"
	"spokeland/internal/source"
	"spokeland/internal/user"
)

var consentPage = template.Must(template.New("consent").Parse(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Connect Spokeland</title>
<style>
  html { color-scheme: light dark; font: 17px/1.4 system-ui }
  body { max-width: 22rem; margin: 20vh auto 0; padding: 0 1.5rem }
  span { text-transform: capitalize }
  a { display: block; margin-top: .75rem; padding: .85rem; border: 1px solid #64748b; border-radius: .75rem;
      color: inherit; font-weight: 600; text-align: center; text-decoration: none }
  a:first-of-type { border-color: #15803d; background: #15803d; color: white }
</style>
<h1>Let Spokeland read your rides?</h1>
<p>This development page stands in for <span>{{.Source}}</span>.</p>
<a href="/sources/{{.Source}}/callback?code=fake-code&amp;state={{.State}}">Allow</a>
<a href="/sources/{{.Source}}/callback?error=access_denied&amp;state={{.State}}">Deny</a>
</html>
`))

type queuedRide struct {
	StartedAt   time.Time     `json:"startedAt"`
	CellIDs     []grid.CellID `json:"cellIds"`
	RingCellIDs []grid.CellID `json:"ringCellIds"`
}

// addSourceRoutes adds the routes that control the fake platforms.
func (s *devServer) addSourceRoutes(mux *http.ServeMux) {
	mux.HandleFunc("GET /dev/sources/{source}/consent", func(w http.ResponseWriter, r *http.Request) {
		// A failed write means that the client has disconnected.
		_ = consentPage.Execute(w, map[string]string{"Source": r.PathValue("source"), "State": r.URL.Query().Get("state")})
	})
	mux.HandleFunc("POST /dev/sources/{source}/rides", s.requireSourceAccount(s.queueRide))
	mux.HandleFunc("POST /dev/sources/{source}/revoke", s.requireSourceAccount(s.revokeAccess))
}

func (s *devServer) requireSourceAccount(next func(http.ResponseWriter, *http.Request, user.User, db.Source)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		name := db.Source(r.PathValue("source"))
		if !slices.ContainsFunc(s.Sources.Platforms, func(platform source.Platform) bool { return platform.Source == name }) {
			http.Error(w, "expected the source garmin, strava or wahoo", http.StatusNotFound)
			return
		}
		session, err := s.Auth.Authenticate(r.Context(), httpapi.ReadBearerToken(r))
		if err != nil {
			http.Error(w, err.Error(), http.StatusUnauthorized)
			return
		}
		next(w, r, session.User, name)
	}
}

func (s *devServer) revokeAccess(w http.ResponseWriter, _ *http.Request, viewer user.User, name db.Source) {
	s.fakeSources.Revoke(viewer.ID, name)
	w.WriteHeader(http.StatusNoContent)
}

func (s *devServer) queueRide(w http.ResponseWriter, r *http.Request, viewer user.User, name db.Source) {
	var body struct {
		Fixture fake.Fixture `json:"fixture"`
	}
	if err := json.NewDecoder(r.Body).Decode(&body); err != nil {
		http.Error(w, `expected a body such as {"fixture": "five_cells"}`, http.StatusBadRequest)
		return
	}
	queued, err := s.fakeSources.QueueRide(viewer, name, body.Fixture, s.clock.Now())
	if err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	response := queuedRide{StartedAt: queued.StartedAt, RingCellIDs: []grid.CellID{}}
	for _, visit := range activity.Evaluate(queued, queued.StartedAt).Visits {
		if visit.ViaRing {
			response.RingCellIDs = append(response.RingCellIDs, visit.CellID)
		} else {
			response.CellIDs = append(response.CellIDs, visit.CellID)
		}
	}
	writeJSON(w, response)
}
