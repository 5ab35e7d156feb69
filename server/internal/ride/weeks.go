package ride

import (
	"context"
	"errors"
	"fmt"

	"spokeland/internal/db"
	"spokeland/internal/paging"
	"spokeland/internal/user"
	"spokeland/internal/week"
)

// WeekSummary holds the cells that a user owned in one week, and the sums over that week's visible rides.
type WeekSummary = db.SumRidesByWeekRow

// ListWeeks returns one page of consecutive weeks, from the viewer's current week back to that of the first ride.
func (s *Service) ListWeeks(ctx context.Context, viewer user.User, request paging.Request) (paging.Page[WeekSummary], error) {
	lastKey, err := paging.DecodeCursor(request, viewer.GetCurrentWeek(s.Now()).Key)
	if err != nil {
		return paging.Page[WeekSummary]{}, err
	}
	firstRideKey, err := s.Database.FindFirstRideWeek(ctx, viewer.ID)
	if errors.Is(err, db.ErrNoRows) {
		firstRideKey = lastKey
	} else if err != nil {
		return paging.Page[WeekSummary]{}, fmt.Errorf("find first week of user %d: %w", viewer.ID, err)
	}

	// The week after the page's last shows BuildPage that another page exists.
	weeks := []WeekSummary{{WeekKey: lastKey}}
	for key := lastKey; key > firstRideKey && len(weeks) <= request.Limit; {
		key = key.Add(-1)
		weeks = append(weeks, WeekSummary{WeekKey: key})
	}
	if err := s.fillWeeks(ctx, viewer.ID, weeks); err != nil {
		return paging.Page[WeekSummary]{}, err
	}
	return paging.BuildPage(request, weeks, func(last WeekSummary) week.Key { return last.WeekKey.Add(-1) })
}

// fillWeeks sets the sums of those of weeks, in descending order, in which the user has rides.
func (s *Service) fillWeeks(ctx context.Context, userID db.ID, weeks []WeekSummary) error {
	rows, err := s.Database.SumRidesByWeek(ctx, db.SumRidesByWeekParams{
		UserID: userID, FirstWeekKey: weeks[len(weeks)-1].WeekKey, LastWeekKey: weeks[0].WeekKey,
	})
	if err != nil {
		return fmt.Errorf("sum weeks of user %d: %w", userID, err)
	}
	rowByKey := make(map[week.Key]WeekSummary, len(rows))
	for _, row := range rows {
		rowByKey[row.WeekKey] = row
	}
	for index := range weeks {
		if row, ok := rowByKey[weeks[index].WeekKey]; ok {
			weeks[index] = row
		}
	}
	return nil
}
