// Package idempotency applies a repeated request once.
package idempotency

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"regexp"
	"time"

	"spokeland/internal/apperror"
	"spokeland/internal/db"
)

// retention matches the session lifetime: no phone replays an edit later without signing in again.
const retention = 90 * 24 * time.Hour

var (
	keyPattern       = regexp.MustCompile(`^[ -~]{1,100}$`)
	errServerFailure = errors.New("the handler responded with a server error")
)

// Store holds the successful response to each key.
type Store struct {
	Database *db.Database
	Now      func() time.Time
}

// Request identifies one write. Line is its method and path.
type Request struct {
	UserID db.ID
	Key    string
	Line   string
}

// Response is an HTTP status with its JSON body.
type Response struct {
	StatusCode int
	Body       []byte
}

// ExecuteOnce returns the stored response to request, or else calls handle. The changes that handle makes through its
// context commit together with the stored response, so a crash leaves both or neither.
func (s *Store) ExecuteOnce(ctx context.Context, request Request, handle func(context.Context) Response) (Response, error) {
	if !keyPattern.MatchString(request.Key) {
		return Response{}, apperror.New(apperror.InvalidRequest, "Idempotency-Key must have 1 to 100 printable ASCII characters")
	}
	var response Response
	err := s.Database.Transact(ctx, func(ctx context.Context) (err error) {
		if err := s.Database.AcquireAdvisoryLock(ctx, fmt.Sprintf("idempotency:%d:%s", request.UserID, request.Key)); err != nil {
			return err
		}
		if response, err = s.findResponse(ctx, request); !errors.Is(err, db.ErrNoRows) {
			return err
		}
		response = handle(ctx)
		return s.storeResponse(ctx, request, response)
	})
	if err != nil && !errors.Is(err, errServerFailure) {
		return Response{}, err
	}
	return response, nil
}

// PurgeExpired deletes the responses older than the retention period.
func (s *Store) PurgeExpired(ctx context.Context) error {
	return s.Database.PurgeIdempotentResponses(ctx, s.Now().Add(-retention))
}

func (s *Store) findResponse(ctx context.Context, request Request) (Response, error) {
	stored, err := s.Database.FindIdempotentResponse(ctx, db.FindIdempotentResponseParams{
		UserID: request.UserID, IdempotencyKey: request.Key,
	})
	if err != nil {
		return Response{}, err
	}
	if stored.RequestLine != request.Line {
		return Response{}, apperror.New(apperror.InvalidRequest, "Idempotency-Key %q was used for %s", request.Key, stored.RequestLine)
	}
	return Response{StatusCode: stored.StatusCode, Body: stored.Body}, nil
}

func (s *Store) storeResponse(ctx context.Context, request Request, response Response) error {
	switch {
	case response.StatusCode >= http.StatusInternalServerError:
		return errServerFailure
	case response.StatusCode >= http.StatusBadRequest:
		// A refusal is not stored, but it commits, so that it counts toward rate limits.
		return nil
	default:
		return s.Database.CreateIdempotentResponse(ctx, db.CreateIdempotentResponseParams{
			UserID:         request.UserID,
			IdempotencyKey: request.Key,
			RequestLine:    request.Line,
			StatusCode:     response.StatusCode,
			Body:           response.Body,
			CreatedAt:      s.Now(),
		})
	}
}
