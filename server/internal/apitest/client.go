package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
)

// Client sends requests as one user, or without a session.
type Client struct {
	ID    db.ID
	Email string
	Token string

	server *Server
	header http.Header
}

// Response is a response whose body has been read.
type Response struct {
	StatusCode int
	Header     http.Header
	Body       []byte

	t testing.TB
}

// NewAnonymousClient returns a client without a session.
func (s *Server) NewAnonymousClient() Client {
	return Client{server: s, header: http.Header{}}
}

// WithHeader returns a copy that sends one more header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// WithServer returns a copy that calls another instance.
func (c Client) WithServer(server *Server) Client {
	c.server = server
	return c
}

// Get sends a GET request.
func (c Client) Get(path string) Response { return c.SendJSON(http.MethodGet, path, nil) }

// Post sends a POST request with a JSON body, unless body is nil.
func (c Client) Post(path string, body any) Response { return c.SendJSON(http.MethodPost, path, body) }

// Put sends a PUT request with a JSON body, unless body is nil.
func (c Client) Put(path string, body any) Response { return c.SendJSON(http.MethodPut, path, body) }

// Patch sends a PATCH request with a JSON body.
func (c Client) Patch(path string, body any) Response {
	return c.SendJSON(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c Client) Delete(path string) Response { return c.SendJSON(http.MethodDelete, path, nil) }

// SendJSON sends a request with a JSON body, unless body is nil.
func (c Client) SendJSON(method, path string, body any) Response {
	if body == nil {
		return c.Send(method, path, nil)
	}
	encoded, err := json.Marshal(body)
	RequireNoError(c.server.t, err)
	return c.WithHeader("Content-Type", "application/json").Send(method, path, bytes.NewReader(encoded))
}

// Send sends a request with any body.
func (c Client) Send(method, path string, body io.Reader) Response {
	t := c.server.t
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, body)
	RequireNoError(t, err)
	request.Header = c.header.Clone()
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := c.server.httpClient.Do(request)
	RequireNoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	RequireNoError(t, err)
	return Response{StatusCode: response.StatusCode, Header: response.Header, Body: content, t: t}
}

// Decode returns the body of a response that must be successful.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var value T
	RequireNoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

// RequireSuccess ends the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	if r.StatusCode >= http.StatusMultipleChoices {
		r.t.Fatalf("expected success, actual status %d: %s", r.StatusCode, r.Body)
	}
}

// RequireError ends the test unless the response is a failure with the expected code.
func (r Response) RequireError(expected apperror.Code) api.ErrorBody {
	r.t.Helper()
	var body api.ErrorBody
	if err := json.Unmarshal(r.Body, &body); err != nil || body.Code != expected {
		r.t.Fatalf("expected error %s, actual status %d: %s", expected, r.StatusCode, r.Body)
	}
	return body
}
