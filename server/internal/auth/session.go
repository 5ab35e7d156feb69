package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/realtime"
	"spokeland/internal/user"
)

const (
	// sessionLifetime counts from the session's last use, so the expiry is in the database and not in the token.
	sessionLifetime = 90 * 24 * time.Hour
	// minSessionExtension avoids a write on most requests.
	minSessionExtension = 10 * time.Minute
)

var errInvalidSession = apperror.New(apperror.Unauthenticated, "the session token is missing, invalid, expired or revoked")

// Credentials is what the app keeps after signing in.
type Credentials struct {
	Token  string
	UserID db.ID
}

// Session is a verified session with its user as stored when it was verified.
type Session struct {
	TokenID string
	User    user.User
}

// StartSession signs in the owner of a normalized address that the caller has verified.
func (s *Service) StartSession(ctx context.Context, email string) (Credentials, error) {
	now := s.Now()
	userID, err := s.Database.FindOrCreateUser(ctx, db.FindOrCreateUserParams{Email: email, CreatedAt: now})
	if err != nil {
		return Credentials{}, fmt.Errorf("find or create user: %w", err)
	}
	tokenID := rand.Text()
	err = s.Database.CreateSession(ctx, db.CreateSessionParams{TokenID: tokenID, UserID: userID, ExpiresAt: now.Add(sessionLifetime)})
	if err != nil {
		return Credentials{}, fmt.Errorf("create session for user %d: %w", userID, err)
	}
	claims := jwt.RegisteredClaims{ID: tokenID, Subject: userID.String(), IssuedAt: jwt.NewNumericDate(now)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.TokenKey)
	if err != nil {
		return Credentials{}, fmt.Errorf("sign session token: %w", err)
	}
	return Credentials{Token: token, UserID: userID}, nil
}

// Authenticate verifies token and extends its session.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.TokenKey, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name})); err != nil {
		return Session{}, errInvalidSession
	}

	now := s.Now()
	row, err := s.Database.FindSession(ctx, db.FindSessionParams{TokenID: claims.ID, Now: now})
	if errors.Is(err, db.ErrNoRows) {
		return Session{}, errInvalidSession
	}
	if err != nil {
		return Session{}, fmt.Errorf("load session: %w", err)
	}
	if expiresAt := now.Add(sessionLifetime); expiresAt.Sub(row.ExpiresAt) >= minSessionExtension {
		if err := s.Database.ExtendSession(ctx, db.ExtendSessionParams{TokenID: claims.ID, ExpiresAt: expiresAt}); err != nil {
			return Session{}, fmt.Errorf("extend session: %w", err)
		}
	}
	return Session{TokenID: claims.ID, User: user.FromRow(row.User)}, nil
}

// RevokeSession ends session. The event makes the user's sockets check their sessions again.
func (s *Service) RevokeSession(ctx context.Context, session Session) error {
	if err := s.Database.DeleteSession(ctx, session.TokenID); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	s.Events.PublishToUser(ctx, session.User.ID, realtime.TopicProfile)
	return nil
}
