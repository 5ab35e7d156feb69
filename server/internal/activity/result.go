package activity

import "errors"

// Result says whether an activity is a ride, or why it is not.
type Result string

// The results. Of the rejections, the first that applies is reported.
const (
	ResultImported             Result = "imported"
	ResultInvalidFormat        Result = "invalid_format"
	ResultLimitExceeded        Result = "limit_exceeded"
	ResultNotCycling           Result = "not_cycling"
	ResultIndoor               Result = "indoor"
	ResultMissingTrack         Result = "missing_track"
	ResultCourseFile           Result = "course_file"
	ResultDistanceBelowMinimum Result = "distance_below_minimum"
	ResultSpeedAboveMaximum    Result = "speed_above_maximum"
	ResultFutureStartTime      Result = "future_start_time"
	ResultDuplicate            Result = "duplicate"
)

var (
	// ErrInvalidFormat reports input that is not in a supported format.
	ErrInvalidFormat = errors.New("invalid format")
	// ErrLimitExceeded reports input that is past one of the package's limits.
	ErrLimitExceeded = errors.New("limit exceeded")
)

// ClassifyError returns the Result that a decoding error stands for. It returns false for any other error,
// such as a failed read.
func ClassifyError(err error) (Result, bool) {
	switch {
	case errors.Is(err, ErrInvalidFormat):
		return ResultInvalidFormat, true
	case errors.Is(err, ErrLimitExceeded):
		return ResultLimitExceeded, true
	default:
		return "", false
	}
}
