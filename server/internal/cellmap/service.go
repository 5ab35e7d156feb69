// Package cellmap reads the territory for one viewer: maps, cell rankings, targets and explorer statistics.
// Nothing that it returns identifies a user or a pack that the viewer may not see.
package cellmap

import (
	"context"
	"time"

	"spokeland/internal/db"
	"spokeland/internal/membership"
	"spokeland/internal/ratelimit"
	"spokeland/internal/user"
	"spokeland/internal/week"
)

// Service reads the tables that package territory maintains.
type Service struct {
	Database    *db.Database
	RateLimiter *ratelimit.Limiter
	Now         func() time.Time
}

// Identity names a user or a pack. The zero value is one that is hidden from the viewer.
type Identity struct {
	ID    db.ID
	Name  string
	Color string
}

// IsAnonymized reports whether the identity is hidden from the viewer.
func (i Identity) IsAnonymized() bool {
	return i.ID == 0
}

// View is the side from which a viewer looks at the contest: as themselves, or as one of their packs.
type View struct {
	viewer  user.User
	scope   db.Scope
	ownerID db.ID
	week    week.Week
}

// SelectView returns the viewer's own view if packID is nil. A pack's view is for its members only.
func (s *Service) SelectView(ctx context.Context, viewer user.User, packID *db.ID) (View, error) {
	view := View{viewer: viewer, scope: db.ScopeIndividual, ownerID: viewer.ID, week: viewer.GetCurrentWeek(s.Now())}
	if packID == nil {
		return view, nil
	}
	if _, err := membership.Find(ctx, s.Database, viewer.ID, *packID); err != nil {
		return View{}, err
	}
	view.scope, view.ownerID = db.ScopePack, *packID
	return view, nil
}
