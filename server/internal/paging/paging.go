// Package paging splits a list into pages joined by opaque cursors.
package paging

import (
	"encoding/base64"
	"encoding/json"

	"spokeland/internal/apperror"
)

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
		return position, apperror.New(apperror.InvalidRequest, "cursor is not a nextCursor of this list").WithField("cursor")
	}
	return position, nil
}

// BuildPage takes the result of a query for request.Limit + 1 items; the extra item shows that another page exists.
func BuildPage[Item, Position any](request Request, items []Item, getPosition func(Item) Position) (Page[Item], error) {
	if len(items) <= request.Limit {
		return Page[Item]{Items: items}, nil
	}
	encoded, err := json.Marshal(getPosition(items[request.Limit-1]))
	return Page[Item]{Items: items[:request.Limit], NextCursor: base64.RawURLEncoding.EncodeToString(encoded)}, err
}
