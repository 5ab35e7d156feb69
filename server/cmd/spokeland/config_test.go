package main

import (
	"os/exec"
	"strings"
	"testing"
)

func assertStartFails(t *testing.T, environment []string, expectedNames ...string) {
	t.Helper()
	command := exec.CommandContext(t.Context(), binaryPath, "serve")
	command.Env = environment
	output, err := command.CombinedOutput()
	if err == nil {
		t.Fatal("expected a non-zero exit status")
	}
	for _, name := range expectedNames {
		if !strings.Contains(string(output), name) {
			t.Errorf("expected %s in the output, actual %q", name, output)
		}
	}
}

func TestStartNamesEveryMissingSetting(t *testing.T) {
	assertStartFails(t, []string{}, "DATABASE_URL", "SECRET_KEY", "SMTP_HOST", "SMTP_FROM")
}

func TestStartRefusesAShortSecretKey(t *testing.T) {
	assertStartFails(t, []string{"SECRET_KEY=short"}, "SECRET_KEY has 5 characters")
}

func TestStartNamesWhatAPartlyConfiguredSourceLacks(t *testing.T) {
	assertStartFails(t, []string{"STRAVA_CLIENT_ID=1"}, "STRAVA_CLIENT_SECRET", "PUBLIC_URL")
}
