package httpapi

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"strings"
)

// addEntityTag answers 304 when the client already has the body. The tag is weak because compression may alter the bytes.
func addEntityTag(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		response := bufferResponse(next, w, r)
		if response.statusCode == http.StatusOK {
			entityTag := fmt.Sprintf(`W/"%x"`, sha256.Sum256(response.Bytes()))
			w.Header().Set("ETag", entityTag)
			w.Header().Set("Cache-Control", "private, no-cache")
			if strings.Contains(r.Header.Get("If-None-Match"), entityTag) {
				w.WriteHeader(http.StatusNotModified)
				return
			}
		}
		writeJSONBytes(w, response.statusCode, response.Bytes())
	})
}
