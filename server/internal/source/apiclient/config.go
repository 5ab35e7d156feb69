package apiclient

import (
	"errors"
	"fmt"
	"net/url"
	"regexp"
	"strings"
	"time"
)

var webhookSecretPattern = regexp.MustCompile(`^[\w-]{24,128}$`)

// Registration holds the variables that every platform has. Their names begin with the platform's prefix.
type Registration struct {
	ClientID       string        `env:"CLIENT_ID"`
	ClientSecret   string        `env:"CLIENT_SECRET"`
	WebhookSecret  string        `env:"WEBHOOK_SECRET"`
	RequestTimeout time.Duration `env:"REQUEST_TIMEOUT" envDefault:"20s"`
}

// IsEnabled reports whether any credential is set.
func (r Registration) IsEnabled() bool {
	return r.ClientID != "" || r.ClientSecret != "" || r.WebhookSecret != ""
}

// CheckVariables names each variable that is missing or invalid.
func (r Registration) CheckVariables(prefix string) error {
	return errors.Join(
		checkVariable(prefix+"CLIENT_ID", r.ClientID != "", "be set along with the platform's other credentials"),
		checkVariable(prefix+"CLIENT_SECRET", r.ClientSecret != "", "be set along with the platform's other credentials"),
		checkVariable(prefix+"WEBHOOK_SECRET", webhookSecretPattern.MatchString(r.WebhookSecret),
			"have 24 to 128 letters, digits, hyphens or underscores; create one with `openssl rand -hex 24`"),
		CheckPositive(prefix+"REQUEST_TIMEOUT", r.RequestTimeout),
	)
}

// CheckPositive validates the variable with the given name.
func CheckPositive[T int | time.Duration](name string, value T) error {
	return checkVariable(name, value > 0, fmt.Sprintf("be positive, found %v", value))
}

// CheckURL validates the variable with the given name.
func CheckURL(name string, value BaseURL) error {
	parsed, err := url.Parse(string(value))
	isValid := err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
	return checkVariable(name, isValid, fmt.Sprintf("be an absolute HTTP or HTTPS URL, found %q", value))
}

func checkVariable(name string, isValid bool, requirement string) error {
	if isValid {
		return nil
	}
	return fmt.Errorf("%s must %s", name, requirement)
}

// BaseURL is a URL without a trailing slash.
type BaseURL string

// UnmarshalText implements encoding.TextUnmarshaler.
func (b *BaseURL) UnmarshalText(text []byte) error {
	*b = BaseURL(strings.TrimRight(string(text), "/"))
	return nil
}
