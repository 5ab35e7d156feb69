package ride

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"time"

	"spokeland/internal/activity"
	"spokeland/internal/db"
	"spokeland/internal/grid"
	"spokeland/internal/realtime"
	"spokeland/internal/territory"
	"spokeland/internal/user"
	"spokeland/internal/week"
)

// Origin says whose activity this is and how it arrived.
type Origin struct {
	UserID db.ID
	Source db.Source
	// ReceivedAt is when the upload, webhook or sync request reached the server. It decides whether a ride is in time.
	ReceivedAt time.Time
}

// Outcome is the result of one import. RideID is 0 unless the result is activity.ResultImported.
type Outcome struct {
	Result activity.Result
	RideID db.ID
}

// Import stores an activity as a ride, or records why it was skipped.
func (s *Service) Import(ctx context.Context, origin Origin, delivered activity.Activity) (Outcome, error) {
	return s.ImportCandidate(ctx, origin, buildCandidate(delivered, activity.Evaluate(delivered, s.Now())))
}

// ImportCandidate is Import for an activity that has been evaluated already.
func (s *Service) ImportCandidate(ctx context.Context, origin Origin, candidate Candidate) (Outcome, error) {
	var rideID db.ID
	err := s.transactForUser(ctx, origin.UserID, func(ctx context.Context, account user.User) error {
		if candidate.Result != activity.ResultImported {
			return s.recordSkipped(ctx, origin, candidate)
		}
		copies, err := s.Database.FindRideCopies(ctx, db.FindRideCopiesParams{
			UserID: origin.UserID, Source: origin.Source, ExternalID: candidate.ExternalID,
			StartedAt: candidate.StartedAt, DistanceM: candidate.distanceM,
		})
		if err != nil {
			return err
		}
		if !copies.HasSameID && !copies.HasSameStartAndDistance {
			rideID, err = s.createRide(ctx, buildRide(account, origin, candidate), candidate)
			return err
		}
		candidate.Result = activity.ResultDuplicate
		// A sync that delivers an activity again is routine, and nothing that the user needs to see.
		if copies.HasSameID && origin.Source != db.SourceFile {
			return nil
		}
		return s.recordSkipped(ctx, origin, candidate)
	})
	if err != nil {
		return Outcome{}, fmt.Errorf("import %s activity of user %d: %w", origin.Source, origin.UserID, err)
	}
	return Outcome{Result: candidate.Result, RideID: rideID}, nil
}

func buildRide(account user.User, origin Origin, candidate Candidate) db.CreateRideParams {
	rideWeek := week.Find(candidate.StartedAt, account.GetLocation())
	isInTime := account.IsWeekOpen(rideWeek.Key, rideWeek.EndsAt, origin.ReceivedAt)
	ride := db.CreateRideParams{
		UserID:              account.ID,
		Source:              origin.Source,
		ExternalID:          candidate.ExternalID,
		Title:               cmp.Or(candidate.Title, formatDefaultTitle(candidate.StartedAt.In(account.GetLocation()))),
		DeviceName:          candidate.deviceName,
		StartedAt:           candidate.StartedAt,
		EndedAt:             candidate.endedAt,
		DistanceM:           candidate.distanceM,
		WeekKey:             rideWeek.Key,
		WeekEndsAt:          rideWeek.EndsAt,
		IsHidden:            candidate.isPrivate,
		IsPrivateAtSource:   candidate.isPrivate,
		IsLate:              !isInTime,
		IsOwnershipEligible: isInTime && !candidate.isPrivate,
		RingCount:           len(candidate.score.RingAreasKm2),
	}
	if isInTime {
		ride.PackID = account.DefaultPackID
	}
	for _, visit := range candidate.score.Visits {
		ride.TraversalCount += visit.TraversalCount
		if visit.ViaRing {
			ride.RingCellCount++
		}
	}
	return ride
}

func (s *Service) createRide(ctx context.Context, row db.CreateRideParams, candidate Candidate) (db.ID, error) {
	if row.PackID != nil {
		if err := s.lockPacks(ctx, nil, *row.PackID); err != nil {
			return 0, err
		}
	}
	ride, err := s.Database.CreateRide(ctx, row)
	if err != nil {
		return 0, err
	}
	if err := s.createTrackAndVisits(ctx, ride.ID, candidate); err != nil {
		return 0, err
	}
	earlierSkip := db.DeleteSkippedActivityParams{UserID: ride.UserID, Source: ride.Source, ExternalID: ride.ExternalID}
	if err := s.Database.DeleteSkippedActivity(ctx, earlierSkip); err != nil {
		return 0, err
	}
	effect, err := s.Territory.Rescore(ctx, []territory.RideChange{{After: ride}})
	if err != nil {
		return 0, err
	}
	s.Events.PublishToUser(ctx, ride.UserID, realtime.TopicRides, realtime.TopicImports)
	return ride.ID, s.reportGains(ctx, ride, effect)
}

func (s *Service) createTrackAndVisits(ctx context.Context, rideID db.ID, candidate Candidate) error {
	err := s.Database.CreateRideTrack(ctx, db.CreateRideTrackParams{
		RideID:           rideID,
		PreviewPolylines: candidate.previewPolylines,
		Polylines:        candidate.polylines,
		RingAreasKm2:     candidate.score.RingAreasKm2,
		OversizedAreaKm2: candidate.score.OversizedAreaKm2,
		ClosingDistanceM: int(math.Round(candidate.score.ClosingDistanceM)),
	})
	if err != nil {
		return err
	}
	visits := db.CreateCellVisitsParams{RideID: rideID}
	for _, visit := range candidate.score.Visits {
		visits.CellIds = append(visits.CellIds, visit.CellID)
		visits.TraversalCounts = append(visits.TraversalCounts, visit.TraversalCount)
		visits.LastTraversalTimes = append(visits.LastTraversalTimes, visit.LastTraversalAt)
		visits.ViaRingFlags = append(visits.ViaRingFlags, visit.ViaRing)
	}
	return s.Database.CreateCellVisits(ctx, visits)
}

// reportGains stores what a new ride won and notifies the users who lost cells to it.
func (s *Service) reportGains(ctx context.Context, ride db.Ride, effect territory.Effect) error {
	gains := db.UpdateRideGainsParams{ID: ride.ID, NewCellCount: effect.NewCellCount, TakenCellCount: len(effect.Transfers)}
	if err := s.Database.UpdateRideGains(ctx, gains); err != nil {
		return err
	}
	lostCellIDs := map[db.ID][]grid.CellID{}
	for _, transfer := range effect.Transfers {
		if transfer.FormerOwnerID != 0 {
			lostCellIDs[transfer.FormerOwnerID] = append(lostCellIDs[transfer.FormerOwnerID], transfer.CellID)
		}
	}
	return s.Notifications.EnqueueCellsTaken(ctx, ride.UserID, lostCellIDs)
}
