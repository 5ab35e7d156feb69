package httpapi

import (
	"github.com/oapi-codegen/nullable"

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

// omitZero returns nil for the zero value, so that the response omits the field.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// nullifyZero returns JSON's null for the zero value.
func nullifyZero[T comparable](value T) nullable.Nullable[T] {
	var zero T
	if value == zero {
		return nullable.NewNullNullable[T]()
	}
	return nullable.NewNullableWithValue(value)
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
