// Package apperror defines the failures that the API reports to its caller. Any other error is internal.
package apperror

import (
	"errors"
	"fmt"
	"time"
)

// Code identifies a failure. The values are those of ErrorCode in openapi.yaml.
type Code string

// The codes, in the order of their HTTP status.
const (
	InvalidRequest       Code = "invalid_request"
	InvalidEmail         Code = "invalid_email"
	InvalidName          Code = "invalid_name"
	WrongCode            Code = "wrong_code"
	ExpiredCode          Code = "expired_code"
	InvalidAuthorization Code = "invalid_authorization"
	MissingPermission    Code = "missing_permission"
	Unauthenticated      Code = "unauthenticated"
	OnboardingRequired   Code = "onboarding_required"
	NotPackOwner         Code = "not_pack_owner"
	NotFound             Code = "not_found"
	PackNotFound         Code = "pack_not_found"
	InviteNotFound       Code = "invite_not_found"
	NameTaken            Code = "name_taken"
	DisclosureRequired   Code = "disclosure_required"
	WeekEnded            Code = "week_ended"
	PackLimitReached     Code = "pack_limit_reached"
	SourceNotLinked      Code = "source_not_linked"
	SourceAccountTaken   Code = "source_account_taken"
	LimitExceeded        Code = "limit_exceeded"
	Locked               Code = "locked"
	RateLimited          Code = "rate_limited"
	Internal             Code = "internal"
	Unavailable          Code = "unavailable"
	MailUnavailable      Code = "mail_unavailable"
	SourceUnavailable    Code = "source_unavailable"
)

// Error is a failure whose fields are safe to send to the caller.
type Error struct {
	Code       Code
	Message    string
	Field      string
	RetryAfter time.Duration
}

// New returns an Error with a formatted message.
func New(code Code, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// WithField returns a copy that names the request field at fault.
func (e *Error) WithField(field string) *Error {
	result := *e
	result.Field = field
	return &result
}

// WithRetryAfter returns a copy that tells the caller how long to wait.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	result := *e
	result.RetryAfter = delay
	return &result
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// HasCode reports whether err is or wraps an Error with the given code.
func HasCode(err error, code Code) bool {
	failure, ok := errors.AsType[*Error](err)
	return ok && failure.Code == code
}
