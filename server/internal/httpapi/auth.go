package httpapi

import (
	"context"

	"spokeland/internal/httpapi/api"
)

func (h *handler) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	return api.RequestCode204Response{}, h.Auth.RequestCode(ctx, request.Body.Email, getRequestInfo(ctx).clientAddress)
}

func (h *handler) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	credentials, err := h.Auth.VerifyCode(ctx, request.Body.Email, request.Body.Code, getRequestInfo(ctx).clientAddress)
	if err != nil {
		return nil, err
	}
	return api.VerifyCode200JSONResponse(credentials), nil
}

func (h *handler) RevokeSession(ctx context.Context, _ api.RevokeSessionRequestObject) (api.RevokeSessionResponseObject, error) {
	return api.RevokeSession204Response{}, h.Auth.RevokeSession(ctx, getSession(ctx))
}
