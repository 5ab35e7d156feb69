package privacy_test

import (
	"encoding/json"
	"slices"
	"strings"
	"testing"
	"time"

	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/httpapi/api"
)

// subject is another user, whose data the responses are searched for. All their rides lie in one column of the grid.
type subject struct {
	apitest.Client
	// takenCell was the viewer's until the subject took it.
	takenCell grid.CellID
	// Nobody else rode these two. packCell is part of a ride that is assigned to a pack.
	ownCell, packCell grid.CellID
	rideID            db.ID
	// identity holds the ID, name and colour.
	identity []string
	// personalData holds what nobody else may receive, whatever the subject's visibility.
	personalData []string
}

// scenario has a pack of a private owner and a member with visibility `packs`, and another pack of a public user.
type scenario struct {
	*apitest.Server
	viewer                             apitest.Client
	privateUser, packsUser, publicUser subject
	pack, otherPack                    api.Pack
}

func createScenario(t *testing.T, viewerRole role) scenario {
	s := scenario{Server: apitest.NewServer(t, apitest.WithFakePlatforms)}
	s.UseDistinctiveUserIDs()
	s.viewer = s.CreateUser("Viewer")
	viewerRideID := s.viewer.UploadRide(apitest.StartTime.Add(-time.Hour), apitest.ListRowCells(apitest.BerlinCell, 3)...)

	ada, ben, cleo := s.CreateUser("Private Ada"), s.CreateUser("Packs Ben"), s.CreateUser("Public Cleo")
	ada.UpdateProfile(api.ProfileUpdate{Color: new("#ef4444"), Visibility: new(api.VisibilityPrivate)})
	ben.UpdateProfile(api.ProfileUpdate{Color: new("#2563eb"), Visibility: new(api.VisibilityPacks)})
	s.pack, s.otherPack = ada.CreatePack("Night Owls"), cleo.CreatePack("Early Birds")
	ben.JoinPack(s.pack)
	s.privateUser = createSubject(t, ada, s.pack.ID, 0)
	s.packsUser = createSubject(t, ben, s.pack.ID, 1)
	s.publicUser = createSubject(t, cleo, s.otherPack.ID, 2)
	s.WaitUntilNotificationsSent()
	apitest.AssertEqual(t, 3, len(s.viewer.ListNotifications()))

	if viewerRole == member || viewerRole == formerMember {
		s.viewer.JoinPack(s.pack)
		s.viewer.AssignRide(viewerRideID, s.pack.ID)
	}
	if viewerRole == formerMember {
		ada.RemoveMember(s.pack.ID, s.viewer.ID).RequireSuccess()
	}
	return s
}

func createSubject(t *testing.T, client apitest.Client, packID db.ID, columnIndex int) subject {
	findCell := func(rowIndex int) grid.CellID { return apitest.BerlinCell.Offset(columnIndex, rowIndex) }
	profile := client.GetProfile()
	result := subject{
		Client:    client,
		takenCell: findCell(0),
		ownCell:   findCell(6),
		packCell:  findCell(-6),
		identity:  []string{client.ID.String(), *profile.DisplayName, *profile.Color},
	}
	uploadRide := func(daysAgo int, from, to grid.CellID) db.ID {
		ride := apitest.BuildRide(apitest.StartTime.AddDate(0, 0, -daysAgo).Add(-197*time.Minute), from, to)
		ride.Title = "Secret title"
		detail := client.GetRide(*client.UploadActivity(ride).RideID)
		for _, value := range []any{detail.Ride.Title, detail.Ride.StartedAt, detail.Ride.EndedAt, detail.Polylines[0], detail.Ride.PreviewPolylines[0]} {
			encoded, err := json.Marshal(value)
			apitest.RequireNoError(t, err)
			result.personalData = append(result.personalData, strings.Trim(string(encoded), `"`))
		}
		return detail.Ride.ID
	}

	hiddenCell, lastWeekCell := findCell(12), findCell(-12)
	result.rideID = uploadRide(0, result.takenCell, result.ownCell)
	client.AssignRide(uploadRide(1, findCell(-5), result.packCell), packID)
	client.SetRideHidden(uploadRide(2, findCell(11), hiddenCell), true)
	uploadRide(7, findCell(-11), lastWeekCell)
	skippedFile := apitest.File{Name: "secret-file.txt", Content: []byte("not a ride")}
	client.UploadFiles(skippedFile).RequireSuccess()

	result.personalData = append(result.personalData, client.Email, client.Token, skippedFile.Name, hiddenCell.String(), lastWeekCell.String())
	return result
}

// listSecrets returns the strings that a response of the operation must not contain.
func (s scenario) listSecrets(viewerRole role, operationID string) []string {
	secrets := slices.Concat(s.privateUser.personalData, s.packsUser.personalData, s.publicUser.personalData)
	secrets = append(secrets, s.privateUser.ownCell.String())
	hiddenIdentities := s.privateUser.identity
	if viewerRole != member {
		secrets = append(secrets, s.pack.InviteCode, s.privateUser.packCell.String(), s.packsUser.packCell.String(), s.packsUser.ownCell.String())
		hiddenIdentities = slices.Concat(hiddenIdentities, s.packsUser.identity)
	}
	// These name a user without naming any of their cells.
	isMemberList := operationID == "ListPacks" || operationID == "ListPackMembers"
	if operationID == "GetLeaderboard" || (isMemberList && viewerRole == member) {
		return secrets
	}
	return append(secrets, hiddenIdentities...)
}
