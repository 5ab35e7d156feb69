package httpapi

import "net/http"

// SourceServices are the services behind source links and webhooks.
type SourceServices struct{}

func (h *handler) addWebhookRoutes(*http.ServeMux) {}
