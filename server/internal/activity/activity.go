// Package activity decodes FIT, GPX and TCX files, and decides which activities are rides.
package activity

import (
	"slices"
	"time"

	"spokeland/internal/scoring"
)

const (
	minDistanceM       = 500
	maxAverageSpeedKmh = 60
	maxClockSkew       = time.Hour
)

// Kind is what a source says an activity is.
type Kind int

// The kinds, in ascending precedence: a virtual run is KindNotCycling.
const (
	KindCycling Kind = iota
	KindCourse
	KindIndoor
	KindNotCycling
)

// Activity is what a source or a file supplies, before filtering.
type Activity struct {
	// ExternalID is the source's ID. A file has none.
	ExternalID string
	Title      string
	DeviceName string
	// StartedAt is the start that the source states, or zero.
	StartedAt time.Time
	Kind      Kind
	IsPrivate bool
	Points    []scoring.Point
}

// Evaluation is the outcome of filtering and scoring. A rejected activity has only Result and StartedAt.
type Evaluation struct {
	Result Result
	// StartedAt and EndedAt of a ride are those of its cleaned track, so that its copies from different
	// sources agree.
	StartedAt time.Time
	EndedAt   time.Time
	DistanceM float64
	Segments  [][]scoring.Point
	scoring.Score
}

// Evaluate filters and scores an activity. It never returns ResultDuplicate, which needs the stored rides.
func Evaluate(activity Activity, now time.Time) Evaluation {
	reject := func(result Result) Evaluation {
		return Evaluation{Result: result, StartedAt: activity.StartedAt}
	}
	if result := filterActivity(activity); result != ResultImported {
		return reject(result)
	}
	track := scoring.CleanTrack(activity.Points)
	if result := filterTrack(track, now); result != ResultImported {
		return reject(result)
	}
	score, err := scoring.ScoreTrack(track)
	if err != nil {
		return reject(ResultLimitExceeded)
	}
	return Evaluation{
		Result:    ResultImported,
		StartedAt: track.Start().Time(),
		EndedAt:   track.End().Time(),
		DistanceM: track.DistanceM,
		Segments:  track.Segments,
		Score:     score,
	}
}

func filterActivity(activity Activity) Result {
	switch {
	case len(activity.Points) > MaxPointCount:
		return ResultLimitExceeded
	case activity.Kind == KindNotCycling:
		return ResultNotCycling
	case activity.Kind == KindIndoor:
		return ResultIndoor
	case !slices.ContainsFunc(activity.Points, scoring.Point.HasPosition):
		return ResultMissingTrack
	case activity.Kind == KindCourse || !slices.ContainsFunc(activity.Points, isTimedPosition):
		return ResultCourseFile
	default:
		return ResultImported
	}
}

func isTimedPosition(point scoring.Point) bool {
	return point.HasPosition() && point.HasTime()
}

func filterTrack(track scoring.Track, now time.Time) Result {
	switch {
	case track.DistanceM > maxDistanceM:
		return ResultLimitExceeded
	case track.DistanceM < minDistanceM:
		return ResultDistanceBelowMinimum
	case track.AverageSpeedKmh > maxAverageSpeedKmh:
		return ResultSpeedAboveMaximum
	case track.Start().Time().After(now.Add(maxClockSkew)):
		return ResultFutureStartTime
	default:
		return ResultImported
	}
}
