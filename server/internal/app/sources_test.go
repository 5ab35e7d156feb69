package app_test

import (
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"

	"spokeland/internal/apitest"
	"spokeland/internal/app"
	"spokeland/internal/source"
)

func buildPlatforms(environment map[string]string) ([]source.Platform, error) {
	config, err := env.ParseAsWithOptions[app.SourceConfig](env.Options{Environment: environment})
	if err != nil {
		return nil, err
	}
	return config.BuildPlatforms()
}

func TestPlatformsAreOffWithoutCredentials(t *testing.T) {
	platforms, err := buildPlatforms(map[string]string{"STRAVA_CLIENT_ID": ""})

	apitest.RequireNoError(t, err)
	apitest.AssertEqual(t, 0, len(platforms))
}

func TestInvalidPlatformVariableIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"STRAVA_CLIENT_ID":       "",
		"WAHOO_CLIENT_SECRET":    "",
		"GARMIN_WEBHOOK_SECRET":  "",
		"STRAVA_WEBHOOK_SECRET":  "too-short",
		"WAHOO_WEBHOOK_SECRET":   "not/usable/as/one/path/segment",
		"STRAVA_API_URL":         "strava.invalid/api",
		"WAHOO_FILE_URL":         "ftp://files.invalid",
		"GARMIN_TOKEN_URL":       "/token",
		"STRAVA_DAILY_QUOTA":     "0",
		"WAHOO_BURST_QUOTA":      "-1",
		"GARMIN_REQUEST_TIMEOUT": "0s",
	} {
		prefix, _, _ := strings.Cut(name, "_")
		environment := map[string]string{
			prefix + "_CLIENT_ID": "id", prefix + "_CLIENT_SECRET": "secret", prefix + "_WEBHOOK_SECRET": strings.Repeat("a", 24),
		}
		environment[name] = value

		if _, err := buildPlatforms(environment); err == nil || !strings.Contains(err.Error(), name) {
			t.Errorf("%s=%q: expected an error that names the variable, actual %v", name, value, err)
		}
	}
}
