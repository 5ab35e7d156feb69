package pack

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/ratelimit"
	"spokeland/internal/user"
)

const maxPacksPerUser = 20

var (
	failedInvitesPerUser = ratelimit.Limit{Name: "unknown invite codes", MaxCount: 10, Window: 15 * time.Minute}
	errInviteNotFound    = apperror.New(apperror.InviteNotFound, "no pack has this invite code").WithField("code")
)

// Preview describes the pack behind an invite. Unknown codes are rate-limited.
func (s *Service) Preview(ctx context.Context, viewerID db.ID, inviteText string) (db.FindPackPreviewRow, error) {
	if err := s.RateLimiter.Consume(ctx, failedInvitesPerUser, viewerID.String()); err != nil {
		return db.FindPackPreviewRow{}, err
	}
	preview, err := s.Database.FindPackPreview(ctx, db.FindPackPreviewParams{ViewerID: viewerID, InviteCode: parseInvite(inviteText)})
	if errors.Is(err, db.ErrNoRows) {
		return preview, errInviteNotFound
	}
	if err != nil {
		return preview, fmt.Errorf("look up invite code: %w", err)
	}
	return preview, s.RateLimiter.Refund(ctx, failedInvitesPerUser, viewerID.String())
}

// Join makes the viewer a member of the pack behind an invite, unless they are one already.
func (s *Service) Join(ctx context.Context, viewer user.User, inviteText string) (Summary, error) {
	preview, err := s.Preview(ctx, viewer.ID, inviteText)
	if err != nil {
		return Summary{}, err
	}
	err = s.Database.Transact(ctx, func(ctx context.Context) error {
		if err := s.lockJoins(ctx, preview.ID); err != nil {
			return err
		}
		if _, err := user.Lock(ctx, s.Database, viewer.ID); err != nil {
			return err
		}
		// The pack may have been deleted, or its code regenerated, while this request waited for the locks.
		locked, err := s.Database.LockPackRow(ctx, preview.ID)
		if err != nil && !errors.Is(err, db.ErrNoRows) {
			return fmt.Errorf("lock pack %d: %w", preview.ID, err)
		}
		if locked.InviteCode != parseInvite(inviteText) {
			return errInviteNotFound
		}
		return s.addMember(ctx, preview.ID, viewer.ID)
	})
	if err != nil {
		return Summary{}, err
	}
	return s.findSummary(ctx, viewer, preview.ID)
}

// addMember expects the user and the pack to be locked.
func (s *Service) addMember(ctx context.Context, packID, userID db.ID) error {
	packIDs, err := s.Database.ListUserPackIDs(ctx, userID)
	if err != nil || slices.Contains(packIDs, packID) {
		return err
	}
	if len(packIDs) >= maxPacksPerUser {
		return apperror.New(apperror.PackLimitReached, "a user can belong to at most %d packs", maxPacksPerUser)
	}
	s.publishMembershipChange(ctx, packID, userID)
	return s.Database.CreatePackMember(ctx, db.CreatePackMemberParams{PackID: packID, UserID: userID, JoinedAt: s.Now()})
}
