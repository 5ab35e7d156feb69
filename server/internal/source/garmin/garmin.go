// Package garmin is the adapter for the Garmin Connect Activity API, which pushes activities and cannot list them.
package garmin

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"time"

	"golang.org/x/oauth2"

	"spokeland/internal/db"
	"spokeland/internal/source"
	"spokeland/internal/source/apiclient"
)

const (
	activityPermission = "ACTIVITY_EXPORT"
	historyPermission  = "HISTORICAL_DATA_EXPORT"

	defaultQuotaDelay = time.Minute
)

// Config holds the variables that begin with GARMIN_.
type Config struct {
	apiclient.Registration
	AuthorizationURL apiclient.BaseURL `env:"AUTHORIZATION_URL" envDefault:"https://connect.garmin.com/oauth2Confirm"`
	TokenURL         apiclient.BaseURL `env:"TOKEN_URL" envDefault:"https://diauth.garmin.com/di-oauth2-service/oauth/token"`
	APIURL           apiclient.BaseURL `env:"API_URL" envDefault:"https://apis.garmin.com/wellness-api/rest"`
	// Garmin tells only its partners their quota, so these defaults are conservative estimates.
	DailyQuota int `env:"DAILY_QUOTA" envDefault:"1000"`
	BurstQuota int `env:"BURST_QUOTA" envDefault:"50"`
}

type adapter struct {
	*apiclient.Client
}

// Validate names each variable that is missing or invalid.
func (c Config) Validate() error {
	return errors.Join(
		c.CheckVariables("GARMIN_"),
		apiclient.CheckURL("GARMIN_AUTHORIZATION_URL", c.AuthorizationURL),
		apiclient.CheckURL("GARMIN_TOKEN_URL", c.TokenURL),
		apiclient.CheckURL("GARMIN_API_URL", c.APIURL),
		apiclient.CheckPositive("GARMIN_DAILY_QUOTA", c.DailyQuota),
		apiclient.CheckPositive("GARMIN_BURST_QUOTA", c.BurstQuota),
	)
}

// BuildPlatform returns the platform for a valid Config.
func (c Config) BuildPlatform() source.Platform {
	return source.Platform{
		Source: db.SourceGarmin,
		Adapter: adapter{&apiclient.Client{
			HTTP:               &http.Client{Timeout: c.RequestTimeout},
			OAuth:              c.BuildOAuthConfig(c.AuthorizationURL, c.TokenURL),
			APIURL:             c.APIURL,
			ClassifyAPIError:   classifyAPIError,
			ClassifyTokenError: classifyTokenError,
		}},
		Webhook: &source.Webhook{Secret: c.WebhookSecret, MaxBodyBytes: maxPushBytes, ReadEvents: readEvents},
		Quota:   source.Quota{DailySyncCount: c.DailyQuota, BurstSyncCount: c.BurstQuota, MinSyncInterval: apiclient.MinSyncInterval},
	}
}

func (a adapter) BuildAuthorizationURL(authorization source.Authorization) string {
	return a.BuildConsentURL(authorization, oauth2.S256ChallengeOption(authorization.CodeVerifier))
}

func (a adapter) ExchangeCode(ctx context.Context, authorization source.Authorization, grant source.Grant) (source.Credentials, error) {
	token, err := a.RedeemCode(ctx, authorization, grant.Code, oauth2.VerifierOption(authorization.CodeVerifier))
	if err != nil {
		return source.Credentials{}, err
	}
	account := apiclient.NewUnlinkedAccount(token)
	permissions, err := a.listPermissions(ctx, account)
	if err != nil {
		return source.Credentials{}, err
	}
	if !slices.Contains(permissions, activityPermission) {
		return source.Credentials{}, apiclient.RejectPartialGrant(ctx, a, token)
	}
	var owner struct {
		UserID string `json:"userId"`
	}
	if err := a.Get(ctx, account, "/user/id", &owner); err != nil {
		return source.Credentials{}, fmt.Errorf("read user ID: %w", err)
	}
	if owner.UserID == "" {
		return source.Credentials{}, errors.New("the user response has no userId")
	}
	return source.Credentials{AccountID: owner.UserID, Token: token}, nil
}

func (a adapter) RevokeAccess(ctx context.Context, account source.Account) error {
	_, err := a.Call(ctx, account, http.MethodDelete, "/user/registration")
	return err
}

// ListActivities returns none. It checks that Garmin still pushes this account's activities, and after a consent asks
// for a push of the earlier ones.
func (a adapter) ListActivities(ctx context.Context, account source.Account, cursor source.Cursor) ([]source.Summary, error) {
	permissions, err := a.listPermissions(ctx, account)
	switch {
	case err != nil:
		return nil, err
	case !slices.Contains(permissions, activityPermission):
		return nil, source.ErrMissingPermission
	case cursor.IsInitial && slices.Contains(permissions, historyPermission):
		return nil, a.requestBackfill(ctx, account, cursor.Since)
	default:
		return nil, nil
	}
}

func (a adapter) requestBackfill(ctx context.Context, account source.Account, since time.Time) error {
	path := fmt.Sprintf("/backfill/activityDetails?summaryStartTimeInSeconds=%d&summaryEndTimeInSeconds=%d",
		since.Unix(), since.Add(source.ListingWindow).Unix())
	_, err := a.Call(ctx, account, http.MethodGet, path)
	// 409: the range was requested before. 403 and 412: the user or the application's tier allows no history.
	// 400: the range begins before the earliest time that Garmin serves.
	if apiclient.HasStatus(err, http.StatusConflict, http.StatusForbidden, http.StatusPreconditionFailed, http.StatusBadRequest) {
		return nil
	}
	return err
}

// listPermissions accepts the documented array and the object that Garmin has been observed to send.
func (a adapter) listPermissions(ctx context.Context, account source.Account) ([]string, error) {
	body, err := a.Call(ctx, account, http.MethodGet, "/user/permissions")
	if err != nil {
		return nil, fmt.Errorf("read permissions: %w", err)
	}
	var object struct {
		Permissions []string `json:"permissions"`
	}
	if json.Unmarshal(body, &object.Permissions) != nil && (json.Unmarshal(body, &object) != nil || object.Permissions == nil) {
		return nil, fmt.Errorf("decode permissions of %d bytes: expected an array, or an object with one", len(body))
	}
	return object.Permissions, nil
}

func classifyTokenError(failure *oauth2.RetrieveError) error {
	// The shape of Garmin's error body is not public, so the code is accepted in any field.
	if bytes.Contains(failure.Body, []byte("invalid_grant")) {
		return source.ErrInvalidGrant
	}
	return nil
}

func classifyAPIError(failure *apiclient.StatusError) error {
	switch failure.StatusCode {
	case http.StatusUnauthorized:
		return source.ErrTokenRejected
	case http.StatusPreconditionFailed:
		return source.ErrMissingPermission
	case http.StatusTooManyRequests:
		return &source.QuotaError{ResetDelay: apiclient.ReadDelay(failure.Header, "Retry-After", defaultQuotaDelay)}
	default:
		return nil
	}
}
