package source

import (
	"context"
	"errors"
	"fmt"
	"time"

	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/ratelimit"
	"spokeland/internal/user"
)

const (
	// syncSchedule includes 23:55 in every time zone, since all offsets are multiples of 15 minutes.
	syncSchedule         = "10,25,40,55 * * * *"
	routineSyncInterval  = 12 * time.Hour
	lastHourSyncInterval = 10 * time.Minute

	// The rest of each quota is left for webhooks, tracks and the app's requests.
	burstQuotaPercent = 50
	// dailyQuotaPercent applies to routine and last-hour syncs separately, so that the former cannot starve the latter.
	dailyQuotaPercent = 20
)

// ScheduleSyncs requests the listings that make up for lost webhooks, as many as each platform's quota allows.
func (s *Service) ScheduleSyncs(ctx context.Context) error {
	var failures []error
	for _, platform := range s.Platforms {
		failures = append(failures, s.schedulePlatformSyncs(ctx, platform))
	}
	return errors.Join(failures...)
}

func (s *Service) schedulePlatformSyncs(ctx context.Context, platform Platform) error {
	now := s.Now()
	rows, err := s.Database.ListIdleSourceLinks(ctx, db.ListIdleSourceLinksParams{
		Source: platform.Source, AttemptedBefore: now.Add(-lastHourSyncInterval),
	})
	if err != nil {
		return fmt.Errorf("list idle links of %s: %w", platform.Source, err)
	}
	var lastHourLinks, routineLinks []db.SourceLink
	for _, row := range rows {
		weekEndsAt := user.FromRow(db.User{HomeCityID: row.HomeCityID}).GetCurrentWeek(now).EndsAt
		if weekEndsAt.Sub(now) <= time.Hour {
			lastHourLinks = append(lastHourLinks, row.SourceLink)
		} else if now.Sub(*row.SourceLink.LastAttemptAt) >= routineSyncInterval {
			routineLinks = append(routineLinks, row.SourceLink)
		}
	}

	batchSize := max(1, platform.Quota.BurstSyncCount*burstQuotaPercent/100)
	lastHourLinks = lastHourLinks[:min(len(lastHourLinks), batchSize)]
	routineLinks = routineLinks[:min(len(routineLinks), batchSize-len(lastHourLinks))]
	return errors.Join(
		s.requestWithinBudget(ctx, platform, "last-hour syncs", lastHourLinks),
		s.requestWithinBudget(ctx, platform, "routine syncs", routineLinks),
	)
}

func (s *Service) requestWithinBudget(ctx context.Context, platform Platform, budgetName string, links []db.SourceLink) error {
	budget := ratelimit.Limit{Name: budgetName, MaxCount: platform.Quota.DailySyncCount * dailyQuotaPercent / 100, Window: 24 * time.Hour}
	for _, link := range links {
		err := s.RateLimiter.Consume(ctx, budget, string(platform.Source))
		if apperror.HasCode(err, apperror.RateLimited) {
			return nil
		}
		if err != nil {
			return err
		}
		err = s.changeLink(ctx, link, func(ctx context.Context) error {
			return s.beginSync(ctx, link, syncRequest{receivedAt: s.Now()})
		})
		if ignoreObsolete(err) != nil {
			return err
		}
	}
	return nil
}
