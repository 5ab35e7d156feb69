// Package user loads accounts and computes their current week.
package user

import (
	"context"
	"errors"
	"fmt"
	"time"

	"spokeland/internal/apperror"
	"spokeland/internal/city"
	"spokeland/internal/db"
	"spokeland/internal/week"
)

// ErrDeleted is returned for an account that was deleted after a request or job began.
var ErrDeleted = apperror.New(apperror.Unauthenticated, "the account no longer exists")

// User is an account with its home city resolved.
type User struct {
	db.User
	// HomeCity is nil until onboarding sets it.
	HomeCity *city.City
}

// FromRow resolves the home city of a users row.
func FromRow(row db.User) User {
	result := User{User: row}
	if row.HomeCityID != nil {
		result.HomeCity, _ = city.Find(*row.HomeCityID)
	}
	return result
}

// Find loads a user.
func Find(ctx context.Context, database *db.Database, id db.ID) (User, error) {
	return convertResult(database.FindUser(ctx, id))
}

// Lock loads a user and locks the row until the transaction of ctx ends.
// Every change to a user's profile, rides or memberships takes this lock first.
func Lock(ctx context.Context, database *db.Database, id db.ID) (User, error) {
	return convertResult(database.LockUser(ctx, id))
}

func convertResult(row db.User, err error) (User, error) {
	if errors.Is(err, db.ErrNoRows) {
		return User{}, ErrDeleted
	}
	if err != nil {
		return User{}, fmt.Errorf("load user: %w", err)
	}
	return FromRow(row), nil
}

// HasProfile reports whether the user has the name, colour and home city that the game needs.
func (u User) HasProfile() bool {
	return u.DisplayName != "" && u.Color != "" && u.HomeCity != nil
}

// IsOnboarded reports whether the user has a profile and has chosen a visibility.
func (u User) IsOnboarded() bool {
	return u.HasProfile() && u.IsVisibilityChosen
}

// GetLocation returns the time zone of the home city, or UTC without one.
func (u User) GetLocation() *time.Location {
	if u.HomeCity == nil {
		return time.UTC
	}
	return u.HomeCity.Location
}

// GetCurrentWeek returns the week in which the user competes at now. Moving west never returns to an ended week.
func (u User) GetCurrentWeek(now time.Time) week.Week {
	location := u.GetLocation()
	return max(week.Find(now, location).Key, u.EarliestOpenWeekKey).In(location)
}

// IsWeekOpen reports whether the week with the given key and end had not ended for the user at instant.
func (u User) IsWeekOpen(key week.Key, endsAt, instant time.Time) bool {
	return instant.Before(endsAt) && key >= u.EarliestOpenWeekKey
}
