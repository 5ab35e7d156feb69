package wahoo

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"time"

	"spokeland/internal/activity"
	"spokeland/internal/source"
	"spokeland/internal/source/apiclient"
)

const pageSize = 100

// Wahoo's biking family includes motorcycling, so types are listed by ID.
var cyclingTypes = apiclient.CyclingTypes[int]{
	// Biking, cyclocross, mountain, recumbent, road, track, multisport (its file tells the legs apart), e-bike, handcycle.
	Outdoor: []int{0, 11, 13, 14, 15, 16, 62, 64, 70},
	// Indoor, fitness equipment, class, trainer, virtual.
	Indoor: []int{12, 21, 49, 61, 68},
}

type workout struct {
	ID     json.Number `json:"id"`
	Name   string      `json:"name"`
	Starts time.Time   `json:"starts"`
	TypeID int         `json:"workout_type_id"`
	// Summary is nil for a workout that is only planned.
	Summary *struct {
		IsManual bool `json:"manual"`
		File     struct {
			URL string `json:"url"`
		} `json:"file"`
	} `json:"workout_summary"`
}

// ListActivities pages back to the cursor: the list is in descending order of start and has no filter.
func (a adapter) ListActivities(ctx context.Context, account source.Account, cursor source.Cursor) ([]source.Summary, error) {
	var summaries []source.Summary
	for pageNumber, readCount := 1, 0; ; pageNumber++ {
		var page struct {
			Workouts []workout `json:"workouts"`
			Total    int       `json:"total"`
		}
		if err := a.Get(ctx, account, fmt.Sprintf("/v1/workouts?page=%d&per_page=%d", pageNumber, pageSize), &page); err != nil {
			return nil, fmt.Errorf("read page %d: %w", pageNumber, err)
		}
		for _, listed := range page.Workouts {
			if listed.Starts.Before(cursor.Since) {
				return summaries, nil
			}
			if listed.Summary != nil {
				summaries = append(summaries, listed.convertToSummary())
			}
		}
		if readCount += len(page.Workouts); len(page.Workouts) == 0 || readCount == page.Total {
			return summaries, nil
		}
	}
}

func (a adapter) FindActivity(ctx context.Context, account source.Account, externalID string) (source.Summary, error) {
	var found workout
	err := a.Get(ctx, account, "/v1/workouts/"+url.PathEscape(externalID), &found)
	switch {
	// Wahoo withholds the workouts of other applications, so one refusal does not show that a scope is missing.
	case errors.Is(err, source.ErrMissingPermission):
		return source.Summary{}, errors.New("HTTP status 403 for one workout")
	case err != nil:
		return source.Summary{}, err
	case found.ID.String() != externalID:
		return source.Summary{}, errors.New("the response is not the requested workout")
	case found.Summary == nil:
		return source.Summary{}, source.ErrNotFound
	default:
		return found.convertToSummary(), nil
	}
}

func (a adapter) FetchTrack(ctx context.Context, _ source.Account, summary source.Summary) (activity.Activity, error) {
	sessions, err := a.downloadFile(ctx, summary.TrackLocation)
	if err != nil {
		return activity.Activity{}, err
	}
	// One workout is one ride, made of the file's outdoor cycling sessions.
	complete := summary.Activity
	complete.DeviceName, complete.Kind = sessions[0].DeviceName, activity.KindNotCycling
	for _, session := range sessions {
		complete.Kind = min(complete.Kind, session.Kind)
		if session.Kind == activity.KindCycling {
			complete.Points = append(complete.Points, session.Points...)
		}
	}
	return complete, nil
}

func (a adapter) downloadFile(ctx context.Context, fileURL string) ([]activity.Activity, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, fileURL, nil)
	if err != nil {
		return nil, fmt.Errorf("%w: file.url is not a URL", activity.ErrInvalidFormat)
	}
	file, err := apiclient.Send(a.fileClient, request)
	if err != nil {
		return nil, err
	}
	return activity.Decode(bytes.NewReader(file))
}

func (w workout) convertToSummary() source.Summary {
	kind := cyclingTypes.Classify(w.TypeID, w.Summary.IsManual)
	return source.Summary{
		Activity:      activity.Activity{ExternalID: w.ID.String(), Title: w.Name, StartedAt: w.Starts, Kind: kind},
		TrackLocation: w.Summary.File.URL,
	}
}

// originGuard refuses every request, redirects included, whose URL is not under allowedURL.
type originGuard struct {
	allowedURL apiclient.BaseURL
}

func (g originGuard) RoundTrip(request *http.Request) (*http.Response, error) {
	if !strings.HasPrefix(request.URL.String(), string(g.allowedURL)+"/") {
		return nil, fmt.Errorf("file host %q is not that of WAHOO_FILE_URL %q", request.URL.Host, g.allowedURL)
	}
	return http.DefaultTransport.RoundTrip(request)
}
