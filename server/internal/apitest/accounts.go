package apitest

// UseDistinctiveUserIDs gives later users IDs that occur in no other text, so that a test can search for them.
func (s *Server) UseDistinctiveUserIDs() {
	s.t.Helper()
	_, err := s.Database.Pool.Exec(s.t.Context(), "ALTER TABLE users ALTER id RESTART WITH 777000777000")
	RequireNoError(s.t, err)
}

// DeleteAccount deletes the user's account.
func (c Client) DeleteAccount() {
	c.server.t.Helper()
	c.Delete("/me").RequireSuccess()
}
