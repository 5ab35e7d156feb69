package apiclient

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"golang.org/x/oauth2"

	"spokeland/internal/source"
)

// BuildOAuthConfig returns the configuration of a confidential client that sends its credentials in the form body.
func (r Registration) BuildOAuthConfig(authorizationURL, tokenURL BaseURL, scopes ...string) oauth2.Config {
	return oauth2.Config{
		ClientID:     r.ClientID,
		ClientSecret: r.ClientSecret,
		Endpoint:     oauth2.Endpoint{AuthURL: string(authorizationURL), TokenURL: string(tokenURL), AuthStyle: oauth2.AuthStyleInParams},
		Scopes:       scopes,
	}
}

// BuildConsentURL returns the URL of the platform's consent page.
func (c *Client) BuildConsentURL(authorization source.Authorization, options ...oauth2.AuthCodeOption) string {
	return c.configureRedirect(authorization).AuthCodeURL(authorization.State, options...)
}

// RedeemCode exchanges an authorization code for a token.
func (c *Client) RedeemCode(
	ctx context.Context, authorization source.Authorization, code string, options ...oauth2.AuthCodeOption,
) (*oauth2.Token, error) {
	token, err := c.configureRedirect(authorization).Exchange(context.WithValue(ctx, oauth2.HTTPClient, c.HTTP), code, options...)
	return token, c.convertTokenError(err)
}

// RefreshToken implements source.Adapter.
func (c *Client) RefreshToken(ctx context.Context, refreshToken string) (*oauth2.Token, error) {
	token, err := c.OAuth.TokenSource(context.WithValue(ctx, oauth2.HTTPClient, c.HTTP), &oauth2.Token{RefreshToken: refreshToken}).Token()
	return token, c.convertTokenError(err)
}

func (c *Client) configureRedirect(authorization source.Authorization) *oauth2.Config {
	config := c.OAuth
	config.RedirectURL = authorization.RedirectURL
	return &config
}

// convertTokenError drops the response's body and description, which can repeat the code or the refresh token.
func (c *Client) convertTokenError(err error) error {
	failure, ok := errors.AsType[*oauth2.RetrieveError](err)
	if !ok {
		return err
	}
	summary := fmt.Errorf("token endpoint answered HTTP status %d with error code %q", failure.Response.StatusCode, failure.ErrorCode)
	return errors.Join(summary, c.ClassifyTokenError(failure))
}

// NewUnlinkedAccount returns an account for the requests between a code exchange and the storing of its token.
func NewUnlinkedAccount(token *oauth2.Token) source.Account {
	return source.Account{UseToken: func(_ context.Context, send func(*oauth2.Token) error) error { return send(token) }}
}

// RejectPartialGrant revokes a token that lacks a permission, so that the platform does not show the user as connected.
func RejectPartialGrant(ctx context.Context, adapter source.Adapter, token *oauth2.Token) error {
	return errors.Join(source.ErrMissingPermission, adapter.RevokeAccess(ctx, NewUnlinkedAccount(token)))
}

// HasScopes reports whether granted, a list separated by commas or spaces, includes all of required.
func HasScopes(granted string, required []string) bool {
	scopes := strings.Fields(strings.ReplaceAll(granted, ",", " "))
	return !slices.ContainsFunc(required, func(scope string) bool { return !slices.Contains(scopes, scope) })
}
