// Package seed fills the dev database with a demo Berlin, through the product's own services.
package seed

import (
	"context"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"

	"spokeland/internal/app"
	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/profile"
	"spokeland/internal/ride"
	"spokeland/internal/user"
)

const (
	weekCount   = 8
	workerCount = 4
	rideSource  = db.SourceGarmin
)

type seeder struct {
	server      *app.App
	database    *db.Database
	now         time.Time
	inviteCodes map[string]string
}

// Run creates the demo accounts and imports their rides of the last eight weeks, skipping what exists already.
func Run(ctx context.Context, server *app.App, database *db.Database, now time.Time) error {
	routesByDistrict, err := loadRoutesByDistrict()
	if err != nil {
		return err
	}
	s := &seeder{server: server, database: database, now: now, inviteCodes: map[string]string{}}

	// Notifications are off while the rides arrive, so that no demo user opens the app to dozens of them.
	accounts := map[int]user.User{}
	for userIndex, demo := range Users {
		account, err := s.findOrCreateAccount(ctx, demo)
		if apperror.HasCode(err, apperror.NameTaken) {
			continue
		}
		if err != nil {
			return fmt.Errorf("seed account %s: %w", demo.DisplayName, err)
		}
		accounts[userIndex] = account
		if _, err := server.Profiles.Update(ctx, account.ID, profile.Changes{IsCellTakenNotificationEnabled: new(false)}); err != nil {
			return err
		}
	}

	if err := s.importAllRides(ctx, accounts, routesByDistrict); err != nil {
		return err
	}
	for _, account := range accounts {
		if err := s.finishAccount(ctx, account); err != nil {
			return err
		}
	}
	return nil
}

func (s *seeder) importAllRides(ctx context.Context, accounts map[int]user.User, routesByDistrict map[string][]route) error {
	var imports errgroup.Group
	imports.SetLimit(workerCount)
	for userIndex, account := range accounts {
		imports.Go(func() error {
			return s.importRides(ctx, account, userIndex, routesByDistrict[Users[userIndex].district])
		})
	}
	return imports.Wait()
}

func (s *seeder) importRides(ctx context.Context, account user.User, userIndex int, routes []route) error {
	currentWeekKey := account.GetCurrentWeek(s.now).Key
	for weekKey := currentWeekKey.Add(1 - weekCount); weekKey <= currentWeekKey; weekKey = weekKey.Add(1) {
		for _, planned := range planWeek(userIndex, routes, weekKey.In(account.GetLocation()), s.now) {
			origin := ride.Origin{UserID: account.ID, Source: rideSource, ReceivedAt: planned.StartedAt}
			if _, err := s.server.Rides.Import(ctx, origin, planned); err != nil {
				return err
			}
		}
	}
	return nil
}

// finishAccount turns notifications on again, and marks the ride result and the recap of the seeded rides as seen.
func (s *seeder) finishAccount(ctx context.Context, account user.User) error {
	unseen, err := s.server.Rides.GetUnseen(ctx, account)
	if err != nil {
		return err
	}
	_, err = s.server.Profiles.Update(ctx, account.ID, profile.Changes{
		IsCellTakenNotificationEnabled: new(true),
		LastSeenRideID:                 &unseen.LastRideID,
		LastRecapWeekKey:               new(account.GetCurrentWeek(s.now).Key.Add(-1)),
	})
	return err
}
