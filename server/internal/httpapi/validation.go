package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"net/url"

	"github.com/getkin/kin-openapi/openapi3filter"
	validator "github.com/oapi-codegen/nethttp-middleware"

	"spokeland/internal/httpapi/api"
)

// newSchemaValidator returns the middleware that checks a request against openapi.yaml. It also fills in the default of
// each absent parameter, so handlers may dereference those.
func newSchemaValidator() (middleware, error) {
	specification, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	validateRequest := validator.OapiRequestValidatorWithOptions(specification, &validator.Options{
		Options: openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
		ErrorHandlerWithOpts: func(_ context.Context, err error, w http.ResponseWriter, r *http.Request, _ validator.ErrorHandlerOpts) {
			writeRequestError(w, r, err)
		},
	})
	return func(next http.Handler) http.Handler {
		return rejectMalformedQuery(convertHeadToGet(validateRequest(next)))
	}, nil
}

// rejectMalformedQuery precedes url.URL.Query, which would silently drop a malformed parameter.
func rejectMalformedQuery(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if _, err := url.ParseQuery(r.URL.RawQuery); err != nil {
			writeRequestError(w, r, fmt.Errorf("parse query string: %w", err))
			return
		}
		next.ServeHTTP(w, r)
	})
}

// convertHeadToGet lets the validator find the operation of a HEAD request. The server still omits the body.
func convertHeadToGet(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.Method == http.MethodHead {
			r = r.Clone(r.Context())
			r.Method = http.MethodGet
		}
		next.ServeHTTP(w, r)
	})
}
