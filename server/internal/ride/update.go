package ride

import (
	"context"
	"fmt"

	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/membership"
	"spokeland/internal/realtime"
	"spokeland/internal/user"
)

// Changes lists what to update in a ride.
type Changes struct {
	// SetsPack assigns the ride to PackID, or to no pack if that is nil.
	SetsPack bool
	PackID   *db.ID
	// IsHidden is nil to keep the value.
	IsHidden *bool
}

// Update applies all of changes to one of the user's rides or, if one is refused, none.
func (s *Service) Update(ctx context.Context, userID, rideID db.ID, changes Changes) (Summary, error) {
	var summary Summary
	err := s.transactForUser(ctx, userID, func(ctx context.Context, account user.User) (err error) {
		if summary, err = s.findSummary(ctx, userID, rideID); err != nil {
			return err
		}
		s.Events.PublishToUser(ctx, userID, realtime.TopicRides)
		return s.editRides(ctx, []db.ID{rideID}, []db.ID{getIDOrZero(changes.PackID)}, func(ride *db.Ride) error {
			if changes.SetsPack {
				if err := s.setPack(ctx, account, ride, changes.PackID); err != nil {
					return err
				}
			}
			if changes.IsHidden != nil {
				s.setHidden(account, ride, *changes.IsHidden)
			}
			summary.Ride = *ride
			return nil
		})
	})
	return summary, err
}

// SetPrivateAtSource records a ride's privacy at its source, and ignores an unknown external ID. Only the change to
// private hides the ride, so that the user's own choice stands until then.
func (s *Service) SetPrivateAtSource(ctx context.Context, userID db.ID, source db.Source, externalID string, isPrivate bool) error {
	return s.transactForUser(ctx, userID, func(ctx context.Context, account user.User) error {
		rideIDs, err := s.Database.ListRideIDsByExternalID(ctx, db.ListRideIDsByExternalIDParams{UserID: userID, Source: source, ExternalID: externalID})
		if err != nil || len(rideIDs) == 0 {
			return err
		}
		return s.editRides(ctx, rideIDs, nil, func(ride *db.Ride) error {
			if ride.IsPrivateAtSource != isPrivate {
				ride.IsPrivateAtSource = isPrivate
				s.setHidden(account, ride, ride.IsHidden || isPrivate)
				s.Events.PublishToUser(ctx, userID, realtime.TopicRides)
			}
			return nil
		})
	})
}

// UnassignMemberRides takes a departing member's rides from a pack, except those of weeks that have ended.
func (s *Service) UnassignMemberRides(ctx context.Context, userID, packID db.ID) error {
	return s.transactForUser(ctx, userID, func(ctx context.Context, account user.User) error {
		rideIDs, err := s.Database.ListMemberRideIDs(ctx, db.ListMemberRideIDsParams{UserID: userID, PackID: packID, Now: s.Now()})
		if err != nil {
			return fmt.Errorf("list rides of user %d in pack %d: %w", userID, packID, err)
		}
		s.Events.PublishToUser(ctx, userID, realtime.TopicRides)
		return s.editRides(ctx, rideIDs, nil, func(ride *db.Ride) error {
			if s.isWeekOpen(account, ride) {
				ride.PackID = nil
			}
			return nil
		})
	})
}

// UnassignPackRides takes all rides from a pack that is about to be deleted, which removes it from every week's contest.
// It locks the pack and no user.
func (s *Service) UnassignPackRides(ctx context.Context, packID db.ID) error {
	return s.Database.Transact(ctx, func(ctx context.Context) error {
		if err := s.lockPacks(ctx, nil, packID); err != nil {
			return err
		}
		rideIDs, err := s.Database.ListPackRideIDs(ctx, packID)
		if err != nil {
			return fmt.Errorf("list rides of pack %d: %w", packID, err)
		}
		s.Events.PublishToPack(ctx, packID, realtime.TopicRides)
		return s.editRides(ctx, rideIDs, nil, func(ride *db.Ride) error {
			ride.PackID = nil
			return nil
		})
	})
}

func (s *Service) setPack(ctx context.Context, account user.User, ride *db.Ride, packID *db.ID) error {
	if isSamePack(ride.PackID, packID) {
		return nil
	}
	if !s.isWeekOpen(account, ride) {
		return apperror.New(apperror.WeekEnded, "the pack of ride %d cannot change: week %s has ended", ride.ID, ride.WeekKey).WithField("packId")
	}
	ride.PackID = packID
	if packID == nil {
		return nil
	}
	return membership.RequireDisclosure(ctx, s.Database, account.ID, *packID)
}

func isSamePack(a, b *db.ID) bool {
	return a == b || a != nil && b != nil && *a == *b
}

// setHidden leaves the eligibility of a ride whose week has ended as it is, so past ownership stays frozen.
func (s *Service) setHidden(account user.User, ride *db.Ride, isHidden bool) {
	ride.IsHidden = isHidden
	if s.isWeekOpen(account, ride) {
		ride.IsOwnershipEligible = !isHidden
	}
}

func (s *Service) isWeekOpen(account user.User, ride *db.Ride) bool {
	return !ride.IsLate && account.IsWeekOpen(ride.WeekKey, ride.WeekEndsAt, s.Now())
}
