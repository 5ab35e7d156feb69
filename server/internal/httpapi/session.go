package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"spokeland/internal/apperror"
	"spokeland/internal/auth"
	"spokeland/internal/ratelimit"
	"spokeland/internal/user"
)

var requestsPerUser = ratelimit.Limit{Name: "requests", MaxCount: 1200, Window: time.Minute}

type sessionKey struct{}

// getSession returns the session of a request to a route that is not public.
func getSession(ctx context.Context) auth.Session {
	return ctx.Value(sessionKey{}).(auth.Session)
}

// getViewer returns the signed-in user. Unless the route has sessionAccess, the user has a home city.
func getViewer(ctx context.Context) user.User {
	return getSession(ctx).User
}

// ReadBearerToken returns the token of the Authorization header, or "" if the header has another scheme.
func ReadBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return strings.TrimSpace(token)
}

func (h *handler) requireSession(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx := r.Context()
		session, err := h.Auth.Authenticate(ctx, ReadBearerToken(r))
		if err == nil {
			err = h.RateLimiter.Consume(ctx, requestsPerUser, session.User.ID.String())
		}
		if err != nil {
			writeError(w, r, err)
			return
		}
		// The phone's HTTP cache outlives a sign-out.
		w.Header().Set("Cache-Control", "no-store")
		next.ServeHTTP(w, r.WithContext(context.WithValue(ctx, sessionKey{}, session)))
	})
}

func requireProfile(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if !getViewer(r.Context()).HasProfile() {
			writeError(w, r, apperror.New(apperror.OnboardingRequired, "set displayName, color and homeCityId with PATCH /me first"))
			return
		}
		next.ServeHTTP(w, r)
	})
}
