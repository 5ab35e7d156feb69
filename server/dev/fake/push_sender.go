package fake

import (
	"context"
	"sync"

	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/notification"
)

// SentNotification is one message that a PushSender recorded.
type SentNotification struct {
	UserID db.ID       `json:"userId"`
	Title  string      `json:"title"`
	Body   string      `json:"body"`
	CellID grid.CellID `json:"cellId"`
}

// PushSender records messages, and forwards every call to the sender that it wraps, so that the app still receives them.
type PushSender struct {
	notification.PushSender

	mutex         sync.Mutex
	notifications []SentNotification
}

// Wrap is the value for app.Options.WrapPushSender.
func (s *PushSender) Wrap(next notification.PushSender) notification.PushSender {
	s.PushSender = next
	return s
}

// Send implements notification.PushSender.
func (s *PushSender) Send(ctx context.Context, userID db.ID, message notification.Message) error {
	db.RunAfterCommit(ctx, func(context.Context) {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		s.notifications = append(s.notifications, SentNotification{
			UserID: userID, Title: message.Title, Body: message.Body, CellID: message.CellID,
		})
	})
	return s.PushSender.Send(ctx, userID, message)
}

// ListNotifications returns the recorded messages, oldest first.
func (s *PushSender) ListNotifications() []SentNotification {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return append([]SentNotification{}, s.notifications...)
}
