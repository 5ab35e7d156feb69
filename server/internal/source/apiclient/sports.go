package apiclient

import (
	"slices"

	"spokeland/internal/activity"
)

// CyclingTypes lists the activity types of a platform that are cycling.
type CyclingTypes[T comparable] struct {
	Outdoor []T
	Indoor  []T
}

// Classify returns the kind of an activity. isStationary marks one from a trainer or entered by hand, whatever its type.
func (c CyclingTypes[T]) Classify(activityType T, isStationary bool) activity.Kind {
	isOutdoor := slices.Contains(c.Outdoor, activityType)
	switch {
	case isOutdoor && !isStationary:
		return activity.KindCycling
	case isOutdoor || slices.Contains(c.Indoor, activityType):
		return activity.KindIndoor
	default:
		return activity.KindNotCycling
	}
}
