package profile

import (
	"context"

	"github.com/jackc/pgerrcode"

	"spokeland/internal/apperror"
	"spokeland/internal/city"
	"spokeland/internal/db"
	"spokeland/internal/membership"
	"spokeland/internal/realtime"
	"spokeland/internal/user"
	"spokeland/internal/week"
)

// Changes lists the fields to update; a nil field keeps its value.
type Changes struct {
	DisplayName                    *string
	Color                          *string
	HomeCityID                     *db.ID
	Visibility                     *db.Visibility
	DefaultPackID                  *db.ID
	ClearsDefaultPack              bool
	IsCellTakenNotificationEnabled *bool
	IsSundayReminderEnabled        *bool
	LastSeenRideID                 *db.ID
	LastRecapWeekKey               *week.Key
}

// Update applies all of changes or, if one is invalid, none.
func (s *Service) Update(ctx context.Context, userID db.ID, changes Changes) (Profile, error) {
	var account user.User
	err := s.Database.Transact(ctx, func(ctx context.Context) (err error) {
		if account, err = user.Lock(ctx, s.Database, userID); err != nil {
			return err
		}
		previous := account.User
		if err := applyDisplayName(&account, changes); err != nil {
			return err
		}
		if err := s.applyHomeCity(&account, changes); err != nil {
			return err
		}
		if err := s.applyDefaultPack(ctx, &account, changes); err != nil {
			return err
		}
		applyPreferences(&account, changes)
		if err := s.saveUser(ctx, account); err != nil {
			return err
		}
		return s.publishChanges(ctx, previous, changes)
	})
	if err != nil {
		return Profile{}, err
	}
	return s.Get(ctx, account)
}

func (s *Service) publishChanges(ctx context.Context, previous db.User, changes Changes) error {
	s.Events.PublishToUser(ctx, previous.ID, realtime.TopicProfile)
	isVisibleToOthers := changes.DisplayName != nil || changes.Color != nil || changes.HomeCityID != nil || changes.Visibility != nil
	if !isVisibleToOthers {
		return nil
	}
	return s.Events.PublishUserChange(ctx, previous)
}

func applyDisplayName(account *user.User, changes Changes) error {
	if changes.DisplayName == nil {
		return nil
	}
	displayName, key, err := parseDisplayName(*changes.DisplayName)
	if err != nil {
		return err
	}
	account.DisplayName, account.DisplayNameKey = displayName, &key
	return nil
}

func (s *Service) applyHomeCity(account *user.User, changes Changes) error {
	if changes.HomeCityID == nil {
		return nil
	}
	homeCity, ok := city.Find(*changes.HomeCityID)
	if !ok {
		return apperror.New(apperror.InvalidRequest, "no city has ID %d", *changes.HomeCityID).WithField("homeCityId")
	}
	previous, now := *account, s.Now()
	account.HomeCity, account.HomeCityID = homeCity, changes.HomeCityID
	// Only a move into the previous week sets the bound, which would also make that week's queued rides late.
	if currentKey := previous.GetCurrentWeek(now).Key; previous.HomeCity != nil && account.GetCurrentWeek(now).Key < currentKey {
		account.EarliestOpenWeekKey = currentKey
	}
	return nil
}

func (s *Service) applyDefaultPack(ctx context.Context, account *user.User, changes Changes) error {
	if changes.ClearsDefaultPack {
		account.DefaultPackID = nil
	}
	if changes.DefaultPackID == nil {
		return nil
	}
	account.DefaultPackID = changes.DefaultPackID
	return membership.RequireDisclosure(ctx, s.Database, account.ID, *changes.DefaultPackID)
}

func applyPreferences(account *user.User, changes Changes) {
	assignIfPresent(&account.Color, changes.Color)
	assignIfPresent(&account.IsCellTakenNotificationEnabled, changes.IsCellTakenNotificationEnabled)
	assignIfPresent(&account.IsSundayReminderEnabled, changes.IsSundayReminderEnabled)
	if changes.Visibility != nil {
		account.Visibility, account.IsVisibilityChosen = *changes.Visibility, true
	}
	// These two only advance, so an edit replayed late from another phone shows nothing twice.
	if changes.LastSeenRideID != nil {
		account.LastSeenRideID = max(account.LastSeenRideID, *changes.LastSeenRideID)
	}
	if changes.LastRecapWeekKey != nil {
		account.LastRecapWeekKey = max(account.LastRecapWeekKey, *changes.LastRecapWeekKey)
	}
}

func assignIfPresent[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}

func (s *Service) saveUser(ctx context.Context, account user.User) error {
	err := s.Database.UpdateUser(ctx, db.UpdateUserParams{
		ID:                             account.ID,
		DisplayName:                    account.DisplayName,
		DisplayNameKey:                 account.DisplayNameKey,
		Color:                          account.Color,
		HomeCityID:                     account.HomeCityID,
		Visibility:                     account.Visibility,
		IsVisibilityChosen:             account.IsVisibilityChosen,
		DefaultPackID:                  account.DefaultPackID,
		IsCellTakenNotificationEnabled: account.IsCellTakenNotificationEnabled,
		IsSundayReminderEnabled:        account.IsSundayReminderEnabled,
		EarliestOpenWeekKey:            account.EarliestOpenWeekKey,
		LastRecapWeekKey:               account.LastRecapWeekKey,
		LastSeenRideID:                 account.LastSeenRideID,
	})
	if db.HasErrorCode(err, pgerrcode.UniqueViolation) {
		return errNameTaken
	}
	return err
}
