package notification_test

import (
	"context"
	"errors"
	"fmt"
	"sync/atomic"
	"testing"
	"time"

	"spokeland/dev/fake"
	"spokeland/internal/apitest"
	"spokeland/internal/app"
	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/notification"
	"spokeland/internal/realtime"
)

var (
	westCell = apitest.BerlinCell
	eastCell = westCell.Offset(2, 0)
)

// contest has an owner with one traversal in each of the three cells from westCell to eastCell.
type contest struct {
	*apitest.Server
	owner, taker apitest.Client
}

func createContest(t *testing.T, options ...apitest.Option) contest {
	server := apitest.NewServer(t, options...)
	result := contest{Server: server, owner: server.CreateUser("Ada"), taker: server.CreateUser("Ben")}
	result.owner.UploadRide(apitest.StartTime.Add(-time.Hour), westCell, eastCell)
	return result
}

// takeCells wins each cell on the way by having ridden it earlier than the owner.
func (c contest) takeCells(waypoints ...grid.CellID) {
	c.taker.UploadRide(apitest.StartTime.Add(-2*time.Hour), waypoints...)
	c.WaitUntilNotificationsSent()
}

func listBodies(client apitest.Client) []string {
	var bodies []string
	for _, item := range client.ListNotifications() {
		bodies = append(bodies, item.Body)
	}
	return bodies
}

func setNotificationsEnabled(client apitest.Client, isEnabled bool) {
	client.UpdateProfile(api.ProfileUpdate{IsCellTakenNotificationEnabled: &isEnabled})
}

func TestTakenCellGoesThroughThePushSender(t *testing.T) {
	t.Parallel()
	sender := &fake.PushSender{}
	game := createContest(t, func(options *app.Options) { options.WrapPushSender = sender.Wrap })

	game.takeCells(eastCell, eastCell.Offset(0, 1))

	apitest.AssertEqual(t, []fake.SentNotification{{
		UserID: game.owner.ID, Title: "Your cell was taken", Body: fmt.Sprintf("Ben took your square %s.", eastCell), CellID: eastCell,
	}}, sender.ListNotifications())
}

func TestOneImportNotifiesEachFormerOwnerOnce(t *testing.T) {
	t.Parallel()
	game := createContest(t)
	cleo, cleoCell := game.CreateUser("Cleo"), eastCell.Offset(1, 0)
	cleo.UploadRide(apitest.StartTime.Add(-time.Hour), cleoCell, cleoCell.Offset(0, 1))

	game.takeCells(westCell, cleoCell)

	apitest.AssertEqual(t, []string{fmt.Sprintf("Ben took 3 of your squares, including %s.", westCell)}, listBodies(game.owner))
	apitest.AssertEqual(t, []string{fmt.Sprintf("Ben took your square %s.", cleoCell)}, listBodies(cleo))
	apitest.AssertEqual(t, nil, listBodies(game.taker))
}

func TestRideThatTakesNoCellNotifiesNobody(t *testing.T) {
	t.Parallel()
	game := createContest(t)

	game.taker.UploadRide(apitest.StartTime.Add(-30*time.Minute), westCell, eastCell)
	game.WaitUntilNotificationsSent()

	apitest.AssertEqual(t, nil, listBodies(game.owner))
}

func TestNotificationReachesSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	game := createContest(t)
	socket := game.owner.WithServer(game.NewPeer()).OpenSocket()

	game.takeCells(westCell, eastCell)

	socket.WaitForTopics(realtime.TopicNotifications)
	apitest.AssertEqual(t, 1, len(game.owner.ListNotifications()))
}

func TestCellTakenWhileDisabledIsNeverNotified(t *testing.T) {
	t.Parallel()
	game := createContest(t)
	setNotificationsEnabled(game.owner, false)

	game.takeCells(westCell, eastCell)

	setNotificationsEnabled(game.owner, true)
	apitest.AssertEqual(t, nil, listBodies(game.owner))
}

func TestDisablingHidesUnreadNotifications(t *testing.T) {
	t.Parallel()
	game := createContest(t)
	game.takeCells(westCell, eastCell)

	setNotificationsEnabled(game.owner, false)

	apitest.AssertEqual(t, nil, listBodies(game.owner))
}

func TestPushSenderDoesNotReceiveTheNameOfPrivateTaker(t *testing.T) {
	t.Parallel()
	sender := &fake.PushSender{}
	game := createContest(t, func(options *app.Options) { options.WrapPushSender = sender.Wrap })
	game.taker.UpdateProfile(api.ProfileUpdate{Visibility: new(api.VisibilityPrivate)})

	game.takeCells(eastCell, eastCell.Offset(0, 1))

	apitest.AssertEqual(t, fmt.Sprintf("A hidden rider took your square %s.", eastCell), sender.ListNotifications()[0].Body)
}

