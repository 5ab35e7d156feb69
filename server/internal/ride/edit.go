package ride

import (
	"context"
	"fmt"

	"spokeland/internal/db"
	"spokeland/internal/territory"
)

// lockPacks locks the packs of the given rides and otherPackIDs, in ascending order.
func (s *Service) lockPacks(ctx context.Context, rideIDs []db.ID, otherPackIDs ...db.ID) error {
	if err := s.Database.LockPacksOfRides(ctx, db.LockPacksOfRidesParams{RideIds: rideIDs, OtherPackIds: otherPackIDs}); err != nil {
		return fmt.Errorf("lock packs: %w", err)
	}
	return nil
}

// editRides applies edit to each ride, stores the results and rescores them. It first locks the rides' packs together
// with otherPackIDs. It reads the rides only then, because deleting a pack unassigns the rides of former members
// without locking those users.
func (s *Service) editRides(ctx context.Context, rideIDs, otherPackIDs []db.ID, edit func(*db.Ride) error) error {
	if err := s.lockPacks(ctx, rideIDs, otherPackIDs...); err != nil {
		return err
	}
	rides, err := s.Database.ListRidesByID(ctx, rideIDs)
	if err != nil {
		return fmt.Errorf("load %d rides: %w", len(rideIDs), err)
	}
	changes := make([]territory.RideChange, len(rides))
	for index, ride := range rides {
		if err := edit(&ride); err != nil {
			return err
		}
		changes[index] = territory.RideChange{Before: &rides[index], After: ride}
	}
	if err := s.Database.UpdateRideStates(ctx, collectStates(changes)); err != nil {
		return fmt.Errorf("update %d rides: %w", len(changes), err)
	}
	_, err = s.Territory.Rescore(ctx, changes)
	return err
}

func collectStates(changes []territory.RideChange) db.UpdateRideStatesParams {
	var states db.UpdateRideStatesParams
	for _, change := range changes {
		ride := change.After
		states.Ids = append(states.Ids, ride.ID)
		states.PackIds = append(states.PackIds, getIDOrZero(ride.PackID))
		states.HiddenFlags = append(states.HiddenFlags, ride.IsHidden)
		states.PrivateFlags = append(states.PrivateFlags, ride.IsPrivateAtSource)
		states.EligibleFlags = append(states.EligibleFlags, ride.IsOwnershipEligible)
	}
	return states
}

func getIDOrZero(id *db.ID) db.ID {
	if id == nil {
		return 0
	}
	return *id
}
