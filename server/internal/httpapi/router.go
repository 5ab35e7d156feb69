package httpapi

import (
	"cmp"
	"context"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/klauspost/compress/gzhttp"
)

const (
	defaultMaxBodyBytes = 16 << 10
	defaultTimeout      = 30 * time.Second
)

type accessLevel int

const (
	// profileAccess is the zero value, so a new route is closed until routePolicies opens it.
	profileAccess accessLevel = iota
	sessionAccess
	publicAccess
)

type routePolicy struct {
	access       accessLevel
	maxBodyBytes int64
	timeout      time.Duration
	// isStreamed skips schema validation, which would buffer the whole body.
	isStreamed bool
	// isDeduplicated ignores Idempotency-Key, whose single transaction would stay open for too long.
	// Such a route detects a repeat by itself.
	isDeduplicated bool
	hasEntityTag   bool
}

// routePolicies lists the routes that differ from the default policy.
var routePolicies = map[string]routePolicy{
	"GET /healthz":                   {access: publicAccess},
	"GET /livez":                     {access: publicAccess},
	"GET /cities":                    {access: publicAccess},
	"POST /auth/code":                {access: publicAccess},
	"POST /auth/verify":              {access: publicAccess},
	"GET /sources/{source}/callback": {access: publicAccess},
	"DELETE /auth/session":           {access: sessionAccess},
	"GET /me":                        {access: sessionAccess},
	"PATCH /me":                      {access: sessionAccess},
	"DELETE /me":                     {access: sessionAccess},
	"GET /me/display-name-check":     {access: sessionAccess},
	"PUT /me/installation":           {access: sessionAccess},
	"GET /cells":                     {hasEntityTag: true},
	"PUT /sources/{source}/link":     {timeout: time.Minute, isDeduplicated: true},
	"POST /rides/import":             {maxBodyBytes: 16 << 20, timeout: 5 * time.Minute, isDeduplicated: true},
	"POST /rides/upload":             {maxBodyBytes: 2 << 30, timeout: 2 * time.Hour, isDeduplicated: true, isStreamed: true},
}

type middleware = func(http.Handler) http.Handler

// router wraps each generated route in the middleware of its policy.
type router struct {
	*http.ServeMux
	handler        *handler
	validateSchema middleware
}

func newRouter(h *handler) (*router, error) {
	validateSchema, err := newSchemaValidator()
	if err != nil {
		return nil, err
	}
	return &router{ServeMux: http.NewServeMux(), handler: h, validateSchema: validateSchema}, nil
}

// HandleFunc implements api.ServeMux.
func (r *router) HandleFunc(pattern string, handle func(http.ResponseWriter, *http.Request)) {
	var route http.Handler = http.HandlerFunc(handle)
	for _, wrap := range slices.Backward(r.listMiddleware(pattern)) {
		route = wrap(route)
	}
	r.Handle(pattern, gzhttp.GzipHandler(route))
}

// listMiddleware returns the middleware of a route, outermost first.
func (r *router) listMiddleware(pattern string) []middleware {
	policy := routePolicies[pattern]
	chain := []middleware{limitRequest(cmp.Or(policy.maxBodyBytes, defaultMaxBodyBytes), cmp.Or(policy.timeout, defaultTimeout))}
	if policy.access != publicAccess {
		chain = append(chain, r.handler.requireSession)
	}
	if policy.access == profileAccess {
		chain = append(chain, requireProfile)
	}
	if !policy.isStreamed {
		chain = append(chain, r.validateSchema)
	}
	if policy.hasEntityTag {
		chain = append(chain, addEntityTag)
	}
	if isWrite := !strings.HasPrefix(pattern, http.MethodGet); isWrite && policy.access != publicAccess && !policy.isDeduplicated {
		chain = append(chain, r.handler.applyIdempotencyKey)
	}
	return chain
}

// limitRequest bounds a request's body size and its duration, reading and writing included.
func limitRequest(maxBodyBytes int64, timeout time.Duration) middleware {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			if r.ContentLength > maxBodyBytes {
				writeError(w, r, &http.MaxBytesError{Limit: maxBodyBytes})
				return
			}
			deadline := time.Now().Add(timeout)
			// These fail only on a closed connection, which the next read or write reports.
			_ = http.NewResponseController(w).SetReadDeadline(deadline)
			_ = http.NewResponseController(w).SetWriteDeadline(deadline.Add(defaultTimeout))

			ctx, cancel := context.WithDeadline(r.Context(), deadline)
			defer cancel()
			http.MaxBytesHandler(next, maxBodyBytes).ServeHTTP(w, r.WithContext(ctx))
		})
	}
}
