package httpapi

import (
	"bytes"
	"net/http"
)

// bufferedResponse holds back a handler's status and body, and passes its headers through.
type bufferedResponse struct {
	bytes.Buffer
	header     http.Header
	statusCode int
}

func bufferResponse(next http.Handler, w http.ResponseWriter, r *http.Request) *bufferedResponse {
	response := &bufferedResponse{header: w.Header(), statusCode: http.StatusOK}
	next.ServeHTTP(response, r)
	return response
}

func (b *bufferedResponse) Header() http.Header {
	return b.header
}

func (b *bufferedResponse) WriteHeader(statusCode int) {
	b.statusCode = statusCode
}

func writeJSONBytes(w http.ResponseWriter, statusCode int, body []byte) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(statusCode)
	// A failed write means that the client has disconnected.
	_, _ = w.Write(body)
}
