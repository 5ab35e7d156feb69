package realtime

import (
	"context"
	"encoding/json"
	"math"
	"slices"
	"time"

	"spokeland/internal/apperror"
)

const (
	queryTimeout = 10 * time.Second
	// maxSocketsPerUser applies to each instance.
	maxSocketsPerUser = 20
)

// command is LiveCommand of openapi.yaml.
type command struct {
	Type  string  `json:"type"`
	Token string  `json:"token"`
	Lat   float64 `json:"lat"`
	Lon   float64 `json:"lon"`
}

func (s *socket) handleCommand(ctx context.Context, encoded []byte) error {
	var received command
	if err := json.Unmarshal(encoded, &received); err != nil {
		return errInvalidCommand
	}
	switch isAuthenticated := s.token != ""; {
	case received.Type == "authenticate" && !isAuthenticated:
		return s.authenticateUser(ctx, received.Token)
	case received.Type == "watch" && isAuthenticated:
		return s.watchPosition(received.Lat, received.Lon)
	default:
		return errInvalidCommand
	}
}

// authenticateUser subscribes to the user's own events only. The ready event then loads the other audiences, so a
// sign-out or a change of packs cannot go unnoticed between loading and subscribing.
func (s *socket) authenticateUser(ctx context.Context, token string) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	account, err := s.hub.authenticate(ctx, token)
	if err != nil {
		return s.convertToCloseError(err)
	}
	userAudience := buildUserAudience(account.ID)
	if s.hub.subscriptions.countSockets(userAudience) >= maxSocketsPerUser {
		return errTooManySockets
	}
	s.token, s.accountAudiences = token, []audience{userAudience}
	s.updateSubscriptions()
	s.hub.subscriptions.sendReady(s)
	return nil
}

// reloadAccount checks the session again, and subscribes to the user's present home city and packs.
func (s *socket) reloadAccount(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	account, err := s.hub.authenticate(ctx, s.token)
	if err != nil {
		return err
	}
	packIDs, err := s.hub.database.ListUserPackIDs(ctx, account.ID)
	if err != nil {
		return err
	}
	s.accountAudiences = append(buildAudiences(packIDs, buildPackAudience), buildUserAudience(account.ID))
	if homeCity := account.HomeCity; homeCity != nil {
		s.accountAudiences = append(s.accountAudiences, buildCityAudience(homeCity.ID))
		s.accountAudiences = append(s.accountAudiences, listSurroundingAreas(homeCity.Lat, homeCity.Lon)...)
	}
	s.updateSubscriptions()
	return nil
}

func (s *socket) watchPosition(lat, lon float64) error {
	if math.Abs(lat) > 90 {
		return errInvalidCommand
	}
	// A map that was panned across the antimeridian can report a longitude beyond 180 degrees.
	s.watchedAreas = listSurroundingAreas(lat, math.Remainder(lon, 360))
	s.updateSubscriptions()
	return nil
}

func (s *socket) updateSubscriptions() {
	s.hub.subscriptions.setAudiences(s, slices.Concat(s.accountAudiences, s.watchedAreas))
}

func (s *socket) convertToCloseError(err error) error {
	if apperror.HasCode(err, apperror.Unauthenticated) {
		return errUnauthenticated
	}
	s.hub.logger.Warn("cannot load the account of a socket", "error", err)
	return errUnavailable
}
