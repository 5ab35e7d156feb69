package pack

import (
	"context"
	"fmt"
	"math"
	"time"

	"spokeland/internal/db"
	"spokeland/internal/membership"
	"spokeland/internal/paging"
	"spokeland/internal/realtime"
	"spokeland/internal/user"
)

// MemberPage is one page of a pack's members, whose traversal counts expire at ResetsAt.
type MemberPage struct {
	paging.Page[db.ListPackMembersRow]
	ResetsAt time.Time
}

// memberPosition has the ranges of its SQL parameters, so that a cursor outside them is refused as invalid.
type memberPosition struct {
	TraversalCount int32
	UserID         db.ID
}

// ListMembers returns the members of one of the viewer's packs, by this week's traversals for the pack, most first.
func (s *Service) ListMembers(ctx context.Context, viewer user.User, packID db.ID, request paging.Request) (MemberPage, error) {
	position, err := paging.DecodeCursor(request, memberPosition{TraversalCount: math.MaxInt32})
	if err != nil {
		return MemberPage{}, err
	}
	if position.TraversalCount < 0 {
		return MemberPage{}, paging.ErrInvalidCursor
	}
	if _, err := membership.Find(ctx, s.Database, viewer.ID, packID); err != nil {
		return MemberPage{}, err
	}
	currentWeek := viewer.GetCurrentWeek(s.Now())
	members, err := s.Database.ListPackMembers(ctx, db.ListPackMembersParams{
		PackID:              packID,
		WeekKey:             currentWeek.Key,
		AfterTraversalCount: int(position.TraversalCount),
		AfterUserID:         position.UserID,
		RowLimit:            request.Limit + 1,
	})
	if err != nil {
		return MemberPage{}, fmt.Errorf("list members of pack %d: %w", packID, err)
	}
	page, err := paging.BuildPage(request, members, func(member db.ListPackMembersRow) memberPosition {
		return memberPosition{TraversalCount: int32(member.TraversalCount), UserID: member.ID}
	})
	return MemberPage{Page: page, ResetsAt: currentWeek.EndsAt}, err
}

// AcceptDisclosure records that the member accepts that their assigned rides appear on the pack's map.
func (s *Service) AcceptDisclosure(ctx context.Context, userID, packID db.ID) error {
	return s.Database.Transact(ctx, func(ctx context.Context) error {
		if _, err := membership.Find(ctx, s.Database, userID, packID); err != nil {
			return err
		}
		s.Events.PublishToUser(ctx, userID, realtime.TopicPacks)
		return s.Database.AcceptPackDisclosure(ctx, db.AcceptPackDisclosureParams{PackID: packID, UserID: userID, Now: s.Now()})
	})
}
