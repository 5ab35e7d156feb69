package httpapi

import (
	"context"

	"spokeland/internal/httpapi/api"
)

func (h *handler) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Accounts.Delete(ctx, getViewer(ctx).ID)
}
