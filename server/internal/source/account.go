package source

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/oauth2"

	"spokeland/internal/db"
)

const (
	// refreshMargin is how long before its expiry an access token is replaced, as Garmin recommends.
	refreshMargin  = 10 * time.Minute
	refreshTimeout = 30 * time.Second
)

// tokenSession sends one job's requests with a stored token.
type tokenSession struct {
	*Service
	platform Platform
	tokenID  db.ID
	token    *oauth2.Token
}

func (s *Service) openAccount(ctx context.Context, source db.Source, tokenID db.ID) (Platform, Account, error) {
	platform, err := s.findPlatform(source)
	if err != nil {
		return platform, Account{}, err
	}
	ciphertext, err := s.Database.FindSourceToken(ctx, tokenID)
	if err != nil {
		return platform, Account{}, fmt.Errorf("load token %s: %w", tokenID, err)
	}
	credentials, err := s.Cipher.decryptCredentials(ciphertext)
	session := &tokenSession{Service: s, platform: platform, tokenID: tokenID, token: credentials.Token}
	return platform, Account{ID: credentials.AccountID, UseToken: session.sendWithinQuota}, err
}

// encryptNewToken dates the expiry of a token that was just issued by the server's clock, and encrypts it.
func (s *Service) encryptNewToken(credentials Credentials) []byte {
	credentials.Token.Expiry = s.Now().Add(time.Duration(credentials.Token.ExpiresIn) * time.Second)
	return s.Cipher.encryptCredentials(credentials)
}

// sendWithinQuota blocks the requests of all instances until an exhausted quota resets, because rejected requests count too.
func (t *tokenSession) sendWithinQuota(ctx context.Context, send func(*oauth2.Token) error) error {
	now := t.Now()
	endsAt, err := t.Database.FindQuotaWait(ctx, db.FindQuotaWaitParams{Source: t.platform.Source, Now: now})
	if err == nil {
		return &QuotaError{ResetDelay: endsAt.Sub(now)}
	}
	if !errors.Is(err, db.ErrNoRows) {
		return fmt.Errorf("load quota wait: %w", err)
	}

	err = t.sendWithFreshToken(ctx, send)
	if quota, ok := errors.AsType[*QuotaError](err); ok {
		wait := db.ExtendQuotaWaitParams{Source: t.platform.Source, EndsAt: t.Now().Add(quota.ResetDelay)}
		return errors.Join(err, t.Database.ExtendQuotaWait(ctx, wait))
	}
	return err
}

func (t *tokenSession) sendWithFreshToken(ctx context.Context, send func(*oauth2.Token) error) error {
	if t.isFresh(t.token) {
		if err := send(t.token); !errors.Is(err, ErrTokenRejected) {
			return err
		}
	}
	if err := t.refreshToken(ctx); err != nil {
		return fmt.Errorf("refresh token %s: %w", t.tokenID, err)
	}
	return send(t.token)
}

func (t *tokenSession) isFresh(token *oauth2.Token) bool {
	return token.Expiry.After(t.Now().Add(refreshMargin))
}

// refreshToken holds the token's row lock across the request: a refresh token works once, whichever instance uses it.
func (t *tokenSession) refreshToken(ctx context.Context) error {
	// Cancelling between the platform's response and the commit would lose the only valid refresh token.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), refreshTimeout)
	defer cancel()
	return t.Database.Transact(ctx, func(ctx context.Context) error {
		ciphertext, err := t.Database.LockSourceToken(ctx, t.tokenID)
		if err != nil {
			return err
		}
		stored, err := t.Cipher.decryptCredentials(ciphertext)
		if err != nil {
			return err
		}
		if isReplaced := stored.Token.AccessToken != t.token.AccessToken; isReplaced && t.isFresh(stored.Token) {
			t.token = stored.Token
			return nil
		}
		if stored.Token, err = t.platform.Adapter.RefreshToken(ctx, stored.Token.RefreshToken); err != nil {
			return err
		}
		t.token = stored.Token
		return t.Database.UpdateSourceToken(ctx, db.UpdateSourceTokenParams{ID: t.tokenID, Ciphertext: t.encryptNewToken(stored)})
	})
}
