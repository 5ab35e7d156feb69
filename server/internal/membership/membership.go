// Package membership checks what a user may do with a pack.
package membership

import (
	"context"
	"errors"
	"fmt"

	"spokeland/internal/apperror"
	"spokeland/internal/db"
)

// Find returns the user's membership. To a non-member, a pack is indistinguishable from one that does not exist.
func Find(ctx context.Context, database *db.Database, userID, packID db.ID) (db.PackMember, error) {
	member, err := database.FindMembership(ctx, db.FindMembershipParams{PackID: packID, UserID: userID})
	if errors.Is(err, db.ErrNoRows) {
		return member, apperror.New(apperror.PackNotFound, "the viewer is not a member of a pack with ID %d", packID)
	}
	if err != nil {
		return member, fmt.Errorf("load membership of user %d in pack %d: %w", userID, packID, err)
	}
	return member, nil
}

// RequireDisclosure fails unless the user is a member who has accepted the pack's disclosure.
func RequireDisclosure(ctx context.Context, database *db.Database, userID, packID db.ID) error {
	member, err := Find(ctx, database, userID, packID)
	if err != nil {
		return err
	}
	if member.DisclosureAcceptedAt == nil {
		return apperror.New(apperror.DisclosureRequired, "the viewer has not accepted the disclosure of pack %d", packID)
	}
	return nil
}
