package garmin

import (
	"cmp"
	"encoding/json"
	"time"

	"spokeland/internal/activity"
	"spokeland/internal/scoring"
	"spokeland/internal/source/apiclient"
)

var cyclingTypes = apiclient.CyclingTypes[string]{
	Outdoor: []string{
		"CYCLING", "ROAD_BIKING", "MOUNTAIN_BIKING", "GRAVEL_CYCLING", "CYCLOCROSS", "DOWNHILL_BIKING", "ENDURO_MTB", "BMX",
		"RECUMBENT_CYCLING", "TRACK_CYCLING", "HANDCYCLING", "E_BIKE_FITNESS", "E_BIKE_MOUNTAIN", "E_ENDURO_MTB",
	},
	Indoor: []string{"INDOOR_CYCLING", "VIRTUAL_RIDE", "INDOOR_HANDCYCLING"},
}

// record is an element of a push. Only those of activityDetails have more than UserID.
type record struct {
	UserID     string      `json:"userId"`
	SummaryID  string      `json:"summaryId"`
	ActivityID json.Number `json:"activityId"`
	Summary    *struct {
		Name       string `json:"activityName"`
		Type       string `json:"activityType"`
		StartUnixS int64  `json:"startTimeInSeconds"`
		DeviceName string `json:"deviceName"`
		IsManual   bool   `json:"manual"`
	} `json:"summary"`
	Samples []struct {
		Lat   float64 `json:"latitudeInDegree"`
		Lon   float64 `json:"longitudeInDegree"`
		UnixS float64 `json:"startTimeInSeconds"`
	} `json:"samples"`
}

func (r record) getExternalID() string {
	return cmp.Or(r.SummaryID, r.ActivityID.String())
}

func (r record) convertToActivity() activity.Activity {
	converted := activity.Activity{
		ExternalID: r.getExternalID(),
		Title:      r.Summary.Name,
		DeviceName: r.Summary.DeviceName,
		StartedAt:  time.Unix(r.Summary.StartUnixS, 0).UTC(),
		Kind:       cyclingTypes.Classify(r.Summary.Type, r.Summary.IsManual),
	}
	// Garmin pushes every sport. The tracks of the others are never stored.
	if converted.Kind == activity.KindCycling {
		for _, sample := range r.Samples {
			if point := scoring.Point(sample); point.HasPosition() && point.UnixS > 0 {
				converted.Points = append(converted.Points, point)
			}
		}
	}
	return converted
}
