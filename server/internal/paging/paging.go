// Package paging splits a list into pages joined by opaque cursors.
package paging

import (
	"encoding/base64"
	"encoding/json"

	"spokeland/internal/apperror"
)

// ErrInvalidCursor reports a cursor that the list did not issue.
var ErrInvalidCursor = apperror.New(apperror.InvalidRequest, "cursor is not a nextCursor of this list").WithField("cursor")

// Request asks for the Limit items after Cursor. An empty Cursor selects the first page.
type Request struct {
	Cursor string
	Limit  int
}

// Page is one part of a list. NextCursor is empty on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor string
}

// DecodeCursor returns the position that BuildPage encoded, or firstPosition for the first page.
func DecodeCursor[Position any](request Request, firstPosition Position) (Position, error) {
	if request.Cursor == "" {
		return firstPosition, nil
	}
	var position Position
	encoded, err := base64.RawURLEncoding.DecodeString(request.Cursor)
	if err != nil || json.Unmarshal(encoded, &position) != nil {
		return position, ErrInvalidCursor
	}
	// The cursor of another list decodes without an error, but does not encode to the same text.
	if cursor, err := encodeCursor(position); err != nil || cursor != request.Cursor {
		return position, ErrInvalidCursor
	}
	return position, nil
}

// BuildPage takes the result of a query for request.Limit + 1 items; the extra item shows that another page exists.
func BuildPage[Item, Position any](request Request, items []Item, getPosition func(Item) Position) (Page[Item], error) {
	if len(items) <= request.Limit {
		return Page[Item]{Items: items}, nil
	}
	nextCursor, err := encodeCursor(getPosition(items[request.Limit-1]))
	return Page[Item]{Items: items[:request.Limit], NextCursor: nextCursor}, err
}

func encodeCursor(position any) (string, error) {
	encoded, err := json.Marshal(position)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}
