package paging_test

import (
	"errors"
	"testing"

	"spokeland/internal/paging"
)

type indexPosition struct{ Index int }

func buildSecondPageRequest(t *testing.T) paging.Request {
	t.Helper()
	page, err := paging.BuildPage(paging.Request{Limit: 2}, []int{7, 8, 9}, func(item int) indexPosition { return indexPosition{item} })
	if err != nil {
		t.Fatal(err)
	}
	return paging.Request{Cursor: page.NextCursor}
}

func TestCursorHoldsThePositionOfThePagesLastItem(t *testing.T) {
	if actual, err := paging.DecodeCursor(buildSecondPageRequest(t), indexPosition{}); err != nil || actual.Index != 8 {
		t.Errorf("expected index 8, actual %d, error %v", actual.Index, err)
	}
}

func TestCursorOfAnotherListIsRefused(t *testing.T) {
	type namePosition struct{ Name string }

	if _, actual := paging.DecodeCursor(buildSecondPageRequest(t), namePosition{}); !errors.Is(actual, paging.ErrInvalidCursor) {
		t.Errorf("expected ErrInvalidCursor, actual %v", actual)
	}
}
