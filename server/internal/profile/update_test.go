package profile_test

import (
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/week"
)

var profileWithoutVisibility = api.ProfileUpdate{
	DisplayName: new("Nightowl"), Color: new(apitest.DefaultColor), HomeCityID: new(apitest.BerlinID),
}

func TestNewAccountIsPrivate(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("rider@example.com")

	apitest.AssertEqual(t, api.VisibilityPrivate, client.UpdateProfile(profileWithoutVisibility).Visibility)
}

func TestOnboardingEndsWithTheVisibilityChoice(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignIn("rider@example.com")

	apitest.AssertEqual(t, false, client.UpdateProfile(profileWithoutVisibility).IsOnboarded)
	apitest.AssertEqual(t, true, client.SetVisibility(api.VisibilityPrivate).IsOnboarded)
}

func TestGameRoutesRequireAProfile(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).SignIn("rider@example.com").Get("/cells").RequireError(apperror.OnboardingRequired)
}

func TestDisplayNameIsUniqueInAnyLetterCase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateUser("Nightowl")

	server.CreateUser("Cobbles").Patch("/me", api.ProfileUpdate{DisplayName: new(" NIGHTOWL ")}).RequireError(apperror.NameTaken)
}

func TestHiddenRiderIsAReservedName(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).CreateUser("Nightowl")

	client.Patch("/me", api.ProfileUpdate{DisplayName: new("Hidden  Rider")}).RequireError(apperror.NameTaken)
}

func TestDisplayNameCheckRefusesOnlyAnotherUsersName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	const path = "/me/display-name-check?displayName=nightowl"

	server.CreateUser("Nightowl").Get(path).RequireSuccess()
	server.CreateUser("Cobbles").Get(path).RequireError(apperror.NameTaken)
}

func TestRefusedUpdateChangesNoField(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).CreateUser("Nightowl")
	expected := client.GetProfile()

	client.Patch("/me", api.ProfileUpdate{DisplayName: new("Cobbles"), HomeCityID: new(db.ID(1))}).RequireError(apperror.InvalidRequest)

	apitest.AssertEqual(t, expected, client.GetProfile())
}

func TestMovingWestDoesNotReopenAnEndedWeek(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateUser("Nightowl")
	mondayInBerlinSundayInLosAngeles := time.Date(2025, time.May, 12, 1, 0, 0, 0, time.UTC)
	server.Clock.Set(mondayInBerlinSundayInLosAngeles)

	actual := client.SetHomeCity(apitest.LosAngelesID)

	apitest.AssertEqual(t, "2025-W20", actual.WeekKey)
}

func TestRecapWeekNeverMovesBackward(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).CreateUser("Nightowl")
	client.UpdateProfile(api.ProfileUpdate{LastRecapWeekKey: new(week.Key("2025-W18"))})

	actual := client.UpdateProfile(api.ProfileUpdate{LastRecapWeekKey: new(week.Key("2025-W17"))})

	apitest.AssertEqual(t, "2025-W18", *actual.LastRecapWeekKey)
}
