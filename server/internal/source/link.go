package source

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgerrcode"
	"golang.org/x/oauth2"

	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/ratelimit"
)

const authorizationLifetime = 15 * time.Minute

// Each new link spends the quota that all users share.
var authorizationsPerUser = ratelimit.Limit{Name: "source authorizations", MaxCount: 30, Window: time.Hour}

var errInvalidState = apperror.New(apperror.InvalidAuthorization, "the state is unknown, used or expired").WithField("state")

// StartAuthorization begins a consent flow and returns the URL of the platform's consent page.
func (s *Service) StartAuthorization(ctx context.Context, userID db.ID, source db.Source) (string, error) {
	if source == db.SourceHealth {
		return "", apperror.New(apperror.InvalidRequest, "source health is authorized on the device").WithField("source")
	}
	platform, err := s.findPlatform(source)
	if err != nil {
		return "", err
	}
	if err := s.RateLimiter.Consume(ctx, authorizationsPerUser, userID.String()); err != nil {
		return "", err
	}
	state, codeVerifier := rand.Text(), oauth2.GenerateVerifier()
	err = s.Database.CreateSourceAuthorization(ctx, db.CreateSourceAuthorizationParams{
		UserID: userID, Source: source, State: state, CodeVerifier: codeVerifier, ExpiresAt: s.Now().Add(authorizationLifetime),
	})
	if err != nil {
		return "", fmt.Errorf("store authorization: %w", err)
	}
	return platform.Adapter.BuildAuthorizationURL(s.buildAuthorization(userID, source, state, codeVerifier)), nil
}

func (s *Service) buildAuthorization(userID db.ID, source db.Source, state, codeVerifier string) Authorization {
	redirectURL := fmt.Sprintf("%s/sources/%s/callback", s.PublicURL, source)
	return Authorization{UserID: userID, State: state, CodeVerifier: codeVerifier, RedirectURL: redirectURL}
}

// Link finishes the consent flow that the same user began and requests the first sync. The health store needs no grant.
func (s *Service) Link(ctx context.Context, userID db.ID, source db.Source, grant Grant) error {
	if source == db.SourceHealth {
		return s.changeLinks(ctx, userID, func(ctx context.Context) error {
			_, err := s.Database.SaveSourceLink(ctx, db.SaveSourceLinkParams{UserID: userID, Source: source})
			return err
		})
	}
	receivedAt := s.Now()
	credentials, err := s.redeemGrant(ctx, userID, source, grant)
	if err != nil {
		return err
	}
	return s.changeLinks(ctx, userID, func(ctx context.Context) error {
		if err := s.releasePreviousLink(ctx, userID, source, credentials.AccountID); err != nil {
			return err
		}
		link, err := s.saveLink(ctx, userID, source, credentials)
		if err != nil {
			return err
		}
		return s.enqueueSync(ctx, link, syncRequest{receivedAt: receivedAt})
	})
}

func (s *Service) redeemGrant(ctx context.Context, userID db.ID, source db.Source, grant Grant) (Credentials, error) {
	platform, err := s.findPlatform(source)
	if err != nil {
		return Credentials{}, err
	}
	codeVerifier, err := s.Database.ConsumeSourceAuthorization(ctx, db.ConsumeSourceAuthorizationParams{
		UserID: userID, Source: source, State: grant.State, Now: s.Now(),
	})
	if errors.Is(err, db.ErrNoRows) || db.HasErrorCode(err, pgerrcode.CharacterNotInRepertoire) {
		return Credentials{}, errInvalidState
	}
	if err != nil {
		return Credentials{}, fmt.Errorf("consume authorization: %w", err)
	}

	credentials, err := platform.Adapter.ExchangeCode(ctx, s.buildAuthorization(userID, source, grant.State, codeVerifier), grant)
	switch {
	case errors.Is(err, ErrInvalidGrant):
		return Credentials{}, apperror.New(apperror.InvalidAuthorization, "%s rejected the code", source).WithField("code")
	case errors.Is(err, ErrMissingPermission):
		return Credentials{}, apperror.New(apperror.MissingPermission, "the grant does not allow reading all activities from %s", source)
	case err != nil:
		return Credentials{}, fmt.Errorf("%w: %w", apperror.New(apperror.SourceUnavailable, "the code exchange with %s failed", source), err)
	default:
		return credentials, nil
	}
}

// releasePreviousLink keeps a link to the same account, with its pending activities, and removes one to another account.
func (s *Service) releasePreviousLink(ctx context.Context, userID db.ID, source db.Source, accountID string) error {
	previous, err := s.findLink(ctx, userID, source)
	if err != nil {
		return ignoreObsolete(err)
	}
	if *previous.AccountID != accountID {
		return s.removeLink(ctx, previous)
	}
	// The first sync would coalesce with a deferred listing and wait for it.
	if err := s.Database.DeleteDeferredListing(ctx, previous.ID); err != nil {
		return fmt.Errorf("delete deferred listing: %w", err)
	}
	return s.releaseToken(ctx, previous)
}

func (s *Service) saveLink(ctx context.Context, userID db.ID, source db.Source, credentials Credentials) (db.SourceLink, error) {
	tokenID, err := s.Database.CreateSourceToken(ctx, s.encryptNewToken(credentials))
	if err != nil {
		return db.SourceLink{}, fmt.Errorf("store token: %w", err)
	}
	link, err := s.Database.SaveSourceLink(ctx, db.SaveSourceLinkParams{
		UserID: userID, Source: source, AccountID: &credentials.AccountID, TokenID: &tokenID,
	})
	if db.HasErrorCode(err, pgerrcode.UniqueViolation) {
		return link, apperror.New(apperror.SourceAccountTaken, "this %s account is linked to another user", source)
	}
	return link, err
}
