package strava

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"time"

	"golang.org/x/oauth2"

	"spokeland/internal/source"
	"spokeland/internal/source/apiclient"
)

// Quota windows end on each quarter hour and at midnight UTC.
const (
	burstWindow = 15 * time.Minute
	dailyWindow = 24 * time.Hour
)

// fault is an entry of an error body. Strava uses it in place of OAuth's error codes.
type fault struct {
	Resource string `json:"resource"`
	Field    string `json:"field"`
	Code     string `json:"code"`
}

// readFault returns the first fault of a body, or the zero value if it has none.
func readFault(body []byte) fault {
	var decoded struct {
		Errors []fault `json:"errors"`
	}
	if err := json.Unmarshal(body, &decoded); err != nil || len(decoded.Errors) == 0 {
		return fault{}
	}
	return decoded.Errors[0]
}

func (f fault) Error() string {
	if f == (fault{}) {
		return "the body is not in Strava's error format"
	}
	return fmt.Sprintf("Strava reported resource %q, field %q, code %q", f.Resource, f.Field, f.Code)
}

func classifyTokenError(failure *oauth2.RetrieveError) error {
	reported := readFault(failure.Body)
	if reported.Resource == "RefreshToken" || reported.Resource == "AuthorizationCode" {
		return source.ErrInvalidGrant
	}
	return reported
}

func classifyAPIError(failure *apiclient.StatusError) error {
	reported := readFault(failure.Body)
	switch {
	case failure.StatusCode == http.StatusTooManyRequests:
		return &source.QuotaError{ResetDelay: computeResetDelay(failure.Header)}
	case reported.Resource == "Application":
		return reported
	case strings.HasSuffix(reported.Field, "_permission") && reported.Code == "missing":
		return source.ErrMissingPermission
	case failure.StatusCode == http.StatusUnauthorized:
		return source.ErrTokenRejected
	// A wrong base URL also answers 404, and must not delete rides.
	case failure.StatusCode == http.StatusNotFound && reported.Resource == "Activity":
		return source.ErrNotFound
	default:
		return reported
	}
}

// computeResetDelay returns the time until the exhausted window ends, by Strava's clock.
func computeResetDelay(header http.Header) time.Duration {
	window := burstWindow
	if isDailyQuotaExhausted(header, "X-ReadRateLimit") || isDailyQuotaExhausted(header, "X-RateLimit") {
		window = dailyWindow
	}
	now, err := http.ParseTime(header.Get("Date"))
	if err != nil {
		return burstWindow
	}
	return now.Truncate(window).Add(window).Sub(now)
}

func isDailyQuotaExhausted(header http.Header, prefix string) bool {
	var burstCount, dailyLimit, dailyUsage int
	_, limitErr := fmt.Sscanf(header.Get(prefix+"-Limit"), "%d,%d", &burstCount, &dailyLimit)
	_, usageErr := fmt.Sscanf(header.Get(prefix+"-Usage"), "%d,%d", &burstCount, &dailyUsage)
	return limitErr == nil && usageErr == nil && dailyUsage >= dailyLimit
}
