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

// fixture has an owner with one traversal in each of the three cells from westCell to eastCell.
type fixture struct {
	*apitest.Server
	owner, taker apitest.Client
}

func createFixture(t *testing.T, options ...apitest.Option) fixture {
	server := apitest.NewServer(t, options...)
	result := fixture{Server: server, owner: server.CreateUser("Ada"), taker: server.CreateUser("Ben")}
	result.owner.UploadRide(apitest.StartTime.Add(-time.Hour), westCell, eastCell)
	return result
}

// takeCells wins each cell on the way by having ridden it earlier than the owner.
func (f fixture) takeCells(waypoints ...grid.CellID) {
	f.taker.UploadRide(apitest.StartTime.Add(-2*time.Hour), waypoints...)
	f.WaitUntilNotificationsSent()
}

func listBodies(client apitest.Client) []string {
	var bodies []string
	for _, item := range client.ListNotifications() {
		bodies = append(bodies, item.Body)
	}
	return bodies
}

// waitForRecordedNotifications allows for sender recording a message only after its transaction has committed.
func waitForRecordedNotifications(t *testing.T, sender *fake.PushSender) []fake.SentNotification {
	t.Helper()
	apitest.WaitUntil(t, "a notification is recorded", func() bool { return len(sender.ListNotifications()) > 0 })
	return sender.ListNotifications()
}

func setNotificationsEnabled(client apitest.Client, isEnabled bool) {
	client.UpdateProfile(api.ProfileUpdate{IsCellTakenNotificationEnabled: &isEnabled})
}

func TestTakenCellGoesThroughThePushSender(t *testing.T) {
	t.Parallel()
	sender := &fake.PushSender{}
	f := createFixture(t, func(options *app.Options) { options.WrapPushSender = sender.Wrap })

	f.takeCells(eastCell, eastCell.Offset(0, 1))

	apitest.AssertEqual(t, []fake.SentNotification{{
		UserID: f.owner.ID, Title: "Your cell was taken", Body: fmt.Sprintf("Ben took your square %s.", eastCell), CellID: eastCell,
	}}, waitForRecordedNotifications(t, sender))
}

func TestOneImportNotifiesEachFormerOwnerOnce(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	cleo, cleoCell := f.CreateUser("Cleo"), eastCell.Offset(1, 0)
	cleo.UploadRide(apitest.StartTime.Add(-time.Hour), cleoCell, cleoCell.Offset(0, 1))

	f.takeCells(westCell, cleoCell)

	apitest.AssertEqual(t, []string{fmt.Sprintf("Ben took 3 of your squares, including %s.", westCell)}, listBodies(f.owner))
	apitest.AssertEqual(t, []string{fmt.Sprintf("Ben took your square %s.", cleoCell)}, listBodies(cleo))
	apitest.AssertEqual(t, nil, listBodies(f.taker))
}

func TestRideThatTakesNoCellNotifiesNobody(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.taker.UploadRide(apitest.StartTime.Add(-30*time.Minute), westCell, eastCell)
	f.WaitUntilNotificationsSent()

	apitest.AssertEqual(t, nil, listBodies(f.owner))
}

func TestNotificationReachesSocketOnAnotherInstance(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	socket := f.owner.WithServer(f.NewPeer()).OpenSocket()

	f.takeCells(westCell, eastCell)

	socket.WaitForTopics(realtime.TopicNotifications)
	apitest.AssertEqual(t, 1, len(f.owner.ListNotifications()))
}

func TestCellTakenWhileDisabledIsNeverNotified(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	setNotificationsEnabled(f.owner, false)

	f.takeCells(westCell, eastCell)

	setNotificationsEnabled(f.owner, true)
	apitest.AssertEqual(t, nil, listBodies(f.owner))
}

func TestDisablingHidesUnreadNotifications(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.takeCells(westCell, eastCell)

	setNotificationsEnabled(f.owner, false)

	apitest.AssertEqual(t, nil, listBodies(f.owner))
}

func TestPushSenderDoesNotReceiveTheNameOfPrivateTaker(t *testing.T) {
	t.Parallel()
	sender := &fake.PushSender{}
	f := createFixture(t, func(options *app.Options) { options.WrapPushSender = sender.Wrap })
	f.taker.SetVisibility(api.VisibilityPrivate)

	f.takeCells(eastCell, eastCell.Offset(0, 1))

	apitest.AssertEqual(t, fmt.Sprintf("A hidden rider took your square %s.", eastCell), waitForRecordedNotifications(t, sender)[0].Body)
}

func TestTakerIsNamedByVisibilityAtTheTimeOfReading(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.takeCells(eastCell, eastCell.Offset(0, 1))
	assertTakerName := func(visibility api.Visibility, expected string) {
		t.Helper()
		f.taker.SetVisibility(visibility)
		apitest.AssertEqual(t, []string{fmt.Sprintf("%s took your square %s.", expected, eastCell)}, listBodies(f.owner))
	}

	assertTakerName(api.VisibilityPacks, "A hidden rider")
	f.taker.JoinPack(f.owner.CreatePack("Night Owls"))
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
	f := createFixture(t, func(options *app.Options) {
		options.WrapPushSender = func(next notification.PushSender) notification.PushSender { return &failingSender{PushSender: next} }
	})

	f.takeCells(westCell, eastCell)

	apitest.AssertEqual(t, 1, len(f.owner.ListNotifications()))
}

// sendMessages stores notifications for the owner whose cell counts are 2, 3 and so on.
func (f fixture) sendMessages(t *testing.T, messageCount int) {
	for index := range messageCount {
		message := notification.Message{Loss: notification.Loss{TakerID: f.taker.ID, CellID: westCell, CellCount: index + 2}}
		apitest.RequireNoError(t, f.Notifications.Sender.Send(t.Context(), f.owner.ID, message))
	}
}

func TestListHoldsTheNewestFiftyOldestFirst(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.sendMessages(t, 51)

	bodies := listBodies(f.owner)

	apitest.AssertEqual(t, 50, len(bodies))
	apitest.AssertEqual(t, fmt.Sprintf("Ben took 3 of your squares, including %s.", westCell), bodies[0])
}

func TestAcknowledgingKeepsNewerNotifications(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.sendMessages(t, 3)
	notifications := f.owner.ListNotifications()

	f.owner.Delete("/notifications?throughId=" + notifications[1].ID.String()).RequireSuccess()

	apitest.AssertEqual(t, notifications[2:], f.owner.ListNotifications())
}

func TestAcknowledgingLeavesNotificationsOfOthers(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.sendMessages(t, 1)

	f.taker.Delete("/notifications?throughId=1000").RequireSuccess()

	apitest.AssertEqual(t, 1, len(f.owner.ListNotifications()))
}

func TestPurgeDeletesNotificationsOlderThanAWeek(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.sendMessages(t, 2)
	f.Clock.Advance(7*24*time.Hour + time.Minute)
	f.sendMessages(t, 1)

	apitest.RequireNoError(t, f.Notifications.PurgeExpired(t.Context()))

	apitest.AssertEqual(t, 1, f.CountRows("SELECT count(*) FROM notifications"))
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
