package httpapi

import (
	"bufio"
	"context"
	"errors"
	"io"
	"mime/multipart"

	"spokeland/internal/activity"
	"spokeland/internal/apperror"
	"spokeland/internal/archive"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
	"spokeland/internal/ride"
)

const (
	fileFieldName = "file"
	// maxUploadResultCount bounds the report, which is built in memory.
	maxUploadResultCount = 5000
)

func (h *handler) UploadRides(ctx context.Context, request api.UploadRidesRequestObject) (api.UploadRidesResponseObject, error) {
	origin := ride.Origin{UserID: getViewer(ctx).ID, Source: db.SourceFile, ReceivedAt: h.Now()}
	report := api.UploadReport{Results: []api.ImportOutcome{}, ArchiveImportIDs: []db.ID{}}
	for {
		part, err := request.Body.NextPart()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, markUploadError(err)
		}
		if part.FormName() != fileFieldName {
			continue
		}
		if len(report.Results) >= maxUploadResultCount {
			return nil, apperror.New(apperror.LimitExceeded, "the upload has more than %d activities; send the rest as a zip", maxUploadResultCount)
		}
		if err := h.importPart(ctx, origin, part, &report); err != nil {
			return nil, err
		}
	}
	if len(report.Results) == 0 && len(report.ArchiveImportIDs) == 0 {
		return nil, apperror.New(apperror.InvalidRequest, "the body has no part named %q", fileFieldName).WithField(fileFieldName)
	}
	return api.UploadRides200JSONResponse(report), nil
}

func (h *handler) importPart(ctx context.Context, origin ride.Origin, part *multipart.Part, report *api.UploadReport) error {
	content := bufio.NewReader(partReader{part})
	fileName := activity.NormalizeName(part.FileName())
	if !archive.IsZip(content) {
		outcomes, err := h.Rides.ImportFile(ctx, origin, fileName, content)
		appendOutcomes(report, fileName, outcomes...)
		return err
	}
	importID, err := h.Archives.Upload(ctx, origin, fileName, content)
	if result, isRejected := activity.ClassifyError(err); isRejected {
		outcome, err := h.Rides.ImportCandidate(ctx, origin, ride.RejectFile(fileName, result))
		appendOutcomes(report, fileName, outcome)
		return err
	}
	report.ArchiveImportIDs = append(report.ArchiveImportIDs, importID)
	return err
}

// partReader marks a failed read as the client's fault, to tell it from a failure to store the content.
type partReader struct {
	part *multipart.Part
}

func (r partReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.part.Read(buffer)
	if err != nil && !errors.Is(err, io.EOF) {
		err = markUploadError(err)
	}
	return byteCount, err
}

func markUploadError(err error) error {
	return errors.Join(apperror.New(apperror.InvalidRequest, "the multipart body is malformed or incomplete"), err)
}

func appendOutcomes(report *api.UploadReport, fileName string, outcomes ...ride.Outcome) {
	for _, outcome := range outcomes {
		result := convertOutcome(outcome)
		result.FileName = omitZero(fileName)
		report.Results = append(report.Results, result)
	}
}

func convertOutcome(outcome ride.Outcome) api.ImportOutcome {
	return api.ImportOutcome{Result: outcome.Result, RideID: omitZero(outcome.RideID)}
}
