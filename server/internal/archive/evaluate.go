package archive

import (
	"context"
	"regexp"
	"slices"

	"golang.org/x/sync/errgroup"

	"spokeland/internal/activity"
	"spokeland/internal/ride"
)

// groupFileCount is how many files wait for the decoder slots at once.
const groupFileCount = 8

var fitNamePattern = regexp.MustCompile(`(?i)\.fit(\.gz)?$`)

// evaluateFiles returns the candidates of each file. A corrupt entry gets its reason and does not affect the others.
func (s *Service) evaluateFiles(ctx context.Context, files []activityFile) ([][]ride.Candidate, error) {
	candidatesByFile := make([][]ride.Candidate, len(files))
	group, ctx := errgroup.WithContext(ctx)
	for index, file := range files {
		group.Go(func() error {
			candidates, err := s.evaluateFile(ctx, file)
			if result, isRejected := activity.ClassifyError(classifyZipError(err)); isRejected {
				candidates, err = []ride.Candidate{ride.RejectFile(file.getName(), result)}, nil
			}
			candidatesByFile[index] = candidates
			return err
		})
	}
	return candidatesByFile, group.Wait()
}

func (s *Service) evaluateFile(ctx context.Context, file activityFile) ([]ride.Candidate, error) {
	if file.openErr != nil {
		return nil, file.openErr
	}
	content, err := file.entry.Open()
	if err != nil {
		return nil, err
	}
	defer content.Close()
	candidates, err := s.Rides.EvaluateFile(ctx, ride.File{
		Name: file.getName(), Content: content, Title: file.description.title, Kind: file.description.kind,
	})
	if fitNamePattern.MatchString(file.entry.Name) {
		candidates = slices.DeleteFunc(candidates, isDeviceData)
	}
	return candidates, err
}

// isDeviceData reports whether a FIT file has neither a session nor a position. Garmin exports thousands of those:
// sleep, heart rate, settings. They are not activities, so they get no result.
func isDeviceData(candidate ride.Candidate) bool {
	switch candidate.Result {
	// A file of settings may name a sport.
	case activity.ResultMissingTrack, activity.ResultNotCycling, activity.ResultIndoor:
		return candidate.StartedAt.IsZero()
	default:
		return false
	}
}
