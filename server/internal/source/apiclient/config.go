package apiclient

import (
	"errors"
	"fmt"
	"net/url"
	"regexp"
	"strings"
)

var webhookSecretPattern = regexp.MustCompile(`^[\w-]{24,128}$`)

// Registration is the server's application at one platform.
type Registration struct {
	ClientID      string `env:"CLIENT_ID"`
	ClientSecret  string `env:"CLIENT_SECRET"`
	WebhookSecret string `env:"WEBHOOK_SECRET"`
}

// IsEmpty reports whether the operator has left the platform off.
func (r Registration) IsEmpty() bool {
	return r == Registration{}
}

// Validate names each variable that is missing or invalid. Their names begin with prefix.
func (r Registration) Validate(prefix string) error {
	var failures []error
	if r.ClientID == "" {
		failures = append(failures, fmt.Errorf("%sCLIENT_ID is required when another %[1]s credential is set", prefix))
	}
	if r.ClientSecret == "" {
		failures = append(failures, fmt.Errorf("%sCLIENT_SECRET is required when another %[1]s credential is set", prefix))
	}
	if !webhookSecretPattern.MatchString(r.WebhookSecret) {
		failures = append(failures, fmt.Errorf(
			"%sWEBHOOK_SECRET must have 24 to 128 letters, digits, hyphens or underscores; create one with `openssl rand -hex 24`", prefix))
	}
	return errors.Join(failures...)
}

// BaseURL is an absolute HTTP or HTTPS URL without a trailing slash.
type BaseURL string

// UnmarshalText implements encoding.TextUnmarshaler.
func (b *BaseURL) UnmarshalText(text []byte) error {
	parsed, err := url.Parse(string(text))
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return fmt.Errorf("expected an absolute HTTP or HTTPS URL, found %q", text)
	}
	*b = BaseURL(strings.TrimRight(string(text), "/"))
	return nil
}
