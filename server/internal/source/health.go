package source

import (
	"context"
	"time"

	"spokeland/internal/activity"
	"spokeland/internal/db"
	"spokeland/internal/ride"
)

// maxHealthRequestInterval separates one sync from the next. The app sends each sync as a series of requests.
const maxHealthRequestInterval = time.Minute

// HealthActivity is a workout that the app read on the device. See activity.DecodePolyline for its track.
type HealthActivity struct {
	activity.Activity
	Polyline string
	OffsetsS []float64
}

// ImportHealthActivities records a sync of the health store and returns one outcome for each activity.
func (s *Service) ImportHealthActivities(ctx context.Context, userID db.ID, activities []HealthActivity) ([]ride.Outcome, error) {
	receivedAt := s.Now()
	link, err := s.findLink(ctx, userID, db.SourceHealth)
	if err != nil {
		return nil, err
	}
	err = s.changeLink(ctx, link, func(ctx context.Context) error {
		if link.LastSyncAt != nil && receivedAt.Sub(*link.LastSyncAt) > maxHealthRequestInterval {
			if err := s.Database.ResetSyncCounts(ctx, link.ID); err != nil {
				return err
			}
		}
		return s.Database.AddSyncCounts(ctx, db.AddSyncCountsParams{ID: link.ID, LastSyncAt: &receivedAt})
	})
	if err != nil {
		return nil, err
	}

	outcomes := make([]ride.Outcome, len(activities))
	for index, healthActivity := range activities {
		var decodeErr error
		healthActivity.Points, decodeErr = activity.DecodePolyline(healthActivity.Polyline, healthActivity.StartedAt, healthActivity.OffsetsS)
		err := s.changeLink(ctx, link, func(ctx context.Context) (err error) {
			outcomes[index], err = s.importActivity(ctx, link, receivedAt, healthActivity.Activity, decodeErr)
			return err
		})
		if err != nil {
			return nil, err
		}
	}
	return outcomes, nil
}
