// Package strava is the adapter for Strava's API v3.
package strava

import (
	"cmp"
	"context"
	"errors"
	"net/http"
	"net/url"
	"strconv"
	"strings"

	"golang.org/x/oauth2"

	"spokeland/internal/db"
	"spokeland/internal/source"
	"spokeland/internal/source/apiclient"
)

const (
	// requiredScope includes privacy zones. Without them a track is cut short, which opens rings and defeats duplicate detection.
	requiredScope = "activity:read_all"
	// requestsPerListing counts one page and the empty page that ends the list.
	requestsPerListing = 2
)

// Config holds the variables that begin with STRAVA_.
type Config struct {
	apiclient.Registration
	OAuthURL apiclient.BaseURL `env:"OAUTH_URL" envDefault:"https://www.strava.com/oauth"`
	APIURL   apiclient.BaseURL `env:"API_URL" envDefault:"https://www.strava.com/api/v3"`
	// DailyQuota and BurstQuota are the application's read requests for a day and for 15 minutes.
	DailyQuota int `env:"DAILY_QUOTA" envDefault:"1000"`
	BurstQuota int `env:"BURST_QUOTA" envDefault:"100"`
}

type adapter struct {
	*apiclient.Client
	config Config
}

// Validate names each variable that is missing or invalid.
func (c Config) Validate() error {
	return errors.Join(
		c.CheckVariables("STRAVA_"),
		apiclient.CheckURL("STRAVA_OAUTH_URL", c.OAuthURL),
		apiclient.CheckURL("STRAVA_API_URL", c.APIURL),
		apiclient.CheckPositive("STRAVA_DAILY_QUOTA", c.DailyQuota),
		apiclient.CheckPositive("STRAVA_BURST_QUOTA", c.BurstQuota),
	)
}

// BuildPlatform returns the platform for a valid Config.
func (c Config) BuildPlatform() source.Platform {
	a := adapter{config: c, Client: &apiclient.Client{
		HTTP:               &http.Client{Timeout: c.RequestTimeout},
		OAuth:              c.BuildOAuthConfig(c.OAuthURL+"/mobile/authorize", c.OAuthURL+"/token", requiredScope),
		APIURL:             c.APIURL,
		ClassifyAPIError:   classifyAPIError,
		ClassifyTokenError: classifyTokenError,
	}}
	return source.Platform{
		Source:  db.SourceStrava,
		Adapter: a,
		Fetcher: a,
		Webhook: &source.Webhook{Secret: c.WebhookSecret, MaxBodyBytes: apiclient.MaxEventBytes, ReadEvents: a.readEvents},
		Quota: source.Quota{
			DailySyncCount:  c.DailyQuota / requestsPerListing,
			BurstSyncCount:  c.BurstQuota / requestsPerListing,
			MinSyncInterval: apiclient.MinSyncInterval,
		},
	}
}

func (a adapter) BuildAuthorizationURL(authorization source.Authorization) string {
	// Without the prompt, a user who once deselected the scope would have no way to grant it.
	return a.BuildConsentURL(authorization, oauth2.SetAuthURLParam("approval_prompt", "force"))
}

func (a adapter) ExchangeCode(ctx context.Context, authorization source.Authorization, grant source.Grant) (source.Credentials, error) {
	token, err := a.RedeemCode(ctx, authorization, grant.Code)
	if err != nil {
		return source.Credentials{}, err
	}
	// The redirect's scope is the documented one, but it has passed through the app.
	scope, _ := token.Extra("scope").(string)
	if !apiclient.HasScopes(cmp.Or(scope, grant.Scope), a.OAuth.Scopes) {
		return source.Credentials{}, apiclient.RejectPartialGrant(ctx, a, token)
	}
	athlete, _ := token.Extra("athlete").(map[string]any)
	athleteID, ok := athlete["id"].(float64)
	if !ok {
		return source.Credentials{}, errors.New("the token response has no numeric athlete.id")
	}
	return source.Credentials{AccountID: strconv.FormatFloat(athleteID, 'f', -1, 64), Token: token}, nil
}

func (a adapter) RevokeAccess(ctx context.Context, account source.Account) error {
	return account.UseToken(ctx, func(token *oauth2.Token) error {
		form := url.Values{"token": {token.RefreshToken}, "token_type_hint": {"refresh_token"}}
		request, err := http.NewRequestWithContext(ctx, http.MethodPost, string(a.config.OAuthURL)+"/revoke", strings.NewReader(form.Encode()))
		if err != nil {
			return err
		}
		request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
		request.SetBasicAuth(a.config.ClientID, a.config.ClientSecret)
		_, err = apiclient.Send(a.HTTP, request)
		return err
	})
}
