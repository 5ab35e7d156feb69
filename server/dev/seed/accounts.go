package seed

import (
	"context"
	"net/url"

	"spokeland/internal/db"
	"spokeland/internal/pack"
	"spokeland/internal/profile"
	"spokeland/internal/source"
	"spokeland/internal/user"
)

const berlinID db.ID = 2950159

// findOrCreateAccount leaves an existing account as the developer has changed it.
func (s *seeder) findOrCreateAccount(ctx context.Context, demo User) (user.User, error) {
	userID, err := s.database.FindOrCreateUser(ctx, db.FindOrCreateUserParams{Email: demo.GetEmail(), CreatedAt: s.now})
	if err != nil {
		return user.User{}, err
	}
	account, err := user.Find(ctx, s.database, userID)
	if err != nil || account.HasProfile() {
		return account, err
	}

	created, err := s.server.Profiles.Update(ctx, userID, profile.Changes{
		DisplayName: &demo.DisplayName, Color: &demo.Color, HomeCityID: new(berlinID), Visibility: &demo.Visibility,
	})
	if err != nil {
		return user.User{}, err
	}
	if demo.packName != "" {
		if err := s.setUpDefaultPack(ctx, created.User, demo.packName); err != nil {
			return user.User{}, err
		}
	}
	return created.User, s.linkSource(ctx, userID)
}

func (s *seeder) setUpDefaultPack(ctx context.Context, account user.User, packName string) (err error) {
	var summary pack.Summary
	if inviteCode, ok := s.inviteCodes[packName]; ok {
		summary, err = s.server.Packs.Join(ctx, account, inviteCode)
	} else {
		summary, err = s.server.Packs.Create(ctx, account, packName, packColors[packName])
	}
	if err != nil {
		return err
	}
	s.inviteCodes[packName] = summary.Pack.InviteCode
	if err := s.server.Packs.AcceptDisclosure(ctx, account.ID, summary.Pack.ID); err != nil {
		return err
	}
	_, err = s.server.Profiles.Update(ctx, account.ID, profile.Changes{DefaultPackID: &summary.Pack.ID})
	return err
}

func (s *seeder) linkSource(ctx context.Context, userID db.ID) error {
	consentURL, err := s.server.Sources.StartAuthorization(ctx, userID, rideSource)
	if err != nil {
		return err
	}
	parsed, err := url.Parse(consentURL)
	if err != nil {
		return err
	}
	return s.server.Sources.Link(ctx, userID, rideSource, source.Grant{Code: "demo", State: parsed.Query().Get("state")})
}
