package apitest

import "spokeland/internal/httpapi/api"

// ListNotifications returns the user's unacknowledged notifications.
func (c Client) ListNotifications() []api.Notification {
	c.server.t.Helper()
	return Decode[[]api.Notification](c.Get("/notifications"))
}

// WaitUntilNotificationsSent waits for the jobs that the imports so far have queued.
func (s *Server) WaitUntilNotificationsSent() {
	s.t.Helper()
	WaitUntil(s.t, "all notifications are sent", func() bool { return s.CountRows("SELECT count(*) FROM unsent_cell_losses") == 0 })
}
