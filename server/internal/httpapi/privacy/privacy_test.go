// Package privacy_test calls every operation of openapi.yaml in each role, and searches the responses for other users' data.
package privacy_test

import (
	"bytes"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"

	"spokeland/internal/apitest"
	"spokeland/internal/httpapi/api"
)

const signOutLine = "DELETE /auth/session"

func loadRouter(t *testing.T) (*openapi3.T, routers.Router) {
	specification, err := api.GetSpec()
	apitest.RequireNoError(t, err)
	router, err := gorillamux.NewRouter(specification)
	apitest.RequireNoError(t, err)
	return specification, router
}

func findOperation(t *testing.T, router routers.Router, request call) *openapi3filter.RequestValidationInput {
	method, path, _ := strings.Cut(request.line, " ")
	httpRequest := httptest.NewRequestWithContext(t.Context(), method, path, nil)
	route, _, err := router.FindRoute(httpRequest)
	apitest.RequireNoError(t, err)
	return &openapi3filter.RequestValidationInput{Request: httpRequest, Route: route}
}

func (s scenario) sendCall(viewerRole role, request call) apitest.Response {
	client := s.viewer
	if viewerRole == signedOut {
		client = s.NewAnonymousClient()
	} else if request.line == signOutLine {
		// A second session keeps the first one valid for the remaining calls.
		client = s.SignIn(client.Email)
	}
	if file, isUpload := request.body.(apitest.File); isUpload {
		return client.UploadFiles(file)
	}
	method, path, _ := strings.Cut(request.line, " ")
	return client.SendJSON(method, path, request.body)
}

func assertStatus(t *testing.T, viewerRole role, request call, response apitest.Response) {
	t.Helper()
	expected := []int{http.StatusBadRequest, http.StatusForbidden, http.StatusNotFound, http.StatusConflict}
	if slices.Contains(request.allowedRoles, viewerRole) {
		expected = []int{http.StatusOK, http.StatusCreated, http.StatusNoContent, http.StatusFound}
	} else if viewerRole == signedOut && request.line != "POST /auth/verify" {
		expected = []int{http.StatusUnauthorized}
	}
	if !slices.Contains(expected, response.StatusCode) {
		t.Errorf("%s: expected a status in %v, actual %d: %s", request.line, expected, response.StatusCode, response.Body)
	}
}

func assertSchema(t *testing.T, operation *openapi3filter.RequestValidationInput, response apitest.Response) {
	t.Helper()
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: operation,
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	if err := openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(response.Body)); err != nil {
		t.Errorf("%s %s: %v", operation.Request.Method, operation.Request.URL, err)
	}
}

// assertNoSecrets lets an error message repeat an ID from the request.
func assertNoSecrets(t *testing.T, secrets []string, request call, response apitest.Response) {
	t.Helper()
	for _, secret := range secrets {
		isEcho := response.StatusCode >= http.StatusBadRequest && strings.Contains(request.line, secret)
		if !isEcho && bytes.Contains(response.Body, []byte(secret)) {
			t.Errorf("%s: the response contains %q: %s", request.line, secret, response.Body)
		}
	}
}

func TestResponsesMatchTheirSchemaAndHoldNoDataOfOthers(t *testing.T) {
	t.Parallel()
	for _, viewerRole := range everyone {
		t.Run(string(viewerRole), func(t *testing.T) {
			t.Parallel()
			_, router := loadRouter(t)
			s := createScenario(t, viewerRole)
			for _, request := range s.listCalls() {
				operation := findOperation(t, router, request)

				response := s.sendCall(viewerRole, request)

				assertStatus(t, viewerRole, request, response)
				assertSchema(t, operation, response)
				assertNoSecrets(t, s.listSecrets(viewerRole, operation.Route.Operation.OperationID), request, response)
			}
		})
	}
}

func TestEveryOperationHasACallThatSucceeds(t *testing.T) {
	t.Parallel()
	specification, router := loadRouter(t)
	isCovered := map[*openapi3.Operation]bool{}
	for _, request := range createScenario(t, member).listCalls() {
		if slices.Contains(request.allowedRoles, member) {
			isCovered[findOperation(t, router, request).Route.Operation] = true
		}
	}

	for path, item := range specification.Paths.Map() {
		for method, operation := range item.Operations() {
			if !isCovered[operation] {
				t.Errorf("listCalls has no successful call of %s %s", method, path)
			}
		}
	}
}
