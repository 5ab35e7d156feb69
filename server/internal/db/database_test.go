package db_test

import (
	"strings"
	"testing"

	"spokeland/internal/db"
)

// openUnreachableDatabase looks for PostgreSQL's socket in an empty directory and returns the error's text.
func openUnreachableDatabase(t *testing.T) string {
	t.Helper()
	_, err := db.Open(t.Context(), "postgres://rider:hunter2@/spokeland?host="+t.TempDir(), 1)
	if err == nil {
		t.Fatal("expected an error")
	}
	return err.Error()
}

func TestConnectionErrorShowsAnExampleURL(t *testing.T) {
	if actual := openUnreachableDatabase(t); !strings.Contains(actual, "DATABASE_URL=postgres://") {
		t.Errorf("expected an example of DATABASE_URL, actual %q", actual)
	}
}

func TestConnectionErrorOmitsThePassword(t *testing.T) {
	if actual := openUnreachableDatabase(t); strings.Contains(actual, "hunter2") {
		t.Errorf("expected no password, actual %q", actual)
	}
}
