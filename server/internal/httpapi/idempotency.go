package httpapi

import (
	"context"
	"net/http"

	"spokeland/internal/idempotency"
)

// applyIdempotencyKey runs a request that has an Idempotency-Key header at most once.
func (h *handler) applyIdempotencyKey(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		key := r.Header.Get("Idempotency-Key")
		if key == "" {
			next.ServeHTTP(w, r)
			return
		}
		request := idempotency.Request{UserID: getViewer(r.Context()).ID, Key: key, Line: r.Method + " " + r.URL.EscapedPath()}
		response, err := h.Idempotency.ExecuteOnce(r.Context(), request, func(ctx context.Context) idempotency.Response {
			buffered := bufferResponse(next, w, r.WithContext(ctx))
			return idempotency.Response{StatusCode: buffered.statusCode, Body: buffered.Bytes()}
		})
		if err != nil {
			writeError(w, r, err)
			return
		}
		writeJSONBytes(w, response.StatusCode, response.Body)
	})
}
