package source

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"golang.org/x/oauth2"

	"spokeland/internal/activity"
	"spokeland/internal/db"
)

// The failures that an adapter distinguishes. Any other error is retried and leaves the link as it is.
var (
	// ErrTokenRejected reports an access token that the platform refused. A refresh may help.
	ErrTokenRejected = errors.New("access token rejected")
	// ErrInvalidGrant reports a code or refresh token that is expired or revoked.
	ErrInvalidGrant = errors.New("invalid grant")
	// ErrMissingPermission reports that the user withheld or withdrew a permission that importing needs.
	ErrMissingPermission = errors.New("missing permission")
	// ErrNotFound reports an activity that the account does not have.
	ErrNotFound = errors.New("activity not found")
)

// QuotaError reports that the application's request quota is exhausted.
type QuotaError struct {
	ResetDelay time.Duration
}

func (e *QuotaError) Error() string {
	return fmt.Sprintf("request quota exhausted for %s", e.ResetDelay)
}

// Platform is a source that the server reads.
type Platform struct {
	Source  db.Source
	Adapter Adapter
	// Fetcher is nil if the platform delivers complete activities and has no lookup by ID.
	Fetcher Fetcher
	// Webhook is nil if the platform sends none.
	Webhook *Webhook
	Quota   Quota
}

// Adapter translates between the server and one platform. It stores nothing.
type Adapter interface {
	BuildAuthorizationURL(authorization Authorization) string
	ExchangeCode(ctx context.Context, authorization Authorization, grant Grant) (Credentials, error)
	RefreshToken(ctx context.Context, refreshToken string) (*oauth2.Token, error)
	RevokeAccess(ctx context.Context, account Account) error
	ListActivities(ctx context.Context, account Account, cursor Cursor) ([]Summary, error)
}

// Fetcher reads single activities.
type Fetcher interface {
	// FindActivity fails with ErrNotFound only if the platform confirms that the activity does not exist.
	FindActivity(ctx context.Context, account Account, externalID string) (Summary, error)
	// FetchTrack completes a summary that has a TrackLocation.
	FetchTrack(ctx context.Context, account Account, summary Summary) (activity.Activity, error)
}

// Authorization is a consent flow that a user has begun.
type Authorization struct {
	UserID       db.ID
	State        string
	CodeVerifier string
	RedirectURL  string
}

// Grant holds the parameters of the redirect that ends a consent flow.
type Grant struct {
	Code  string
	State string
	Scope string
}

// Credentials are what a consent yields. They are stored encrypted.
type Credentials struct {
	AccountID string        `json:"accountId"`
	Token     *oauth2.Token `json:"token"`
}

// Account is a user's account at a platform.
type Account struct {
	ID string
	// UseToken calls send with a fresh token, and once more after a refresh if send fails with ErrTokenRejected.
	UseToken func(ctx context.Context, send func(*oauth2.Token) error) error
}

// Cursor selects the activities that started after Since.
type Cursor struct {
	Since time.Time
	// IsInitial marks the first listing after a consent.
	IsInitial bool
}

// Summary is an activity whose track may still have to be fetched.
type Summary struct {
	activity.Activity
	// TrackLocation is what Fetcher.FetchTrack reads, or empty if the activity is complete.
	TrackLocation string
}

// Quota is a platform's request quota, counted in listings.
type Quota struct {
	DailySyncCount int
	// BurstSyncCount is the quota of the platform's shortest window.
	BurstSyncCount int
	// MinSyncInterval spaces the listings that one user's app requests.
	MinSyncInterval time.Duration
}

// Webhook receives a platform's calls to /webhooks/{source}/{secret}.
type Webhook struct {
	Secret       string
	MaxBodyBytes int64
	// ReadEvents calls handle for each event of a request, and returns the JSON body of the response or nil.
	ReadEvents func(request *http.Request, handle func(Event) error) (response any, err error)
}

// Event says that an activity has changed or, without ExternalID and Activity, that the account's permissions have.
type Event struct {
	AccountID string
	// ExternalID names an activity to look up through the Fetcher.
	ExternalID string
	// Activity is a complete activity that the platform pushed.
	Activity *activity.Activity
}
