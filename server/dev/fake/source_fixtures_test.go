package fake_test

import (
	"fmt"
	"math"
	"testing"
	"time"

	"spokeland/dev/fake"
	"spokeland/internal/activity"
	"spokeland/internal/apitest"
	"spokeland/internal/db"
	"spokeland/internal/scoring"
	"spokeland/internal/user"
)

var berlinUser = user.FromRow(db.User{ID: 1, HomeCityID: new(apitest.BerlinID)})

func queueRide(t *testing.T, sources *fake.Sources, name db.Source, fixture fake.Fixture, now time.Time) activity.Evaluation {
	t.Helper()
	queued, err := sources.QueueRide(berlinUser, name, fixture, now)
	apitest.RequireNoError(t, err)
	evaluation := activity.Evaluate(queued, now)
	apitest.AssertEqual(t, activity.ResultImported, evaluation.Result)
	return evaluation
}

func scoreFixture(t *testing.T, fixture fake.Fixture) activity.Evaluation {
	return queueRide(t, fake.NewSources(), db.SourceStrava, fixture, apitest.StartTime)
}

func formatVisits(evaluation activity.Evaluation, viaRing bool) (visits []string) {
	for _, visit := range evaluation.Visits {
		if visit.ViaRing == viaRing {
			visits = append(visits, fmt.Sprintf("%s x%d", visit.CellID, visit.TraversalCount))
		}
	}
	return visits
}

func TestFiveCellsFixtureCrossesFiveCellsIn12Km(t *testing.T) {
	actual := scoreFixture(t, fake.FixtureFiveCells)

	expected := []string{"33U-389-5832 x1", "33U-390-5832 x1", "33U-391-5832 x1", "33U-392-5832 x1", "33U-393-5832 x1"}
	apitest.AssertEqual(t, expected, formatVisits(actual, false))
	apitest.AssertEqual(t, 120, math.Round(actual.DistanceM/100))
}

func TestRingFixtureEncloses4SquareKmWithThreeCells(t *testing.T) {
	actual := scoreFixture(t, fake.FixtureRing)

	apitest.AssertEqual(t, []string{"33U-390-5835 x1", "33U-391-5835 x1", "33U-392-5835 x1"}, formatVisits(actual, true))
	apitest.AssertEqual(t, "[4.00]", fmt.Sprintf("%.2f", actual.RingAreasKm2))
}

func TestRingFixtureEnds150MetresFromItsStart(t *testing.T) {
	points := scoreFixture(t, fake.FixtureRing).Segments[0]

	apitest.AssertEqual(t, 150, math.Round(scoring.MeasureDistance(points[0], points[len(points)-1])))
}

func TestContestedFixtureIsOneTraversal(t *testing.T) {
	apitest.AssertEqual(t, []string{"33U-395-5832 x1"}, formatVisits(scoreFixture(t, fake.FixtureContested), false))
}

func TestFixtureQueuedJustAfterTheResetIsInTheNewWeek(t *testing.T) {
	now := berlinUser.GetCurrentWeek(apitest.StartTime).EndsAt.Add(time.Second)

	actual := queueRide(t, fake.NewSources(), db.SourceStrava, fake.FixtureFiveCells, now)

	apitest.AssertEqual(t, "2025-W20", berlinUser.GetCurrentWeek(actual.StartedAt).Key)
}

func TestFixtureQueuedOnASecondSourceIsTheSameRide(t *testing.T) {
	sources := fake.NewSources()
	expected := queueRide(t, sources, db.SourceStrava, fake.FixtureRing, apitest.StartTime)

	actual := queueRide(t, sources, db.SourceWahoo, fake.FixtureRing, apitest.StartTime.Add(time.Hour))

	apitest.AssertEqual(t, expected.StartedAt, actual.StartedAt)
}

func TestFixtureQueuedAgainStartsTooLateToBeADuplicate(t *testing.T) {
	sources := fake.NewSources()
	first := queueRide(t, sources, db.SourceStrava, fake.FixtureRing, apitest.StartTime)

	second := queueRide(t, sources, db.SourceStrava, fake.FixtureRing, apitest.StartTime)

	apitest.AssertEqual(t, 3*time.Minute, second.StartedAt.Sub(first.StartedAt))
}
