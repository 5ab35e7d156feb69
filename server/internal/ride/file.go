package ride

import (
	"cmp"
	"context"
	"crypto/sha256"
	"fmt"
	"io"

	"spokeland/internal/activity"
	"spokeland/internal/tempfile"
)

// File is a FIT, GPX or TCX file, plain or gzipped.
type File struct {
	Name    string
	Content io.Reader
	// Title and Kind are what an archive's index says about the file, if anything.
	Title string
	Kind  activity.Kind
}

// ImportFile imports each activity of an uploaded file. A file that cannot be decoded has one outcome, with the reason.
func (s *Service) ImportFile(ctx context.Context, origin Origin, name string, content io.Reader) ([]Outcome, error) {
	// Receiving the file first keeps a slow connection from occupying a decoder slot.
	// One byte past the limit is enough for the decoder to refuse it.
	received, err := tempfile.CreateFrom(io.LimitReader(content, activity.MaxFileBytes+1))
	if err != nil {
		return nil, err
	}
	defer received.Close()

	candidates, err := s.EvaluateFile(ctx, File{Name: name, Content: received})
	if err != nil {
		return nil, err
	}
	outcomes := make([]Outcome, len(candidates))
	for index, candidate := range candidates {
		if outcomes[index], err = s.ImportCandidate(ctx, origin, candidate); err != nil {
			return nil, err
		}
	}
	return outcomes, nil
}

// EvaluateFile returns a candidate for each activity of a file, or one rejected candidate if it cannot be decoded.
// External IDs derive from the content, so that a renamed copy is a duplicate. It fails only if reading does.
func (s *Service) EvaluateFile(ctx context.Context, file File) ([]Candidate, error) {
	if err := s.DecoderSlots.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for a decoder slot: %w", err)
	}
	defer s.DecoderSlots.Release(1)

	digest := sha256.New()
	activities, err := activity.Decode(io.TeeReader(file.Content, digest))
	if result, isRejected := activity.ClassifyError(err); isRejected {
		return []Candidate{RejectFile(file.Name, result)}, nil
	}
	if err != nil {
		return nil, err
	}
	// Where the decoder stops reading depends on its buffering, which must not affect the ID.
	if _, err := io.Copy(digest, io.LimitReader(file.Content, activity.MaxFileBytes)); err != nil {
		return nil, fmt.Errorf("read the end of an activity file: %w", err)
	}

	candidates := make([]Candidate, len(activities))
	for index, decoded := range activities {
		decoded.ExternalID = fmt.Sprintf("%.16x-%d", digest.Sum(nil), index)
		decoded.Title, decoded.Kind = cmp.Or(file.Title, decoded.Title), max(file.Kind, decoded.Kind)
		candidates[index] = buildCandidate(decoded, activity.Evaluate(decoded, s.Now()))
		candidates[index].fileName = activity.NormalizeName(file.Name)
	}
	return candidates, nil
}

// RejectFile returns the candidate of a file that has no readable content, and is therefore identified by its name.
func RejectFile(name string, result activity.Result) Candidate {
	name = activity.NormalizeName(name)
	return Candidate{Result: result, ExternalID: "unreadable:" + name, fileName: name}
}
