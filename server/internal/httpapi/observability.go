package httpapi

import (
	"context"
	"crypto/rand"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/felixge/httpsnoop"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

type requestInfoKey struct{}

type requestInfo struct {
	logger        *slog.Logger
	clientAddress string
}

func getRequestInfo(ctx context.Context) requestInfo {
	return ctx.Value(requestInfoKey{}).(requestInfo)
}

// observeRequests gives each request an ID, logs it and records its duration. Both name the route's pattern and never
// the URL, which can hold a position or a secret.
func (h *handler) observeRequests(next http.Handler) http.Handler {
	durations := promauto.With(h.Metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "spokeland_http_request_duration_seconds",
		Help: "Duration of HTTP requests by route and status.",
	}, []string{"route", "status"})

	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		requestID := rand.Text()
		w.Header().Set("X-Request-Id", requestID)
		info := requestInfo{logger: h.Logger.With("request_id", requestID), clientAddress: findClientAddress(r, h.ClientAddressHeader)}
		r = r.WithContext(context.WithValue(r.Context(), requestInfoKey{}, info))

		result := httpsnoop.CaptureMetrics(recoverPanic(next), w, r)
		durations.WithLabelValues(r.Pattern, strconv.Itoa(result.Code)).Observe(result.Duration.Seconds())
		info.logger.Info("request", "route", r.Pattern, "status", result.Code, "duration_ms", result.Duration.Milliseconds())
	})
}

func recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}