func TestTakerIsNamedByVisibilityAtTheTimeOfReading(t *testing.T) {
	t.Parallel()
	game := createContest(t)
	game.takeCells(eastCell, eastCell.Offset(0, 1))
	assertTakerName := func(visibility api.Visibility, expected string) {
		t.Helper()
		game.taker.UpdateProfile(api.ProfileUpdate{Visibility: &visibility})
		apitest.AssertEqual(t, []string{fmt.Sprintf("%s took your square %s.", expected, eastCell)}, listBodies(game.owner))
	}

	assertTakerName(api.VisibilityPacks, "A hidden rider")
	game.taker.JoinPack(game.owner.CreatePack("Night Owls"))
	assertTakerName(api.VisibilityPacks, "Ben")
	assertTakerName(api.VisibilityPrivate, "A hidden rider")
}

// failingSender fails its first call after having stored the message.
type failingSender struct {
	notification.PushSender
	hasFailed atomic.Bool
}

func (s *failingSender) Send(ctx context.Context, userID db.ID, message notification.Message) error {
	err := s.PushSender.Send(ctx, userID, message)
	if !s.hasFailed.Swap(true) {
		return errors.New("simulated failure")
	}
	return err
}

func TestFailedSendIsRetriedAndStoredOnce(t *testing.T) {
	t.Parallel()
	game := createContest(t, func(options *app.Options) {
		options.WrapPushSender = func(next notification.PushSender) notification.PushSender { return &failingSender{PushSender: next} }
	})

	game.takeCells(westCell, eastCell)

	apitest.AssertEqual(t, 1, len(game.owner.ListNotifications()))
}

// sendMessages stores notifications for the owner whose cell counts are 2, 3 and so on.
func (c contest) sendMessages(t *testing.T, messageCount int) {
	for index := range messageCount {
		message := notification.Message{Loss: notification.Loss{TakerID: c.taker.ID, CellID: westCell, CellCount: index + 2}}
		apitest.RequireNoError(t, c.Notifications.Sender.Send(t.Context(), c.owner.ID, message))
	}
}

func TestListHoldsTheNewestFiftyOldestFirst(t *testing.T) {
	t.Parallel()
	game := createContest(t)
	game.sendMessages(t, 51)

	bodies := listBodies(game.owner)

	apitest.AssertEqual(t, 50, len(bodies))
	apitest.AssertEqual(t, fmt.Sprintf("Ben took 3 of your squares, including %s.", westCell), bodies[0])
}

func TestAcknowledgingKeepsNewerNotifications(t *testing.T) {
	t.Parallel()
	game := createContest(t)
	game.sendMessages(t, 3)
	notifications := game.owner.ListNotifications()

	game.owner.Delete("/notifications?throughId=" + notifications[1].ID.String()).RequireSuccess()

	apitest.AssertEqual(t, notifications[2:], game.owner.ListNotifications())
}

func TestAcknowledgingLeavesNotificationsOfOthers(t *testing.T) {
	t.Parallel()
	game := createContest(t)
	game.sendMessages(t, 1)

	game.taker.Delete("/notifications?throughId=1000").RequireSuccess()

	apitest.AssertEqual(t, 1, len(game.owner.ListNotifications()))
}

func TestPurgeDeletesNotificationsOlderThanAWeek(t *testing.T) {
	t.Parallel()
	game := createContest(t)
	game.sendMessages(t, 2)
	game.Clock.Advance(7*24*time.Hour + time.Minute)
	game.sendMessages(t, 1)

	apitest.RequireNoError(t, game.Notifications.PurgeExpired(t.Context()))

	apitest.AssertEqual(t, 1, game.CountRows("SELECT count(*) FROM notifications"))
}

func TestInstallationMovesToTheNextAccountOnThePhone(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	first, second := server.SignIn("ada@example.com"), server.SignIn("ben@example.com")

	first.Put("/me/installation", api.Installation{Token: "phone"}).RequireSuccess()
	second.Put("/me/installation", api.Installation{Token: "phone"}).RequireSuccess()

	const query = "SELECT count(*) FROM installations WHERE token = 'phone' AND user_id = $1"
	apitest.AssertEqual(t, []int{0, 1}, []int{server.CountRows(query, first.ID), server.CountRows(query, second.ID)})
}
