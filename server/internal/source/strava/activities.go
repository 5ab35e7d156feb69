package strava

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"net/url"
	"time"

	"spokeland/internal/activity"
	"spokeland/internal/scoring"
	"spokeland/internal/source"
	"spokeland/internal/source/apiclient"
)

const pageSize = 200

var cyclingTypes = apiclient.CyclingTypes[string]{
	Outdoor: []string{"Ride", "MountainBikeRide", "GravelRide", "EBikeRide", "EMountainBikeRide", "Handcycle", "Velomobile"},
	Indoor:  []string{"VirtualRide"},
}

type apiActivity struct {
	ID      json.Number `json:"id"`
	Athlete struct {
		ID json.Number `json:"id"`
	} `json:"athlete"`
	Name       string    `json:"name"`
	SportType  string    `json:"sport_type"`
	StartDate  time.Time `json:"start_date"`
	DeviceName string    `json:"device_name"`
	IsTrainer  bool      `json:"trainer"`
	IsManual   bool      `json:"manual"`
	IsPrivate  bool      `json:"private"`
}

type streams struct {
	Positions struct {
		Data [][2]float64 `json:"data"`
	} `json:"latlng"`
	OffsetsS struct {
		Data []float64 `json:"data"`
	} `json:"time"`
}

func (a adapter) ListActivities(ctx context.Context, account source.Account, cursor source.Cursor) ([]source.Summary, error) {
	var summaries []source.Summary
	for pageNumber := 1; ; pageNumber++ {
		var page []apiActivity
		path := fmt.Sprintf("/athlete/activities?after=%d&page=%d&per_page=%d", cursor.Since.Unix(), pageNumber, pageSize)
		if err := a.Get(ctx, account, path, &page); err != nil {
			return nil, fmt.Errorf("read page %d: %w", pageNumber, err)
		}
		// A short page is not necessarily the last.
		if len(page) == 0 {
			return summaries, nil
		}
		for _, listed := range page {
			summaries = append(summaries, listed.convertToSummary())
		}
	}
}

func (a adapter) FindActivity(ctx context.Context, account source.Account, externalID string) (source.Summary, error) {
	var found apiActivity
	if err := a.Get(ctx, account, "/activities/"+url.PathEscape(externalID), &found); err != nil {
		return source.Summary{}, err
	}
	if owner := found.Athlete.ID.String(); owner != "" && owner != account.ID {
		return source.Summary{}, source.ErrNotFound
	}
	return found.convertToSummary(), nil
}

func (a adapter) FetchTrack(ctx context.Context, account source.Account, summary source.Summary) (activity.Activity, error) {
	var track streams
	// An activity without streams answers 404, and has no track.
	if err := a.Get(ctx, account, summary.TrackLocation, &track); err != nil && !errors.Is(err, source.ErrNotFound) {
		return activity.Activity{}, err
	}
	complete := summary.Activity
	for index, position := range track.Positions.Data {
		point := scoring.Point{Lat: position[0], Lon: position[1], UnixS: math.NaN()}
		if index < len(track.OffsetsS.Data) {
			point.UnixS = float64(summary.StartedAt.Unix()) + track.OffsetsS.Data[index]
		}
		complete.Points = append(complete.Points, point)
	}
	return complete, nil
}

func (a apiActivity) convertToSummary() source.Summary {
	return source.Summary{
		Activity: activity.Activity{
			ExternalID: a.ID.String(),
			Title:      a.Name,
			DeviceName: a.DeviceName,
			StartedAt:  a.StartDate,
			Kind:       cyclingTypes.Classify(a.SportType, a.IsTrainer || a.IsManual),
			IsPrivate:  a.IsPrivate,
		},
		TrackLocation: fmt.Sprintf("/activities/%s/streams?keys=latlng,time&key_by_type=true", a.ID),
	}
}
