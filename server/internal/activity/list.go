package activity

import "spokeland/internal/scoring"

// activityList collects the activities of an XML file within the limits on activities and points.
type activityList struct {
	activities []Activity
	pointCount int
}

func (l *activityList) startActivity(kind Kind) error {
	if len(l.activities) == maxActivityCount {
		return newLimitError("activities or tracks", maxActivityCount)
	}
	l.activities = append(l.activities, Activity{Kind: kind})
	return nil
}

func (l *activityList) appendPoint(point scoring.Point) error {
	if l.pointCount++; l.pointCount > MaxPointCount {
		return newLimitError("points", MaxPointCount)
	}
	activity := l.getLastActivity()
	activity.Points = append(activity.Points, point)
	return nil
}

// listActivities returns the activities. A file that starts none has one empty activity.
func (l *activityList) listActivities() []Activity {
	if len(l.activities) == 0 {
		l.activities = []Activity{{}}
	}
	return l.activities
}

func (l *activityList) getLastActivity() *Activity {
	activities := l.listActivities()
	return &activities[len(activities)-1]
}
