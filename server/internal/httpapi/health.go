package httpapi

import (
	"context"
	"fmt"

	"spokeland/internal/httpapi/api"
)

func (h *handler) GetLiveness(context.Context, api.GetLivenessRequestObject) (api.GetLivenessResponseObject, error) {
	return api.GetLiveness200Response{}, nil
}

func (h *handler) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.Database.Pool.Ping(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", errUnavailable, err)
	}
	return api.GetReadiness200Response{}, nil
}
