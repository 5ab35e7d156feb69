// Package apiclient holds the OAuth and HTTP code that the platforms' adapters share.
package apiclient

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"time"

	"golang.org/x/oauth2"

	"spokeland/internal/activity"
	"spokeland/internal/source"
)

const (
	// MinSyncInterval is the source.Quota.MinSyncInterval of every real platform.
	MinSyncInterval = 2 * time.Minute

	// maxResponseBytes holds the streams of a ride with activity.MaxPointCount points.
	maxResponseBytes = 64 << 20
	// maxDelayS is a day, the longest quota window.
	maxDelayS = 24 * 60 * 60
)

// StatusError is a response that is not successful. Its message omits the body, which can repeat a token.
type StatusError struct {
	StatusCode int
	Header     http.Header
	Body       []byte
}

func (e *StatusError) Error() string {
	return fmt.Sprintf("HTTP status %d", e.StatusCode)
}

// HasStatus reports whether err is a StatusError with one of statusCodes.
func HasStatus(err error, statusCodes ...int) bool {
	failure, ok := errors.AsType[*StatusError](err)
	return ok && slices.Contains(statusCodes, failure.StatusCode)
}

// Client calls one platform.
type Client struct {
	HTTP   *http.Client
	OAuth  oauth2.Config
	APIURL BaseURL
	// ClassifyAPIError and ClassifyTokenError return the error of package source that a response stands for, if any.
	ClassifyAPIError   func(*StatusError) error
	ClassifyTokenError func(*oauth2.RetrieveError) error
}

// Get requests a path under APIURL for account and decodes the JSON response into result.
func (c *Client) Get(ctx context.Context, account source.Account, path string, result any) error {
	body, err := c.Call(ctx, account, http.MethodGet, path)
	if err != nil {
		return err
	}
	if err := json.Unmarshal(body, result); err != nil {
		return fmt.Errorf("decode response of %d bytes: %w", len(body), err)
	}
	return nil
}

// Call requests a path under APIURL for account and returns the response's body.
func (c *Client) Call(ctx context.Context, account source.Account, method, path string) (body []byte, err error) {
	err = account.UseToken(ctx, func(token *oauth2.Token) error {
		request, err := http.NewRequestWithContext(ctx, method, string(c.APIURL)+path, nil)
		if err != nil {
			return err
		}
		request.Header.Set("Accept", "application/json")
		token.SetAuthHeader(request)
		body, err = Send(c.HTTP, request)
		if failure, ok := errors.AsType[*StatusError](err); ok {
			return errors.Join(failure, c.ClassifyAPIError(failure))
		}
		return err
	})
	return body, err
}

// Send returns the body of a successful response. Its errors omit the URL, which can grant access to a file.
func Send(client *http.Client, request *http.Request) ([]byte, error) {
	response, err := client.Do(request)
	if failure, ok := errors.AsType[*url.Error](err); ok {
		err = failure.Err
	}
	if err != nil {
		return nil, fmt.Errorf("send request to %s: %w", request.URL.Host, err)
	}
	defer response.Body.Close()

	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes+1))
	switch {
	case err != nil:
		return nil, fmt.Errorf("read response of %s: %w", request.URL.Host, err)
	case response.StatusCode >= http.StatusMultipleChoices:
		return nil, &StatusError{StatusCode: response.StatusCode, Header: response.Header, Body: body}
	case len(body) > maxResponseBytes:
		return nil, fmt.Errorf("%w: response of %s has more than %d bytes", activity.ErrLimitExceeded, request.URL.Host, maxResponseBytes)
	default:
		return body, nil
	}
}

// ReadDelay returns the positive number of seconds in a header, or defaultDelay if it holds none.
func ReadDelay(header http.Header, name string, defaultDelay time.Duration) time.Duration {
	seconds, err := strconv.Atoi(header.Get(name))
	if err != nil || seconds <= 0 {
		return defaultDelay
	}
	return time.Duration(min(seconds, maxDelayS)) * time.Second
}
