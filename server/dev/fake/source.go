package fake

import (
	"context"
	"fmt"
	"net/url"
	"sync"

	"golang.org/x/oauth2"

	"spokeland/internal/activity"
	"spokeland/internal/db"
	"spokeland/internal/source"
)

const (
	tokenLifetimeS = 3600
	syncQuota      = 10_000
)

// Sources stands in for Garmin, Strava and Wahoo, in memory. Each user has one account at each, whose ID is the user's.
type Sources struct {
	mutex    sync.Mutex
	accounts map[accountKey]*account
	// fixtureRides holds the rides of each fixture in order, whichever source they were first queued on.
	fixtureRides map[fixtureKey][]activity.Activity
}

type accountKey struct {
	source db.Source
	id     string
}

type account struct {
	isRevoked  bool
	activities []activity.Activity
}

// NewSources returns platforms without rides.
func NewSources() *Sources {
	return &Sources{accounts: map[accountKey]*account{}, fixtureRides: map[fixtureKey][]activity.Activity{}}
}

// ListPlatforms returns what the server takes in place of the real platforms.
func (s *Sources) ListPlatforms() []source.Platform {
	var platforms []source.Platform
	for _, name := range []db.Source{db.SourceGarmin, db.SourceStrava, db.SourceWahoo} {
		platforms = append(platforms, source.Platform{
			Source:  name,
			Adapter: sourceAdapter{s, name},
			Quota:   source.Quota{DailySyncCount: syncQuota, BurstSyncCount: syncQuota},
		})
	}
	return platforms
}

// Revoke makes the user's account refuse every request until it is linked again.
func (s *Sources) Revoke(userID db.ID, name db.Source) {
	s.useAccount(name, userID.String(), func(a *account) { a.isRevoked = true })
}

func (s *Sources) useAccount(name db.Source, id string, use func(*account)) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	key := accountKey{name, id}
	if s.accounts[key] == nil {
		s.accounts[key] = &account{}
	}
	use(s.accounts[key])
}

type sourceAdapter struct {
	sources *Sources
	name    db.Source
}

func (a sourceAdapter) BuildAuthorizationURL(authorization source.Authorization) string {
	// The server built RedirectURL from its own address.
	consentURL, _ := url.Parse(authorization.RedirectURL)
	consentURL.Path = fmt.Sprintf("/dev/sources/%s/consent", a.name)
	consentURL.RawQuery = url.Values{"state": {authorization.State}}.Encode()
	return consentURL.String()
}

func (a sourceAdapter) ExchangeCode(ctx context.Context, authorization source.Authorization, _ source.Grant) (source.Credentials, error) {
	accountID := authorization.UserID.String()
	a.sources.useAccount(a.name, accountID, func(linked *account) { linked.isRevoked = false })
	token, err := a.RefreshToken(ctx, "")
	return source.Credentials{AccountID: accountID, Token: token}, err
}

func (sourceAdapter) RefreshToken(context.Context, string) (*oauth2.Token, error) {
	return &oauth2.Token{AccessToken: "fake access token", RefreshToken: "fake refresh token", ExpiresIn: tokenLifetimeS}, nil
}

func (a sourceAdapter) RevokeAccess(_ context.Context, linked source.Account) error {
	a.sources.useAccount(a.name, linked.ID, func(stored *account) { stored.isRevoked = true })
	return nil
}

func (a sourceAdapter) ListActivities(_ context.Context, linked source.Account, _ source.Cursor) (summaries []source.Summary, err error) {
	a.sources.useAccount(a.name, linked.ID, func(stored *account) {
		if stored.isRevoked {
			err = source.ErrInvalidGrant
		}
		// The cursor is ignored, so that a queued ride arrives wherever the clock has been moved.
		for _, queued := range stored.activities {
			summaries = append(summaries, source.Summary{Activity: queued})
		}
	})
	return summaries, err
}
