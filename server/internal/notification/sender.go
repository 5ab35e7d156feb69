package notification

import (
	"context"
	"fmt"
	"time"

	"spokeland/internal/db"
	"spokeland/internal/realtime"
)

// PushSender delivers messages to a user's phone.
type PushSender interface {
	// Register records the installation on which the user is signed in.
	Register(ctx context.Context, userID db.ID, token string) error
	// Send runs in the transaction that marks message as sent. After an error, it is called again later.
	Send(ctx context.Context, userID db.ID, message Message) error
}

// DatabaseSender is the PushSender that needs no vendor. It stores each message; the app fetches it after the live
// event, or in its background task.
type DatabaseSender struct {
	Database *db.Database
	Events   *realtime.Publisher
	Now      func() time.Time
}

// Register implements PushSender.
func (s *DatabaseSender) Register(ctx context.Context, userID db.ID, token string) error {
	return s.Database.RegisterInstallation(ctx, db.RegisterInstallationParams{UserID: userID, Token: token})
}

// Send implements PushSender.
func (s *DatabaseSender) Send(ctx context.Context, userID db.ID, message Message) error {
	err := s.Database.CreateNotification(ctx, db.CreateNotificationParams{
		UserID: userID, TakerID: message.TakerID, CellID: message.CellID, CellCount: message.CellCount, CreatedAt: s.Now(),
	})
	if err != nil {
		return fmt.Errorf("store notification for user %d: %w", userID, err)
	}
	s.Events.PublishToUser(ctx, userID, realtime.TopicNotifications)
	return nil
}
