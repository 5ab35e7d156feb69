package httpapi

import (
	"spokeland/internal/grid"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/paging"
)

// mapSlice converts each item. The result is never nil, which JSON would encode as null.
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// omitZero returns nil for the zero value, so that the response omits the field, or sends null if it is required.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// convertCellIDs never returns nil, which JSON would encode as null.
func convertCellIDs(cellIDs []grid.CellID) api.CellIDs {
	if cellIDs == nil {
		return api.CellIDs{}
	}
	return cellIDs
}

// getOrZero returns the value of an optional request field, or the zero value if it is absent.
func getOrZero[T any](value *T) T {
	if value == nil {
		var zero T
		return zero
	}
	return *value
}

func buildPageRequest(cursor *string, limit *int) paging.Request {
	return paging.Request{Cursor: getOrZero(cursor), Limit: *limit}
}
