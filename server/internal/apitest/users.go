package apitest

import (
	"crypto/rand"
	"regexp"
	"strings"

	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
)

// City IDs for tests.
const (
	BerlinID     db.ID = 2950159
	LondonID     db.ID = 2643743
	LosAngelesID db.ID = 5368361
	SydneyID     db.ID = 2147714
)

// DefaultColor is the colour of every user from CreateUser.
const DefaultColor = "#22c55e"

var codePattern = regexp.MustCompile(`\d{6}`)

// RequestCode requests a sign-in code and reads it from the mail.
func (s *Server) RequestCode(email string) string {
	s.t.Helper()
	s.NewAnonymousClient().Post("/auth/code", api.CodeRequest{Email: email}).RequireSuccess()
	messages := s.Mailer.ListMessages(email)
	return codePattern.FindString(messages[len(messages)-1].Body)
}

// VerifyCode submits a sign-in code.
func (s *Server) VerifyCode(email, code string) Response {
	return s.NewAnonymousClient().Post("/auth/verify", api.CodeVerification{Email: email, Code: code})
}

// SignIn returns a client with a new session for email. A new account is not onboarded.
func (s *Server) SignIn(email string) Client {
	s.t.Helper()
	session := Decode[api.Session](s.VerifyCode(email, s.RequestCode(email)))
	client := s.NewAnonymousClient()
	client.ID, client.Email, client.Token = session.UserID, email, session.Token
	return client
}

// CreateUser returns a client for a new public user in Berlin.
func (s *Server) CreateUser(displayName string) Client {
	s.t.Helper()
	client := s.SignIn(strings.ToLower(rand.Text()) + "@example.com")
	client.UpdateProfile(api.ProfileUpdate{
		DisplayName: &displayName,
		Color:       new(DefaultColor),
		HomeCityID:  new(BerlinID),
		Visibility:  new(api.VisibilityPublic),
	})
	return client
}

// GetProfile returns the user's profile.
func (c Client) GetProfile() api.Profile {
	c.server.t.Helper()
	return Decode[api.Profile](c.Get("/me"))
}

// UpdateProfile applies an update that must succeed.
func (c Client) UpdateProfile(update api.ProfileUpdate) api.Profile {
	c.server.t.Helper()
	return Decode[api.Profile](c.Patch("/me", update))
}

// SetVisibility changes who sees the user's cells.
func (c Client) SetVisibility(visibility api.Visibility) api.Profile {
	c.server.t.Helper()
	return c.UpdateProfile(api.ProfileUpdate{Visibility: &visibility})
}

// SetHomeCity changes the user's home city.
func (c Client) SetHomeCity(cityID db.ID) api.Profile {
	c.server.t.Helper()
	return c.UpdateProfile(api.ProfileUpdate{HomeCityID: &cityID})
}

// DeleteAccount deletes the user's account.
func (c Client) DeleteAccount() {
	c.server.t.Helper()
	c.Delete("/me").RequireSuccess()
}

// UseDistinctiveUserIDs gives later users IDs that occur in no other text, so that a test can search for them.
func (s *Server) UseDistinctiveUserIDs() {
	s.t.Helper()
	s.ExecuteSQL("ALTER TABLE users ALTER id RESTART WITH 777000777000")
}
