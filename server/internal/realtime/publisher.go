// Package realtime tells open apps what to refetch. A Publisher sends events to every instance through PostgreSQL's
// NOTIFY, and each instance's Hub passes them to its WebSockets. An event names a topic and carries no data.
package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"time"

	"spokeland/internal/db"
	"spokeland/internal/grid"
)

// Topic names what the app refetches. The values are those of LiveEvent in openapi.yaml.
type Topic string

// The topics. TopicProfile also makes the user's sockets recheck their session, home city and packs.
const (
	topicReady         Topic = "ready"
	TopicTerritory     Topic = "territory"
	TopicRides         Topic = "rides"
	TopicImports       Topic = "imports"
	TopicPacks         Topic = "packs"
	TopicProfile       Topic = "profile"
	TopicNotifications Topic = "notifications"
)

const (
	channelName = "live_events"
	// maxAudienceCount keeps a message under NOTIFY's limit of 8000 bytes: an encoded audience has at most 27.
	maxAudienceCount = 250
	publishTimeout   = 5 * time.Second
)

// message is the payload of one NOTIFY.
type message struct {
	Topics    []Topic    `json:"topics"`
	Audiences []audience `json:"audiences"`
}

// Publisher sends each event once the transaction of its context has committed, or at once if there is none.
// The change is stored by then, so a failure is logged and not returned.
type Publisher struct {
	Database *db.Database
	Logger   *slog.Logger
}

// TerritoryChange describes a change to maps, targets or leaderboards. Each list may be empty or hold duplicates.
type TerritoryChange struct {
	// CellIDs are the cells whose totals changed.
	CellIDs []grid.CellID
	// UserIDs and PackIDs are those whose totals, owned cells or appearance changed.
	UserIDs []db.ID
	PackIDs []db.ID
	// CityIDs adds cities that the users and packs no longer lead to once the change has committed.
	CityIDs []db.ID
}

// PublishToUser sends topics to the sockets of one user.
func (p *Publisher) PublishToUser(ctx context.Context, userID db.ID, topics ...Topic) {
	p.PublishToUsers(ctx, []db.ID{userID}, topics...)
}

// PublishToUsers sends topics to the sockets of any number of users.
func (p *Publisher) PublishToUsers(ctx context.Context, userIDs []db.ID, topics ...Topic) {
	p.publishAfterCommit(ctx, func(ctx context.Context) error {
		return p.sendMessages(ctx, message{topics, buildAudiences(userIDs, buildUserAudience)})
	})
}

// PublishToPack sends topics to the sockets of a pack's members.
func (p *Publisher) PublishToPack(ctx context.Context, packID db.ID, topics ...Topic) {
	p.publishAfterCommit(ctx, func(ctx context.Context) error {
		return p.sendMessages(ctx, message{topics, []audience{buildPackAudience(packID)}})
	})
}

// PublishTerritoryChange sends TopicTerritory to the users, to the packs' members, to all who share a home city with
// one of those, and to all who watch the area of a cell. The packs' members also receive TopicPacks.
func (p *Publisher) PublishTerritoryChange(ctx context.Context, change TerritoryChange) {
	p.publishAfterCommit(ctx, func(ctx context.Context) error {
		cityIDs, err := p.Database.ListHomeCityIDs(ctx, db.ListHomeCityIDsParams{UserIds: change.UserIDs, PackIds: change.PackIDs})
		if err != nil {
			return err
		}
		packs := buildAudiences(change.PackIDs, buildPackAudience)
		users := buildAudiences(change.UserIDs, buildUserAudience)
		cities := buildAudiences(append(cityIDs, change.CityIDs...), buildCityAudience)
		return p.sendMessages(ctx,
			message{[]Topic{TopicTerritory}, slices.Concat(users, packs, cities, listCellAreas(change.CellIDs))},
			message{[]Topic{TopicPacks}, packs},
		)
	})
}

// PublishUserChange reports a change to how a user appears on maps, leaderboards and member lists. previous is the user
// before the change, so that a former home city is told too. Call it while the user's memberships and totals still exist.
func (p *Publisher) PublishUserChange(ctx context.Context, previous db.User) error {
	packIDs, err := p.Database.ListUserPackIDs(ctx, previous.ID)
	if err != nil {
		return fmt.Errorf("list packs of user %d: %w", previous.ID, err)
	}
	cellIDs, err := p.Database.ListLatestWeekCellIDs(ctx, previous.ID)
	if err != nil {
		return fmt.Errorf("list cells of user %d: %w", previous.ID, err)
	}
	change := TerritoryChange{CellIDs: cellIDs, UserIDs: []db.ID{previous.ID}, PackIDs: packIDs}
	if previous.HomeCityID != nil {
		change.CityIDs = []db.ID{*previous.HomeCityID}
	}
	p.PublishTerritoryChange(ctx, change)
	return nil
}

func listCellAreas(cellIDs []grid.CellID) []audience {
	areas := map[audience]struct{}{}
	for _, cellID := range cellIDs {
		areas[buildAreaAudience(cellID.Center())] = struct{}{}
	}
	return slices.Collect(maps.Keys(areas))
}

// publishAfterCommit keeps NOTIFY out of the caller's transaction, where it would serialize the commits of all writers.
func (p *Publisher) publishAfterCommit(ctx context.Context, publish func(context.Context) error) {
	db.RunAfterCommit(ctx, func(ctx context.Context) {
		ctx, cancel := context.WithTimeout(ctx, publishTimeout)
		defer cancel()
		if err := publish(ctx); err != nil {
			p.Logger.Warn("cannot publish a live event", "error", err)
		}
	})
}

func (p *Publisher) sendMessages(ctx context.Context, messages ...message) error {
	var payloads []string
	for _, whole := range messages {
		for audiences := range slices.Chunk(whole.Audiences, maxAudienceCount) {
			payload, err := json.Marshal(message{whole.Topics, audiences})
			if err != nil {
				return err
			}
			payloads = append(payloads, string(payload))
		}
	}
	return p.Database.NotifyChannel(ctx, db.NotifyChannelParams{Channel: channelName, Payloads: payloads})
}
