package apitest

import (
	"net/url"
	"slices"

	"spokeland/dev/fake"
	"spokeland/internal/app"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/source"
)

// WithPlatforms returns an Option that makes platforms linkable.
func WithPlatforms(platforms ...source.Platform) Option {
	return func(options *app.Options) { options.Platforms = platforms }
}

// WithFakePlatforms is an Option that makes the fake platforms linkable.
func WithFakePlatforms(options *app.Options) {
	options.Platforms = fake.NewSources().ListPlatforms()
}

// StartAuthorization begins a consent flow and returns the URL of the consent page.
func (c Client) StartAuthorization(name db.Source) *url.URL {
	c.server.t.Helper()
	consentURL, err := url.Parse(Decode[api.Authorization](c.Post("/sources/"+string(name)+"/authorization", nil)).URL)
	RequireNoError(c.server.t, err)
	return consentURL
}

// RequestFakeGrant begins a consent flow and returns a grant that a fake platform accepts.
func (c Client) RequestFakeGrant(name db.Source) api.AuthorizationGrant {
	c.server.t.Helper()
	return api.AuthorizationGrant{Code: new("code"), State: new(c.StartAuthorization(name).Query().Get("state"))}
}

// SubmitGrant finishes a consent flow.
func (c Client) SubmitGrant(name db.Source, grant api.AuthorizationGrant) Response {
	return c.Put("/sources/"+string(name)+"/link", grant)
}

// LinkFakeSource links a fake platform and waits for its first sync.
func (c Client) LinkFakeSource(name db.Source) api.SourceLink {
	c.server.t.Helper()
	c.SubmitGrant(name, c.RequestFakeGrant(name)).RequireSuccess()
	return c.WaitForSync(name)
}

// RequestSync asks for a sync, as the app does when it opens.
func (c Client) RequestSync(name db.Source) Response {
	return c.Post("/rides/import", api.SyncRequest{Source: api.LinkableSource(name)})
}

// GetSourceLink returns the state of one source.
func (c Client) GetSourceLink(name db.Source) api.SourceLink {
	c.server.t.Helper()
	links := Decode[[]api.SourceLink](c.Get("/sources"))
	return links[slices.IndexFunc(links, func(link api.SourceLink) bool { return db.Source(link.Source) == name })]
}

// WaitForSync returns the state of a source once it has no sync queued or running.
func (c Client) WaitForSync(name db.Source) (link api.SourceLink) {
	c.server.t.Helper()
	WaitUntil(c.server.t, "the sync of "+string(name)+" has finished", func() bool {
		link = c.GetSourceLink(name)
		return !link.IsSyncing
	})
	return link
}
