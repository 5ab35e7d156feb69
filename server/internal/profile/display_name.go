package profile

import (
	"context"
	"fmt"

	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/name"
)

const (
	displayNameField     = "displayName"
	maxDisplayNameLength = 24
	// reservedNameKey is what others see in place of an anonymized user's name.
	reservedNameKey = "hidden rider"
)

var errNameTaken = apperror.New(apperror.NameTaken, "displayName is already in use").WithField(displayNameField)

// CheckDisplayName fails as Update would if the user chose text as display name.
func (s *Service) CheckDisplayName(ctx context.Context, userID db.ID, text string) error {
	_, key, err := parseDisplayName(text)
	if err != nil {
		return err
	}
	isTaken, err := s.Database.IsDisplayNameTaken(ctx, db.IsDisplayNameTakenParams{DisplayNameKey: key, UserID: userID})
	if err != nil {
		return fmt.Errorf("look up display name: %w", err)
	}
	if isTaken {
		return errNameTaken
	}
	return nil
}

func parseDisplayName(text string) (displayName, key string, err error) {
	displayName, err = name.Normalize(displayNameField, text, maxDisplayNameLength)
	if err != nil {
		return "", "", err
	}
	key = name.BuildKey(displayName)
	if key == reservedNameKey {
		return "", "", errNameTaken
	}
	return displayName, key, nil
}
