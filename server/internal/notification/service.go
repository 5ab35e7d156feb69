// Package notification tells users that their cells were taken.
package notification

import (
	"context"
	"fmt"
	"slices"
	"time"

	"spokeland/internal/db"
	"spokeland/internal/jobs"
	"spokeland/internal/user"
)

const (
	maxListLength = 50
	// retention is one week, after which the contest that a notification is about has ended.
	retention = 7 * 24 * time.Hour
)

// Service sends notifications and lists the stored ones.
type Service struct {
	Database *db.Database
	Jobs     *jobs.Queue
	Sender   PushSender
	Now      func() time.Time
}

// Notification is a stored Message.
type Notification struct {
	Message
	ID        db.ID
	CreatedAt time.Time
}

// List returns the viewer's newest unacknowledged notifications, oldest first, or none while the viewer has them disabled.
// Each is worded by the taker's present name and visibility.
func (s *Service) List(ctx context.Context, viewer user.User) ([]Notification, error) {
	if !viewer.IsCellTakenNotificationEnabled {
		return nil, nil
	}
	rows, err := s.Database.ListNewestNotifications(ctx, db.ListNewestNotificationsParams{UserID: viewer.ID, RowLimit: maxListLength})
	if err != nil {
		return nil, fmt.Errorf("list notifications of user %d: %w", viewer.ID, err)
	}
	var notifications []Notification
	for _, row := range slices.Backward(rows) {
		stored := row.Notification
		loss := Loss{TakerID: stored.TakerID, CellID: stored.CellID, CellCount: stored.CellCount}
		notifications = append(notifications, Notification{
			Message: composeMessage(loss, row.TakerName, row.IsTakerVisible), ID: stored.ID, CreatedAt: stored.CreatedAt,
		})
	}
	return notifications, nil
}

// Acknowledge deletes the user's notifications up to and including throughID.
func (s *Service) Acknowledge(ctx context.Context, userID, throughID db.ID) error {
	return s.Database.DeleteNotificationsThrough(ctx, db.DeleteNotificationsThroughParams{UserID: userID, ThroughID: throughID})
}

// PurgeExpired deletes the notifications older than the retention period.
func (s *Service) PurgeExpired(ctx context.Context) error {
	return s.Database.PurgeNotifications(ctx, s.Now().Add(-retention))
}
