package ride

import (
	"math"
	"time"

	"spokeland/internal/activity"
	"spokeland/internal/scoring"
)

const (
	trackToleranceM = 3
	// A thumbnail is about 100 pixels wide whatever the ride's size, so its tolerance grows with the distance.
	previewTolerancePerMetre = 0.002
)

// Candidate is an activity that has been filtered and scored, but not yet compared with the user's rides.
// It no longer holds the points, so many can wait in memory.
type Candidate struct {
	// Result is activity.ResultImported unless the activity was rejected.
	Result     activity.Result
	ExternalID string
	Title      string
	// StartedAt is zero if a rejected activity states no time.
	StartedAt time.Time

	fileName         string
	deviceName       string
	isPrivate        bool
	endedAt          time.Time
	distanceM        int
	score            scoring.Score
	polylines        []string
	previewPolylines []string
}

func buildCandidate(delivered activity.Activity, evaluation activity.Evaluation) Candidate {
	return Candidate{
		Result:           evaluation.Result,
		ExternalID:       delivered.ExternalID,
		Title:            activity.NormalizeName(delivered.Title),
		StartedAt:        evaluation.StartedAt,
		deviceName:       activity.NormalizeName(delivered.DeviceName),
		isPrivate:        delivered.IsPrivate,
		endedAt:          evaluation.EndedAt,
		distanceM:        int(math.Round(evaluation.DistanceM)),
		score:            evaluation.Score,
		polylines:        activity.EncodePolylines(evaluation.Segments, trackToleranceM),
		previewPolylines: activity.EncodePolylines(evaluation.Segments, evaluation.DistanceM*previewTolerancePerMetre),
	}
}

// formatDefaultTitle names a ride by its local start, as in "Sunday morning ride".
func formatDefaultTitle(localStart time.Time) string {
	dayPeriod := "night"
	switch hour := localStart.Hour(); {
	case hour >= 4 && hour < 12:
		dayPeriod = "morning"
	case hour >= 12 && hour < 17:
		dayPeriod = "afternoon"
	case hour >= 17 && hour < 22:
		dayPeriod = "evening"
	}
	return localStart.Weekday().String() + " " + dayPeriod + " ride"
}
