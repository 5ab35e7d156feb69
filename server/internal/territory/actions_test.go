package territory_test

import (
	"bytes"
	"fmt"
	"slices"
	"time"

	"github.com/oapi-codegen/nullable"

	"spokeland/internal/activity"
	"spokeland/internal/activity/activitytest"
	"spokeland/internal/apitest"
	"spokeland/internal/apperror"
	"spokeland/internal/city"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
)

func (s *simulation) createUser() {
	client := s.server.CreateUser(fmt.Sprintf("User %d", s.random.Uint32()))
	berlin, _ := city.Find(apitest.BerlinID)
	s.users = append(s.users, &modelUser{Client: client, location: berlin.Location})
}

func (s *simulation) importRide(user *modelUser) {
	now := s.server.Clock.Now()
	start := now.Truncate(time.Hour).Add(-pickItem(s.random, []time.Duration{0, 1, 2, 3, 12, 200}) * time.Hour).In(user.location)
	generated := buildRandomRide(s.random, start)
	outcome := user.UploadActivity(generated)
	if outcome.Result == activity.ResultDuplicate {
		return
	}
	// The file rounds positions, and with them the times at which cells are entered.
	uploaded, err := activity.Decode(bytes.NewReader(activitytest.EncodeGPX(generated)))
	apitest.RequireNoError(s.t, err)
	ride := &modelRide{
		Evaluation: activity.Evaluate(uploaded[0], now),
		id:         *outcome.RideID, user: user, weekKey: formatWeekKey(start), weekEndsAt: findNextMonday(start),
	}
	if ride.isOpen(now) {
		ride.isEligible, ride.packID = true, user.defaultPackID
	}
	s.rides = append(s.rides, ride)
}

func (s *simulation) toggleHidden(ride *modelRide) {
	ride.isHidden = !ride.isHidden
	ride.user.SetRideHidden(ride.id, ride.isHidden)
	if ride.isOpen(s.server.Clock.Now()) {
		ride.isEligible = !ride.isHidden
	}
}

func (s *simulation) reassignRide(ride *modelRide) {
	choices := []nullable.Nullable[db.ID]{nullable.NewNullNullable[db.ID]()}
	for _, pack := range s.packs {
		if slices.Contains(pack.members, ride.user) {
			choices = append(choices, nullable.NewNullableWithValue(pack.ID))
		}
	}
	choice := pickItem(s.random, choices)
	response := ride.user.Patch("/rides/"+ride.id.String(), api.RideUpdate{PackID: choice})
	if packID, _ := choice.Get(); packID == ride.packID || ride.isOpen(s.server.Clock.Now()) {
		response.RequireSuccess()
		ride.packID = packID
	} else {
		response.RequireError(apperror.WeekEnded)
	}
}

func (s *simulation) deleteRide(ride *modelRide) {
	ride.user.DeleteRide(ride.id)
	s.rides = removeItem(s.rides, ride)
}

func (s *simulation) createPack(owner *modelUser) {
	s.packs = append(s.packs, &modelPack{Pack: owner.CreatePack("Pack"), members: []*modelUser{owner}})
}

func (s *simulation) joinPack(pack *modelPack) {
	user := pickItem(s.random, s.users)
	if !slices.Contains(pack.members, user) {
		user.JoinPack(pack.Pack)
		pack.members = append(pack.members, user)
	}
	user.SetDefaultPack(pack.ID)
	user.defaultPackID = pack.ID
}

func (s *simulation) leavePack(pack *modelPack) {
	member := pickItem(s.random, pack.members)
	member.RemoveMember(pack.ID, member.ID).RequireSuccess()
	s.removeMember(pack, member)
}

func (s *simulation) deletePack(pack *modelPack) {
	pack.members[0].Delete(apitest.BuildPackPath(pack.ID, "")).RequireSuccess()
	for _, member := range pack.members {
		s.removeMember(pack, member)
	}
}

// removeMember changes only the model. A pack without members is deleted.
func (s *simulation) removeMember(pack *modelPack, member *modelUser) {
	if member.defaultPackID == pack.ID {
		member.defaultPackID = 0
	}
	pack.members = removeItem(pack.members, member)
	isDeleted := len(pack.members) == 0
	if isDeleted {
		s.packs = removeItem(s.packs, pack)
	}
	for _, ride := range s.rides {
		if ride.packID == pack.ID && (isDeleted || ride.user == member && ride.isOpen(s.server.Clock.Now())) {
			ride.packID = 0
		}
	}
}

func (s *simulation) replaceAccount(user *modelUser) {
	user.Delete("/me").RequireSuccess()
	s.users = removeItem(s.users, user)
	s.rides = slices.DeleteFunc(s.rides, func(ride *modelRide) bool { return ride.user == user })
	for _, pack := range s.packs {
		s.removeMember(pack, user)
	}
	s.createUser()
}

func (s *simulation) changeCity(user *modelUser) {
	home, _ := city.Find(pickItem(s.random, []db.ID{apitest.BerlinID, apitest.LosAngelesID, apitest.SydneyID}))
	user.SetHomeCity(home.ID)
	now := s.server.Clock.Now()
	if currentKey := formatWeekKey(now.In(user.location)); formatWeekKey(now.In(home.Location)) < currentKey {
		user.firstOpenWeekKey = currentKey
	}
	user.location = home.Location
}

// advanceClock takes small steps around the reset, when the week has ended in some cities and not in others.
func (s *simulation) advanceClock() {
	now := s.server.Clock.Now().UTC()
	nextReset := findNextMonday(now.Add(-8 * time.Hour))
	s.server.Clock.Advance(max(6*time.Hour, nextReset.Sub(now)-12*time.Hour))
}

// removeItem returns a copy, so that a loop over items is unaffected.
func removeItem[T comparable](items []T, removed T) []T {
	return slices.DeleteFunc(slices.Clone(items), func(item T) bool { return item == removed })
}
