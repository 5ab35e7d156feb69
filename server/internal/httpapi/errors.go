package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"spokeland/internal/apperror"
	"spokeland/internal/db"
	"spokeland/internal/httpapi/api"
)

var statusCodes = map[apperror.Code]int{
	apperror.InvalidRequest:       http.StatusBadRequest,
	apperror.InvalidEmail:         http.StatusBadRequest,
	apperror.InvalidName:          http.StatusBadRequest,
	apperror.WrongCode:            http.StatusBadRequest,
	apperror.ExpiredCode:          http.StatusBadRequest,
	apperror.InvalidAuthorization: http.StatusBadRequest,
	apperror.MissingPermission:    http.StatusBadRequest,
	apperror.Unauthenticated:      http.StatusUnauthorized,
	apperror.OnboardingRequired:   http.StatusForbidden,
	apperror.NotPackOwner:         http.StatusForbidden,
	apperror.NotFound:             http.StatusNotFound,
	apperror.PackNotFound:         http.StatusNotFound,
	apperror.InviteNotFound:       http.StatusNotFound,
	apperror.NameTaken:            http.StatusConflict,
	apperror.DisclosureRequired:   http.StatusConflict,
	apperror.WeekEnded:            http.StatusConflict,
	apperror.PackLimitReached:     http.StatusConflict,
	apperror.SourceNotLinked:      http.StatusConflict,
	apperror.SourceAccountTaken:   http.StatusConflict,
	apperror.LimitExceeded:        http.StatusRequestEntityTooLarge,
	apperror.Locked:               http.StatusTooManyRequests,
	apperror.RateLimited:          http.StatusTooManyRequests,
	apperror.Internal:             http.StatusInternalServerError,
	apperror.Unavailable:          http.StatusServiceUnavailable,
	apperror.MailUnavailable:      http.StatusServiceUnavailable,
	apperror.SourceUnavailable:    http.StatusServiceUnavailable,
}

// writeError sends the response for err. The text of an unexpected error goes to the log and never to the client.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	failure := classifyError(err)
	statusCode := statusCodes[failure.Code]
	if isClientGone := errors.Is(r.Context().Err(), context.Canceled); isClientGone {
		statusCode = statusClientClosedRequest
	}
	if statusCode >= http.StatusInternalServerError {
		getRequestInfo(r.Context()).logger.Error("request failed", "error", err)
	}

	body := api.ErrorBody{Code: failure.Code, Message: failure.Message, Field: omitZero(failure.Field)}
	if failure.RetryAfter > 0 {
		body.RetryAfterS = new(int(math.Ceil(failure.RetryAfter.Seconds())))
		w.Header().Set("Retry-After", strconv.Itoa(*body.RetryAfterS))
	}
	// ErrorBody holds only strings and integers, so encoding cannot fail.
	encoded, _ := json.Marshal(body)
	writeJSONBytes(w, statusCode, encoded)
}

// statusClientClosedRequest keeps cancelled requests out of the server error rate.
const statusClientClosedRequest = 499

func classifyError(err error) *apperror.Error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(apperror.LimitExceeded, "the request body exceeds %d bytes", tooLarge.Limit)
	}
	if failure, ok := errors.AsType[*apperror.Error](err); ok {
		return failure
	}
	if db.HasErrorCode(err, pgerrcode.CharacterNotInRepertoire) {
		return apperror.New(apperror.InvalidRequest, "text in the request holds a NUL character or invalid UTF-8")
	}
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok || errors.Is(err, context.DeadlineExceeded) {
		return errUnavailable
	}
	return apperror.New(apperror.Internal, "internal server error")
}

var errUnavailable = apperror.New(apperror.Unavailable, "the service is temporarily unavailable")

// writeRequestError sends the response for a request that could not be parsed or does not match its schema.
func writeRequestError(w http.ResponseWriter, r *http.Request, err error) {
	failure := apperror.New(apperror.InvalidRequest, "%v", err)
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		failure.Message, failure.Field = schemaError.Reason, strings.Join(schemaError.JSONPointer(), ".")
	}
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		failure.Field = requestError.Parameter.Name
	}
	if formatError, ok := errors.AsType[*api.InvalidParamFormatError](err); ok {
		failure.Field = formatError.ParamName
	}
	writeError(w, r, errors.Join(failure, err))
}
