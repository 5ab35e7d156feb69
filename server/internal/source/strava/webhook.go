package strava

import (
	"encoding/json"
	"net/http"

	"spokeland/internal/apperror"
	"spokeland/internal/source"
	"spokeland/internal/source/apiclient"
)

// readEvents takes only the subject from an event. Events are unsigned, so the API says what happened to it.
func (a adapter) readEvents(request *http.Request, handle func(source.Event) error) (any, error) {
	if request.Method == http.MethodGet {
		return a.answerHandshake(request)
	}
	var body struct {
		ObjectType string      `json:"object_type"`
		ObjectID   json.Number `json:"object_id"`
		OwnerID    json.Number `json:"owner_id"`
	}
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		return nil, apiclient.NewBodyError(err)
	}
	event := source.Event{AccountID: body.OwnerID.String()}
	if body.ObjectType == "activity" {
		event.ExternalID = body.ObjectID.String()
	}
	return nil, handle(event)
}

func (a adapter) answerHandshake(request *http.Request) (any, error) {
	query := request.URL.Query()
	if query.Get("hub.mode") != "subscribe" || !source.IsSameSecret(a.config.WebhookSecret, query.Get("hub.verify_token")) {
		return nil, apperror.New(apperror.InvalidRequest, "expected hub.mode=subscribe and the webhook secret as hub.verify_token")
	}
	return map[string]string{"hub.challenge": query.Get("hub.challenge")}, nil
}
