package ride

import (
	"context"
	"fmt"

	"spokeland/internal/db"
	"spokeland/internal/realtime"
	"spokeland/internal/user"
)

// Delete deletes one of the user's rides. A tombstone keeps syncs from importing it again.
func (s *Service) Delete(ctx context.Context, userID, rideID db.ID) error {
	return s.transactForUser(ctx, userID, func(ctx context.Context, _ user.User) error {
		if _, err := s.findRide(ctx, userID, rideID); err != nil {
			return err
		}
		return s.deleteWithTombstones(ctx, userID, []db.ID{rideID})
	})
}

// DeleteByExternalID is Delete for a ride that was deleted at its source. It ignores an unknown external ID.
func (s *Service) DeleteByExternalID(ctx context.Context, userID db.ID, source db.Source, externalID string) error {
	return s.transactForUser(ctx, userID, func(ctx context.Context, _ user.User) error {
		rideIDs, err := s.Database.ListRideIDsByExternalID(ctx, db.ListRideIDsByExternalIDParams{UserID: userID, Source: source, ExternalID: externalID})
		if err != nil || len(rideIDs) == 0 {
			return err
		}
		return s.deleteWithTombstones(ctx, userID, rideIDs)
	})
}

// DeleteSourceRides deletes the user's rides and skipped activities from one source. It leaves no tombstones, and
// forgets skipped duplicates, whose originals may now be gone, so that any source can import the rides again.
func (s *Service) DeleteSourceRides(ctx context.Context, userID db.ID, source db.Source) error {
	return s.transactForUser(ctx, userID, func(ctx context.Context, _ user.User) error {
		if err := s.Database.DeleteSourceAndDuplicateSkips(ctx, db.DeleteSourceAndDuplicateSkipsParams{UserID: userID, Source: source}); err != nil {
			return fmt.Errorf("delete skipped activities of user %d: %w", userID, err)
		}
		rideIDs, err := s.Database.ListSourceRideIDs(ctx, db.ListSourceRideIDsParams{UserID: userID, Source: source})
		if err != nil {
			return fmt.Errorf("list %s rides of user %d: %w", source, userID, err)
		}
		return s.deleteRides(ctx, userID, rideIDs, nil)
	})
}

// DeleteUserRides deletes all of a user's rides. It also locks every pack that the user belongs to, so that the caller
// can go on to end those memberships without breaking the lock order.
func (s *Service) DeleteUserRides(ctx context.Context, userID db.ID) error {
	return s.transactForUser(ctx, userID, func(ctx context.Context, _ user.User) error {
		packIDs, err := s.Database.ListUserPackIDs(ctx, userID)
		if err != nil {
			return fmt.Errorf("list packs of user %d: %w", userID, err)
		}
		rideIDs, err := s.Database.ListUserRideIDs(ctx, userID)
		if err != nil {
			return fmt.Errorf("list rides of user %d: %w", userID, err)
		}
		return s.deleteRides(ctx, userID, rideIDs, packIDs)
	})
}

func (s *Service) deleteWithTombstones(ctx context.Context, userID db.ID, rideIDs []db.ID) error {
	if err := s.Database.CreateRideTombstones(ctx, rideIDs); err != nil {
		return fmt.Errorf("create tombstones for user %d: %w", userID, err)
	}
	return s.deleteRides(ctx, userID, rideIDs, nil)
}

// deleteRides first withdraws the rides from all scores, which needs their visits.
func (s *Service) deleteRides(ctx context.Context, userID db.ID, rideIDs, otherPackIDs []db.ID) error {
	err := s.editRides(ctx, rideIDs, otherPackIDs, func(ride *db.Ride) error {
		ride.IsHidden, ride.IsOwnershipEligible = true, false
		return nil
	})
	if err != nil {
		return err
	}
	if err := s.Database.DeleteRides(ctx, rideIDs); err != nil {
		return fmt.Errorf("delete %d rides of user %d: %w", len(rideIDs), userID, err)
	}
	s.Events.PublishToUser(ctx, userID, realtime.TopicRides)
	return nil
}
