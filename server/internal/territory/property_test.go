package territory_test

import (
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"spokeland/internal/activity"
	"spokeland/internal/apitest"
)

const (
	seedCount = 4
	stepCount = 200
	userCount = 4
)

// simulation applies each random action to a server and to the model.
type simulation struct {
	t      *testing.T
	server *apitest.Server
	random *rand.Rand
	users  []*modelUser
	packs  []*modelPack
	rides  []*modelRide
}

func TestRandomChangesKeepTheTerritoryEqualToARebuildAndToTheModel(t *testing.T) {
	t.Parallel()
	for seed := range uint64(seedCount) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			t.Parallel()
			s := &simulation{t: t, server: apitest.NewServer(t), random: rand.New(rand.NewPCG(seed, 0))}
			for range userCount {
				s.createUser()
			}
			actions := s.listActions()
			for step := range stepCount {
				pickItem(s.random, actions)()
				apitest.AssertEqual(t, computeWeeklyOwners(s.rides), readRows(t, s.server, "weekly_owners"))
				apitest.AssertEqual(t, computeOwnerStats(s.rides), readRows(t, s.server, modelledOwnerStats))
				assertEqualsRebuild(t, s.server)
				if t.Failed() {
					t.Fatalf("first mismatch after step %d", step)
				}
			}
		})
	}
}

// listActions repeats each action according to its weight.
func (s *simulation) listActions() []func() {
	repeatAction := func(weight int, action func()) []func() { return slices.Repeat([]func(){action}, weight) }
	return slices.Concat(
		repeatAction(20, func() { applyToAny(s.random, s.users, s.importRide) }),
		repeatAction(7, func() { applyToAny(s.random, s.rides, s.toggleHidden) }),
		repeatAction(8, func() { applyToAny(s.random, s.rides[max(len(s.rides)-8, 0):], s.reassignRide) }),
		repeatAction(3, func() { applyToAny(s.random, s.rides, s.deleteRide) }),
		repeatAction(2, func() { applyToAny(s.random, s.users, s.createPack) }),
		repeatAction(6, func() { applyToAny(s.random, s.packs, s.joinPack) }),
		repeatAction(2, func() { applyToAny(s.random, s.packs, s.leavePack) }),
		repeatAction(1, func() { applyToAny(s.random, s.packs, s.deletePack) }),
		repeatAction(1, func() { applyToAny(s.random, s.users, s.replaceAccount) }),
		repeatAction(3, func() { applyToAny(s.random, s.users, s.changeCity) }),
		repeatAction(4, s.advanceClock),
	)
}

func pickItem[T any](random *rand.Rand, items []T) T {
	return items[random.IntN(len(items))]
}

func applyToAny[T any](random *rand.Rand, items []T, apply func(T)) {
	if len(items) > 0 {
		apply(pickItem(random, items))
	}
}

// buildRandomRide has few routes to choose from, so that rides overlap and tie.
func buildRandomRide(random *rand.Rand, start time.Time) activity.Activity {
	origin := apitest.BerlinCell.Offset(random.IntN(2), random.IntN(2))
	return pickItem(random, []activity.Activity{
		apitest.BuildRide(start, origin, origin.Offset(2, 0)),
		apitest.BuildRide(start, origin, origin.Offset(0, 2), origin),
		apitest.BuildLoopRide(start, origin, 2, 2),
	})
}
