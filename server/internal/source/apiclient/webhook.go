package apiclient

import (
	"fmt"

	"spokeland/internal/apperror"
)

// MaxEventBytes limits the body of a webhook that carries one event and no track.
const MaxEventBytes = 64 << 10

// NewBodyError reports a webhook body that failed to decode with err.
func NewBodyError(err error) error {
	return fmt.Errorf("%w: %w", apperror.New(apperror.InvalidRequest, "the body is not in the platform's webhook format"), err)
}
