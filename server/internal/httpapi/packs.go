package httpapi

import (
	"context"

	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/pack"
)

func (h *handler) ListPacks(ctx context.Context, _ api.ListPacksRequestObject) (api.ListPacksResponseObject, error) {
	summaries, err := h.Packs.List(ctx, getViewer(ctx))
	return api.ListPacks200JSONResponse(mapSlice(summaries, convertPack)), err
}

func (h *handler) CreatePack(ctx context.Context, request api.CreatePackRequestObject) (api.CreatePackResponseObject, error) {
	summary, err := h.Packs.Create(ctx, getViewer(ctx), request.Body.Name, request.Body.Color)
	return api.CreatePack201JSONResponse(convertPack(summary)), err
}

func (h *handler) PreviewPack(ctx context.Context, request api.PreviewPackRequestObject) (api.PreviewPackResponseObject, error) {
	preview, err := h.Packs.Preview(ctx, getViewer(ctx).ID, request.Body.Code)
	return api.PreviewPack200JSONResponse{
		ID: preview.ID, Name: preview.Name, Color: preview.Color, MemberCount: preview.MemberCount, IsMember: preview.IsMember,
	}, err
}

func (h *handler) JoinPack(ctx context.Context, request api.JoinPackRequestObject) (api.JoinPackResponseObject, error) {
	summary, err := h.Packs.Join(ctx, getViewer(ctx), request.Body.Code)
	return api.JoinPack200JSONResponse(convertPack(summary)), err
}

func (h *handler) UpdatePack(ctx context.Context, request api.UpdatePackRequestObject) (api.UpdatePackResponseObject, error) {
	summary, err := h.Packs.Update(ctx, getViewer(ctx), request.PackID, pack.Changes{Name: request.Body.Name, Color: request.Body.Color})
	return api.UpdatePack200JSONResponse(convertPack(summary)), err
}

func (h *handler) DeletePack(ctx context.Context, request api.DeletePackRequestObject) (api.DeletePackResponseObject, error) {
	return api.DeletePack204Response{}, h.Packs.Delete(ctx, getViewer(ctx).ID, request.PackID)
}

func (h *handler) RegenerateInviteCode(ctx context.Context, request api.RegenerateInviteCodeRequestObject) (api.RegenerateInviteCodeResponseObject, error) {
	summary, err := h.Packs.RegenerateInviteCode(ctx, getViewer(ctx), request.PackID)
	return api.RegenerateInviteCode200JSONResponse(convertPack(summary)), err
}

func (h *handler) AcceptDisclosure(ctx context.Context, request api.AcceptDisclosureRequestObject) (api.AcceptDisclosureResponseObject, error) {
	return api.AcceptDisclosure204Response{}, h.Packs.AcceptDisclosure(ctx, getViewer(ctx).ID, request.PackID)
}

func (h *handler) ListPackMembers(ctx context.Context, request api.ListPackMembersRequestObject) (api.ListPackMembersResponseObject, error) {
	page, err := h.Packs.ListMembers(ctx, getViewer(ctx), request.PackID, buildPageRequest(request.Params.Cursor, request.Params.Limit))
	return api.ListPackMembers200JSONResponse{
		ResetsAt: page.ResetsAt, Items: mapSlice(page.Items, convertPackMember), NextCursor: omitZero(page.NextCursor),
	}, err
}

func (h *handler) RemovePackMember(ctx context.Context, request api.RemovePackMemberRequestObject) (api.RemovePackMemberResponseObject, error) {
	return api.RemovePackMember204Response{}, h.Packs.RemoveMember(ctx, getViewer(ctx).ID, request.PackID, request.UserID)
}

func convertPack(summary pack.Summary) api.Pack {
	return api.Pack{
		ID:                   summary.Pack.ID,
		Name:                 summary.Pack.Name,
		Color:                summary.Pack.Color,
		OwnerID:              summary.Pack.OwnerID,
		InviteCode:           summary.Pack.InviteCode,
		MemberCount:          summary.MemberCount,
		IsDisclosureAccepted: summary.IsDisclosureAccepted,
		ResetsAt:             summary.ResetsAt,
		OwnedCellCount:       summary.OwnedCellCount,
		Rank:                 omitZero(summary.Rank),
		ExploredCellCount:    summary.ExploredCellCount,
	}
}

func convertPackMember(member db.ListPackMembersRow) api.PackMember {
	return api.PackMember{ID: member.ID, DisplayName: member.DisplayName, Color: member.Color, TraversalCount: member.TraversalCount}
}
