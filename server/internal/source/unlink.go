package source

import (
	"context"
	"errors"
	"fmt"

	"github.com/riverqueue/river"

	"spokeland/internal/db"
)

// maxRevocationAttemptCount spans about 11 hours with the queue's backoff.
const maxRevocationAttemptCount = 12

// Unlink removes the user's link, if there is one, and revokes its token in the background.
func (s *Service) Unlink(ctx context.Context, userID db.ID, source db.Source, deletesRides bool) error {
	return s.changeLinks(ctx, userID, func(ctx context.Context) error {
		if deletesRides {
			if err := s.Rides.DeleteSourceRides(ctx, userID, source); err != nil {
				return err
			}
		}
		link, err := s.findLink(ctx, userID, source)
		if err != nil {
			return ignoreObsolete(err)
		}
		return s.removeLink(ctx, link)
	})
}

// UnlinkAll removes all of a user's links. What remains until their tokens are revoked does not identify the user.
func (s *Service) UnlinkAll(ctx context.Context, userID db.ID) error {
	return s.changeLinks(ctx, userID, func(ctx context.Context) error {
		rows, err := s.Database.ListSourceLinks(ctx, userID)
		if err != nil {
			return fmt.Errorf("list source links: %w", err)
		}
		for _, row := range rows {
			if err := s.removeLink(ctx, row.SourceLink); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) removeLink(ctx context.Context, link db.SourceLink) error {
	if err := s.Database.DeleteSourceLink(ctx, link.ID); err != nil {
		return fmt.Errorf("delete source link %s: %w", link.ID, err)
	}
	return s.releaseToken(ctx, link)
}

func (s *Service) releaseToken(ctx context.Context, link db.SourceLink) error {
	switch {
	case link.TokenID == nil:
		return nil
	case !s.isAvailable(link.Source):
		return s.Database.DeleteSourceToken(ctx, *link.TokenID)
	default:
		return s.Jobs.Enqueue(ctx, revocationArgs{Source: link.Source, TokenID: *link.TokenID})
	}
}

// revocationArgs has no user ID, so that the job outlives the deletion of the account.
type revocationArgs struct {
	Source  db.Source `json:"source"`
	TokenID db.ID     `json:"tokenId"`
}

func (revocationArgs) Kind() string { return "revoke_source_token" }

func (a revocationArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: getQueueName(a.Source)}
}

func (s *Service) workRevocation(ctx context.Context, job *river.Job[revocationArgs]) error {
	err := ignoreObsolete(s.revokeToken(ctx, job.Args))
	if quota, ok := errors.AsType[*QuotaError](err); ok {
		return river.JobSnooze(quota.ResetDelay)
	}
	if err != nil && !isRevocation(err) {
		if job.Attempt < maxRevocationAttemptCount {
			return err
		}
		s.Logger.Error("deleting a token that could not be revoked", "source", job.Args.Source, "error", err)
	}
	return s.Database.DeleteSourceToken(ctx, job.Args.TokenID)
}

func (s *Service) revokeToken(ctx context.Context, arguments revocationArgs) error {
	platform, account, err := s.openAccount(ctx, arguments.Source, arguments.TokenID)
	if err != nil {
		return err
	}
	// Platforms revoke all of an account's tokens at once, which would end a link that was made in the meantime.
	_, err = s.Database.FindSourceLinkByAccount(ctx, db.FindSourceLinkByAccountParams{Source: arguments.Source, AccountID: account.ID})
	if !errors.Is(err, db.ErrNoRows) {
		return err
	}
	return platform.Adapter.RevokeAccess(ctx, account)
}
