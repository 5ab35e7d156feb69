package pack

import (
	"context"
	"errors"
	"fmt"

	"spokeland/internal/db"
	"spokeland/internal/membership"
)

// RemoveMember ends a membership: the viewer's own, or any in a pack that the viewer owns. Removing a user who is not a
// member succeeds, since the owner's request may have waited offline while that user left.
func (s *Service) RemoveMember(ctx context.Context, viewerID, packID, memberID db.ID) error {
	return s.Database.Transact(ctx, func(ctx context.Context) (err error) {
		if memberID == viewerID {
			_, err = membership.Find(ctx, s.Database, viewerID, packID)
		} else {
			err = s.requireOwner(ctx, viewerID, packID)
		}
		if err != nil {
			return err
		}
		// user.Lock would report a deleted member as the end of the viewer's session.
		if _, err := s.Database.LockUser(ctx, memberID); err != nil && !errors.Is(err, db.ErrNoRows) {
			return fmt.Errorf("lock user %d: %w", memberID, err)
		}
		return s.endMembership(ctx, packID, memberID)
	})
}

// LeaveAll ends all of a user's memberships. The transaction of ctx must have locked the user and their packs.
func (s *Service) LeaveAll(ctx context.Context, userID db.ID) error {
	packIDs, err := s.Database.ListUserPackIDs(ctx, userID)
	if err != nil {
		return fmt.Errorf("list packs of user %d: %w", userID, err)
	}
	for _, packID := range packIDs {
		if err := s.endMembership(ctx, packID, userID); err != nil {
			return err
		}
	}
	return nil
}

// Delete removes a pack that the viewer owns. Its rides stay with their users, and its cells pass to the next pack.
func (s *Service) Delete(ctx context.Context, viewerID, packID db.ID) error {
	return s.Database.Transact(ctx, func(ctx context.Context) error {
		if err := s.requireOwner(ctx, viewerID, packID); err != nil {
			return err
		}
		if err := s.lockJoins(ctx, packID); err != nil {
			return err
		}
		memberIDs, err := s.Database.LockUsersOfPack(ctx, packID)
		if err != nil {
			return fmt.Errorf("lock members of pack %d: %w", packID, err)
		}
		if _, err := s.lockPack(ctx, packID); err != nil {
			return err
		}
		s.publishMembershipChange(ctx, packID, memberIDs...)
		return s.deleteLockedPack(ctx, packID)
	})
}

// endMembership expects the user to be locked. A foreign key clears the user's default pack.
func (s *Service) endMembership(ctx context.Context, packID, userID db.ID) error {
	locked, err := s.lockPack(ctx, packID)
	if err != nil {
		return err
	}
	rowCount, err := s.Database.DeletePackMember(ctx, db.DeletePackMemberParams{PackID: packID, UserID: userID})
	if err != nil || rowCount == 0 {
		return err
	}
	if err := s.Rides.UnassignMemberRides(ctx, userID, packID); err != nil {
		return err
	}
	s.publishMembershipChange(ctx, packID, userID)
	if locked.OwnerID == userID {
		return s.replaceOwner(ctx, packID)
	}
	return nil
}

// replaceOwner passes the pack to its longest-standing member, or deletes it if it has none.
func (s *Service) replaceOwner(ctx context.Context, packID db.ID) error {
	successorID, err := s.Database.FindLongestStandingMemberID(ctx, packID)
	if errors.Is(err, db.ErrNoRows) {
		return s.deleteLockedPack(ctx, packID)
	}
	if err != nil {
		return fmt.Errorf("find the next owner of pack %d: %w", packID, err)
	}
	return s.Database.SetPackOwner(ctx, db.SetPackOwnerParams{ID: packID, OwnerID: successorID})
}

func (s *Service) deleteLockedPack(ctx context.Context, packID db.ID) error {
	if err := s.Rides.UnassignPackRides(ctx, packID); err != nil {
		return err
	}
	return s.Database.DeletePack(ctx, packID)
}

func (s *Service) lockPack(ctx context.Context, packID db.ID) (db.Pack, error) {
	locked, err := s.Database.LockPackRow(ctx, packID)
	if errors.Is(err, db.ErrNoRows) {
		return locked, errMembershipEnded
	}
	return locked, err
}
