package ride

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"time"

	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/paging"
)

// Summary is a ride with what its thumbnail shows.
type Summary struct {
	db.Ride
	Preview db.ListRidePreviewsRow
}

// Detail is a ride with its full track and visits.
type Detail struct {
	Summary
	Track  db.FindRideTrackRow
	Visits []db.CellVisit
}

// listPosition is a cursor into a list in descending order of time and ID.
type listPosition struct {
	Time time.Time
	ID   db.ID
}

var (
	maxTime       = time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)
	firstPosition = listPosition{Time: maxTime}
)

// Another user's ride is indistinguishable from one that does not exist.
var errNotFound = apperror.New(apperror.NotFound, "the viewer has no ride with this ID")

// GetSourceURL returns the ride's page at its source, or "" if the source has none that its ID leads to.
func (s Summary) GetSourceURL() string {
	if s.Source != db.SourceStrava {
		return ""
	}
	return "https://www.strava.com/activities/" + url.PathEscape(s.ExternalID)
}

// List returns one page of the user's rides, latest start first.
func (s *Service) List(ctx context.Context, userID db.ID, request paging.Request) (paging.Page[Summary], error) {
	position, err := paging.DecodeCursor(request, firstPosition)
	if err != nil {
		return paging.Page[Summary]{}, err
	}
	rides, err := s.Database.ListRidesBefore(ctx, db.ListRidesBeforeParams{
		UserID: userID, StartedAt: position.Time, ID: position.ID, RowCount: request.Limit + 1,
	})
	if err != nil {
		return paging.Page[Summary]{}, fmt.Errorf("list rides of user %d: %w", userID, err)
	}
	page, err := paging.BuildPage(request, rides, func(ride db.Ride) listPosition { return listPosition{ride.StartedAt, ride.ID} })
	if err != nil {
		return paging.Page[Summary]{}, err
	}
	summaries, err := s.summarizeRides(ctx, page.Items)
	return paging.Page[Summary]{Items: summaries, NextCursor: page.NextCursor}, err
}

// GetDetail returns one of the user's rides.
func (s *Service) GetDetail(ctx context.Context, userID, rideID db.ID) (Detail, error) {
	summary, err := s.findSummary(ctx, userID, rideID)
	if err != nil {
		return Detail{}, err
	}
	visits, err := s.Database.ListCellVisits(ctx, rideID)
	if err != nil {
		return Detail{}, fmt.Errorf("list visits of ride %d: %w", rideID, err)
	}
	track, err := s.Database.FindRideTrack(ctx, rideID)
	return Detail{Summary: summary, Track: track, Visits: visits}, convertLookupError(err)
}

func (s *Service) findRide(ctx context.Context, userID, rideID db.ID) (db.Ride, error) {
	ride, err := s.Database.FindUserRide(ctx, db.FindUserRideParams{UserID: userID, ID: rideID})
	return ride, convertLookupError(err)
}

func convertLookupError(err error) error {
	if errors.Is(err, db.ErrNoRows) {
		return errNotFound
	}
	return err
}

func (s *Service) findSummary(ctx context.Context, userID, rideID db.ID) (Summary, error) {
	ride, err := s.findRide(ctx, userID, rideID)
	if err != nil {
		return Summary{}, err
	}
	summaries, err := s.summarizeRides(ctx, []db.Ride{ride})
	if err != nil {
		return Summary{}, err
	}
	if len(summaries) == 0 {
		return Summary{}, errNotFound
	}
	return summaries[0], nil
}

// summarizeRides keeps the order of rides, and leaves out any that was deleted since it was read.
func (s *Service) summarizeRides(ctx context.Context, rides []db.Ride) ([]Summary, error) {
	rideIDs := make([]db.ID, len(rides))
	for index, ride := range rides {
		rideIDs[index] = ride.ID
	}
	previews, err := s.Database.ListRidePreviews(ctx, rideIDs)
	if err != nil {
		return nil, fmt.Errorf("load previews of %d rides: %w", len(rideIDs), err)
	}
	previewByRideID := make(map[db.ID]db.ListRidePreviewsRow, len(previews))
	for _, preview := range previews {
		previewByRideID[preview.RideID] = preview
	}
	var summaries []Summary
	for _, ride := range rides {
		if preview, ok := previewByRideID[ride.ID]; ok {
			summaries = append(summaries, Summary{Ride: ride, Preview: preview})
		}
	}
	return summaries, nil
}
