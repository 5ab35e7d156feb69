// Package wahoo is the adapter for the Wahoo Cloud API.
package wahoo

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"time"

	"golang.org/x/oauth2"

	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/source"
	"spokeland/internal/source/apiclient"
)

const burstWindow = 5 * time.Minute

// Config holds the variables that begin with WAHOO_.
type Config struct {
	apiclient.Registration
	APIURL apiclient.BaseURL `env:"API_URL" envDefault:"https://api.wahooligan.com"`
	// FileURL is the only origin from which FIT files are downloaded.
	FileURL apiclient.BaseURL `env:"FILE_URL" envDefault:"https://cdn.wahooligan.com"`
	// DailyQuota and BurstQuota are the application's requests for a day and for 5 minutes.
	DailyQuota int `env:"DAILY_QUOTA" envDefault:"5000"`
	BurstQuota int `env:"BURST_QUOTA" envDefault:"200"`
}

type adapter struct {
	*apiclient.Client
	fileClient    *http.Client
	webhookSecret string
}

type apiUser struct {
	ID json.Number `json:"id"`
}

// Validate names each variable that is missing or invalid.
func (c Config) Validate() error {
	return errors.Join(
		c.CheckVariables("WAHOO_"),
		apiclient.CheckURL("WAHOO_API_URL", c.APIURL),
		apiclient.CheckURL("WAHOO_FILE_URL", c.FileURL),
		apiclient.CheckPositive("WAHOO_DAILY_QUOTA", c.DailyQuota),
		apiclient.CheckPositive("WAHOO_BURST_QUOTA", c.BurstQuota),
	)
}

// BuildPlatform returns the platform for a valid Config.
func (c Config) BuildPlatform() source.Platform {
	a := adapter{
		Client: &apiclient.Client{
			HTTP:               &http.Client{Timeout: c.RequestTimeout},
			OAuth:              c.BuildOAuthConfig(c.APIURL+"/oauth/authorize", c.APIURL+"/oauth/token", "user_read", "workouts_read", "offline_data"),
			APIURL:             c.APIURL,
			ClassifyAPIError:   classifyAPIError,
			ClassifyTokenError: classifyTokenError,
		},
		fileClient:    &http.Client{Timeout: c.RequestTimeout, Transport: originGuard{c.FileURL}},
		webhookSecret: c.WebhookSecret,
	}
	return source.Platform{
		Source:  db.SourceWahoo,
		Adapter: a,
		Fetcher: a,
		Webhook: &source.Webhook{Secret: c.WebhookSecret, MaxBodyBytes: apiclient.MaxEventBytes, ReadEvents: a.readEvents},
		Quota:   source.Quota{DailySyncCount: c.DailyQuota, BurstSyncCount: c.BurstQuota, MinSyncInterval: apiclient.MinSyncInterval},
	}
}

func (a adapter) BuildAuthorizationURL(authorization source.Authorization) string {
	return a.BuildConsentURL(authorization)
}

func (a adapter) ExchangeCode(ctx context.Context, authorization source.Authorization, grant source.Grant) (source.Credentials, error) {
	token, err := a.RedeemCode(ctx, authorization, grant.Code)
	if err != nil {
		return source.Credentials{}, err
	}
	// OAuth lets a response omit the scope if all of it was granted.
	if scope, isStated := token.Extra("scope").(string); isStated && !apiclient.HasScopes(scope, a.OAuth.Scopes) {
		return source.Credentials{}, apiclient.RejectPartialGrant(ctx, a, token)
	}
	var owner apiUser
	if err := a.Get(ctx, apiclient.NewUnlinkedAccount(token), "/v1/user", &owner); err != nil {
		return source.Credentials{}, fmt.Errorf("read user: %w", err)
	}
	if owner.ID == "" {
		return source.Credentials{}, errors.New("the user response has no id")
	}
	return source.Credentials{AccountID: owner.ID.String(), Token: token}, nil
}

func (a adapter) RevokeAccess(ctx context.Context, account source.Account) error {
	_, err := a.Call(ctx, account, http.MethodDelete, "/v1/permissions")
	return err
}

// readEvents takes only the workout's ID from an event. Events are unsigned, so the API supplies the rest.
func (a adapter) readEvents(request *http.Request, handle func(source.Event) error) (any, error) {
	var body struct {
		Token   string  `json:"webhook_token"`
		User    apiUser `json:"user"`
		Summary struct {
			Workout struct {
				ID json.Number `json:"id"`
			} `json:"workout"`
		} `json:"workout_summary"`
	}
	if err := json.NewDecoder(request.Body).Decode(&body); err != nil {
		return nil, apiclient.NewBodyError(err)
	}
	if !source.IsSameSecret(a.webhookSecret, body.Token) {
		return nil, apperror.New(apperror.InvalidRequest, "expected the webhook secret as webhook_token").WithField("webhook_token")
	}
	return nil, handle(source.Event{AccountID: body.User.ID.String(), ExternalID: body.Summary.Workout.ID.String()})
}

func classifyTokenError(failure *oauth2.RetrieveError) error {
	// Wahoo also refuses a revoked refresh token with a 400 that has no error code.
	if failure.ErrorCode == "invalid_grant" || (failure.ErrorCode == "" && failure.Response.StatusCode == http.StatusBadRequest) {
		return source.ErrInvalidGrant
	}
	return nil
}

func classifyAPIError(failure *apiclient.StatusError) error {
	// A proxy or a wrong base URL also answers 403 and 404, and must neither end links nor delete rides.
	isFromAPI := len(failure.Body) == 0 || json.Valid(failure.Body)
	switch {
	case failure.StatusCode == http.StatusUnauthorized:
		return source.ErrTokenRejected
	case failure.StatusCode == http.StatusForbidden && isFromAPI:
		return source.ErrMissingPermission
	case failure.StatusCode == http.StatusTooManyRequests:
		return &source.QuotaError{ResetDelay: apiclient.ReadDelay(failure.Header, "X-RateLimit-Reset", burstWindow)}
	case apiclient.HasStatus(failure, http.StatusNotFound, http.StatusGone) && isFromAPI:
		return source.ErrNotFound
	default:
		return nil
	}
}
