// Package dbtest gives a test a PostgreSQL database of its own.
package dbtest

import (
	"testing"

	"spokeland/dev/localdb"
	"spokeland/internal/db"
)

// poolSize keeps nine parallel tests within PostgreSQL's default limit of 100 connections. An instance opens two more
// to listen on, and some tests run two instances.
const poolSize = 4

// CreateURL returns the address of an empty database that is dropped when the test ends.
func CreateURL(t testing.TB) string {
	t.Helper()
	url, err := localdb.CreateTemporary(t.Context())
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(func() {
		if err := localdb.Drop(t.Context(), url); err != nil {
			t.Error(err)
		}
	})
	return url
}

// Open connects to the database at url and migrates it. The connections close when the test ends.
func Open(t testing.TB, url string) *db.Database {
	t.Helper()
	database, err := db.Open(t.Context(), url, poolSize)
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(database.Close)
	if err := database.Migrate(t.Context()); err != nil {
		t.Fatal(err)
	}
	return database
}
