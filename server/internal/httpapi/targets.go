package httpapi

import (
	"context"

	"spokeland/internal/httpapi/api"
	"spokeland/internal/mapfile"
)

var targetEncoders = map[api.TargetFormat]func(mapfile.Document) (mapfile.File, error){
	api.TargetFormatGpx: mapfile.EncodeGPX,
	api.TargetFormatKml: mapfile.EncodeKML,
}

func (h *handler) GetTargets(ctx context.Context, request api.GetTargetsRequestObject) (api.GetTargetsResponseObject, error) {
	view, err := h.selectView(ctx, *request.Params.Scope)
	if err != nil {
		return nil, err
	}
	targets, err := h.CellMaps.GetTargets(ctx, view)
	if err != nil {
		return nil, err
	}
	return api.GetTargets200JSONResponse{
		WeekKey:            targets.Week.Key,
		ResetsAt:           targets.Week.EndsAt,
		WithinReachCellIDs: convertCellIDs(targets.WithinReachCellIDs),
		AtRiskCellIDs:      convertCellIDs(targets.AtRiskCellIDs),
	}, nil
}

func (h *handler) ExportTargets(ctx context.Context, request api.ExportTargetsRequestObject) (api.ExportTargetsResponseObject, error) {
	view, err := h.selectView(ctx, *request.Params.Scope)
	if err != nil {
		return nil, err
	}
	document, err := h.CellMaps.BuildTargetDocument(ctx, view)
	if err != nil {
		return nil, err
	}
	file, err := targetEncoders[request.Params.Format](document)
	return api.ExportTargets200JSONResponse{Name: file.Name, MimeType: file.MimeType, Content: file.Content}, err
}
