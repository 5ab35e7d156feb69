package pack

import (
	"context"
	"fmt"

	"spokeland/internal/db"
	"spokeland/internal/name"
	"spokeland/internal/realtime"
	"spokeland/internal/user"
)

const maxNameLength = 32

// Changes lists the fields to update; a nil field keeps its value.
type Changes struct {
	Name  *string
	Color *string
}

// Create makes a pack with the viewer as its owner and only member.
func (s *Service) Create(ctx context.Context, viewer user.User, nameText, color string) (Summary, error) {
	packName, err := normalizeName(nameText)
	if err != nil {
		return Summary{}, err
	}
	var packID db.ID
	err = s.Database.Transact(ctx, func(ctx context.Context) (err error) {
		if _, err := user.Lock(ctx, s.Database, viewer.ID); err != nil {
			return err
		}
		packID, err = s.Database.CreatePack(ctx, db.CreatePackParams{
			Name: packName, Color: color, OwnerID: viewer.ID, InviteCode: generateInviteCode(), CreatedAt: s.Now(),
		})
		if err != nil {
			return fmt.Errorf("create pack: %w", err)
		}
		return s.addMember(ctx, packID, viewer.ID)
	})
	if err != nil {
		return Summary{}, err
	}
	return s.findSummary(ctx, viewer, packID)
}

// Update changes the name or colour of a pack that the viewer owns.
func (s *Service) Update(ctx context.Context, viewer user.User, packID db.ID, changes Changes) (Summary, error) {
	update := db.UpdatePackParams{ID: packID, Color: changes.Color}
	if changes.Name != nil {
		packName, err := normalizeName(*changes.Name)
		if err != nil {
			return Summary{}, err
		}
		update.Name = &packName
	}
	if err := s.updateAsOwner(ctx, viewer.ID, update); err != nil {
		return Summary{}, err
	}
	s.Events.PublishTerritoryChange(ctx, realtime.TerritoryChange{PackIDs: []db.ID{packID}})
	return s.findSummary(ctx, viewer, packID)
}

// RegenerateInviteCode replaces the code of a pack that the viewer owns.
func (s *Service) RegenerateInviteCode(ctx context.Context, viewer user.User, packID db.ID) (Summary, error) {
	if err := s.updateAsOwner(ctx, viewer.ID, db.UpdatePackParams{ID: packID, InviteCode: new(generateInviteCode())}); err != nil {
		return Summary{}, err
	}
	s.Events.PublishToPack(ctx, packID, realtime.TopicPacks)
	return s.findSummary(ctx, viewer, packID)
}

// updateAsOwner does not lock the pack first. A new invite code needs a stronger row lock, and upgrading to it could
// deadlock with an import.
func (s *Service) updateAsOwner(ctx context.Context, viewerID db.ID, update db.UpdatePackParams) error {
	return s.Database.Transact(ctx, func(ctx context.Context) error {
		if err := s.requireOwner(ctx, viewerID, update.ID); err != nil {
			return err
		}
		return s.Database.UpdatePack(ctx, update)
	})
}

func normalizeName(text string) (string, error) {
	return name.Normalize("name", text, maxNameLength)
}
