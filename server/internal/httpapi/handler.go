// Package httpapi serves the API of openapi.yaml. A handler converts a request, calls a service and converts the
// result; it returns failures as errors, which errors.go maps to responses.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"spokeland/internal/account"
	"spokeland/internal/apperror"
	"spokeland/internal/archive"
	"spokeland/internal/auth"
	"spokeland/internal/cellmap"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/idempotency"
	"spokeland/internal/leaderboard"
	"spokeland/internal/notification"
	"spokeland/internal/pack"
	"spokeland/internal/profile"
	"spokeland/internal/ratelimit"
	"spokeland/internal/realtime"
	"spokeland/internal/ride"
	"spokeland/internal/source"
)

// Services are the services that handlers call.
type Services struct {
	Auth          *auth.Service
	Profiles      *profile.Service
	RateLimiter   *ratelimit.Limiter
	Idempotency   *idempotency.Store
	Accounts      *account.Service
	Rides         *ride.Service
	Archives      *archive.Service
	Sources       *source.Service
	CellMaps      *cellmap.Service
	Leaderboards  *leaderboard.Service
	Packs         *pack.Service
	Notifications *notification.Service
	Events        *realtime.Publisher
	Hub           *realtime.Hub
}

// Options holds what the HTTP layer needs besides the services.
type Options struct {
	Database *db.Database
	Now      func() time.Time
	Logger   *slog.Logger
	Metrics  prometheus.Registerer
	// ClientAddressHeader names the header in which a trusted proxy passes the client's address. Empty means no proxy.
	ClientAddressHeader string
}

// handler implements api.StrictServerInterface.
type handler struct {
	Services
	Options
}

// NewHandler returns the handler of every route.
func NewHandler(services Services, options Options) (http.Handler, error) {
	h := &handler{Services: services, Options: options}
	routes, err := newRouter(h)
	if err != nil {
		return nil, fmt.Errorf("create router: %w", err)
	}

	operations := api.NewStrictHandlerWithOptions(h, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeRequestError,
		ResponseErrorHandlerFunc: writeError,
	})
	api.HandlerWithOptions(operations, api.StdHTTPServerOptions{BaseRouter: routes, ErrorHandlerFunc: writeRequestError})
	h.addLiveRoute(routes.ServeMux)
	h.addWebhookRoutes(routes.ServeMux)
	routes.ServeMux.HandleFunc("/", func(w http.ResponseWriter, r *http.Request) {
		writeError(w, r, apperror.New(apperror.NotFound, "no route matches %s %s", r.Method, r.URL.Path))
	})
	return h.observeRequests(routes), nil
}
