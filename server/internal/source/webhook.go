package source

import (
	"context"
	"crypto/subtle"
	"fmt"
	"time"

	"spokeland/internal/apperror"
	"spokeland/internal/db"
)

// FindWebhook returns the webhook of a source if secret is its own.
func (s *Service) FindWebhook(source db.Source, secret string) (*Webhook, error) {
	platform, err := s.findPlatform(source)
	if err != nil || platform.Webhook == nil || !IsSameSecret(platform.Webhook.Secret, secret) {
		return nil, apperror.New(apperror.NotFound, "no webhook has this source and secret")
	}
	return platform.Webhook, nil
}

// IsSameSecret compares in constant time.
func IsSameSecret(expected, actual string) bool {
	return subtle.ConstantTimeCompare([]byte(expected), []byte(actual)) == 1
}

// HandleEvent stores the work for a webhook's event and calls no platform. It ignores an account that is not linked.
func (s *Service) HandleEvent(ctx context.Context, source db.Source, event Event, receivedAt time.Time) error {
	link, err := s.Database.FindSourceLinkByAccount(ctx, db.FindSourceLinkByAccountParams{Source: source, AccountID: event.AccountID})
	if err != nil {
		return ignoreObsolete(fmt.Errorf("find link of event: %w", err))
	}
	return ignoreObsolete(s.changeLink(ctx, link, func(ctx context.Context) error {
		if event.Activity != nil {
			return s.acceptActivity(ctx, link, Summary{Activity: *event.Activity}, receivedAt)
		}
		return s.beginSync(ctx, link, syncRequest{externalID: event.ExternalID, receivedAt: receivedAt})
	}))
}
